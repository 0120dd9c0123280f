import { cartesianProduct } from 'es-toolkit';

import { MINIMAL_PAIR_SETS } from '../../content/minimalPairs';
import { createAttemptScore } from '../../tests/support/fakeServices';
import { scoreTranscript } from '../../tests/support/scoreTranscript';
import { getCardStatus, reduceCards } from './cards';

const CARDS = ['이', '입', '사람', '사랑'].map((text) => ({ id: text, text, translations: null }));

function playTurn(turn, attemptScores) {
  return attemptScores.reduce(
    (state, attemptScore) => reduceCards(state, { type: 'scored', attemptScore }),
    { turns: [turn, turn], turnIndex: 0, verdicts: [], isRetry: false },
  );
}

function answerTurn(targetText: string, ...attemptScores) {
  const target = CARDS.find(({ text }) => text === targetText);
  return playTurn({ cards: CARDS, target }, attemptScores);
}

function listStatuses(state) {
  return CARDS.map((card) => getCardStatus(state, card));
}

const SUBSTITUTED_SCORE = scoreTranscript('사람', '사랑');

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

test('a substitution marks its card although the transcript was corrected', () => {
  const state = answerTurn('사람', { ...SUBSTITUTED_SCORE, recognizedText: '사람' });

  expect(listStatuses(state)).toEqual(['open', 'open', 'missed', 'heard']);
});

test('a misheard syllable of a longer word marks no card', () => {
  const cards = ['딸기', '달'].map((text) => ({ id: text, text, translations: null }));

  const state = playTurn({ cards, target: cards[0] }, [scoreTranscript('딸기', '달기')]);

  expect(getCardStatus(state, cards[1])).toBe('open');
});

test('in every set, the word that is said twice is won or marked as heard', () => {
  const results = MINIMAL_PAIR_SETS.flatMap(({ words: cards }) =>
    cartesianProduct(cards, cards).map(([target, spokenCard]) => {
      const attemptScore = scoreTranscript(target.text, spokenCard.text);
      const state = playTurn({ cards, target }, [attemptScore, attemptScore]);
      return { target, spokenCard, status: getCardStatus(state, spokenCard) };
    }),
  );

  expect(
    results.filter(
      ({ target, spokenCard, status }) => status !== (spokenCard === target ? 'won' : 'heard'),
    ),
  ).toEqual([]);
});

test('the transcript of a miss names the card that was heard', () => {
  const state = answerTurn('이', { ...createAttemptScore('이', 20), recognizedText: '사랑' });

  expect(state.verdicts[0].mistake).toEqual({ kind: 'misheard', text: '이', heardText: '사랑' });
});

test('a lone syllable that was misheard once can still be won', () => {
  const state = answerTurn('입', scoreTranscript('입', '이'), scoreTranscript('입', '입'));

  expect(listStatuses(state)).toEqual(['open', 'won', 'open', 'open']);
});

test('a transcript in which the scorer found no error does not reject a pass', () => {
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
