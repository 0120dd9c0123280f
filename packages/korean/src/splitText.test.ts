import { splitText } from './index';

const WORD = '가나다라마바사아자차';

test('returns no part for text without a syllable', () => {
  expect(splitText(' hello! ')).toEqual([]);
});

test('keeps 30 syllables in one part', () => {
  expect(splitText(`${WORD}. ${WORD} ${WORD}`)).toEqual([`${WORD}. ${WORD} ${WORD}`]);
});

test('prefers a sentence boundary to a word boundary', () => {
  const sentence = `${WORD} ${WORD}.`;
  expect(splitText(`${sentence}\n${sentence}`)).toEqual([sentence, sentence]);
});

test('splits a long sentence between words', () => {
  expect(splitText(`가 ${WORD} ${WORD} ${WORD}`)).toEqual([`가 ${WORD} ${WORD}`, WORD]);
});

test('splits inside a word that has no spaces', () => {
  expect(splitText(WORD.repeat(4))).toEqual([WORD.repeat(3), WORD]);
});

test('keeps a number with its counter', () => {
  const prefix = '가'.repeat(29);
  expect(splitText(`${prefix} 3 개`)).toEqual([prefix, '3 개']);
});

test('counts the syllables of a number as it is read', () => {
  const prefix = '가'.repeat(25);
  expect(splitText(`${prefix} 9999`)).toEqual([prefix, '9999']);
});
