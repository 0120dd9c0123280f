import { spellNumbers } from './spellNumbers';

test.each([
  ['3개', '세개'],
  ['3 개', '세 개'],
  ['20살', '스무살'],
  ['21살', '스물한살'],
  ['1번째', '첫번째'],
  ['2~3명', '두~세명'],
  ['3번 갔어요', '세번 갔어요'],
])('reads %s with a native number', (text, expected) => {
  expect(spellNumbers(text)).toBe(expected);
});

test.each([
  ['0', '영'],
  ['3분', '삼분'],
  ['3개월', '삼개월'],
  ['3달러', '삼달러'],
  ['3번 출구', '삼번 출구'],
  ['20대', '이십대'],
  ['제3장', '제삼장'],
  ['120명', '백이십명'],
  ['15,000원', '만오천원'],
  ['₩5,000', '오천원'],
  ['3.05', '삼점영오'],
  ['10%', '십퍼센트'],
])('reads %s with a Sino-Korean number', (text, expected) => {
  expect(spellNumbers(text)).toBe(expected);
});

test.each([
  ['2시 30분', '두시 삼십분'],
  ['09:05', '아홉시오분'],
  ['18:00', '십팔시'],
  ['6월', '유월'],
  ['2026-10-09', '이천이십육년시월구일'],
])('reads the date or time %s', (text, expected) => {
  expect(spellNumbers(text)).toBe(expected);
});

test.each([
  ['010-1234-5678', '공일공-일이삼사-오육칠팔'],
  ['010 1234 5678', '공일공 일이삼사 오육칠팔'],
  ['01012345678', '공일공일이삼사오육칠팔'],
  ['119에', '일일구에'],
  ['6·25', '육이오'],
  ['9'.repeat(16), '구'.repeat(16)],
])('reads %s digit by digit', (text, expected) => {
  expect(spellNumbers(text)).toBe(expected);
});
