import type { ReactNode } from 'react';

import { Button, Screen, ScreenHeader } from '../../components/ui';
import { addCalendarDays, DAYS_PER_WEEK } from '../../domain/dates';
import { createPlanSession } from '../../domain/practice';
import type { PlanStep } from '../../domain/progress';
import { countDonePlanSteps, getActivePlanStep, getPlanSteps } from '../../domain/weeklyPlan';
import { useTranslation } from '../../hooks/useAppearance';
import { useProgress } from '../../hooks/useStores';
import type { ScreenProps } from '../navigation/routes';
import { PlanPatterns } from './PlanPatterns';
import { PlanSummary } from './PlanSummary';
import { RecheckComparison } from './RecheckComparison';
import { StepCard } from './StepCard';

export function WeeklyPlanScreen({ navigation }: ScreenProps<'WeeklyPlan'>): ReactNode {
  const { t, formatDate } = useTranslation();
  const plan = useProgress(({ progress }) => progress.weeklyPlan);
  // `weeklyPlan` is null only before onboarding, when this route is not registered.
  if (!plan) return null;

  const activeStep = getActivePlanStep(plan);
  const dateRange = [plan.weekStart, addCalendarDays(plan.weekStart, DAYS_PER_WEEK - 1)]
    .map((date) => formatDate(date, { month: 'short', day: 'numeric' }))
    .join(' – ');

  function openPractice(step: PlanStep): void {
    navigation.navigate('Practice', { session: createPlanSession(step) });
  }

  return (
    <Screen
      header={<ScreenHeader title={t('progress.plan.title')} subtitle={dateRange} />}
      footer={
        activeStep && (
          <Button
            icon="mic"
            label={t(activeStep.doneCount > 0 ? 'progress.plan.resume' : 'progress.plan.start', {
              step: countDonePlanSteps(plan) + 1,
            })}
            onPress={() => openPractice(activeStep)}
          />
        )
      }
    >
      <PlanSummary plan={plan} />
      {getPlanSteps(plan).map((step, index) => (
        <StepCard
          key={step.kind}
          step={step}
          stepNumber={index + 1}
          onPractise={() => openPractice(step)}
        />
      ))}
      <RecheckComparison plan={plan} />
      <PlanPatterns plan={plan} />
    </Screen>
  );
}
