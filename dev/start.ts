import { parseArgs } from 'node:util';

import devConfig from '../firebase.dev.json';
import { watchFunctions } from '../functions/bundle';
import {
  EMULATOR_ARGUMENTS,
  EMULATOR_ENVIRONMENT,
  getDevFunctionsBundle,
  writeEmulatorConfig,
} from './server/emulators';

const FUNCTIONS_DIRECTORY = devConfig.functions.source;

/** The Firebase CLI takes the emulators' host from a configuration file only. */
function writeLanConfig(): Promise<string> {
  const { auth, functions, firestore, ui } = devConfig.emulators;
  const host = '0.0.0.0';
  return writeEmulatorConfig(FUNCTIONS_DIRECTORY, {
    functions: { source: '.' },
    emulators: {
      auth: { ...auth, host },
      functions: { ...functions, host },
      firestore: { ...firestore, host },
      ui,
    },
  });
}

async function runDevServers(isLanEnabled: boolean): Promise<void> {
  const stopWatching = await watchFunctions(getDevFunctionsBundle(FUNCTIONS_DIRECTORY));
  const configPath = isLanEnabled ? await writeLanConfig() : 'firebase.dev.json';

  // tsx would convert a static import to CommonJS, in which this package does not work.
  const { concurrently } = await import('concurrently');
  const { result } = concurrently(
    [
      {
        command: `firebase emulators:start ${EMULATOR_ARGUMENTS.join(' ')} --config ${configPath}`,
        env: { ...EMULATOR_ENVIRONMENT, ...process.env },
      },
      {
        command: `expo start dev --port 8081 --host ${isLanEnabled ? 'lan' : 'localhost'}`,
        // In offline mode, Expo needs neither an account nor its servers.
        env: { EXPO_OFFLINE: '1', ...process.env },
      },
    ],
    // Expo needs the terminal for its QR code and keyboard commands.
    { raw: true, killOthersOn: ['success', 'failure'], successCondition: 'first' },
  );
  // A command that fails has printed its own error.
  await result.catch(() => {
    process.exitCode = 1;
  });
  await stopWatching();
}

const { values } = parseArgs({ options: { phone: { type: 'boolean', default: false } } });
void runDevServers(values.phone);
