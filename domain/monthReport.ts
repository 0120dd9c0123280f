import { clamp } from 'es-toolkit';

import { addCalendarDays, countDaysBetween, DAYS_PER_WEEK, listDates } from './dates';
import { listGraduatedPatterns } from './diagnosis';
import type { MonthReport, Progress } from './progress';
import { getScoreDelta } from './scoreHistory';

export const REPORT_DAY = 30;

export function countDaysUntilReport({ startDate }: Progress, today: string): number {
  return clamp(REPORT_DAY - countDaysBetween(startDate ?? today, today), 0, REPORT_DAY);
}

/** Runs before the first attempt of `date`, so the last seven days end on the day before. */
export function refreshMonthReport(progress: Progress, date: string): Progress {
  const { startDate } = progress;
  if (!startDate || progress.monthReport || countDaysUntilReport(progress, date) > 0) {
    return progress;
  }
  const firstDates = listDates(startDate, DAYS_PER_WEEK);
  const lastDates = listDates(addCalendarDays(date, -DAYS_PER_WEEK), DAYS_PER_WEEK);
  const monthReport: MonthReport = {
    generatedAt: date,
    checks: progress.attemptCount,
    scoreDelta: getScoreDelta(progress, firstDates, lastDates),
    graduated: listGraduatedPatterns(progress),
  };
  return { ...progress, monthReport };
}
