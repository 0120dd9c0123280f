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

interface StatTileProps {
  icon: ReactNode;
  value: number;
  label: string;
  onPress?: () => void;
}

function StatTile({ icon, value, label, onPress }: StatTileProps): ReactNode {
  const { formatNumber } = useTranslation();
  const isNarrow = useIsNarrowLayout();
  const align = isNarrow ? 'center' : 'left';
  return (
    <Card
      radius={RADIUS.control}
      label={`${label}: ${formatNumber(value)}`}
      onPress={onPress}
      style={styles.tile}
      contentStyle={[styles.content, !isNarrow && styles.horizontal]}
    >
      <Column justify="center" style={styles.icon}>
        {icon}
      </Column>
      <Column style={styles.figures}>
        <Text language="en" variant="title" align={align} numberOfLines={1} adjustsFontSizeToFit>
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

  return (
    <Row align="stretch">
      <StatTile
        icon={<LevelBadge level={level} size={BADGE_SIZE} />}
        value={level}
        label={t('progress.stats.level')}
        onPress={() => navigation.navigate('Levels')}
      />
      <StatTile
        icon={<Icon name="flash" size={26} color="reward" />}
        value={xp}
        label={t('progress.stats.xp')}
        onPress={() => navigation.navigate('Levels')}
      />
      <StatTile
        icon={<Icon name="flame" size={26} color={streak > 0 ? 'streak' : 'onSurfaceVariant'} />}
        value={streak}
        label={t('progress.stats.streak')}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  tile: { flex: 1 },
  content: { alignItems: 'center', gap: 0, paddingHorizontal: SPACING.sm, paddingVertical: 10 },
  horizontal: { flexDirection: 'row', gap: 6 },
  icon: { height: BADGE_SIZE },
  figures: { flexShrink: 1 },
});
