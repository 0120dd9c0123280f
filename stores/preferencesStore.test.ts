import { createFakeServices, TEST_USER } from '../tests/support/fakeServices';
import {
  failWrites,
  flushPromises,
  launchAccount,
  launchApp,
  launchGuest,
} from '../tests/support/storeHarness';

const USER_DOCUMENT = { uiLang: 'ja', nativeLang: 'vi', voice: 'male', theme: 'dark' };

test('the languages start from the device locale', async () => {
  const app = await launchGuest(
    createFakeServices({ locale: { getLanguageTags: () => ['ja-JP'] } }),
  );
  expect(app.preferences).toMatchObject({ uiLang: 'ja', nativeLang: 'ja' });
});

test('concurrent changes all survive a restart', async () => {
  const { services, preferences } = await launchGuest();
  await Promise.all([
    preferences.updatePreferences({ textSize: 'large' }),
    preferences.updatePreferences({ voice: 'male' }),
  ]);
  expect((await launchApp(services)).preferences).toMatchObject({
    textSize: 'large',
    voice: 'male',
  });
});

test('a change shows at once, and is reverted when its write fails', async () => {
  const app = await launchGuest();
  failWrites(app.services);
  const update = app.preferences.updatePreferences({ voice: 'male' });
  expect(app.preferences.voice).toBe('male');
  await expect(update).rejects.toThrow('Disk full');
  expect(app.preferences.voice).toBe('female');
});

test("the guest's preferences stay on the device", async () => {
  const app = await launchGuest();
  await app.preferences.updatePreferences({ voice: 'male' });
  await flushPromises();
  expect(app.services.userDocuments.documents.size).toBe(0);
});

test('only languages, voice and theme are copied to the users document', async () => {
  const app = await launchAccount();
  await app.preferences.updatePreferences({ ...USER_DOCUMENT, textSize: 'large' });
  await flushPromises();
  expect(await app.services.userDocuments.get(TEST_USER.uid)).toEqual(USER_DOCUMENT);
});

test('a change does not wait for its upload', async () => {
  const app = await launchAccount();
  app.services.userDocuments.set = () => new Promise(() => {});
  await expect(app.preferences.updatePreferences({ voice: 'male' })).resolves.toBeUndefined();
});

test('a failed upload is retried at the next launch', async () => {
  const { services, preferences } = await launchAccount();
  jest.spyOn(services.userDocuments, 'set').mockRejectedValueOnce(new Error('Offline'));
  await preferences.updatePreferences(USER_DOCUMENT);
  await flushPromises();
  await launchApp(services);
  await flushPromises();
  expect(await services.userDocuments.get(TEST_USER.uid)).toEqual(USER_DOCUMENT);
});

test('a new phone preselects the users document', async () => {
  const services = createFakeServices();
  await services.userDocuments.set(TEST_USER.uid, USER_DOCUMENT);
  const app = await launchAccount(services);
  await flushPromises();
  expect(app.preferences).toMatchObject(USER_DOCUMENT);
});

test("a late download does not replace the learner's choice", async () => {
  const services = createFakeServices();
  const download = Promise.withResolvers();
  services.userDocuments.get = () => download.promise;
  const app = await launchAccount(services);
  await app.preferences.updatePreferences({ nativeLang: 'ko' });
  download.resolve(USER_DOCUMENT);
  await flushPromises();
  expect(app.preferences.nativeLang).toBe('ko');
});
