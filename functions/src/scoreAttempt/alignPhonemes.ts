import type { Phoneme, TextAnalysis } from '@ttobak/korean';

import { getPhoneticDistance, isSameSound } from './phoneticDistance';
import type { RecognizedPhoneme } from './pronounceTranscript';
import type { Replacement } from './replacements';

const GAP_COST = 10;
/** Below `GAP_COST`, so that the phonemes of a partly read text stay with the words that were read. */
const UNREAD_WORD_GAP_COST = 8;
/** Above `GAP_COST`, so that in 무루 운전 the extra ㅜ is the one added to 물. */
const EXTRA_WORD_GAP_COST = 10.5;
const SUBSTITUTION_COST_BY_DISTANCE = [0, 4, 6, 8];
/** For a final paired with an initial. Above a near substitution, so 학교 as 하교 lacks the final. */
const POSITION_COST = 5;
/** Above zero, so that the standard form wins a tie. */
const VARIANT_COST = 0.5;

export interface AlignedPhoneme {
  /** The recognized counterpart; `variant` within an accepted variant; `omitted` without either. */
  recognized: RecognizedPhoneme | 'variant' | 'omitted';
  /** The adjacent recognized phonemes that have no expected counterpart. */
  extraBefore: RecognizedPhoneme[];
  extraAfter: RecognizedPhoneme[];
}

/** The cheapest alignment of the first `expectedCount` and `recognizedCount` phonemes. */
interface Path {
  expectedCount: number;
  recognizedCount: number;
  cost: number;
  lastStep: 'pair' | 'variant' | 'omitted' | 'extra';
  previous: Path | null;
}

function getPairCost(expected: Phoneme, recognized: RecognizedPhoneme): number {
  if ((expected.position === 'medial') !== (recognized.position === 'medial')) return Infinity;
  const cost = SUBSTITUTION_COST_BY_DISTANCE[getPhoneticDistance(expected.jamo, recognized.jamo)];
  return expected.position === recognized.position ? cost : cost + POSITION_COST;
}

/** A dropped final is accepted only with the consonant after it: 학교 as [하꾜], but not [하교]. */
function listRequiredJamo(
  { startIndex, endIndex, jamo }: Replacement,
  phonemes: Phoneme[],
): string[] {
  const isDroppedFinal = jamo.length === 0 && phonemes[startIndex].position === 'final';
  return isDroppedFinal ? phonemes.slice(endIndex, endIndex + 1).map((next) => next.jamo) : jamo;
}

function hasJamoAt(recognized: RecognizedPhoneme[], startIndex: number, jamo: string[]): boolean {
  return (
    startIndex + jamo.length <= recognized.length &&
    jamo.every((value, offset) => isSameSound(value, recognized[startIndex + offset].jamo))
  );
}

/** The phoneme count of the word that starts at `phonemeIndex`, or 0 when none starts there. */
function getWordLength({ phonemes, syllables }: TextAnalysis, phonemeIndex: number): number {
  const getWordIndex = (index: number): number | undefined =>
    syllables[phonemes[index]?.syllableIndex]?.wordIndex;
  const wordIndex = getWordIndex(phonemeIndex);
  if (wordIndex === undefined || wordIndex === getWordIndex(phonemeIndex - 1)) return 0;
  return phonemes.filter((_, index) => getWordIndex(index) === wordIndex).length;
}

/** Weighted edit distance, with further steps for an accepted variant and for an unread word. */
function findCheapestPath(
  analysis: TextAnalysis,
  recognized: RecognizedPhoneme[],
  replacements: Replacement[],
): Path {
  const { phonemes } = analysis;
  const paths = Array.from({ length: phonemes.length + 1 }, (): Path[] => []);
  paths[0][0] = { expectedCount: 0, recognizedCount: 0, cost: 0, lastStep: 'pair', previous: null };

  function extendPath(
    previous: Path,
    lastStep: Path['lastStep'],
    expectedLength: number,
    recognizedLength: number,
    stepCost: number,
  ): void {
    const expectedCount = previous.expectedCount + expectedLength;
    const recognizedCount = previous.recognizedCount + recognizedLength;
    const cost = previous.cost + stepCost;
    // On a tie the later step wins, which pairs the recognized phonemes as early as possible.
    if (cost <= (paths[expectedCount][recognizedCount]?.cost ?? Infinity)) {
      paths[expectedCount][recognizedCount] = {
        expectedCount,
        recognizedCount,
        cost,
        lastStep,
        previous,
      };
    }
  }

  paths.forEach((row, expectedIndex) => {
    const expected = phonemes.at(expectedIndex);
    const wordLength = getWordLength(analysis, expectedIndex);
    const variants = replacements
      .filter(({ startIndex }) => startIndex === expectedIndex)
      .map((replacement) => ({
        ...replacement,
        requiredJamo: listRequiredJamo(replacement, phonemes),
      }));

    for (let recognizedIndex = 0; recognizedIndex <= recognized.length; recognizedIndex++) {
      const path = row[recognizedIndex];
      const next = recognized.at(recognizedIndex);
      if (expected && next) extendPath(path, 'pair', 1, 1, getPairCost(expected, next));
      if (expected) extendPath(path, 'omitted', 1, 0, GAP_COST);
      if (next) extendPath(path, 'extra', 0, 1, next.isFirstVowel ? EXTRA_WORD_GAP_COST : GAP_COST);
      if (wordLength > 0) {
        extendPath(path, 'omitted', wordLength, 0, wordLength * UNREAD_WORD_GAP_COST);
      }
      for (const { startIndex, endIndex, jamo, requiredJamo } of variants) {
        if (hasJamoAt(recognized, recognizedIndex, requiredJamo)) {
          extendPath(path, 'variant', endIndex - startIndex, jamo.length, VARIANT_COST);
        }
      }
    }
  });
  return paths[phonemes.length][recognized.length];
}

/** Returns one entry for each of `analysis.phonemes`, aligned against the closest variant. */
export function alignPhonemes(
  analysis: TextAnalysis,
  recognized: RecognizedPhoneme[],
  replacements: Replacement[],
): AlignedPhoneme[] {
  const counterparts = analysis.phonemes.map((): AlignedPhoneme['recognized'] => 'omitted');
  const extras = Array.from({ length: counterparts.length + 1 }, (): RecognizedPhoneme[] => []);
  let path = findCheapestPath(analysis, recognized, replacements);
  while (path.previous) {
    const { previous, lastStep, expectedCount } = path;
    const phoneme = recognized[previous.recognizedCount];
    if (lastStep === 'extra') {
      extras[expectedCount].unshift(phoneme);
    } else {
      const counterpart = lastStep === 'pair' ? phoneme : lastStep;
      counterparts.fill(counterpart, previous.expectedCount, expectedCount);
    }
    path = previous;
  }
  return counterparts.map((counterpart, index) => ({
    recognized: counterpart,
    extraBefore: extras[index],
    extraAfter: extras[index + 1],
  }));
}
