import { randomUUID } from 'node:crypto';

import { type AttemptScore, MIN_RECORDING_MS } from '@ttobak/api';
import { analyzeText, type TextAnalysis } from '@ttobak/korean';
import { meanBy } from 'es-toolkit';

import { getSampleCount } from '../../../functions/src/audio/duration';
import { createScoreAttemptHandler } from '../../../functions/src/scoreAttempt';
import type { SpeechAssessor, WordAssessment } from '../../../functions/src/speech';

const MIN_SIMULATED_SCORE = 88;
const SIMULATED_SCORE_COUNT = 11;

/** Phoneme scores of 88 to 98, which Azure is reported to give even to a wrong sound. No timings. */
export function simulateWords({ syllables }: TextAnalysis): WordAssessment[] {
  const words = Map.groupBy(syllables, ({ wordIndex }) => wordIndex).values();
  return [...words].map((wordSyllables, wordIndex) => {
    const phonemes = wordSyllables
      .flatMap((syllable) => syllable.phonemes)
      .map((_, index) => ({
        score: MIN_SIMULATED_SCORE + ((wordIndex + 7 * index) % SIMULATED_SCORE_COUNT),
        startMs: 0,
        durationMs: 0,
      }));
    return {
      text: wordSyllables.map(({ written }) => written).join(''),
      score: meanBy(phonemes, ({ score }) => score),
      startMs: 0,
      durationMs: 0,
      isOmitted: false,
      syllables: [],
      phonemes,
    };
  });
}

/** A service that notices nothing: high scores, and a transcript corrected to the reference text. */
export function createSimulatedAssessor(): SpeechAssessor {
  return {
    assessSpeech: (_samples, referenceText) =>
      Promise.resolve({
        words: simulateWords(analyzeText(referenceText)),
        transcript: referenceText,
      }),
  };
}

/** Runs `scoreAttempt` on PCM, padded to the minimum length. Returns null for `silence`. */
export async function scoreSamples(
  assessor: SpeechAssessor,
  samples: Float32Array,
  text: string,
): Promise<AttemptScore | null> {
  const paddedSamples = new Float32Array(
    Math.max(samples.length, getSampleCount(MIN_RECORDING_MS)),
  );
  paddedSamples.set(samples);
  const decoder = { decodeAudio: () => Promise.resolve(paddedSamples) };
  const request = { itemId: 'evaluation', text, audioBase64: '', installId: randomUUID() };
  const response = await createScoreAttemptHandler({ decoder, assessor })(request);
  return 'error' in response ? null : response;
}
