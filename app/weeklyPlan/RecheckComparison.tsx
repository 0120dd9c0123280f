import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { ListGroup } from '../../components/ListGroup';
import { ScoreChangeChip } from '../../components/ScoreChangeChip';
import { ScoreText } from '../../components/ScoreText';
import { Column, Icon, KoreanText, Row } from '../../components/ui';
import { SPACING } from '../../constants/layout';
import type { PlanEntry, WeeklyPlan } from '../../domain/progress';
import { useTranslation } from '../../hooks/useAppearance';

function ComparisonRow({ item, beforeTotal, afterTotal }: PlanEntry): ReactNode {
  const { t } = useTranslation();
  const label = t('progress.plan.comparison.row', {
    text: item.text,
    before: beforeTotal ?? t('progress.plan.comparison.unscored'),
    after: afterTotal ?? t('progress.plan.comparison.unscored'),
  });
  return (
    <Row accessible aria-label={label} gap="md" style={styles.row}>
      <Column aria-hidden flex={1}>
        <KoreanText text={item.text} variant="subtitle" />
      </Column>
      <Column aria-hidden align="flex-end">
        <Row gap="xs">
          <ScoreText score={beforeTotal} weight={600} color="onSurfaceVariant" />
          <Icon name="arrow-forward" size={14} color="onSurfaceVariant" />
          <ScoreText score={afterTotal} variant="title" />
        </Row>
        {beforeTotal !== null && afterTotal !== null && (
          <ScoreChangeChip change={afterTotal - beforeTotal} />
        )}
      </Column>
    </Row>
  );
}

/** Renders nothing while the re-check is locked, because its sentences are not yet selected. */
export function RecheckComparison({ plan }: { plan: WeeklyPlan }): ReactNode {
  const { t } = useTranslation();
  const entries = plan.steps.find(({ kind }) => kind === 'recheck')?.entries ?? [];
  if (entries.length === 0) return null;
  return (
    <ListGroup title={t('progress.plan.comparison.title')}>
      {entries.map((entry) => (
        <ComparisonRow key={entry.item.text} {...entry} />
      ))}
    </ListGroup>
  );
}

const styles = StyleSheet.create({ row: { paddingVertical: SPACING.md } });
