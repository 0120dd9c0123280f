import { uniformFloat64 } from 'pure-rand/distribution/uniformFloat64';
import { uniformInt } from 'pure-rand/distribution/uniformInt';
import type { RandomGenerator } from 'pure-rand/types/RandomGenerator';

import { measureLevel } from '../../../functions/src/audio/levels';

export function createWhiteNoise(sampleCount: number, random: RandomGenerator): Float32Array {
  return new Float32Array(sampleCount).map(() => uniformFloat64(random) - 0.5);
}

/** The sum of `voiceCount` random excerpts of `recordings`. */
export function createBabble(
  sampleCount: number,
  recordings: Float32Array[],
  voiceCount: number,
  random: RandomGenerator,
): Float32Array {
  const babble = new Float32Array(sampleCount);
  for (let voiceIndex = 0; voiceIndex < voiceCount; voiceIndex++) {
    const voice = recordings[uniformInt(random, 0, recordings.length - 1)];
    const offset = uniformInt(random, 0, voice.length - 1);
    for (let index = 0; index < sampleCount; index++) {
      babble[index] += voice[(offset + index) % voice.length];
    }
  }
  return babble;
}

/** Adds `background` at `snrDb` under the level of all of `samples`. */
export function addBackground(
  samples: Float32Array,
  background: Float32Array,
  snrDb: number,
): Float32Array {
  const gain = 10 ** ((measureLevel(samples) - snrDb - measureLevel(background)) / 20);
  return samples.map((sample, index) => sample + gain * background[index]);
}
