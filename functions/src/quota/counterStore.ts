import { HttpsError } from 'firebase-functions/https';
import * as logger from 'firebase-functions/logger';
import { projectID } from 'firebase-functions/params';
import { z } from 'zod';

import type { GoogleApi } from '../googleApi';

const COMMIT_TIMEOUT_MS = 10_000;
/** A counter is in use for one UTC date, so it is obsolete a day after any write. */
const COUNTER_TTL_MS = 24 * 60 * 60 * 1000;

const commitResponseSchema = z.object({
  writeResults: z.array(
    z.object({ transformResults: z.tuple([z.object({ integerValue: z.coerce.number() })]) }),
  ),
});

export interface CounterStore {
  /** Atomically adds `amount` to each counter, and resolves with the new counts in order. */
  incrementCounters: (counterIds: string[], amount: number) => Promise<number[]>;
}

/**
 * Calls Firestore's REST `commit`, which returns the incremented values in one round trip. The
 * Admin SDK discards them, and its transactions would lock each counter between read and write.
 * https://firebase.google.com/docs/firestore/reference/rest/v1/projects.databases.documents/commit
 */
export function createFirestoreCounterStore({ origin, auth }: GoogleApi): CounterStore {
  return {
    async incrementCounters(counterIds, amount) {
      const documentsPath = `projects/${projectID.value()}/databases/(default)/documents`;
      const expiresAt = new Date(Date.now() + COUNTER_TTL_MS).toISOString();
      const writes = counterIds.map((counterId) => ({
        update: {
          name: `${documentsPath}/quotaCounters/${counterId}`,
          fields: { expiresAt: { timestampValue: expiresAt } },
        },
        updateMask: { fieldPaths: ['expiresAt'] },
        updateTransforms: [{ fieldPath: 'count', increment: { integerValue: amount } }],
      }));

      try {
        const response = await auth.request({
          method: 'POST',
          url: `${origin}/v1/${documentsPath}:commit`,
          data: { writes },
          timeout: COMMIT_TIMEOUT_MS,
          // The default, node-fetch, would be loaded during an instance's first call.
          fetchImplementation: fetch,
        });
        const { writeResults } = commitResponseSchema.parse(response.data);
        return writeResults.map(({ transformResults }) => transformResults[0].integerValue);
      } catch (error) {
        logger.error('Failed to increment quota counters', { reason: String(error) });
        throw new HttpsError('unavailable', 'The quota counters are unavailable.');
      }
    },
  };
}
