import { mkdir, readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { createM4aDecoder } from '../../functions/src/audio/m4aDecoder';
import { encodeWav } from '../../functions/src/audio/wav';

export const MICROPHONE_INPUT_PATH = path.resolve('test-results/microphone.wav');

/** Chromium's fake microphone plays a WAV file: here, synthetic speech of 감사합니다. */
export default async function writeMicrophoneInput() {
  const bytes = await readFile('tests/fixtures/synthetic-gamsahamnida.m4a');
  const samples = await createM4aDecoder().decodeAudio(bytes);
  await mkdir(path.dirname(MICROPHONE_INPUT_PATH), { recursive: true });
  await writeFile(MICROPHONE_INPUT_PATH, encodeWav(samples));
}
