import {
  dailySentencesRequestSchema,
  type DailySentencesResponse,
  scoreAttemptRequestSchema,
  type ScoreAttemptResponse,
  speakRequestSchema,
  type SpeakResponse,
  verifyPurchaseRequestSchema,
  type VerifyPurchaseResponse,
} from '@ttobak/api';
import type { CallableOptions } from 'firebase-functions/https';
import { z } from 'zod';

import { type Callable, createCallable, requireUid } from './callable';
import { generateDailySentences } from './dailySentences';
import { deleteAccount } from './deleteAccount';
import { createQuota, type QuotaDependencies } from './quota';
import { createScoreAttemptHandler } from './scoreAttempt';
import { createSpeakHandler } from './speak';
import type { AudioDecoder, SpeechAssessor, SpeechSynthesizer } from './speech';
import { createVerifyPurchaseHandler } from './verifyPurchase';
import { hasActiveEntitlement } from './verifyPurchase/entitlements';
import type { PurchaseVerifiers } from './verifyPurchase/types';

interface Functions {
  scoreAttempt: Callable<ScoreAttemptResponse>;
  speak: Callable<SpeakResponse>;
  dailySentences: Callable<DailySentencesResponse>;
  verifyPurchase: Callable<VerifyPurchaseResponse>;
  deleteAccount: Callable<void>;
}

interface Dependencies {
  decoder: AudioDecoder;
  assessor: SpeechAssessor;
  synthesizer: SpeechSynthesizer;
  purchaseVerifiers: PurchaseVerifiers;
  quota: Omit<QuotaDependencies, 'hasActiveEntitlement'>;
}

/** `secrets` lists, for each function, the secrets that its dependencies read. */
export function createFunctions(
  dependencies: Dependencies,
  secrets: Partial<Record<keyof Functions, CallableOptions['secrets']>> = {},
): Functions {
  const { decoder, assessor, synthesizer, purchaseVerifiers } = dependencies;
  const quota = createQuota({ ...dependencies.quota, hasActiveEntitlement });
  const handleScoreAttempt = createScoreAttemptHandler({ decoder, assessor });
  const handleSpeak = createSpeakHandler({ synthesizer });
  const handleVerifyPurchase = createVerifyPurchaseHandler(purchaseVerifiers);

  return {
    scoreAttempt: createCallable(
      { secrets: secrets.scoreAttempt ?? [] },
      scoreAttemptRequestSchema,
      async (request, caller) => {
        await quota.consumeCall('scoreAttempt', { ...caller, installId: request.installId });
        return handleScoreAttempt(request);
      },
    ),
    speak: createCallable(
      { secrets: secrets.speak ?? [] },
      speakRequestSchema,
      async (request, caller) => {
        await quota.consumeCall('speak', { ...caller, installId: request.installId });
        return handleSpeak(request);
      },
    ),
    dailySentences: createCallable({}, dailySentencesRequestSchema, (request) =>
      generateDailySentences(request),
    ),
    verifyPurchase: createCallable(
      { secrets: secrets.verifyPurchase ?? [] },
      verifyPurchaseRequestSchema,
      (request, caller) => handleVerifyPurchase(request, requireUid(caller)),
    ),
    deleteAccount: createCallable({}, z.unknown(), (_request, caller) =>
      deleteAccount(requireUid(caller)),
    ),
  };
}
