import { execSync } from 'node:child_process';

import type { Page } from '@playwright/test';

/** Playwright launch options for the installed Chromium, with a fake camera and microphone. */
export function getLaunchOptions(extraArguments: string[] = []) {
  return {
    executablePath: process.env.CHROMIUM_PATH ?? execSync('command -v chromium').toString().trim(),
    args: ['--use-fake-device-for-media-stream', ...extraArguments],
  };
}

/** Returns a list that receives every later uncaught error, console error and console warning. */
export function collectConsoleProblems(page: Page) {
  const problems: string[] = [];
  page.on('pageerror', (error) => problems.push(error.stack));
  page.on('console', (message) => {
    const isNetworkLog = message.text().startsWith('Failed to load resource');
    if (['error', 'warning'].includes(message.type()) && !isNetworkLog)
      problems.push(message.text());
  });
  return problems;
}

/** A Playwright `webServer` that serves the dev entry. */
export function getMetroServer(port: number, extraOptions = '') {
  return {
    command: `npx expo start dev --port ${port} --host localhost ${extraOptions}`,
    cwd: process.cwd(),
    env: { EXPO_OFFLINE: '1', EXPO_UNSTABLE_HEADLESS: '1' },
    port,
  };
}
