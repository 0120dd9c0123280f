import { range, uniq } from 'es-toolkit';

import { MINIMAL_PAIR_SETS } from '../../content/minimalPairs';
import { createCardTurns } from './cardDeals';

const WEAK_PATTERNS = ['tense', 'final', 'aspirated'];
const ROUNDS = range(50).map((seed) => createCardTurns({ seed, weakPatterns: WEAK_PATTERNS }));

test('the same seed gives the same turns', () => {
  expect(createCardTurns({ seed: 3, weakPatterns: WEAK_PATTERNS })).toEqual(ROUNDS[3]);
});

test('a round has twelve turns of six cards', () => {
  for (const turns of ROUNDS) {
    expect(turns.map(({ cards }) => cards.length)).toEqual(Array(12).fill(6));
  }
});

test('no word is dealt twice in a round', () => {
  for (const turns of ROUNDS) {
    expect(uniq(turns.flatMap(({ cards }) => cards.map(({ text }) => text)))).toHaveLength(24);
  }
});

test('every target has a similar card on the table that is never a target', () => {
  for (const turns of ROUNDS) {
    const targets = turns.map(({ target }) => target);
    for (const { cards, target } of turns) {
      const { words } = MINIMAL_PAIR_SETS.find((set) => set.words.includes(target));
      expect(words.filter((word) => cards.includes(word) && !targets.includes(word))).not.toEqual(
        [],
      );
    }
  }
});
