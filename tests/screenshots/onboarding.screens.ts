import { test } from './harness';

async function chooseTestLogin(app, name: string) {
  await app.press('signIn.google');
  await app.page.getByRole('button', { name }).click();
}

test('sign-in', async ({ app }) => {
  await app.open({ fixture: 'none' });
  await app.capture('sign-in');
  await app.press('settings.legal.privacy');
  await app.capture('sign-in-privacy');
  await app.press('common.close');
  await chooseTestLogin(app, 'Cancel sign-in');
  await app.capture('sign-in-cancelled');
  await chooseTestLogin(app, 'Refuse sign-in');
  await app.capture('sign-in-refused');
  await app.page.context().setOffline(true);
  await app.capture('sign-in-offline');
  await app.page.context().setOffline(false);
  await app.page.route(/accounts:signInWithIdp/, () => undefined);
  await chooseTestLogin(app, 'Test Learner 1');
  await app.capture('sign-in-busy');
});

test('onboarding with the microphone denied', async ({ app }) => {
  await app.open({ fixture: 'none', microphone: 'denied' });
  await app.press('signIn.guest');
  await app.capture('onboarding-language');
  await app.press('common.continue');
  await app.capture('onboarding-microphone');
  await app.press('common.continue');
  await app.capture('onboarding-microphone-denied');
});

test('onboarding with the microphone granted', async ({ app }) => {
  await app.open({ fixture: 'none' });
  await app.press('signIn.guest');
  await app.press('common.continue');
  await app.capture('onboarding-microphone-granted');
});
