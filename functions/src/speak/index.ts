import { SLOW_SPEECH_RATE, type SpeakRequest, type SpeakResponse } from '@ttobak/api';

import { analyzeRequestText } from '../scoreAttempt/analyzeRequestText';
import type { SpeechSynthesizer } from '../speech';

interface SpeakDependencies {
  synthesizer: SpeechSynthesizer;
}

export function createSpeakHandler({
  synthesizer,
}: SpeakDependencies): (request: SpeakRequest) => Promise<SpeakResponse> {
  return async ({ text, voice }) => {
    // Digits are spelled out, so that the voice reads them as they are scored.
    const { reading } = analyzeRequestText(text);
    const [normalAudio, slowAudio] = await Promise.all([
      synthesizer.synthesizeSpeech(reading, voice, 1),
      synthesizer.synthesizeSpeech(reading, voice, SLOW_SPEECH_RATE),
    ]);
    return {
      normalAudioBase64: Buffer.from(normalAudio).toString('base64'),
      slowAudioBase64: Buffer.from(slowAudio).toString('base64'),
      mimeType: synthesizer.mimeType,
    };
  };
}
