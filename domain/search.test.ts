import { textSchema } from '@ttobak/api';
import * as fc from 'fast-check';

import { createSearchSession } from './practice';
import { createEmptyProgress } from './progress';
import { addRecentSearch, parseSearch } from './search';

test.each(['', '   ', 'hello', '123', '😀', '你好', 'ㅋㅋㅋ', 'ㄳ'])(
  '%j has no Hangul to practise',
  (input) => {
    expect(parseSearch(input)).toEqual({ kind: 'error', error: 'noHangul' });
  },
);

test.each([
  ['  안녕\n하세요 ', '안녕 하세요'],
  ['안녕'.normalize('NFD'), '안녕'],
  ['안\u200b녕', '안녕'],
  ['BTS 좋아요 😀', 'BTS 좋아요 😀'],
])('%j is the text %j', (input, text) => {
  expect(parseSearch(input)).toEqual({ kind: 'text', text });
});

test.each([
  [' ㄲ ', 'ㄲ', 'initial'],
  ['\u1100', 'ㄱ', 'initial'],
  ['ㅘ', 'ㅘ', 'medial'],
  ['ㅇ', 'ㅇ', 'final'],
])('%j is the lone jamo %s in the %s position', (input, jamo, position) => {
  expect(parseSearch(input)).toEqual({ kind: 'jamo', jamo, position });
});

test('the limit of 200 characters applies after normalization', () => {
  expect(parseSearch('각'.repeat(200).normalize('NFD')).kind).toBe('text');
  expect(parseSearch('각'.repeat(201))).toEqual({ kind: 'error', error: 'tooLong' });
});

test('the server accepts every item of an accepted search', () => {
  const fragment = fc.constantFrom('가', '닭', ' ', '.', 'a', '12', 'ㅋ', '\n', '😀'.repeat(40));
  const property = fc.property(
    fc.string({ unit: fragment, maxLength: 60, size: 'max' }),
    (input) => {
      const result = parseSearch(input);
      fc.pre(result.kind === 'text');
      const { items } = createSearchSession(result.text);
      return items.length > 0 && items.every(({ text }) => textSchema.safeParse(text).success);
    },
  );
  fc.assert(property, { seed: 1, numRuns: 300 });
});

test('recent searches keep the latest eight distinct texts, newest first', () => {
  const progress = [...'가나다라마바사아자다'].reduce(addRecentSearch, createEmptyProgress());
  expect(progress.recentSearches).toEqual([...'다자아사바마라나']);
});
