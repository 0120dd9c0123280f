import { REGULAR_CODE, type ExceptionTable } from '../exceptions/exceptionTable';
import {
  findPattern,
  findWord,
  getNextNounKey,
  getNextSyllableKey,
  getPreviousNounKey,
} from '../exceptions/patterns';
import { findValue, hasKey, type SortedRecords } from '../exceptions/sortedRecords';
import { canTakeInsertedN } from '../rules/assimilation';
import { MIN_CONSTITUENT_LENGTH, splitCompound } from './splitCompound';
import { narrowBoundary, type WordBoundary } from './wordBoundary';

export type PredictionTable = Pick<
  ExceptionTable,
  'patterns' | 'alternatives' | 'constituents' | 'words'
>;

/** Concatenates the defined arguments, keeping the first occurrence of each code. */
function mergeCodes(...codeStrings: (string | undefined)[]): string {
  return [...new Set(codeStrings.join(''))].join('');
}

/** The readings that any two nouns can have where they meet. */
function getJunctionCodes({ next }: WordBoundary): string {
  // Article 29: ㄴ is usual before a glide (발음연습), and rare before ㅣ (작별인사).
  if (canTakeInsertedN(next)) return next.medial === 'ㅣ' ? 'cn' : 'nc';
  // Article 20, proviso: 개인레슨.
  return next.initial === 'ㄹ' ? 'lr' : 'c';
}

/** Skips the patterns that see one syllable of the second noun: that of -법 would capture 법원. */
function predictJunctionCodes(boundary: WordBoundary, table: PredictionTable): string {
  return mergeCodes(
    findValue(table.patterns, getNextNounKey(boundary)),
    getJunctionCodes(boundary),
    findValue(table.alternatives, getPreviousNounKey(boundary)),
  );
}

/** The kind codes of `boundary` if its token consists of listed nouns, each read as it is alone. */
export function predictCompoundCodes(
  boundary: WordBoundary,
  table: PredictionTable,
): string | undefined {
  let offset = boundary.next.indexInToken;
  for (const noun of splitCompound(boundary.next.token, table.constituents)) {
    if (offset === 0) return predictJunctionCodes(boundary, table);
    if (offset < noun.length) {
      const nounBoundary = narrowBoundary(boundary, noun.slice(0, offset), noun.slice(offset));
      return (
        findWord(table.words, nounBoundary) ??
        findPattern(table.patterns, nounBoundary) ??
        REGULAR_CODE
      );
    }
    offset -= noun.length;
  }
  return undefined;
}

/** Whether a suffix or a second word can start at `boundary`: 테헤란|로, but not 빨리연|락. */
export function isPossibleJunction(
  { left, previous, next }: WordBoundary,
  constituents: SortedRecords,
): boolean {
  return left.length > 1 && !hasKey(constituents, previous.character + next.character);
}

function predictPatternCodes(boundary: WordBoundary, table: PredictionTable): string {
  const codes = findPattern(table.patterns, boundary) ?? REGULAR_CODE;
  if (boundary.left.length < MIN_CONSTITUENT_LENGTH) return codes;
  const alternativeCodes =
    (findValue(table.alternatives, getPreviousNounKey(boundary)) ?? '') +
    (findValue(table.alternatives, getNextSyllableKey(boundary)) ?? '');
  const hasAlternatives =
    alternativeCodes !== '' && isPossibleJunction(boundary, table.constituents);
  return hasAlternatives ? mergeCodes(codes, alternativeCodes) : codes;
}

/** The kind codes of a boundary in a word that `table.words` lacks, the preferred one first. */
export function predictCodes(boundary: WordBoundary, table: PredictionTable): string {
  return predictCompoundCodes(boundary, table) ?? predictPatternCodes(boundary, table);
}
