import { MAX_TEXT_LENGTH } from '@ttobak/api';
import {
  INITIALS,
  isHangulSyllable,
  MEDIALS,
  normalizeText,
  type PhonemePosition,
} from '@ttobak/korean';
import { uniq } from 'es-toolkit';

import type { Progress } from './progress';

const MAX_RECENT_SEARCH_COUNT = 8;

export type SearchResult =
  | { kind: 'text'; text: string }
  | { kind: 'jamo'; jamo: string; position: PhonemePosition }
  | { kind: 'error'; error: 'noHangul' | 'tooLong' };

/** An initial ㅇ is silent, so its only sound is the final. A cluster such as ㄳ is not a sound. */
const SOUNDS = [
  ...INITIALS.map((jamo) => ({ jamo, position: 'initial' as const })),
  ...MEDIALS.map((jamo) => ({ jamo, position: 'medial' as const })),
  { jamo: 'ㅇ', position: 'final' as const },
];

export function parseSearch(input: string): SearchResult {
  const text = normalizeText(input);
  const characters = [...text];
  if (characters.length > MAX_TEXT_LENGTH) return { kind: 'error', error: 'tooLong' };
  if (characters.some(isHangulSyllable)) return { kind: 'text', text };
  // NFKC equates the compatibility, half-width and conjoining forms of a jamo.
  const sound = SOUNDS.find(({ jamo }) => jamo.normalize('NFKC') === text.normalize('NFKC'));
  return sound ? { kind: 'jamo', ...sound } : { kind: 'error', error: 'noHangul' };
}

export function addRecentSearch(progress: Progress, text: string): Progress {
  const recentSearches = uniq([text, ...progress.recentSearches]).slice(0, MAX_RECENT_SEARCH_COUNT);
  return { ...progress, recentSearches };
}
