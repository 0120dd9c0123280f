import { MAX_TENSE_VOICE_ONSET_TIME_MS } from '@ttobak/api';
import type { Phoneme } from '@ttobak/korean';

import type { Recording } from '../audio/speechSegments';
import { measureVoiceOnsetTime } from '../audio/voiceOnsetTime';
import type { ServiceScore } from './serviceScores';

/** A tense stop is clearly wrong over this time, and a lax or aspirated one under the next. */
const MIN_CLEARLY_NOT_TENSE_MS = MAX_TENSE_VOICE_ONSET_TIME_MS + 5;
const MAX_CLEARLY_TENSE_MS = MAX_TENSE_VOICE_ONSET_TIME_MS - 15;
/** A word that starts further from the start of its segment follows some other sound. */
const MAX_WORD_OFFSET_MS = 200;

export interface StopSeries {
  lax: string;
  aspirated: string;
  tense: string;
}

const STOP_SERIES: StopSeries[] = [
  { lax: 'ㄱ', aspirated: 'ㅋ', tense: 'ㄲ' },
  { lax: 'ㄷ', aspirated: 'ㅌ', tense: 'ㄸ' },
  { lax: 'ㅂ', aspirated: 'ㅍ', tense: 'ㅃ' },
];

export function findStopSeries(jamo: string): StopSeries | undefined {
  return STOP_SERIES.find((series) => Object.values(series).includes(jamo));
}

/**
 * The stop that a clearly wrong voice onset time indicates instead of `jamo`, or null. Lax and
 * aspirated stops overlap in native speech, so this never judges between them.
 */
export function findSubstitutedStop(jamo: string, voiceOnsetTimeMs: number): string | null {
  const series = findStopSeries(jamo);
  if (!series) return null;
  if (jamo === series.tense) return voiceOnsetTimeMs > MIN_CLEARLY_NOT_TENSE_MS ? series.lax : null;
  return voiceOnsetTimeMs < MAX_CLEARLY_TENSE_MS ? series.tense : null;
}

/** The voice onset time of each stop that starts a speech segment, by index into `phonemes`. */
export function measurePhraseInitialStops(
  { samples, segments }: Recording,
  phonemes: Phoneme[],
  serviceScores: (ServiceScore | null)[],
): Map<number, number> {
  const voiceOnsetTimes = new Map<number, number>();
  for (const segment of segments.slice(0, 1)) {
    const phonemeIndex = serviceScores.findIndex((score) => score !== null);
    const word = serviceScores[phonemeIndex]?.word;
    if (!word || word.startMs - segment.startMs > MAX_WORD_OFFSET_MS) continue;
    if (!findStopSeries(phonemes[phonemeIndex].jamo)) continue;
    const voiceOnsetTimeMs = measureVoiceOnsetTime(samples, segment);
    if (voiceOnsetTimeMs !== null) voiceOnsetTimes.set(phonemeIndex, voiceOnsetTimeMs);
  }
  return voiceOnsetTimes;
}
