import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { RADIUS, SPACING } from '../../../constants/layout';
import { SPEED_ROUND_MS } from '../../../domain/games/speed';
import { useTheme } from '../../../hooks/useAppearance';
import type { GameClock } from '../frame/useGameClock';
import { SCENE_COLORS } from '../gameDesigns';

export const LOW_TIME_MS = 10_000;

export interface TimerProps {
  clock: GameClock;
  deadlineMs: number;
}

export function TimeBar({ clock: { animatedElapsedMs }, deadlineMs }: TimerProps): ReactNode {
  const lowTimeColor = useTheme().colors.error;
  const fillStyle = useAnimatedStyle(() => {
    const remainingMs = deadlineMs - animatedElapsedMs.get();
    return {
      backgroundColor: remainingMs <= LOW_TIME_MS ? lowTimeColor : SCENE_COLORS.gold,
      transform: [{ scaleX: remainingMs / SPEED_ROUND_MS }],
    };
  });
  return (
    <View style={styles.track}>
      <Animated.View style={[styles.fill, fillStyle]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    height: 10,
    marginTop: SPACING.xs,
    marginHorizontal: SPACING.lg,
    borderRadius: RADIUS.full,
    overflow: 'hidden',
    backgroundColor: SCENE_COLORS.highlight,
  },
  fill: { flex: 1, transformOrigin: 'left' },
});
