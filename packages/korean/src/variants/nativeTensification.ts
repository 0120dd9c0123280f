import exceptionTable from '../exceptions/exceptionTable.generated.json';
import { hasKey } from '../exceptions/sortedRecords';
import { isInflection } from '../grammar/suffixes';
import type { WrittenSyllable } from '../parseSyllables';

/** A loanword of one syllable is usually spelled like a Korean word. */
const MIN_LOANWORD_LENGTH = 2;
const MAX_LOANWORD_LENGTH = 6;
const POSSESSIVE = /^(?:[내네제니]|우리|저희|누구)$/;
const POSSESSED_NOUN = /^[거것건걸]/;
/** Words and time phrases, with `|` before the syllable that is often tense. */
const TENSE_PHRASE =
  /^(?:(?:이번|다음|지난|저번)\|[주달]|(?:오늘|내일|그날)\|밤)|(?:볶음\|밥|특별\|시|(?:가로수|둘레|올레|리단)\|길)$/;

function isInLoanword({ token, indexInToken }: WrittenSyllable): boolean {
  const maxLength = Math.min(token.length, MAX_LOANWORD_LENGTH);
  for (
    let length = Math.max(MIN_LOANWORD_LENGTH, indexInToken + 1);
    length <= maxLength;
    length++
  ) {
    if (
      hasKey(exceptionTable.loanwords, token.slice(0, length)) &&
      isInflection(token.slice(length))
    )
      return true;
  }
  return false;
}

function endsTensePhrase(
  { token, indexInToken, character, separator }: WrittenSyllable,
  previous?: WrittenSyllable,
): boolean {
  const left = separator === 'space' && previous ? previous.token : token.slice(0, indexInToken);
  return TENSE_PHRASE.test(`${left}|${character}`) && isInflection(token.slice(indexInToken + 1));
}

/**
 * Whether native speakers tense the initial of `syllable` although no dictionary says so: the first
 * consonant and any ㅅ of a loanword (버스 [뻐쓰]), 거 after a possessive (제 거 [제 꺼]) and the end
 * of some phrases (다음 주 [다음 쭈]).
 */
export function isOftenTense(syllable: WrittenSyllable, previous?: WrittenSyllable): boolean {
  const { token, indexInToken, initial } = syllable;
  if (endsTensePhrase(syllable, previous)) return true;
  if (indexInToken > 0) return initial === 'ㅅ' && isInLoanword(syllable);
  const isPossessed =
    POSSESSIVE.test(previous?.token ?? '') &&
    POSSESSED_NOUN.test(token) &&
    isInflection(token.slice(1));
  return isPossessed || isInLoanword(syllable);
}
