import { MAX_RECORDING_MS, MIN_RECORDING_MS } from '@ttobak/api';
import { delay } from 'es-toolkit';

import type { Recorder } from '../../services/types';

/** Recording continues this long after release, so that the last sound is not clipped. */
const TAIL_MS = 200;
const MIN_PADDED_RECORDING_MS = 650;

export type CaptureError = 'too_short' | 'recorder' | 'interrupted';
type CaptureResult = { audioBase64: string; durationMs: number } | { error: CaptureError };

/** Ends one capture from outside. Both methods are safe before the recorder has started. */
export interface CaptureController {
  ended: Promise<void>;
  isCancelled: boolean;
  release: () => void;
  cancel: () => void;
}

export function createCaptureController(): CaptureController {
  let release: () => void;
  const controller: CaptureController = {
    ended: new Promise((resolve) => (release = resolve)),
    isCancelled: false,
    release: () => release(),
    cancel: () => {
      controller.isCancelled = true;
      release();
    },
  };
  return controller;
}

interface CaptureOptions {
  recorder: Recorder;
  controller: CaptureController;
  shouldPadShortPress: boolean;
  onStart: () => void;
  onEnd: () => void;
}

/** Records until release or the length limit. No file remains afterwards, whatever the result. */
export async function captureAudio({
  recorder,
  controller,
  shouldPadShortPress,
  onStart,
  onEnd,
}: CaptureOptions): Promise<CaptureResult> {
  try {
    await recorder.start();
    const startTimeMs = Date.now();
    const limitTimer = setTimeout(controller.release, MAX_RECORDING_MS - TAIL_MS);
    onStart();

    await controller.ended;
    clearTimeout(limitTimer);
    const durationMs = Date.now() - startTimeMs;
    if (controller.isCancelled) return { error: 'interrupted' };
    if (durationMs < MIN_RECORDING_MS && !shouldPadShortPress) return { error: 'too_short' };
    onEnd();

    await delay(Math.max(TAIL_MS, MIN_PADDED_RECORDING_MS - durationMs));
    if (controller.isCancelled) return { error: 'interrupted' };
    return { audioBase64: await recorder.stop(), durationMs };
  } catch (error) {
    console.warn('Recording failed', error);
    return { error: 'recorder' };
  } finally {
    await recorder.discard().catch(console.warn);
  }
}
