import { composeSyllable } from '@ttobak/korean';
import { parseSyllables } from '@ttobak/korean/src/parseSyllables';
import { applyBoundaryKinds } from '@ttobak/korean/src/pronounce';
import type { BoundaryKind } from '@ttobak/korean/src/rules/types';

/** The pronunciation of `word` by the rules alone, with every boundary of the same `kind`. */
export function pronounceBySpelling(word: string, kind: BoundaryKind = 'regular'): string {
  return applyBoundaryKinds(parseSyllables(word), () => [kind])
    .map(composeSyllable)
    .join('');
}
