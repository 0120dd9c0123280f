import { HttpsError } from 'firebase-functions/https';
import { warn } from 'firebase-functions/logger';
import pRetry from 'p-retry';

/** Two attempts and the delay between them take under 15 s of the app's 20 s. */
const DEFAULT_TIMEOUT_MS = 7000;
const MIN_RETRY_DELAY_MS = 200;

interface AzureRequest<Result> {
  /** Names the call in errors and logs. */
  operation: string;
  url: string;
  headers: Record<string, string>;
  body: string | Uint8Array<ArrayBuffer>;
  timeoutMs?: number;
  readResponse: (response: Response) => Promise<Result>;
}

/** Its message is logged, so it must not contain text, audio or the key. */
export class AzureError extends Error {
  constructor(
    message: string,
    readonly kind: 'transient' | 'permanent' | 'timeout',
  ) {
    super(message);
  }
}

async function sendAttempt<Result>(request: AzureRequest<Result>): Promise<Result> {
  const { url, headers, body, timeoutMs = DEFAULT_TIMEOUT_MS, readResponse } = request;
  const signal = AbortSignal.timeout(timeoutMs);
  try {
    // Following a redirect would send the key to another host.
    const response = await fetch(url, {
      method: 'POST',
      headers,
      body,
      signal,
      redirect: 'manual',
    });
    if (response.ok) return await readResponse(response);
    await response.body?.cancel();
    const isTransient = response.status === 429 || response.status >= 500;
    throw new AzureError(`HTTP status ${response.status}`, isTransient ? 'transient' : 'permanent');
  } catch (error) {
    if (error instanceof AzureError) throw error;
    // Other messages are discarded, because they can quote a header or the response body.
    throw signal.aborted
      ? new AzureError(`no response within ${timeoutMs} ms`, 'timeout')
      : new AzureError('network failure or unreadable response', 'transient');
  }
}

/** Retries a transient failure once. Rejects with `unavailable` or `deadline-exceeded`. */
export async function sendAzureRequest<Result>(request: AzureRequest<Result>): Promise<Result> {
  try {
    return await pRetry(() => sendAttempt(request), {
      retries: 1,
      minTimeout: MIN_RETRY_DELAY_MS,
      randomize: true,
      shouldRetry: ({ error }) => error instanceof AzureError && error.kind === 'transient',
    });
  } catch (error) {
    if (!(error instanceof AzureError)) throw error;
    const message = `Azure ${request.operation} failed: ${error.message}`;
    warn(message);
    throw new HttpsError(error.kind === 'timeout' ? 'deadline-exceeded' : 'unavailable', message);
  }
}
