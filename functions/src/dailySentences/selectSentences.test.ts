import { range } from 'es-toolkit';

import { selectSentences } from './selectSentences';

const RICH_COUNTS = { tense: 4, rl: 4 };

function createCandidate(index, patternCounts = RICH_COUNTS) {
  return {
    id: `sentence-${index}`,
    frameIndex: index,
    words: [`word-${index}`],
    getSoundCounts: () => ({ syllableCount: 10, patternCounts }),
  };
}

const richCandidates = range(5).map((index) => createCandidate(index));
const [firstCandidate, ...otherCandidates] = richCandidates;

describe('selectSentences', () => {
  it.each([
    ['repeats a frame', { ...createCandidate(9), frameIndex: firstCandidate.frameIndex }],
    ['repeats a slot word', { ...createCandidate(9), words: firstCandidate.words }],
    ['leaves the set poor in one pattern', createCandidate(9, { tense: 8 })],
  ])('skips a candidate that %s', (_, skippedCandidate) => {
    const candidates = [firstCandidate, skippedCandidate, ...otherCandidates];
    expect(selectSentences(candidates, ['tense', 'rl'])).toEqual(richCandidates);
  });

  it('takes the densest candidates when none is rich', () => {
    const denserCandidates = range(5).map((index) => createCandidate(index, { tense: 2 }));
    const candidates = [createCandidate(9, { tense: 1 }), ...denserCandidates];
    expect(selectSentences(candidates, ['tense'])).toEqual(denserCandidates);
  });

  it('throws when there are too few candidates', () => {
    expect(() => selectSentences(otherCandidates, ['tense'])).toThrow('found 4');
  });
});
