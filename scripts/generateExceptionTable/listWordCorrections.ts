import { getTokenKey, getWordKey } from '@ttobak/korean/src/exceptions/patterns';
import { groupBy, sortBy, uniqBy } from 'es-toolkit';

import { RARE_RANK } from './headwords';
import type { Example } from './labelBoundaries';

/**
 * The records that `findWord` needs for the examples that `isMispredicted`. Among words that share
 * a word key (일일 and 일일이), the shortest frequent one takes it and the others get a token key.
 */
export function listWordCorrections<T extends Example>(
  examples: T[],
  isMispredicted: (example: T) => boolean,
): [string, T][] {
  const sortedExamples = sortBy(examples, [
    ({ rank }) => rank === RARE_RANK,
    ({ boundary }) => boundary.right.length,
    'rank',
  ]);
  const distinctExamples = uniqBy(sortedExamples, ({ boundary }) => getTokenKey(boundary));
  const groups = groupBy(distinctExamples, ({ boundary }) => getWordKey(boundary));
  return Object.entries(groups).flatMap(([wordKey, [first, ...others]]) => {
    const corrections = others
      .filter(({ codes, rank }) => codes !== first.codes && rank < RARE_RANK)
      .map((example): [string, T] => [getTokenKey(example.boundary), example]);
    const sharingExamples = [first, ...others.filter(({ codes }) => codes === first.codes)];
    if (sharingExamples.some(isMispredicted)) corrections.push([wordKey, first]);
    return corrections;
  });
}
