import { clamp } from 'es-toolkit';
import type { ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import type { ColorName } from '../../constants/colors';
import { RADIUS } from '../../constants/layout';
import { useAnimatedFraction } from '../../hooks/useAnimatedFraction';
import { useTheme } from '../../hooks/useAppearance';

interface ProgressBarProps {
  /** From 0 to 1. */
  fraction: number;
  color?: ColorName;
  height?: number;
  style?: StyleProp<ViewStyle>;
  /** Drawn inside the filled part, for example a gradient. */
  children?: ReactNode;
}

/** Decorative: the value is always written beside it. */
export function ProgressBar({
  fraction,
  color = 'primary',
  height = 6,
  style,
  children,
}: ProgressBarProps): ReactNode {
  const { colors } = useTheme();
  const animatedFraction = useAnimatedFraction(clamp(fraction, 0, 1));
  const widthStyle = useAnimatedStyle(() => ({ width: `${animatedFraction.get() * 100}%` }));
  return (
    <View
      aria-hidden
      style={[styles.rounded, { height, backgroundColor: colors.progressTrack }, style]}
    >
      <Animated.View
        style={[styles.rounded, { height, backgroundColor: colors[color] }, widthStyle]}
      >
        {children}
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  rounded: { borderRadius: RADIUS.full, overflow: 'hidden' },
});
