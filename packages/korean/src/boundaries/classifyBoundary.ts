import type { WrittenSyllable } from '../parseSyllables';
import type { BoundaryKind } from '../rules/types';

/** The accepted kinds of the boundary before `syllables[index]`, the preferred one first. */
export function classifyBoundary(syllables: WrittenSyllable[], index: number): BoundaryKind[] {
  const { separator } = syllables[index];
  if (separator === 'pause') return ['pause'];
  if (separator === 'none') return ['regular'];
  return 'ㄴㄹㅁㅇ'.includes(syllables[index - 1].final)
    ? ['pause', 'compound']
    : ['compound', 'pause'];
}
