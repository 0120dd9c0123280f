import { CHALLENGE_SENTENCE_COUNT, type DailySentencesRequest } from '@ttobak/api';
import type { Pattern } from '@ttobak/korean';
import { takeRight, union } from 'es-toolkit';

import type { ContentItem } from '../content/types';
import { getDiagnosedPatterns } from './diagnosis';
import type { Attempt, ChallengeCreation } from './events';
import type { DailyChallenge, Progress } from './progress';
import { isSentence, listPatternSentences, shuffleByDate } from './sentenceSelection';
import { extendStreak, isChallengeDone } from './streak';
import { getCurrentCourseDay } from './units';

export const CHALLENGE_BONUS_XP = 20;
const CHALLENGE_PATTERN_COUNT = 2;
const RETAINED_CHALLENGE_COUNT = 14;
const RETAINED_COMPLETION_COUNT = 60;

export type SentenceCriteria = Omit<DailySentencesRequest, 'installId'>;

/** Returns null while the sentences for `date` are still being generated. */
export function getChallenge(progress: Progress, date: string): DailyChallenge | null {
  return progress.challenges.find((challenge) => challenge.date === date) ?? null;
}

/** Returns null before diagnosis. */
function getChallengePatterns(progress: Progress): Pattern[] | null {
  return getDiagnosedPatterns(progress)?.slice(0, CHALLENGE_PATTERN_COUNT) ?? null;
}

/** Oldest first. */
function listRecentSentenceIds(progress: Progress): string[] {
  return progress.challenges.flatMap(({ items }) => items.map(({ id }) => id));
}

/** Returns null before diagnosis, when no sentences are generated. */
export function getSentenceCriteria(progress: Progress, date: string): SentenceCriteria | null {
  const patterns = getChallengePatterns(progress);
  return patterns && { patterns, date, excludedSentenceIds: listRecentSentenceIds(progress) };
}

/** Selects from the current course day before diagnosis, and from the bundled set after it. */
export function selectBundledSentences(progress: Progress, date: string): ContentItem[] {
  const patterns = getChallengePatterns(progress);
  const sentences = patterns
    ? listPatternSentences(patterns, date, listRecentSentenceIds(progress))
    : shuffleByDate(getCurrentCourseDay(progress, date).items.filter(isSentence), date);
  return sentences.slice(0, CHALLENGE_SENTENCE_COUNT);
}

export function addChallenge(progress: Progress, { date, items }: ChallengeCreation): Progress {
  if (getChallenge(progress, date)) return progress;
  const challenges = [...progress.challenges, { date, items, doneItemIds: [] }];
  return { ...progress, challenges: takeRight(challenges, RETAINED_CHALLENGE_COUNT) };
}

/** A date that precedes a full list of completions may have been rewarded already. */
function isBonusAvailable(progress: Progress, date: string): boolean {
  const dates = progress.completedChallengeDates;
  const isBeforeRetention = dates.length >= RETAINED_COMPLETION_COUNT && date < dates[0];
  return !isBeforeRetention && !isChallengeDone(progress, date);
}

function completeChallenge(progress: Progress, date: string): Progress {
  if (!isBonusAvailable(progress, date)) return progress;
  const dates = [...progress.completedChallengeDates, date].sort();
  return {
    ...extendStreak(progress, date),
    xp: progress.xp + CHALLENGE_BONUS_XP,
    completedChallengeDates: takeRight(dates, RETAINED_COMPLETION_COUNT),
  };
}

/** The attempt counts for the date in its context, also after midnight. */
export function applyAttemptToChallenge(progress: Progress, { item, context }: Attempt): Progress {
  const challenge = context.kind === 'challenge' ? getChallenge(progress, context.date) : null;
  if (!challenge?.items.some(({ id }) => id === item.id)) return progress;
  const doneItemIds = union(challenge.doneItemIds, [item.id]);
  const challenges = progress.challenges.map((entry) =>
    entry === challenge ? { ...challenge, doneItemIds } : entry,
  );
  const updated = { ...progress, challenges };
  const isComplete = doneItemIds.length === challenge.items.length;
  return isComplete ? completeChallenge(updated, challenge.date) : updated;
}
