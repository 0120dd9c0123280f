import { analyzeText } from '@ttobak/korean';
import { meanBy, range } from 'es-toolkit';

import { GAME_WORDS } from '../../content/games';
import { shuffleByWeakness } from './selection';

function shuffleWords(seed: number, weakPatterns = []) {
  return shuffleByWeakness(GAME_WORDS, { seed, weakPatterns });
}

function getPatternShare(words, pattern: string) {
  return meanBy(words, ({ text }) =>
    Number(analyzeText(text).phonemes.some(({ patternTags }) => patternTags.includes(pattern))),
  );
}

test('the same seed gives the same order', () => {
  expect(shuffleWords(7)).toEqual(shuffleWords(7));
});

test('consecutive timestamps give different orders', () => {
  const seed = Date.UTC(2027, 0, 4);

  expect(shuffleWords(seed)).not.toEqual(shuffleWords(seed + 1));
});

test('every word is kept', () => {
  expect(new Set(shuffleWords(7, ['tense']))).toEqual(new Set(GAME_WORDS));
});

test.each(['tense', 'aspirated', 'glide'])(
  'a weak %s pattern at least doubles its share of the first ten words',
  (pattern) => {
    const firstWords = range(20).flatMap((seed) => shuffleWords(seed, [pattern]).slice(0, 10));

    expect(getPatternShare(firstWords, pattern)).toBeGreaterThan(
      2 * getPatternShare(GAME_WORDS, pattern),
    );
  },
);
