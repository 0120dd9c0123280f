import { dailySentencesResponseSchema, MAX_EXCLUDED_SENTENCE_COUNT } from '@ttobak/api';
import { PATTERNS } from '@ttobak/korean';

import { generateDailySentences } from '.';
import { countSounds, getRichness } from './density';

const REQUEST = {
  patterns: ['final', 'tense'],
  date: '2027-01-01',
  excludedSentenceIds: [],
  installId: '00000000-0000-4000-8000-000000000001',
};

const SPARSE_PATTERNS = PATTERNS.filter((pattern) => pattern !== 'vowel');
const SPARSE_PATTERN_PAIRS = SPARSE_PATTERNS.flatMap((first, index) =>
  SPARSE_PATTERNS.slice(index + 1).map((second) => [first, second]),
);

const generateSentences = (overrides = {}) =>
  generateDailySentences({ ...REQUEST, ...overrides }).sentences;
const countSetSounds = (sentences) => sentences.map(({ text }) => countSounds(text));

describe('generateDailySentences', () => {
  it('returns exactly the fields of the response schema', () => {
    const response = generateDailySentences(REQUEST);
    expect(dailySentencesResponseSchema.parse(response)).toEqual(response);
  });

  it('returns the same sentences for the same request', () => {
    expect(generateSentences()).toEqual(generateSentences());
  });

  it.each([{ date: '2027-01-02' }, { installId: '00000000-0000-4000-8000-000000000002' }])(
    'returns other sentences for %j',
    (overrides) => {
      expect(generateSentences(overrides)).not.toEqual(generateSentences());
    },
  );

  it.each(PATTERNS)('returns a set rich in %s alone', (pattern) => {
    const soundCounts = countSetSounds(generateSentences({ patterns: [pattern] }));
    expect(getRichness(soundCounts, pattern)).toBeGreaterThanOrEqual(1);
  });

  it.each(SPARSE_PATTERN_PAIRS)('returns a set rich in both %s and %s', (first, second) => {
    const soundCounts = countSetSounds(generateSentences({ patterns: [first, second] }));
    expect(getRichness(soundCounts, first)).toBeGreaterThanOrEqual(1);
    expect(getRichness(soundCounts, second)).toBeGreaterThanOrEqual(1);
  });

  it('returns no excluded sentence, up to the longest exclusion list', () => {
    const excludedSentenceIds = [];
    while (excludedSentenceIds.length <= MAX_EXCLUDED_SENTENCE_COUNT) {
      excludedSentenceIds.push(...generateSentences({ excludedSentenceIds }).map(({ id }) => id));
    }
    expect(new Set(excludedSentenceIds).size).toBe(excludedSentenceIds.length);
  });
});
