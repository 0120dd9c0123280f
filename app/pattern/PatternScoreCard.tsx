import type { ReactNode } from 'react';

import { FeatureRow } from '../../components/FeatureRow';
import { Card, Column, ProgressRing, Row, Text } from '../../components/ui';
import { RADIUS } from '../../constants/layout';
import { getScoreBand } from '../../constants/scoreBands';
import { DIAGNOSIS_ATTEMPT_COUNT, type PatternStat } from '../../domain/diagnosis';
import { useTranslation } from '../../hooks/useAppearance';
import { useProgress } from '../../hooks/useStores';

function GraduationStatus({ graduatedAt }: Pick<PatternStat, 'graduatedAt'>): ReactNode {
  const { t, formatDate } = useTranslation();
  const attemptCount = useProgress(({ progress }) => progress.attemptCount);

  if (graduatedAt !== null) {
    const date = formatDate(graduatedAt, { year: 'numeric', month: 'long', day: 'numeric' });
    return (
      <FeatureRow
        icon="school"
        color="success"
        title={t('progress.pattern.graduated')}
        body={t('progress.pattern.graduatedOn', { date })}
      />
    );
  }
  const goal =
    attemptCount < DIAGNOSIS_ATTEMPT_COUNT
      ? t('progress.pattern.earlyGoal', { attemptCount: DIAGNOSIS_ATTEMPT_COUNT })
      : t('progress.pattern.goal');
  return (
    <FeatureRow
      icon="school-outline"
      color="onSurfaceVariant"
      title={t('progress.pattern.goalTitle')}
      body={goal}
    />
  );
}

export function PatternScoreCard({ stat }: { stat: PatternStat }): ReactNode {
  const { t } = useTranslation();
  const { meanScore, sampleCount, graduatedAt } = stat;
  return (
    <Card radius={RADIUS.card}>
      <Row accessible gap="lg">
        <ProgressRing size={84} fraction={meanScore / 100} color={getScoreBand(meanScore)}>
          <Text language="en" variant="headline" allowFontScaling={false}>
            {Math.round(meanScore)}
          </Text>
        </ProgressRing>
        <Column flex={1}>
          <Text variant="title" size={18}>
            {t('progress.pattern.score')}
          </Text>
          <Text variant="caption" color="onSurfaceVariant">
            {t('progress.pattern.sampleCount', { count: sampleCount })}
          </Text>
        </Column>
      </Row>
      <GraduationStatus graduatedAt={graduatedAt} />
    </Card>
  );
}
