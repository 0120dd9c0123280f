import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { getLevelProgress } from '../domain/levels';
import { useTranslation } from '../hooks/useAppearance';
import { ProgressBar, Row, Text } from './ui';

const GOLD_GRADIENT = ['#D99A1E', '#FFD770'] as const;

/** Progress toward the next level, with the XP figures. */
export function LevelBar({ xp }: { xp: number }): ReactNode {
  const { formatNumber } = useTranslation();
  const { fraction, nextLevelXp } = getLevelProgress(xp);
  const figures = nextLevelXp === null ? [xp] : [xp, nextLevelXp];
  return (
    <Row gap="md">
      <ProgressBar fraction={fraction} height={9} style={styles.fill}>
        <LinearGradient
          colors={GOLD_GRADIENT}
          start={{ x: 0, y: 0 }}
          end={{ x: 1, y: 0 }}
          style={styles.fill}
        />
      </ProgressBar>
      <Text variant="caption" color="onSurfaceVariant">
        {figures.map(formatNumber).join(' / ')} XP
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
