export type ApiErrorCode =
  | 'timeout'
  | 'quotaExceeded'
  | 'invalidArgument'
  | 'unauthenticated'
  | 'alreadyExists'
  | 'unavailable';

export class ApiError extends Error {
  readonly code: ApiErrorCode;

  constructor(code: ApiErrorCode, options?: ErrorOptions) {
    super(`Callable function failed with code "${code}"`, options);
    this.name = 'ApiError';
    this.code = code;
  }
}
