import {
  addNoise,
  createNoise,
  createSilence,
  createStopSyllable,
  createVowel,
  joinSamples,
} from '../../../tests/fixtures/syntheticAudio';
import { getSampleCount } from './duration';
import { detectSpeechSegments } from './speechSegments';
import { measureVoiceOnset } from './voiceOnsetTime';

function measureFirstOnset(samples) {
  return measureVoiceOnset(samples, detectSpeechSegments(samples)[0]);
}

function expectVoiceOnsetTime(samples, expectedMs) {
  const { burstMs, voicingMs } = measureFirstOnset(samples);
  expect(Math.abs(voicingMs - burstMs - expectedMs)).toBeLessThanOrEqual(6);
}

test.each([
  [10, 200],
  [50, 200],
  [110, 200],
  [10, 90],
  [50, 90],
  [50, 350],
])('measures %i ms of aspiration before a vowel of %i Hz', (voiceOnsetTimeMs, pitchHz) => {
  expectVoiceOnsetTime(createStopSyllable(voiceOnsetTimeMs, pitchHz), voiceOnsetTimeMs);
});

test('does not take an earlier lip smack for the burst', () => {
  const samples = createStopSyllable(10);
  samples.set(createNoise(10, 0.05), getSampleCount(210));
  expectVoiceOnsetTime(samples, 10);
});

test('does not take room noise after digital silence for aspiration', () => {
  const samples = addNoise(createStopSyllable(10), 0.005).fill(0, 0, getSampleCount(200));
  expectVoiceOnsetTime(samples, 10);
});

test('returns null when a click shortly precedes the burst', () => {
  const samples = createStopSyllable(10);
  samples.set(createNoise(20, 0.2), getSampleCount(240));
  expect(measureFirstOnset(samples)).toBeNull();
});

test('returns null when a background voice runs into the burst', () => {
  const samples = createStopSyllable(10);
  const backgroundVoice = createVowel(90, 150).map((sample) => sample / 20);
  samples.set(backgroundVoice, getSampleCount(210));
  expect(measureFirstOnset(samples)).toBeNull();
});

test('reports noise that could hide aspiration', () => {
  expect(measureFirstOnset(addNoise(createStopSyllable(10), 0.03)).isNoisy).toBe(true);
});

test('returns null when a breath runs into the vowel', () => {
  const samples = joinSamples(createSilence(400), createNoise(190, 0.03), createVowel(300));
  expect(measureFirstOnset(samples)).toBeNull();
});

test('returns null when the recording starts within the vowel', () => {
  expect(measureFirstOnset(joinSamples(createVowel(300), createSilence(300)))).toBeNull();
});
