import type { ThemeName } from '@ttobak/api';
import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { type Theme, THEMES } from '../constants/colors';
import { RADIUS, SPACING } from '../constants/layout';
import { useTheme } from '../hooks/useAppearance';

function ScreenThumbnail({ theme: { backgroundGradient, colors } }: { theme: Theme }): ReactNode {
  return (
    <LinearGradient colors={backgroundGradient} style={styles.screen}>
      <View style={[styles.title, { backgroundColor: colors.onSurface }]} />
      <View
        style={[styles.card, { backgroundColor: colors.control, borderColor: colors.outline }]}
      />
      <View style={[styles.button, { backgroundColor: colors.primary }]} />
    </LinearGradient>
  );
}

/** A miniature screen in a theme's colours. `system` shows light and dark side by side. */
export function ThemePreview({ name, height }: { name: ThemeName; height: number }): ReactNode {
  const { colors } = useTheme();
  const themes = name === 'system' ? [THEMES.light, THEMES.dark] : [THEMES[name]];
  return (
    <View aria-hidden style={[styles.frame, { height, borderColor: colors.outline }]}>
      {themes.map((theme, index) => (
        <ScreenThumbnail key={index} theme={theme} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flexDirection: 'row', borderRadius: RADIUS.chip, borderWidth: 1, overflow: 'hidden' },
  screen: { flex: 1, gap: 5, padding: SPACING.sm },
  title: { width: '45%', height: 5, borderRadius: RADIUS.full },
  card: { flex: 1, borderRadius: 6, borderWidth: 1 },
  button: { height: 12, borderRadius: 5 },
});
