/** A syllable as compatibility jamo. `final` is empty when the syllable has none. */
export interface SyllableJamo {
  initial: string;
  medial: string;
  final: string;
}

export const SILENT_INITIAL = 'ㅇ';

// prettier-ignore
const WRITTEN_INITIALS = [
  'ㄱ', 'ㄲ', 'ㄴ', 'ㄷ', 'ㄸ', 'ㄹ', 'ㅁ', 'ㅂ', 'ㅃ', 'ㅅ', 'ㅆ', 'ㅇ', 'ㅈ', 'ㅉ',
  'ㅊ', 'ㅋ', 'ㅌ', 'ㅍ', 'ㅎ',
];
// prettier-ignore
const WRITTEN_FINALS = [
  '', 'ㄱ', 'ㄲ', 'ㄳ', 'ㄴ', 'ㄵ', 'ㄶ', 'ㄷ', 'ㄹ', 'ㄺ', 'ㄻ', 'ㄼ', 'ㄽ', 'ㄾ', 'ㄿ',
  'ㅀ', 'ㅁ', 'ㅂ', 'ㅄ', 'ㅅ', 'ㅆ', 'ㅇ', 'ㅈ', 'ㅊ', 'ㅋ', 'ㅌ', 'ㅍ', 'ㅎ',
];

/** The 18 consonants that can start a spoken syllable. */
export const INITIALS: readonly string[] = WRITTEN_INITIALS.filter(
  (jamo) => jamo !== SILENT_INITIAL,
);
/** The 21 vowels, in Unicode order. */
// prettier-ignore
export const MEDIALS: readonly string[] = [
  'ㅏ', 'ㅐ', 'ㅑ', 'ㅒ', 'ㅓ', 'ㅔ', 'ㅕ', 'ㅖ', 'ㅗ', 'ㅘ', 'ㅙ', 'ㅚ', 'ㅛ', 'ㅜ',
  'ㅝ', 'ㅞ', 'ㅟ', 'ㅠ', 'ㅡ', 'ㅢ', 'ㅣ',
];
/** Article 8: the seven consonants that can end a spoken syllable. */
export const FINALS: readonly string[] = ['ㄱ', 'ㄴ', 'ㄷ', 'ㄹ', 'ㅁ', 'ㅂ', 'ㅇ'];

const FIRST_SYLLABLE_CODE = 0xac00;
const LAST_SYLLABLE_CODE = 0xd7a3;
const CODES_PER_MEDIAL = WRITTEN_FINALS.length;
const CODES_PER_INITIAL = MEDIALS.length * CODES_PER_MEDIAL;

export function isHangulSyllable(character: string): boolean {
  const code = character.charCodeAt(0);
  return character.length === 1 && code >= FIRST_SYLLABLE_CODE && code <= LAST_SYLLABLE_CODE;
}

export function decomposeSyllable(syllable: string): SyllableJamo {
  if (!isHangulSyllable(syllable)) {
    throw new RangeError(`syllable must be one Hangul syllable, received "${syllable}"`);
  }
  const index = syllable.charCodeAt(0) - FIRST_SYLLABLE_CODE;
  return {
    initial: WRITTEN_INITIALS[Math.floor(index / CODES_PER_INITIAL)],
    medial: MEDIALS[Math.floor((index % CODES_PER_INITIAL) / CODES_PER_MEDIAL)],
    final: WRITTEN_FINALS[index % CODES_PER_MEDIAL],
  };
}

export function composeSyllable({ initial, medial, final }: SyllableJamo): string {
  const initialIndex = WRITTEN_INITIALS.indexOf(initial);
  const medialIndex = MEDIALS.indexOf(medial);
  const finalIndex = WRITTEN_FINALS.indexOf(final);
  if (initialIndex < 0 || medialIndex < 0 || finalIndex < 0) {
    throw new RangeError(
      `initial "${initial}", medial "${medial}" and final "${final}" do not form a syllable`,
    );
  }
  return String.fromCharCode(
    FIRST_SYLLABLE_CODE +
      initialIndex * CODES_PER_INITIAL +
      medialIndex * CODES_PER_MEDIAL +
      finalIndex,
  );
}

export function hasSameJamo(first: SyllableJamo, second: SyllableJamo): boolean {
  return (
    first.initial === second.initial &&
    first.medial === second.medial &&
    first.final === second.final
  );
}
