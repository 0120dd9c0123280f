import { useEffect } from 'react';
import {
  cancelAnimation,
  type DerivedValue,
  Easing,
  useDerivedValue,
  useReducedMotion,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

/**
 * Repeats from 0 to 1 on the UI thread, and continues from its current value when `periodMs` or
 * `isRunning` changes. With reduced motion it stays at 0.
 */
export function useLoopPhase(periodMs: number, isRunning = true): DerivedValue<number> {
  const isMotionReduced = useReducedMotion();
  const cycleCount = useSharedValue(0);

  useEffect(() => {
    if (!isRunning || isMotionReduced) return;
    const timing = { duration: periodMs, easing: Easing.linear };
    const startValue = cycleCount.get() % 1;
    cycleCount.set(startValue);
    cycleCount.set(withRepeat(withTiming(startValue + 1, timing), -1));
    return () => cancelAnimation(cycleCount);
  }, [cycleCount, isMotionReduced, isRunning, periodMs]);

  return useDerivedValue(() => cycleCount.get() % 1);
}
