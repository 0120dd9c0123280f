import { type ReactNode, useEffect } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withTiming,
} from 'react-native-reanimated';

const OFFSETS = [-9, 9, -6, 6, 0];
const STEP_MS = 55;

interface ShakeProps {
  /** The children shake whenever this changes to a value above 0. */
  triggerCount: number;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

export function Shake({ triggerCount, style, children }: ShakeProps): ReactNode {
  const offsetX = useSharedValue(0);
  useEffect(() => {
    if (triggerCount === 0) return;
    offsetX.set(
      withSequence(...OFFSETS.map((offset) => withTiming(offset, { duration: STEP_MS }))),
    );
  }, [offsetX, triggerCount]);
  const offsetStyle = useAnimatedStyle(() => ({ transform: [{ translateX: offsetX.get() }] }));
  return <Animated.View style={[style, offsetStyle]}>{children}</Animated.View>;
}
