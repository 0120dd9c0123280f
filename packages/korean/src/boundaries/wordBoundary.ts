import { isInflection } from '../grammar/suffixes';
import { SILENT_INITIAL } from '../jamo';
import type { WrittenSyllable } from '../parseSyllables';
import { canTakeInsertedN } from '../rules/assimilation';
import { TENSE_BY_LAX } from '../rules/consonants';

/** A boundary between two syllables of one token. */
export interface WordBoundary {
  previous: WrittenSyllable;
  next: WrittenSyllable;
  /** The part of the token before the boundary. */
  left: string;
  /** The part of the token after the boundary. */
  right: string;
  /** The first two syllables of `right`, with `$` for the second if the word ends before it. */
  rightPair: string;
}

/** Longer than any word, and keeps the time linear for text without spaces. */
const MAX_CONTEXT_LENGTH = 24;
const VARIABLE_FINALS_BEFORE_LAX = new Set(['', ...'ㄴㄹㅁㅇㅅㄺㄻㅀ']);
const INVARIABLE_FINALS_BEFORE_VOWEL = new Set('ㄱㄴㄹㅁㅂㅇㅆ');
const VARIABLE_FINALS_BEFORE_H = new Set('ㄷㅈㄺ');

function isDecidedBySpelling(final: string, next: WrittenSyllable): boolean {
  const { initial } = next;
  if (final === 'ㄼ') return false;
  if (initial === SILENT_INITIAL) {
    return final === '' || (INVARIABLE_FINALS_BEFORE_VOWEL.has(final) && !canTakeInsertedN(next));
  }
  if (initial === 'ㅎ') return !VARIABLE_FINALS_BEFORE_H.has(final);
  if (TENSE_BY_LAX.has(initial)) return !VARIABLE_FINALS_BEFORE_LAX.has(final);
  return !(final === 'ㄴ' && initial === 'ㄹ');
}

function getRightPair(right: string): string {
  return right[0] + (isInflection(right.slice(1)) ? '$' : right[1]);
}

/** Returns null where every word with these consonants is pronounced alike. */
export function createWordBoundary(
  previous: WrittenSyllable,
  next: WrittenSyllable,
): WordBoundary | null {
  if (isDecidedBySpelling(previous.final, next)) return null;
  const { token, indexInToken } = next;
  const left = token.slice(Math.max(0, indexInToken - MAX_CONTEXT_LENGTH), indexInToken);
  const right = token.slice(indexInToken, indexInToken + MAX_CONTEXT_LENGTH);
  return { previous, next, left, right, rightPair: getRightPair(right) };
}

/** `boundary` as it is in the shorter word `left` + `right`. */
export function narrowBoundary(boundary: WordBoundary, left: string, right: string): WordBoundary {
  return { ...boundary, left, right, rightPair: getRightPair(right) };
}
