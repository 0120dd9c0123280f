import { screen } from '@testing-library/react-native';

import { ApiError } from '../../services/ApiError';
import { createAttemptScore, TEST_USER } from '../support/fakeServices';
import {
  advanceTime,
  pressControl,
  recordSpeech,
  renderApp,
  submitSearch,
} from '../support/renderApp';

const OTHER_USER = { uid: 'other-user', email: 'other@example.com', displayName: null };

/** Earns 9 XP and returns to Home. */
async function practiseText(text: string) {
  await submitSearch(text);
  await recordSpeech();
  await pressControl('Next');
}

async function signOut() {
  await pressControl('Settings');
  await pressControl(/Sign out/);
  await pressControl('Yes, sign out');
}

async function deleteData() {
  await pressControl('Settings');
  await pressControl(/Delete my data/);
  await pressControl('Delete everything');
}

async function deleteAccount() {
  await pressControl('Settings');
  await pressControl(/Delete account/);
  await pressControl('Delete permanently');
}

async function completeOnboarding() {
  await pressControl('Continue');
  await pressControl('Start practising');
}

/** Advances the fake timers past the toasts that precede this one. */
function findQueuedToast(message: string | RegExp) {
  return screen.findByText(message, {}, { timeout: 10_000, interval: 1000 });
}

function expectXp(xp: number) {
  expect(screen.getByText(`${xp} / 100 XP`)).toBeOnTheScreen();
}

test('check 12: Delete my data returns to Onboarding and leaves no audio file', async () => {
  const services = await renderApp();
  await practiseText('사과');
  services.recorder.files.add('interrupted.m4a');
  expect(services.audioCache.files.size).toBeGreaterThan(0);

  await deleteData();

  expect(screen.getByText("What's your native language?")).toBeOnTheScreen();
  expect(services.recorder.files.size).toBe(0);
  expect(services.audioCache.files.size).toBe(0);
  await completeOnboarding();
  expectXp(0);
});

describe('accounts', () => {
  test('a guest who signs in to a new account keeps the progress', async () => {
    await renderApp();
    await practiseText('사과');
    await pressControl('Settings');
    await pressControl('Continue with Google');
    expectXp(9);
  });

  test("a failed transfer of the guest's progress is reported and loses nothing", async () => {
    const services = await renderApp();
    await practiseText('사과');
    await pressControl('Settings');
    jest.spyOn(services.storage, 'setItem').mockRejectedValueOnce(new Error('Disk full'));
    await pressControl('Continue with Google');
    expect(await findQueuedToast("We couldn't sign you in")).toBeOnTheScreen();
    expectXp(9);
  });

  test("two accounts and the guest never see each other's data", async () => {
    const services = await renderApp({ fixture: 'none' });
    const profiles = [
      { user: null, text: '사과' },
      { user: TEST_USER, text: '포도' },
      { user: OTHER_USER, text: '딸기' },
    ];
    async function openProfile(user) {
      services.auth.nextSignInResult = user;
      await pressControl(user ? 'Continue with Google' : 'Continue as guest');
    }
    for (const { user, text } of profiles) {
      await openProfile(user);
      await completeOnboarding();
      await practiseText(text);
      await signOut();
    }

    for (const { user, text } of profiles) {
      await openProfile(user);
      expectXp(9);
      expect(screen.getByLabelText(/^Recent search/)).toHaveAccessibleName(
        `Recent search: ${text}`,
      );
      await signOut();
    }
  });

  test.each([
    ['sign-out', signOut, () => pressControl('Continue with Google')],
    ['deletion', deleteData, completeOnboarding],
  ])('a score that arrives after %s is dropped', async (_event, closeProfile, reopenProfile) => {
    const services = await renderApp({ isSignedIn: true });
    const response = Promise.withResolvers();
    const scoreAttempt = jest.spyOn(services.api, 'scoreAttempt').mockReturnValue(response.promise);
    await submitSearch('사과');
    await recordSpeech();
    await pressControl('Close');
    await closeProfile();
    await reopenProfile();
    const expectedItems = new Map(services.storage.items);

    response.resolve(createAttemptScore('사과'));
    await advanceTime(0);

    expect(scoreAttempt).toHaveBeenCalledTimes(1);
    expect(services.storage.items).toEqual(expectedItems);
    expectXp(0);
  });
});

describe('deletion', () => {
  test('cancelling the confirmation deletes nothing', async () => {
    await renderApp();
    await practiseText('사과');
    await pressControl('Settings');
    await pressControl(/Delete my data/);
    await pressControl('Cancel');
    await pressControl('Back');
    expectXp(9);
  });

  test('a storage failure is reported', async () => {
    const services = await renderApp();
    jest.spyOn(services.storage, 'multiRemove').mockRejectedValueOnce(new Error('I/O error'));
    await deleteData();
    expect(screen.getByText(/Some data couldn't be deleted/)).toBeOnTheScreen();
  });

  test('Delete account removes the account everywhere and opens Sign-in', async () => {
    const services = await renderApp({ isSignedIn: true });
    const deleteOnServer = jest.spyOn(services.api, 'deleteAccount');
    await deleteAccount();
    expect(deleteOnServer).toHaveBeenCalledTimes(1);
    expect(await services.storage.getAllKeys()).not.toContainEqual(
      expect.stringContaining(TEST_USER.uid),
    );
    expect(screen.getByText('Continue as guest')).toBeOnTheScreen();
  });

  test('Delete account blocks the other actions while the server responds', async () => {
    const services = await renderApp({ isSignedIn: true });
    jest.spyOn(services.api, 'deleteAccount').mockReturnValue(Promise.withResolvers().promise);
    await deleteAccount();
    expect(screen.getByRole('button', { name: /Delete account/ })).toBeBusy();
    expect(screen.getByRole('button', { name: /Sign out/ })).toBeDisabled();
  });

  test('Delete account keeps the progress when the server fails', async () => {
    const services = await renderApp({ isSignedIn: true });
    await practiseText('사과');
    jest.spyOn(services.api, 'deleteAccount').mockRejectedValue(new ApiError('unavailable'));
    await deleteAccount();
    expect(await findQueuedToast(/couldn't delete your account/)).toBeOnTheScreen();
    await pressControl('Back');
    expectXp(9);
  });
});
