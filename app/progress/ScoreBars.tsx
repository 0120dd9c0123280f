import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Column, Row, Text, Touchable } from '../../components/ui';
import { RADIUS, SPACING } from '../../constants/layout';
import type { ChartDay } from '../../domain/scoreHistory';
import { createStylesHook, useTranslation } from '../../hooks/useAppearance';

const PLOT_HEIGHT = 104;
const AXIS_WIDTH = 30;
const GRID_ROW_HEIGHT = 20;
const GRID_SCORES = [100, 50];

function getBarHeight(score: number): number {
  return (PLOT_HEIGHT * score) / 100;
}

interface ScoreBarsProps {
  /** Oldest first, ending today. */
  days: ChartDay[];
  onSelectDate: (date: string) => void;
}

/** One bar for each practised day, and a faint stub for each other day. */
export function ScoreBars({ days, onSelectDate }: ScoreBarsProps): ReactNode {
  const { t, formatDate } = useTranslation();
  const styles = useStyles();

  function renderDay({ date, meanTotal }: ChartDay, index: number): ReactNode {
    if (meanTotal === null) {
      return (
        <View key={date} style={styles.day}>
          <View style={[styles.bar, styles.stub]} />
        </View>
      );
    }
    const isToday = index === days.length - 1;
    return (
      <Touchable
        key={date}
        aria-label={t('progress.chart.day', {
          date: formatDate(date, { month: 'long', day: 'numeric' }),
          score: Math.round(meanTotal),
        })}
        onPress={() => onSelectDate(date)}
        style={styles.day}
      >
        <View
          style={[styles.bar, !isToday && styles.pastBar, { height: getBarHeight(meanTotal) }]}
        />
      </Touchable>
    );
  }

  return (
    <Column gap="xs">
      <View>
        {GRID_SCORES.map((score) => (
          <View
            key={score}
            aria-hidden
            style={[styles.gridRow, { bottom: getBarHeight(score) - GRID_ROW_HEIGHT / 2 }]}
          >
            <Text
              language="en"
              variant="caption"
              size={12}
              color="onSurfaceVariant"
              allowFontScaling={false}
              style={styles.gridLabel}
            >
              {score}
            </Text>
            <View style={styles.gridLine} />
          </View>
        ))}
        <View style={styles.plot}>{days.map(renderDay)}</View>
      </View>
      <Row aria-hidden justify="space-between" style={styles.dateAxis}>
        <Text variant="caption" size={12} color="onSurfaceVariant">
          {formatDate(days[0].date, { month: 'short', day: 'numeric' })}
        </Text>
        <Text variant="caption" size={12} color="onSurfaceVariant">
          {t('progress.chart.today')}
        </Text>
      </Row>
    </Column>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  gridRow: {
    position: 'absolute',
    left: 0,
    right: 0,
    height: GRID_ROW_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
  },
  gridLabel: { width: AXIS_WIDTH },
  gridLine: { flex: 1, height: StyleSheet.hairlineWidth, backgroundColor: colors.outline },
  plot: {
    height: PLOT_HEIGHT,
    flexDirection: 'row',
    marginTop: SPACING.xs,
    marginLeft: AXIS_WIDTH,
  },
  day: { flex: 1, minWidth: 0, alignItems: 'center', justifyContent: 'flex-end' },
  bar: { width: '68%', minHeight: 4, borderRadius: RADIUS.full, backgroundColor: colors.primary },
  pastBar: { opacity: 0.65 },
  stub: { backgroundColor: colors.progressTrack },
  dateAxis: { marginLeft: AXIS_WIDTH },
}));
