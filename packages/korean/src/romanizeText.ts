import { normalizeText } from './normalizeText';
import { spellNumbers } from './numbers/spellNumbers';
import { pronounceSyllables, type SpokenSyllable } from './pronounce';
import { applyRules } from './rules/applyRules';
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

const PASSIVE_SUFFIX = /[히힌힐힘힙혀혔]/;

/** The letters for the consonants between two syllables of a token. */
function romanizeBoundary(previous: SpokenSyllable, next: SpokenSyllable): string {
  const { final } = previous;
  const change = previous.changes.at(-1);
  if (final === 'ㄹ' && next.initial === 'ㄹ') return 'll';
  // ㅎ after a stop is written, except in the suffix -히-: 묵호 mukho, but 잡혀 japyeo.
  const isHWritten = next.written.initial === 'ㅎ' && !PASSIVE_SUFFIX.test(next.written.character);
  if (change?.id === 'aspiration' && isHWritten) {
    return `${FINAL_LETTERS[applyRules(previous.written.final, next.written, 'pause').final]}h`;
  }
  // Tensification is not written: 샛별 saetbyeol, 팔당 paldang, 없어 eopseo.
  if (change && TENSE_BY_LAX.get(change.fromJamo) === change.toJamo) {
    return (
      FINAL_LETTERS[change.id === 'linkingS' ? 'ㄷ' : final] + INITIAL_LETTERS[change.fromJamo]
    );
  }
  return FINAL_LETTERS[final] + INITIAL_LETTERS[next.initial];
}

function romanizeToken(token: string): string {
  const syllables = pronounceSyllables(token);
  const letters = syllables.map((syllable, index) => {
    const next = syllables.at(index + 1);
    const consonants = next ? romanizeBoundary(syllable, next) : FINAL_LETTERS[syllable.final];
    return MEDIAL_LETTERS[syllable.written.medial] + consonants;
  });
  return INITIAL_LETTERS[syllables[0].initial] + letters.join('');
}

/** The Revised Romanization of `text`, in lower case. Spaces and unscored text are kept. */
export function romanizeText(text: string): string {
  return spellNumbers(normalizeText(text)).replace(/[가-힣]+/g, romanizeToken);
}
