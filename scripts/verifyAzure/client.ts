import { type AzureConfig, createAzureSpeechAssessor } from '../../functions/src/azure';
import { requestSynthesis } from '../../functions/src/azure/synthesizer';
import type { SpeechAssessor } from '../../functions/src/speech';

const INT16_RANGE = 32_768;

export interface AzureClient {
  assessor: SpeechAssessor;
  synthesizeSamples: (text: string) => Promise<Float32Array>;
  /** Every body that assessment and plain recognition returned, in order of arrival. */
  responseBodies: unknown[];
}

export function createAzureClient(config: AzureConfig): AzureClient {
  const responseBodies: unknown[] = [];
  return {
    responseBodies,
    assessor: createAzureSpeechAssessor(() => config, {
      onResponse: (body) => responseBodies.push(body),
    }),
    async synthesizeSamples(text) {
      const audio = await requestSynthesis(config, {
        text,
        voice: 'female',
        rate: 1,
        outputFormat: 'raw-16khz-16bit-mono-pcm',
      });
      return Float32Array.from(new Int16Array(audio.buffer), (sample) => sample / INT16_RANGE);
    },
  };
}
