import { CHALLENGE_SENTENCE_COUNT } from '@ttobak/api';
import type { Pattern } from '@ttobak/korean';
import { uniformInt } from 'pure-rand/distribution/uniformInt';
import type { RandomGenerator } from 'pure-rand/types/RandomGenerator';

import type { Candidate } from './candidates';
import { getRichness, isRichIn } from './density';

/** Richer sets score no higher, so learners get varied sentences and not only the densest. */
const SUFFICIENT_RICHNESS = 1.1;

/** The richness of `sentences` in the pattern that they cover least. Any set covers `vowel`. */
function scoreSet(sentences: Candidate[], patterns: Pattern[]): number {
  const richnesses = patterns
    .filter((pattern) => pattern !== 'vowel')
    .map((pattern) => getRichness(sentences, pattern));
  return Math.min(SUFFICIENT_RICHNESS, ...richnesses);
}

function isSimilar(first: Candidate, second: Candidate): boolean {
  return (
    first.frameIndex === second.frameIndex ||
    first.words.some((word) => second.words.includes(word))
  );
}

/**
 * Builds a day's set greedily: each step adds the sentence that gives the best `scoreSet`, with
 * ties broken by `random`. Each sentence is rich in one of `patterns`, and no two share a frame or
 * a slot word.
 */
export function selectSentences(
  candidates: Candidate[],
  patterns: Pattern[],
  random: RandomGenerator,
): Candidate[] {
  const selected: Candidate[] = [];
  let remaining = candidates.filter((candidate) =>
    patterns.some((pattern) => isRichIn(candidate, pattern)),
  );
  while (selected.length < CHALLENGE_SENTENCE_COUNT) {
    if (remaining.length === 0) {
      throw new Error(
        `Expected ${CHALLENGE_SENTENCE_COUNT} sentences for patterns [${patterns.join(', ')}], found ${selected.length}`,
      );
    }
    const scores = remaining.map((candidate) => scoreSet([...selected, candidate], patterns));
    const bestScore = Math.max(...scores);
    const bestCandidates = remaining.filter((_, index) => scores[index] === bestScore);
    const sentence = bestCandidates[uniformInt(random, 0, bestCandidates.length - 1)];
    selected.push(sentence);
    remaining = remaining.filter((candidate) => !isSimilar(candidate, sentence));
  }
  return selected;
}
