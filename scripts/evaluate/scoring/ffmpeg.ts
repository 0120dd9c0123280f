import { execFileSync } from 'node:child_process';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { SAMPLE_RATE_HZ } from '../../../functions/src/speech';

const PCM_FORMAT = ['-f', 'f32le', '-ac', '1', '-ar', String(SAMPLE_RATE_HZ)];
/** The format that the app records. */
const RECORDING_FORMAT = ['-c:a', 'aac', '-b:a', '64k', '-ar', '44100'];

function runFfmpeg(ffmpegArguments: string[], input?: Float32Array): Buffer {
  return execFileSync('ffmpeg', ['-v', 'error', '-y', ...ffmpegArguments], {
    input,
    maxBuffer: Infinity,
  });
}

export function writeM4a(filePath: string, samples: Float32Array): void {
  runFfmpeg([...PCM_FORMAT, '-i', '-', ...RECORDING_FORMAT, filePath], samples);
}

/** Decodes to mono PCM at `SAMPLE_RATE_HZ`. */
export function decodeWithFfmpeg(filePath: string): Float32Array {
  return new Float32Array(new Uint8Array(runFfmpeg(['-i', filePath, ...PCM_FORMAT, '-'])).buffer);
}

/** ffmpeg needs a seekable file to read or write m4a. */
export async function runInTemporaryDirectory<Result>(
  run: (directory: string) => Promise<Result>,
): Promise<Result> {
  const directory = mkdtempSync(path.join(tmpdir(), 'ttobak-'));
  try {
    return await run(directory);
  } finally {
    rmSync(directory, { recursive: true });
  }
}
