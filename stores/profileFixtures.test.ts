import { loadProfileFixture } from '../dev/profileFixtures';
import { getDiagnosis } from '../domain/diagnosis';
import { getDisplayedStreak } from '../domain/streak';
import { getCurrentCourseDay } from '../domain/units';
import {
  launchAccount,
  launchApp,
  launchGuest,
  recordAttempt,
} from '../tests/support/storeHarness';

test.each([
  ['new', { streak: 0, courseDay: 1, diagnosis: 'needsAttempts', hasReport: false }],
  ['day7', { streak: 4, courseDay: 4, diagnosis: 'ready', hasReport: false }],
  ['day30', { streak: 10, courseDay: 5, diagnosis: 'ready', hasReport: true }],
])('the %s fixture becomes the active guest', async (name, expected) => {
  const { services } = await launchAccount();
  await loadProfileFixture(services, name);
  const {
    session,
    progressState: { progress, today },
  } = await launchApp(services);
  expect(session.user).toBeNull();
  expect({
    streak: getDisplayedStreak(progress, today),
    courseDay: getCurrentCourseDay(progress, today).order,
    diagnosis: getDiagnosis(progress).status,
    hasReport: progress.monthReport !== null,
  }).toEqual(expected);
});

test('a fixture replaces the guest profile', async () => {
  const app = await launchGuest();
  await recordAttempt(app);
  await loadProfileFixture(app.services, 'new');
  expect((await launchApp(app.services)).progress.xp).toBe(0);
});
