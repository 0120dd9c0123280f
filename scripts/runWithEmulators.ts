import { spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';

import {
  EMULATOR_ARGUMENTS,
  EMULATOR_ENVIRONMENT,
  getDevFunctionsBundle,
  writeEmulatorConfig,
} from '../dev/server/emulators';
import { buildFunctions } from '../functions/bundle';

const PROJECT_DIRECTORY = 'tests/emulator/dist';
const HOST = '127.0.0.1';

/** Each port is its default plus 10,000, so that these emulators can run beside `npm run dev`. */
const EMULATORS = {
  auth: { host: HOST, port: 19099 },
  functions: { host: HOST, port: 15001 },
  firestore: { host: HOST, port: 18080, websocketPort: 19150 },
  hub: { host: HOST, port: 14400 },
  logging: { host: HOST, port: 14500 },
  eventarc: { host: HOST, port: 19299 },
  tasks: { host: HOST, port: 19499 },
  ui: { enabled: false },
};

interface RunOptions {
  /** Entry points of functions to serve beside the dev functions, by codebase name. */
  extraCodebases?: Record<string, string>;
  /** Passed to the emulators, the functions and `command`. */
  environment?: Record<string, string>;
}

/**
 * Builds the dev functions, runs the shell command `command` while the emulators are up, and
 * resolves with its exit code. The command receives each emulator's `host:port` in
 * `FUNCTIONS_EMULATOR_HOST`, `FIREBASE_AUTH_EMULATOR_HOST` and `FIRESTORE_EMULATOR_HOST`, and a
 * dev app that it bundles connects to the same ports.
 */
export async function runWithEmulators(
  command: string,
  { extraCodebases = {}, environment = {} }: RunOptions = {},
): Promise<number> {
  await buildFunctions(getDevFunctionsBundle(path.join(PROJECT_DIRECTORY, 'dev')));
  for (const [codebase, entryPoint] of Object.entries(extraCodebases)) {
    await buildFunctions({ entryPoint, outputDirectory: path.join(PROJECT_DIRECTORY, codebase) });
  }
  const codebases = ['dev', ...Object.keys(extraCodebases)];
  const configPath = await writeEmulatorConfig(PROJECT_DIRECTORY, {
    functions: codebases.map((codebase) => ({ codebase, source: codebase })),
    emulators: EMULATORS,
  });

  const options = [...EMULATOR_ARGUMENTS, '--config', configPath, '--log-verbosity', 'SILENT'];
  const firebase = spawn('firebase', ['emulators:exec', ...options, command], {
    stdio: 'inherit',
    env: {
      ...process.env,
      ...EMULATOR_ENVIRONMENT,
      FUNCTIONS_EMULATOR_HOST: `${HOST}:${EMULATORS.functions.port}`,
      EXPO_PUBLIC_AUTH_EMULATOR_PORT: String(EMULATORS.auth.port),
      EXPO_PUBLIC_FUNCTIONS_EMULATOR_PORT: String(EMULATORS.functions.port),
      EXPO_PUBLIC_FIRESTORE_EMULATOR_PORT: String(EMULATORS.firestore.port),
      // A key in the developer's shell would make the dev functions call Azure.
      AZURE_SPEECH_KEY: '',
      ...environment,
    },
  });
  await once(firebase, 'exit');
  return firebase.exitCode ?? 1;
}
