import { completeChallenge, createProgress } from '../tests/support/progressBuilders';
import { getDisplayedStreak, getWeekDays } from './streak';

const progress = createProgress({ streak: 3, bestStreak: 3, lastPracticeDate: '2027-01-06' });

test.each([
  ['the next day', '2027-01-07', { streak: 4, bestStreak: 4, lastPracticeDate: '2027-01-07' }],
  ['the same day', '2027-01-06', { streak: 3, bestStreak: 3, lastPracticeDate: '2027-01-06' }],
  ['two days later', '2027-01-08', { streak: 1, bestStreak: 3, lastPracticeDate: '2027-01-08' }],
  [
    'on an earlier date',
    '2027-01-01',
    { streak: 3, bestStreak: 3, lastPracticeDate: '2027-01-06' },
  ],
])('completing a challenge %s', (_, date, expected) => {
  expect(completeChallenge(progress, date)).toMatchObject(expected);
});

test.each([
  ['2027-01-01', 3],
  ['2027-01-06', 3],
  ['2027-01-07', 3],
  ['2027-01-08', 0],
])('on %s the displayed streak is %i', (today, expected) => {
  expect(getDisplayedStreak(progress, today)).toBe(expected);
});

test('the week runs from Monday to Sunday and marks completed challenges', () => {
  const days = getWeekDays(completeChallenge(createProgress(), '2027-01-05'), '2027-01-10');
  expect(days.map(({ isDone }) => isDone)).toEqual([
    false,
    true,
    false,
    false,
    false,
    false,
    false,
  ]);
  expect(days.at(-1)).toMatchObject({ date: '2027-01-10', isToday: true });
});
