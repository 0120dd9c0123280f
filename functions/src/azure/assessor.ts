import { encodeWav } from '../audio/wav';
import { SAMPLE_RATE_HZ, type SpeechAssessor } from '../speech';
import type { AzureConfig } from './config';
import { parseAssessedWords, parseTranscript } from './recognitionResponse';
import { sendAzureRequest } from './request';

const RECOGNITION_PATH =
  '/speech/recognition/conversation/cognitiveservices/v1?language=ko-KR&format=detailed&profanity=raw';

interface AssessorOptions {
  /** For each attempt of each of the two requests. */
  timeoutMs?: number;
  /** Receives each response body before it is parsed. */
  onResponse?: (body: unknown) => void;
}

function encodeAssessmentHeader(referenceText: string): string {
  const parameters = {
    ReferenceText: referenceText,
    GradingSystem: 'HundredMark',
    Granularity: 'Phoneme',
    Dimension: 'Comprehensive',
    EnableMiscue: true,
  };
  return Buffer.from(JSON.stringify(parameters)).toString('base64');
}

/**
 * Sends the audio twice in parallel, because the transcript of an assessment repeats the reference
 * text. `getConfig` is called for each request: a secret is readable only inside a handler.
 */
export function createAzureSpeechAssessor(
  getConfig: () => AzureConfig,
  { timeoutMs, onResponse }: AssessorOptions = {},
): SpeechAssessor {
  async function readBody(response: Response): Promise<unknown> {
    const body: unknown = await response.json();
    onResponse?.(body);
    return body;
  }

  return {
    async assessSpeech(samples, referenceText) {
      const { key, recognitionOrigin } = getConfig();
      const request = {
        url: recognitionOrigin + RECOGNITION_PATH,
        body: encodeWav(samples),
        timeoutMs,
      };
      const headers = {
        'Ocp-Apim-Subscription-Key': key,
        'Content-Type': `audio/wav; codecs=audio/pcm; samplerate=${SAMPLE_RATE_HZ}`,
        Accept: 'application/json',
      };
      const [words, transcript] = await Promise.all([
        sendAzureRequest({
          ...request,
          operation: 'pronunciation assessment',
          headers: {
            ...headers,
            'Pronunciation-Assessment': encodeAssessmentHeader(referenceText),
          },
          readResponse: async (response) => parseAssessedWords(await readBody(response)),
        }),
        // A failure is already logged, and the attempt can be scored without the transcript.
        sendAzureRequest({
          ...request,
          operation: 'speech recognition',
          headers,
          readResponse: async (response) => parseTranscript(await readBody(response)),
        }).catch(() => null),
      ]);
      return words && { words, transcript };
    },
  };
}
