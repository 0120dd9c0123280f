import { ApiError } from '../../services/ApiError';
import { routeFirebase } from './firebaseRoutes';
import { test } from './harness';

async function pressButton(app, name: string) {
  await app.page.getByRole('button', { name }).last().click();
}

async function setBillingMode(app, mode: string) {
  await app.page.getByLabel('Open dev menu').dispatchEvent('click');
  await pressButton(app, mode);
  await app.page.getByRole('button', { name: 'Close' }).last().dispatchEvent('click');
}

async function openGuestPaywall(app) {
  await routeFirebase(app.page, app.services);
  await app.open();
  await app.press('common.settings');
  await pressButton(app, 'Ttobak Plus');
}

async function signIn(app) {
  await app.press('signIn.google');
  await pressButton(app, 'Test Learner 1');
  await app.page.getByText(app.t('signIn.done')).waitFor();
}

test('settings of a guest', async ({ app }) => {
  await app.open();
  await app.press('common.settings');
  await app.capture('settings');
  for (const name of ['nativeLang', 'voice', 'theme']) {
    await app.press(`settings.${name}.title`);
    await app.capture(`settings-sheet-${name}`);
    await app.press('common.close');
  }
  await app.press('settings.reminder.title', 'switch');
  await app.press('settings.reminder.time');
  await app.capture('settings-sheet-reminder');
  await app.press('common.close');
  await app.page
    .getByText(app.t('settings.textSize.title'))
    .evaluate((element) => element.scrollIntoView({ block: 'center' }));
  await app.capture('settings-middle');
  await app.scrollBy(3000);
  await app.capture('settings-bottom');
  await app.press('settings.deleteData.action');
  await app.capture('settings-delete-data');
  await app.press('common.cancel');
  for (const name of ['privacy', 'terms', 'licences']) {
    await app.press(`settings.legal.${name}`);
    await app.capture(`legal-${name}`);
    await app.press('common.back');
  }
});

test('paywall before a purchase', async ({ app }) => {
  await openGuestPaywall(app);
  await app.capture('paywall-guest');
  await setBillingMode(app, 'Unavailable');
  await signIn(app);
  await app.capture('paywall-signed-in');
  await app.press('paywall.signedIn.open');
  await app.capture('paywall-unavailable');
  await setBillingMode(app, 'Success');
  await app.press('common.retry');
  await app.capture('paywall-plans');
  await app.press('paywall.restore');
  await app.capture('paywall-nothing-to-restore');
  for (const mode of ['Cancel', 'Failure', 'Pending']) {
    await setBillingMode(app, mode);
    await pressButton(app, '$29.99');
    await app.capture(`paywall-${mode.toLowerCase()}`);
  }
  await app.page.context().setOffline(true);
  await app.capture('paywall-offline');
});

test('paywall and settings of a subscriber', async ({ app }) => {
  const { api } = app.services;
  const { verifyPurchase } = api;
  await openGuestPaywall(app);
  await signIn(app);
  await app.press('paywall.signedIn.open');
  api.verifyPurchase = () => Promise.reject(new ApiError('alreadyExists'));
  await pressButton(app, '$29.99');
  await app.capture('paywall-bound-to-another-account');
  api.verifyPurchase = verifyPurchase;
  await app.press('paywall.restore');
  await app.capture('paywall-restored');

  await app.press('common.back');
  await app.press('common.settings');
  await app.press('settings.theme.title');
  await app.press('settings.theme.names.green', 'radio');
  await app.press('common.close');
  await app.scrollBy(-3000);
  await app.capture('settings-plus');
  await pressButton(app, 'Ttobak Plus');
  await app.capture('paywall-active');
  await app.press('common.back');

  const deletion = Promise.withResolvers();
  api.deleteAccount = () => deletion.promise;
  await app.press('settings.deleteAccount.action');
  await app.capture('settings-delete-account');
  await app.press('settings.deleteAccount.confirm');
  await app.capture('settings-delete-account-busy');
  deletion.reject(new ApiError('unavailable'));
  await app.capture('settings-delete-account-failed');
});

test('paywall while the store is loading', async ({ app }) => {
  await openGuestPaywall(app);
  await setBillingMode(app, 'Unresponsive');
  await signIn(app);
  await app.press('paywall.signedIn.open');
  await app.capture('paywall-loading');
});

test('settings with notifications denied', async ({ app }) => {
  await app.open({ notifications: 'denied' });
  await app.press('common.settings');
  await app.press('settings.reminder.title', 'switch');
  await app.page.getByText(app.t('settings.reminder.denied')).scrollIntoViewIfNeeded();
  await app.capture('settings-notifications-denied');
});
