import { act, screen } from '@testing-library/react-native';
import { BackHandler } from 'react-native';

import { createFakeServices, TEST_USER } from '../support/fakeServices';
import {
  pressControl,
  renderApp,
  setAppActive,
  setOnline,
  submitSearch,
} from '../support/renderApp';

function renderFreshInstall() {
  const services = createFakeServices();
  services.permissions.statuses.microphone = 'undetermined';
  return renderApp({ services, fixture: 'none' });
}

async function openMicrophoneStep() {
  const services = await renderFreshInstall();
  await pressControl('Continue as guest');
  await pressControl(/Tiếng Việt/, 'radio');
  await pressControl('Continue');
  return services;
}

async function denyMicrophone() {
  const services = await openMicrophoneStep();
  services.permissions.answers.microphone = 'denied';
  await pressControl('Continue');
  return services;
}

test('check 1: a new guest who picks Vietnamese and grants the microphone starts on Day 1', async () => {
  const services = await openMicrophoneStep();

  await pressControl('Continue');

  expect(services.permissions.statuses.microphone).toBe('granted');
  expect(screen.getByRole('button', { name: /Day 1/ })).toBeEnabled();
  expect(screen.getByLabelText('Level 1, Seedling, 0 XP, streak 0')).toBeOnTheScreen();
  expect(screen.getByText(/^Practise 20 more sentences/)).toBeOnTheScreen();
});

describe('sign-in', () => {
  test('says that progress stays on the device', async () => {
    await renderFreshInstall();
    expect(screen.getByText(/Progress stays on this device/)).toBeOnTheScreen();
  });

  test.each([
    ['Privacy policy', 'Recordings and practice text'],
    ['Terms of use', 'Fair use'],
  ])('opens "%s" without a profile', async (link, expectedHeading) => {
    await renderFreshInstall();
    await pressControl(link);
    expect(screen.getByRole('heading', { name: expectedHeading })).toBeOnTheScreen();
  });

  test('disables both buttons while Google responds', async () => {
    const services = await renderFreshInstall();
    jest.spyOn(services.auth, 'signInWithGoogle').mockReturnValue(Promise.withResolvers().promise);
    await pressControl('Continue with Google');
    expect(screen.getByRole('button', { name: 'Signing in…' })).toBeDisabled();
    expect(screen.getByRole('button', { name: 'Continue as guest' })).toBeDisabled();
  });

  test.each([
    ['cancelled', null, 'Sign-in was cancelled'],
    ['refused', new Error('Refused'), "We couldn't sign you in"],
  ])('stays open with a message when %s', async (_outcome, signInResult, expectedMessage) => {
    const services = await renderFreshInstall();
    services.auth.nextSignInResult = signInResult;
    await pressControl('Continue with Google');
    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Continue with Google' })).toBeEnabled();
  });

  test('offers only guest mode offline', async () => {
    await setOnline(await renderFreshInstall(), false);
    expect(screen.queryByText('Continue with Google')).not.toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Continue as guest' })).toBeEnabled();
  });

  test("preselects the account's native language on a new phone", async () => {
    const services = await renderFreshInstall();
    await services.userDocuments.set(TEST_USER.uid, {
      uiLang: 'en',
      nativeLang: 'ja',
      voice: 'male',
      theme: 'dark',
    });
    await pressControl('Continue with Google');
    expect(screen.getByRole('radio', { name: /日本語/ })).toBeChecked();
  });
});

describe('onboarding', () => {
  test('sets the tip language and leaves the interface language', async () => {
    await openMicrophoneStep();
    await pressControl('Continue');
    await pressControl('Settings');
    expect(screen.getByRole('button', { name: /Tip language/ })).toHaveTextContent(/Tiếng Việt/);
    expect(screen.getByRole('button', { name: /App language/ })).toHaveTextContent(/English/);
  });

  test('says where recordings go before requesting the microphone', async () => {
    const services = await openMicrophoneStep();
    expect(screen.getByText(/Recordings go to a cloud speech service/)).toBeOnTheScreen();
    expect(screen.getByText('Never kept')).toBeOnTheScreen();
    expect(services.permissions.statuses.microphone).toBe('undetermined');
  });

  test('the hardware back button returns to the selected language', async () => {
    const addListener = jest.spyOn(BackHandler, 'addEventListener');
    await openMicrophoneStep();
    const [, handleBackPress] = addListener.mock.lastCall;
    await act(() => handleBackPress());
    expect(screen.getByRole('radio', { name: /Tiếng Việt/ })).toBeChecked();
    expect(screen.queryByText('Never kept')).not.toBeOnTheScreen();
  });
});

describe('a denied microphone', () => {
  test('shows an explainer that opens Settings', async () => {
    const services = await denyMicrophone();
    await pressControl('Settings');
    expect(screen.getByText('The microphone is off')).toBeOnTheScreen();
    expect(services.permissions.openSettingsCount).toBe(1);
  });

  test('is checked again on returning from Settings', async () => {
    const services = await denyMicrophone();
    await setAppActive(services, false);
    services.permissions.statuses.microphone = 'granted';
    await setAppActive(services, true);
    await pressControl('Start practising');
    expect(screen.getByText('Seedling')).toBeOnTheScreen();
  });

  test('can be skipped, which leaves recording disabled', async () => {
    await denyMicrophone();
    await pressControl('Continue without the microphone');
    await submitSearch('사과');
    expect(screen.getByLabelText('Record')).toBeDisabled();
  });
});
