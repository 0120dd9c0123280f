import { sumBy } from 'es-toolkit';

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

export type LogDensity = (feature: number[]) => number;

/** Includes the weight of the component. */
export function createGaussianLogDensity({ weight, mean, variance }: Gaussian): LogDensity {
  const logScale = Math.log(weight) - sumBy(variance, (value) => Math.log(2 * Math.PI * value)) / 2;
  const center = Float64Array.from(mean);
  const precision = Float64Array.from(variance, (value) => 1 / value);
  return (feature) => {
    let squaredDistance = 0;
    for (let index = 0; index < center.length; index++) {
      const difference = feature[index] - center[index];
      squaredDistance += difference * difference * precision[index];
    }
    return logScale - squaredDistance / 2;
  };
}

/**
 * Returns log-likelihoods indexed by frame, then state.
 * A mixture is approximated by its most likely component.
 */
export function computeLogLikelihoods(states: Gaussian[][], features: number[][]): Float32Array[] {
  const logLikelihoods = features.map(() => new Float32Array(states.length).fill(-Infinity));
  states.forEach((mixture, stateIndex) => {
    for (const getLogDensity of mixture.map(createGaussianLogDensity)) {
      for (let frameIndex = 0; frameIndex < features.length; frameIndex++) {
        const frame = logLikelihoods[frameIndex];
        frame[stateIndex] = Math.max(frame[stateIndex], getLogDensity(features[frameIndex]));
      }
    }
  });
  return logLikelihoods;
}
