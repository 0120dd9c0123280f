import { delay } from 'es-toolkit';
import * as Haptics from 'expo-haptics';
import * as Network from 'expo-network';
import * as Notifications from 'expo-notifications';
import { shareAsync } from 'expo-sharing';
import { AppState, Platform } from 'react-native';
import { captureRef } from 'react-native-view-shot';
import { createStore } from 'zustand/vanilla';

import { getStoreBillingModule } from '../modules/store-billing';
import { createAppState } from './appState';
import { createBilling } from './billing';
import { createClock } from './clock';
import { createHaptics } from './haptics';
import { createNetwork } from './network';
import { createNotifications } from './notifications';
import { shareViewAsImage } from './sharing';

jest.mock('expo-haptics');
jest.mock('expo-network');
jest.mock('expo-notifications', () => ({
  AndroidImportance: { DEFAULT: 5 },
  SchedulableTriggerInputTypes: { DATE: 'date' },
  cancelAllScheduledNotificationsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
}));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('react-native-view-shot', () => ({ captureRef: jest.fn() }));

beforeEach(() => jest.clearAllMocks());

describe('app state', () => {
  it('reports each change between active and not active once', () => {
    const listener = jest.fn();
    createAppState().subscribe(({ isActive }) => listener(isActive));
    const [, emitStatus] = AppState.addEventListener.mock.lastCall;

    ['inactive', 'background', 'active'].forEach((status) => emitStatus(status));

    expect(listener.mock.calls).toEqual([[false], [true]]);
  });
});

describe('network', () => {
  async function startNetwork(initialState) {
    Network.getNetworkStateAsync.mockResolvedValue(initialState);
    const appState = createStore(() => ({ isActive: false }));
    const network = createNetwork(appState);
    await delay(0);
    return { network, appState };
  }

  it.each([
    [{ isConnected: false }, false],
    [{ isConnected: true, isInternetReachable: false }, true],
    [{}, true],
  ])('reads %j as isOnline %s', async (state, isOnline) => {
    const { network } = await startNetwork(state);

    expect(network.getState()).toEqual({ isOnline });
  });

  it('follows system events', async () => {
    const { network } = await startNetwork({ isConnected: true });
    const [emitState] = Network.addNetworkStateListener.mock.lastCall;

    emitState({ isConnected: false });

    expect(network.getState()).toEqual({ isOnline: false });
  });

  it('reads the state again in the foreground', async () => {
    const { network, appState } = await startNetwork({ isConnected: false });
    Network.getNetworkStateAsync.mockResolvedValue({ isConnected: true });

    appState.setState({ isActive: true });
    await delay(0);

    expect(network.getState()).toEqual({ isOnline: true });
  });
});

describe('notifications', () => {
  const reminder = { date: new Date(2027, 0, 5, 19), title: 'Title', body: 'Body' };
  let scheduledRequests;

  beforeEach(() => {
    scheduledRequests = [];
    Notifications.cancelAllScheduledNotificationsAsync.mockImplementation(async () => {
      scheduledRequests = [];
    });
    Notifications.scheduleNotificationAsync.mockImplementation(async (request) => {
      scheduledRequests.push(request);
    });
  });

  it('schedules a reminder at its date', async () => {
    await createNotifications().replaceReminders([reminder]);

    expect(scheduledRequests).toMatchObject([
      { content: { title: 'Title', body: 'Body' }, trigger: { type: 'date', date: reminder.date } },
    ]);
  });

  it('keeps only the last of two overlapping replacements', async () => {
    const { replaceReminders } = createNotifications();

    await Promise.all([replaceReminders([reminder, reminder]), replaceReminders([])]);

    expect(scheduledRequests).toEqual([]);
  });

  it('creates a channel on Android only', async () => {
    await createNotifications().replaceReminders([reminder]);

    expect(Notifications.setNotificationChannelAsync).toHaveBeenCalledTimes(
      Platform.select({ ios: 0, android: 1 }),
    );
  });
});

describe('billing', () => {
  const purchase = {
    store: Platform.select({ ios: 'appStore', android: 'playStore' }),
    purchaseToken: 'token',
  };

  it('is unavailable in a build without the native module', async () => {
    expect(await createBilling(getStoreBillingModule()).getStatus()).toEqual({
      isAvailable: false,
    });
  });

  it('rejects a purchase without the native module', async () => {
    await expect(createBilling(null).purchase('ttobak_plus_yearly')).rejects.toThrow(
      'StoreBilling',
    );
  });

  it('is unavailable when the store offers no plan', async () => {
    const billing = createBilling({ getProducts: async () => [] });

    expect(await billing.getStatus()).toEqual({ isAvailable: false });
  });

  it("reports the store's prices in plan order, and its purchases", async () => {
    const billing = createBilling({
      getProducts: async () => [
        { productId: 'ttobak_plus_monthly', displayPrice: '₩4,400' },
        { productId: 'ttobak_plus_yearly', displayPrice: '₩33,000' },
      ],
      getPurchaseTokens: async () => ['token'],
    });

    expect(await billing.getStatus()).toEqual({
      isAvailable: true,
      plans: [
        { planId: 'ttobak_plus_yearly', displayPrice: '₩33,000' },
        { planId: 'ttobak_plus_monthly', displayPrice: '₩4,400' },
      ],
      purchases: [purchase],
    });
  });

  it.each([
    [
      { status: 'purchased', purchaseToken: 'token' },
      { status: 'purchased', purchase },
    ],
    [{ status: 'pending' }, { status: 'pending' }],
    [{ status: 'cancelled' }, { status: 'cancelled' }],
  ])('converts the purchase outcome %j', async (nativeOutcome, expectedOutcome) => {
    const billing = createBilling({ purchase: async () => nativeOutcome });

    expect(await billing.purchase('ttobak_plus_yearly')).toEqual(expectedOutcome);
  });

  it('restores purchases', async () => {
    const billing = createBilling({ restorePurchaseTokens: async () => ['token'] });

    expect(await billing.restore()).toEqual([purchase]);
  });
});

describe('sharing', () => {
  it('shares the captured view as a PNG file', async () => {
    captureRef.mockResolvedValue('file:///card.png');

    await shareViewAsImage({ current: {} });

    expect(shareAsync.mock.lastCall).toMatchObject(['file:///card.png', { mimeType: 'image/png' }]);
  });
});

describe('haptics', () => {
  it.each([
    ['selection', Haptics.selectionAsync, []],
    ['impact', Haptics.impactAsync, []],
    ['success', Haptics.notificationAsync, ['success']],
    ['error', Haptics.notificationAsync, ['error']],
  ])('plays %s feedback', (feedback, playNativeEffect, expectedArguments) => {
    playNativeEffect.mockResolvedValue();

    createHaptics(() => false).play(feedback);

    expect(playNativeEffect).toHaveBeenCalledWith(...expectedArguments);
  });

  it('plays nothing while recording', () => {
    Haptics.impactAsync.mockClear();

    createHaptics(() => true).play('impact');

    expect(Haptics.impactAsync).not.toHaveBeenCalled();
  });
});

describe('clock', () => {
  it.each([new Date(2027, 0, 4, 0, 0), new Date(2027, 0, 4, 23, 59)])(
    'reads the local date at %s',
    (now) => {
      expect(createClock(() => now).getToday()).toBe('2027-01-04');
    },
  );
});
