import { median } from 'es-toolkit';

import { createLocalSpeechAssessor } from '../../dev/functions/localAssessor';
import { getSampleCount, sliceSamples } from '../../functions/src/audio/duration';
import { detectSpeechSegments } from '../../functions/src/audio/speechSegments';
import type { Measurement } from '../report';
import { measureRate } from './scoring/rates';
import { createSimulatedAssessor, scoreSamples } from './scoring/simulation';
import { loadSpeechClips, type SpeechClip } from './speechClips';

const PAUSE_MS = 1000;

interface SentenceResult {
  fluency: number;
  pausedFluency: number;
  paddedFluency: number;
  completeness: number;
  halfCompleteness: number;
  halfDurationCompleteness: number;
}

function insertSilence(samples: Float32Array, index: number): Float32Array {
  const result = new Float32Array(samples.length + getSampleCount(PAUSE_MS));
  result.set(samples.subarray(0, index));
  result.set(samples.subarray(index), index + getSampleCount(PAUSE_MS));
  return result;
}

function cutAtHalfDuration(samples: Float32Array): Float32Array {
  const segments = detectSpeechSegments(samples);
  return sliceSamples(samples, 0, (segments[0].startMs + segments[segments.length - 1].endMs) / 2);
}

/** Cuts before the word that holds the middle of the text, by the local assessor's timings. */
async function cutAtHalfText(samples: Float32Array, text: string): Promise<Float32Array> {
  const wordIndex = text.slice(0, text.length / 2).split(' ').length - 1;
  const assessment = await createLocalSpeechAssessor().assessSpeech(samples, text);
  const nextWord = assessment?.words.slice(wordIndex).find(({ isOmitted }) => !isOmitted);
  return sliceSamples(samples, 0, nextWord?.startMs ?? 0);
}

/** A response without scores gives NaN, which fails every comparison. */
async function scoreSentence({ samples, text }: SpeechClip): Promise<SentenceResult> {
  const getFluency = async (audio: Float32Array): Promise<number> =>
    (await scoreSamples(createSimulatedAssessor(), audio, text))?.fluency ?? NaN;
  const getCompleteness = async (audio: Float32Array): Promise<number> =>
    (await scoreSamples(createLocalSpeechAssessor(), audio, text))?.completeness ?? NaN;
  const firstHalf = cutAtHalfDuration(samples);
  return {
    fluency: await getFluency(samples),
    pausedFluency: await getFluency(insertSilence(samples, firstHalf.length)),
    paddedFluency: await getFluency(insertSilence(insertSilence(samples, samples.length), 0)),
    completeness: await getCompleteness(samples),
    halfCompleteness: await getCompleteness(await cutAtHalfText(samples, text)),
    halfDurationCompleteness: await getCompleteness(firstHalf),
  };
}

/**
 * Scores native sentences through `scoreAttempt`. Pauses and half readings are simulated by editing
 * the audio. Completeness comes from the local assessor, whose training includes these sentences.
 */
export async function evaluateFluency(dataDirectory: string): Promise<Measurement[]> {
  const results: SentenceResult[] = [];
  for (const clip of await loadSpeechClips(dataDirectory)) {
    if (clip.kind === 'sentence') results.push(await scoreSentence(clip));
  }
  return [
    measureRate(
      'Native sentences with fluency of 85 or more',
      results.map(({ fluency }) => fluency >= 85),
      { minPercentage: 90 },
    ),
    measureRate(
      'Fluency lowered by an inserted 1 s pause',
      results.map(({ fluency, pausedFluency }) => pausedFluency < fluency),
      { minPercentage: 100 },
    ),
    measureRate(
      'Fluency unchanged by 1 s of silence at both edges',
      results.map(({ fluency, paddedFluency }) => paddedFluency === fluency),
    ),
    measureRate(
      'Completeness under 65 for the first half of the text (local assessor)',
      results.map(({ halfCompleteness }) => halfCompleteness < 65),
      { minPercentage: 100 },
    ),
    measureRate(
      'Completeness under 65 for the first half of the duration (local assessor)',
      results.map(({ halfDurationCompleteness }) => halfDurationCompleteness < 65),
    ),
    {
      name: 'Median completeness (local assessor)',
      value: `${median(results.map(({ completeness }) => completeness))} whole, ${median(results.map(({ halfCompleteness }) => halfCompleteness))} half`,
    },
  ];
}
