import { readdir, readFile } from 'node:fs/promises';
import path from 'node:path';

import { range } from 'es-toolkit';

import { getDurationMs, getSampleCount } from '../../functions/src/audio/duration';
import { measureLevel } from '../../functions/src/audio/levels';
import { createM4aDecoder } from '../../functions/src/audio/m4aDecoder';
import type { Measurement } from '../report';
import { decodeWithFfmpeg } from './scoring/ffmpeg';

/** Decoders differ by this much in the encoder priming and padding that they remove. */
const MAX_OFFSET_MS = 70;
const MAX_SILENCE_LEVEL_DB = -85;
const MIN_CORRELATION = 0.95;

function getDotProduct(first: Float32Array, second: Float32Array): number {
  let total = 0;
  for (let index = 0; index < Math.min(first.length, second.length); index++) {
    total += first[index] * second[index];
  }
  return total;
}

function getPeakCorrelation(first: Float32Array, second: Float32Array): number {
  const products = range(getSampleCount(MAX_OFFSET_MS)).flatMap((offset) => [
    getDotProduct(first.subarray(offset), second),
    getDotProduct(first, second.subarray(offset)),
  ]);
  return (
    Math.max(...products) / Math.sqrt(getDotProduct(first, first) * getDotProduct(second, second))
  );
}

async function compareWithFfmpeg(filePath: string): Promise<Measurement> {
  const samples = await createM4aDecoder().decodeAudio(await readFile(filePath));
  const expected = decodeWithFfmpeg(filePath);
  const [durationMs, expectedMs] = [samples, expected].map((pcm) => Math.round(getDurationMs(pcm)));
  const isSilent = [samples, expected].every((pcm) => measureLevel(pcm) < MAX_SILENCE_LEVEL_DB);
  const correlation = getPeakCorrelation(samples, expected);
  return {
    name: path.basename(filePath),
    value: `${durationMs} ms (ffmpeg ${expectedMs} ms), ${isSilent ? 'both silent' : `correlation ${correlation.toFixed(3)}`}`,
    target: {
      description: 'decodes as in ffmpeg',
      isMet:
        Math.abs(durationMs - expectedMs) <= MAX_OFFSET_MS &&
        (isSilent || correlation >= MIN_CORRELATION),
    },
  };
}

/** Decodes m4a files from real recorders and compares the PCM with that of system ffmpeg. */
export async function evaluateDecoding(dataDirectory: string): Promise<Measurement[]> {
  const directory = path.join(dataDirectory, 'm4a');
  const fileNames = (await readdir(directory)).filter((name) => name.endsWith('.m4a'));
  return Promise.all(fileNames.map((name) => compareWithFfmpeg(path.join(directory, name))));
}
