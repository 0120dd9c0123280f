import type { SyllableJamo } from './jamo';
import type { PhonemePosition } from './types';

// prettier-ignore
const CITATION_IPA: Record<PhonemePosition, Record<string, string>> = {
  initial: {
    ㄱ: 'k', ㄲ: 'k͈', ㅋ: 'kʰ', ㄷ: 't', ㄸ: 't͈', ㅌ: 'tʰ', ㅂ: 'p', ㅃ: 'p͈', ㅍ: 'pʰ',
    ㅈ: 'tɕ', ㅉ: 't͈ɕ', ㅊ: 'tɕʰ', ㅅ: 's', ㅆ: 's͈', ㅎ: 'h', ㄴ: 'n', ㅁ: 'm', ㄹ: 'ɾ',
  },
  medial: {
    ㅏ: 'a', ㅐ: 'ɛ', ㅓ: 'ʌ', ㅔ: 'e', ㅗ: 'o', ㅜ: 'u', ㅡ: 'ɯ', ㅣ: 'i',
    ㅑ: 'ja', ㅒ: 'jɛ', ㅕ: 'jʌ', ㅖ: 'je', ㅛ: 'jo', ㅠ: 'ju',
    ㅘ: 'wa', ㅙ: 'wɛ', ㅚ: 'we', ㅝ: 'wʌ', ㅞ: 'we', ㅟ: 'wi', ㅢ: 'ɰi',
  },
  final: { ㄱ: 'k̚', ㄴ: 'n', ㄷ: 't̚', ㄹ: 'l', ㅁ: 'm', ㅂ: 'p̚', ㅇ: 'ŋ' },
};

const VOICED_IPA: Record<string, string> = { ㄱ: 'ɡ', ㄷ: 'd', ㅂ: 'b', ㅈ: 'dʑ', ㅎ: 'ɦ' };
const PALATAL_IPA: Record<string, string> = { ㅅ: 'ɕ', ㅆ: 'ɕ͈' };
const PALATALIZING_MEDIALS = new Set('ㅣㅑㅒㅕㅖㅛㅠㅟ');
const VOICED_FINALS = new Set(['', ...'ㄴㄹㅁㅇ']);

/** The citation form of `jamo`, or an empty string if it is not spoken at `position`. */
export function getIpa(jamo: string, position: PhonemePosition): string {
  return CITATION_IPA[position][jamo] ?? '';
}

/** The allophone of a spoken initial. `previousFinal` is undefined after a pause. */
export function getInitialIpa({ initial, medial }: SyllableJamo, previousFinal?: string): string {
  if (initial in PALATAL_IPA && PALATALIZING_MEDIALS.has(medial)) return PALATAL_IPA[initial];
  if (initial === 'ㄹ' && previousFinal === 'ㄹ') return 'l';
  const isAfterVoicedSound = previousFinal !== undefined && VOICED_FINALS.has(previousFinal);
  if (initial in VOICED_IPA && isAfterVoicedSound) return VOICED_IPA[initial];
  return getIpa(initial, 'initial');
}
