import FFT from 'fft.js';

import { SAMPLE_RATE_HZ } from '../speech';
import { getDurationMs, getSampleCount } from './duration';

/** 8 ms, short enough to locate the burst of a stop. */
const WINDOW_LENGTH = 128;
const BIN_WIDTH_HZ = SAMPLE_RATE_HZ / WINDOW_LENGTH;

/**
 * A coarse spectrogram, indexed by band and then by frame. A band lies between two neighbouring
 * `bandEdgesHz`, a frame is centred on a multiple of `stepMs`, and a value is mean power per bin.
 */
export function measureBandPowers(
  samples: Float32Array,
  bandEdgesHz: number[],
  stepMs: number,
): Float32Array[] {
  const fft = new FFT(WINDOW_LENGTH);
  const window = Array.from(
    { length: WINDOW_LENGTH },
    (_, index) => Math.sin((Math.PI * index) / WINDOW_LENGTH) ** 2,
  );
  const frame = new Float64Array(WINDOW_LENGTH);
  const spectrum = new Float64Array(2 * WINDOW_LENGTH);
  const edgeBins = bandEdgesHz.map((edgeHz) => Math.round(edgeHz / BIN_WIDTH_HZ));
  const frameCount = Math.floor(getDurationMs(samples) / stepMs);
  const bands = edgeBins.slice(1).map(() => new Float32Array(frameCount));

  for (let frameIndex = 0; frameIndex < frameCount; frameIndex++) {
    const startIndex = getSampleCount(frameIndex * stepMs) - WINDOW_LENGTH / 2;
    for (let index = 0; index < WINDOW_LENGTH; index++) {
      frame[index] = window[index] * (samples[startIndex + index] ?? 0);
    }
    fft.realTransform(spectrum, frame);
    bands.forEach((powers, bandIndex) => {
      const [startBin, endBin] = [edgeBins[bandIndex], edgeBins[bandIndex + 1]];
      for (let bin = startBin; bin < endBin; bin++) {
        powers[frameIndex] +=
          (spectrum[2 * bin] ** 2 + spectrum[2 * bin + 1] ** 2) / (endBin - startBin);
      }
    });
  }
  return bands;
}
