import type { ReactNode } from 'react';

import { Card, Column, Icon, ProgressRing, Row, SectionHeader, Text } from '../../components/ui';
import { RADIUS } from '../../constants/layout';
import type { ContentUnit } from '../../content/types';
import { useTranslation } from '../../hooks/useAppearance';
import { LockExplanation } from './LockExplanation';
import { NextDayBanner } from './NextDayBanner';
import { STATE_COLORS, TOPIC_ICONS } from './unitAppearance';
import { useUnitSummary } from './useUnitSummary';

/** The top of a unit's list: its progress, or what unlocks it. */
export function UnitOverview({ unit }: { unit: ContentUnit }): ReactNode {
  const { t } = useTranslation();
  const { state, lock, doneCount, itemCount, statusLabel } = useUnitSummary(unit);
  const color = STATE_COLORS[state];
  const isDone = state === 'done';

  if (lock) {
    return (
      <Column gap="md">
        <LockExplanation title={statusLabel} lock={lock} />
        <SectionHeader
          title={t('learn.unit.preview')}
          detail={t('learn.status.itemCount', { count: itemCount })}
        />
      </Column>
    );
  }

  return (
    <Card radius={RADIUS.card}>
      <Row gap="lg">
        <ProgressRing size={68} fraction={doneCount / itemCount} color={color}>
          <Icon name={isDone ? 'checkmark' : TOPIC_ICONS[unit.topic]} size={28} color={color} />
        </ProgressRing>
        <Column flex={1} gap="xs">
          <Text variant="title" size={18}>
            {t('learn.unit.practised', { done: doneCount, total: itemCount })}
          </Text>
          <Text variant="caption" color="onSurfaceVariant">
            {t(isDone ? 'practice.complete.unit.body' : `learn.unit.description.${unit.kind}`)}
          </Text>
        </Column>
      </Row>
      {isDone && unit.kind === 'courseDay' && <NextDayBanner completedDay={unit.order} />}
    </Card>
  );
}
