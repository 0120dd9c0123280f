import { decodeKinds, type ExceptionTable } from '../exceptions/exceptionTable';
import { findWord } from '../exceptions/patterns';
import { classifyInflection } from '../grammar/inflections';
import type { WrittenSyllable } from '../parseSyllables';
import type { BoundaryKind } from '../rules/types';
import { classifySpace } from './classifySpace';
import { predictCodes, predictCompoundCodes } from './predictCodes';
import { createWordBoundary, type WordBoundary } from './wordBoundary';

/** Verbs whose -ㄹ게 and -게 are spelled alike. An adjective (길게, 힘들게) has only -게. */
const PROMISE_FORM = /(?:[살걸열팔놀울빌]|만들|^들)게$/;

/** Grammar precedes the patterns, so that 대가 [대까] does not capture 침대가. */
function classifyWordBoundary(boundary: WordBoundary, table: ExceptionTable): BoundaryKind[] {
  const inflectionKinds = classifyInflection(boundary, table);
  if (!inflectionKinds) {
    return decodeKinds(findWord(table.words, boundary) ?? predictCodes(boundary, table));
  }
  const homographCodes = findWord(table.homographs, boundary);
  if (homographCodes) return decodeKinds(homographCodes);
  // What looks like a particle can be the end of a noun: 연구성과 is also 연구 and 성과.
  const compoundCodes = inflectionKinds[0] === 'compound' && predictCompoundCodes(boundary, table);
  return compoundCodes ? [...inflectionKinds, ...decodeKinds(compoundCodes)] : inflectionKinds;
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
