import { getPronunciation } from '@ttobak/korean';
import { range } from 'es-toolkit';

import { MINIMAL_PAIR_SETS } from '../../content/minimalPairs';
import type { MinimalPairSet } from '../../content/types';
import { shuffleItems } from '../shuffle';
import { getPatternWeight, type RoundOptions } from './selection';
import type { GameItem } from './verdicts';

const DEAL_COUNT = 4;
const CARDS_PER_DEAL = 6;
const TURNS_PER_DEAL = 3;
const MIN_SET_SIZE = 2;

export interface CardTurn {
  /** The cards on the table. Consecutive turns of one deal share them. */
  cards: GameItem[];
  /** The card whose word is played. */
  target: GameItem;
}

/** Fills one deal with whole sets. A word can occur in several sets, but is dealt only once. */
function selectSets(candidates: MinimalPairSet[], dealtSets: MinimalPairSet[]): MinimalPairSet[] {
  const sets: MinimalPairSet[] = [];
  const usedPronunciations = dealtSets.flatMap(listPronunciations);
  let freeCount = CARDS_PER_DEAL;
  for (const set of candidates) {
    const remainingCount = freeCount - set.words.length;
    if (remainingCount !== 0 && remainingCount < MIN_SET_SIZE) continue;
    const pronunciations = listPronunciations(set);
    if (pronunciations.some((text) => usedPronunciations.includes(text))) continue;
    sets.push(set);
    usedPronunciations.push(...pronunciations);
    freeCount = remainingCount;
  }
  return sets;
}

function listPronunciations({ words }: MinimalPairSet): string[] {
  return words.map(({ text }) => getPronunciation(text));
}

/** One word of each set is never a target, so a similar card is always left to tell apart. */
function createDealTurns(sets: MinimalPairSet[], getSeed: () => number): CardTurn[] {
  const words = sets.flatMap((set) => set.words);
  const cards = shuffleItems(words, getSeed());
  const candidates = sets.flatMap((set) => shuffleItems(set.words, getSeed()).slice(1));
  const targets = shuffleItems(candidates, getSeed()).slice(0, TURNS_PER_DEAL);
  return targets.map((target) => ({ cards, target }));
}

export function createCardTurns({ seed, weakPatterns }: RoundOptions): CardTurn[] {
  let nextSeed = seed;
  const getSeed = (): number => nextSeed++;
  const candidates = shuffleItems(MINIMAL_PAIR_SETS, getSeed(), ({ pattern }) =>
    getPatternWeight([pattern], weakPatterns),
  );
  const dealtSets: MinimalPairSet[] = [];
  return range(DEAL_COUNT).flatMap(() => {
    const sets = selectSets(candidates, dealtSets);
    dealtSets.push(...sets);
    return createDealTurns(sets, getSeed);
  });
}
