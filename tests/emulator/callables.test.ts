import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';

import {
  attemptScoreSchema,
  dailySentencesResponseSchema,
  MAX_AUDIO_BYTES,
  MAX_TEXT_LENGTH,
  speakResponseSchema,
} from '@ttobak/api';

import { callFunction, createScoreAttemptRequest, createSpeakRequest } from './client';

function createDailySentencesRequest(overrides = {}) {
  return {
    patterns: ['tense', 'final'],
    date: '2027-01-08',
    excludedSentenceIds: [],
    installId: randomUUID(),
    ...overrides,
  };
}

function expectInvalidArgument({ error }, parameter) {
  expect(error).toMatchObject({
    status: 'INVALID_ARGUMENT',
    message: expect.stringContaining(parameter),
  });
}

describe('scoreAttempt', () => {
  test('scores each spoken phoneme of an m4a recording', async () => {
    const { result } = await callFunction('scoreAttempt', createScoreAttemptRequest());

    const { phonemes } = attemptScoreSchema.parse(result);
    expect(phonemes.map(({ jamo }) => jamo).join('')).toBe('ㄱㅏㅁㅅㅏㅎㅏㅁㄴㅣㄷㅏ');
  });

  test('gives the recorded text a higher accuracy than another text', async () => {
    const matching = await callFunction('scoreAttempt', createScoreAttemptRequest());
    const mismatching = await callFunction(
      'scoreAttempt',
      createScoreAttemptRequest({ text: '우유 주세요' }),
    );

    expect(matching.result.accuracy).toBeGreaterThan(mismatching.result.accuracy);
  });

  test.each([
    ['undecodable audio', 'audioBase64', btoa('not audio')],
    ['audio over 1 MB', 'audioBase64', Buffer.alloc(MAX_AUDIO_BYTES + 3).toString('base64')],
    [
      'audio over 16 s',
      'audioBase64',
      readFileSync('tests/fixtures/synthetic-silence-17s.m4a', 'base64'),
    ],
    ['overlong text', 'text', '가'.repeat(MAX_TEXT_LENGTH + 1)],
    ['a malformed install id', 'installId', 'not-a-uuid'],
    ['a missing item id', 'itemId', undefined],
  ])('rejects %s and names %s', async (_description, parameter, value) => {
    const request = createScoreAttemptRequest({ [parameter]: value });

    expectInvalidArgument(await callFunction('scoreAttempt', request), parameter);
  });

  test('rejects data that is not an object', async () => {
    expectInvalidArgument(await callFunction('scoreAttempt', null), 'data');
  });
});

describe('speak', () => {
  test('returns slow audio that is longer than the normal audio', async () => {
    const { result } = await callFunction('speak', createSpeakRequest());

    const { normalAudioBase64, slowAudioBase64 } = speakResponseSchema.parse(result);
    expect(slowAudioBase64.length).toBeGreaterThan(1.3 * normalAudioBase64.length);
  });

  test.each([
    ['blank text', 'text', '   '],
    ['an unknown voice', 'voice', 'child'],
  ])('rejects %s and names %s', async (_description, parameter, value) => {
    const request = createSpeakRequest({ [parameter]: value });

    expectInvalidArgument(await callFunction('speak', request), parameter);
  });
});

describe('dailySentences', () => {
  test('returns five distinct sentences', async () => {
    const { result } = await callFunction('dailySentences', createDailySentencesRequest());

    const { sentences } = dailySentencesResponseSchema.parse(result);
    expect(new Set(sentences.map(({ text }) => text)).size).toBe(5);
  });

  test.each([
    ['an unknown pattern', 'patterns', ['tone']],
    ['an impossible date', 'date', '2027-02-30'],
  ])('rejects %s and names %s', async (_description, parameter, value) => {
    const request = createDailySentencesRequest({ [parameter]: value });

    expectInvalidArgument(await callFunction('dailySentences', request), parameter);
  });
});
