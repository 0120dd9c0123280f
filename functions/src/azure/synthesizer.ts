import type { Voice } from '@ttobak/api';
import { escape } from 'es-toolkit';

import type { SpeechSynthesizer } from '../speech';
import type { AzureConfig } from './config';
import { AzureError, sendAzureRequest } from './request';

const VOICE_NAMES: Record<Voice, string> = {
  female: 'ko-KR-SunHiNeural',
  male: 'ko-KR-InJoonNeural',
};

/** Control characters, lone surrogates and noncharacters, which include all that XML forbids. */
const NON_XML_CHARACTERS = /[\p{Control}\p{Surrogate}\p{Noncharacter_Code_Point}]/gu;

interface SynthesisRequest {
  text: string;
  voice: Voice;
  rate: number;
  outputFormat: string;
}

function createSsml({ text, voice, rate }: SynthesisRequest): string {
  const escapedText = escape(text.replace(NON_XML_CHARACTERS, ' '));
  // The rate is a plain multiplier: "60%" would mean 60% faster.
  const content = rate === 1 ? escapedText : `<prosody rate="${rate}">${escapedText}</prosody>`;
  return `<speak version="1.0" xmlns="http://www.w3.org/2001/10/synthesis" xml:lang="ko-KR"><voice name="${VOICE_NAMES[voice]}">${content}</voice></speak>`;
}

async function readAudio(response: Response): Promise<Uint8Array> {
  const audio = new Uint8Array(await response.arrayBuffer());
  if (audio.length === 0) throw new AzureError('response without audio', 'transient');
  return audio;
}

export function requestSynthesis(
  { key, synthesisOrigin }: AzureConfig,
  request: SynthesisRequest,
): Promise<Uint8Array> {
  return sendAzureRequest({
    operation: 'speech synthesis',
    url: `${synthesisOrigin}/cognitiveservices/v1`,
    headers: {
      'Ocp-Apim-Subscription-Key': key,
      'Content-Type': 'application/ssml+xml',
      'X-Microsoft-OutputFormat': request.outputFormat,
      'User-Agent': 'ttobak',
    },
    body: createSsml(request),
    readResponse: readAudio,
  });
}

/** `getConfig` is called for each request: a secret is readable only inside a handler. */
export function createAzureSpeechSynthesizer(getConfig: () => AzureConfig): SpeechSynthesizer {
  return {
    mimeType: 'audio/mpeg',
    synthesizeSpeech: (text, voice, rate) =>
      requestSynthesis(getConfig(), {
        text,
        voice,
        rate,
        outputFormat: 'audio-24khz-48kbitrate-mono-mp3',
      }),
  };
}
