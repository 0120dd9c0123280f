import { createFakeServices, TEST_USER } from '../../tests/support/fakeServices';
import { launchApp } from '../../tests/support/storeHarness';
// A synthetic profile in format version 1. Never regenerate it: every later version must open it.
import storedItems from './fixtures/formatVersion1.json';

const PREFIX = `ttobak/profiles/${TEST_USER.uid}/`;

function getStoredData(key) {
  return JSON.parse(storedItems[key]).data;
}

async function launchFixture(removedNames = []) {
  const services = createFakeServices();
  services.auth.currentUser = TEST_USER;
  services.clock.setNow(new Date('2027-02-03T13:00'));
  for (const [key, value] of Object.entries(storedItems)) services.storage.items.set(key, value);
  await services.storage.multiRemove(removedNames.map((name) => PREFIX + name));
  return launchApp(services);
}

test('the device record opens', async () => {
  expect((await launchFixture()).session.installId).toBe(getStoredData('ttobak/device').installId);
});

test('the preferences open', async () => {
  expect((await launchFixture()).preferences).toMatchObject(
    getStoredData(`${PREFIX}preferences`).preferences,
  );
});

test('the entitlement opens', async () => {
  expect((await launchFixture()).entitlement.isPlus).toBe(true);
});

test('the aggregates open', async () => {
  expect((await launchFixture()).progress).toMatchObject(
    getStoredData(`${PREFIX}aggregates`).progress,
  );
});

test('the attempts open', async () => {
  const { loadAttempts } = (await launchFixture()).progressState;
  expect(await loadAttempts('2027-01-04')).toHaveLength(6);
  expect((await loadAttempts('2027-02-03')).at(-1).phonemes[0]).toMatchObject({
    jamo: 'ㄸ',
    position: 'initial',
    patternTags: ['tense'],
    syllableIndex: 0,
    errorType: 'substitution',
    recognizedJamo: 'ㄷ',
    voiceOnsetTimeMs: 62,
  });
});

test('the log can be replayed', async () => {
  const { xp, attemptCount, streak, gameRecords } = getStoredData(`${PREFIX}aggregates`).progress;
  const app = await launchFixture(['aggregates', 'previousAggregates']);
  expect(app.progress).toMatchObject({ xp, attemptCount, streak, gameRecords });
});
