import { getCombo, summarizeRound } from './summary';

function createVerdicts(scores: number[]) {
  const item = { id: 'word', text: '밥', translations: null };
  return scores.map((score) => ({
    item,
    score,
    mistake: score > 0 ? null : { kind: 'unclear', text: '밥' },
  }));
}

test('the score is the sum of the passed items', () => {
  expect(summarizeRound('ar', createVerdicts([80, 0, 95])).result).toEqual({
    game: 'ar',
    score: 175,
    passedCount: 2,
  });
});

test('a miss resets the combo', () => {
  expect(getCombo(createVerdicts([80, 80, 0, 80]))).toBe(1);
});

test('the longest combo outlasts a miss', () => {
  expect(summarizeRound('ar', createVerdicts([80, 80, 80, 0, 80])).longestCombo).toBe(3);
});

test('an item missed twice is listed once', () => {
  expect(summarizeRound('ar', createVerdicts([0, 0])).missedItems).toHaveLength(1);
});
