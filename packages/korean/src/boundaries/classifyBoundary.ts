import { decodeKinds, type ExceptionTable } from '../exceptions/exceptionTable';
import { findPattern, findWord } from '../exceptions/patterns';
import { classifyInflection } from '../grammar/inflections';
import type { WrittenSyllable } from '../parseSyllables';
import type { BoundaryKind } from '../rules/types';
import { classifySpace } from './classifySpace';
import { createWordBoundary, type WordBoundary } from './wordBoundary';

/** Grammar precedes the patterns, so that 대가 [대까] does not capture 침대가. */
function classifyWordBoundary(boundary: WordBoundary, table: ExceptionTable): BoundaryKind[] {
  const inflectionKinds = classifyInflection(boundary, table);
  const codes = inflectionKinds
    ? findWord(table.homographs, boundary)
    : (findWord(table.words, boundary) ?? findPattern(table.patterns, boundary));
  return codes ? decodeKinds(codes) : (inflectionKinds ?? ['regular']);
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
  return boundary ? classifyWordBoundary(boundary, table) : ['regular'];
}
