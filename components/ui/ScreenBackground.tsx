import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADIUS } from '../../constants/layout';
import { useTheme } from '../../hooks/useAppearance';

export function ScreenBackground(): ReactNode {
  const { backgroundGradient, backgroundShape: backgroundColor } = useTheme();
  return (
    <LinearGradient
      colors={backgroundGradient}
      start={{ x: 0.3, y: 0 }}
      end={{ x: 0.7, y: 1 }}
      style={[StyleSheet.absoluteFill, styles.background]}
    >
      <View style={[styles.circle, styles.topCircle, { backgroundColor }]} />
      <View style={[styles.circle, styles.leftCircle, { backgroundColor }]} />
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  background: { overflow: 'hidden', pointerEvents: 'none' },
  circle: { position: 'absolute', borderRadius: RADIUS.full },
  topCircle: { width: 410, height: 410, top: -120, right: -135 },
  leftCircle: { width: 320, height: 320, top: '30%', left: -130, opacity: 0.6 },
});
