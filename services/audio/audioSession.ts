import { Mutex } from 'async-mutex';
import { setAudioModeAsync } from 'expo-audio';

type AudioUsage = 'playback' | 'recording';

export interface AudioSession {
  configure: (usage: AudioUsage) => Promise<void>;
}

/** Changing the mode can stall for seconds, so the recording mode, which also plays, is kept. */
export function createAudioSession(): AudioSession {
  const mutex = new Mutex();
  let currentUsage: AudioUsage | null = null;

  return {
    configure: (usage) =>
      mutex.runExclusive(async () => {
        if (currentUsage === usage || currentUsage === 'recording') return;
        // iOS resets every omitted field, so each call passes the whole mode.
        await setAudioModeAsync({
          allowsRecording: usage === 'recording',
          allowsBackgroundRecording: false,
          playsInSilentMode: true,
          interruptionMode: 'doNotMix',
          shouldPlayInBackground: false,
          shouldRouteThroughEarpiece: false,
        });
        currentUsage = usage;
      }),
  };
}
