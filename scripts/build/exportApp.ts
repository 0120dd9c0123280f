import { execSync } from 'node:child_process';
import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';

import { z } from 'zod';

import type { Bundle } from './bundleChecks';

const OUTPUT_DIRECTORY = 'dist';
const PLATFORMS = ['ios', 'android'] as const;

const metadataSchema = z.object({
  fileMetadata: z.record(z.enum(PLATFORMS), z.object({ bundle: z.string().endsWith('.hbc') })),
});
const sourceMapSchema = z.object({ sources: z.array(z.string()) });

function readJson<Value>(filePath: string, schema: z.ZodType<Value>): Value {
  return schema.parse(JSON.parse(readFileSync(filePath, 'utf8')));
}

/** Exports the production entry as Hermes bytecode, one bundle for each platform. */
export function exportApp(): Bundle[] {
  const platformOptions = PLATFORMS.map((platform) => `--platform ${platform}`).join(' ');
  execSync(`expo export ${platformOptions} --source-maps --output-dir ${OUTPUT_DIRECTORY}`, {
    stdio: 'inherit',
    env: { EXPO_OFFLINE: '1', ...process.env },
  });

  const { fileMetadata } = readJson(path.join(OUTPUT_DIRECTORY, 'metadata.json'), metadataSchema);
  return PLATFORMS.map((platform) => {
    const bytecodePath = path.join(OUTPUT_DIRECTORY, fileMetadata[platform].bundle);
    return {
      name: platform,
      byteCount: statSync(bytecodePath).size,
      modulePaths: readJson(`${bytecodePath}.map`, sourceMapSchema).sources,
    };
  });
}
