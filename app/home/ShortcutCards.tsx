import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Card, Column, ProgressRing, Row, Text } from '../../components/ui';
import type { ColorName } from '../../constants/colors';
import { SPACING } from '../../constants/layout';
import { getCurrentCourseDay, getUnitStatus } from '../../domain/units';
import { countDonePlanSteps, getActivePlanStep } from '../../domain/weeklyPlan';
import { useTranslation } from '../../hooks/useAppearance';
import { useFontScale } from '../../hooks/useFontScale';
import { useProgress } from '../../hooks/useStores';
import { useStackNavigation } from '../navigation/routes';

/** Below this width, at the default text size, the two cards stack. */
const MIN_CARD_WIDTH = 170;

interface ShortcutCardProps {
  overline: string;
  title: string;
  doneCount: number;
  totalCount: number;
  color: ColorName;
  onPress: () => void;
}

function ShortcutCard({
  overline,
  title,
  doneCount,
  totalCount,
  color,
  onPress,
}: ShortcutCardProps): ReactNode {
  const flexBasis = MIN_CARD_WIDTH * useFontScale();
  return (
    <Card onPress={onPress} style={{ flexBasis, flexGrow: 1 }} contentStyle={styles.content}>
      <ProgressRing size={46} fraction={doneCount / totalCount} color={color}>
        <Text variant="label" size={11} weight={800} language="en" allowFontScaling={false}>
          {doneCount}/{totalCount}
        </Text>
      </ProgressRing>
      <Column flex={1}>
        <Text variant="label" size={12} color="onSurfaceVariant">
          {overline}
        </Text>
        <Text variant="label" size={14}>
          {title}
        </Text>
      </Column>
    </Card>
  );
}

/** The current course day and this week's plan. */
export function ShortcutCards(): ReactNode {
  const navigation = useStackNavigation();
  const { t } = useTranslation();
  const { progress, today } = useProgress((state) => state);
  const courseDay = getCurrentCourseDay(progress, today);
  const { doneCount, itemCount } = getUnitStatus(courseDay, progress, today);
  const plan = progress.weeklyPlan;

  return (
    <Row isWrapping align="stretch" gap="md">
      <ShortcutCard
        overline={t('home.courseDay', { day: courseDay.order })}
        title={t(`topics.${courseDay.topic}`)}
        doneCount={doneCount}
        totalCount={itemCount}
        color="primary"
        onPress={() => navigation.navigate('Unit', { unitId: courseDay.id })}
      />
      {plan && (
        <ShortcutCard
          overline={t('home.plan.title')}
          title={t(`home.plan.${getActivePlanStep(plan)?.kind ?? 'done'}`)}
          doneCount={countDonePlanSteps(plan)}
          totalCount={plan.steps.length}
          color="success"
          onPress={() => navigation.navigate('WeeklyPlan')}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  content: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: 10,
    paddingVertical: SPACING.md,
  },
});
