import { createAttemptScore } from '../../tests/support/fakeServices';
import { createScoreWithError } from '../../tests/support/scores';
import { getGameScore } from './getGameScore';

const SUBSTITUTION = { jamo: 'ㄲ', errorType: 'substitution', recognizedJamo: 'ㄱ' } as const;

test.each(['total', 'accuracy', 'completeness'])('the score is %s when that is lowest', (name) => {
  expect(getGameScore('밥', { ...createAttemptScore('밥'), [name]: 41 })).toBe(41);
});

test('a substitution caps a single word at 60', () => {
  const attemptScore = createScoreWithError('코끼리', SUBSTITUTION);

  expect(attemptScore.accuracy).toBeGreaterThan(70);
  expect(getGameScore('코끼리', attemptScore)).toBe(60);
});

test('a substitution does not cap a sentence', () => {
  const attemptScore = createScoreWithError('코끼리가 와요', SUBSTITUTION);

  expect(getGameScore('코끼리가 와요', attemptScore)).toBe(attemptScore.accuracy);
});

test('the cap never raises a lower score', () => {
  expect(getGameScore('까', createScoreWithError('까', SUBSTITUTION))).toBe(58);
});
