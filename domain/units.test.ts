import { getUnit } from '../content/units';
import {
  addAttempt,
  completeUnit,
  createProgress,
  START_DATE,
  startDay,
} from '../tests/support/progressBuilders';
import { createUnitSession } from './practice';
import { getBestScore, getCurrentCourseDay, getUnitStatus, listUnlockedUnits } from './units';

const [firstItem, secondItem] = createUnitSession(getUnit('course-1'), createProgress()).items;

function getStatus(unitId, progress, today = START_DATE) {
  return getUnitStatus(getUnit(unitId), progress, today);
}

test('Day 1, the stages and two track parts are open from the start', () => {
  expect(listUnlockedUnits(createProgress(), START_DATE).map(({ id }) => id)).toEqual([
    'course-1',
    'stage-1',
    'stage-2',
    'stage-3',
    'stage-4',
    'track-drama-1',
    'track-travel-1',
  ]);
});

test('an item counts as done whatever its score', () => {
  const progress = addAttempt(createProgress(), { item: firstItem, total: 0 });
  expect(getStatus('course-1', progress)).toMatchObject({ state: 'open', doneCount: 1 });
});

test('an item keeps its best score', () => {
  const progress = [60, 90, 70].reduce(
    (updated, total) => addAttempt(updated, { item: firstItem, total }),
    createProgress(),
  );
  expect(getBestScore(progress, firstItem.id)).toBe(90);
  expect(getBestScore(progress, secondItem.id)).toBeNull();
});

test('a unit resumes at its first unattempted item', () => {
  const progress = addAttempt(createProgress(), { item: firstItem });
  expect(createUnitSession(getUnit('course-1'), progress).startIndex).toBe(1);
});

test('a done unit replays from its first item', () => {
  const progress = completeUnit(createProgress(), 'course-1');
  expect(createUnitSession(getUnit('course-1'), progress).startIndex).toBe(0);
});

test('replaying a unit keeps its completion date', () => {
  const progress = completeUnit(
    completeUnit(createProgress(), 'course-1'),
    'course-1',
    '2027-01-09',
  );
  expect(getStatus('course-1', progress)).toMatchObject({ state: 'done', completedAt: START_DATE });
});

test('Day 2 has no unlock date until Day 1 is done', () => {
  expect(getStatus('course-2', createProgress(), '2027-06-01').lock).toEqual({
    reason: 'previousDay',
    previousDay: 1,
    unlockDate: null,
  });
});

test('Day 2 opens on the day after Day 1 is done', () => {
  const progress = completeUnit(createProgress(), 'course-1');
  expect(getStatus('course-2', progress).lock.unlockDate).toBe('2027-01-05');
  expect(getCurrentCourseDay(progress, START_DATE).id).toBe('course-1');
  expect(getCurrentCourseDay(progress, '2027-01-05').id).toBe('course-2');
});

test.each(['theme-drama', 'theme-cafe', 'theme-business'])(
  '%s opens as soon as Day 5 is done',
  (unitId) => {
    const progress = ['course-1', 'course-2', 'course-3', 'course-4'].reduce(
      (updated, id) => completeUnit(updated, id),
      createProgress(),
    );
    expect(getStatus(unitId, progress).lock.reason).toBe('course');
    expect(getStatus(unitId, completeUnit(progress, 'course-5')).state).toBe('open');
  },
);

test.each([
  ['track-drama-2', 7, '2027-01-10', '2027-01-11'],
  ['track-travel-2', 7, '2027-01-10', '2027-01-11'],
  ['track-business-1', 14, '2027-01-17', '2027-01-18'],
  ['track-business-2', 14, '2027-01-17', '2027-01-18'],
  ['track-exam-1', 14, '2027-01-17', '2027-01-18'],
  ['track-exam-2', 14, '2027-01-17', '2027-01-18'],
])('%s opens on Day %i', (unitId, dayNumber, lastLockedDate, unlockDate) => {
  expect(getStatus(unitId, createProgress(), lastLockedDate).lock).toEqual({
    reason: 'date',
    dayNumber,
    unlockDate,
  });
  expect(getStatus(unitId, createProgress(), unlockDate).state).toBe('open');
});

test('a clock set back relocks nothing', () => {
  const progress = startDay(startDay(createProgress(), '2027-01-11'), START_DATE);
  expect(getStatus('track-drama-2', progress).state).toBe('open');
});
