import { maxBy, orderBy } from 'es-toolkit';

import {
  computeDensityTerms,
  type Gaussian,
  getLogDensity,
} from '../../dev/functions/localAssessor/acousticModel';

const MIN_FRAMES_PER_GAUSSIAN = 40;
const SPLIT_STANDARD_DEVIATIONS = 0.2;
/** Variances are shrunk toward the global variance, which has the weight of this many frames. */
const VARIANCE_PRIOR_FRAMES = 20;

export function computeMean(vectors: Float64Array[]): number[] {
  const totals = Array.from(vectors[0], () => 0);
  for (const vector of vectors) {
    for (let index = 0; index < totals.length; index++) totals[index] += vector[index];
  }
  return totals.map((total) => total / vectors.length);
}

export function computeVariance(vectors: Float64Array[]): number[] {
  const mean = computeMean(vectors);
  const totals = mean.map(() => 0);
  for (const vector of vectors) {
    for (let index = 0; index < totals.length; index++) {
      totals[index] += (vector[index] - mean[index]) ** 2;
    }
  }
  return totals.map((total) => total / vectors.length);
}

export function fitGaussian(
  features: Float64Array[],
  weight: number,
  globalVariance: number[],
): Gaussian {
  const variance = computeVariance(features).map(
    (value, index) =>
      (features.length * value + VARIANCE_PRIOR_FRAMES * globalVariance[index]) /
      (features.length + VARIANCE_PRIOR_FRAMES),
  );
  return { weight, mean: computeMean(features), variance };
}

function splitGaussian({ weight, mean, variance }: Gaussian): Gaussian[] {
  return [-SPLIT_STANDARD_DEVIATIONS, SPLIT_STANDARD_DEVIATIONS].map((offset) => ({
    weight: weight / 2,
    mean: mean.map((value, index) => value + offset * Math.sqrt(variance[index])),
    variance,
  }));
}

/** Splits the heaviest components, each at most once, until there are `gaussianCount`. */
export function growMixture(mixture: Gaussian[], gaussianCount: number): Gaussian[] {
  return orderBy(mixture, ['weight'], ['desc']).flatMap((gaussian, rank) =>
    rank < gaussianCount - mixture.length ? splitGaussian(gaussian) : gaussian,
  );
}

/** One step of hard EM. Components with too few frames are dropped, unless that leaves none. */
export function refitMixture(
  mixture: Gaussian[],
  features: Float64Array[],
  globalVariance: number[],
): Gaussian[] {
  const clusters = mixture.map((gaussian) => ({
    terms: computeDensityTerms(gaussian),
    members: new Array<Float64Array>(),
  }));
  for (const feature of features) {
    maxBy(clusters, ({ terms }) => getLogDensity(terms, feature))?.members.push(feature);
  }
  const refitted = clusters
    .filter(({ members }) => members.length >= MIN_FRAMES_PER_GAUSSIAN)
    .map(({ members }) => fitGaussian(members, members.length / features.length, globalVariance));
  return refitted.length > 0 ? refitted : [fitGaussian(features, 1, globalVariance)];
}
