import type { BoundaryKind } from '../rules/types';
import type { SortedRecords } from './sortedRecords';

/** The dictionary knowledge that the rules need. `scripts/generateExceptionTable` writes it. */
export interface ExceptionTable {
  /** A key from `PATTERN_TEMPLATES` to kind codes, the preferred kind first. */
  patterns: SortedRecords;
  /** A key from `getPreviousNounKey` or `getNextSyllableKey` to the codes of its frequent kinds. */
  alternatives: SortedRecords;
  /** The nouns that `splitCompound` can match, without values. */
  constituents: SortedRecords;
  /** Words that `predictCodes` mispredicts, for `findWord`. */
  words: SortedRecords;
  /** Words that grammar would misread as inflected forms (성과, 감기), for `findWord`. */
  homographs: SortedRecords;
  /** The verb and adjective stems that end in a consonant or in -기-, without values. */
  stems: SortedRecords;
  /** Words that end in ㄹ to a code from `MODIFIER_CODES`, where their suffix is misleading. */
  modifiers: SortedRecords;
  /** Loanwords, without values. */
  loanwords: SortedRecords;
  /** The nouns whose last syllable only looks like the particle 의 or the ending -고, without values. */
  nouns: SortedRecords;
}

export const REGULAR_CODE = 'r';

export const KINDS_BY_CODE: Record<string, BoundaryKind> = {
  r: 'regular',
  t: 'lexicalTensification',
  n: 'nInsertion',
  c: 'compound',
  l: 'liquidNasalization',
  s: 'linkingS',
  b: 'bilabialCluster',
  v: 'stemTensification',
  m: 'modifierTensification',
};

/** Whether a word is a verb or adjective with the ending -(으)ㄹ: 만날, 물을 and 오늘. */
export const MODIFIER_CODES = { yes: 'y', ambiguous: 'a', no: 'n' } as const;

export function decodeKinds(codes: string): BoundaryKind[] {
  return codes.split('').map((code) => KINDS_BY_CODE[code]);
}
