import { composeSyllable, hasSameJamo, type SyllableJamo } from '../jamo';
import type { SpokenSyllable } from '../pronounce';
import { TENSE_BY_LAX } from '../rules/consonants';
import type { Variant } from '../types';
import { listConsonantVariants } from './consonantVariants';
import { isOftenTense } from './nativeTensification';
import { listVowelVariants } from './vowelVariants';

function listVariantsAt(
  syllable: SpokenSyllable,
  index: number,
  syllables: SpokenSyllable[],
): Variant[] {
  const previous = index > 0 ? syllables[index - 1] : undefined;
  const next = syllables.at(index + 1);
  const variants: Variant[] = [];

  function addVariant(kind: Variant['kind'], ...replacements: SyllableJamo[]): void {
    if (replacements.every((jamo, offset) => hasSameJamo(jamo, syllables[index + offset]))) return;
    const spoken = replacements.map(composeSyllable).join('');
    if (variants.some((variant) => variant.spoken === spoken)) return;
    variants.push({ startSyllableIndex: index, spoken, kind });
  }

  const tenseInitial = TENSE_BY_LAX.get(syllable.initial);
  if (
    tenseInitial &&
    syllable.initial === syllable.written.initial &&
    isOftenTense(syllable.written, previous?.written)
  ) {
    addVariant('native', { ...syllable, initial: tenseInitial });
  }
  for (const { medial, kind } of listVowelVariants(syllable, previous)) {
    addVariant(kind, { ...syllable, medial });
  }
  if (!next) return variants;
  for (const { final, initial, kind } of listConsonantVariants(syllable, next)) {
    addVariant(kind, { ...syllable, final }, { ...next, initial });
  }
  return variants;
}

/**
 * Each variant changes one vowel or the consonants at one boundary, so variants that change
 * different phonemes can be combined.
 */
export function listVariants(syllables: SpokenSyllable[]): Variant[] {
  return syllables.flatMap(listVariantsAt);
}
