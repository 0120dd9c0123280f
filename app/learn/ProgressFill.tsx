import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { getTint } from '../../constants/colors';
import { useAnimatedFraction } from '../../hooks/useAnimatedFraction';
import { useTheme } from '../../hooks/useAppearance';

/** Tints its parent from the left, which makes the parent its own progress bar. */
export function ProgressFill({ fraction }: { fraction: number }): ReactNode {
  const { colors } = useTheme();
  const animatedFraction = useAnimatedFraction(fraction);
  const widthStyle = useAnimatedStyle(() => ({ width: `${animatedFraction.get() * 100}%` }));
  return (
    <View style={StyleSheet.absoluteFill}>
      <Animated.View style={[{ flex: 1, backgroundColor: getTint(colors.primary) }, widthStyle]} />
    </View>
  );
}
