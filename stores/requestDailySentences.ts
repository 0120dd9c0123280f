import type { DailySentencesRequest, Sentence } from '@ttobak/api';
import { attemptAsync, uniqBy } from 'es-toolkit';

import type { Services } from '../services/types';

/** Resolves with null offline and on any failure, so that the bundled sentences are used. */
export async function requestDailySentences(
  { api, network }: Services,
  request: DailySentencesRequest,
): Promise<Sentence[] | null> {
  if (!network.getState().isOnline) return null;
  const [, response] = await attemptAsync(() => api.dailySentences(request));
  if (!response) return null;
  const { sentences } = response;
  // Done sentences are counted by id, so a repeated id would make completion impossible.
  return uniqBy(sentences, ({ id }) => id).length === sentences.length ? sentences : null;
}
