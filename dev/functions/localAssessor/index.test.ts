import { readFileSync } from 'node:fs';
import path from 'node:path';

import { VOICES } from '@ttobak/api';

import {
  createSilence,
  joinSamples,
  readAudioFixture,
} from '../../../tests/fixtures/syntheticAudio';
import { createDevAudioDecoder } from '../devAudioDecoder';
import { createLocalSpeechSynthesizer } from '../localSynthesizer';
import { createLocalSpeechAssessor } from '.';

const SILENCE_MS = 500;

const { assessSpeech } = createLocalSpeechAssessor();
const { synthesizeSamples } = createLocalSpeechSynthesizer();
const silence = createSilence(SILENCE_MS);

async function assessSpokenText(spokenText, referenceText = spokenText, voice = 'female') {
  const speech = await synthesizeSamples(spokenText, voice, 1);
  return assessSpeech(joinSamples(silence, speech, silence), referenceText);
}

test.each(VOICES)('scores every word of the right text high in the %s voice', async (voice) => {
  const { words } = await assessSpokenText('물 좀 주세요', '물 좀 주세요', voice);

  expect(words.filter(({ score }) => score >= 85).map(({ text }) => text)).toEqual([
    '물',
    '좀',
    '주세요',
  ]);
});

test.each([
  ['Opus', readFileSync(path.join(__dirname, '../fixtures/synthetic-gamsahamnida.webm'))],
  ['AAC', readAudioFixture('gamsahamnida')],
])('scores synthesized speech high after %s encoding', async (_, bytes) => {
  const { words } = await assessSpeech(
    await createDevAudioDecoder().decodeAudio(bytes),
    '감사합니다',
  );

  expect(words[0].score).toBeGreaterThanOrEqual(85);
});

test('scores a wrong text low', async () => {
  const { words } = await assessSpokenText('감사합니다', '안녕하세요');

  expect(words[0].score).toBeLessThan(50);
});

test('spells a substituted vowel in the transcript', async () => {
  expect((await assessSpokenText('나무', '나미')).transcript).toBe('나무');
});

test('scores only the substituted phoneme low', async () => {
  const { words } = await assessSpokenText('나무', '나미');

  expect(words[0].phonemes.map(({ score }) => score < 50)).toEqual([false, false, false, true]);
});

test('spells an added vowel in the transcript', async () => {
  expect((await assessSpokenText('바브', '밥')).transcript).toMatch(/^(밥으|바브|밥브)$/);
});

test('marks an unread word as omitted', async () => {
  const { words } = await assessSpokenText('오늘 날씨가', '오늘 날씨가 좋네요');

  expect(words.map(({ isOmitted }) => isOmitted)).toEqual([false, false, true]);
});

test('has one entry for each phoneme of the spoken form', async () => {
  const { words } = await assessSpokenText('많이');

  expect(words[0].phonemes).toHaveLength([...'ㅁㅏㄴㅣ'].length);
});

test('times a word from the end of the leading silence', async () => {
  const { words } = await assessSpokenText('나무');

  expect(Math.abs(words[0].startMs - SILENCE_MS)).toBeLessThanOrEqual(80);
});

test('resolves with null for silence', async () => {
  expect(await assessSpeech(silence, '안녕하세요')).toBeNull();
});
