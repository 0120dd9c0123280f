import { range } from 'es-toolkit';
import type { ReactNode } from 'react';

import { PlanStepMarker } from '../../components/PlanStepMarker';
import { Card, Column, Icon, Row, SegmentedBar, Text } from '../../components/ui';
import { PLAN_STEP_ATTEMPT_COUNT, type PlanStepStatus } from '../../domain/weeklyPlan';
import { useTheme, useTranslation } from '../../hooks/useAppearance';

const STATE_ICONS = {
  done: { name: 'refresh', size: 20, color: 'onSurfaceVariant' },
  active: { name: 'play-circle', size: 34, color: 'primary' },
  locked: { name: 'lock-closed', size: 20, color: 'onSurfaceVariant' },
} as const;

interface StepCardProps {
  step: PlanStepStatus;
  /** From 1. */
  stepNumber: number;
  onPractise: () => void;
}

export function StepCard({ step, stepNumber, onPractise }: StepCardProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { kind, state, doneCount } = step;
  const title = t(`home.plan.${kind}`);
  const description = t(`progress.plan.descriptions.${kind}`);
  const status =
    state === 'locked'
      ? t('progress.plan.locked', { step: stepNumber - 1 })
      : t('common.countOf', { done: doneCount, total: PLAN_STEP_ATTEMPT_COUNT });

  return (
    <Card
      label={`${title}, ${status}. ${description}`}
      onPress={state === 'locked' ? undefined : onPractise}
      contentStyle={state === 'active' && { borderColor: colors.primary }}
    >
      <Row gap="md">
        <PlanStepMarker stepNumber={stepNumber} state={state} />
        <Column flex={1}>
          {state === 'locked' && (
            <Text variant="label" size={12} color="onSurfaceVariant">
              {status}
            </Text>
          )}
          <Text variant="subtitle">{title}</Text>
          <Text variant="caption" color="onSurfaceVariant">
            {description}
          </Text>
        </Column>
        <Icon {...STATE_ICONS[state]} />
      </Row>
      {state === 'active' && (
        <Row gap="md">
          <SegmentedBar
            segmentColors={range(PLAN_STEP_ATTEMPT_COUNT).map((index) =>
              index < doneCount ? colors.primary : colors.progressTrack,
            )}
          />
          <Text variant="label" color="primary">
            {status}
          </Text>
        </Row>
      )}
    </Card>
  );
}
