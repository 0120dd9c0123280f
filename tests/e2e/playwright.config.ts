import { defineConfig } from '@playwright/test';

import { getLaunchOptions, getMetroServer } from '../support/browser';
import { MICROPHONE_INPUT_PATH } from './writeMicrophoneInput';

const METRO_PORT = 18081;

export default defineConfig({
  testMatch: '*.e2e.ts',
  globalSetup: './writeMicrophoneInput.ts',
  // The first test waits for Metro to build the bundle.
  timeout: 300_000,
  expect: { timeout: 30_000 },
  workers: 1,
  reporter: 'list',
  use: {
    baseURL: `http://localhost:${METRO_PORT}`,
    viewport: { width: 390, height: 844 },
    permissions: ['microphone'],
    actionTimeout: 30_000,
    launchOptions: getLaunchOptions([
      `--use-file-for-fake-audio-capture=${MICROPHONE_INPUT_PATH}%noloop`,
    ]),
  },
  webServer: getMetroServer(METRO_PORT),
});
