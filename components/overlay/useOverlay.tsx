import { createContext, type ReactNode, useMemo } from 'react';

import { useTranslation } from '../../hooks/useAppearance';
import { useRequiredContext } from '../../hooks/useRequiredContext';
import { DialogContent, type DialogOptions } from './DialogContent';
import type { OverlayStore, Toast } from './overlayStore';

export const OverlayContext = createContext<OverlayStore | null>(null);

interface OverlayControls {
  showToast: (toast: Toast) => void;
  /** Resolves with true when the confirm button closed the dialog. */
  showDialog: (options: DialogOptions) => Promise<boolean>;
  /** Resolves when the sheet has closed. */
  showSheet: (content: ReactNode) => Promise<void>;
  closeOverlay: () => void;
  /** The rejection handler of a store action: tells the learner that a write failed. */
  reportSaveError: (error: unknown) => void;
}

export function useOverlay(): OverlayControls {
  const overlayStore = useRequiredContext(OverlayContext, 'OverlayContext');
  const { t } = useTranslation();

  return useMemo(() => {
    const { enqueueOverlay, closeOverlay, showToast } = overlayStore.getState();
    return {
      showToast,
      closeOverlay,
      showDialog: (options) =>
        new Promise((resolve) => {
          function confirmDialog(): void {
            resolve(true);
            closeOverlay();
          }
          enqueueOverlay({
            kind: 'dialog',
            title: options.title,
            content: (
              <DialogContent {...options} onConfirm={confirmDialog} onCancel={closeOverlay} />
            ),
            onClose: () => resolve(false),
          });
        }),
      showSheet: (content) =>
        new Promise((resolve) => enqueueOverlay({ kind: 'sheet', content, onClose: resolve })),
      reportSaveError: (error) => {
        console.warn('Storage write failed', error);
        showToast({ message: t('common.saveFailed'), tone: 'error' });
      },
    };
  }, [overlayStore, t]);
}
