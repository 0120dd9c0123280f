import { PitchDetector } from 'pitchy';

import { SAMPLE_RATE_HZ } from '../speech';
import { getDurationMs, getSampleCount, sliceSamples } from './duration';
import { measureLevel } from './levels';

/** Holds two periods of the lowest pitch. */
const WINDOW_MS = 32;
const STEP_MS = 8;
const MIN_PITCH_HZ = 65;
const MAX_PITCH_HZ = 500;
const MIN_CLARITY = 0.8;

/** The middle of the first periodic window of at least `minLevelDb`, or null when there is none. */
export function findVoicedTimeMs(samples: Float32Array, minLevelDb: number): number | null {
  const detector = PitchDetector.forFloat32Array(getSampleCount(WINDOW_MS));
  for (let startMs = 0; startMs + WINDOW_MS <= getDurationMs(samples); startMs += STEP_MS) {
    const window = sliceSamples(samples, startMs, startMs + WINDOW_MS);
    if (measureLevel(window) < minLevelDb) continue;
    const [pitchHz, clarity] = detector.findPitch(window, SAMPLE_RATE_HZ);
    if (clarity >= MIN_CLARITY && pitchHz >= MIN_PITCH_HZ && pitchHz <= MAX_PITCH_HZ)
      return startMs + WINDOW_MS / 2;
  }
  return null;
}
