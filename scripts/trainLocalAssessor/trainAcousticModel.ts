import { analyzeText, type Syllable } from '@ttobak/korean';
import { range } from 'es-toolkit';
import { xoroshiro128plus } from 'pure-rand/generator/xoroshiro128plus';

import { type AcousticModel, type Gaussian } from '../../dev/functions/localAssessor/acousticModel';
import { computeCepstra, computeFeatures } from '../../dev/functions/localAssessor/features';
import { STATE_COUNT } from '../../dev/functions/localAssessor/phones';
import { alignByViterbi, type Alignment, alignUniformly } from './alignment';
import { computeAugmentedCepstra } from './augmentation';
import { computeMean, computeVariance, fitGaussian, growMixture, refitMixture } from './mixtures';

const AUGMENTATION_SEED = 1;
/** The mixture size of each round of alignment and re-estimation. */
const GAUSSIAN_COUNTS = [1, 1, 1, 1, 2, 2, 2, 4, 4, 8];
const EM_STEPS_PER_ROUND = 3;

export interface Utterance {
  text: string;
  samples: Float32Array;
}

interface TrainingExample {
  syllables: Syllable[];
  /** The features of the recording, then those of its augmented copies. */
  featureSequences: Float64Array[][];
}

function groupFeaturesByState(
  examples: TrainingExample[],
  alignments: Alignment[],
): Float64Array[][] {
  const featuresByState = range(STATE_COUNT).map((): Float64Array[] => []);
  examples.forEach(({ featureSequences }, exampleIndex) => {
    for (const features of featureSequences) {
      alignments[exampleIndex].forEach((stateIndex, frameIndex) => {
        featuresByState[stateIndex].push(features[frameIndex]);
      });
    }
  });
  return featuresByState;
}

function trainStates(examples: TrainingExample[], initialAlignments: Alignment[]): Gaussian[][] {
  const globalVariance = computeVariance(
    examples.flatMap((example) => example.featureSequences[0]),
  );
  let states = groupFeaturesByState(examples, initialAlignments).map((features) => [
    fitGaussian(features, 1, globalVariance),
  ]);

  for (const gaussianCount of GAUSSIAN_COUNTS) {
    const alignments = examples.map(({ syllables, featureSequences }) =>
      alignByViterbi(syllables, featureSequences[0], states),
    );
    states = groupFeaturesByState(examples, alignments).map((features, stateIndex) => {
      let mixture = growMixture(states[stateIndex], gaussianCount);
      for (let step = 0; step < EM_STEPS_PER_ROUND; step++) {
        mixture = refitMixture(mixture, features, globalVariance);
      }
      return mixture;
    });
  }
  return states;
}

/** Viterbi training from a flat start. `utterances` must contain every phone. */
export function trainAcousticModel(utterances: Utterance[]): AcousticModel {
  const random = xoroshiro128plus(AUGMENTATION_SEED);
  const cleanCepstra = utterances.map(({ samples }) => computeCepstra(samples));
  const speechFrames = cleanCepstra.flat().filter((frame) => frame.isSpeech);
  const priorCepstralMean = computeMean(
    speechFrames.map((frame) => new Float64Array(frame.coefficients)),
  );

  const examples = utterances.map(({ text, samples }, index) => ({
    syllables: analyzeText(text).syllables,
    featureSequences: [cleanCepstra[index], ...computeAugmentedCepstra(samples, random)].map(
      (cepstra) => computeFeatures(cepstra, priorCepstralMean),
    ),
  }));
  const alignments = examples.map(({ syllables }, index) =>
    alignUniformly(syllables, cleanCepstra[index]),
  );
  return { priorCepstralMean, states: trainStates(examples, alignments) };
}
