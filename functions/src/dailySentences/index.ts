import { hash } from 'node:crypto';

import type { DailySentencesRequest, DailySentencesResponse } from '@ttobak/api';
import { once } from 'es-toolkit';
import { mersenne } from 'pure-rand/generator/mersenne';

import { buildCandidates, type Candidate } from './candidates';
import { selectSentences } from './selectSentences';

/** Built on first use, so the other functions in this bundle do not pay for it at cold start. */
const getCandidates = once(buildCandidates);

function shuffleCandidates(candidates: Candidate[], seed: string): Candidate[] {
  const random = mersenne(hash('sha256', seed, 'buffer').readInt32BE());
  return candidates
    .map((candidate) => ({ candidate, sortKey: random.next() }))
    .sort((first, second) => first.sortKey - second.sortKey)
    .map(({ candidate }) => candidate);
}

/** Deterministic: the same request always returns the same sentences. */
export function generateDailySentences(request: DailySentencesRequest): DailySentencesResponse {
  const { patterns, date, excludedSentenceIds, installId } = request;
  const excludedIds = new Set(excludedSentenceIds);
  const candidates = shuffleCandidates(
    getCandidates().filter(({ id }) => !excludedIds.has(id)),
    `${installId}/${date}`,
  );
  const sentences = selectSentences(candidates, patterns);
  return { sentences: sentences.map(({ id, text, translations }) => ({ id, text, translations })) };
}
