import { generateKeyPairSync } from 'node:crypto';

import { runWithEmulators } from './runWithEmulators';

function generateAppStoreKey(): string {
  const { privateKey } = generateKeyPairSync('ec', { namedCurve: 'P-256' });
  return privateKey.export({ type: 'pkcs8', format: 'pem' }).toString();
}

async function runEmulatorTests(jestArguments: string[]): Promise<void> {
  const command = ['jest --config tests/emulator/jest.config.js', ...jestArguments].join(' ');
  process.exitCode = await runWithEmulators(command, {
    extraCodebases: { loopback: 'tests/emulator/loopbackFunctions.ts' },
    environment: {
      APP_STORE_PRIVATE_KEY: generateAppStoreKey(),
      // In the load test, 10 calls wait for the speech server while the others are refused.
      FUNCTIONS_EMULATOR_PARALLEL: '11',
    },
  });
}

void runEmulatorTests(process.argv.slice(2));
