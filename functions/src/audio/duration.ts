import { SAMPLE_RATE_HZ } from '../speech';

const SAMPLES_PER_MS = SAMPLE_RATE_HZ / 1000;

export function getSampleCount(durationMs: number): number {
  return Math.round(durationMs * SAMPLES_PER_MS);
}

export function getDurationMs(samples: Float32Array): number {
  return samples.length / SAMPLES_PER_MS;
}

/** A view of `samples` between two times, limited to the samples that exist. */
export function sliceSamples(samples: Float32Array, startMs: number, endMs: number): Float32Array {
  return samples.subarray(getSampleCount(Math.max(0, startMs)), getSampleCount(Math.max(0, endMs)));
}
