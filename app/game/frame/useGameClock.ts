import { useCallback, useEffect, useEffectEvent, useRef } from 'react';
import {
  Easing,
  ReduceMotion,
  type SharedValue,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

export interface GameClock {
  /** For animations on the UI thread. */
  animatedElapsedMs: SharedValue<number>;
  getElapsedMs: () => number;
}

interface GameClockOptions {
  isRunning: boolean;
  /** The clock stops here until the deadline moves. */
  deadlineMs: number;
  onDeadline: () => void;
}

/** Measures playing time with one timer and one animation, so nothing renders while it runs. */
export function useGameClock({ isRunning, deadlineMs, onDeadline }: GameClockOptions): GameClock {
  const animatedElapsedMs = useSharedValue(0);
  const accumulatedMs = useRef(0);
  const activeRun = useRef<{ startTimeMs: number; deadlineMs: number } | null>(null);
  const handleDeadline = useEffectEvent(onDeadline);

  const getElapsedMs = useCallback(() => {
    const run = activeRun.current;
    if (!run) return accumulatedMs.current;
    return Math.min(run.deadlineMs, accumulatedMs.current + performance.now() - run.startTimeMs);
  }, []);

  useEffect(() => {
    if (!isRunning) return;
    const remainingMs = deadlineMs - accumulatedMs.current;
    const timer = setTimeout(() => handleDeadline(), remainingMs);
    activeRun.current = { startTimeMs: performance.now(), deadlineMs };
    // The remaining time is essential information, so it also moves with reduced motion.
    animatedElapsedMs.set(
      withTiming(deadlineMs, {
        duration: remainingMs,
        easing: Easing.linear,
        reduceMotion: ReduceMotion.Never,
      }),
    );
    return () => {
      clearTimeout(timer);
      accumulatedMs.current = getElapsedMs();
      activeRun.current = null;
      animatedElapsedMs.set(accumulatedMs.current);
    };
  }, [animatedElapsedMs, deadlineMs, getElapsedMs, isRunning]);

  return { animatedElapsedMs, getElapsedMs };
}
