import { useEffect } from 'react';
import { Easing, type SharedValue, useSharedValue, withTiming } from 'react-native-reanimated';

import { DURATION_MS } from '../constants/motion';

/** Starts at 0 and follows `fraction` on the UI thread. Reduced motion skips the animation. */
export function useAnimatedFraction(fraction: number): SharedValue<number> {
  const animatedFraction = useSharedValue(0);
  useEffect(() => {
    animatedFraction.set(
      withTiming(fraction, { duration: DURATION_MS.count, easing: Easing.out(Easing.cubic) }),
    );
  }, [animatedFraction, fraction]);
  return animatedFraction;
}
