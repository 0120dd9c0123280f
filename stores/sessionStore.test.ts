import { createFakeServices, TEST_USER } from '../tests/support/fakeServices';
import {
  flushPromises,
  launchAccount,
  launchApp,
  launchGuest,
  recordAttempt,
} from '../tests/support/storeHarness';

const OTHER_USER = { uid: 'test-user-2', email: null, displayName: null };

describe('launch', () => {
  test('a fresh install is signed out', async () => {
    expect((await launchApp()).session).toMatchObject({ status: 'signedOut', stores: null });
  });

  test('leftover recordings are deleted', async () => {
    const services = createFakeServices();
    services.recorder.files.add('leftover.m4a');
    await launchApp(services);
    expect(services.recorder.files.size).toBe(0);
  });

  test('the guest session and the install id survive a restart', async () => {
    const { services, session } = await launchGuest();
    expect((await launchApp(services)).session).toMatchObject({
      status: 'active',
      user: null,
      installId: session.installId,
    });
  });

  test('a sign-in survives a restart while the server never answers', async () => {
    const services = createFakeServices();
    services.userDocuments.get = () => new Promise(() => {});
    await launchAccount(services);
    services.network.setState({ isOnline: false });
    expect((await launchApp(services)).session).toMatchObject({
      status: 'active',
      user: TEST_USER,
    });
  });

  test('a failed read can be retried, and loses nothing', async () => {
    const guest = await launchGuest();
    await recordAttempt(guest);
    jest.spyOn(guest.services.storage, 'getItem').mockRejectedValueOnce(new Error('I/O error'));
    const app = await launchApp(guest.services);
    expect(app.session.status).toBe('failed');
    await app.session.restoreSession();
    expect(app.progress.xp).toBe(9);
  });
});

describe('sign-in', () => {
  test('cancelling keeps the guest session', async () => {
    const app = await launchGuest();
    const { storesKey } = app.session;
    app.services.auth.nextSignInResult = null;
    await expect(app.session.signInWithGoogle()).resolves.toBe('cancelled');
    expect(app.session.storesKey).toBe(storesKey);
  });

  test('a refusal rejects and stays signed out', async () => {
    const app = await launchApp();
    app.services.auth.nextSignInResult = new Error('Refused');
    await expect(app.session.signInWithGoogle()).rejects.toThrow('Refused');
    expect(app.session.status).toBe('signedOut');
  });

  test('a second account sees nothing of the first', async () => {
    const app = await launchAccount();
    await app.preferences.updatePreferences({ voice: 'male' });
    await app.session.signOut();
    app.services.auth.nextSignInResult = OTHER_USER;
    await app.session.signInWithGoogle();
    expect(app.progress.startDate).toBeNull();
    expect(app.preferences.voice).toBe('female');
  });
});

describe.each(['signOut', 'deleteData', 'deleteAccount'])('%s', (action) => {
  test('drops a score that arrives afterwards', async () => {
    const { services, session, progressState } = await launchAccount();
    await session[action]();
    await flushPromises();
    const itemsBefore = new Map(services.storage.items);
    await expect(recordAttempt({ progressState })).resolves.toMatchObject({ xp: 0 });
    expect(services.storage.items).toEqual(itemsBefore);
  });

  test('cancels the reminders', async () => {
    const { services, session } = await launchAccount();
    services.notifications.reminders = [{ date: new Date(), title: 'Title', body: 'Body' }];
    await session[action]();
    expect(services.notifications.reminders).toEqual([]);
  });

  test('changes the stores key', async () => {
    const app = await launchAccount();
    const { storesKey } = app.session;
    await app.session[action]();
    expect(app.session.storesKey).not.toBe(storesKey);
  });
});

test.each([
  ['the guest', launchGuest],
  ['an account', launchAccount],
])('%s stays signed out after a restart', async (_, launch) => {
  const { services, session } = await launch();
  await session.signOut();
  expect((await launchApp(services)).session.status).toBe('signedOut');
});

describe('deleting data', () => {
  test('wipes records, backups and audio, and returns to onboarding', async () => {
    const app = await launchGuest();
    const { storage, recorder, audioCache } = app.services;
    await recordAttempt(app);
    storage.items.set('ttobak/profiles/guest/backup/aggregates/1', '{');
    await recorder.start();
    await audioCache.set('물', 'female');
    await app.session.deleteData();
    expect([...storage.items.keys(), ...recorder.files, ...audioCache.files]).toEqual([
      'ttobak/device',
    ]);
    expect(app.progress.startDate).toBeNull();
  });

  test('also wipes an attempt that is still being written', async () => {
    const app = await launchGuest();
    await Promise.all([recordAttempt(app), app.session.deleteData()]);
    expect([...app.services.storage.items.keys()]).toEqual(['ttobak/device']);
  });

  test('keeps a profile whose uid starts with the same characters', async () => {
    const services = createFakeServices();
    services.auth.nextSignInResult = OTHER_USER;
    const other = await launchAccount(services);
    await recordAttempt(other);
    await other.session.signOut();
    services.auth.nextSignInResult = TEST_USER;
    await (await launchAccount(services)).session.deleteData();
    services.auth.currentUser = OTHER_USER;
    expect((await launchApp(services)).progress.xp).toBe(9);
  });

  test('deletes the users document', async () => {
    const app = await launchAccount();
    await app.preferences.updatePreferences({ voice: 'male' });
    await flushPromises();
    await app.session.deleteData();
    await flushPromises();
    expect(app.services.userDocuments.documents.size).toBe(0);
  });

  test('offline, deletes the users document at the next launch', async () => {
    const app = await launchAccount();
    const { userDocuments } = app.services;
    await app.preferences.updatePreferences({ voice: 'male' });
    await flushPromises();
    jest.spyOn(userDocuments, 'delete').mockRejectedValueOnce(new Error('Offline'));
    await app.session.deleteData();
    await flushPromises();
    expect(userDocuments.documents.size).toBe(1);
    await launchApp(app.services);
    await flushPromises();
    expect(userDocuments.documents.size).toBe(0);
  });

  test('after a failure the profile can still be used', async () => {
    const app = await launchGuest();
    jest.spyOn(app.services.storage, 'multiRemove').mockRejectedValueOnce(new Error('I/O error'));
    await expect(app.session.deleteData()).rejects.toThrow('I/O error');
    await recordAttempt(app);
    expect(app.progress.xp).toBe(9);
  });
});

describe('deleting the account', () => {
  test('wipes the profile and signs out', async () => {
    const app = await launchAccount();
    await app.session.deleteAccount();
    expect([...app.services.storage.items.keys()]).toEqual(['ttobak/device']);
    expect(app.session.status).toBe('signedOut');
    expect(app.services.auth.currentUser).toBeNull();
  });

  test('wipes the profile although the audio cache cannot be cleared', async () => {
    const app = await launchAccount();
    jest.spyOn(app.services.audioCache, 'clear').mockRejectedValue(new Error('I/O error'));
    await expect(app.session.deleteAccount()).rejects.toThrow('I/O error');
    expect([...app.services.storage.items.keys()]).toEqual(['ttobak/device']);
  });

  test('deletes nothing when the server fails', async () => {
    const app = await launchAccount();
    await recordAttempt(app);
    jest.spyOn(app.services.api, 'deleteAccount').mockRejectedValue(new Error('Unavailable'));
    await expect(app.session.deleteAccount()).rejects.toThrow('Unavailable');
    expect((await launchApp(app.services)).progress.xp).toBe(9);
  });
});
