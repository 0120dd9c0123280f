import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import type { Theme } from '../../constants/colors';
import { RADIUS, SPACING } from '../../constants/layout';
import { useTheme } from '../../hooks/useAppearance';
import { Touchable } from './Touchable';

interface CardProps {
  children: ReactNode;
  onPress?: () => void;
  /** Replaces the children's text for screen readers. */
  label?: string;
  gradient?: Theme['cardGradient'];
  radius?: number;
  /** Positions the card in its parent. */
  style?: StyleProp<ViewStyle>;
  /** Lays out the children. */
  contentStyle?: StyleProp<ViewStyle>;
}

export function Card({
  children,
  onPress,
  label,
  gradient,
  radius = RADIUS.tile,
  style,
  contentStyle,
}: CardProps): ReactNode {
  const { cardGradient, cardShadow, colors } = useTheme();
  const containerStyle = [{ borderRadius: radius, boxShadow: cardShadow }, style];
  const content = (
    <LinearGradient
      colors={gradient ?? cardGradient}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 1 }}
      style={[styles.content, { borderRadius: radius, borderColor: colors.outline }, contentStyle]}
    >
      {children}
    </LinearGradient>
  );

  return onPress ? (
    <Touchable aria-label={label} onPress={onPress} style={containerStyle}>
      {content}
    </Touchable>
  ) : (
    <View accessible={label !== undefined} aria-label={label} style={containerStyle}>
      {content}
    </View>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    gap: SPACING.md,
    padding: SPACING.lg,
    borderWidth: 1,
    overflow: 'hidden',
  },
});
