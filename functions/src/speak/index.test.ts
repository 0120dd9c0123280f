import { createSpeakHandler } from '.';

const speak = createSpeakHandler({
  synthesizer: {
    mimeType: 'audio/wav',
    synthesizeSpeech: async (...parameters) => Buffer.from(parameters.join('|')),
  },
});

function decodeBase64(base64) {
  return Buffer.from(base64, 'base64').toString();
}

test('returns audio at the normal and the slow rate in the requested voice', async () => {
  const response = await speak({ text: '물', voice: 'male' });
  expect(decodeBase64(response.normalAudioBase64)).toBe('물|male|1');
  expect(decodeBase64(response.slowAudioBase64)).toBe('물|male|0.6');
  expect(response.mimeType).toBe('audio/wav');
});

test('spells out digits', async () => {
  const response = await speak({ text: '500원', voice: 'female' });
  expect(decodeBase64(response.normalAudioBase64)).toMatch(/^오백 ?원/);
});

test('rejects text without a Hangul syllable', async () => {
  await expect(speak({ text: 'hello ㅋㅋ', voice: 'female' })).rejects.toMatchObject({
    code: 'invalid-argument',
    message: expect.stringMatching(/^text: /),
  });
});
