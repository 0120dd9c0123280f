import type { Phoneme, TextAnalysis } from '@ttobak/korean';

import { getPhoneticDistance, isSameSound } from './phoneticDistance';
import type { RecognizedPhoneme } from './pronounceTranscript';
import type { Replacement } from './replacements';

// Costs are small integers, which V8 passes to a function without allocating.
const GAP_COST = 20;
/** Below `GAP_COST`, so that the phonemes of a partly read text stay with the words that were read. */
const UNREAD_WORD_GAP_COST = 16;
/** Above `GAP_COST`, so that in 무루 운전 the extra ㅜ is the one added to 물. */
const EXTRA_WORD_GAP_COST = 21;
const SUBSTITUTION_COST_BY_DISTANCE = [0, 8, 12, 16];
/** For a final paired with an initial. Above a near substitution, so 학교 as 하교 lacks the final. */
const POSITION_COST = 10;
/** Above zero, so that the standard form wins a tie. */
const VARIANT_COST = 1;
/** Above two gaps, so that a vowel is never paired with a consonant. */
const VOWEL_FOR_CONSONANT_COST = 1000;

export interface AlignedPhoneme {
  /** The recognized counterpart; `variant` within an accepted variant; `omitted` without either. */
  recognized: RecognizedPhoneme | 'variant' | 'omitted';
  /** The adjacent recognized phonemes that have no expected counterpart. */
  extraBefore: RecognizedPhoneme[];
  extraAfter: RecognizedPhoneme[];
}

type StepKind = 'pair' | 'variant' | 'omitted' | 'extra';

/**
 * The last step of the cheapest path to each cell. The cell for `e` expected and `r` recognized
 * phonemes has the index `e * rowLength + r`.
 */
interface PathTable {
  rowLength: number;
  stepKinds: StepKind[];
  previousCells: Int32Array;
}

function getPairCost(expected: Phoneme, recognized: RecognizedPhoneme): number {
  if ((expected.position === 'medial') !== (recognized.position === 'medial')) {
    return VOWEL_FOR_CONSONANT_COST;
  }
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
function findCheapestPaths(
  analysis: TextAnalysis,
  recognized: RecognizedPhoneme[],
  replacements: Replacement[],
): PathTable {
  const { phonemes } = analysis;
  const rowLength = recognized.length + 1;
  const cellCount = (phonemes.length + 1) * rowLength;
  const costs = new Float32Array(cellCount).fill(Infinity, 1);
  const stepKinds = new Array<StepKind>(cellCount);
  const previousCells = new Int32Array(cellCount);

  function tryStep(kind: StepKind, cell: number, cellOffset: number, stepCost: number): void {
    const nextCell = cell + cellOffset;
    // On a tie the later step wins, which pairs the recognized phonemes as early as possible.
    if (costs[cell] + stepCost > costs[nextCell]) return;
    costs[nextCell] = costs[cell] + stepCost;
    stepKinds[nextCell] = kind;
    previousCells[nextCell] = cell;
  }

  for (let expectedIndex = 0; expectedIndex <= phonemes.length; expectedIndex++) {
    const expected = phonemes.at(expectedIndex);
    const wordLength = getWordLength(analysis, expectedIndex);
    const unreadWordCost = wordLength * UNREAD_WORD_GAP_COST;
    const variants = replacements.filter(({ startIndex }) => startIndex === expectedIndex);

    for (let recognizedIndex = 0; recognizedIndex < rowLength; recognizedIndex++) {
      const cell = expectedIndex * rowLength + recognizedIndex;
      const next = recognized.at(recognizedIndex);
      if (expected && next) tryStep('pair', cell, rowLength + 1, getPairCost(expected, next));
      if (expected) tryStep('omitted', cell, rowLength, GAP_COST);
      if (next) tryStep('extra', cell, 1, next.isFirstVowel ? EXTRA_WORD_GAP_COST : GAP_COST);
      if (wordLength > 0) tryStep('omitted', cell, wordLength * rowLength, unreadWordCost);
      for (const variant of variants) {
        if (!hasJamoAt(recognized, recognizedIndex, listRequiredJamo(variant, phonemes))) continue;
        const replacedCount = variant.endIndex - variant.startIndex;
        tryStep('variant', cell, replacedCount * rowLength + variant.jamo.length, VARIANT_COST);
      }
    }
  }
  return { rowLength, stepKinds, previousCells };
}

/** Returns one entry for each of `analysis.phonemes`, aligned against the closest variant. */
export function alignPhonemes(
  analysis: TextAnalysis,
  recognized: RecognizedPhoneme[],
  replacements: Replacement[],
): AlignedPhoneme[] {
  const { rowLength, stepKinds, previousCells } = findCheapestPaths(
    analysis,
    recognized,
    replacements,
  );
  const counterparts = analysis.phonemes.map((): AlignedPhoneme['recognized'] => 'omitted');
  const extras = Array.from({ length: counterparts.length + 1 }, (): RecognizedPhoneme[] => []);
  for (let cell = previousCells.length - 1; cell > 0; cell = previousCells[cell]) {
    const kind = stepKinds[cell];
    const startIndex = Math.floor(previousCells[cell] / rowLength);
    const endIndex = Math.floor(cell / rowLength);
    const phoneme = recognized[previousCells[cell] % rowLength];
    if (kind === 'extra') extras[startIndex].unshift(phoneme);
    else counterparts.fill(kind === 'pair' ? phoneme : kind, startIndex, endIndex);
  }
  return counterparts.map((counterpart, index) => ({
    recognized: counterpart,
    extraBefore: extras[index],
    extraAfter: extras[index + 1],
  }));
}
