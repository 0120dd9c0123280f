import {
  addAttempt,
  createProgress,
  START_DATE,
  startDay,
} from '../tests/support/progressBuilders';
import { listDates } from './dates';
import { countDaysUntilReport } from './monthReport';

const DAY_29 = '2027-02-02';
const DAY_30 = '2027-02-03';

test('there is no report on Day 29', () => {
  const progress = startDay(createProgress(), DAY_29);
  expect(progress.monthReport).toBeNull();
  expect(countDaysUntilReport(progress, DAY_29)).toBe(1);
});

test('the report compares the last seven days with the first seven', () => {
  const progress = listDates(START_DATE, 30)
    .map((date, index) => ({ date, total: 50 + index }))
    .reduce(addAttempt, createProgress({ graduationDates: { vowel: DAY_29 } }));
  expect(startDay(progress, DAY_30).monthReport).toEqual({
    generatedAt: DAY_30,
    checks: 30,
    scoreDelta: 23,
    graduated: ['vowel'],
  });
});

test.each([START_DATE, DAY_29])('with attempts only on %s there is no score change', (date) => {
  expect(
    startDay(addAttempt(createProgress(), { date }), DAY_30).monthReport.scoreDelta,
  ).toBeNull();
});

test('the report is generated once', () => {
  const progress = startDay(createProgress(), DAY_30);
  expect(startDay(addAttempt(progress), '2027-03-01').monthReport).toEqual(progress.monthReport);
});
