import { memoize } from 'es-toolkit';

import { SAMPLE_RATE_HZ } from '../speech';

/** The low-pass cutoff as a fraction of the lower Nyquist frequency. */
const CUTOFF_RATIO = 0.92;
/** Zero crossings of the sinc on each side of a kernel. */
const ZERO_CROSSING_COUNT = 6;
/** Kernels for fractional input positions. 160 is exact for 44.1 kHz and 48 kHz. */
const PHASE_COUNT = 160;

function mixToMono(channelData: Float32Array[]): Float32Array {
  if (channelData.length === 1) return channelData[0];
  const samples = new Float32Array(channelData[0].length);
  for (const channel of channelData) {
    for (let index = 0; index < samples.length; index++) {
      samples[index] += channel[index] / channelData.length;
    }
  }
  return samples;
}

/** A Hann-windowed sinc with unit gain, centred `fraction` of a sample after tap `radius - 1`. */
function createKernel(radius: number, cutoff: number, fraction: number): Float32Array {
  const kernel = new Float32Array(2 * radius).map((_, tapIndex) => {
    const angle = Math.PI * (tapIndex - (radius - 1) - fraction);
    const sinc = angle === 0 ? cutoff : Math.sin(cutoff * angle) / angle;
    return sinc * (1 + Math.cos(angle / radius));
  });
  const gain = kernel.reduce((total, weight) => total + weight);
  return kernel.map((weight) => weight / gain);
}

/** `step` is the number of input samples for each output sample. */
const getKernels = memoize((step: number): Float32Array[] => {
  const cutoff = CUTOFF_RATIO / Math.max(1, step);
  const radius = Math.ceil(ZERO_CROSSING_COUNT / cutoff);
  return Array.from({ length: PHASE_COUNT }, (_, phase) =>
    createKernel(radius, cutoff, phase / PHASE_COUNT),
  );
});

function resampleInto(output: Float32Array, input: Float32Array, inputRateHz: number): void {
  const step = inputRateHz / SAMPLE_RATE_HZ;
  const kernels = getKernels(step);
  const radius = kernels[0].length / 2;
  for (let outputIndex = 0; outputIndex < output.length; outputIndex++) {
    const position = Math.round(outputIndex * step * PHASE_COUNT);
    const startIndex = Math.floor(position / PHASE_COUNT) - (radius - 1);
    const endIndex = Math.min(input.length, startIndex + 2 * radius);
    const kernel = kernels[position % PHASE_COUNT];
    let sample = 0;
    for (let index = Math.max(0, startIndex); index < endIndex; index++) {
      sample += kernel[index - startIndex] * input[index];
    }
    output[outputIndex] = sample;
  }
}

/**
 * Converts one or more channels at `sampleRate` to mono PCM at `SAMPLE_RATE_HZ`, cut or padded with
 * silence to `sampleCount`.
 */
export function convertToSpeechPcm(
  channelData: Float32Array[],
  sampleRate: number,
  sampleCount = Math.round((channelData[0].length * SAMPLE_RATE_HZ) / sampleRate),
): Float32Array {
  const input = mixToMono(channelData);
  const output = new Float32Array(sampleCount);
  if (sampleRate === SAMPLE_RATE_HZ) output.set(input.subarray(0, sampleCount));
  else resampleInto(output, input, sampleRate);
  return output;
}
