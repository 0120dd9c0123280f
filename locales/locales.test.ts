import { LANGUAGES } from '@ttobak/api';
import { flattenObject, mapValues, uniq } from 'es-toolkit';

import en from './en.json';
import ja from './ja.json';
import ko from './ko.json';
import { createTranslator } from './translator';
import vi from './vi.json';
import zhHans from './zh-Hans.json';

const MESSAGES = mapValues({ en, ja, ko, vi, 'zh-Hans': zhHans }, (tree) => flattenObject(tree));

function listPlaceholders(message) {
  return uniq(message.match(/%\{\w+\}/g) ?? []).sort();
}

describe.each(LANGUAGES)('%s', (language) => {
  test('has the keys and placeholders of English', () => {
    expect(mapValues(MESSAGES[language], listPlaceholders)).toEqual(
      mapValues(MESSAGES.en, listPlaceholders),
    );
  });

  test('has no empty message', () => {
    expect(Object.values(MESSAGES[language])).not.toContain('');
  });
});

test('English selects the singular for a count of 1', () => {
  expect(createTranslator('en').t('home.diagnosis.needsAttempts', { count: 1 })).toBe(
    'Practise 1 more sentence to unlock diagnosis',
  );
});

test('an interpolated value is inserted as plain text', () => {
  expect(createTranslator('en').t('audio.play', { text: '$& 원' })).toBe('Listen to $& 원');
});

test('a calendar date is formatted in the interface language', () => {
  expect(createTranslator('ko').formatDate('2027-01-08', { month: 'long', day: 'numeric' })).toBe(
    '1월 8일',
  );
});
