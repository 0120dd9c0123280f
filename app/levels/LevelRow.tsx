import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { LevelBadge } from '../../components/illustrations/LevelBadge';
import { Chip, Column, Icon, Row, Text } from '../../components/ui';
import { SPACING } from '../../constants/layout';
import type { LEVELS } from '../../domain/levels';
import { useTranslation } from '../../hooks/useAppearance';

function getLevelState(level: number, currentLevel: number): 'reached' | 'current' | 'locked' {
  if (level === currentLevel) return 'current';
  return level < currentLevel ? 'reached' : 'locked';
}

interface LevelRowProps {
  entry: (typeof LEVELS)[number];
  currentLevel: number;
}

export function LevelRow({
  entry: { level, name, minXp },
  currentLevel,
}: LevelRowProps): ReactNode {
  const { t, formatNumber } = useTranslation();
  const state = getLevelState(level, currentLevel);
  const levelName = t(`levelNames.${name}`);
  const threshold = t('progress.levels.threshold', { level, xp: formatNumber(minXp) });
  const stateLabel = t(`progress.levels.${state}`);

  return (
    <Row
      accessible
      aria-label={`${levelName}, ${threshold}, ${stateLabel}`}
      gap="md"
      style={styles.row}
    >
      <LevelBadge level={level} size={48} isLocked={state === 'locked'} />
      <Column flex={1}>
        <Text variant="subtitle" color={state === 'current' ? 'reward' : 'onSurface'}>
          {levelName}
        </Text>
        <Text variant="caption" color="onSurfaceVariant">
          {threshold}
        </Text>
      </Column>
      {state === 'reached' && <Icon name="checkmark-circle" color="success" />}
      {state === 'current' && <Chip label={stateLabel} color="reward" />}
      {state === 'locked' && <Icon name="lock-closed" size={18} color="onSurfaceVariant" />}
    </Row>
  );
}

const styles = StyleSheet.create({ row: { paddingVertical: SPACING.sm } });
