import { createAttemptScore } from '../../tests/support/fakeServices';
import { scoreTranscript } from '../../tests/support/scoreTranscript';
import {
  createShooterState,
  getApproachMs,
  getPlaneSyllable,
  getShooterLifeCount,
  reduceShooter,
} from './shooter';

const INITIAL_STATE = createShooterState({ seed: 1, weakPatterns: [] });

function scoreTarget(state, score: number, elapsedMs = 0) {
  const { text } = getPlaneSyllable(state, state.verdicts.length);
  return reduceShooter(state, {
    type: 'scored',
    attemptScore: createAttemptScore(text, score),
    elapsedMs,
  });
}

test('a pass costs no life', () => {
  expect(getShooterLifeCount(scoreTarget(INITIAL_STATE, 90))).toBe(3);
});

test('a wrong syllable costs a life', () => {
  expect(getShooterLifeCount(scoreTarget(INITIAL_STATE, 30))).toBe(2);
});

describe.each([
  ['어', '아'],
  ['으', '음'],
])('%s that only the transcript reports as %s', (text, transcript) => {
  const action = {
    type: 'scored',
    attemptScore: scoreTranscript(text, transcript),
    elapsedMs: 7000,
  };
  const syllables = [{ id: text, text, translations: null }];
  const retryState = reduceShooter({ ...INITIAL_STATE, syllables }, action);

  test("restarts the plane's approach", () => {
    expect(retryState).toMatchObject({ verdicts: [], deadlineMs: 7000 + getApproachMs(0) });
  });

  test('costs a life the second time', () => {
    expect(getShooterLifeCount(reduceShooter(retryState, action))).toBe(2);
  });
});

test('a plane that arrives costs a life', () => {
  expect(getShooterLifeCount(reduceShooter(INITIAL_STATE, { type: 'timedOut' }))).toBe(2);
});

test('the next plane gets its full approach time', () => {
  expect(scoreTarget(INITIAL_STATE, 90, 3000).deadlineMs).toBe(3000 + getApproachMs(1));
});

test('a failed recording only gives its time back', () => {
  const state = reduceShooter(INITIAL_STATE, { type: 'failed', recordingDurationMs: 700 });

  expect(state).toEqual({ ...INITIAL_STATE, deadlineMs: INITIAL_STATE.deadlineMs + 700 });
});

test('nothing changes after the third miss', () => {
  const finalState = [30, 30, 30].reduce(
    (state, score) => scoreTarget(state, score),
    INITIAL_STATE,
  );

  expect(scoreTarget(finalState, 90)).toBe(finalState);
});

test.each([
  [0, 8000],
  [4, 8000],
  [5, 6000],
  [10, 4500],
  [500, 1800],
])('plane %i approaches in %i ms', (planeIndex, expectedMs) => {
  expect(getApproachMs(planeIndex)).toBe(expectedMs);
});

test('the syllables repeat once all have been used', () => {
  const { syllables } = INITIAL_STATE;

  expect(getPlaneSyllable(INITIAL_STATE, syllables.length)).toBe(syllables[0]);
});
