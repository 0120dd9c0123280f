import { type ReactNode, useEffect } from 'react';
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';

import { SPRING } from '../../constants/motion';

/** The entrance of a reward. */
export function ScaleIn({ children }: { children: ReactNode }): ReactNode {
  const scale = useSharedValue(0.5);
  useEffect(() => scale.set(withSpring(1, SPRING.reward)), [scale]);
  const scaleStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));
  return <Animated.View style={scaleStyle}>{children}</Animated.View>;
}
