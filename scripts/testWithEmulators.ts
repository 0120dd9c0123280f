import { generateKeyPairSync } from 'node:crypto';

import { runWithEmulators } from './runWithEmulators';

const DEFAULT_COMMAND =
  'playwright test --config tests/e2e && jest --config tests/emulator/jest.config.js';

function generateAppStoreKey(): string {
  const { privateKey } = generateKeyPairSync('ec', { namedCurve: 'P-256' });
  return privateKey.export({ type: 'pkcs8', format: 'pem' }).toString();
}

async function runEmulatorTests(command: string): Promise<void> {
  process.exitCode = await runWithEmulators(command, {
    extraCodebases: { loopback: 'tests/emulator/loopbackFunctions.ts' },
    environment: {
      APP_STORE_PRIVATE_KEY: generateAppStoreKey(),
      // In the load test, 4 calls wait for the speech server while the others are refused.
      FUNCTIONS_EMULATOR_PARALLEL: '5',
    },
  });
}

// An argument replaces the default command, to run a part of the tests.
void runEmulatorTests(process.argv[2] ?? DEFAULT_COMMAND);
