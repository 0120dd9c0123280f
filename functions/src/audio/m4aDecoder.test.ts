import * as fc from 'fast-check';

import { readAudioFixture } from '../../../tests/fixtures/syntheticAudio';
import { getDurationMs, sliceSamples } from './duration';
import { createM4aDecoder } from './m4aDecoder';
import { encodeWav } from './wav';

const { decodeAudio } = createM4aDecoder();
const speechFile = readAudioFixture('gamsahamnida');

function expectInvalidAudio(bytes, message) {
  return expect(decodeAudio(bytes)).rejects.toMatchObject({
    code: 'invalid-argument',
    message: expect.stringMatching(new RegExp(`^audioBase64: .*${message}`)),
  });
}

test('decodes a 48 kHz stereo tone to 16 kHz mono at the same frequency', async () => {
  const samples = sliceSamples(await decodeAudio(readAudioFixture('tone-400ms-stereo')), 100, 300);
  const cycleCount = samples.filter(
    (sample, index) => sample >= 0 && samples[index - 1] < 0,
  ).length;
  expect(cycleCount / 0.2).toBeCloseTo(440, -1.5);
});

test('keeps the duration that the container states', async () => {
  expect(getDurationMs(await decodeAudio(readAudioFixture('silence-500ms')))).toBe(500);
});

test.each([
  ['an empty file', Buffer.alloc(0)],
  ['text', Buffer.from('not audio at all')],
  ['a WAV file', encodeWav(new Float32Array(16_000))],
  ['a truncated file', speechFile.subarray(0, speechFile.length / 2)],
])('rejects %s', (_name, bytes) => expectInvalidAudio(bytes, 'm4a file'));

test('rejects audio over 16 s', () =>
  expectInvalidAudio(readAudioFixture('silence-17s'), 'at most 16000 ms'));

test('rejects audio over 16 s whose header understates its duration', async () => {
  const file = readAudioFixture('silence-17s');
  const timescaleOffset = file.indexOf('mdhd') + 16;
  file.writeUInt32BE(10 * file.readUInt32BE(timescaleOffset), timescaleOffset);
  await expectInvalidAudio(file, 'at most 16000 ms');
});

test('rejects a file with less audio than its header states', async () => {
  const file = Buffer.from(speechFile);
  const sampleCountOffset = file.indexOf('stsz') + 12;
  const lateSizeOffset = sampleCountOffset + 4 * (file.readUInt32BE(sampleCountOffset) - 20);
  file.writeUInt32BE(file.length, lateSizeOffset);
  await expectInvalidAudio(file, 'decodable audio');
});

test('rejects a file that loses audio to corrupt frames', () =>
  expectInvalidAudio(Buffer.from(speechFile).fill(0x11, 2000, 8000), 'decodable audio'));

test('answers any corrupted byte with samples or invalid-argument', async () => {
  const indexes = fc.nat(speechFile.length - 1);
  const property = fc.asyncProperty(indexes, fc.nat(255), async (index, value) => {
    const outcome = await decodeAudio(Buffer.from(speechFile).fill(value, index, index + 1)).then(
      () => 'decoded',
      (error) => error.code,
    );
    expect(['decoded', 'invalid-argument']).toContain(outcome);
  });
  await fc.assert(property, { seed: 1, numRuns: 50 });
});
