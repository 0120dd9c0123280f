import { screen } from '@testing-library/react-native';
import { Linking, Platform } from 'react-native';

import { THEMES } from '../../constants/colors';
import { ApiError } from '../../services/ApiError';
import {
  advanceTime,
  pressControl,
  renderApp,
  setAppActive,
  setOnline,
} from '../../tests/support/renderApp';

async function openSignedInSettings() {
  const services = await renderApp({ isSignedIn: true });
  await pressControl('Settings');
  return services;
}

async function openPaywall(billingMode = 'success') {
  const services = await openSignedInSettings();
  services.billing.setMode(billingMode);
  await pressControl(/Ttobak Plus/);
  return services;
}

test('a guest signs in first and is led back to the plans', async () => {
  await renderApp();
  await pressControl('Settings');
  await pressControl(/Ttobak Plus/);
  expect(screen.getByText('Sign in to get Plus')).toBeOnTheScreen();

  await pressControl('Continue with Google');
  await pressControl('Continue to Plus');

  expect(screen.getByRole('button', { name: /^Subscribe/ })).toBeEnabled();
});

describe('plans', () => {
  test("show the store's prices, with the yearly plan selected", async () => {
    await openPaywall();
    expect(screen.getByRole('radio', { name: /\$29\.99 a year/ })).toBeChecked();
    expect(screen.getByRole('radio', { name: /\$3\.99 a month/ })).not.toBeChecked();
  });

  test('are loading until an unresponsive store times out', async () => {
    const services = await openSignedInSettings();
    jest.spyOn(services.billing, 'getStatus').mockReturnValue(Promise.withResolvers().promise);
    await pressControl(/Ttobak Plus/);
    expect(screen.getByText('Getting prices from the store…')).toBeOnTheScreen();
    await advanceTime(20_000);
    expect(screen.getByText("Plus isn't available right now")).toBeOnTheScreen();
  });

  test('load on Retry after billing was unavailable', async () => {
    const services = await openPaywall('unavailable');
    services.billing.setMode('success');
    await pressControl('Retry');
    expect(screen.getByText('$29.99 a year')).toBeOnTheScreen();
  });

  test('cannot be bought offline', async () => {
    await setOnline(await openPaywall(), false);
    expect(screen.getByText('Subscribing needs a connection')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /^Subscribe/ })).not.toBeOnTheScreen();
  });
});

describe('a purchase', () => {
  test('activates the selected plan and shows its expiry', async () => {
    await openPaywall();
    await pressControl(/Monthly/, 'radio');
    await pressControl('Subscribe for $3.99 a month');
    expect(screen.getByText('Monthly')).toBeOnTheScreen();
    expect(screen.getByText('Paid until February 3, 2027')).toBeOnTheScreen();
  });

  test('disables both buttons while the store responds', async () => {
    const services = await openPaywall();
    jest.spyOn(services.billing, 'purchase').mockReturnValue(Promise.withResolvers().promise);
    await pressControl(/^Subscribe/);
    expect(screen.getByRole('button', { name: /^Subscribe/ })).toBeDisabled();
    expect(screen.getByRole('button', { name: 'Restore purchase' })).toBeDisabled();
  });

  test.each([
    ['pending', 'Your purchase is pending'],
    ['cancel', 'Purchase cancelled'],
    ['failure', "We couldn't complete that"],
  ])('in billing mode %s shows "%s" and grants nothing', async (billingMode, expectedMessage) => {
    await openPaywall(billingMode);
    await pressControl(/^Subscribe/);
    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
    expect(screen.queryByText('Active')).not.toBeOnTheScreen();
  });

  test('that is bound to another account says so', async () => {
    const services = await openPaywall();
    jest.spyOn(services.api, 'verifyPurchase').mockRejectedValue(new ApiError('alreadyExists'));
    await pressControl(/^Subscribe/);
    expect(screen.getByText('This purchase belongs to another account')).toBeOnTheScreen();
  });
});

describe('Restore purchase', () => {
  test('activates an earlier purchase', async () => {
    const services = await openPaywall();
    await services.billing.purchase('ttobak_plus_yearly');
    await pressControl('Restore purchase');
    expect(screen.getByText('Your purchase was restored')).toBeOnTheScreen();
    expect(screen.getByText('Active')).toBeOnTheScreen();
  });

  test('says when there is none', async () => {
    await openPaywall();
    await pressControl('Restore purchase');
    expect(screen.getByText('Nothing to restore')).toBeOnTheScreen();
  });
});

test("Manage subscription opens the platform's store", async () => {
  const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
  const expectedHost = Platform.select({ ios: 'apps.apple.com', android: 'play.google.com' });
  await openPaywall();
  await pressControl(/^Subscribe/);
  await pressControl('Manage subscription');
  expect(openUrl).toHaveBeenCalledWith(expect.stringContaining(expectedHost));
});

describe('a Plus theme', () => {
  async function subscribeAndSelectGreen() {
    const services = await openPaywall();
    await pressControl(/^Subscribe/);
    await pressControl('Back');
    await pressControl(/Theme/);
    await pressControl('Green', 'radio');
    return services;
  }

  test('opens the paywall without a subscription', async () => {
    await openSignedInSettings();
    await pressControl(/Theme/);
    await pressControl('Green, needs Ttobak Plus', 'radio');
    expect(screen.getByRole('button', { name: /^Subscribe/ })).toBeOnTheScreen();
  });

  test('applies for a subscriber', async () => {
    await subscribeAndSelectGreen();
    await pressControl('Close');
    expect(screen.getByText('Settings')).toHaveStyle({ color: THEMES.green.colors.onSurface });
  });

  test('is replaced by the automatic theme when the subscription expires', async () => {
    const services = await subscribeAndSelectGreen();
    await setOnline(services, false);
    await setAppActive(services, false);
    services.clock.setNow(new Date(2027, 1, 4));
    await setAppActive(services, true);
    expect(screen.getByRole('radio', { name: 'Automatic' })).toBeChecked();
  });
});
