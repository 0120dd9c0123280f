import {
  addNoise,
  createNoise,
  createSilence,
  createVowel,
  joinSamples,
} from '../../../tests/fixtures/syntheticAudio';
import { sliceSamples } from './duration';
import { detectSpeechSegments, shortenSilences } from './speechSegments';

const vowel = createVowel(300);

function createRecording(...parts) {
  const samples = addNoise(joinSamples(...parts), 0.0005);
  return { samples, segments: detectSpeechSegments(samples) };
}

describe('detectSpeechSegments', () => {
  test.each([
    ['digital silence', createSilence(1000)],
    ['loud steady noise', createNoise(1000, 0.3)],
    ['a quiet hum', createVowel(1000).map((sample) => sample / 100)],
    ['a click', createRecording(createSilence(400), createVowel(30), createSilence(400)).samples],
    [
      'a breath',
      createRecording(createSilence(400), createNoise(400, 0.1), createSilence(400)).samples,
    ],
  ])('finds no speech in %s', (_name, samples) => {
    expect(detectSpeechSegments(samples)).toEqual([]);
  });

  test('splits speech at a pause', () => {
    const { segments } = createRecording(createSilence(200), vowel, createSilence(700), vowel);
    expect(segments).toEqual([
      { startMs: 200, endMs: 500 },
      { startMs: 1200, endMs: 1500 },
    ]);
  });

  test('does not split speech at the closure of a stop', () => {
    const { segments } = createRecording(createSilence(200), vowel, createSilence(200), vowel);
    expect(segments).toEqual([{ startMs: 200, endMs: 1000 }]);
  });

  test('finds speech in loud noise', () => {
    const samples = addNoise(joinSamples(createSilence(500), vowel, createSilence(500)), 0.05);
    expect(detectSpeechSegments(samples)).toEqual([{ startMs: 500, endMs: 800 }]);
  });

  test('finds quiet speech after a loud knock', () => {
    const quietVowel = vowel.map((sample) => sample / 20);
    const { segments } = createRecording(createNoise(40, 1), createSilence(460), quietVowel);
    expect(segments).toEqual([{ startMs: 500, endMs: 800 }]);
  });

  test('finds a vowel that fills the recording', () => {
    expect(detectSpeechSegments(createVowel(600))).toEqual([{ startMs: 0, endMs: 600 }]);
  });
});

describe('shortenSilences', () => {
  test('keeps 500 ms on each side of the speech, and the speech unchanged', () => {
    const recording = createRecording(createSilence(2000), vowel, createSilence(3000), vowel);
    const { samples, segments } = shortenSilences(recording);
    expect(segments).toEqual([
      { startMs: 500, endMs: 800 },
      { startMs: 1800, endMs: 2100 },
    ]);
    expect(sliceSamples(samples, 1800, 2100)).toEqual(sliceSamples(recording.samples, 5300, 5600));
  });

  test('leaves short silences alone', () => {
    const recording = createRecording(createSilence(200), vowel, createSilence(300), vowel);
    expect(shortenSilences(recording)).toEqual(recording);
  });
});
