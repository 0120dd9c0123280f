import { resetTimeZone, setTimeZone } from '../tests/support/timeZone';
import { createTranslator } from './translator';

afterEach(resetTimeZone);

test.each([
  ['a calendar date keeps its day', '2027-01-08', { month: 'long', day: 'numeric' }, 'January 8'],
  [
    'a timestamp has the new local time',
    '2027-01-08T20:30:00Z',
    { timeStyle: 'short', hour12: false },
    '12:30',
  ],
])('after a time-zone change, %s', (_title, date, options, expectedText) => {
  setTimeZone('Asia/Seoul');
  const { formatDate } = createTranslator('en');
  formatDate(date, options);

  setTimeZone('America/Los_Angeles');

  expect(formatDate(date, options)).toBe(expectedText);
});
