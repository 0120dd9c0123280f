import { completeChallenge, createProgress, START_DATE } from '../tests/support/progressBuilders';
import { resetTimeZone, setTimeZone } from '../tests/support/timeZone';
import { getReminderDates } from './reminders';

const REMINDER_TIME = { hour: 19, minute: 30 };

afterEach(resetTimeZone);

test('there are no reminders without a time', () => {
  expect(getReminderDates(createProgress(), null, new Date('2027-01-04T12:00'))).toEqual([]);
});

test.each([
  ['today before the time', createProgress(), '2027-01-04T12:00', '2027-01-04T19:30'],
  ['tomorrow after the time', createProgress(), '2027-01-04T19:31', '2027-01-05T19:30'],
  [
    'tomorrow once the challenge is done',
    completeChallenge(createProgress(), START_DATE),
    '2027-01-04T12:00',
    '2027-01-05T19:30',
  ],
])('the first reminder is %s', (_, progress, now, expected) => {
  expect(getReminderDates(progress, REMINDER_TIME, new Date(now))[0]).toEqual(new Date(expected));
});

test('reminders keep their local time across a daylight-saving change', () => {
  setTimeZone('America/New_York');
  const dates = getReminderDates(createProgress(), REMINDER_TIME, new Date('2027-03-13T12:00'));
  expect(dates.slice(0, 2)).toEqual([
    new Date('2027-03-13T19:30-05:00'),
    new Date('2027-03-14T19:30-04:00'),
  ]);
});
