import { memoize, range, sumBy } from 'es-toolkit';
import * as fc from 'fast-check';

import { UNITS } from '../content/units';
import { createSimulatedLearner } from '../dev/simulatedLearner';
import { addCalendarDays } from '../domain/dates';
import { getDiagnosedPatterns } from '../domain/diagnosis';
import { getScoreChart } from '../domain/scoreHistory';
import { getDisplayedStreak } from '../domain/streak';
import { getCurrentCourseDay, listUnlockedUnits } from '../domain/units';
import { countDonePlanSteps } from '../domain/weeklyPlan';
import { START_DATE } from '../tests/support/progressBuilders';
import { launchApp, launchGuest, moveClock } from '../tests/support/storeHarness';
import { resetTimeZone, setTimeZone } from '../tests/support/timeZone';

function getDate(day) {
  return addCalendarDays(START_DATE, day);
}

async function loadAttempts(app, days) {
  const attemptsByDay = await Promise.all(
    days.map((day) => app.progressState.loadAttempts(getDate(day))),
  );
  return attemptsByDay.flat();
}

function sumAttemptXp(attempts) {
  return sumBy(attempts, ({ total }) => Math.round(total / 10));
}

async function rebuildFromLog({ services }) {
  await services.storage.multiRemove([
    'ttobak/profiles/guest/aggregates',
    'ttobak/profiles/guest/previousAggregates',
  ]);
  return (await launchApp(services)).progress;
}

describe('a 45-day learner who restarts the app daily', () => {
  const DAYS = range(45);
  const MISSED_DAYS = [9, 10, 33];
  const FLIGHT_DAY = 14;
  const CLOCK_ERROR_DAY = 25;
  const mornings = [];
  const evenings = [];
  let app;

  async function playDay(day) {
    app = await launchApp(app.services);
    await moveClock(app, `${getDate(day)}T09:00`);
    mornings[day] = app.progress;
    const learner = createSimulatedLearner(app.session.stores.progress);
    learner.setImprovement(day / 2);
    await learner.practiseChallenge();
    await learner.practisePlanStep();
    if (day < 5) await learner.practiseUnit(getCurrentCourseDay(app.progress, getDate(day)).id);
    if (day === FLIGHT_DAY) {
      // Monday morning in Seoul is Sunday afternoon in Los Angeles.
      setTimeZone('America/Los_Angeles');
      await moveClock(app, app.services.clock.getNow().toISOString());
      await learner.practiseChallenge();
    }
    if (day === CLOCK_ERROR_DAY) {
      await moveClock(app, getDate(2));
      await learner.practiseChallenge();
    }
    evenings[day] = app.progress;
  }

  beforeAll(async () => {
    setTimeZone('Asia/Seoul');
    app = await launchGuest();
    for (const day of DAYS) if (!MISSED_DAYS.includes(day)) await playDay(day);
  });

  afterAll(resetTimeZone);

  test('has the XP of the saved attempts and of one bonus a practised day', async () => {
    const attempts = await loadAttempts(app, DAYS);
    expect(app.progress).toMatchObject({
      attemptCount: attempts.length,
      xp: sumAttemptXp(attempts) + 42 * 20,
    });
  });

  test('loses the streak only to missed days', () => {
    expect(getDisplayedStreak(mornings[11], getDate(11))).toBe(0);
    expect([8, 11, 32, 44].map((day) => evenings[day].streak)).toEqual([9, 1, 22, 11]);
    expect(app.progress.bestStreak).toBe(22);
  });

  test('has every unit open from Day 14, also while the date is earlier', () => {
    expect(evenings[FLIGHT_DAY].currentDate).toBe(getDate(13));
    expect(listUnlockedUnits(evenings[FLIGHT_DAY], getDate(13))).toEqual(UNITS);
    expect(listUnlockedUnits(evenings[CLOCK_ERROR_DAY], getDate(2))).toEqual(UNITS);
  });

  test.each([7, 14, 21, 28, 35, 42])('gets a new plan on the Monday of Day %i', (day) => {
    expect(mornings[day].weeklyPlan.weekStart).toBe(getDate(day));
    expect(countDonePlanSteps(mornings[day].weeklyPlan)).toBe(0);
  });

  test('keeps the plan through the flight and the clock error', () => {
    expect(countDonePlanSteps(mornings[FLIGHT_DAY + 1].weeklyPlan)).toBe(1);
    expect(countDonePlanSteps(mornings[CLOCK_ERROR_DAY + 1].weeklyPlan)).toBe(3);
  });

  test('is diagnosed with the simulated weakness', () => {
    expect(getDiagnosedPatterns(app.progress)[0]).toBe('tense');
  });

  test('gets one report, on Day 30, that shows the improvement', () => {
    expect(evenings[29].monthReport).toBeNull();
    expect(app.progress.monthReport).toMatchObject({
      generatedAt: getDate(30),
      checks: evenings[29].attemptCount,
    });
    expect(app.progress.monthReport.scoreDelta).toBeGreaterThan(5);
  });

  test('sees the missed day as the only gap in the chart', () => {
    const { days } = getScoreChart(app.progress, getDate(44));
    expect(days.filter(({ meanTotal }) => meanTotal === null)).toMatchObject([
      { date: getDate(33) },
    ]);
  });

  test('has the same progress after a rebuild from the log', async () => {
    expect(await rebuildFromLog(app)).toEqual(app.progress);
  });
});

