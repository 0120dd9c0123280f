import { copyFile, mkdir, writeFile } from 'node:fs/promises';
import { availableParallelism } from 'node:os';
import path from 'node:path';

import { firestore } from '../../firebase.dev.json';
import type { FunctionsBundle } from '../../functions/bundle';

export const EMULATOR_ARGUMENTS = [
  '--only',
  'auth,firestore,functions',
  '--project',
  'demo-ttobak',
];

export const EMULATOR_ENVIRONMENT = {
  // Google's libraries otherwise probe the cloud metadata address.
  METADATA_SERVER_DETECTION: 'none',
  // In seconds. A busy machine can exceed the default of 10.
  FUNCTIONS_DISCOVERY_TIMEOUT: '120',
  // The emulator starts a process for each concurrent call, so a burst finishes sooner if queued.
  FUNCTIONS_EMULATOR_PARALLEL: String(Math.max(2, availableParallelism())),
  // Shortens the start of each of those processes.
  NODE_COMPILE_CACHE: path.resolve('node_modules/.cache/node'),
  // The Firestore emulator does too little work to repay the optimizing compiler's CPU time.
  JAVA_TOOL_OPTIONS: '-XX:TieredStopAtLevel=1 -XX:+UseSerialGC',
};

export function getDevFunctionsBundle(outputDirectory: string): FunctionsBundle {
  return {
    entryPoint: 'dev/functions/index.ts',
    outputDirectory,
    // It loads its voice data from its own directory.
    externalPackages: ['@echogarden/espeak-ng-emscripten'],
  };
}

/**
 * Writes a variant of firebase.dev.json and resolves with its path. The rules are copied, because
 * the Firebase CLI reads no file outside `projectDirectory`.
 */
export async function writeEmulatorConfig(
  projectDirectory: string,
  config: { functions: object; emulators: object },
): Promise<string> {
  const configPath = path.join(projectDirectory, 'firebase.json');
  await mkdir(projectDirectory, { recursive: true });
  await copyFile(firestore.rules, path.join(projectDirectory, firestore.rules));
  await writeFile(configPath, JSON.stringify({ firestore, ...config }, null, 2));
  return configPath;
}
