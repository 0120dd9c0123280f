import type { ReactNode } from 'react';

import { FeatureRow } from '../../components/FeatureRow';
import { LevelBadge } from '../../components/illustrations/LevelBadge';
import { LevelBar } from '../../components/LevelBar';
import { ListGroup } from '../../components/ListGroup';
import {
  Card,
  Column,
  ScaleIn,
  Screen,
  ScreenHeader,
  SectionHeader,
  Text,
} from '../../components/ui';
import { CHALLENGE_BONUS_XP } from '../../domain/challenge';
import { getLevelProgress, LEVELS } from '../../domain/levels';
import { useTranslation } from '../../hooks/useAppearance';
import { useProgress } from '../../hooks/useStores';
import { LevelRow } from './LevelRow';

export function LevelsScreen(): ReactNode {
  const { t, formatNumber } = useTranslation();
  const xp = useProgress(({ progress }) => progress.xp);
  const { level, name, nextLevelXp } = getLevelProgress(xp);

  return (
    <Screen header={<ScreenHeader title={t('progress.levels.title')} />}>
      <Column align="center" gap="xs">
        <ScaleIn>
          <LevelBadge level={level} size={180} hasRays />
        </ScaleIn>
        <Text role="heading" variant="headline" color="reward" align="center">
          {t(`levelNames.${name}`)}
        </Text>
        <Text color="onSurfaceVariant">
          {t('progress.levels.position', { level, total: LEVELS.length })}
        </Text>
      </Column>
      <Card>
        <Column gap="sm">
          <Text variant="subtitle">
            {nextLevelXp === null
              ? t('progress.levels.highest')
              : t('progress.levels.remaining', { xp: formatNumber(nextLevelXp - xp) })}
          </Text>
          <LevelBar xp={xp} />
        </Column>
      </Card>

      <ListGroup title={t('progress.levels.all')}>
        {LEVELS.map((entry) => (
          <LevelRow key={entry.level} entry={entry} currentLevel={level} />
        ))}
      </ListGroup>

      <SectionHeader title={t('progress.levels.earning.title')} color="reward" />
      <Card>
        <FeatureRow
          icon="mic"
          title={t('progress.levels.earning.attemptTitle')}
          body={t('progress.levels.earning.attemptBody')}
        />
        <FeatureRow
          icon="flame"
          color="streak"
          title={t('progress.levels.earning.challengeTitle')}
          body={t('progress.levels.earning.challengeBody', { xp: CHALLENGE_BONUS_XP })}
        />
        <FeatureRow
          icon="game-controller"
          color="success"
          title={t('progress.levels.earning.gameTitle')}
          body={t('progress.levels.earning.gameBody')}
        />
      </Card>
    </Screen>
  );
}
