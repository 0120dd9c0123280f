import { normalizeText } from './normalizeText';
import { spellNumbers } from './numbers/spellNumbers';
import { replaceSyllables } from './parseSyllables';
import { pronounceSyllables, type SpokenSyllable } from './pronounce';
import { TENSE_BY_LAX } from './rules/consonants';

// prettier-ignore
const INITIAL_LETTERS: Record<string, string> = {
  ㄱ: 'g', ㄲ: 'kk', ㅋ: 'k', ㄷ: 'd', ㄸ: 'tt', ㅌ: 't', ㅂ: 'b', ㅃ: 'pp', ㅍ: 'p',
  ㅈ: 'j', ㅉ: 'jj', ㅊ: 'ch', ㅅ: 's', ㅆ: 'ss', ㅎ: 'h', ㄴ: 'n', ㅁ: 'm', ㄹ: 'r', ㅇ: '',
};
// prettier-ignore
const MEDIAL_LETTERS: Record<string, string> = {
  ㅏ: 'a', ㅐ: 'ae', ㅓ: 'eo', ㅔ: 'e', ㅗ: 'o', ㅜ: 'u', ㅡ: 'eu', ㅣ: 'i',
  ㅑ: 'ya', ㅒ: 'yae', ㅕ: 'yeo', ㅖ: 'ye', ㅛ: 'yo', ㅠ: 'yu',
  ㅘ: 'wa', ㅙ: 'wae', ㅚ: 'oe', ㅝ: 'wo', ㅞ: 'we', ㅟ: 'wi', ㅢ: 'ui',
};
// prettier-ignore
const FINAL_LETTERS: Record<string, string> = {
  '': '', ㄱ: 'k', ㄴ: 'n', ㄷ: 't', ㄹ: 'l', ㅁ: 'm', ㅂ: 'p', ㅇ: 'ng',
};

function romanizeInitial({ initial, written }: SpokenSyllable, previous?: SpokenSyllable): string {
  if (initial === 'ㄹ' && previous?.final === 'ㄹ') return 'l';
  return INITIAL_LETTERS[TENSE_BY_LAX.get(written.initial) === initial ? written.initial : initial];
}

function romanizeToken(token: string): string {
  const letters = pronounceSyllables(token).map(
    (syllable, index, syllables) =>
      romanizeInitial(syllable, syllables[index - 1]) +
      MEDIAL_LETTERS[syllable.written.medial] +
      FINAL_LETTERS[syllable.final],
  );
  return replaceSyllables(token, letters);
}

/** The Revised Romanization of `text`, in lower case. Spaces and unscored text are kept. */
export function romanizeText(text: string): string {
  return spellNumbers(normalizeText(text)).replace(/[가-힣]+/g, romanizeToken);
}
