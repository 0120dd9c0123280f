import * as fc from 'fast-check';

import { resetTimeZone, setTimeZone } from '../tests/support/timeZone';
import { addCalendarDays, countDaysBetween, getWeekStart, toCalendarDate } from './dates';

const DAY_MS = 86_400_000;
const epochDayArbitrary = fc.integer({ min: 20_000, max: 22_000 });

function formatEpochDay(epochDay) {
  return new Date(epochDay * DAY_MS).toISOString().slice(0, 10);
}

afterEach(resetTimeZone);

test.each([
  ['Asia/Seoul', '2027-01-05'],
  ['America/Los_Angeles', '2027-01-04'],
])('an instant has its local date in %s', (timeZone, expected) => {
  setTimeZone(timeZone);
  expect(toCalendarDate(new Date('2027-01-04T20:00Z'))).toBe(expected);
});

// Santiago changes its clocks at midnight, and Lord Howe Island by 30 minutes.
describe.each(['Asia/Seoul', 'America/New_York', 'America/Santiago', 'Australia/Lord_Howe'])(
  'in %s',
  (timeZone) => {
    beforeEach(() => setTimeZone(timeZone));

    test('adding and counting days agree with UTC arithmetic', () => {
      const property = fc.property(epochDayArbitrary, epochDayArbitrary, (start, end) => {
        expect(addCalendarDays(formatEpochDay(start), end - start)).toBe(formatEpochDay(end));
        expect(countDaysBetween(formatEpochDay(start), formatEpochDay(end))).toBe(end - start);
      });
      fc.assert(property, { seed: 1, numRuns: 1000 });
    });

    test('a week starts on the latest Monday', () => {
      const property = fc.property(epochDayArbitrary, (epochDay) => {
        const daysSinceMonday = (new Date(epochDay * DAY_MS).getUTCDay() + 6) % 7;
        expect(getWeekStart(formatEpochDay(epochDay))).toBe(
          formatEpochDay(epochDay - daysSinceMonday),
        );
      });
      fc.assert(property, { seed: 1, numRuns: 1000 });
    });
  },
);
