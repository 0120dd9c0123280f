import { Mutex } from 'async-mutex';

import type { Recorder } from '../types';

/** A single-use recording. */
export interface Recording {
  start: () => Promise<void> | void;
  getLevel: () => number;
  /** Resolves with the audio as Base64. */
  stop: () => Promise<string>;
  /** Frees the microphone and deletes the audio, in any state. */
  release: () => void;
}

export interface Microphone {
  prepareRecording: () => Promise<Recording>;
  deleteAllFiles: () => void;
}

/** Runs overlapping calls in order, and releases each recording on every path. */
export function createRecorder(microphone: Microphone): Recorder & { isRecording: () => boolean } {
  const mutex = new Mutex();
  let recording: Recording | null = null;
  let isStarted = false;

  function releaseRecording(): void {
    const releasedRecording = recording;
    recording = null;
    isStarted = false;
    releasedRecording?.release();
  }

  return {
    prepare: () =>
      mutex.runExclusive(async () => {
        recording ??= await microphone.prepareRecording();
      }),

    start: () =>
      mutex.runExclusive(async () => {
        if (isStarted) return;
        recording ??= await microphone.prepareRecording();
        try {
          await recording.start();
          isStarted = true;
        } catch (error) {
          releaseRecording();
          throw error;
        }
      }),

    isRecording: () => isStarted,

    getLevel: () => (recording && isStarted ? recording.getLevel() : 0),

    stop: () =>
      mutex.runExclusive(async () => {
        if (!recording || !isStarted)
          throw new Error('stop was called without an active recording');
        isStarted = false;
        try {
          return await recording.stop();
        } finally {
          releaseRecording();
        }
      }),

    discard: () => mutex.runExclusive(releaseRecording),

    deleteAllFiles: () =>
      mutex.runExclusive(() => {
        releaseRecording();
        microphone.deleteAllFiles();
      }),
  };
}
