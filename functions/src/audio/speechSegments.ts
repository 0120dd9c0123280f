import { getDurationMs, getSampleCount, sliceSamples } from './duration';
import { getPercentile, measureLevels } from './levels';
import { findVoicedTimeMs } from './voicing';

const FRAME_MS = 10;
/** Longer than the closure of a tense or aspirated stop. */
const MIN_PAUSE_MS = 250;
/** An isolated sound with less active time is a click. */
const MIN_SPEECH_MS = 70;
/** An isolated sound that ends by this time is the press of the record button. */
const BUTTON_PRESS_END_MS = 120;

const MAX_DIGITAL_SILENCE_LEVEL_DB = -100;
const MIN_SPEECH_LEVEL_DB = -60;
const MIN_LEVEL_OVER_NOISE_DB = 8;
const MAX_LEVEL_UNDER_PEAK_DB = 35;
const MAX_VOWEL_LEVEL_UNDER_PEAK_DB = 25;
/** A sound that never varies is background noise under this level, and a held vowel over it. */
const MIN_STEADY_SPEECH_LEVEL_DB = -30;

/** The silence kept on each side of a segment by `shortenSilences`. */
const KEPT_SILENCE_MS = 500;

/** Speech without a pause in it. */
export interface SpeechSegment {
  startMs: number;
  endMs: number;
}

export interface Recording {
  samples: Float32Array;
  segments: SpeechSegment[];
}

/** The highest level that lasts `MIN_SPEECH_MS` in total, which a knock on the phone does not. */
function getPeakDb(levels: Float32Array): number {
  return levels.toSorted().at(-MIN_SPEECH_MS / FRAME_MS) ?? -Infinity;
}

function getSpeechThresholdDb(levels: Float32Array, peakDb: number): number {
  // Recorders and codecs add digital silence, which says nothing about the room's noise.
  const noiseDb = getPercentile(
    levels.filter((level) => level > MAX_DIGITAL_SILENCE_LEVEL_DB),
    0.05,
  );
  const overNoiseDb = noiseDb + MIN_LEVEL_OVER_NOISE_DB;
  if (peakDb <= overNoiseDb) return MIN_STEADY_SPEECH_LEVEL_DB;
  return Math.max(MIN_SPEECH_LEVEL_DB, overNoiseDb, peakDb - MAX_LEVEL_UNDER_PEAK_DB);
}

/** Finds speech by its level. Returns no segments for a silent recording. */
export function detectSpeechSegments(samples: Float32Array): SpeechSegment[] {
  const levels = measureLevels(samples, FRAME_MS);
  const peakDb = getPeakDb(levels);
  const thresholdDb = getSpeechThresholdDb(levels, peakDb);
  const candidates: (SpeechSegment & { activeMs: number })[] = [];
  levels.forEach((level, frameIndex) => {
    if (level < thresholdDb) return;
    const startMs = frameIndex * FRAME_MS;
    const current = candidates.at(-1);
    if (current && startMs - current.endMs < MIN_PAUSE_MS) {
      current.endMs = startMs + FRAME_MS;
      current.activeMs += FRAME_MS;
    } else {
      candidates.push({ startMs, endMs: startMs + FRAME_MS, activeMs: FRAME_MS });
    }
  });
  // A breath or handling noise has no vowel.
  const minVowelDb = peakDb - MAX_VOWEL_LEVEL_UNDER_PEAK_DB;
  return candidates
    .filter(({ activeMs, endMs }) => activeMs >= MIN_SPEECH_MS && endMs > BUTTON_PRESS_END_MS)
    .filter(
      ({ startMs, endMs }) =>
        findVoicedTimeMs(sliceSamples(samples, startMs, endMs), minVowelDb) !== null,
    )
    .map(({ startMs, endMs }) => ({ startMs, endMs }));
}

/** Removes the middle of long silences, because the speech service stops listening at one. */
export function shortenSilences({ samples, segments }: Recording): Recording {
  const keptSamples = new Float32Array(samples.length);
  let previousEndMs = 0;
  let removedMs = 0;
  const keptSegments = segments.map((segment) => {
    const startMs = Math.max(previousEndMs, segment.startMs - KEPT_SILENCE_MS);
    const endMs = Math.min(getDurationMs(samples), segment.endMs + KEPT_SILENCE_MS);
    removedMs += startMs - previousEndMs;
    previousEndMs = endMs;
    keptSamples.set(sliceSamples(samples, startMs, endMs), getSampleCount(startMs - removedMs));
    return { startMs: segment.startMs - removedMs, endMs: segment.endMs - removedMs };
  });
  return {
    samples: sliceSamples(keptSamples, 0, previousEndMs - removedMs),
    segments: keptSegments,
  };
}
