import type { WordBoundary } from '../boundaries/wordBoundary';
import { canTakeInsertedN } from '../rules/assimilation';
import { findValue, type SortedRecords } from './sortedRecords';

const HADA_SYLLABLES = new Set('하한할합해했');

/** `^` after the first syllable of a word and `~` after a later one, where a suffix can start. */
function getPosition({ left }: WordBoundary): string {
  return left.length === 1 ? '^' : '~';
}

/** The syllable count before the boundary, at most 3, and the final consonant there. */
function getLeftShape({ left, previous }: WordBoundary): string {
  return Math.min(left.length, 3) + previous.final;
}

/** `C` for any final consonant but ㅅ, which can be the link of a compound. */
function getFinalClass({ previous: { final } }: WordBoundary): string {
  return final === '' || final === 'ㅅ' ? final : 'C';
}

/** The initial after the boundary, or `ㅣ` for a vowel that can take an inserted ㄴ. */
function getOnset({ next }: WordBoundary): string {
  return canTakeInsertedN(next) ? 'ㅣ' : next.initial;
}

/**
 * The syllable after the boundary, then `$` if it ends the word and `+` otherwise. All suffixes
 * that start with ㄹ behave alike (article 20, proviso), so they share one key.
 */
function getSuffixShape({ next, rightPair }: WordBoundary): string {
  return (next.initial === 'ㄹ' ? 'ㄹ' : next.character) + (rightPair[1] === '$' ? '$' : '+');
}

/** Identifies one word, with or without particles and endings. */
export function getWordKey({ left, rightPair }: WordBoundary): string {
  return `${left}|${rightPair}`;
}

/** Identifies one exact form of a word, or every form of a verb in -하다. */
export function getTokenKey({ left, right }: WordBoundary): string {
  return `${left}|${HADA_SYLLABLES.has(right.charAt(1)) ? `${right[0]}하` : right}.`;
}

/** The kind codes recorded for the word that contains `boundary`. */
export function findWord(records: SortedRecords, boundary: WordBoundary): string | undefined {
  const hasInflection = boundary.right.length > 1 && boundary.rightPair[1] === '$';
  const tokenCodes = hasInflection ? findValue(records, getTokenKey(boundary)) : undefined;
  return tokenCodes ?? findValue(records, getWordKey(boundary));
}

/** Identifies the noun before the boundary by its last two syllables, with the onset after it. */
export function getPreviousNounKey(boundary: WordBoundary): string {
  return `${boundary.left.slice(-2)}|${getOnset(boundary)}`;
}

/** Identifies the noun after the boundary by its first two syllables, whatever word precedes it. */
export function getNextNounKey(boundary: WordBoundary): string {
  return `${getFinalClass(boundary)}|${boundary.rightPair}`;
}

/**
 * Identifies the syllable after the boundary. It includes the finals ㄹ (article 26) and ㅅ (article
 * 30), which tense by themselves. The rest share a key, so 커피값 varies like 기름값.
 */
export function getNextSyllableKey(boundary: WordBoundary): string {
  const { final } = boundary.previous;
  return `${final === 'ㄹ' || final === 'ㅅ' ? final : ''}|${getSuffixShape(boundary)}`;
}

/** The contexts that can decide a boundary, by precedence. The comments show the keys of 물방울. */
export const PATTERN_TEMPLATES: ((boundary: WordBoundary) => string)[] = [
  // =물|방
  ({ left, next }) => `=${left.slice(-2)}|${next.character}`,
  // C|방울
  getNextNounKey,
  // 1ㄹ|방울
  (boundary) => `${getLeftShape(boundary)}|${boundary.rightPair}`,
  // ^물|ㅂ
  (boundary) => `${getPosition(boundary)}${boundary.previous.character}|${getOnset(boundary)}`,
  // ^물|방
  (boundary) => `${getPosition(boundary)}${boundary.previous.character}|${boundary.next.character}`,
  // ^ㄹ|방+
  (boundary) => `${getPosition(boundary)}${boundary.previous.final}|${getSuffixShape(boundary)}`,
];

/** The kind codes of the first pattern that matches `boundary`. */
export function findPattern(patterns: SortedRecords, boundary: WordBoundary): string | undefined {
  for (const getKey of PATTERN_TEMPLATES) {
    const codes = findValue(patterns, getKey(boundary));
    if (codes) return codes;
  }
  return undefined;
}
