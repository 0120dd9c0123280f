import { analyzeText, getPatternTags, PATTERNS, PHONEME_POSITIONS } from '@ttobak/korean';
import { uniq, zip } from 'es-toolkit';

import { findMinimalPairSets, MINIMAL_PAIR_SETS } from './minimalPairs';
import { SOUND_GUIDES, SOUND_LESSONS } from './sounds';

const MERGED_VOWELS = { ㅐ: 'ㅔ', ㅒ: 'ㅖ', ㅙ: 'ㅞ', ㅚ: 'ㅞ' };

/** Three slots for each spoken syllable. An empty slot has an empty `jamo`. */
function getSpokenSlots(text) {
  return analyzeText(text).syllables.flatMap(({ phonemes }) =>
    PHONEME_POSITIONS.map((position) => ({
      position,
      jamo: phonemes.find((phoneme) => phoneme.position === position)?.jamo ?? '',
    })),
  );
}

describe('MINIMAL_PAIR_SETS', () => {
  it('has at least 80 sets', () => {
    expect(MINIMAL_PAIR_SETS.length).toBeGreaterThanOrEqual(80);
  });

  it('covers all seven patterns', () => {
    expect(new Set(MINIMAL_PAIR_SETS.map((set) => set.pattern))).toEqual(new Set(PATTERNS));
  });

  describe.each(MINIMAL_PAIR_SETS)('$id', ({ pattern, position, words }) => {
    it('has two to four words', () => {
      expect([2, 3, 4]).toContain(words.length);
    });

    it('differs in exactly the declared sound when spoken', () => {
      const differingSlots = zip(...words.map((word) => getSpokenSlots(word.text))).filter(
        (slots) => uniq(slots.map((slot) => slot?.jamo)).length > 1,
      );

      expect(differingSlots).toEqual([words.map(({ jamo }) => ({ position, jamo }))]);
    });

    it('contrasts no sounds that native speakers merge', () => {
      const sounds = words.map(({ jamo }) => MERGED_VOWELS[jamo] ?? jamo);

      expect(uniq(sounds)).toEqual(sounds);
    });

    it('has a sound of its pattern', () => {
      const tags = words
        .filter(({ jamo }) => jamo !== '')
        .flatMap(({ jamo }) => getPatternTags(jamo, position));

      expect(tags).toContain(pattern);
    });
  });
});

describe('findMinimalPairSets', () => {
  it.each(SOUND_LESSONS)('finds two or more sets for the lesson on $jamo', ({ jamo, position }) => {
    expect(findMinimalPairSets(jamo, position).length).toBeGreaterThanOrEqual(2);
  });

  it.each(SOUND_GUIDES)('finds a set for $position $jamo', ({ jamo, position }) => {
    expect(findMinimalPairSets(jamo, position)).not.toEqual([]);
  });

  it('lists the three-way contrast of a stop first', () => {
    const [firstSet] = findMinimalPairSets('ㄸ', 'initial');

    expect(firstSet.words.map((word) => word.text)).toEqual(['달', '탈', '딸']);
  });

  it('ignores sets that have the jamo at another position', () => {
    expect(findMinimalPairSets('ㅅ', 'final')).toEqual([]);
  });
});
