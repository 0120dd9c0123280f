import type { ReactNode } from 'react';

import { Artwork } from '../../components/illustrations/Artwork';
import { Column, Message, Row, ScaleIn, Text } from '../../components/ui';
import type { WeeklyPlan } from '../../domain/progress';
import { countDonePlanSteps } from '../../domain/weeklyPlan';
import { useTranslation } from '../../hooks/useAppearance';

export function PlanSummary({ plan }: { plan: WeeklyPlan }): ReactNode {
  const { t } = useTranslation();
  const doneStepCount = countDonePlanSteps(plan);

  if (doneStepCount === plan.steps.length) {
    return (
      <Message
        artwork={
          <ScaleIn>
            <Artwork name="trophy" size={140} />
          </ScaleIn>
        }
        titleVariant="headline"
        title={t('home.plan.done')}
        body={t('progress.plan.nextPlan')}
      />
    );
  }
  return (
    <Row gap="md">
      <Artwork name="plan" size={96} />
      <Column flex={1} gap="xs">
        <Text role="heading" variant="title">
          {t('progress.plan.position', { step: doneStepCount + 1, total: plan.steps.length })}
        </Text>
        <Text variant="caption" color="onSurfaceVariant">
          {t('progress.plan.introduction')}
        </Text>
      </Column>
    </Row>
  );
}
