import { initializeApp } from 'firebase-admin/app';

import {
  createAzureSpeechAssessor,
  createAzureSpeechSynthesizer,
  getAzureOrigins,
} from '../../functions/src/azure';
import { createFunctions } from '../../functions/src/createFunctions';
import { DEFAULT_QUOTA_LIMITS } from '../../functions/src/quota/limits';
import type { SpeechAssessor, SpeechSynthesizer } from '../../functions/src/speech';
import { createDevAudioDecoder } from './devAudioDecoder';
import { createEmulatorCounterStore } from './emulatorCounterStore';
import { createFakePurchaseVerifier } from './fakePurchaseVerifier';
import { createLocalSpeechAssessor } from './localAssessor';
import { createLocalSpeechSynthesizer } from './localSynthesizer';

function createSpeechServices(): { assessor: SpeechAssessor; synthesizer: SpeechSynthesizer } {
  const key = process.env.AZURE_SPEECH_KEY;
  if (!key) {
    return { assessor: createLocalSpeechAssessor(), synthesizer: createLocalSpeechSynthesizer() };
  }

  const config = { key, ...getAzureOrigins(process.env.AZURE_SPEECH_REGION ?? 'koreacentral') };
  return {
    assessor: createAzureSpeechAssessor(() => config),
    synthesizer: createAzureSpeechSynthesizer(() => config),
  };
}

initializeApp();

export const { scoreAttempt, speak, dailySentences, verifyPurchase, deleteAccount } =
  createFunctions({
    ...createSpeechServices(),
    decoder: createDevAudioDecoder(),
    purchaseVerifiers: {
      appStore: createFakePurchaseVerifier(),
      playStore: createFakePurchaseVerifier(),
    },
    quota: {
      counterStore: createEmulatorCounterStore(),
      getHashKey: () => 'development',
      getLimits: () => DEFAULT_QUOTA_LIMITS,
    },
  });
