import { addAttempt, createProgress } from '../tests/support/progressBuilders';
import { listDates } from './dates';
import { getScoreChart } from './scoreHistory';

const TODAY = '2027-01-30';

function createChart(attempts) {
  return getScoreChart(attempts.reduce(addAttempt, createProgress()), TODAY);
}

test('an empty chart has 30 gaps, no mean and no trend', () => {
  expect(createChart([])).toEqual({
    days: listDates('2027-01-01', 30).map((date) => ({ date, meanTotal: null })),
    meanTotal: null,
    trend: null,
  });
});

test('a day without practice is a gap', () => {
  const { days } = createChart([
    { date: '2027-01-28', total: 0 },
    { date: TODAY, total: 70 },
    { date: TODAY, total: 90 },
  ]);
  expect(days.slice(-3).map(({ meanTotal }) => meanTotal)).toEqual([0, null, 80]);
});

test('attempts older than 30 days stay out of the mean', () => {
  expect(
    createChart([
      { date: '2026-12-31', total: 0 },
      { date: TODAY, total: 70 },
    ]).meanTotal,
  ).toBe(70);
});

test.each([
  [1, null],
  [2, 1],
  [30, 23],
])('rising a point a day for %i days gives the trend %s', (dayCount, expected) => {
  const attempts = listDates('2027-01-01', dayCount).map((date, index) => ({
    date,
    total: 50 + index,
  }));
  expect(createChart(attempts).trend).toBe(expected);
});
