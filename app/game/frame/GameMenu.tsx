import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { MAX_CONTENT_WIDTH, RADIUS, SPACING } from '../../../constants/layout';
import type { GameId } from '../../../domain/events';
import { GAME_DESIGNS } from '../gameDesigns';

interface GameMenuProps {
  game: GameId;
  footer: ReactNode;
  children: ReactNode;
}

/** A full screen in the game's colours. It is opaque, so a pause gives no time to read ahead. */
export function GameMenu({ game, footer, children }: GameMenuProps): ReactNode {
  const insets = useSafeAreaInsets();
  return (
    <LinearGradient colors={GAME_DESIGNS[game].gradient} style={styles.screen}>
      <View style={[styles.circle, styles.topCircle]} />
      <View style={[styles.circle, styles.leftCircle]} />
      <View style={[styles.column, { paddingTop: insets.top, paddingBottom: insets.bottom }]}>
        <ScrollView contentContainerStyle={styles.content}>{children}</ScrollView>
        <View style={styles.footer}>{footer}</View>
      </View>
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  screen: { position: 'absolute', inset: 0, overflow: 'hidden' },
  circle: { position: 'absolute', borderRadius: RADIUS.full, backgroundColor: '#FFFFFF0A' },
  topCircle: { width: 410, height: 410, top: -120, right: -135 },
  leftCircle: { width: 320, height: 320, top: '40%', left: -150 },
  column: { flex: 1, width: '100%', maxWidth: MAX_CONTENT_WIDTH, alignSelf: 'center' },
  content: { flexGrow: 1, justifyContent: 'center', gap: SPACING.xl, padding: SPACING.lg },
  footer: { gap: SPACING.sm, padding: SPACING.lg, paddingTop: SPACING.sm },
});
