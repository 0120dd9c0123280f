import {
  type Phoneme,
  PHONEME_POSITIONS,
  type PhonemePosition,
  type Syllable,
} from '@ttobak/korean';

import { getPhone, PHONES, SILENCE_STATE_INDEX } from './phones';
import type { Arc } from './viterbi';

// Costs relative to that of substituting, inserting or deleting one phone.
const SYLLABLE_DELETION_COST = 1;
const SYLLABLE_INSERTION_COST = 2;

/** One node before each of the initial, the medial, the final and the optional pause. */
const NODES_PER_SYLLABLE = PHONEME_POSITIONS.length + 1;

/** An inserted syllable has no `phonemes`. */
type GraphSyllable = Pick<Syllable, 'phonemes' | 'wordIndex'>;

export interface ArcLabel {
  wordIndex: number;
  position: PhonemePosition;
  /** Null when the arc skips a consonant. */
  recognizedJamo: string | null;
  /** The reference phoneme that the arc matches, substitutes or deletes. */
  expectedPhoneme: Phoneme | null;
}

export interface DecodingArc extends Arc {
  /** A spoken syllable takes three labelled arcs. Pauses and skipped syllables have no label. */
  label?: ArcLabel;
}

function createOptionalPauseArcs(fromNode: number): DecodingArc[] {
  return [[SILENCE_STATE_INDEX], []].map((stateIndexes) => ({
    fromNode,
    toNode: fromNode + 1,
    stateIndexes,
    penalty: 0,
  }));
}

/** One arc for every phone of `position` and, for a consonant, one that skips it. */
function createPositionArcs(
  { phonemes, wordIndex }: GraphSyllable,
  position: PhonemePosition,
  fromNode: number,
  editPenalty: number,
): DecodingArc[] {
  const expectedPhoneme = phonemes.find((phoneme) => phoneme.position === position) ?? null;
  const expectedPhone = expectedPhoneme && getPhone(expectedPhoneme);
  const phones = PHONES.filter((phone) => phone.position === position);
  const isVowel = position === 'medial';
  const editCost = isVowel && !expectedPhone ? SYLLABLE_INSERTION_COST : 1;

  return (isVowel ? phones : [...phones, null]).map((phone) => {
    const isMatch = phone === expectedPhone;
    // A match keeps the reference's spelling of a merged vowel.
    const recognizedJamo = (isMatch ? expectedPhoneme : phone)?.jamo ?? null;
    return {
      fromNode,
      toNode: fromNode + 1,
      stateIndexes: phone?.stateIndexes ?? [],
      penalty: isMatch ? 0 : editCost * editPenalty,
      label: { wordIndex, position, recognizedJamo, expectedPhoneme },
    };
  });
}

function createSyllableArcs(
  syllable: GraphSyllable,
  fromNode: number,
  editPenalty: number,
): DecodingArc[] {
  const skipPenalty = syllable.phonemes.length > 0 ? SYLLABLE_DELETION_COST * editPenalty : 0;
  return [
    ...PHONEME_POSITIONS.flatMap((position, offset) =>
      createPositionArcs(syllable, position, fromNode + offset, editPenalty),
    ),
    ...createOptionalPauseArcs(fromNode + PHONEME_POSITIONS.length),
    { fromNode, toNode: fromNode + NODES_PER_SYLLABLE, stateIndexes: [], penalty: skipPenalty },
  ];
}

/**
 * Builds a graph whose only path without a penalty is the reference. Any phone can be substituted,
 * a consonant inserted or deleted, a syllable deleted, and one syllable inserted after each word.
 */
export function createDecodingGraph(syllables: Syllable[], editPenalty: number): DecodingArc[] {
  const graphSyllables = syllables.flatMap((syllable, index): GraphSyllable[] => {
    const { wordIndex } = syllable;
    const isWordEnd = syllables.at(index + 1)?.wordIndex !== wordIndex;
    return isWordEnd ? [syllable, { wordIndex, phonemes: [] }] : [syllable];
  });
  return [
    ...createOptionalPauseArcs(0),
    ...graphSyllables.flatMap((syllable, index) =>
      createSyllableArcs(syllable, 1 + index * NODES_PER_SYLLABLE, editPenalty),
    ),
  ];
}
