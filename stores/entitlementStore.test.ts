import { ApiError } from '../services/ApiError';
import { TEST_USER } from '../tests/support/fakeServices';
import { launchAccount, launchApp, launchGuest } from '../tests/support/storeHarness';

const PLAN_ID = 'ttobak_plus_monthly';

/** The purchase is made at noon on 4 January, and expires at noon on 3 February. */
async function launchSubscriber() {
  const app = await launchAccount();
  await app.entitlement.purchasePlan(PLAN_ID);
  return app;
}

async function refreshAt(app, time) {
  app.services.clock.setNow(new Date(time));
  await app.entitlement.refreshEntitlement();
}

describe('purchasing', () => {
  test.each([
    ['success', 'purchased', true],
    ['cancel', 'cancelled', false],
    ['pending', 'pending', false],
  ])('in billing mode %s resolves with %s', async (mode, expected, isPlus) => {
    const app = await launchAccount();
    app.services.billing.setMode(mode);
    await expect(app.entitlement.purchasePlan(PLAN_ID)).resolves.toBe(expected);
    expect(app.entitlement.isPlus).toBe(isPlus);
  });

  test('a guest is refused before paying', async () => {
    const app = await launchGuest();
    await expect(app.entitlement.purchasePlan(PLAN_ID)).rejects.toMatchObject({
      code: 'unauthenticated',
    });
    expect(await app.services.billing.restore()).toEqual([]);
  });

  test("only the server's document grants Plus", async () => {
    const app = await launchAccount();
    jest.spyOn(app.services.api, 'verifyPurchase').mockResolvedValue({ status: 'active' });
    await expect(app.entitlement.purchasePlan(PLAN_ID)).rejects.toThrow('no entitlement');
    expect(app.entitlement.isPlus).toBe(false);
  });

  test('a failed verification is retried after a restart, also without the store', async () => {
    const { services, entitlement } = await launchAccount();
    await entitlement.refreshEntitlement();
    jest.spyOn(services.api, 'verifyPurchase').mockRejectedValueOnce(new ApiError('timeout'));
    await expect(entitlement.purchasePlan(PLAN_ID)).rejects.toMatchObject({ code: 'timeout' });
    services.billing.setMode('unavailable');
    const app = await launchApp(services);
    await app.entitlement.refreshEntitlement();
    expect(app.entitlement.isPlus).toBe(true);
  });

  test('a purchase that completes after an account switch is not sent for the new account', async () => {
    const { services, entitlement } = await launchAccount();
    const purchase = entitlement.purchasePlan(PLAN_ID);
    services.auth.currentUser = { ...TEST_USER, uid: 'other-user' };
    await expect(purchase).rejects.toMatchObject({ code: 'unauthenticated' });
    expect(services.entitlements.documents.size).toBe(0);
  });
});

describe('restoring', () => {
  test('finds nothing without a purchase', async () => {
    await expect((await launchAccount()).entitlement.restorePurchases()).resolves.toBe(
      'nothingToRestore',
    );
  });

  test("verifies the store's purchase", async () => {
    const app = await launchAccount();
    await app.services.billing.purchase(PLAN_ID);
    await expect(app.entitlement.restorePurchases()).resolves.toBe('restored');
  });

  test("rejects another account's purchase", async () => {
    const app = await launchAccount();
    await app.services.billing.purchase(PLAN_ID);
    jest.spyOn(app.services.api, 'verifyPurchase').mockRejectedValue(new ApiError('alreadyExists'));
    await expect(app.entitlement.restorePurchases()).rejects.toMatchObject({
      code: 'alreadyExists',
    });
  });
});

describe('refreshing', () => {
  test('offline, Plus lasts until its expiry', async () => {
    const { services } = await launchSubscriber();
    services.network.setState({ isOnline: false });
    const app = await launchApp(services);
    await refreshAt(app, '2027-02-03T11:59');
    expect(app.entitlement.isPlus).toBe(true);
    await refreshAt(app, '2027-02-03T12:00');
    expect(app.entitlement.isPlus).toBe(false);
  });

  test('verifies once a day', async () => {
    const app = await launchSubscriber();
    const verifyPurchase = jest.spyOn(app.services.api, 'verifyPurchase');
    for (const time of ['2027-01-05T11:59', '2027-01-05T12:00', '2027-01-05T18:00'])
      await refreshAt(app, time);
    expect(verifyPurchase).toHaveBeenCalledTimes(1);
  });

  test('picks up a renewal at expiry, within a day of the last verification', async () => {
    const app = await launchSubscriber();
    jest.spyOn(app.services.api, 'verifyPurchase').mockResolvedValueOnce({ status: 'active' });
    await refreshAt(app, '2027-02-03T11:00');
    await refreshAt(app, '2027-02-03T12:00');
    expect(app.entitlement.isPlus).toBe(true);
  });

  test('picks up the refund of a purchase that the store no longer lists', async () => {
    const app = await launchSubscriber();
    const { api, billing, entitlements } = app.services;
    billing.store.setState({ purchases: [] });
    api.verifyPurchase = async () => {
      await entitlements.delete(TEST_USER.uid);
      return { status: 'refunded' };
    };
    await refreshAt(app, '2027-01-05T12:00');
    expect(app.entitlement.isPlus).toBe(false);
  });

  test('picks up a purchase that was approved outside the app', async () => {
    const app = await launchAccount();
    await app.entitlement.refreshEntitlement();
    await app.services.billing.purchase(PLAN_ID);
    await app.entitlement.refreshEntitlement();
    expect(app.entitlement.isPlus).toBe(true);
  });

  test('keeps Plus when the server fails', async () => {
    const app = await launchSubscriber();
    jest.spyOn(app.services.api, 'verifyPurchase').mockRejectedValue(new ApiError('unavailable'));
    await refreshAt(app, '2027-01-10T12:00');
    expect(app.entitlement.isPlus).toBe(true);
  });
});
