import { createTone } from '../../../tests/fixtures/syntheticAudio';
import { measureLevel } from './levels';
import { convertToSpeechPcm } from './resample';

test.each([8000, 22_050, 32_000, 44_100, 48_000])(
  'reproduces a 1 kHz tone sampled at %i Hz',
  (sampleRate) => {
    const samples = convertToSpeechPcm([createTone(1000, sampleRate, sampleRate)], sampleRate);
    const errors = createTone(1000, 16_000, 16_000).map(
      (expected, index) => samples[index] - expected,
    );
    expect(samples).toHaveLength(16_000);
    expect(measureLevel(errors)).toBeLessThan(-45);
  },
);

test('removes a tone that would alias into the speech band', () => {
  expect(
    measureLevel(convertToSpeechPcm([createTone(11_000, 44_100, 44_100)], 44_100)),
  ).toBeLessThan(-45);
});

test('averages the channels', () => {
  const channels = [Float32Array.of(1, 0.5), Float32Array.of(0, -0.5)];
  expect(convertToSpeechPcm(channels, 16_000)).toEqual(Float32Array.of(0.5, 0));
});

test.each([16_000, 44_100])('pads audio sampled at %i Hz with silence', (sampleRate) => {
  const samples = convertToSpeechPcm([new Float32Array(100).fill(1)], sampleRate, 200);
  expect(samples.subarray(100)).toEqual(new Float32Array(100));
});