describe('for any sequence of practice, restarts and clock changes', () => {
  const GAME_XP = 10;
  /** A number moves the clock by that many days. */
  const commandsArbitrary = fc.array(
    fc.oneof(
      fc.constantFrom('challenge', 'course', 'plan', 'game', 'restart'),
      fc.constantFrom(-20, -2, -1, 1, 1, 2, 7, 20),
    ),
    { minLength: 15, maxLength: 40 },
  );

  async function runCommands(commands) {
    const run = { app: await launchGuest(), states: [], days: [0], challengeDays: new Set() };
    for (const command of commands) {
      const { services, session, progress, progressState } = run.app;
      const learner = createSimulatedLearner(session.stores.progress);
      switch (command) {
        case 'challenge':
          await learner.practiseChallenge();
          run.challengeDays.add(run.days.at(-1));
          break;
        case 'course':
          await learner.practiseUnit(getCurrentCourseDay(progress, progressState.today).id);
          break;
        case 'plan':
          await learner.practisePlanStep();
          break;
        case 'game':
          await progressState.recordGameResult({ game: 'ar', score: GAME_XP * 20, passedCount: 2 });
          break;
        case 'restart':
          run.app = await launchApp(services);
          break;
        default:
          run.days.push(run.days.at(-1) + command);
          await moveClock(run.app, getDate(run.days.at(-1)));
      }
      run.states.push(run.app.progressState);
    }
    return run;
  }

  // The properties have the same seed, so they share their runs.
  const runCommandsOnce = memoize(runCommands, { getCacheKey: (commands) => commands.join() });

  function assertProperty(checkRun) {
    const property = fc.asyncProperty(commandsArbitrary, async (commands) => {
      await checkRun(await runCommandsOnce(commands), commands);
    });
    return fc.assert(property, { seed: 1, numRuns: 25 });
  }

  test('XP never falls', () =>
    assertProperty(({ states }) => {
      const xpValues = states.map(({ progress }) => progress.xp);
      expect(xpValues).toEqual(xpValues.toSorted((first, second) => first - second));
    }));

  test('nothing is awarded twice', () =>
    assertProperty(async ({ app, days, challengeDays }, commands) => {
      const attempts = await loadAttempts(app, [...new Set(days)]);
      const gameCount = commands.filter((command) => command === 'game').length;
      expect(app.progress.xp).toBe(
        sumAttemptXp(attempts) + challengeDays.size * 20 + gameCount * GAME_XP,
      );
    }));

  test('nothing relocks', () =>
    assertProperty(({ states }) => {
      const unitIds = states.map(({ progress, today }) =>
        listUnlockedUnits(progress, today).map(({ id }) => id),
      );
      unitIds
        .slice(1)
        .forEach((ids, index) => expect(ids).toEqual(expect.arrayContaining(unitIds[index])));
    }));

  test('the log rebuilds the same progress', () =>
    assertProperty(async ({ app }) => {
      expect(await rebuildFromLog(app)).toEqual(app.progress);
    }));
});
