import { TEST_USER } from '../../tests/support/fakeServices';
import {
  failWrites,
  launchAccount,
  launchApp,
  launchGuest,
  moveClock,
  recordAttempt,
} from '../../tests/support/storeHarness';

const OTHER_USER = { uid: 'test-user-2', email: null, displayName: null };
const ACCOUNT_LOG_KEY = `ttobak/profiles/${TEST_USER.uid}/log/2027-01-04/0`;
/** The device record, the guest's three keys, then the device record again. */
const COMMIT_WRITE_COUNT = 5;

async function launchPractisedGuest() {
  const app = await launchGuest();
  await recordAttempt(app);
  return app;
}

async function failSignIn(app, successCount = COMMIT_WRITE_COUNT - 1) {
  const restoreWrites = failWrites(app.services, successCount);
  await expect(app.session.signInWithGoogle()).rejects.toThrow('Disk full');
  restoreWrites();
}

async function switchToGuest(app) {
  await app.session.signOut();
  await app.session.continueAsGuest();
}

test("a new account receives the guest's progress", async () => {
  const app = await launchPractisedGuest();
  const guestProgress = app.progress;
  await app.session.signInWithGoogle();
  expect(app.progress).toEqual(guestProgress);
});

test('the guest starts afresh after a transfer', async () => {
  const app = await launchPractisedGuest();
  await app.session.signInWithGoogle();
  await switchToGuest(app);
  expect(app.progress.startDate).toBeNull();
});

test("an account that was only onboarded is replaced by the guest's progress", async () => {
  const app = await launchAccount();
  await switchToGuest(app);
  await moveClock(app, '2027-01-05');
  await recordAttempt(app);
  await app.session.signInWithGoogle();
  expect(app.progress).toMatchObject({ xp: 9, startDate: '2027-01-05' });
  expect(app.services.storage.items.has(ACCOUNT_LOG_KEY)).toBe(false);
});

test('an account with progress and the guest keep their own', async () => {
  const app = await launchAccount();
  await app.progressState.recordGameResult({ game: 'ar', score: 100, passedCount: 1 });
  await switchToGuest(app);
  await recordAttempt(app);
  await app.session.signInWithGoogle();
  expect(app.progress.xp).toBe(5);
  await switchToGuest(app);
  expect(app.progress.xp).toBe(9);
});

test('an account with an unreadable log is not replaced', async () => {
  const app = await launchPractisedGuest();
  app.services.storage.items.set(ACCOUNT_LOG_KEY, '{');
  await app.session.signInWithGoogle();
  expect(app.services.storage.items.get(ACCOUNT_LOG_KEY)).toBe('{');
});

describe('a transfer that fails before its commit', () => {
  test.each([0, 1, 2, 3, 4])('after %i writes completes at the next sign-in', async (count) => {
    const app = await launchPractisedGuest();
    const guestProgress = app.progress;
    await failSignIn(app, count);
    await app.session.signInWithGoogle();
    expect(app.progress).toEqual(guestProgress);
    expect(await app.progressState.loadAttempts('2027-01-04')).toHaveLength(1);
  });

  test('leaves nothing to its account when the guest moves to another one', async () => {
    const app = await launchPractisedGuest();
    await failSignIn(app);
    app.services.auth.nextSignInResult = OTHER_USER;
    await app.session.signInWithGoogle();
    app.services.auth.currentUser = TEST_USER;
    expect((await launchApp(app.services)).progress.startDate).toBeNull();
  });

  test('leaves nothing to its account when the guest signs out', async () => {
    const app = await launchPractisedGuest();
    await failSignIn(app);
    await app.session.signOut();
    await app.session.signInWithGoogle();
    expect(app.progress.startDate).toBeNull();
  });

  test("leaves no copy once the guest's data is deleted", async () => {
    const app = await launchPractisedGuest();
    await failSignIn(app);
    await app.session.deleteData();
    expect([...app.services.storage.items.keys()]).toEqual(['ttobak/device']);
  });
});

describe("a transfer that cannot delete the guest's keys", () => {
  async function signInWithFailedDeletion() {
    const app = await launchPractisedGuest();
    jest
      .spyOn(app.services.storage, 'multiRemove')
      .mockResolvedValueOnce()
      .mockResolvedValueOnce()
      .mockRejectedValueOnce(new Error('I/O error'));
    await app.session.signInWithGoogle();
    expect(app.services.storage.items.has('ttobak/profiles/guest/aggregates')).toBe(true);
    return app;
  }

  test('still opens the account', async () => {
    const app = await signInWithFailedDeletion();
    expect(app.session.user).toEqual(TEST_USER);
    expect(app.progress.xp).toBe(9);
  });

  test('shows nothing to the next guest', async () => {
    const app = await signInWithFailedDeletion();
    await switchToGuest(app);
    expect(app.progress.startDate).toBeNull();
  });
});
