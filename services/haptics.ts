import {
  impactAsync,
  notificationAsync,
  NotificationFeedbackType,
  selectionAsync,
} from 'expo-haptics';

import type { HapticFeedback, Services } from './types';

const EFFECTS: Record<HapticFeedback, () => Promise<void>> = {
  selection: () => selectionAsync(),
  impact: () => impactAsync(),
  success: () => notificationAsync(NotificationFeedbackType.Success),
  error: () => notificationAsync(NotificationFeedbackType.Error),
};

/** Silent while recording, because the microphone would pick up the vibration. */
export function createHaptics(isRecording: () => boolean): Services['haptics'] {
  return {
    play: (feedback) => {
      if (isRecording()) return;
      EFFECTS[feedback]().catch((error: unknown) => {
        console.warn(`Failed to play haptic feedback "${feedback}"`, error);
      });
    },
  };
}
