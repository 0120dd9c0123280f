import { analyzeText, type Pattern } from '@ttobak/korean';

import { shuffleItems } from '../shuffle';
import type { GameItem } from './verdicts';

/** By index in `weakPatterns`. */
const WEAK_PATTERN_WEIGHTS = [6, 4, 3];
const DEFAULT_WEIGHT = 1;

export interface RoundOptions {
  seed: number;
  /** At most three, weakest first. */
  weakPatterns: Pattern[];
}

/** Returns the weight of the weakest pattern among `patterns`. */
export function getPatternWeight(patterns: Pattern[], weakPatterns: Pattern[]): number {
  const index = weakPatterns.findIndex((pattern) => patterns.includes(pattern));
  return WEAK_PATTERN_WEIGHTS[index] ?? DEFAULT_WEIGHT;
}

export function shuffleByWeakness(items: GameItem[], options: RoundOptions): GameItem[] {
  return shuffleItems(items, options.seed, ({ text }) => {
    const patterns = analyzeText(text).phonemes.flatMap(({ patternTags }) => patternTags);
    return getPatternWeight(patterns, options.weakPatterns);
  });
}
