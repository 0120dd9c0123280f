import { createAttemptScore } from '../../tests/support/fakeServices';
import { createArState, reduceAr } from './ar';

const INITIAL_STATE = createArState({ seed: 1, weakPatterns: [] });
const [FIRST_WORD, SECOND_WORD] = INITIAL_STATE.remainingWords;

function playScores(scores: number[]) {
  return scores.reduce(
    (state, score) => reduceAr(state, createAttemptScore(state.remainingWords[0].text, score)),
    INITIAL_STATE,
  );
}

test('a pass moves to the next word', () => {
  expect(playScores([90]).remainingWords[0]).toBe(SECOND_WORD);
});

test('a first miss keeps the word', () => {
  expect(playScores([30]).remainingWords[0]).toBe(FIRST_WORD);
});

test('a second miss skips the word', () => {
  expect(playScores([30, 30]).remainingWords[0]).toBe(SECOND_WORD);
});

test('each word has its own retry', () => {
  expect(playScores([30, 90, 30]).remainingWords[0]).toBe(SECOND_WORD);
});

test('ten passes leave no word', () => {
  expect(playScores(Array(10).fill(90)).remainingWords).toEqual([]);
});
