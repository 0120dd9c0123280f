import { MAX_TENSE_VOICE_ONSET_TIME_MS } from '@ttobak/api';
import type { Phoneme } from '@ttobak/korean';

import type { Recording, SpeechSegment } from '../audio/speechSegments';
import { measureVoiceOnset, type VoiceOnset } from '../audio/voiceOnsetTime';
import type { WordAssessment } from '../speech';

/** A lax stop in fast native speech can be well inside the tense zone. */
const MIN_LAX_VOICE_ONSET_TIME_MS = 16;
/** The back of the tongue releases slowly, most of all before a high vowel or a glide. */
const VELAR_ALLOWANCE_MS = 4;
const VELAR_HIGH_VOWEL_ALLOWANCE_MS = 12;
const LOW_AND_MID_VOWELS = 'ㅏㅐㅓㅔㅗ';
/** How far the measured voicing may precede the service's start time of its word. */
const MAX_TIMING_ERROR_MS = 50;

const STOP_SERIES = [
  { lax: 'ㄱ', aspirated: 'ㅋ', tense: 'ㄲ' },
  { lax: 'ㄷ', aspirated: 'ㅌ', tense: 'ㄸ' },
  { lax: 'ㅂ', aspirated: 'ㅍ', tense: 'ㅃ' },
];

export interface StopMeasurement {
  voiceOnsetTimeMs: number;
  /** The stop that the time indicates instead of the expected one, or null when it fits. */
  substitutedJamo: string | null;
}

export function findStopSeries(jamo: string): (typeof STOP_SERIES)[number] | undefined {
  return STOP_SERIES.find((series) => Object.values(series).includes(jamo));
}

function getTenseAllowanceMs(jamo: string, vowel: string): number {
  if (jamo !== 'ㄲ') return 0;
  return LOW_AND_MID_VOWELS.includes(vowel) ? VELAR_ALLOWANCE_MS : VELAR_HIGH_VOWEL_ALLOWANCE_MS;
}

/**
 * Judges tense against the rest; lax and aspirated stops overlap in native speech. Returns null for
 * a time that is in the wrong zone, but not clearly, so that the gauge never contradicts the score.
 */
export function judgeStop(
  jamo: string,
  vowel: string,
  { burstMs, voicingMs, isNoisy }: VoiceOnset,
): StopMeasurement | null {
  const series = findStopSeries(jamo);
  if (!series) return null;
  const voiceOnsetTimeMs = voicingMs - burstMs;
  const excessMs = voiceOnsetTimeMs - MAX_TENSE_VOICE_ONSET_TIME_MS;

  if (jamo === series.tense) {
    if (excessMs <= 0) return { voiceOnsetTimeMs, substitutedJamo: null };
    return excessMs > getTenseAllowanceMs(jamo, vowel)
      ? { voiceOnsetTimeMs, substitutedJamo: series.lax }
      : null;
  }
  if (excessMs > 0) return { voiceOnsetTimeMs, substitutedJamo: null };
  const isClearlyTense = !isNoisy && voiceOnsetTimeMs < MIN_LAX_VOICE_ONSET_TIME_MS;
  return isClearlyTense ? { voiceOnsetTimeMs, substitutedJamo: series.tense } : null;
}

/** The last segment that has started by `timeMs`, or else the first one. */
function findSegment(segments: SpeechSegment[], timeMs: number): SpeechSegment | undefined {
  return segments.findLast(({ startMs }) => startMs <= timeMs) ?? segments.at(0);
}

/**
 * Measures each stop that starts both a word and a speech segment. `words` has the service's word
 * for each of `phonemes`, whose indexes are the keys of the result.
 */
export function measurePhraseInitialStops(
  { samples, segments }: Recording,
  phonemes: Phoneme[],
  words: (WordAssessment | undefined)[],
): Map<number, StopMeasurement> {
  const measurements = new Map<number, StopMeasurement>();
  words.forEach((word, index) => {
    if (!word || word === words[index - 1] || !findStopSeries(phonemes[index].jamo)) return;
    // Times inside the words are used, because the service's word edges can reach into a pause.
    const segment = findSegment(segments, word.startMs + word.durationMs / 4);
    const previousWord = words.slice(0, index).findLast((candidate) => candidate !== undefined);
    const previousSegment =
      previousWord &&
      findSegment(segments, previousWord.startMs + (previousWord.durationMs * 3) / 4);
    if (!segment || segment === previousSegment) return;

    const onset = measureVoiceOnset(samples, segment);
    // A vowel well before the word belongs to a filler, a false start or a vibration.
    if (!onset || onset.voicingMs < word.startMs - MAX_TIMING_ERROR_MS) return;
    const measurement = judgeStop(phonemes[index].jamo, phonemes[index + 1].jamo, onset);
    if (measurement) measurements.set(index, measurement);
  });
  return measurements;
}
