import type { ReactNode } from 'react';
import { createStore, type StoreApi } from 'zustand';

const MAX_QUEUED_TOAST_COUNT = 3;

export interface Toast {
  message: string;
  tone: 'reward' | 'success' | 'warning' | 'error';
}

export interface Overlay {
  kind: 'dialog' | 'sheet';
  /** Distinguishes dialogs from each other. Sheets have none, so at most one is queued. */
  title?: string;
  content: ReactNode;
  /** Called after any kind of dismissal. */
  onClose: () => void;
}

interface OverlayState {
  /** Only the first entry of each queue is on screen. */
  overlays: (Overlay & { id: number })[];
  toasts: (Toast & { id: number })[];
  /** Closes `overlay` at once if it repeats a queued one, as after a double tap. */
  enqueueOverlay: (overlay: Overlay) => void;
  closeOverlay: () => void;
  closeAllOverlays: () => void;
  showToast: (toast: Toast) => void;
  dismissToast: () => void;
}

export type OverlayStore = StoreApi<OverlayState>;

/** One queue for all dialogs and sheets, because stacked native modals can freeze Android. */
export function createOverlayStore(): OverlayStore {
  let nextId = 0;
  return createStore((set, get) => ({
    overlays: [],
    toasts: [],
    enqueueOverlay: (overlay) => {
      const { overlays } = get();
      const isQueued = overlays.some(
        ({ kind, title }) => kind === overlay.kind && title === overlay.title,
      );
      if (isQueued) overlay.onClose();
      else set({ overlays: [...overlays, { ...overlay, id: nextId++ }] });
    },
    closeOverlay: () => {
      const { overlays } = get();
      set({ overlays: overlays.slice(1) });
      overlays.at(0)?.onClose();
    },
    closeAllOverlays: () => {
      const { overlays } = get();
      set({ overlays: [] });
      for (const { onClose } of overlays) onClose();
    },
    showToast: (toast) => {
      const { toasts } = get();
      if (toasts.some(({ message }) => message === toast.message)) return;
      set({ toasts: [...toasts, { ...toast, id: nextId++ }].slice(-MAX_QUEUED_TOAST_COUNT) });
    },
    dismissToast: () => set({ toasts: get().toasts.slice(1) }),
  }));
}
