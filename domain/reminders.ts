import { addDays } from 'date-fns/addDays';
import { set } from 'date-fns/set';
import { range } from 'es-toolkit';

import { toCalendarDate } from './dates';
import type { ReminderTime } from './preferences';
import type { Progress } from './progress';
import { isChallengeDone } from './streak';

const SCHEDULED_DAY_COUNT = 14;

/** Returns the upcoming instants of `reminderTime`, less the days whose challenge is done. */
export function getReminderDates(
  progress: Progress,
  reminderTime: ReminderTime | null,
  now: Date,
): Date[] {
  if (!reminderTime) return [];
  const time = {
    hours: reminderTime.hour,
    minutes: reminderTime.minute,
    seconds: 0,
    milliseconds: 0,
  };
  return range(SCHEDULED_DAY_COUNT)
    .map((offset) => set(addDays(now, offset), time))
    .filter((instant) => instant > now && !isChallengeDone(progress, toCalendarDate(instant)));
}
