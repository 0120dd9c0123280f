import { withTimeout } from 'es-toolkit';
import {
  AudioModule,
  RecordingPresets,
  type AudioRecorder,
  type RecordingStatus,
} from 'expo-audio';
import { Directory, File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';

import type { AudioSession } from './audioSession';
import { deleteIfExists } from './deleteIfExists';
import { convertDecibelsToLevel } from './level';
import type { Microphone, Recording } from './recorder';

const FINAL_STATUS_TIMEOUT_MS = 3000;

export function createMicrophone(audioSession: AudioSession): Microphone {
  return {
    // Each recording has its own native recorder. On iOS, the late finish callback of a reused
    // recorder would mark the next, already prepared recording as stopped.
    prepareRecording: async () => {
      await audioSession.configure('recording');
      const recorder = createNativeRecorder();
      try {
        await recorder.prepareToRecordAsync();
      } catch (error) {
        releaseNativeRecorder(recorder);
        throw error;
      }
      return createRecording(recorder);
    },

    deleteAllFiles: () => {
      const directoryName = Platform.OS === 'ios' ? 'ExpoAudio' : 'Audio';
      deleteIfExists(new Directory(Paths.cache, directoryName));
    },
  };
}

/** 44.1 kHz mono AAC in m4a. Not every encoder accepts 16 kHz, so the server resamples. */
function createNativeRecorder(): AudioRecorder {
  const { extension, sampleRate, ios, android } = RecordingPresets.HIGH_QUALITY;
  return new AudioModule.AudioRecorder({
    extension,
    sampleRate,
    numberOfChannels: 1,
    bitRate: 64_000,
    isMeteringEnabled: true,
    // Unlike `useAudioRecorder`, the constructor expects the platform's options at the top level.
    ...(Platform.OS === 'ios' ? ios : android),
  });
}

function releaseNativeRecorder(recorder: AudioRecorder): void {
  const { uri } = recorder;
  recorder.removeAllListeners('recordingStatusUpdate');
  recorder.release();
  if (uri) deleteIfExists(new File(uri));
}

function createRecording(recorder: AudioRecorder): Recording {
  // Android reports a failed stop only through this event.
  const finalStatus = new Promise<RecordingStatus>((resolve) => {
    recorder.addListener('recordingStatusUpdate', (status) => {
      if (status.isFinished) resolve(status);
    });
  });

  return {
    start: () => {
      recorder.record();
      if (!recorder.isRecording) throw new Error('The native recorder did not start');
    },

    getLevel: () => {
      const { metering = -Infinity } = recorder.getStatus();
      return convertDecibelsToLevel(metering, Platform.OS === 'ios' ? 'average' : 'peak');
    },

    stop: async () => {
      await recorder.stop();
      const { url, error } = await withTimeout(() => finalStatus, FINAL_STATUS_TIMEOUT_MS);
      if (!url) throw new Error(`The native recorder produced no file: ${error}`);
      return new File(url).base64();
    },

    release: () => releaseNativeRecorder(recorder),
  };
}
