import { decomposeSyllable, SILENT_INITIAL, type TextAnalysis, type Variant } from '@ttobak/korean';

import { isSameSound } from './phoneticDistance';

/** An accepted variant, reduced to the phonemes that it changes. */
export interface Replacement {
  /** Index of the first replaced phoneme in `TextAnalysis.phonemes`. */
  startIndex: number;
  /** Exclusive. Equal to `startIndex` when the variant only adds a phoneme. */
  endIndex: number;
  jamo: string[];
}

function listSpokenJamo(spokenSyllable: string): string[] {
  const { initial, medial, final } = decomposeSyllable(spokenSyllable);
  return [initial === SILENT_INITIAL ? '' : initial, medial, final].filter((jamo) => jamo !== '');
}

function createReplacement(
  { phonemes }: TextAnalysis,
  { startSyllableIndex, spoken }: Variant,
): Replacement {
  const jamo = [...spoken].flatMap(listSpokenJamo);
  const endSyllableIndex = startSyllableIndex + spoken.length;
  let startIndex = phonemes.findIndex(({ syllableIndex }) => syllableIndex === startSyllableIndex);
  let endIndex =
    phonemes.findLastIndex(({ syllableIndex }) => syllableIndex < endSyllableIndex) + 1;

  const isUnchanged = (phonemeIndex: number, variantJamo: string | undefined): boolean =>
    startIndex < endIndex &&
    variantJamo !== undefined &&
    isSameSound(phonemes[phonemeIndex].jamo, variantJamo);
  while (isUnchanged(startIndex, jamo.at(0))) {
    startIndex++;
    jamo.shift();
  }
  while (isUnchanged(endIndex - 1, jamo.at(-1))) {
    endIndex--;
    jamo.pop();
  }
  return { startIndex, endIndex, jamo };
}

/** A lesson on one sound requires the full form, so it accepts no `casual` variant. */
export function listReplacements(analysis: TextAnalysis, isSoundLesson: boolean): Replacement[] {
  return analysis.variants
    .filter(({ kind }) => !(isSoundLesson && kind === 'casual'))
    .map((variant) => createReplacement(analysis, variant))
    .filter(({ startIndex, endIndex, jamo }) => startIndex < endIndex || jamo.length > 0);
}
