import { isPossibleJunction } from '@ttobak/korean/src/boundaries/predictCodes';
import { REGULAR_CODE } from '@ttobak/korean/src/exceptions/exceptionTable';
import { getNextSyllableKey, getPreviousNounKey } from '@ttobak/korean/src/exceptions/patterns';
import type { SortedRecords } from '@ttobak/korean/src/exceptions/sortedRecords';
import { countBy, groupBy } from 'es-toolkit';

import type { Example } from './labelBoundaries';

/** A kind is plausible in a context if its examples reach both this share and this count. */
const MIN_KIND_SHARE = 0.2;
const MIN_KIND_COUNT = 2;

function listPlausibleCodes(examples: Example[]): string[] {
  const counts = countBy(
    examples.flatMap(({ codes }) => [...codes]),
    (code) => code,
  );
  const minCount = Math.max(MIN_KIND_COUNT, MIN_KIND_SHARE * examples.length);
  return Object.keys(counts).filter((code) => counts[code] >= minCount);
}

/** The contexts in which an irregular kind is plausible, with the code of each plausible kind. */
export function learnAlternatives(
  examples: Example[],
  constituents: SortedRecords,
): Map<string, string> {
  const junctions = examples.filter(({ boundary }) => isPossibleJunction(boundary, constituents));
  const alternatives = new Map<string, string>();
  for (const getKey of [getPreviousNounKey, getNextSyllableKey]) {
    const groups = groupBy(junctions, ({ boundary }) => getKey(boundary));
    for (const [key, group] of Object.entries(groups)) {
      const codes = listPlausibleCodes(group);
      if (codes.some((code) => code !== REGULAR_CODE)) alternatives.set(key, codes.join(''));
    }
  }
  return alternatives;
}
