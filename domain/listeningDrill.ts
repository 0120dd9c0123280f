import { type Voice, VOICES } from '@ttobak/api';
import { range, uniqBy } from 'es-toolkit';

import type { ContentItem, MinimalPairSet } from '../content/types';
import { shuffleItems } from './shuffle';

const ROUND_COUNT = 10;

export interface ListeningRound {
  /** Its words are the choices. */
  set: MinimalPairSet;
  /** The word that is played. */
  target: ContentItem;
  voice: Voice;
}

export interface ListeningSummary {
  roundCount: number;
  correctCount: number;
  longestStreak: number;
  /** Each set with a wrong answer, once. */
  missedSets: MinimalPairSet[];
}

/**
 * The same `seed` always gives the same rounds. A word repeats only when `sets` has fewer words than
 * there are rounds. Voices alternate, so that the learner cannot rely on one speaker's pitch.
 */
export function createListeningRounds(sets: MinimalPairSet[], seed: number): ListeningRound[] {
  if (sets.length === 0) throw new RangeError('Expected sets to have at least 1 entry, received 0');

  const candidates = sets.flatMap((set) => set.words.map((target) => ({ set, target })));
  const repeatCount = Math.ceil(ROUND_COUNT / candidates.length);
  const repeatedCandidates = range(repeatCount).flatMap(() => candidates);
  return shuffleItems(repeatedCandidates, seed)
    .slice(0, ROUND_COUNT)
    .map((candidate, index) => ({ ...candidate, voice: VOICES[index % VOICES.length] }));
}

/** `selectedWordIds` holds the learner's answer to each of `rounds`. */
export function summarizeListeningRounds(
  rounds: ListeningRound[],
  selectedWordIds: string[],
): ListeningSummary {
  const missedSets: MinimalPairSet[] = [];
  let streak = 0;
  let longestStreak = 0;
  for (const [index, { set, target }] of rounds.entries()) {
    const isCorrect = selectedWordIds[index] === target.id;
    if (!isCorrect) missedSets.push(set);
    streak = isCorrect ? streak + 1 : 0;
    longestStreak = Math.max(longestStreak, streak);
  }
  return {
    roundCount: rounds.length,
    correctCount: rounds.length - missedSets.length,
    longestStreak,
    missedSets: uniqBy(missedSets, ({ id }) => id),
  };
}
