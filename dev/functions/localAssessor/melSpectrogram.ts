import { range } from 'es-toolkit';
import FFT from 'fft.js';

import { SAMPLE_RATE_HZ } from '../../../functions/src/speech';

export const FRAME_STEP_MS = 10;
export const MEL_BAND_COUNT = 24;

const FRAME_STEP = (SAMPLE_RATE_HZ * FRAME_STEP_MS) / 1000;
const FRAME_LENGTH = 400;
const FFT_SIZE = 512;
const PRE_EMPHASIS = 0.97;
const MIN_FREQUENCY_HZ = 100;
/** Below the cutoff of resamplers and speech codecs, so that they do not change the features. */
const MAX_FREQUENCY_HZ = 6800;

const HAMMING_WINDOW = range(FRAME_LENGTH).map(
  (index) => 0.54 - 0.46 * Math.cos((2 * Math.PI * index) / (FRAME_LENGTH - 1)),
);

interface MelFilter {
  startBin: number;
  weights: number[];
}

function convertHzToMel(frequencyHz: number): number {
  return 1127 * Math.log1p(frequencyHz / 700);
}

function convertMelToHz(mel: number): number {
  return 700 * Math.expm1(mel / 1127);
}

function createMelFilters(warpFactor: number): MelFilter[] {
  const minMel = convertHzToMel(MIN_FREQUENCY_HZ);
  const melStep = (convertHzToMel(MAX_FREQUENCY_HZ) - minMel) / (MEL_BAND_COUNT + 1);
  const edgeBins = range(MEL_BAND_COUNT + 2).map(
    (index) => (convertMelToHz(minMel + index * melStep) * warpFactor * FFT_SIZE) / SAMPLE_RATE_HZ,
  );
  return range(MEL_BAND_COUNT).map((band) => {
    const [low, center, high] = edgeBins.slice(band, band + 3);
    const startBin = Math.ceil(low);
    const weights = range(startBin, Math.ceil(high)).map((bin) =>
      Math.min((bin - low) / (center - low), (high - bin) / (high - center)),
    );
    return { startBin, weights };
  });
}

/** `spectrum` interleaves real and imaginary parts. */
function getBandEnergy(spectrum: Float64Array, { startBin, weights }: MelFilter): number {
  let energy = 0;
  for (let index = 0; index < weights.length; index++) {
    const real = spectrum[2 * (startBin + index)];
    const imaginary = spectrum[2 * (startBin + index) + 1];
    energy += weights[index] * (real * real + imaginary * imaginary);
  }
  return energy;
}

/**
 * Returns the mel band energies of each frame. `warpFactor` scales the frequency axis,
 * which simulates another vocal tract length in training.
 */
export function computeMelSpectrogram(samples: Float32Array, warpFactor = 1): number[][] {
  const filters = createMelFilters(warpFactor);
  const fft = new FFT(FFT_SIZE);
  const frame = new Float64Array(FFT_SIZE);
  const spectrum = new Float64Array(2 * FFT_SIZE);

  const spectrogram: number[][] = [];
  for (let start = 1; start + FRAME_LENGTH <= samples.length; start += FRAME_STEP) {
    for (let index = 0; index < FRAME_LENGTH; index++) {
      const emphasized = samples[start + index] - PRE_EMPHASIS * samples[start + index - 1];
      frame[index] = emphasized * HAMMING_WINDOW[index];
    }
    fft.realTransform(spectrum, frame);
    spectrogram.push(filters.map((filter) => getBandEnergy(spectrum, filter)));
  }
  return spectrogram;
}
