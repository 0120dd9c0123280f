import { classifyBoundary } from './boundaries/classifyBoundary';
import type { ExceptionTable } from './exceptions/exceptionTable';
import exceptionTable from './exceptions/exceptionTable.generated.json';
import { composeSyllable, hasSameJamo, type SyllableJamo } from './jamo';
import { normalizeText } from './normalizeText';
import { spellNumbers } from './numbers/spellNumbers';
import { parseSyllables, type WrittenSyllable } from './parseSyllables';
import { applyRules } from './rules/applyRules';
import type { BoundaryKind, SoundChange } from './rules/types';
import { simplifyVowel } from './rules/vowels';

export interface SpokenSyllable extends SyllableJamo {
  written: WrittenSyllable;
  /** The accepted kinds of the boundary after this syllable. The first one was applied. */
  boundaryKinds: BoundaryKind[];
  /** The changes at the boundary after this syllable. */
  changes: SoundChange[];
}

const END_OF_TEXT: SyllableJamo = { initial: '', medial: '', final: '' };

/** `getKinds` returns the kinds of the boundary before the syllable at `index`. */
export function applyBoundaryKinds(
  syllables: WrittenSyllable[],
  getKinds: (index: number) => BoundaryKind[],
): SpokenSyllable[] {
  let nextInitial = syllables[0]?.initial;
  return syllables.map((written, index) => {
    const next = syllables.at(index + 1);
    const boundaryKinds: BoundaryKind[] = next ? getKinds(index + 1) : ['pause'];
    const boundary = applyRules(written.final, next ?? END_OF_TEXT, boundaryKinds[0]);
    const initial = nextInitial;
    nextInitial = boundary.initial;
    const medial = simplifyVowel(written, initial);
    return {
      initial,
      medial,
      final: boundary.final,
      written,
      boundaryKinds,
      changes: boundary.changes,
    };
  });
}

export function pronounceSyllables(
  reading: string,
  table: ExceptionTable = exceptionTable,
): SpokenSyllable[] {
  const syllables = parseSyllables(reading);
  return applyBoundaryKinds(syllables, (index) => classifyBoundary(syllables, index, table));
}

/** `reading` with each changed syllable replaced by its spoken form. */
export function formatPronunciation(reading: string, syllables: SpokenSyllable[]): string {
  let pronunciation = '';
  for (const syllable of syllables) {
    const { written } = syllable;
    if (hasSameJamo(syllable, written)) continue;
    pronunciation +=
      reading.slice(pronunciation.length, written.offset) + composeSyllable(syllable);
  }
  return pronunciation + reading.slice(pronunciation.length);
}

/** The standard pronunciation of `text` in Hangul. Spaces and unscored text are kept. */
export function getPronunciation(text: string): string {
  const reading = spellNumbers(normalizeText(text));
  return formatPronunciation(reading, pronounceSyllables(reading));
}
