import { clamp, sumBy } from 'es-toolkit';

import type { SpeechSegment } from '../audio/speechSegments';
import type { TimedScore } from '../speech';

/** Native readers pause this long between phrases. Only the excess is penalized. */
const MAX_NATURAL_PAUSE_MS = 600;
const PAUSE_PENALTY_PER_SECOND = 15;

/** About half the pace of native read speech. */
const MIN_SYLLABLES_PER_SECOND = 3;
/** The penalty as the pace approaches zero. */
const MAX_PACE_PENALTY = 80;
/** A short word is naturally drawn out, so its pace is not judged. */
const MIN_PACED_SYLLABLE_COUNT = 5;

/**
 * The start index and the exclusive end index of the segments in which the service heard `words`.
 * A sound outside them, such as a vibration or another voice, does not make a pause.
 */
export function findReadingRange(segments: SpeechSegment[], words: TimedScore[]): [number, number] {
  const hasWord = (segment: SpeechSegment): boolean =>
    words.some(
      ({ startMs, durationMs }) =>
        startMs < segment.endMs && startMs + durationMs > segment.startMs,
    );
  if (!segments.some(hasWord)) return [0, segments.length];
  return [segments.findIndex(hasWord), segments.findLastIndex(hasWord) + 1];
}

/** 100 minus pause and pace penalties. `segments` is not empty; silence around them is ignored. */
export function getFluency(segments: SpeechSegment[], spokenSyllableCount: number): number {
  const pausesMs = segments.slice(1).map(({ startMs }, index) => startMs - segments[index].endMs);
  const excessPauseSeconds =
    sumBy(pausesMs, (pauseMs) => Math.max(0, pauseMs - MAX_NATURAL_PAUSE_MS)) / 1000;
  const pausePenalty = excessPauseSeconds * PAUSE_PENALTY_PER_SECOND;

  const utteranceSeconds = (segments[segments.length - 1].endMs - segments[0].startMs) / 1000;
  const syllablesPerSecond = spokenSyllableCount / (utteranceSeconds - excessPauseSeconds);
  const paceDeficit = Math.max(0, 1 - syllablesPerSecond / MIN_SYLLABLES_PER_SECOND);
  const pacePenalty =
    spokenSyllableCount < MIN_PACED_SYLLABLE_COUNT ? 0 : paceDeficit * MAX_PACE_PENALTY;

  return Math.round(clamp(100 - pausePenalty - pacePenalty, 0, 100));
}
