export const FUNCTIONS_REGION = 'asia-northeast3';
export const CALL_TIMEOUT_MS = 20_000;

export const MAX_TEXT_LENGTH = 200;
export const MAX_ID_LENGTH = 100;

export const MIN_RECORDING_MS = 500;
export const MAX_RECORDING_MS = 15_000;
/** Above `MAX_RECORDING_MS`, because encoders pad a recording. */
export const MAX_AUDIO_MS = 16_000;
export const MAX_AUDIO_BYTES = 1024 * 1024;

export const CHALLENGE_SENTENCE_COUNT = 5;
export const MAX_EXCLUDED_SENTENCE_COUNT = 200;
