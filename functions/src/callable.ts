import { CALL_TIMEOUT_MS, FUNCTIONS_REGION } from '@ttobak/api';
import { TimeoutError, withTimeout } from 'es-toolkit';
import {
  type CallableFunction,
  type CallableOptions,
  type CallableRequest,
  HttpsError,
  onCall,
} from 'firebase-functions/https';
import type { z } from 'zod';

/** Below the app's timeout, so that the app receives the error instead of abandoning the call. */
const HANDLER_TIMEOUT_MS = CALL_TIMEOUT_MS - 2000;

const DEFAULT_OPTIONS: CallableOptions = {
  region: FUNCTIONS_REGION,
  timeoutSeconds: 30,
  memory: '512MiB',
  maxInstances: 5,
  concurrency: 20,
};

export interface Caller {
  /** Null for a guest. */
  uid: string | null;
  address: string;
}

export type Callable<Result> = CallableFunction<unknown, Promise<Result>>;

function getCaller({ auth, rawRequest }: CallableRequest<unknown>): Caller {
  // Cloud Run appends the peer's address to the header. The earlier entries come from the caller.
  const forwardedAddress = rawRequest.get('x-forwarded-for')?.split(',').at(-1)?.trim();
  return {
    uid: auth?.uid ?? null,
    address: forwardedAddress ?? rawRequest.socket.remoteAddress ?? 'unknown',
  };
}

function parseRequest<Request>(schema: z.ZodType<Request>, data: unknown): Request {
  const result = schema.safeParse(data);
  if (result.success) return result.data;

  const [issue] = result.error.issues;
  const parameter = issue.path.join('.') || 'data';
  throw new HttpsError('invalid-argument', `${parameter}: ${issue.message}`);
}

export function requireUid({ uid }: Caller): string {
  if (uid === null) throw new HttpsError('unauthenticated', 'Expected a signed-in user.');
  return uid;
}

/** Creates a callable function that validates its request and limits its instances and duration. */
export function createCallable<Request, Result>(
  options: CallableOptions,
  requestSchema: z.ZodType<Request>,
  handleRequest: (request: Request, caller: Caller) => Result | Promise<Result>,
): Callable<Result> {
  return onCall({ ...DEFAULT_OPTIONS, ...options }, async (call: CallableRequest<unknown>) => {
    const request = parseRequest(requestSchema, call.data);
    const caller = getCaller(call);
    try {
      return await withTimeout(async () => handleRequest(request, caller), HANDLER_TIMEOUT_MS);
    } catch (error) {
      if (!(error instanceof TimeoutError)) throw error;
      throw new HttpsError('deadline-exceeded', `No result within ${HANDLER_TIMEOUT_MS} ms.`);
    }
  });
}
