import { createAttemptScore } from '../../tests/support/fakeServices';
import { createScoreWithError } from '../../tests/support/scores';
import { getVerdict } from './verdicts';

const ITEM = { id: 'word', text: '토끼', translations: null };

test('a game score of 70 passes', () => {
  expect(getVerdict(ITEM, createAttemptScore(ITEM.text, 70))).toEqual({
    item: ITEM,
    score: 70,
    mistake: null,
  });
});

test('a game score of 69 earns nothing', () => {
  expect(getVerdict(ITEM, createAttemptScore(ITEM.text, 69)).score).toBe(0);
});

test('a substitution names the syllable that was heard', () => {
  const attemptScore = createScoreWithError(ITEM.text, {
    jamo: 'ㄲ',
    errorType: 'substitution',
    recognizedJamo: 'ㄱ',
  });

  expect(getVerdict(ITEM, attemptScore).mistake).toEqual({
    kind: 'misheard',
    text: '끼',
    heardText: '기',
  });
});

test('a distortion names the weakest sound', () => {
  const attemptScore = createAttemptScore(ITEM.text, ({ jamo }) => (jamo === 'ㅌ' ? 5 : 75));

  expect(getVerdict(ITEM, attemptScore).mistake).toEqual({ kind: 'sound', text: '토', jamo: 'ㅌ' });
});
