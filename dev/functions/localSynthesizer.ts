import loadEspeak from '@echogarden/espeak-ng-emscripten';
import type { Voice } from '@ttobak/api';
import { getPronunciation } from '@ttobak/korean';
import { once } from 'es-toolkit';

import { convertToSpeechPcm } from '../../functions/src/audio/resample';
import { encodeWav } from '../../functions/src/audio/wav';
import type { SpeechSynthesizer } from '../../functions/src/speech';

const VOICE_NAMES: Record<Voice, string> = { female: 'ko+f2', male: 'ko' };
const NORMAL_WORDS_PER_MINUTE = 160;
const INT16_FULL_SCALE = 32_768;
/** espeak-ng parses its input as SSML and reads symbols aloud in English. */
const UNSPOKEN_CHARACTERS = /[^가-힣 .,?!]/gu;

interface LocalSpeechSynthesizer extends SpeechSynthesizer {
  /** The audio of `synthesizeSpeech` as PCM at `SAMPLE_RATE_HZ`. */
  synthesizeSamples: (text: string, voice: Voice, rate: number) => Promise<Float32Array>;
}

/** Speaks with espeak-ng, which is loaded by the first call. */
export function createLocalSpeechSynthesizer(): LocalSpeechSynthesizer {
  const loadWorker = once(async () => new (await loadEspeak()).eSpeakNGWorker());

  async function synthesizeSamples(
    text: string,
    voice: Voice,
    rate: number,
  ): Promise<Float32Array> {
    const worker = await loadWorker();
    worker.set_voice(VOICE_NAMES[voice]);
    worker.set_rate(Math.round(NORMAL_WORDS_PER_MINUTE * rate));

    // espeak-ng omits most sound changes, so it receives the pronounced spelling.
    const spokenText = getPronunciation(text).replace(UNSPOKEN_CHARACTERS, '');
    const samples: number[] = [];
    worker.synthesize(spokenText, (chunk) => {
      for (const sample of chunk) samples.push(sample / INT16_FULL_SCALE);
    });
    return convertToSpeechPcm([Float32Array.from(samples)], worker.get_samplerate());
  }

  return {
    mimeType: 'audio/wav',
    synthesizeSamples,
    synthesizeSpeech: async (text, voice, rate) =>
      encodeWav(await synthesizeSamples(text, voice, rate)),
  };
}
