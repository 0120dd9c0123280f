import { type ChildProcess, spawn } from 'node:child_process';
import { once } from 'node:events';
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

/** Stops all servers when one exits or a signal arrives, and resolves when all have exited. */
async function superviseServers(servers: ChildProcess[]): Promise<void> {
  function stopServers(): void {
    // A second signal would make the Firebase CLI exit without stopping its Java process.
    for (const server of servers) if (!server.killed) server.kill('SIGINT');
  }

  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, stopServers);
  await Promise.all(servers.map((server) => once(server, 'exit').finally(stopServers)));
}

async function runDevServers(isLanEnabled: boolean): Promise<void> {
  const stopWatching = await watchFunctions(getDevFunctionsBundle(FUNCTIONS_DIRECTORY));
  const configPath = isLanEnabled ? await writeLanConfig() : 'firebase.dev.json';

  const servers = [
    spawn('firebase', ['emulators:start', ...EMULATOR_ARGUMENTS, '--config', configPath], {
      stdio: ['ignore', 'inherit', 'inherit'],
      env: { ...EMULATOR_ENVIRONMENT, ...process.env },
    }),
    spawn('expo', ['start', 'dev', '--host', isLanEnabled ? 'lan' : 'localhost'], {
      // Expo needs the terminal for its QR code and keyboard commands.
      stdio: 'inherit',
      // In offline mode, Expo needs neither an account nor its servers.
      env: { EXPO_OFFLINE: '1', ...process.env },
    }),
  ];
  await superviseServers(servers);
  await stopWatching();
  if (servers.some(({ exitCode }) => exitCode)) process.exitCode = 1;
}

const { values } = parseArgs({ options: { phone: { type: 'boolean', default: false } } });
void runDevServers(values.phone);
