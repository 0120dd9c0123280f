import { useEffect } from 'react';
import {
  Easing,
  type SharedValue,
  useSharedValue,
  withDelay,
  withTiming,
} from 'react-native-reanimated';

/** Goes from 0 to 1 once, on the UI thread. Reduced motion skips to 1. */
export function useMountProgress(durationMs: number, delayMs = 0): SharedValue<number> {
  const progress = useSharedValue(0);
  useEffect(() => {
    const timing = { duration: durationMs, easing: Easing.out(Easing.quad) };
    progress.set(withDelay(delayMs, withTiming(1, timing)));
  }, [delayMs, durationMs, progress]);
  return progress;
}
