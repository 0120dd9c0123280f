import type { AttemptScore } from '@ttobak/api';
import type { ReactNode } from 'react';

import { Card, Chip, Column, ProgressBar, ProgressRing, Row, Text } from '../../components/ui';
import { RADIUS } from '../../constants/layout';
import { getScoreBand } from '../../constants/scoreBands';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useTranslation } from '../../hooks/useAppearance';

const SCORE_NAMES = ['accuracy', 'fluency', 'completeness'] as const;

function ChangeChip({ change }: { change: number }): ReactNode {
  const { t } = useTranslation();
  if (change === 0)
    return <Chip color="onSurfaceVariant" icon="remove" label={t('result.change.same')} />;
  const points = Math.abs(change);
  return change > 0 ? (
    <Chip color="success" icon="trending-up" label={t('result.change.up', { points })} />
  ) : (
    <Chip
      color="onSurfaceVariant"
      icon="trending-down"
      label={t('result.change.down', { points })}
    />
  );
}

interface ScoreCardProps {
  score: AttemptScore;
  previousTotal: number | null;
}

export function ScoreCard({ score, previousTotal }: ScoreCardProps): ReactNode {
  const { t } = useTranslation();
  const totalLabel = `${t('result.total')}: ${score.total}`;
  useAnnouncement(totalLabel);

  return (
    <Card radius={RADIUS.card}>
      <Row gap="lg">
        <ProgressRing size={112} fraction={score.total / 100} color={getScoreBand(score.total)}>
          <Column accessible aria-label={totalLabel} align="center">
            <Text variant="display" language="en" allowFontScaling={false}>
              {score.total}
            </Text>
            <Text
              variant="caption"
              color="onSurfaceVariant"
              allowFontScaling={false}
              style={{ marginTop: -6 }}
            >
              {t('result.total')}
            </Text>
          </Column>
        </ProgressRing>
        <Column flex={1} gap="sm">
          {SCORE_NAMES.map((name) => (
            <Column
              key={name}
              accessible
              aria-label={`${t(`result.${name}`)}: ${Math.round(score[name])}`}
            >
              <Row isWrapping justify="space-between" style={{ rowGap: 0 }}>
                <Text variant="caption" color="onSurfaceVariant">
                  {t(`result.${name}`)}
                </Text>
                <Text size={16} weight={800} language="en">
                  {Math.round(score[name])}
                </Text>
              </Row>
              <ProgressBar fraction={score[name] / 100} color={getScoreBand(score[name])} />
            </Column>
          ))}
        </Column>
      </Row>
      {previousTotal !== null && (
        <Row justify="center">
          <ChangeChip change={score.total - previousTotal} />
        </Row>
      )}
    </Card>
  );
}
