import { analyzeText, type Phoneme, type TextAnalysis } from '@ttobak/korean';
import { at } from 'es-toolkit';

import { type AlignedPhoneme, alignPhonemes } from './alignPhonemes';
import { isTranscriptUsable } from './isTranscriptUsable';
import { getPhoneticDistance, isSameSound } from './phoneticDistance';
import { pronounceTranscript, type RecognizedPhoneme } from './pronounceTranscript';
import type { Replacement } from './replacements';

/** An added vowel can bring a consonant with it: 밥 as 밥프. */
const MAX_ADDED_PHONEME_COUNT = 2;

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

/** A spelling that can stand for the expected sound is no evidence of an error: 세계 for 세 개. */
function findSubstitution(
  expected: Phoneme,
  { jamo, position, alternativeJamo }: RecognizedPhoneme,
): TranscriptFinding | null {
  const isAlternative = expected.position === position && alternativeJamo.includes(expected.jamo);
  if (isAlternative || isSameSound(expected.jamo, jamo)) return null;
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

/** Most phonemes differ, and not merely by the one feature each of an accent: 커피 as 고비. */
function isDifferentWord(findings: TranscriptFinding[], phonemes: Phoneme[]): boolean {
  const distances = findings.flatMap((finding, index) =>
    finding.kind === 'substitution'
      ? getPhoneticDistance(phonemes[index].jamo, finding.recognizedJamo)
      : [],
  );
  return distances.length > Math.max(1, findings.length / 2) && Math.max(...distances) > 1;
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
  if (!isDifferentWord(findings, phonemes)) return findings;
  return findings.map(({ kind }) => ({ kind: kind === 'match' ? 'match' : 'differentWord' }));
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

/** Unscored letters that are read aloud are no added sound: the 씨 of 비타민C. */
function excuseUnscoredLetters(
  findings: TranscriptFinding[],
  { reading, phonemes }: TextAnalysis,
): TranscriptFinding[] {
  const isSyllableBeforeLetter = Array.from(
    reading.matchAll(/[가-힣]([^가-힣]*)/g),
    ([, unscoredText]) => /\p{Letter}/u.test(unscoredText),
  );
  return findings.map((finding, index) =>
    finding.kind === 'insertion' && isSyllableBeforeLetter[phonemes[index].syllableIndex]
      ? { kind: 'match' }
      : finding,
  );
}

/** One finding for each of `analysis.phonemes`, or null when `transcript` is not usable. */
export function compareTranscript(
  analysis: TextAnalysis,
  transcript: string,
  replacements: Replacement[],
): TranscriptFinding[] | null {
  const { phonemes, syllables } = analysis;
  const transcriptAnalysis = analyzeText(transcript);
  if (!isTranscriptUsable(transcriptAnalysis, analysis)) return null;
  const recognized = pronounceTranscript(transcriptAnalysis, analysis);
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
  return excuseUnscoredLetters(excuseNeighboursOfMissingWords(wordFindings, phonemes), analysis);
}
