import { numberToHangul, susa } from 'es-hangul';

import { NATIVE_COUNTER } from './counters';

const DIGIT_NAMES = '공일이삼사오육칠팔구';
const MAX_CARDINAL_DIGIT_COUNT = 15;
const MAX_NATIVE_NUMBER = 99;
const IRREGULAR_MONTHS: Record<number, string> = { 6: '유', 10: '시' };
const EMERGENCY_NUMBERS = [112, 114, 119];

const LEADING_NATIVE_COUNTER = new RegExp(`^${NATIVE_COUNTER}`);
/** 번 as "number" (3번 출구, 3번이에요) rather than "times" (3번 갔어요). */
const LABEL_COUNTER =
  /^번(?:$|[^가-힣 ]|이에요|이요|입니|으로|에서|[을은과] | ?(?:출구|출입구|버스|문제|게이트|탑승구|승강장|플랫폼|창구|좌석|자리|테이블|손님|고객|채널|국도|선수|타자|방(?!문)))/;
const DATE_OR_TIME_UNIT = /^[년월일시분초]/;
const PARTICLE_OR_END = /^(?:$|[^가-힣]|[에로를는가번]|예요|입니|신고|구급|전화|불러)/;

/** Reads each digit on its own, as in a phone number. Other characters are kept. */
export function spellDigits(text: string): string {
  return text.replace(/\d/g, (digit) => DIGIT_NAMES[Number(digit)]);
}

/** The Sino-Korean cardinal of `digits`, with 만 for the 일만 of cheques and contracts. */
export function spellSinoKorean(digits: string): string {
  if (digits.length > MAX_CARDINAL_DIGIT_COUNT) return spellDigits(digits);
  return numberToHangul(Number(digits)).replace(/^일만/, '만');
}

function isReadAsNative(value: number, followingText: string): boolean {
  if (value < 1 || value > MAX_NATIVE_NUMBER) return false;
  switch (LEADING_NATIVE_COUNTER.exec(followingText)?.[0]) {
    case undefined:
      return false;
    case '시':
      return value <= 12;
    case '시간':
      return value !== 24;
    case '대':
      // A multiple of ten is an age group: 20대 is 이십대.
      return value % 10 !== 0 && !/^대 ?\d/.test(followingText);
    case '번':
      return !LABEL_COUNTER.test(followingText);
    default:
      return true;
  }
}

/** Reads `digits` in the number system that the counter at the start of `followingText` takes. */
export function spellInteger(digits: string, followingText: string): string {
  const value = Number(digits);
  const isCode =
    /^0\d/.test(digits) && !(digits.length === 2 && DATE_OR_TIME_UNIT.test(followingText));
  if (isCode || (EMERGENCY_NUMBERS.includes(value) && PARTICLE_OR_END.test(followingText))) {
    return spellDigits(digits);
  }
  if (value === 1 && followingText.startsWith('번째')) return '첫';
  if (value in IRREGULAR_MONTHS && followingText.startsWith('월')) return IRREGULAR_MONTHS[value];
  return isReadAsNative(value, followingText) ? susa(value, true) : spellSinoKorean(digits);
}
