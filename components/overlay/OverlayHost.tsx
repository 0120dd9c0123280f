import type { ReactNode } from 'react';
import { Modal } from 'react-native';
import { useStore } from 'zustand';

import { OverlayPanel } from './OverlayPanel';
import type { OverlayStore } from './overlayStore';
import { ToastView } from './ToastView';

/** Renders the app's only modal. A toast moves into the modal, which would otherwise cover it. */
export function OverlayHost({ store }: { store: OverlayStore }): ReactNode {
  const { overlays, toasts, closeOverlay, dismissToast } = useStore(store);
  const overlay = overlays.at(0);
  const toast = toasts.at(0);
  const toastView = toast && (
    <ToastView
      key={toast.id}
      {...toast}
      edge={overlay ? 'top' : 'bottom'}
      onTimeout={dismissToast}
    />
  );
  if (!overlay) return toastView;

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      onRequestClose={closeOverlay}
    >
      <OverlayPanel key={overlay.id} {...overlay} onClose={closeOverlay} />
      {toastView}
    </Modal>
  );
}
