import { CHALLENGE_SENTENCE_COUNT } from '@ttobak/api';
import type { Pattern } from '@ttobak/korean';
import { maxBy } from 'es-toolkit';

import type { Candidate } from './candidates';
import { getRichness, isRichIn } from './density';

/** The search stops at this richness, so learners get varied sentences and not only the densest. */
const SUFFICIENT_RICHNESS = 1.1;

/** The richness of `set` in the pattern that it covers least. Any set covers `vowel`. */
function scoreSet(set: Candidate[], patterns: Pattern[]): number {
  const soundCounts = set.map((candidate) => candidate.getSoundCounts());
  const sparsePatterns = patterns.filter((pattern) => pattern !== 'vowel');
  return Math.min(...sparsePatterns.map((pattern) => getRichness(soundCounts, pattern)));
}

function isSimilar(first: Candidate, second: Candidate): boolean {
  return (
    first.frameIndex === second.frameIndex ||
    first.words.some((word) => second.words.includes(word))
  );
}

/**
 * Returns the first candidate that is rich in one of `patterns` and keeps `selected` rich in all of
 * them, or else the candidate that comes closest.
 */
function findNextSentence(
  candidates: Candidate[],
  selected: Candidate[],
  patterns: Pattern[],
): Candidate | undefined {
  const getScore = (candidate: Candidate): number => scoreSet([...selected, candidate], patterns);
  const isSufficient = (candidate: Candidate): boolean =>
    patterns.some((pattern) => isRichIn(candidate.getSoundCounts(), pattern)) &&
    getScore(candidate) >= SUFFICIENT_RICHNESS;
  return candidates.find(isSufficient) ?? maxBy(candidates, getScore);
}

/** Builds a day's set, preferring earlier `candidates`. No two share a frame or a slot word. */
export function selectSentences(candidates: Candidate[], patterns: Pattern[]): Candidate[] {
  const selected: Candidate[] = [];
  let remaining = candidates;
  while (selected.length < CHALLENGE_SENTENCE_COUNT) {
    const sentence = findNextSentence(remaining, selected, patterns);
    if (!sentence) {
      throw new Error(
        `Expected ${CHALLENGE_SENTENCE_COUNT} dissimilar candidates, found ${selected.length}`,
      );
    }
    selected.push(sentence);
    remaining = remaining.filter((candidate) => !isSimilar(candidate, sentence));
  }
  return selected;
}
