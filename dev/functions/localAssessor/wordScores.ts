import type { Phoneme, TextAnalysis } from '@ttobak/korean';
import { clamp, meanBy } from 'es-toolkit';

import type { TimedScore, WordAssessment } from '../../../functions/src/speech';
import { getMaxLogLikelihood } from './acousticModel';
import type { DecodingArc } from './decodingGraph';
import { FRAME_STEP_MS } from './melSpectrogram';
import { getPhone } from './phones';
import type { Segment } from './viterbi';

// The mean log-likelihood deficits that map to scores of 100 and 0.
const FULL_SCORE_DEFICIT = 3;
const ZERO_SCORE_DEFICIT = 12;

const OMITTED: TimedScore = { score: 0, startMs: 0, durationMs: 0 };

/** Goodness of pronunciation: how far the expected phone trails the most likely state of each frame. */
function scorePhoneme(
  phoneme: Phoneme,
  path: Segment<DecodingArc>[],
  logLikelihoods: Float32Array[],
): TimedScore {
  const segment = path.find(({ arc }) => arc.label?.expectedPhoneme === phoneme);
  if (!segment || segment.startFrame === segment.endFrame) return OMITTED;

  const { stateIndexes } = getPhone(phoneme);
  const frames = logLikelihoods.slice(segment.startFrame, segment.endFrame);
  const deficit = meanBy(
    frames,
    (frame) => getMaxLogLikelihood(frame) - Math.max(...stateIndexes.map((index) => frame[index])),
  );
  const fraction = (ZERO_SCORE_DEFICIT - deficit) / (ZERO_SCORE_DEFICIT - FULL_SCORE_DEFICIT);
  return {
    score: 100 * clamp(fraction, 0, 1),
    startMs: segment.startFrame * FRAME_STEP_MS,
    durationMs: frames.length * FRAME_STEP_MS,
  };
}

function mergeScores(scores: TimedScore[]): TimedScore {
  const spokenScores = scores.filter(({ durationMs }) => durationMs > 0);
  if (spokenScores.length === 0) return OMITTED;
  const { startMs } = spokenScores[0];
  const endMs = Math.max(...spokenScores.map((entry) => entry.startMs + entry.durationMs));
  return { score: meanBy(scores, ({ score }) => score), startMs, durationMs: endMs - startMs };
}

/** Scores each word of the reference that contains Hangul. */
export function scoreWords(
  reference: TextAnalysis,
  path: Segment<DecodingArc>[],
  logLikelihoods: Float32Array[],
): WordAssessment[] {
  return reference.words.flatMap((word, wordIndex) => {
    const scoresBySyllable = reference.syllables
      .filter((syllable) => syllable.wordIndex === wordIndex)
      .map(({ phonemes }) =>
        phonemes.map((phoneme) => scorePhoneme(phoneme, path, logLikelihoods)),
      );
    if (scoresBySyllable.length === 0) return [];

    const wordScore = mergeScores(scoresBySyllable.flat());
    const isOmitted = wordScore.durationMs === 0;
    return {
      ...wordScore,
      text: word.reading,
      isOmitted,
      syllables: isOmitted ? [] : scoresBySyllable.map(mergeScores),
      phonemes: isOmitted ? [] : scoresBySyllable.flat(),
    };
  });
}
