import { romanizeText } from './index';

test.each([
  ['감사합니다', 'gamsahamnida'],
  ['일요일', 'iryoil'],
  ['연락', 'yeollak'],
  ['같이', 'gachi'],
  ['좋다', 'jota'],
  ['막혀', 'makyeo'],
  ['담요', 'damnyo'],
])('writes the sound change in %s', (text, expected) => {
  expect(romanizeText(text)).toBe(expected);
});

test.each([
  ['학교', 'hakgyo'],
  ['햇살', 'haetsal'],
  ['없어요', 'eopseoyo'],
  ['축하', 'chukha'],
  ['희망', 'huimang'],
])('does not write the sound change in %s', (text, expected) => {
  expect(romanizeText(text)).toBe(expected);
});

test('keeps a written tense consonant', () => {
  expect(romanizeText('있어요')).toBe('isseoyo');
});

test('reads digits and keeps unscored text', () => {
  expect(romanizeText('CD 3장, 주세요!')).toBe('CD sejang, juseyo!');
});
