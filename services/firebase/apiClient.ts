import {
  CALL_TIMEOUT_MS,
  dailySentencesResponseSchema,
  scoreAttemptResponseSchema,
  speakResponseSchema,
  verifyPurchaseResponseSchema,
} from '@ttobak/api';
import { isUndefined, omitBy, TimeoutError, withTimeout } from 'es-toolkit';
import { FunctionsError, httpsCallable, type Functions } from 'firebase/functions';
import { z } from 'zod';

import { ApiError, type ApiErrorCode } from '../ApiError';
import type { ApiClient } from '../types';

const API_ERROR_CODES: Record<string, ApiErrorCode | undefined> = {
  'functions/deadline-exceeded': 'timeout',
  'functions/resource-exhausted': 'quotaExceeded',
  'functions/invalid-argument': 'invalidArgument',
  'functions/unauthenticated': 'unauthenticated',
  'functions/already-exists': 'alreadyExists',
};

/** The SDK sends the ID token of the signed-in user as a Bearer header. */
export function createApiClient(functions: Functions): ApiClient {
  async function callFunction<Response>(
    name: keyof ApiClient,
    request: object,
    responseSchema: z.ZodType<Response>,
  ): Promise<Response> {
    const controller = new AbortController();
    const callable = httpsCallable(functions, name, { signal: controller.signal });
    // The SDK would encode an undefined field as null, which the request schemas reject.
    const definedFields = omitBy(request, isUndefined);
    try {
      // The SDK's own timeout excludes the token refresh and leaves the upload running.
      const { data } = await withTimeout(() => callable(definedFields), CALL_TIMEOUT_MS);
      return responseSchema.parse(data);
    } catch (error) {
      controller.abort();
      throw new ApiError(getApiErrorCode(error), { cause: error });
    }
  }

  return {
    scoreAttempt: (request) => callFunction('scoreAttempt', request, scoreAttemptResponseSchema),
    speak: (request) => callFunction('speak', request, speakResponseSchema),
    dailySentences: (request) =>
      callFunction('dailySentences', request, dailySentencesResponseSchema),
    verifyPurchase: (request) =>
      callFunction('verifyPurchase', request, verifyPurchaseResponseSchema),
    deleteAccount: async () => {
      await callFunction('deleteAccount', {}, z.unknown());
    },
  };
}

function getApiErrorCode(error: unknown): ApiErrorCode {
  if (error instanceof TimeoutError) return 'timeout';
  if (error instanceof FunctionsError) return API_ERROR_CODES[error.code] ?? 'unavailable';
  return 'unavailable';
}
