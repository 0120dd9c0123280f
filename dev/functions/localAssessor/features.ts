import { range, sum, sumBy } from 'es-toolkit';

import { computeMelSpectrogram, MEL_BAND_COUNT } from './melSpectrogram';

const COEFFICIENT_COUNT = 13;
/** Added to each band, relative to the loudest frame, so digital silence resembles a quiet room. */
const RELATIVE_ENERGY_FLOOR = 1e-6;
const MIN_RELATIVE_SPEECH_ENERGY = 3e-3;
const PRIOR_WEIGHT_FRAMES = 150;

const DCT_MATRIX = range(COEFFICIENT_COUNT).map((coefficient) =>
  range(MEL_BAND_COUNT).map(
    (band) =>
      Math.sqrt(2 / MEL_BAND_COUNT) *
      Math.cos((Math.PI * coefficient * (band + 0.5)) / MEL_BAND_COUNT),
  ),
);

export interface CepstralFrame {
  coefficients: number[];
  /** Decided by energy alone. */
  isSpeech: boolean;
}

function getDotProduct(left: number[], right: number[]): number {
  let product = 0;
  for (let index = 0; index < left.length; index++) product += left[index] * right[index];
  return product;
}

/** Returns the MFCCs of each frame. They do not depend on the gain of `samples`. */
export function computeCepstra(samples: Float32Array, warpFactor = 1): CepstralFrame[] {
  const spectrogram = computeMelSpectrogram(samples, warpFactor);
  const peakEnergy = Math.max(Number.EPSILON, ...spectrogram.map((bands) => sum(bands)));
  return spectrogram.map((bands) => {
    const logEnergies = bands.map((energy) =>
      Math.log(energy / peakEnergy + RELATIVE_ENERGY_FLOOR),
    );
    return {
      coefficients: DCT_MATRIX.map((basis) => getDotProduct(basis, logEnergies)),
      isSpeech: sum(bands) / peakEnergy >= MIN_RELATIVE_SPEECH_ENERGY,
    };
  });
}

/** The mean of a lone syllable is its vowel, so the estimate is shrunk toward `priorMean`. */
function estimateCepstralMean(cepstra: CepstralFrame[], priorMean: number[]): number[] {
  const speechFrames = cepstra.filter((frame) => frame.isSpeech);
  return priorMean.map(
    (prior, index) =>
      (sumBy(speechFrames, (frame) => frame.coefficients[index]) + PRIOR_WEIGHT_FRAMES * prior) /
      (speechFrames.length + PRIOR_WEIGHT_FRAMES),
  );
}

/** The regression slope over two frames on each side. */
function computeDeltas(frames: number[][]): number[][] {
  return frames.map((frame, frameIndex) => {
    const [before2, before1, after1, after2] = [-2, -1, 1, 2].map(
      (offset) => frames[Math.min(Math.max(frameIndex + offset, 0), frames.length - 1)],
    );
    return frame.map(
      (_, index) => (after1[index] - before1[index] + 2 * (after2[index] - before2[index])) / 10,
    );
  });
}

/** Returns one vector a frame: mean-normalized MFCCs and their first and second derivatives. */
export function computeFeatures(cepstra: CepstralFrame[], priorMean: number[]): Float64Array[] {
  const cepstralMean = estimateCepstralMean(cepstra, priorMean);
  const normalized = cepstra.map(({ coefficients }) =>
    coefficients.map((value, index) => value - cepstralMean[index]),
  );
  const deltas = computeDeltas(normalized);
  const deltaDeltas = computeDeltas(deltas);
  return normalized.map(
    (frame, index) => new Float64Array(frame.concat(deltas[index], deltaDeltas[index])),
  );
}
