import { randomInt, randomUUID } from 'node:crypto';
import { writeFile } from 'node:fs/promises';

import { millisecondsInDay } from 'date-fns/constants';
import { decodeJwt } from 'jose';

import { createAppStoreSigner } from '../support/appStoreSigner';
import {
  APP_STORE_STATUSES,
  BUNDLE_ID,
  startAppStoreServer,
  startPlayStoreServer,
} from '../support/storeServers';
import { readDocument, setUpAdminApp } from './admin';
import { callFunction, createUser, getStatus } from './client';
import {
  APP_STORE_CREDENTIALS,
  APP_STORE_ROOT_CERTIFICATE_PATH,
  LOOPBACK_PORTS,
  PLAY_STORE_ACCESS_TOKEN,
} from './loopbackConfig';

const PAST_MS = Date.now() - millisecondsInDay;
const EXPIRY_MS = Date.now() + 30 * millisecondsInDay;
const LATER_EXPIRY_MS = EXPIRY_MS + 30 * millisecondsInDay;
const PLAN_ID = 'ttobak_plus_monthly';
const ENTITLEMENT = { planId: PLAN_ID, expiresAtMs: EXPIRY_MS };

const { rootCertificateBase64, signPayload } = createAppStoreSigner();

let servers;
let user;

setUpAdminApp();
beforeAll(async () => {
  await writeFile(APP_STORE_ROOT_CERTIFICATE_PATH, rootCertificateBase64);
  const startAppStore = (port) => startAppStoreServer(port, APP_STORE_CREDENTIALS, signPayload);
  servers = {
    appStore: await startAppStore(LOOPBACK_PORTS.appStore),
    sandbox: await startAppStore(LOOPBACK_PORTS.appStoreSandbox),
    playStore: await startPlayStoreServer(LOOPBACK_PORTS.playStore, PLAY_STORE_ACCESS_TOKEN),
  };
});
beforeEach(async () => {
  for (const server of Object.values(servers)) server.failure = null;
  user = await createUser();
});
afterAll(() => Promise.all(Object.values(servers).map((server) => server.close())));

function signTransaction(environment = 'Production') {
  return signPayload({
    transactionId: String(randomInt(2 ** 47)),
    environment,
    bundleId: BUNDLE_ID,
  });
}

function setAppStorePurchase({
  purchaseToken = signTransaction(),
  originalTransactionId,
  state = 'ACTIVE',
  productId = PLAN_ID,
  expiresAtMs = EXPIRY_MS,
  gracePeriodExpiresDate,
} = {}) {
  const { transactionId, environment } = decodeJwt(purchaseToken);
  const server = environment === 'Sandbox' ? servers.sandbox : servers.appStore;
  server.subscriptions.set(transactionId, {
    status: APP_STORE_STATUSES[state],
    originalTransactionId: originalTransactionId ?? transactionId,
    productId,
    expiresDate: expiresAtMs,
    gracePeriodExpiresDate,
  });
  return { store: 'appStore', purchaseToken };
}

function setPlayStorePurchase({
  purchaseToken = randomUUID(),
  state = 'ACTIVE',
  productId = PLAN_ID,
  expiresAtMs = EXPIRY_MS,
  linkedPurchaseToken,
} = {}) {
  const expiryTime = state === 'PENDING' ? undefined : new Date(expiresAtMs).toISOString();
  servers.playStore.subscriptions.set(purchaseToken, {
    subscriptionState: `SUBSCRIPTION_STATE_${state}`,
    acknowledgementState: 'ACKNOWLEDGEMENT_STATE_PENDING',
    linkedPurchaseToken,
    lineItems: [{ productId, expiryTime }],
  });
  return { store: 'playStore', purchaseToken };
}

const SET_PURCHASE = { appStore: setAppStorePurchase, playStore: setPlayStorePurchase };

function verifyPurchase(purchase, caller = user) {
  return callFunction('loopback-verifyPurchase', purchase, caller);
}

