import { analyzeText } from '@ttobak/korean';
import { meanBy } from 'es-toolkit';

import type { SpeechAssessment, SpeechAssessor } from '../../../functions/src/speech';
import { type AssessorModel, computeLogLikelihoods, getMaxLogLikelihood } from './acousticModel';
import { decodeSpeech } from './decodeSpeech';
import { computeCepstra, computeFeatures } from './features';
import committedModel from './model.generated.json';
import { spellTranscript } from './transcript';
import { scoreWords } from './wordScores';

/** In log-likelihood per speech frame. */
const MIN_SYNTHETIC_MARGIN = 2;

/** Uses the human model, unless the synthetic one fits `samples` clearly better. */
function selectLogLikelihoods(model: AssessorModel, samples: Float32Array): Float32Array[] {
  const cepstra = computeCepstra(samples);
  const [human, synthetic] = [model.human, model.synthetic].map(({ states, priorCepstralMean }) =>
    computeLogLikelihoods(states, computeFeatures(cepstra, priorCepstralMean)),
  );
  const measureFit = (frames: Float32Array[]): number =>
    meanBy(
      frames.filter((_, index) => cepstra[index].isSpeech),
      getMaxLogLikelihood,
    );
  return measureFit(synthetic) - measureFit(human) >= MIN_SYNTHETIC_MARGIN ? synthetic : human;
}

function assessSamples(
  model: AssessorModel,
  samples: Float32Array,
  referenceText: string,
): SpeechAssessment | null {
  const reference = analyzeText(referenceText);
  const logLikelihoods = selectLogLikelihoods(model, samples);
  const path = decodeSpeech(reference, logLikelihoods);

  const transcript = spellTranscript(path.map((segment) => segment.arc));
  if (transcript === '') return null;
  return { words: scoreWords(reference, path, logLikelihoods), transcript };
}

/** Assesses speech with a small GMM-HMM, so that development needs no speech service. */
export function createLocalSpeechAssessor(model: AssessorModel = committedModel): SpeechAssessor {
  return {
    assessSpeech: (samples, referenceText) =>
      Promise.resolve(assessSamples(model, samples, referenceText)),
  };
}
