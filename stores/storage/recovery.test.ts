import { range } from 'es-toolkit';

import { createAttemptScore } from '../../tests/support/fakeServices';
import { createItem } from '../../tests/support/progressBuilders';
import {
  failWrites,
  launchApp,
  launchGuest,
  moveClock,
  recordAttempt,
} from '../../tests/support/storeHarness';

const PREFIX = 'ttobak/profiles/guest/';

/** Has one attempt on 4 January and one on 5 January. */
async function launchTwoDayGuest() {
  const app = await launchGuest();
  await app.preferences.updatePreferences({ voice: 'male' });
  await recordAttempt(app);
  await moveClock(app, '2027-01-05');
  await recordAttempt(app);
  return app;
}

async function countLoggedAttempts({ progressState }) {
  const attemptsByDay = await Promise.all(
    ['2027-01-04', '2027-01-05', '2027-01-06'].map(progressState.loadAttempts),
  );
  return attemptsByDay.flat().length;
}

// The first attempt of a date takes six writes, and the fifth one logs it.
describe.each([
  [0, 2],
  [1, 2],
  [2, 2],
  [3, 2],
  [4, 2],
  [5, 3],
])('saving an attempt fails after %i writes', (successCount, expectedCount) => {
  async function failAttempt() {
    const app = await launchTwoDayGuest();
    app.services.clock.setNow(new Date('2027-01-06T12:00'));
    const restoreWrites = failWrites(app.services, successCount);
    await expect(recordAttempt(app)).rejects.toThrow('Disk full');
    restoreWrites();
    return app;
  }

  test('a restart days later counts exactly the logged attempts', async () => {
    const { services } = await failAttempt();
    services.clock.setNow(new Date('2027-01-09T12:00'));
    const app = await launchApp(services);
    expect(app.progress).toMatchObject({ attemptCount: expectedCount, xp: expectedCount * 9 });
    expect(await countLoggedAttempts(app)).toBe(expectedCount);
  });

  test('the next attempt is saved without a restart', async () => {
    const app = await failAttempt();
    await recordAttempt(app);
    expect((await launchApp(app.services)).progress.attemptCount).toBe(expectedCount + 1);
    expect(await countLoggedAttempts(app)).toBe(expectedCount + 1);
  });
});

describe.each([
  ['truncated JSON', '{"version":1,"da'],
  ['an empty string', ''],
  ['invalid data', '{"version":1,"data":{"xp":"many"}}'],
  ['an unknown version', '{"version":99,"data":[]}'],
])('a key that holds %s', (_, corruptValue) => {
  const NAMES = ['aggregates', 'previousAggregates', 'log/2027-01-05/0', 'preferences'];

  async function launchCorrupted(name) {
    const original = await launchTwoDayGuest();
    original.services.storage.items.set(PREFIX + name, corruptValue);
    return { original, app: await launchApp(original.services) };
  }

  test.each(NAMES)('at %s loses nothing else', async (name) => {
    const { original, app } = await launchCorrupted(name);
    expect(app.progress).toEqual(original.progress);
    expect(app.preferences.voice).toBe(name === 'preferences' ? 'female' : 'male');
    expect(await countLoggedAttempts(app)).toBe(name.startsWith('log/') ? 1 : 2);
  });

  test.each(NAMES)('at %s is backed up once before it is overwritten', async (name) => {
    const { app } = await launchCorrupted(name);
    await recordAttempt(app);
    await moveClock(app, '2027-01-06');
    await app.preferences.updatePreferences({ theme: 'dark' });
    const keys = [...app.services.storage.items]
      .filter(([, value]) => value === corruptValue)
      .map(([key]) => key);
    expect(keys).toEqual([expect.stringContaining(`${PREFIX}backup/${name}/`)]);
  });
});

test('a corrupt device record loses no progress', async () => {
  const original = await launchTwoDayGuest();
  original.services.storage.items.set('ttobak/device', '{');
  const app = await launchApp(original.services);
  await app.session.continueAsGuest();
  expect(app.progress).toEqual(original.progress);
});

test('an invalid event is rejected before it can corrupt the log', async () => {
  const app = await launchTwoDayGuest();
  const result = { game: 'speed', score: NaN, passedCount: 0 };
  await expect(app.progressState.recordGameResult(result)).rejects.toThrow('score');
  expect(await countLoggedAttempts(await launchApp(app.services))).toBe(2);
});

test('an attempt is read back with every phoneme field', async () => {
  const { services, progressState } = await launchGuest();
  const score = createAttemptScore('딸');
  Object.assign(score.phonemes[0], {
    errorType: 'substitution',
    recognizedJamo: 'ㄷ',
    voiceOnsetTimeMs: 62,
  });
  await progressState.recordAttempt(createItem('딸'), score, { kind: 'free' });
  const [attempt] = await (await launchApp(services)).progressState.loadAttempts('2027-01-04');
  expect(attempt.phonemes).toEqual(score.phonemes);
});

test('120 of the longest attempts in one day keep every value under 500 kB', async () => {
  const app = await launchGuest();
  await Promise.all(range(120).map(() => recordAttempt(app, '쫄깃쫄깃한 '.repeat(6).trim())));
  const sizes = [...app.services.storage.items.values()].map((value) => Buffer.byteLength(value));
  expect(Math.max(...sizes)).toBeLessThan(500_000);
  expect(await countLoggedAttempts(await launchApp(app.services))).toBe(120);
});