function readEntitlement({ uid } = user) {
  return readDocument(`entitlements/${uid}`);
}

describe.each(Object.entries(SET_PURCHASE))('%s', (store, setPurchase) => {
  test('an active purchase grants its plan until its expiry', async () => {
    expect(await verifyPurchase(setPurchase())).toEqual({ result: { status: 'active' } });
    expect(await readEntitlement()).toEqual(ENTITLEMENT);
  });

  test('a guest is refused', async () => {
    expect(getStatus(await verifyPurchase(setPurchase(), {}))).toBe('UNAUTHENTICATED');
  });

  test.each(['1234567890', `fake:${PLAN_ID}:1`, '1/../2?a=#'])(
    'forged token %s grants nothing',
    async (purchaseToken) => {
      expect(getStatus(await verifyPurchase({ store, purchaseToken }))).toBe('INVALID_ARGUMENT');
      expect(await readEntitlement()).toBeUndefined();
    },
  );

  test('another product grants nothing', async () => {
    const response = await verifyPurchase(setPurchase({ productId: 'other_product' }));

    expect(getStatus(response)).toBe('INVALID_ARGUMENT');
    expect(await readEntitlement()).toBeUndefined();
  });

  test('a purchase bound to another account grants nothing', async () => {
    const purchase = setPurchase();
    await verifyPurchase(purchase, await createUser());

    expect(getStatus(await verifyPurchase(purchase))).toBe('ALREADY_EXISTS');
    expect(await readEntitlement()).toBeUndefined();
  });

  test('a renewal extends the entitlement', async () => {
    const purchase = setPurchase();
    await verifyPurchase(purchase);

    await verifyPurchase(setPurchase({ ...purchase, expiresAtMs: LATER_EXPIRY_MS }));

    expect(await readEntitlement()).toMatchObject({ expiresAtMs: LATER_EXPIRY_MS });
  });

  test('a store failure keeps the entitlement', async () => {
    const purchase = setPurchase();
    await verifyPurchase(purchase);
    servers[store].failure = 500;

    expect(getStatus(await verifyPurchase(purchase))).toBe('UNAVAILABLE');
    expect(await readEntitlement()).toEqual(ENTITLEMENT);
  });
});

describe.each([
  { store: 'appStore', state: 'EXPIRED', expiresAtMs: PAST_MS, status: 'expired' },
  { store: 'appStore', state: 'BILLING_RETRY', expiresAtMs: PAST_MS, status: 'expired' },
  { store: 'appStore', state: 'REVOKED', expiresAtMs: EXPIRY_MS, status: 'refunded' },
  // Google Play also reports a refund with revocation in this state.
  { store: 'playStore', state: 'EXPIRED', expiresAtMs: PAST_MS, status: 'expired' },
  { store: 'playStore', state: 'CANCELED', expiresAtMs: PAST_MS, status: 'expired' },
  { store: 'playStore', state: 'ON_HOLD', expiresAtMs: PAST_MS, status: 'expired' },
])('$store purchase in state $state', ({ store, status, ...fields }) => {
  const setPurchase = SET_PURCHASE[store];

  test(`is ${status} and grants nothing`, async () => {
    expect(await verifyPurchase(setPurchase(fields))).toEqual({ result: { status } });
    expect(await readEntitlement()).toBeUndefined();
  });

  test('removes the entitlement that it granted earlier', async () => {
    const purchase = setPurchase();
    await verifyPurchase(purchase);

    await verifyPurchase(setPurchase({ ...purchase, ...fields }));

    expect(await readEntitlement()).toBeUndefined();
  });
});

