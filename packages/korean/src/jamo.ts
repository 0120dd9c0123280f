/** A syllable as compatibility jamo. `final` is empty when the syllable has none. */
export interface SyllableJamo {
  initial: string;
  medial: string;
  final: string;
}

export const SILENT_INITIAL = 'ㅇ';

const WRITTEN_INITIALS = [...'ㄱㄲㄴㄷㄸㄹㅁㅂㅃㅅㅆㅇㅈㅉㅊㅋㅌㅍㅎ'];
const WRITTEN_FINALS = ['', ...'ㄱㄲㄳㄴㄵㄶㄷㄹㄺㄻㄼㄽㄾㄿㅀㅁㅂㅄㅅㅆㅇㅈㅊㅋㅌㅍㅎ'];

/** The 18 consonants that can start a spoken syllable. */
export const INITIALS: readonly string[] = WRITTEN_INITIALS.filter(
  (jamo) => jamo !== SILENT_INITIAL,
);
/** The 21 vowels, in Unicode order. */
export const MEDIALS: readonly string[] = [...'ㅏㅐㅑㅒㅓㅔㅕㅖㅗㅘㅙㅚㅛㅜㅝㅞㅟㅠㅡㅢㅣ'];
/** Article 8: the seven consonants that can end a spoken syllable. */
export const FINALS: readonly string[] = [...'ㄱㄴㄷㄹㅁㅂㅇ'];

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
