import { hash } from 'node:crypto';

import type { DailySentencesRequest, DailySentencesResponse } from '@ttobak/api';
import { once } from 'es-toolkit';
import { mersenne } from 'pure-rand/generator/mersenne';

import { buildCandidates } from './candidates';
import { selectSentences } from './selectSentences';

/** Built on first use, so the other functions in this bundle do not pay for it at cold start. */
const getCandidates = once(buildCandidates);

/** Deterministic: the same request always returns the same sentences. */
export function generateDailySentences(request: DailySentencesRequest): DailySentencesResponse {
  const { patterns, date, excludedSentenceIds, installId } = request;
  const excludedIds = new Set(excludedSentenceIds);
  const candidates = getCandidates().filter(({ id }) => !excludedIds.has(id));
  const seed = hash('sha256', `${installId}/${date}`, 'buffer').readInt32BE();
  const sentences = selectSentences(candidates, patterns, mersenne(seed));
  return { sentences: sentences.map(({ id, text, translations }) => ({ id, text, translations })) };
}