describe('App Store only', () => {
  test('another transaction of a bound subscription grants nothing', async () => {
    const original = setAppStorePurchase();
    await verifyPurchase(original, await createUser());
    const { transactionId } = decodeJwt(original.purchaseToken);
    const renewal = setAppStorePurchase({ originalTransactionId: transactionId });

    expect(getStatus(await verifyPurchase(renewal))).toBe('ALREADY_EXISTS');
  });

  test('a billing grace period grants the plan until the period ends', async () => {
    await verifyPurchase(
      setAppStorePurchase({
        state: 'GRACE_PERIOD',
        expiresAtMs: PAST_MS,
        gracePeriodExpiresDate: EXPIRY_MS,
      }),
    );

    expect(await readEntitlement()).toEqual(ENTITLEMENT);
  });

  // Production answers 401 until the app's first release.
  test.each([401, 404])(
    'a sandbox purchase is granted while production answers %i',
    async (httpStatus) => {
      servers.appStore.failure = httpStatus;

      await verifyPurchase(setAppStorePurchase({ purchaseToken: signTransaction('Sandbox') }));

      expect(await readEntitlement()).toEqual(ENTITLEMENT);
    },
  );
});

describe('Google Play only', () => {
  const getAcknowledgementState = ({ purchaseToken }) =>
    servers.playStore.subscriptions.get(purchaseToken).acknowledgementState;

  test('an active purchase is acknowledged', async () => {
    const purchase = setPlayStorePurchase();

    await verifyPurchase(purchase);

    expect(getAcknowledgementState(purchase)).toBe('ACKNOWLEDGEMENT_STATE_ACKNOWLEDGED');
  });

  test('a pending purchase is neither granted nor acknowledged', async () => {
    const purchase = setPlayStorePurchase({ state: 'PENDING' });

    expect(await verifyPurchase(purchase)).toEqual({ result: { status: 'pending' } });
    expect(await readEntitlement()).toBeUndefined();
    expect(getAcknowledgementState(purchase)).toBe('ACKNOWLEDGEMENT_STATE_PENDING');
  });

  test.each(['CANCELED', 'IN_GRACE_PERIOD'])('state %s grants until the expiry', async (state) => {
    await verifyPurchase(setPlayStorePurchase({ state }));

    expect(await readEntitlement()).toEqual(ENTITLEMENT);
  });

  test('a token that Google Play no longer keeps is expired', async () => {
    servers.playStore.failure = 410;

    expect(await verifyPurchase(setPlayStorePurchase())).toEqual({ result: { status: 'expired' } });
  });

  test('a change of plan revokes the replaced purchase from another account', async () => {
    const previousOwner = await createUser();
    const replaced = setPlayStorePurchase();
    await verifyPurchase(replaced, previousOwner);

    await verifyPurchase(setPlayStorePurchase({ linkedPurchaseToken: replaced.purchaseToken }));

    expect(await readEntitlement(previousOwner)).toBeUndefined();
    expect(await readEntitlement()).toEqual(ENTITLEMENT);
  });
});

test('a refund of one of two subscriptions shortens the entitlement to the other', async () => {
  const laterPurchase = setAppStorePurchase({ expiresAtMs: LATER_EXPIRY_MS });
  await verifyPurchase(laterPurchase);
  await verifyPurchase(setPlayStorePurchase());
  expect(await readEntitlement()).toMatchObject({ expiresAtMs: LATER_EXPIRY_MS });

  await verifyPurchase(setAppStorePurchase({ ...laterPurchase, state: 'REVOKED' }));

  expect(await readEntitlement()).toEqual(ENTITLEMENT);
});

test('only one of two concurrent claims binds a purchase', async () => {
  const purchase = setPlayStorePurchase();
  const callers = [user, await createUser()];

  const responses = await Promise.all(callers.map((caller) => verifyPurchase(purchase, caller)));

  expect(responses.map(getStatus).sort()).toEqual(['ALREADY_EXISTS', 'OK']);
});

test('a store that does not answer is reported as unavailable', async () => {
  servers.appStore.failure = 'hang';
  servers.playStore.failure = 'hang';
  const purchases = [setAppStorePurchase(), setPlayStorePurchase()];

  const responses = await Promise.all(purchases.map((purchase) => verifyPurchase(purchase)));

  expect(responses.map(getStatus)).toEqual(['UNAVAILABLE', 'UNAVAILABLE']);
});
