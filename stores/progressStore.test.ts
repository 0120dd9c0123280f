import { dailySentencesRequestSchema } from '@ttobak/api';
import { range } from 'es-toolkit';

import { FALLBACK_SENTENCES } from '../content/challengeSentences';
import { createSimulatedLearner } from '../dev/simulatedLearner';
import { getChallenge } from '../domain/challenge';
import { createChallengeSession } from '../domain/practice';
import { getCurrentCourseDay } from '../domain/units';
import { ApiError } from '../services/ApiError';
import {
  flushPromises,
  launchApp,
  launchGuest,
  moveClock,
  recordAttempt,
} from '../tests/support/storeHarness';
import { resetTimeZone, setTimeZone } from '../tests/support/timeZone';

async function launchDiagnosedGuest() {
  const app = await launchGuest();
  await Promise.all(range(20).map(() => recordAttempt(app, '딸기 한 컵')));
  return app;
}

function listChallengeIds({ progress, progressState }) {
  return getChallenge(progress, progressState.today).items.map(({ id }) => id);
}

afterEach(resetTimeZone);

test('refreshing before onboarding starts nothing', async () => {
  const app = await launchApp();
  await app.session.continueAsGuest();
  await app.progressState.refreshToday();
  expect(app.progress).toMatchObject({ startDate: null, challenges: [], weeklyPlan: null });
});

test('onboarding sets the start date, the challenge and the plan', async () => {
  expect((await launchGuest()).progress).toMatchObject({
    startDate: '2027-01-04',
    challenges: [{ date: '2027-01-04' }],
    weeklyPlan: { weekStart: '2027-01-04' },
  });
});

test('concurrent attempts are all saved', async () => {
  const app = await launchApp((await launchDiagnosedGuest()).services);
  expect(app.progress.xp).toBe(180);
  expect(await app.progressState.loadAttempts('2027-01-04')).toHaveLength(20);
});

test('a game awards XP, but is not an attempt', async () => {
  const app = await launchGuest();
  await app.progressState.recordGameResult({ game: 'shooter', score: 400, passedCount: 5 });
  expect(app.progress).toMatchObject({ xp: 20, attemptCount: 0 });
  expect(await app.progressState.loadAttempts('2027-01-04')).toEqual([]);
});

test('seen game intros and recent searches survive a restart', async () => {
  const { services, progressState } = await launchGuest();
  await progressState.markGameIntroSeen('cards');
  await progressState.addRecentSearch('사과');
  await progressState.clearRecentSearches();
  await progressState.addRecentSearch('딸기');
  expect((await launchApp(services)).progress).toMatchObject({
    seenGameIntros: ['cards'],
    recentSearches: ['딸기'],
  });
});

describe('the daily challenge', () => {
  test('is requested once, with a valid request', async () => {
    const app = await launchDiagnosedGuest();
    const dailySentences = jest.spyOn(app.services.api, 'dailySentences');
    await Promise.all([moveClock(app, '2027-01-05'), app.progressState.refreshToday()]);
    await launchApp(app.services);
    expect(dailySentences).toHaveBeenCalledTimes(1);
    expect(dailySentencesRequestSchema.parse(dailySentences.mock.calls[0][0]).date).toBe(
      '2027-01-05',
    );
    expect(listChallengeIds(app)).toContain('generated-2027-01-05-1');
  });

  test.each([
    ['offline', ({ network }) => network.setState({ isOnline: false })],
    [
      'on a server failure',
      ({ api }) => jest.spyOn(api, 'dailySentences').mockRejectedValue(new ApiError('timeout')),
    ],
    [
      'on repeated sentences',
      ({ api }) =>
        jest
          .spyOn(api, 'dailySentences')
          .mockResolvedValue({ sentences: Array(5).fill(FALLBACK_SENTENCES.rl[0]) }),
    ],
  ])('uses the bundled set %s', async (_, breakGeneration) => {
    const app = await launchDiagnosedGuest();
    breakGeneration(app.services);
    await moveClock(app, '2027-01-05');
    const bundledIds = Object.values(FALLBACK_SENTENCES)
      .flat()
      .map(({ id }) => id);
    expect(bundledIds.filter((id) => listChallengeIds(app).includes(id))).toHaveLength(5);
  });

  test('delays neither the plan nor an attempt while its request is pending', async () => {
    const app = await launchDiagnosedGuest();
    app.services.api.dailySentences = () => new Promise(() => {});
    void moveClock(app, '2027-01-11');
    await flushPromises();
    expect(app.progress.weeklyPlan.weekStart).toBe('2027-01-11');
    await expect(recordAttempt(app)).resolves.toMatchObject({ xp: 9 });
  });

  test('begun before midnight, still extends the streak into the next day', async () => {
    const app = await launchGuest();
    const learner = createSimulatedLearner(app.session.stores.progress);
    const session = createChallengeSession(getChallenge(app.progress, '2027-01-04'));
    await moveClock(app, '2027-01-05T00:01');
    await learner.practiseSession(session);
    await learner.practiseChallenge();
    expect(app.progress.streak).toBe(2);
  });
});

describe('course Day 2', () => {
  async function completeFirstDay(timeZone, time) {
    setTimeZone(timeZone);
    const app = await launchGuest();
    await moveClock(app, time);
    await createSimulatedLearner(app.session.stores.progress).practiseUnit('course-1');
    return app;
  }

  async function getCourseDayAt(app, timeZone, time) {
    setTimeZone(timeZone);
    await moveClock(app, time);
    return getCurrentCourseDay(app.progress, app.progressState.today).order;
  }

  test.each([
    [
      'two minutes later',
      'Asia/Seoul',
      '2027-01-04T23:58+09:00',
      '2027-01-04T23:59:59+09:00',
      '2027-01-05T00:00+09:00',
    ],
    [
      'after a 23-hour day',
      'America/New_York',
      '2027-03-14T00:00-05:00',
      '2027-03-14T23:59-04:00',
      '2027-03-15T00:00-04:00',
    ],
    [
      'after a 25-hour day',
      'America/New_York',
      '2027-11-07T00:00-04:00',
      '2027-11-07T23:59-05:00',
      '2027-11-08T00:00-05:00',
    ],
  ])('opens at midnight, %s', async (_, timeZone, completionTime, lockedTime, openTime) => {
    const app = await completeFirstDay(timeZone, completionTime);
    expect(await getCourseDayAt(app, timeZone, lockedTime)).toBe(1);
    expect(await getCourseDayAt(app, timeZone, openTime)).toBe(2);
  });

  test('opens in a time zone where it is tomorrow, and stays open on return', async () => {
    const time = '2027-01-04T20:00Z';
    const app = await completeFirstDay('America/Los_Angeles', time);
    expect(await getCourseDayAt(app, 'America/Los_Angeles', time)).toBe(1);
    expect(await getCourseDayAt(app, 'Asia/Seoul', time)).toBe(2);
    expect(await getCourseDayAt(app, 'America/Los_Angeles', time)).toBe(2);
  });

  test('stays locked in a time zone where it is yesterday', async () => {
    const app = await completeFirstDay('Asia/Seoul', '2027-01-04T20:00Z');
    expect(await getCourseDayAt(app, 'America/Los_Angeles', '2027-01-04T20:00Z')).toBe(1);
  });
});
