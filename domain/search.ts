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

/** Returns null for text that is not one sound, including a cluster such as ㄳ. */
function getJamoPosition(text: string): PhonemePosition | null {
  // An initial ㅇ is silent, so its only sound is the final.
  if (text === 'ㅇ') return 'final';
  if (INITIALS.includes(text)) return 'initial';
  if (MEDIALS.includes(text)) return 'medial';
  return null;
}

export function parseSearch(input: string): SearchResult {
  const text = normalizeText(input);
  const characters = [...text];
  if (characters.length > MAX_TEXT_LENGTH) return { kind: 'error', error: 'tooLong' };
  if (characters.some(isHangulSyllable)) return { kind: 'text', text };
  const position = getJamoPosition(text);
  return position ? { kind: 'jamo', jamo: text, position } : { kind: 'error', error: 'noHangul' };
}

export function addRecentSearch(progress: Progress, text: string): Progress {
  const recentSearches = uniq([text, ...progress.recentSearches]).slice(0, MAX_RECENT_SEARCH_COUNT);
  return { ...progress, recentSearches };
}
