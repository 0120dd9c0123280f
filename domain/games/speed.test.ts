import { createAttemptScore } from '../../tests/support/fakeServices';
import { createSpeedState, listSpeedVerdicts, reduceSpeed } from './speed';

const INITIAL_STATE = createSpeedState({ seed: 1, weakPatterns: [] });
const WORDS = INITIAL_STATE.queue;
const TWO_RECORDINGS = [
  { type: 'recorded', elapsedMs: 1000 },
  { type: 'recorded', elapsedMs: 2500 },
];
const SECOND_WORD_FAILURE = { type: 'failed', word: WORDS[1], elapsedMs: 4000 };

function applyActions(...actions) {
  return actions.reduce(reduceSpeed, INITIAL_STATE);
}

function createScoredAction(word, score: number) {
  return { type: 'scored', word, attemptScore: createAttemptScore(word.text, score) };
}

test('the next word appears before the result', () => {
  expect(applyActions(...TWO_RECORDINGS).queue[0]).toBe(WORDS[2]);
});

test('verdicts keep the spoken order when their results arrive in reverse', () => {
  const state = applyActions(
    ...TWO_RECORDINGS,
    createScoredAction(WORDS[1], 30),
    createScoredAction(WORDS[0], 90),
  );

  expect(listSpeedVerdicts(state)).toMatchObject([
    { item: WORDS[0], score: 90 },
    { item: WORDS[1], score: 0 },
  ]);
});

test('a result after the deadline still counts', () => {
  const state = applyActions(
    ...TWO_RECORDINGS,
    { type: 'timedOut' },
    createScoredAction(WORDS[0], 90),
  );

  expect(listSpeedVerdicts(state)).toMatchObject([{ score: 90 }]);
});

test('a failure gives back the time spent on its word', () => {
  expect(applyActions(...TWO_RECORDINGS, SECOND_WORD_FAILURE).deadlineMs).toBe(61_500);
});

test('a failed word returns after the word on screen', () => {
  const { queue } = applyActions(...TWO_RECORDINGS, SECOND_WORD_FAILURE);

  expect(queue.slice(0, 3)).toEqual([WORDS[2], WORDS[1], WORDS[3]]);
});

test('a failure after the deadline reopens the round', () => {
  expect(
    applyActions(...TWO_RECORDINGS, { type: 'timedOut' }, SECOND_WORD_FAILURE).isTimedOut,
  ).toBe(false);
});

test('an interrupted recording keeps its word and gives back its time', () => {
  const state = applyActions({ type: 'failed', word: WORDS[0], elapsedMs: 800 });

  expect(state).toMatchObject({ queue: WORDS, deadlineMs: 60_800 });
});
