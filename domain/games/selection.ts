import { analyzeText, type Pattern } from '@ttobak/korean';
import { sortBy } from 'es-toolkit';
import { uniformFloat64 } from 'pure-rand/distribution/uniformFloat64';
import { mersenne } from 'pure-rand/generator/mersenne';

import type { GameItem } from './verdicts';

/** By index in `weakPatterns`. */
const WEAK_PATTERN_WEIGHTS = [6, 4, 3];
const DEFAULT_WEIGHT = 1;

export interface RoundOptions {
  seed: number;
  /** At most three, weakest first. */
  weakPatterns: Pattern[];
}

/** A weighted shuffle (Efraimidis-Spirakis): heavier items tend to come first. */
export function shuffleItems<Item>(
  items: Item[],
  seed: number,
  getWeight: (item: Item) => number = () => DEFAULT_WEIGHT,
): Item[] {
  const generator = mersenne(seed);
  const entries = items.map((item) => ({
    item,
    sortKey: -Math.log(uniformFloat64(generator)) / getWeight(item),
  }));
  return sortBy(entries, ['sortKey']).map(({ item }) => item);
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
