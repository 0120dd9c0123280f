import { sentenceSchema } from '@ttobak/api';
import { PATTERNS } from '@ttobak/korean';

import { buildCandidates } from './candidates';
import { isRichIn } from './density';
import frames from './frames.json';

const candidates = buildCandidates();

const listSlotTypes = (text) => text.match(/(?<=\{)\w+/g)?.sort();

describe('frames', () => {
  it('have the same slots in each translation as in Korean', () => {
    for (const { text, translations } of frames) {
      for (const translation of Object.values(translations)) {
        expect([text, listSlotTypes(translation)]).toEqual([text, listSlotTypes(text)]);
      }
    }
  });

  it('have no fixed particle after a slot where the particle depends on the word', () => {
    expect(frames.filter(({ text }) => /\}[이가을를은는와과으로예]/.test(text))).toEqual([]);
  });
});

describe('buildCandidates', () => {
  it('returns at least 1,500 distinct sentences', () => {
    expect(new Set(candidates.map(({ text }) => text)).size).toBeGreaterThanOrEqual(1500);
  });

  it.each(PATTERNS)('returns at least 100 sentences rich in %s', (pattern) => {
    const richCandidates = candidates.filter((candidate) =>
      isRichIn(candidate.getSoundCounts(), pattern),
    );
    expect(richCandidates.length).toBeGreaterThanOrEqual(100);
  });

  it('gives each sentence a unique id', () => {
    expect(new Set(candidates.map(({ id }) => id)).size).toBe(candidates.length);
  });

  it('keeps the id that stored challenges refer to', () => {
    const candidate = candidates.find(({ text }) => text === '제 취미는 수영이에요.');
    expect(candidate.id).toBe('daily-fd1fba67d3bd');
  });

  it('gives each sentence all four translations', () => {
    expect(candidates.filter((candidate) => !sentenceSchema.safeParse(candidate).success)).toEqual(
      [],
    );
  });

  it('returns only Hangul sentences', () => {
    expect(candidates.filter(({ text }) => !/^[가-힣, ]+[.?]$/.test(text))).toEqual([]);
  });

  it('returns no sentence of more than 30 syllables', () => {
    expect(candidates.filter((candidate) => candidate.getSoundCounts().syllableCount > 30)).toEqual(
      [],
    );
  });
});
