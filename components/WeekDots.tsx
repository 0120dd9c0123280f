import type { ReactNode } from 'react';
import { View } from 'react-native';

import { RADIUS } from '../constants/layout';
import { getWeekDays } from '../domain/streak';
import { createStylesHook, useTranslation } from '../hooks/useAppearance';
import { useProgress } from '../hooks/useStores';
import { Row, Text } from './ui';

const DOT_SIZE = 30;

/** Monday to Sunday. A day with a completed challenge is filled, and today is ringed. */
export function WeekDots(): ReactNode {
  const { formatDate } = useTranslation();
  const styles = useStyles();
  const { progress, today } = useProgress((state) => state);
  return (
    <Row aria-hidden justify="space-between" gap="xs">
      {getWeekDays(progress, today).map(({ date, isDone, isToday }) => (
        <View key={date} style={[styles.dot, isToday && styles.today, isDone && styles.done]}>
          <Text
            variant="label"
            size={12}
            color={isDone ? 'onStreak' : 'onSurface'}
            allowFontScaling={false}
          >
            {formatDate(date, { weekday: 'narrow' })}
          </Text>
        </View>
      ))}
    </Row>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  dot: {
    width: DOT_SIZE,
    height: DOT_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.full,
    backgroundColor: colors.progressTrack,
  },
  today: { borderWidth: 2, borderColor: colors.streak, backgroundColor: 'transparent' },
  done: { backgroundColor: colors.streak },
}));
