import { analyzeText } from '@ttobak/korean';

import { getReferenceText, mapServiceScores } from './serviceScores';

const WORD_SCORE = 77;

function createWord(text, scores, details = {}) {
  const phonemes = scores.map((score, index) => ({ score, startMs: 100 * index, durationMs: 100 }));
  return { text, score: WORD_SCORE, isOmitted: false, syllables: [], phonemes, ...details };
}

/** An unattributed score is in parentheses, and a phoneme without a score is a dash. */
function formatScores(text, ...words) {
  return mapServiceScores(analyzeText(text), words)
    .map((entry) => (entry?.isAttributed === false ? `(${entry.score})` : (entry?.score ?? '-')))
    .join(' ');
}

test.each([
  ['one entry for each jamo', '물', [1, 2, 3], '1 2 3'],
  ['no entry for a silent ㅇ', '주세요', [1, 2, 3, 4, 5], '1 2 3 4 5'],
  ['entries of the pronounced form', '많이', [1, 2, 3, 4], '1 2 3 4'],
  ['one entry for a doubled consonant', '만나서', [1, 2, 3, 4, 5, 6], '1 2 3 3 4 5 6'],
  ['two entries for a doubled consonant', '엄마', [1, 2, 3, 4], '1 2 3 4'],
  ['an unexpected count to the word score', '물', [1, 2], '(77) (77) (77)'],
  ['a repeated score to no single phoneme', '물', [60, 60, 60], '(60) (60) (60)'],
  ['a repeated 100 to each phoneme', '물', [100, 100, 100], '100 100 100'],
])('maps %s', (_name, text, scores, expected) => {
  expect(formatScores(text, createWord(text, scores))).toBe(expected);
});

test('falls back to syllable timings, then to the syllable score', () => {
  const syllables = [
    { score: 80, startMs: 0, durationMs: 200 },
    { score: 50, startMs: 200, durationMs: 300 },
  ];
  expect(formatScores('사과', createWord('사과', [1, 2, 3, 4, 5], { syllables }))).toBe(
    '1 2 (50) (50)',
  );
});

test('attributes nothing when liaison across spaces gives two layouts of one count', () => {
  expect(formatScores('밥 안 오', createWord('안', [1, 2]))).toBe('- - (77) (77) - -');
});

test('leaves an omitted word without scores', () => {
  expect(
    formatScores('네 네', createWord('네', [], { isOmitted: true }), createWord('네', [1, 2])),
  ).toBe('- - 1 2');
});

test('accepts words that the service split differently', () => {
  expect(formatScores('나무', createWord('나', [1, 2]), createWord('무.', [3, 4]))).toBe('1 2 3 4');
});

test('leaves unscored text out of the reference text', () => {
  expect(getReferenceText(analyzeText('OK, 같이 가요! 😀 ㅋㅋ'))).toBe('같이 가요');
});

test('separates the words around punctuation in the reference text', () => {
  expect(getReferenceText(analyzeText('밥,물'))).toBe('밥 물');
});
