import { normalizeText } from './index';

test.each([
  ['decomposed Hangul', '밥 3개!'.normalize('NFD')],
  ['full-width characters', '밥\u3000３개！'],
  ['a non-breaking space', '밥\u00a03개!'],
  ['zero-width characters', '\ufeff밥 3\u200b개\u200d!'],
  ['control characters', '밥\u0000 3\u001b개!\u007f'],
  ['line breaks', '\n밥 \r\n3개!\t'],
])('cleans text with %s', (_description, text) => {
  expect(normalizeText(text)).toBe('밥 3개!');
});

test('keeps bare jamo apart', () => {
  expect(normalizeText('ㄱㅏ')).toBe('ㄱㅏ');
});
