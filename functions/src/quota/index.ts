import { HttpsError } from 'firebase-functions/https';

import { type Counter, getCounters, type QuotaCaller } from './counters';
import type { CounterStore } from './counterStore';
import type { QuotaLimits } from './limits';

export interface QuotaDependencies {
  counterStore: CounterStore;
  getHashKey: () => string;
  getLimits: () => QuotaLimits;
  hasActiveEntitlement: (uid: string) => Promise<boolean>;
}

interface Quota {
  /** Counts one call, or rejects with `resource-exhausted` and counts nothing. */
  consumeCall: (functionName: string, caller: QuotaCaller) => Promise<void>;
}

/**
 * A call increments its counters first and compares afterwards. Concurrent calls receive distinct
 * counts, so no more than a counter's limit are admitted, on any number of instances.
 */
export function createQuota(dependencies: QuotaDependencies): Quota {
  const { counterStore, getHashKey, getLimits, hasActiveEntitlement } = dependencies;

  /** Reads the entitlement only for a count that Plus would admit and the free limit would not. */
  async function isAdmitted(counter: Counter, count: number, uid: string | null): Promise<boolean> {
    if (count <= counter.limit) return true;
    if (counter.scope !== 'caller' || uid === null) return false;
    return count <= getLimits().perPlusAccount && hasActiveEntitlement(uid);
  }

  return {
    async consumeCall(functionName, caller) {
      const utcDate = new Date().toISOString().slice(0, 'YYYY-MM-DD'.length);
      const counters = getCounters(caller, {
        idPrefix: `${utcDate}_${functionName}`,
        hashKey: getHashKey(),
        limits: getLimits(),
      });
      const counterIds = counters.map(({ id }) => id);
      const counts = await counterStore.incrementCounters(counterIds, 1);

      for (const [index, counter] of counters.entries()) {
        if (await isAdmitted(counter, counts[index], caller.uid)) continue;

        // Otherwise one caller's refused calls would exhaust the counters that others share.
        await counterStore.incrementCounters(counterIds, -1);
        throw new HttpsError(
          'resource-exhausted',
          `The daily ${counter.scope} quota of ${functionName} is exhausted.`,
        );
      }
    },
  };
}
