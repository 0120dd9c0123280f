import { addDays } from 'date-fns/addDays';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { createClock } from '../../services/clock';
import type { Clock } from '../../services/types';

export interface OffsetClock extends Clock {
  store: StoreApi<{ offsetDays: number }>;
}

/** The device's clock, moved by a number of days. A reload resets the offset. */
export function createOffsetClock(): OffsetClock {
  const store = createStore(() => ({ offsetDays: 0 }));
  return { ...createClock(() => addDays(new Date(), store.getState().offsetDays)), store };
}
