import type { PhonemePosition } from '@ttobak/korean';

import sets from './sounds/minimalPairs.json';
import type { MinimalPairSet } from './types';

/** JSON imports widen `pattern` and `position` to `string`; the tests check their values. */
export const MINIMAL_PAIR_SETS = sets as MinimalPairSet[];

/** Returns the sets that contrast `jamo` at `position`, the most instructive one first. */
export function findMinimalPairSets(jamo: string, position: PhonemePosition): MinimalPairSet[] {
  return MINIMAL_PAIR_SETS.filter(
    (set) => set.position === position && set.words.some((word) => word.jamo === jamo),
  );
}
