import { createAttemptScore } from '../../tests/support/fakeServices';
import { createScoreWithError } from '../../tests/support/scores';
import { getCardStatus, reduceCards } from './cards';

const CARDS = ['이', '입', '사람', '사랑'].map((text) => ({ id: text, text, translations: null }));

function answerTurn(targetText: string, attemptScore) {
  const turn = { cards: CARDS, target: CARDS.find(({ text }) => text === targetText) };
  return reduceCards(
    { turns: [turn, turn], turnIndex: 0, verdicts: [] },
    { type: 'scored', attemptScore },
  );
}

function listStatuses(state) {
  return CARDS.map((card) => getCardStatus(state, card));
}

const SUBSTITUTED_SCORE = createScoreWithError('사람', {
  jamo: 'ㅁ',
  errorType: 'substitution',
  recognizedJamo: 'ㅇ',
});

test('a pass wins the card', () => {
  expect(listStatuses(answerTurn('이', createAttemptScore('이')))).toEqual([
    'won',
    'open',
    'open',
    'open',
  ]);
});

test('a substitution marks the card that was heard', () => {
  expect(listStatuses(answerTurn('사람', SUBSTITUTED_SCORE))).toEqual([
    'open',
    'open',
    'missed',
    'heard',
  ]);
});

test("another card's word is a miss even with a passing score", () => {
  const { phonemes } = createScoreWithError('이', {
    jamo: 'ㅣ',
    errorType: 'insertion',
    recognizedJamo: 'ㅂ',
  });

  const state = answerTurn('이', { ...createAttemptScore('이'), phonemes });

  expect(listStatuses(state)).toEqual(['missed', 'heard', 'open', 'open']);
});

test('the transcript of a miss names the card that was heard', () => {
  const state = answerTurn('이', { ...createAttemptScore('이', 20), recognizedText: '사랑' });

  expect(state.verdicts[0].mistake).toEqual({ kind: 'misheard', text: '이', heardText: '사랑' });
});

test('the transcript alone does not reject a pass', () => {
  const state = answerTurn('이', { ...createAttemptScore('이'), recognizedText: '입' });

  expect(state.verdicts[0].mistake).toBeNull();
});

test('the heard card is open again in the next turn', () => {
  const state = reduceCards(answerTurn('사람', SUBSTITUTED_SCORE), { type: 'advanced' });

  expect(listStatuses(state)).toEqual(['open', 'open', 'missed', 'open']);
});

test('a turn takes only one answer', () => {
  const state = answerTurn('사람', SUBSTITUTED_SCORE);

  expect(reduceCards(state, { type: 'scored', attemptScore: createAttemptScore('사람') })).toBe(
    state,
  );
});
