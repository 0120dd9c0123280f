import { createAttemptScore } from '../../tests/support/fakeServices';
import { createTwisterState, isTwisterOver, reduceTwister, summarizeTwister } from './twister';

const TWISTER = { id: 'twister', text: '저 콩깍지는 깐 콩깍지냐?', translations: null };
const PASSED_SCORE = createAttemptScore(TWISTER.text, 90, 84);
const FAILED_SCORE = createAttemptScore(TWISTER.text, 30, 99);

function playRuns(...attemptScores) {
  return attemptScores.reduce(
    (state, attemptScore) => reduceTwister(state, { attemptScore, durationMs: 4200 }),
    createTwisterState(TWISTER),
  );
}

test.each([
  ['a passed run', true, [PASSED_SCORE]],
  ['two failed runs', false, [FAILED_SCORE, FAILED_SCORE]],
  ['three failed runs', true, [FAILED_SCORE, FAILED_SCORE, FAILED_SCORE]],
])('after %s, isTwisterOver is %s', (_, expected, attemptScores) => {
  expect(isTwisterOver(playRuns(...attemptScores))).toBe(expected);
});

test('the result has the fluency and duration of the passed run', () => {
  expect(summarizeTwister(playRuns(FAILED_SCORE, PASSED_SCORE)).result).toEqual({
    game: 'twister',
    twisterId: 'twister',
    isPassed: true,
    fluency: 84,
    durationMs: 4200,
  });
});

test('a fluent but wrong run does not pass', () => {
  expect(summarizeTwister(playRuns(FAILED_SCORE)).result.isPassed).toBe(false);
});

test('a word with a wrong sound is listed without its punctuation', () => {
  const attemptScore = createAttemptScore(TWISTER.text, ({ jamo }) => (jamo === 'ㅑ' ? 20 : 90));

  expect(summarizeTwister(playRuns(attemptScore)).missedItems).toMatchObject([
    { text: '콩깍지냐' },
  ]);
});
