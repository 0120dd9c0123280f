import { addDays } from 'date-fns/addDays';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { formatISO } from 'date-fns/formatISO';
import { parseISO } from 'date-fns/parseISO';
import { startOfISOWeek } from 'date-fns/startOfISOWeek';
import { range } from 'es-toolkit';

// A date is a local calendar date in the form `YYYY-MM-DD`, so `<` and `>` compare dates.

export const DAYS_PER_WEEK = 7;

export function toCalendarDate(instant: Date): string {
  return formatISO(instant, { representation: 'date' });
}

export function addCalendarDays(date: string, dayCount: number): string {
  return toCalendarDate(addDays(parseISO(date), dayCount));
}

/** Negative when `endDate` precedes `startDate`. */
export function countDaysBetween(startDate: string, endDate: string): number {
  return differenceInCalendarDays(parseISO(endDate), parseISO(startDate));
}

/** Returns the latest Monday on or before `date`. */
export function getWeekStart(date: string): string {
  return toCalendarDate(startOfISOWeek(parseISO(date)));
}

export function listDates(startDate: string, dayCount: number): string[] {
  return range(dayCount).map((offset) => addCalendarDays(startDate, offset));
}
