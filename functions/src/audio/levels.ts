import { getSampleCount } from './duration';

/** The power of digital silence, -120 dBFS, which keeps every level finite. */
const MIN_POWER = 1e-12;

/** The level in dBFS, without any DC offset, of the window that starts at each `stepMs`. */
export function measureLevels(
  samples: Float32Array,
  stepMs: number,
  windowMs: number,
): Float32Array {
  const stepLength = getSampleCount(stepMs);
  const windowLength = getSampleCount(windowMs);
  const frameCount = Math.max(0, Math.floor((samples.length - windowLength) / stepLength) + 1);
  return new Float32Array(frameCount).map((_, frameIndex) => {
    const startIndex = frameIndex * stepLength;
    let sum = 0;
    let squareSum = 0;
    for (let index = startIndex; index < startIndex + windowLength; index++) {
      sum += samples[index];
      squareSum += samples[index] * samples[index];
    }
    const power = squareSum / windowLength - (sum / windowLength) ** 2;
    return 10 * Math.log10(Math.max(power, MIN_POWER));
  });
}

/** `fraction` is between 0 and 1. Returns -Infinity when `levels` is empty. */
export function getPercentile(levels: Float32Array, fraction: number): number {
  return levels.toSorted().at(Math.floor(fraction * (levels.length - 1))) ?? -Infinity;
}
