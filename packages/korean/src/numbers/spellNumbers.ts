import { spellDigits, spellInteger, spellSinoKorean } from './numberWords';

const DATE = /(?<!\d)(\d{4})([./-])(0?[1-9]|1[0-2])\2(0?[1-9]|[12]\d|3[01])(?!\d)일?/g;
const TIME = /(?<![\d:])([01]?\d|2[0-4]):([0-5]\d)(?![\d:])분?/g;
const PHONE_NUMBER = /(?<!\d)(?:0\d{1,2}[-. ]\d{3,4}[-. ]|(?:\d{2,3}-)?\d{3,4}-)\d{4}(?![\d년원])/g;
/** Dates that name an event, such as 6·25 and 3·1절. */
const EVENT_DATE = /(?<!\d)\d{1,2}[·ㆍ]\d{1,2}(?!\d)/g;
const WON_AMOUNT = /[₩￦](\d+(?:,\d{3})*)원?/g;
const NUMBER = /(\d{1,3}(?:,\d{3})+(?!\d)|\d+)(?:\.(\d+))?(%)?/g;
/** What can lie between a number and its counter: the end of a range (2~3개) and a space. */
const COUNTER_PREFIX = /^(?: ?[~∼〜–,-] ?\d{1,2})? ?/;
const COUNTER_CONTEXT_LENGTH = 12;

function spellWithUnit(digits: string, unit: string): string {
  return spellInteger(digits, unit) + unit;
}

function spellDate(
  _match: string,
  year: string,
  _separator: string,
  month: string,
  day: string,
): string {
  return spellWithUnit(year, '년') + spellWithUnit(month, '월') + spellWithUnit(day, '일');
}

function spellTime(_match: string, hour: string, minute: string): string {
  return spellWithUnit(hour, '시') + (minute === '00' ? '' : spellWithUnit(minute, '분'));
}

function spellNumber(
  match: string,
  integer: string,
  fraction: string | undefined,
  percentSign: string | undefined,
  offset: number,
  text: string,
): string {
  const digits = integer.replaceAll(',', '');
  const isOrdinal = text[offset - 1] === '제' && !/[가-힣]/.test(text.charAt(offset - 2));
  if (fraction || percentSign || isOrdinal) {
    const decimals = fraction ? `점${spellDigits(fraction).replaceAll('공', '영')}` : '';
    return spellSinoKorean(digits) + decimals + (percentSign ? '퍼센트' : '');
  }
  const endOffset = offset + match.length;
  const followingText = text.slice(endOffset, endOffset + COUNTER_CONTEXT_LENGTH);
  return spellInteger(digits, followingText.replace(COUNTER_PREFIX, ''));
}

/** Replaces the digits in `text` with Hangul. Spaces are neither added nor removed. */
export function spellNumbers(text: string): string {
  if (!/\d/.test(text)) return text;
  return text
    .replace(WON_AMOUNT, '$1원')
    .replace(DATE, spellDate)
    .replace(TIME, spellTime)
    .replace(PHONE_NUMBER, spellDigits)
    .replace(EVENT_DATE, (date) => spellDigits(date.replace(/\D/, '')))
    .replace(NUMBER, spellNumber);
}
