import exceptionTable from '../exceptions/exceptionTable.generated.json';
import { hasKey } from '../exceptions/sortedRecords';
import { SILENT_INITIAL } from '../jamo';
import type { WrittenSyllable } from '../parseSyllables';
import type { SpokenSyllable } from '../pronounce';
import { createJamoMap } from '../rules/consonants';
import { AFFRICATES } from '../rules/vowels';
import type { Variant } from '../types';

export interface VowelVariant {
  medial: string;
  kind: Variant['kind'];
}

/** Most speakers pronounce the vowels of one class alike. */
const MERGED_VOWEL_CLASSES = ['ㅐㅔ', 'ㅒㅖ', 'ㅚㅙㅞ'];
const PLAIN_BY_GLIDE = createJamoMap('ㅑㅒㅖㅛㅠ', 'ㅏㅐㅔㅗㅜ');
const GLIDE_BY_SYLLABLE = createJamoMap('어었오', 'ㅕㅕㅛ');
const FRONT_MEDIALS = new Set('ㅣㅚㅟ');

/** Whether `syllable` is the last of its token, apart from 요, and is not part of a noun. */
function isLastSuffix({ token, indexInToken }: WrittenSyllable): boolean {
  const endIndex = indexInToken + 1;
  return (
    /^요?$/.test(token.slice(endIndex)) && !hasKey(exceptionTable.nouns, token.slice(0, endIndex))
  );
}

/** Article 5, proviso 4: 주의 [주이], 우리의 [우리에]. In casual speech, 의사 [으사]. */
function listUiVariants({ medial, written }: SpokenSyllable): VowelVariant[] {
  if (medial !== 'ㅢ') return [];
  if (written.character === '의' && isLastSuffix(written)) {
    return [
      { medial: 'ㅣ', kind: 'standard' },
      { medial: 'ㅔ', kind: 'standard' },
    ];
  }
  return [
    written.indexInToken === 0
      ? { medial: 'ㅡ', kind: 'casual' }
      : { medial: 'ㅣ', kind: 'standard' },
  ];
}

/** Article 5, proviso 2: 시계 [시게]. Outside the standard, 실례 [실레], 거예요 [거에요], 죠 [조]. */
function listDroppedGlides({ initial, medial, written }: SpokenSyllable): VowelVariant[] {
  if (medial === 'ㅖ') {
    const isStandard = written.initial !== SILENT_INITIAL && initial !== 'ㄹ';
    const isCopula = written.token.startsWith('예요', written.indexInToken);
    return initial !== SILENT_INITIAL || isCopula
      ? [{ medial: 'ㅔ', kind: isStandard ? 'standard' : 'native' }]
      : [];
  }
  const plainMedial = AFFRICATES.has(initial) && PLAIN_BY_GLIDE.get(medial);
  return plainMedial ? [{ medial: plainMedial, kind: 'native' }] : [];
}

/** Article 22: 되어 [되여], 아니오 [아니요]. After ㅈ, ㅉ or ㅊ the written ㅕ sounds the same as ㅓ. */
function listAddedGlides(
  { medial, written }: SpokenSyllable,
  previous?: SpokenSyllable,
): VowelVariant[] {
  if (written.medial === 'ㅕ' && medial === 'ㅓ') return [{ medial: 'ㅕ', kind: 'native' }];
  if (
    written.separator !== 'none' ||
    previous?.written.final !== '' ||
    !FRONT_MEDIALS.has(previous.medial)
  )
    return [];
  if (written.token.startsWith('에요', written.indexInToken))
    return [{ medial: 'ㅖ', kind: 'native' }];
  const glideMedial = GLIDE_BY_SYLLABLE.get(written.character);
  return glideMedial ? [{ medial: glideMedial, kind: 'standard' }] : [];
}

/** 뭐 [머], 그리고 [그리구]. */
function listCasualVowels({ written }: SpokenSyllable): VowelVariant[] {
  if (written.initial === 'ㅁ' && written.medial === 'ㅝ')
    return [{ medial: 'ㅓ', kind: 'casual' }];
  const isConnective =
    written.character === '고' && written.indexInToken > 0 && isLastSuffix(written);
  return isConnective ? [{ medial: 'ㅜ', kind: 'casual' }] : [];
}

/** Article 4 permits [ㅞ] for ㅚ. The other mergers are outside the standard. */
function listMergedVowels({ medial, kind }: VowelVariant): VowelVariant[] {
  const vowelClass = MERGED_VOWEL_CLASSES.find((members) => members.includes(medial)) ?? '';
  return [...vowelClass].map((member) => ({
    medial: member,
    kind: medial === 'ㅚ' && member === 'ㅞ' ? kind : 'native',
  }));
}

/** The accepted vowels of `syllable`. The list can repeat a vowel and include the preferred one. */
export function listVowelVariants(
  syllable: SpokenSyllable,
  previous?: SpokenSyllable,
): VowelVariant[] {
  const variants: VowelVariant[] = [
    { medial: syllable.medial, kind: 'standard' },
    ...listUiVariants(syllable),
    ...listDroppedGlides(syllable),
    ...listAddedGlides(syllable, previous),
    ...listCasualVowels(syllable),
  ];
  return [...variants, ...variants.flatMap(listMergedVowels)];
}
