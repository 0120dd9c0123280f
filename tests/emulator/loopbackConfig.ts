import { tmpdir } from 'node:os';
import path from 'node:path';

export const LOOPBACK_PORTS = {
  azure: 18091,
  appStore: 18092,
  appStoreSandbox: 18093,
  playStore: 18094,
};

/** Low, because the emulator needs a process for each admitted call that is in progress. */
export const LOOPBACK_QUOTA_LIMITS = {
  perCaller: 2,
  perPlusAccount: 4,
  perAddress: 6,
  allGuests: 1000,
  allAccounts: 1000,
};

export const APP_STORE_CREDENTIALS = {
  privateKey: process.env.APP_STORE_PRIVATE_KEY,
  keyId: 'test-key-id',
  issuerId: 'test-issuer-id',
};

/** A test writes its signer's root certificate here, and the functions read it on each call. */
export const APP_STORE_ROOT_CERTIFICATE_PATH = path.join(tmpdir(), 'ttobak-app-store-root.base64');

export const PLAY_STORE_ACCESS_TOKEN = 'test-access-token';
export const AZURE_KEY = 'test-azure-key';
