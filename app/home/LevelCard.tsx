import type { ReactNode } from 'react';

import { LevelBadge } from '../../components/illustrations/LevelBadge';
import { LevelBar } from '../../components/LevelBar';
import { Card, Column, Icon, Row, Text } from '../../components/ui';
import { WeekDots } from '../../components/WeekDots';
import { RADIUS } from '../../constants/layout';
import { getLevelProgress } from '../../domain/levels';
import { getDisplayedStreak } from '../../domain/streak';
import { useTranslation } from '../../hooks/useAppearance';
import { useProgress } from '../../hooks/useStores';
import { useStackNavigation } from '../navigation/routes';

export function LevelCard(): ReactNode {
  const navigation = useStackNavigation();
  const { t } = useTranslation();
  const xp = useProgress(({ progress }) => progress.xp);
  const streak = useProgress(({ progress, today }) => getDisplayedStreak(progress, today));
  const { level, name } = getLevelProgress(xp);
  const levelName = t(`levelNames.${name}`);

  return (
    <Card
      radius={RADIUS.card}
      label={t('home.level.summary', { level, name: levelName, xp, streak })}
      onPress={() => navigation.navigate('Levels')}
    >
      <Row gap="md">
        <LevelBadge level={level} size={46} />
        <Column flex={1}>
          <Text variant="label" color="onSurfaceVariant">
            {t('home.level.number', { level })}
          </Text>
          <Text variant="title" color="reward">
            {levelName}
          </Text>
        </Column>
        <Row gap="xs">
          <Text variant="display" size={32}>
            {streak}
          </Text>
          <Icon name="flame" size={30} color={streak > 0 ? 'streak' : 'onSurfaceVariant'} />
        </Row>
      </Row>
      <LevelBar xp={xp} />
      <WeekDots />
    </Card>
  );
}
