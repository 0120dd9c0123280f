import { sliceSamples } from './duration';
import { measureLevels } from './levels';
import type { SpeechSegment } from './speechSegments';

const SEARCH_MS = 250;
const MAX_VOWEL_LEVEL_UNDER_PEAK_DB = 10;

/** The time from the start of `segment` to its first vowel, or null when it starts with one. */
export function measureVoiceOnsetTime(
  samples: Float32Array,
  segment: SpeechSegment,
): number | null {
  const levels = measureLevels(
    sliceSamples(samples, segment.startMs, segment.startMs + SEARCH_MS),
    1,
    8,
  );
  const thresholdDb = Math.max(...levels) - MAX_VOWEL_LEVEL_UNDER_PEAK_DB;
  const vowelStartMs = levels.findIndex((level) => level >= thresholdDb);
  return vowelStartMs > 0 ? vowelStartMs : null;
}
