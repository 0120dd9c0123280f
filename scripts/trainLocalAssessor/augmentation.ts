import { uniformFloat64 } from 'pure-rand/distribution/uniformFloat64';
import type { RandomGenerator } from 'pure-rand/types/RandomGenerator';

import { type CepstralFrame, computeCepstra } from '../../dev/functions/localAssessor/features';
import { SAMPLE_RATE_HZ } from '../../functions/src/speech';

const ECHO_COUNT = 6;

function drawUniform(random: RandomGenerator, min: number, max: number): number {
  return min + (max - min) * uniformFloat64(random);
}

function addReverberation(samples: Float32Array, random: RandomGenerator): Float32Array {
  const output = samples.slice();
  const maxGain = drawUniform(random, 0, 0.3);
  for (let echoIndex = 0; echoIndex < ECHO_COUNT; echoIndex++) {
    const delay = Math.round(drawUniform(random, 0.003, 0.06) * SAMPLE_RATE_HZ);
    const gain = drawUniform(random, -maxGain, maxGain);
    for (let index = delay; index < output.length; index++) {
      output[index] += gain * samples[index - delay];
    }
  }
  return output;
}

/** The noise ranges from white to low-pass, 20 to 45 dB below the signal. */
function addNoise(samples: Float32Array, random: RandomGenerator): Float32Array {
  const signalPower = samples.reduce((total, sample) => total + sample ** 2, 0) / samples.length;
  const noisePower = signalPower / 10 ** (drawUniform(random, 20, 45) / 10);
  const feedback = drawUniform(random, 0, 0.95);
  const amplitude = Math.sqrt(3 * noisePower * (1 - feedback ** 2));
  let noise = 0;
  return samples.map((sample) => {
    noise = feedback * noise + drawUniform(random, -amplitude, amplitude);
    return sample + noise;
  });
}

/** Simulates a longer and a shorter vocal tract, each in another room. Frame timing is unchanged. */
export function computeAugmentedCepstra(
  samples: Float32Array,
  random: RandomGenerator,
): CepstralFrame[][] {
  const warpFactors = [drawUniform(random, 0.86, 1), drawUniform(random, 1, 1.14)];
  return warpFactors.map((warpFactor) =>
    computeCepstra(addNoise(addReverberation(samples, random), random), warpFactor),
  );
}
