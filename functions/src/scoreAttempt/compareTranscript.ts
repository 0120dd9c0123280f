import type { Phoneme, TextAnalysis } from '@ttobak/korean';
import { at } from 'es-toolkit';

import { type AlignedPhoneme, alignPhonemes } from './alignPhonemes';
import { isSameSound } from './phoneticDistance';
import { pronounceTranscript, type RecognizedPhoneme } from './pronounceTranscript';
import type { Replacement } from './replacements';

/** An added vowel can bring a consonant with it: 밥 as 밥프. */
const MAX_ADDED_PHONEME_COUNT = 2;
const LATIN_LETTER = /[a-z]/i;

/** How the transcript differs from the expected pronunciation at one phoneme. */
export type TranscriptFinding =
  | { kind: 'substitution' | 'insertion'; recognizedJamo: string }
  | {
      kind:
        | 'match'
        | 'omission'
        /** ㄹ between vowels held as [l]: 머리 as 멀리. */
        | 'lateralization'
        /** A consonant added before this vowel: 아 as 하. */
        | 'addedInitial'
        /** Most of the word's phonemes differ, so no single one is at fault. */
        | 'differentWord'
        | 'missingWord';
    };

/** True for a filler, a repeated word or unscored text that was read aloud. */
function isOtherSpeech(extra: RecognizedPhoneme[]): boolean {
  return extra.length > MAX_ADDED_PHONEME_COUNT || extra.some(({ isFirstVowel }) => isFirstVowel);
}

function isLonePhoneme(extra: RecognizedPhoneme[], position: Phoneme['position']): boolean {
  return extra.length === 1 && extra[0].position === position;
}

/** True when `added` only lengthens the sound before or after it: 아빠 as 아아빠 or 압빠. */
function isLengthening(
  added: RecognizedPhoneme,
  vowel: Phoneme,
  next: Phoneme | undefined,
): boolean {
  if (added.jamo === vowel.jamo || added.jamo === next?.jamo) return true;
  const hasLongClosure = next?.patternTags.some((tag) => tag === 'tense' || tag === 'aspirated');
  return 'ㄱㄷㅂ'.includes(added.jamo) && hasLongClosure === true;
}

/** A jamo that is spelled as expected was changed only by a rule, so it is no evidence of an error. */
function findSubstitution(
  expected: Phoneme,
  { jamo, position, writtenJamo }: RecognizedPhoneme,
): TranscriptFinding | null {
  const isSpelledAsExpected = expected.position === position && expected.jamo === writtenJamo;
  if (isSpelledAsExpected || isSameSound(expected.jamo, jamo)) return null;
  return { kind: 'substitution', recognizedJamo: jamo };
}

function findAdditionToVowel(
  vowel: Phoneme,
  { extraBefore, extraAfter }: AlignedPhoneme,
  next: Phoneme | undefined,
): TranscriptFinding {
  const hasAddition = isLonePhoneme(extraAfter, 'medial') || isLonePhoneme(extraAfter, 'final');
  if (hasAddition && !isOtherSpeech(extraAfter) && !isLengthening(extraAfter[0], vowel, next)) {
    return { kind: 'insertion', recognizedJamo: extraAfter[0].jamo };
  }
  return { kind: isLonePhoneme(extraBefore, 'initial') ? 'addedInitial' : 'match' };
}

function comparePhoneme(
  expected: Phoneme,
  aligned: AlignedPhoneme,
  next: Phoneme | undefined,
): TranscriptFinding {
  const { recognized, extraBefore, extraAfter } = aligned;
  if (recognized === 'variant') return { kind: 'match' };
  if (recognized === 'omitted') return { kind: 'omission' };
  const substitution = findSubstitution(expected, recognized);
  if (expected.position === 'medial')
    return substitution ?? findAdditionToVowel(expected, aligned, next);

  // Other speech triggers sound changes in the consonant beside it: 밥 밥 is [밥 빱].
  if (isOtherSpeech(extraBefore) || isOtherSpeech(extraAfter)) return { kind: 'match' };
  const addedVowel = extraAfter.find(({ position }) => position === 'medial');
  if (expected.position === 'final' && addedVowel) {
    return { kind: 'insertion', recognizedJamo: addedVowel.jamo };
  }
  const isLateralized = expected.jamo === 'ㄹ' && extraBefore.at(-1)?.jamo === 'ㄹ';
  return substitution ?? { kind: isLateralized ? 'lateralization' : 'match' };
}

/** Replaces the findings that concern a whole word rather than its phonemes. */
function generalizeWordFindings(
  findings: TranscriptFinding[],
  phonemes: Phoneme[],
): TranscriptFinding[] {
  // Only vowels count: a consonant can be carried over from the previous word, or be optional.
  const isMissing = findings.every(
    ({ kind }, index) => kind === 'omission' || phonemes[index].position !== 'medial',
  );
  if (isMissing) return findings.map(() => ({ kind: 'missingWord' }));
  const substitutionCount = findings.filter(({ kind }) => kind === 'substitution').length;
  if (substitutionCount <= Math.max(1, findings.length / 2)) return findings;
  return findings.map((finding) =>
    finding.kind === 'substitution' ? { kind: 'differentWord' } : finding,
  );
}

/** Leaving out a word alters the sound changes of the consonants beside it. */
function excuseNeighboursOfMissingWords(
  findings: TranscriptFinding[],
  phonemes: Phoneme[],
): TranscriptFinding[] {
  const isMissing = (index: number): boolean => findings[index]?.kind === 'missingWord';
  return findings.map((finding, index) => {
    const isNeighbour = !isMissing(index) && (isMissing(index - 1) || isMissing(index + 1));
    return isNeighbour && phonemes[index].position !== 'medial' ? { kind: 'match' } : finding;
  });
}

/**
 * One finding for each of `analysis.phonemes`. Returns null when `transcript` has no Hangul, or
 * writes Hangul in Latin letters, which would look like an omission: TV를 for 티비를.
 */
export function compareTranscript(
  analysis: TextAnalysis,
  transcript: string,
  replacements: Replacement[],
): TranscriptFinding[] | null {
  const { phonemes, syllables } = analysis;
  const recognized = pronounceTranscript(transcript, analysis);
  const hasUnexpectedLatin = LATIN_LETTER.test(transcript) && !LATIN_LETTER.test(analysis.reading);
  if (recognized.length === 0 || hasUnexpectedLatin) return null;
  const findings = alignPhonemes(analysis, recognized, replacements).map((aligned, index) =>
    comparePhoneme(phonemes[index], aligned, phonemes.at(index + 1)),
  );
  const indexesByWord = Map.groupBy(
    phonemes.keys(),
    (index) => syllables[phonemes[index].syllableIndex].wordIndex,
  );
  const wordFindings = [...indexesByWord.values()].flatMap((indexes) =>
    generalizeWordFindings(at(findings, indexes), at(phonemes, indexes)),
  );
  return excuseNeighboursOfMissingWords(wordFindings, phonemes);
}
