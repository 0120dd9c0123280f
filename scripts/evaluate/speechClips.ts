import { readFile } from 'node:fs/promises';
import path from 'node:path';

import decodeFlac from '@audio/decode-flac';
import { zipObject } from 'es-toolkit';
import { z } from 'zod';

import { SAMPLE_RATE_HZ } from '../../functions/src/speech';

const manifestRowSchema = z.object({
  file: z.string(),
  text: z.string(),
  speaker: z.string(),
  kind: z.enum(['sentence', 'word', 'syllable']),
});

export interface SpeechClip extends z.infer<typeof manifestRowSchema> {
  /** Mono PCM at `SAMPLE_RATE_HZ`. */
  samples: Float32Array;
}

async function readFlacSamples(filePath: string): Promise<Float32Array> {
  const { channelData, sampleRate } = await decodeFlac(await readFile(filePath));
  if (sampleRate !== SAMPLE_RATE_HZ || channelData.length !== 1) {
    throw new Error(
      `Expected 1 channel at ${SAMPLE_RATE_HZ} Hz in ${filePath}, got ${channelData.length} at ${sampleRate} Hz`,
    );
  }
  return channelData[0];
}

/** Loads the native-speaker recordings listed in `<dataDirectory>/speech/manifest.tsv`. */
export async function loadSpeechClips(dataDirectory: string): Promise<SpeechClip[]> {
  const speechDirectory = path.join(dataDirectory, 'speech');
  const manifest = await readFile(path.join(speechDirectory, 'manifest.tsv'), 'utf8');
  const [columnNames, ...rows] = manifest
    .trimEnd()
    .split('\n')
    .map((line) => line.split('\t'));

  const clips: SpeechClip[] = [];
  for (const values of rows) {
    const row = manifestRowSchema.parse(zipObject(columnNames, values));
    clips.push({ ...row, samples: await readFlacSamples(path.join(speechDirectory, row.file)) });
  }
  return clips;
}
