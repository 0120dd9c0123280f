import { test as baseTest, expect } from '@playwright/test';

import { collectConsoleProblems } from '../support/browser';

/** Longer than the microphone input. */
const RECORDING_DURATION_MS = 2500;

const test = baseTest.extend({
  page: async ({ page }, runTest) => {
    const consoleProblems = collectConsoleProblems(page);
    await page.goto('/');
    await runTest(page);
    expect(consoleProblems).toEqual([]);
  },
});

async function pressButton(page, name) {
  await page.getByRole('button', { name }).click();
}

async function completeOnboarding(page) {
  await page.getByRole('radio', { name: 'Tiếng Việt' }).click();
  await pressButton(page, 'Continue');
  await pressButton(page, 'Start practising');
}

async function openPracticeAsGuest(page, text) {
  await pressButton(page, 'Continue as guest');
  await completeOnboarding(page);
  await page.getByRole('textbox').fill(text);
  await page.keyboard.press('Enter');
}

/** Records the microphone input, which says 감사합니다, and returns the server's result. */
async function recordSpeech(page) {
  const response = page.waitForResponse('**/scoreAttempt');
  await page.getByRole('button', { name: 'Record', disabled: false }).hover();
  await page.mouse.down();
  await page.getByText('Listening…').waitFor();
  await page.waitForTimeout(RECORDING_DURATION_MS);
  await page.mouse.up();
  return (await (await response).json()).result;
}

test('a guest who says the text gets a high score on Result', async ({ page }) => {
  await openPracticeAsGuest(page, '감사합니다');

  const { accuracy, completeness, total } = await recordSpeech(page);

  expect(Math.min(accuracy, completeness)).toBeGreaterThanOrEqual(80);
  await expect(page.getByLabel(`Total: ${total}`)).toBeVisible();
  await expect(page.getByText('Approximate score')).toBeVisible();
});

test('a guest who says another text gets a low score', async ({ page }) => {
  await openPracticeAsGuest(page, '커피 주세요');

  const { accuracy, completeness } = await recordSpeech(page);

  expect(Math.min(accuracy, completeness)).toBeLessThan(70);
});

test('the slow model audio is clearly longer than the normal one', async ({ page }) => {
  const response = page.waitForResponse('**/speak');
  await openPracticeAsGuest(page, '감사합니다');

  const { normalAudioBase64, slowAudioBase64 } = (await (await response).json()).result;

  expect(slowAudioBase64.length / normalAudioBase64.length).toBeGreaterThan(1.4);
});

test('a test login buys Ttobak Plus and keeps it after a restart', async ({ page }) => {
  await pressButton(page, 'Continue with Google');
  await pressButton(page, 'Test Learner 1');
  await completeOnboarding(page);
  await pressButton(page, 'Settings');
  await pressButton(page, 'Ttobak Plus');
  await pressButton(page, 'Subscribe for');
  await expect(page.getByText('Welcome to Plus')).toBeVisible();

  await page.reload();
  await pressButton(page, 'Settings');

  await expect(page.getByText('Paid until')).toBeVisible();
});
