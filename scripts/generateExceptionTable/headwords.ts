import { sortBy } from 'es-toolkit';

import type { Row } from './readRows';

const LEARNER_LEVELS = ['beginner', 'intermediate', 'advanced', 'unrated'];
export const BEGINNER_RANK = 0;
export const UNRATED_RANK = LEARNER_LEVELS.indexOf('unrated');
/** The rank of a word that is not in the learner's dictionary. */
export const RARE_RANK = LEARNER_LEVELS.length;

/** A spelling with the pronunciations of all its homographs, the most frequent first. */
export interface Headword {
  text: string;
  pronunciations: string[];
  rank: number;
}

/** A lower rank means a more frequent word. */
export function getRank({ category }: Row): number {
  return LEARNER_LEVELS.includes(category) ? LEARNER_LEVELS.indexOf(category) : RARE_RANK;
}

export function isPredicate({ text, partOfSpeech = '' }: Row): boolean {
  return /동사|형용사/.test(partOfSpeech) && text.endsWith('다');
}

/** Maps each key of a row to the lowest rank among the rows that have it. */
export function indexRanks(rows: Row[], getKeys: (row: Row) => string[]): Map<string, number> {
  const ranks = new Map<string, number>();
  for (const row of rows) {
    for (const key of getKeys(row))
      ranks.set(key, Math.min(getRank(row), ranks.get(key) ?? RARE_RANK));
  }
  return ranks;
}

/** A spelling in `learnerEntries` hides the same spelling in `largeEntries`. */
export function mergeHeadwords(learnerEntries: Row[], largeEntries: Row[]): Headword[] {
  const headwords = new Map<string, Headword>();
  for (const row of [...sortBy(learnerEntries, [getRank]), ...largeEntries]) {
    if (row.expected.length === 0) continue;
    const rank = getRank(row);
    const headword = headwords.get(row.text);
    if (!headword)
      headwords.set(row.text, { text: row.text, pronunciations: [...row.expected], rank });
    else if (rank < RARE_RANK) headword.pronunciations.push(...row.expected);
  }
  return [...headwords.values()];
}
