import { clamp } from 'es-toolkit';
import { WaveFile } from 'wavefile';

import { SAMPLE_RATE_HZ } from '../speech';

const MAX_INT16 = 32_767;

/** Encodes mono PCM at `SAMPLE_RATE_HZ` as a 16-bit WAV file. */
export function encodeWav(samples: Float32Array): Uint8Array<ArrayBuffer> {
  const integerSamples = samples.map((sample) => Math.round(clamp(sample, -1, 1) * MAX_INT16));
  const waveFile = new WaveFile();
  waveFile.fromScratch(1, SAMPLE_RATE_HZ, '16', integerSamples);
  return new Uint8Array(waveFile.toBuffer());
}
