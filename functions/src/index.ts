import { initializeApp } from 'firebase-admin/app';
import { defineInt, defineSecret, defineString } from 'firebase-functions/params';
import { GoogleAuth } from 'google-auth-library';

import { createM4aDecoder } from './audio/m4aDecoder';
import {
  type AzureConfig,
  createAzureSpeechAssessor,
  createAzureSpeechSynthesizer,
  getAzureOrigins,
} from './azure';
import { createFunctions } from './createFunctions';
import { createFirestoreCounterStore } from './quota/counterStore';
import { DEFAULT_QUOTA_LIMITS } from './quota/limits';
import { createAppStoreVerifier } from './verifyPurchase/appStore';
import { createPlayStoreVerifier } from './verifyPurchase/playStore';

const azureSpeechKey = defineSecret('AZURE_SPEECH_KEY');
const azureSpeechRegion = defineString('AZURE_SPEECH_REGION', { default: 'koreacentral' });

const quotaHashKey = defineSecret('QUOTA_HASH_KEY');
const allGuestsLimit = defineInt('QUOTA_ALL_GUESTS', { default: DEFAULT_QUOTA_LIMITS.allGuests });
const allAccountsLimit = defineInt('QUOTA_ALL_ACCOUNTS', {
  default: DEFAULT_QUOTA_LIMITS.allAccounts,
});

const appStorePrivateKey = defineSecret('APP_STORE_PRIVATE_KEY');
const appStoreKeyId = defineString('APP_STORE_KEY_ID');
const appStoreIssuerId = defineString('APP_STORE_ISSUER_ID');
const appAppleId = defineInt('APP_STORE_APP_APPLE_ID');
const appStoreRootCertificate = defineString('APP_STORE_ROOT_CERTIFICATE');

function getAzureConfig(): AzureConfig {
  return { key: azureSpeechKey.value(), ...getAzureOrigins(azureSpeechRegion.value()) };
}

initializeApp();

export const { scoreAttempt, speak, dailySentences, verifyPurchase, deleteAccount } =
  createFunctions(
    {
      decoder: createM4aDecoder(),
      assessor: createAzureSpeechAssessor(getAzureConfig),
      synthesizer: createAzureSpeechSynthesizer(getAzureConfig),
      purchaseVerifiers: {
        appStore: createAppStoreVerifier(() => ({
          productionOrigin: 'https://api.storekit.apple.com',
          sandboxOrigin: 'https://api.storekit-sandbox.apple.com',
          privateKey: appStorePrivateKey.value(),
          keyId: appStoreKeyId.value(),
          issuerId: appStoreIssuerId.value(),
          appAppleId: appAppleId.value(),
          rootCertificateBase64: appStoreRootCertificate.value(),
        })),
        playStore: createPlayStoreVerifier({
          origin: 'https://androidpublisher.googleapis.com',
          auth: new GoogleAuth({ scopes: 'https://www.googleapis.com/auth/androidpublisher' }),
        }),
      },
      quota: {
        counterStore: createFirestoreCounterStore({
          origin: 'https://firestore.googleapis.com',
          auth: new GoogleAuth({ scopes: 'https://www.googleapis.com/auth/datastore' }),
        }),
        getHashKey: () => quotaHashKey.value(),
        getLimits: () => ({
          ...DEFAULT_QUOTA_LIMITS,
          allGuests: allGuestsLimit.value(),
          allAccounts: allAccountsLimit.value(),
        }),
      },
    },
    {
      scoreAttempt: [azureSpeechKey, quotaHashKey],
      speak: [azureSpeechKey, quotaHashKey],
      verifyPurchase: [appStorePrivateKey],
    },
  );
