import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { LevelBadge } from '../../components/illustrations/LevelBadge';
import { Card, Column, Icon, Row, Text } from '../../components/ui';
import { RADIUS, SPACING } from '../../constants/layout';
import { getLevelProgress } from '../../domain/levels';
import { getDisplayedStreak } from '../../domain/streak';
import { useTranslation } from '../../hooks/useAppearance';
import { useProgress } from '../../hooks/useStores';
import { useStackNavigation } from '../navigation/routes';
import { useIsNarrowLayout } from './useIsNarrowLayout';

const BADGE_SIZE = 34;
/** Five digits do not fit beside the icon. */
const MAX_INLINE_VALUE = 9999;

interface StatTileProps {
  icon: ReactNode;
  value: number;
  label: string;
  /** Puts the icon above the figures. */
  isStacked: boolean;
  onPress?: () => void;
}

function StatTile({ icon, value, label, isStacked, onPress }: StatTileProps): ReactNode {
  const { formatNumber } = useTranslation();
  const align = isStacked ? 'center' : 'left';
  return (
    <Card
      radius={RADIUS.control}
      label={`${label}: ${formatNumber(value)}`}
      onPress={onPress}
      style={styles.tile}
      contentStyle={[styles.content, !isStacked && styles.horizontal]}
    >
      <Column justify="center" style={styles.icon}>
        {icon}
      </Column>
      <Column style={styles.figures}>
        <Text language="en" variant="title" align={align} size={18}>
          {formatNumber(value)}
        </Text>
        <Text variant="caption" size={12} color="onSurfaceVariant" align={align}>
          {label}
        </Text>
      </Column>
    </Card>
  );
}

export function StatTiles(): ReactNode {
  const navigation = useStackNavigation();
  const { t } = useTranslation();
  const xp = useProgress(({ progress }) => progress.xp);
  const streak = useProgress(({ progress, today }) => getDisplayedStreak(progress, today));
  const { level } = getLevelProgress(xp);
  const isStacked = useIsNarrowLayout() || xp > MAX_INLINE_VALUE;

  return (
    <Row align="stretch">
      <StatTile
        icon={<LevelBadge level={level} size={BADGE_SIZE} />}
        value={level}
        label={t('progress.stats.level')}
        isStacked={isStacked}
        onPress={() => navigation.navigate('Levels')}
      />
      <StatTile
        icon={<Icon name="flash" size={26} color="reward" />}
        value={xp}
        label={t('progress.stats.xp')}
        isStacked={isStacked}
        onPress={() => navigation.navigate('Levels')}
      />
      <StatTile
        icon={<Icon name="flame" size={26} color={streak > 0 ? 'streak' : 'onSurfaceVariant'} />}
        value={streak}
        label={t('progress.stats.streak')}
        isStacked={isStacked}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  // Yoga adds a pressable tile's minimum width to its share of the row.
  tile: { flex: 1, minWidth: 0 },
  content: { alignItems: 'center', gap: 0, paddingHorizontal: SPACING.sm, paddingVertical: 10 },
  horizontal: { flexDirection: 'row', gap: 6 },
  icon: { height: BADGE_SIZE },
  figures: { flexShrink: 1 },
});
