import { decodeKinds, type ExceptionTable } from '../exceptions/exceptionTable';
import { findPattern, findWord } from '../exceptions/patterns';
import { classifyInflection } from '../grammar/inflections';
import type { WrittenSyllable } from '../parseSyllables';
import type { BoundaryKind } from '../rules/types';
import { classifySpace } from './classifySpace';
import { createWordBoundary, type WordBoundary } from './wordBoundary';

/** Verbs whose -ㄹ게 and -게 are spelled alike. An adjective (길게, 힘들게) has only -게. */
const PROMISE_FORM = /(?:[살걸열팔놀울빌]|만들|^들)게$/;

/** Grammar precedes the patterns, so that 대가 [대까] does not capture 침대가. */
function classifyWordBoundary(boundary: WordBoundary, table: ExceptionTable): BoundaryKind[] {
  const inflectionKinds = classifyInflection(boundary, table);
  const codes = inflectionKinds
    ? findWord(table.homographs, boundary)
    : (findWord(table.words, boundary) ?? findPattern(table.patterns, boundary));
  return codes ? decodeKinds(codes) : (inflectionKinds ?? ['regular']);
}

/** At the end of a phrase, 살게 is the promise -ㄹ게 [살께] rather than the -게 of 살게 돼요. */
function isPromiseEnding(syllables: WrittenSyllable[], index: number): boolean {
  const { character, token } = syllables[index];
  if (character !== '게' || !PROMISE_FORM.test(token)) return false;
  const following = syllables.at(index + 1);
  return following === undefined || following.separator === 'pause';
}

/** The accepted kinds of the boundary before `syllables[index]`, the preferred one first. */
export function classifyBoundary(
  syllables: WrittenSyllable[],
  index: number,
  table: ExceptionTable,
): BoundaryKind[] {
  const previous = syllables[index - 1];
  const next = syllables[index];
  if (next.separator === 'pause') return ['pause'];
  if (next.separator === 'space') {
    const followingToken = syllables.at(index + next.token.length)?.token ?? '';
    return classifySpace({ previous, next, followingToken }, table);
  }
  const boundary = createWordBoundary(previous, next);
  if (!boundary) return ['regular'];
  if (isPromiseEnding(syllables, index)) return ['modifierTensification', 'regular'];
  return classifyWordBoundary(boundary, table);
}
