/** A mixture component with a diagonal covariance. */
export interface Gaussian {
  weight: number;
  mean: number[];
  variance: number[];
}

export interface AcousticModel {
  /** The mean MFCCs of the training speech. */
  priorCepstralMean: number[];
  /** The Gaussian mixture of each HMM state. */
  states: Gaussian[][];
}

/** In a shared model, phones that are rare in the recordings would fit synthesized speech best. */
export interface AssessorModel {
  human: AcousticModel;
  synthetic: AcousticModel;
}

/** The terms of a weighted Gaussian's log density that do not depend on the feature. */
interface DensityTerms {
  logScale: number;
  mean: Float64Array;
  precision: Float64Array;
}

export function computeDensityTerms({ weight, mean, variance }: Gaussian): DensityTerms {
  const determinant = variance.reduce((product, value) => product * 2 * Math.PI * value, 1);
  return {
    logScale: Math.log(weight / Math.sqrt(determinant)),
    mean: new Float64Array(mean),
    precision: new Float64Array(variance.map((value) => 1 / value)),
  };
}

export function getLogDensity(
  { logScale, mean, precision }: DensityTerms,
  feature: Float64Array,
): number {
  let squaredDistance = 0;
  for (let index = 0; index < feature.length; index++) {
    const difference = feature[index] - mean[index];
    squaredDistance += difference * difference * precision[index];
  }
  return logScale - squaredDistance / 2;
}

/** A mixture is approximated by its most likely component. */
function getMixtureLogDensity(mixture: DensityTerms[], feature: Float64Array): number {
  let maxLogDensity = -Infinity;
  for (const terms of mixture)
    maxLogDensity = Math.max(maxLogDensity, getLogDensity(terms, feature));
  return maxLogDensity;
}

/** Returns log-likelihoods indexed by frame, then state. */
export function computeLogLikelihoods(
  states: Gaussian[][],
  features: Float64Array[],
): Float32Array[] {
  const mixtures = states.map((mixture) => mixture.map(computeDensityTerms));
  return features.map(
    (feature) =>
      new Float32Array(mixtures.map((mixture) => getMixtureLogDensity(mixture, feature))),
  );
}

/** The log-likelihood of the most likely state of one frame. */
export function getMaxLogLikelihood(frame: Float32Array): number {
  return frame.reduce((max, value) => Math.max(max, value));
}
