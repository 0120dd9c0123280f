import { writeFile } from 'node:fs/promises';

import { createAppStoreSigner } from '../support/appStoreSigner';
import { APP_STORE_STATUSES, BUNDLE_ID, startAppStoreServer } from '../support/storeServers';
import { callFunction, createUser, getStatus } from './client';
import {
  APP_STORE_CREDENTIALS,
  APP_STORE_ROOT_CERTIFICATE_PATH,
  LOOPBACK_PORTS,
} from './loopbackConfig';

/** Identifies an active subscription, so only the signature check can refuse a claim. */
const TRANSACTION_ID = '1000';
const CLAIMS = { transactionId: TRANSACTION_ID, bundleId: BUNDLE_ID, environment: 'Production' };

const appStoreSigner = createAppStoreSigner();
const untrustedSigner = createAppStoreSigner();

let server;
let user;

beforeAll(async () => {
  server = await startAppStoreServer(
    LOOPBACK_PORTS.appStore,
    APP_STORE_CREDENTIALS,
    appStoreSigner.signPayload,
  );
  server.subscriptions.set(TRANSACTION_ID, {
    status: APP_STORE_STATUSES.ACTIVE,
    originalTransactionId: TRANSACTION_ID,
    productId: 'ttobak_plus_yearly',
    expiresDate: 4_000_000_000_000,
  });
  user = await createUser();
});
beforeEach(() => writeFile(APP_STORE_ROOT_CERTIFICATE_PATH, appStoreSigner.rootCertificateBase64));
afterAll(() => server.close());

async function claimPurchase(purchaseToken) {
  const request = { store: 'appStore', purchaseToken };
  return getStatus(await callFunction('loopback-verifyPurchase', request, user));
}

function replaceClaims(signedTransaction, claims) {
  const payload = Buffer.from(JSON.stringify(claims)).toString('base64url');
  return signedTransaction.split('.').with(1, payload).join('.');
}

test.each([
  ['the transaction id alone', TRANSACTION_ID],
  [
    'the signature of another transaction',
    replaceClaims(appStoreSigner.signPayload({ ...CLAIMS, transactionId: '999' }), CLAIMS),
  ],
  ['a certificate chain with another root', untrustedSigner.signPayload(CLAIMS)],
  [
    'a transaction of another app',
    appStoreSigner.signPayload({ ...CLAIMS, bundleId: 'com.example' }),
  ],
  ['an Xcode transaction', untrustedSigner.signPayload({ ...CLAIMS, environment: 'Xcode' })],
])('refuses %s', async (_description, purchaseToken) => {
  expect(await claimPurchase(purchaseToken)).toBe('INVALID_ARGUMENT');
});

test('accepts the transaction that the App Store signed', async () => {
  expect(await claimPurchase(appStoreSigner.signPayload(CLAIMS))).toBe('OK');
});

// Apple's certificates are much longer than the synthetic ones.
test('accepts a signed transaction of over 8,000 characters', async () => {
  const purchaseToken = appStoreSigner.signPayload({ ...CLAIMS, padding: 'a'.repeat(6000) });

  expect(await claimPurchase(purchaseToken)).toBe('OK');
});

test('reports a misconfigured root certificate as unavailable, so that the app retries', async () => {
  await writeFile(APP_STORE_ROOT_CERTIFICATE_PATH, btoa('not a certificate'));

  expect(await claimPurchase(appStoreSigner.signPayload(CLAIMS))).toBe('UNAVAILABLE');
});
