import { INITIALS, MEDIALS } from '@ttobak/korean';

import { getPhoneticDistance, isSameSound } from './phoneticDistance';

test.each([
  ['ㄷ', 'ㄷ', 0],
  ['ㄷ', 'ㄸ', 1],
  ['ㄷ', 'ㅋ', 2],
  ['ㅁ', 'ㅊ', 3],
  ['ㅓ', 'ㅗ', 1],
  ['ㅏ', 'ㅠ', 3],
])('%s and %s differ in %i features', (first, second, expected) => {
  expect(getPhoneticDistance(first, second)).toBe(expected);
});

test('only the vowels that native speakers merge are the same sound', () => {
  const allJamo = [...INITIALS, 'ㅇ', ...MEDIALS];
  const classes = allJamo.map((jamo) =>
    allJamo.filter((other) => isSameSound(jamo, other)).join(''),
  );
  expect(new Set(classes.filter(({ length }) => length !== 1))).toEqual(
    new Set(['ㅐㅔ', 'ㅒㅖ', 'ㅙㅚㅞ']),
  );
});
