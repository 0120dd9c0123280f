import { useEffect } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';

/** Has the screen reader speak `message` on mount and whenever it changes. */
export function useAnnouncement(message: string): void {
  useEffect(() => {
    if (Platform.OS === 'ios') {
      // Without `queue`, VoiceOver interrupts a result to speak the toast that follows it.
      AccessibilityInfo.announceForAccessibilityWithOptions(message, { queue: true });
    } else {
      AccessibilityInfo.announceForAccessibility(message);
    }
  }, [message]);
}
