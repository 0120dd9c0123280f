import {
  impactAsync,
  notificationAsync,
  NotificationFeedbackType,
  selectionAsync,
} from 'expo-haptics';

import type { HapticFeedback } from './types';

const EFFECTS: Record<HapticFeedback, () => Promise<void>> = {
  selection: () => selectionAsync(),
  impact: () => impactAsync(),
  success: () => notificationAsync(NotificationFeedbackType.Success),
  error: () => notificationAsync(NotificationFeedbackType.Error),
};

export function playHapticFeedback(feedback: HapticFeedback): void {
  EFFECTS[feedback]().catch((error: unknown) => {
    console.warn(`Failed to play haptic feedback "${feedback}"`, error);
  });
}
