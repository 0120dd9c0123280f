import { attemptAsync, uniqBy } from 'es-toolkit';

import type { ContentItem } from '../content/types';
import {
  getChallengePatterns,
  listRecentSentenceIds,
  selectBundledSentences,
} from '../domain/challenge';
import type { PracticeItem } from '../domain/events';
import type { Progress } from '../domain/progress';
import { toPracticeItem } from '../domain/units';
import type { Services } from '../services/types';

interface ChallengeRequest {
  progress: Progress;
  date: string;
  installId: string;
}

/** Resolves with null before diagnosis, offline and on any failure. */
async function generateSentences(
  { api, network }: Services,
  { progress, date, installId }: ChallengeRequest,
): Promise<ContentItem[] | null> {
  const patterns = getChallengePatterns(progress);
  if (!patterns || !network.getState().isOnline) return null;
  const excludedSentenceIds = listRecentSentenceIds(progress);
  const [, response] = await attemptAsync(() =>
    api.dailySentences({ patterns, date, excludedSentenceIds, installId }),
  );
  if (!response) return null;
  const { sentences } = response;
  // Done sentences are counted by id, so a repeated id would make completion impossible.
  return uniqBy(sentences, ({ id }) => id).length === sentences.length ? sentences : null;
}

export async function fetchChallengeItems(
  services: Services,
  request: ChallengeRequest,
): Promise<PracticeItem[]> {
  const generatedSentences = await generateSentences(services, request);
  const sentences = generatedSentences ?? selectBundledSentences(request.progress, request.date);
  return sentences.map((sentence) => toPracticeItem(sentence, 'challenge'));
}
