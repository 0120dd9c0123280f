import type { ReactNode } from 'react';

import { Card, Column, Icon, type IconName, Text, Touchable } from '../../components/ui';
import { getTint } from '../../constants/colors';
import { CONTROL_HEIGHT, RADIUS, SPACING } from '../../constants/layout';
import { addCalendarDays } from '../../domain/dates';
import { createStylesHook, useTranslation } from '../../hooks/useAppearance';
import { useProgress } from '../../hooks/useStores';

interface PagerButtonProps {
  icon: IconName;
  label: string;
  isDisabled: boolean;
  onPress: () => void;
}

function PagerButton({ icon, label, isDisabled, onPress }: PagerButtonProps): ReactNode {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={onPress}
      style={[styles.button, isDisabled && styles.disabledButton]}
    >
      <Icon name={icon} color={isDisabled ? 'onSurfaceVariant' : 'primary'} />
    </Touchable>
  );
}

interface DayPagerProps {
  date: string;
  onChange: (date: string) => void;
}

/** Steps through the days from `startDate` to today. */
export function DayPager({ date, onChange }: DayPagerProps): ReactNode {
  const { t, formatDate } = useTranslation();
  const styles = useStyles();
  const today = useProgress((state) => state.today);
  const startDate = useProgress(({ progress }) => progress.startDate ?? today);

  return (
    <Card radius={RADIUS.card} contentStyle={styles.content}>
      <PagerButton
        icon="chevron-back"
        label={t('progress.attempts.previousDay')}
        isDisabled={date <= startDate}
        onPress={() => onChange(addCalendarDays(date, -1))}
      />
      <Column accessible aria-live="polite" flex={1}>
        <Text variant="label" color="onSurfaceVariant" align="center">
          {date === today ? t('progress.chart.today') : formatDate(date, { weekday: 'long' })}
        </Text>
        <Text variant="subtitle" align="center">
          {formatDate(date, { month: 'long', day: 'numeric' })}
        </Text>
      </Column>
      <PagerButton
        icon="chevron-forward"
        label={t('progress.attempts.nextDay')}
        isDisabled={date >= today}
        onPress={() => onChange(addCalendarDays(date, 1))}
      />
    </Card>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  content: { flexDirection: 'row', alignItems: 'center', padding: SPACING.sm },
  button: {
    width: CONTROL_HEIGHT,
    height: CONTROL_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.control,
    backgroundColor: getTint(colors.primary),
  },
  disabledButton: { backgroundColor: 'transparent', opacity: 0.4 },
}));
