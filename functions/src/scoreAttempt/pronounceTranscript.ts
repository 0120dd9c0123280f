import { decomposeSyllable, type Phoneme, type Syllable, type TextAnalysis } from '@ttobak/korean';
import { minBy } from 'es-toolkit';

export interface RecognizedPhoneme extends Pick<Phoneme, 'jamo' | 'position'> {
  /** What else the spelling can stand for: its jamo before any sound change, and its variants. */
  alternativeJamo: string[];
  /** True for the first vowel of a word of the transcript. */
  isFirstVowel: boolean;
}

/** For each boundary, including both ends, the written syllables on its two sides. */
function listBoundarySpellings(syllables: Syllable[]): string[] {
  const spellings = ['^', ...syllables.map(({ written }) => written), '$'];
  return spellings.slice(1).map((spelling, index) => spellings[index] + spelling);
}

/** The other native pronunciations of the syllable at `index`: [게] for the 계 of 세계. */
function listSyllableVariants({ variants }: TextAnalysis, index: number): string[] {
  return variants
    .filter(({ startSyllableIndex, spoken }) => startSyllableIndex === index && spoken.length === 1)
    .filter(({ kind }) => kind !== 'casual')
    .map(({ spoken }) => spoken);
}

/**
 * Converts a transcript to phonemes. Sound changes depend on spacing and punctuation, which the
 * recognizer chooses, so a syllable boundary spelled as in `expected` is pronounced as it is there.
 */
export function pronounceTranscript(
  transcript: TextAnalysis,
  expected: TextAnalysis,
): RecognizedPhoneme[] {
  const { syllables } = transcript;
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
    const alternatives = [written, ...listSyllableVariants(transcript, index)].map(
      decomposeSyllable,
    );
    return [
      ...boundaries[index].after.phonemes.filter(({ position }) => position !== 'final'),
      ...boundaries[index + 1].before.phonemes.filter(({ position }) => position === 'final'),
    ].map(({ jamo, position }) => ({
      jamo,
      position,
      alternativeJamo: alternatives.map((alternative) => alternative[position]),
      isFirstVowel: isFirstSyllable && position === 'medial',
    }));
  });
}
