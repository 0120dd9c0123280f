import { readFileSync } from 'node:fs';

import { initializeApp } from 'firebase-admin/app';
import { OAuth2Client } from 'google-auth-library';

import { createEmulatorCounterStore } from '../../dev/functions/emulatorCounterStore';
import { createM4aDecoder } from '../../functions/src/audio/m4aDecoder';
import { createAzureSpeechAssessor, createAzureSpeechSynthesizer } from '../../functions/src/azure';
import { createFunctions } from '../../functions/src/createFunctions';
import { createAppStoreVerifier } from '../../functions/src/verifyPurchase/appStore';
import { createPlayStoreVerifier } from '../../functions/src/verifyPurchase/playStore';
import {
  APP_STORE_CREDENTIALS,
  APP_STORE_ROOT_CERTIFICATE_PATH,
  AZURE_KEY,
  LOOPBACK_PORTS,
  LOOPBACK_QUOTA_LIMITS,
  PLAY_STORE_ACCESS_TOKEN,
} from './loopbackConfig';

function getOrigin(serverName) {
  return `http://127.0.0.1:${LOOPBACK_PORTS[serverName]}`;
}

function getAzureConfig() {
  const origin = getOrigin('azure');
  return { key: AZURE_KEY, recognitionOrigin: origin, synthesisOrigin: origin };
}

initializeApp();

/** The production adapters, pointed at loopback servers. Firebase names each `loopback-<name>`. */
export const loopback = createFunctions({
  decoder: createM4aDecoder(),
  assessor: createAzureSpeechAssessor(getAzureConfig),
  synthesizer: createAzureSpeechSynthesizer(getAzureConfig),
  purchaseVerifiers: {
    appStore: createAppStoreVerifier(() => ({
      ...APP_STORE_CREDENTIALS,
      appAppleId: 1,
      rootCertificateBase64: readFileSync(APP_STORE_ROOT_CERTIFICATE_PATH, 'utf8'),
      productionOrigin: getOrigin('appStore'),
      sandboxOrigin: getOrigin('appStoreSandbox'),
    })),
    playStore: createPlayStoreVerifier({
      origin: getOrigin('playStore'),
      auth: new OAuth2Client({ credentials: { access_token: PLAY_STORE_ACCESS_TOKEN } }),
    }),
  },
  quota: {
    counterStore: createEmulatorCounterStore(),
    getHashKey: () => 'test-hash-key',
    getLimits: () => LOOPBACK_QUOTA_LIMITS,
  },
});
