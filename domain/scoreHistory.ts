import { partition, sumBy, takeRight } from 'es-toolkit';

import { addCalendarDays, DAYS_PER_WEEK, listDates } from './dates';
import type { Attempt } from './events';
import type { Progress } from './progress';

const CHART_DAY_COUNT = 30;
const RETAINED_DAY_COUNT = 45;
const RETAINED_TEXT_COUNT = 50;

export interface ChartDay {
  date: string;
  /** Null on a day without attempts. */
  meanTotal: number | null;
}

export interface ScoreChart {
  /** Oldest first, ending today. */
  days: ChartDay[];
  meanTotal: number | null;
  /** Null with fewer than two practised days. */
  trend: number | null;
}

export function applyAttemptToHistory(
  progress: Progress,
  { date, item, total }: Attempt,
): Progress {
  const [matches, otherDays] = partition(progress.dailyTotals, (day) => day.date === date);
  const { attemptCount, sum } = matches.at(0) ?? { attemptCount: 0, sum: 0 };
  const day = { date, attemptCount: attemptCount + 1, sum: sum + total };
  const otherTexts = progress.recentTotals.filter(({ text }) => text !== item.text);
  return {
    ...progress,
    attemptCount: progress.attemptCount + 1,
    dailyTotals: takeRight([...otherDays, day], RETAINED_DAY_COUNT),
    recentTotals: takeRight([...otherTexts, { text: item.text, total }], RETAINED_TEXT_COUNT),
  };
}

/** Returns null unless `text` is among the recently attempted texts. */
export function getLatestTotal(progress: Progress, text: string): number | null {
  return progress.recentTotals.find((entry) => entry.text === text)?.total ?? null;
}

function getMeanTotal(progress: Progress, dates: string[]): number | null {
  const days = progress.dailyTotals.filter(({ date }) => dates.includes(date));
  if (days.length === 0) return null;
  return sumBy(days, ({ sum }) => sum) / sumBy(days, ({ attemptCount }) => attemptCount);
}

/** Returns the change in mean total, or null if either period has no attempt. */
export function getScoreDelta(
  progress: Progress,
  firstDates: string[],
  lastDates: string[],
): number | null {
  const firstMean = getMeanTotal(progress, firstDates);
  const lastMean = getMeanTotal(progress, lastDates);
  return firstMean === null || lastMean === null ? null : lastMean - firstMean;
}

/** Compares the last seven practised days with the first seven, or the halves of fewer than 14. */
function getTrend(progress: Progress, days: ChartDay[]): number | null {
  const dates = days.filter(({ meanTotal }) => meanTotal !== null).map(({ date }) => date);
  const windowSize = Math.min(DAYS_PER_WEEK, Math.floor(dates.length / 2));
  return getScoreDelta(progress, dates.slice(0, windowSize), takeRight(dates, windowSize));
}

export function getScoreChart(progress: Progress, today: string): ScoreChart {
  const dates = listDates(addCalendarDays(today, 1 - CHART_DAY_COUNT), CHART_DAY_COUNT);
  const days = dates.map((date) => ({ date, meanTotal: getMeanTotal(progress, [date]) }));
  return { days, meanTotal: getMeanTotal(progress, dates), trend: getTrend(progress, days) };
}
