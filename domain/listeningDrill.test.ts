import { countBy, range, uniq } from 'es-toolkit';

import { findMinimalPairSets, MINIMAL_PAIR_SETS } from '../content/minimalPairs';
import { createListeningRounds, summarizeListeningRounds } from './listeningDrill';

const TWO_WORD_SET = MINIMAL_PAIR_SETS.find(({ id }) => id === 'pair-sal-ssal');
const VOWEL_SETS = findMinimalPairSets('ㅓ', 'medial');

describe('createListeningRounds', () => {
  it('returns ten rounds for any single set', () => {
    const roundCounts = MINIMAL_PAIR_SETS.map((set) => createListeningRounds([set], 1).length);

    expect(uniq(roundCounts)).toEqual([10]);
  });

  it('returns the same rounds for the same seed', () => {
    expect(createListeningRounds(VOWEL_SETS, 7)).toEqual(createListeningRounds(VOWEL_SETS, 7));
  });

  it('returns different rounds for consecutive timestamps as seeds', () => {
    const seed = Date.UTC(2027, 0, 4);

    expect(createListeningRounds(VOWEL_SETS, seed)).not.toEqual(
      createListeningRounds(VOWEL_SETS, seed + 1),
    );
  });

  it('alternates the voices', () => {
    const voices = createListeningRounds(VOWEL_SETS, 1).map(({ voice }) => voice);

    expect(voices).toEqual(range(5).flatMap(() => ['female', 'male']));
  });

  it('offers the target among the choices', () => {
    for (const { set, target } of createListeningRounds(VOWEL_SETS, 1)) {
      expect(set.words).toContain(target);
    }
  });

  it('plays both words of a single pair equally often', () => {
    const rounds = createListeningRounds([TWO_WORD_SET], 1);

    expect(countBy(rounds, ({ target }) => target.text)).toEqual({ 살: 5, 쌀: 5 });
  });

  it('repeats no target when the sets have ten or more words', () => {
    const targetIds = createListeningRounds(VOWEL_SETS, 1).map(({ target }) => target.id);

    expect(uniq(targetIds)).toHaveLength(10);
  });

  it('rejects an empty list of sets', () => {
    expect(() => createListeningRounds([], 1)).toThrow('Expected sets to have at least 1 entry');
  });
});

describe('summarizeListeningRounds', () => {
  const rounds = createListeningRounds([TWO_WORD_SET], 1);

  function summarizeWithErrors(errorIndexes: number[]) {
    const selectedWordIds = rounds.map(({ set, target }, index) =>
      errorIndexes.includes(index) ? set.words.find((word) => word !== target).id : target.id,
    );
    return summarizeListeningRounds(rounds, selectedWordIds);
  }

  it.each([
    { errorIndexes: [], correctCount: 10, longestStreak: 10 },
    { errorIndexes: [2, 8], correctCount: 8, longestStreak: 5 },
    { errorIndexes: range(10), correctCount: 0, longestStreak: 0 },
  ])(
    'counts $correctCount correct, $longestStreak in a row',
    ({ errorIndexes, ...expectedCounts }) => {
      expect(summarizeWithErrors(errorIndexes)).toMatchObject(expectedCounts);
    },
  );

  it('lists a set with several wrong answers once', () => {
    expect(summarizeWithErrors([2, 8]).missedSets).toEqual([TWO_WORD_SET]);
  });
});
