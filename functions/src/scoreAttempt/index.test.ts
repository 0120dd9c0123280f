import { attemptScoreSchema, MAX_AUDIO_BYTES } from '@ttobak/api';
import { analyzeText } from '@ttobak/korean';

import { createScoreAttemptHandler } from '.';
import {
  createSimulatedAssessor,
  scoreSamples,
  simulateWords,
} from '../../../scripts/evaluate/scoring/simulation';
import {
  createSilence,
  createStopSyllable,
  createVowel,
  joinSamples,
  readAudioFixture,
} from '../../../tests/fixtures/syntheticAudio';
import { getDurationMs } from '../audio/duration';
import { createM4aDecoder } from '../audio/m4aDecoder';

let assessor;

beforeEach(() => {
  assessor = { assessSpeech: jest.fn(createSimulatedAssessor().assessSpeech) };
});

function scoreAttempt({ text = '감사합니다', audio = readAudioFixture('gamsahamnida') } = {}) {
  const handler = createScoreAttemptHandler({ decoder: createM4aDecoder(), assessor });
  return handler({ text, audioBase64: audio.toString('base64') });
}

test('scores each phoneme of the spoken form from an m4a', async () => {
  const response = await scoreAttempt();
  expect(response).toStrictEqual(attemptScoreSchema.parse(response));
  expect(response).toMatchObject({
    completeness: 100,
    recognizedText: '감사합니다',
    phonemes: analyzeText('감사합니다').phonemes,
  });
});

test.each([
  ['too_short', 'tone-400ms-stereo'],
  ['silence', 'silence-500ms'],
])('answers %s without a paid call', async (error, fixtureName) => {
  expect(await scoreAttempt({ audio: readAudioFixture(fixtureName) })).toEqual({ error });
  expect(assessor.assessSpeech).not.toHaveBeenCalled();
});

test('answers silence when the service hears no speech', async () => {
  assessor.assessSpeech.mockResolvedValue(null);
  expect(await scoreAttempt()).toEqual({ error: 'silence' });
});

test.each([
  ['text without Hangul', { text: 'hello' }, /^text: /],
  ['garbage audio', { audio: Buffer.from('garbage') }, /^audioBase64: /],
  ['oversized audio', { audio: Buffer.alloc(MAX_AUDIO_BYTES + 1) }, /^audioBase64: .* bytes/],
])('rejects %s without a paid call', async (_name, request, message) => {
  await expect(scoreAttempt(request)).rejects.toMatchObject({
    code: 'invalid-argument',
    message: expect.stringMatching(message),
  });
  expect(assessor.assessSpeech).not.toHaveBeenCalled();
});

test('catches 달 for 딸 from the audio when the service notices nothing', async () => {
  const { phonemes } = await scoreSamples(assessor, createStopSyllable(70), '딸');
  expect(phonemes[0]).toMatchObject({
    errorType: 'substitution',
    recognizedJamo: 'ㄷ',
    voiceOnsetTimeMs: expect.closeTo(70, -1.2),
  });
});

test('penalizes a long pause that it removes from the audio for the service', async () => {
  const samples = joinSamples(createStopSyllable(60), createSilence(3000), createStopSyllable(60));
  const { fluency } = await scoreSamples(assessor, samples, '다 가');
  expect(fluency).toBeLessThan(60);
  expect(getDurationMs(assessor.assessSpeech.mock.calls[0][0])).toBeLessThan(2500);
});

test('counts no pause between the last word and a later vibration', async () => {
  const [word] = simulateWords(analyzeText('다'));
  const words = [{ ...word, startMs: 300, durationMs: 360 }];
  assessor.assessSpeech.mockResolvedValue({ words, transcript: '다' });
  const samples = joinSamples(createStopSyllable(60), createSilence(2000), createVowel(100, 170));
  expect((await scoreSamples(assessor, samples, '다')).fluency).toBe(100);
});
