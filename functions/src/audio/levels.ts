import { getSampleCount } from './duration';

/** The power of digital silence, -120 dBFS, which keeps every level finite. */
const MIN_POWER = 1e-12;

/** The level of `samples` in dBFS, without any DC offset. */
export function measureLevel(samples: Float32Array): number {
  let sum = 0;
  let squareSum = 0;
  for (let index = 0; index < samples.length; index++) {
    sum += samples[index];
    squareSum += samples[index] * samples[index];
  }
  const power = squareSum / samples.length - (sum / samples.length) ** 2;
  return 10 * Math.log10(Math.max(power, MIN_POWER));
}

/** The level of each whole frame of `frameMs`. */
export function measureLevels(samples: Float32Array, frameMs: number): Float32Array {
  const frameLength = getSampleCount(frameMs);
  return Float32Array.from({ length: Math.floor(samples.length / frameLength) }, (_, index) =>
    measureLevel(samples.subarray(index * frameLength, (index + 1) * frameLength)),
  );
}

/** `fraction` is between 0 and 1. Returns -Infinity when `values` is empty. */
export function getPercentile(values: Float32Array, fraction: number): number {
  return values.toSorted().at(Math.floor(fraction * (values.length - 1))) ?? -Infinity;
}
