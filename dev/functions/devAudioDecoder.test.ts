import { readFileSync } from 'node:fs';
import path from 'node:path';

import { getDurationMs } from '../../functions/src/audio/duration';
import { createM4aDecoder } from '../../functions/src/audio/m4aDecoder';
import { readAudioFixture } from '../../tests/fixtures/syntheticAudio';
import { createDevAudioDecoder } from './devAudioDecoder';

const readFixture = (relativePath) => readFileSync(path.join(__dirname, relativePath));

/** The local male voice, recorded by Chromium from a fake microphone. */
const chromiumRecording = readFixture('fixtures/synthetic-gamsahamnida.webm');
const { decodeAudio } = createDevAudioDecoder();

test('decodes a Chromium recording to its full duration', async () => {
  expect(getDurationMs(await decodeAudio(chromiumRecording))).toBe(2280);
});

test('decodes m4a as production does', async () => {
  const bytes = readAudioFixture('tone-400ms-stereo');

  expect(await decodeAudio(bytes)).toEqual(await createM4aDecoder().decodeAudio(bytes));
});

test('rejects WebM over the duration limit', async () => {
  await expect(
    decodeAudio(readFixture('fixtures/synthetic-silence-17s.webm')),
  ).rejects.toMatchObject({
    code: 'invalid-argument',
    message: expect.stringContaining('audioBase64: expected at most 16000 ms of audio'),
  });
});

test.each([
  ['no bytes', Buffer.alloc(0)],
  ['a truncated WebM header', chromiumRecording.subarray(0, 60)],
  ['garbage after the WebM magic bytes', Buffer.from(chromiumRecording).fill(0xab, 4)],
])('rejects %s and names the parameter', async (_, bytes) => {
  await expect(decodeAudio(bytes)).rejects.toMatchObject({
    code: 'invalid-argument',
    message: expect.stringContaining('audioBase64'),
  });
});
