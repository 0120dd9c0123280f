import { countDaysBetween, DAYS_PER_WEEK, getWeekStart, listDates } from './dates';
import type { Progress } from './progress';

export interface WeekDay {
  date: string;
  isDone: boolean;
  isToday: boolean;
}

/** A `date` on or before `lastPracticeDate` changes nothing, so a clock set back is harmless. */
export function extendStreak(progress: Progress, date: string): Progress {
  if (progress.lastPracticeDate !== null && date <= progress.lastPracticeDate) return progress;
  const streak = getDisplayedStreak(progress, date) + 1;
  const bestStreak = Math.max(streak, progress.bestStreak);
  return { ...progress, streak, bestStreak, lastPracticeDate: date };
}

/** Returns 0 once a day has been missed. */
export function getDisplayedStreak({ streak, lastPracticeDate }: Progress, today: string): number {
  return lastPracticeDate !== null && countDaysBetween(lastPracticeDate, today) <= 1 ? streak : 0;
}

export function isChallengeDone(progress: Progress, date: string): boolean {
  return progress.completedChallengeDates.includes(date);
}

/** Returns Monday to Sunday of the week that contains `today`. */
export function getWeekDays(progress: Progress, today: string): WeekDay[] {
  return listDates(getWeekStart(today), DAYS_PER_WEEK).map((date) => ({
    date,
    isDone: isChallengeDone(progress, date),
    isToday: date === today,
  }));
}
