import type { ReactNode } from 'react';

import { PlanStepMarker } from '../../components/PlanStepMarker';
import { Card, Column, Icon, Row, Text } from '../../components/ui';
import { RADIUS } from '../../constants/layout';
import type { WeeklyPlan } from '../../domain/progress';
import { getPlanSteps, PLAN_STEP_ATTEMPT_COUNT } from '../../domain/weeklyPlan';
import { useTranslation } from '../../hooks/useAppearance';
import { useStackNavigation } from '../navigation/routes';

export function PlanCard({ plan }: { plan: WeeklyPlan }): ReactNode {
  const navigation = useStackNavigation();
  const { t } = useTranslation();
  return (
    <Card radius={RADIUS.card} onPress={() => navigation.navigate('WeeklyPlan')}>
      <Row>
        <Column flex={1}>
          <Text variant="label" color="onSurfaceVariant">
            {t('progress.plan.title')}
          </Text>
        </Column>
        <Icon name="chevron-forward" size={18} color="onSurfaceVariant" />
      </Row>
      {getPlanSteps(plan).map(({ kind, state, doneCount }, index) => (
        <Row key={kind} gap="md">
          <PlanStepMarker stepNumber={index + 1} state={state} />
          <Column flex={1}>
            <Text
              weight={state === 'active' ? 600 : 400}
              color={state === 'locked' ? 'onSurfaceVariant' : 'onSurface'}
            >
              {t(`home.plan.${kind}`)}
            </Text>
          </Column>
          {state === 'locked' ? (
            <Icon name="lock-closed" size={16} color="onSurfaceVariant" />
          ) : (
            <Text variant="label" color={state === 'done' ? 'success' : 'primary'}>
              {t('common.countOf', { done: doneCount, total: PLAN_STEP_ATTEMPT_COUNT })}
            </Text>
          )}
        </Row>
      ))}
    </Card>
  );
}
