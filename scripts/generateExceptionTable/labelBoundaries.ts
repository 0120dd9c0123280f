import { createWordBoundary, type WordBoundary } from '@ttobak/korean/src/boundaries/wordBoundary';
import { KINDS_BY_CODE } from '@ttobak/korean/src/exceptions/exceptionTable';
import { parseSyllables } from '@ttobak/korean/src/parseSyllables';
import { applyRules } from '@ttobak/korean/src/rules/applyRules';
import type { ConsonantPair } from '@ttobak/korean/src/rules/types';
import { uniq } from 'es-toolkit';

import type { Headword } from './headwords';

/** A boundary of a dictionary word, with the kind codes that reproduce its pronunciations. */
export interface Example {
  boundary: WordBoundary;
  codes: string;
  rank: number;
}

/** The code of the first kind for which the rules produce `spoken`. A typing error has none. */
export function findKindCode(
  { previous, next }: WordBoundary,
  spoken: ConsonantPair,
): string | undefined {
  return Object.keys(KINDS_BY_CODE).find((code) => {
    const { final, initial } = applyRules(previous.final, next, KINDS_BY_CODE[code]);
    return final === spoken.final && initial === spoken.initial;
  });
}

function joinCodes(codes: string[], { left, right }: WordBoundary): string {
  // Article 29, proviso: a repeated word can omit the inserted ㄴ (야금야금).
  if (codes[0] === 'n' && left.length > 1 && right.startsWith(left)) return 'nr';
  // Article 30, item 1 permits [ㄷ] for every linking ㅅ, but not every entry lists it.
  if (codes.includes('s')) return 'sr';
  // Article 15, proviso: of [마딛따] and [마싣따], the second is the usual one.
  return uniq(codes).join('').replace('cr', 'rc');
}

export function labelBoundaries({ text, pronunciations, rank }: Headword): Example[] {
  const syllables = parseSyllables(text);
  const spokenForms = pronunciations
    .map(parseSyllables)
    .filter(({ length }) => length === syllables.length);
  return syllables.flatMap((next, index) => {
    const boundary = next.separator === 'none' && createWordBoundary(syllables[index - 1], next);
    if (!boundary) return [];
    const codes = spokenForms.flatMap(
      (spoken) =>
        findKindCode(boundary, {
          final: spoken[index - 1].final,
          initial: spoken[index].initial,
        }) ?? [],
    );
    return codes.length === 0 ? [] : [{ boundary, codes: joinCodes(codes, boundary), rank }];
  });
}
