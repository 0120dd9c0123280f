import { formatISO } from 'date-fns/formatISO';

import type { Clock } from './types';

export function createClock(getNow: () => Date): Clock {
  return { getNow, getToday: () => formatISO(getNow(), { representation: 'date' }) };
}
