import { defineConfig } from '@playwright/test';

import { getLaunchOptions, getMetroServer } from '../support/browser';

const LARGE_PHONE = { viewport: { width: 430, height: 932 }, insets: { top: 54, bottom: 28 } };
const SMALL_PHONE = { viewport: { width: 360, height: 640 }, insets: { top: 24, bottom: 0 } };

const VARIANTS = {
  'en-dark': { ...LARGE_PHONE, locale: 'en', colorScheme: 'dark' },
  'en-light-small': { ...SMALL_PHONE, locale: 'en', colorScheme: 'light' },
  'ko-light': { ...LARGE_PHONE, locale: 'ko', colorScheme: 'light' },
  'zh-light': { ...LARGE_PHONE, locale: 'zh-Hans', colorScheme: 'light' },
  'ja-dark-small': { ...SMALL_PHONE, locale: 'ja', colorScheme: 'dark' },
  'vi-large-text': { ...SMALL_PHONE, locale: 'vi', colorScheme: 'light', textSize: 'large' },
};

export default defineConfig({
  testMatch: '*.screens.ts',
  timeout: 180_000,
  fullyParallel: true,
  reporter: 'dot',
  use: {
    deviceScaleFactor: 2,
    actionTimeout: 30_000,
    baseURL: 'http://localhost:8081',
    launchOptions: getLaunchOptions(),
  },
  projects: Object.entries(VARIANTS).map(([name, use]) => ({ name, use })),
  webServer: { ...getMetroServer(8081), reuseExistingServer: true },
});
