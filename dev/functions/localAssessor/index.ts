import { analyzeText } from '@ttobak/korean';

import type { SpeechAssessment, SpeechAssessor } from '../../../functions/src/speech';
import { type AcousticModel, computeLogLikelihoods } from './acousticModel';
import { createDecodingGraph } from './decodingGraph';
import { computeCepstra, computeFeatures } from './features';
import committedModel from './model.generated.json';
import { spellTranscript } from './transcript';
import { findBestPath } from './viterbi';
import { scoreWords } from './wordScores';

function assessSamples(
  model: AcousticModel,
  samples: Float32Array,
  referenceText: string,
): SpeechAssessment | null {
  const reference = analyzeText(referenceText);
  const features = computeFeatures(computeCepstra(samples), model.priorCepstralMean);
  const logLikelihoods = computeLogLikelihoods(model.states, features);
  const path = findBestPath(createDecodingGraph(reference.syllables), logLikelihoods);

  const transcript = spellTranscript(path.map((segment) => segment.arc));
  if (transcript === '') return null;
  return { words: scoreWords(reference, path, logLikelihoods), transcript };
}

/** Assesses speech with a small GMM-HMM, so that development needs no speech service. */
export function createLocalSpeechAssessor(model: AcousticModel = committedModel): SpeechAssessor {
  return {
    assessSpeech: (samples, referenceText) =>
      Promise.resolve(assessSamples(model, samples, referenceText)),
  };
}
