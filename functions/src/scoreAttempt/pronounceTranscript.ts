import {
  analyzeText,
  decomposeSyllable,
  type Phoneme,
  type Syllable,
  type TextAnalysis,
} from '@ttobak/korean';
import { minBy } from 'es-toolkit';

export interface RecognizedPhoneme extends Pick<Phoneme, 'jamo' | 'position'> {
  /** The jamo at this position of the transcript's spelling, before any sound change. */
  writtenJamo: string;
  /** True for the first vowel of a word of the transcript. */
  isFirstVowel: boolean;
}

/** For each boundary, including both ends, the written syllables on its two sides. */
function listBoundarySpellings(syllables: Syllable[]): string[] {
  const spellings = ['^', ...syllables.map(({ written }) => written), '$'];
  return spellings.slice(1).map((spelling, index) => spellings[index] + spelling);
}

/**
 * Converts a transcript to phonemes. Sound changes depend on spacing and punctuation, which the
 * recognizer chooses, so a syllable boundary spelled as in `expected` is pronounced as it is there.
 */
export function pronounceTranscript(
  transcript: string,
  expected: TextAnalysis,
): RecognizedPhoneme[] {
  const { syllables } = analyzeText(transcript);
  const expectedSpellings = listBoundarySpellings(expected.syllables);
  const expectedIndexes = Map.groupBy(
    expectedSpellings.keys(),
    (index) => expectedSpellings[index],
  );

  const boundaries = listBoundarySpellings(syllables).map((spelling, index) => {
    const expectedIndex = minBy(expectedIndexes.get(spelling) ?? [], (candidate) =>
      Math.abs(candidate - index),
    );
    return expectedIndex === undefined
      ? { before: syllables[index - 1], after: syllables[index] }
      : { before: expected.syllables[expectedIndex - 1], after: expected.syllables[expectedIndex] };
  });

  return syllables.flatMap(({ written, wordIndex }, index) => {
    const isFirstSyllable = wordIndex !== syllables[index - 1]?.wordIndex;
    return [
      ...boundaries[index].after.phonemes.filter(({ position }) => position !== 'final'),
      ...boundaries[index + 1].before.phonemes.filter(({ position }) => position === 'final'),
    ].map(({ jamo, position }) => ({
      jamo,
      position,
      writtenJamo: decomposeSyllable(written)[position],
      isFirstVowel: isFirstSyllable && position === 'medial',
    }));
  });
}
