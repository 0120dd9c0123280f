import { test as baseTest, expect, type Page } from '@playwright/test';

import { createTranslator, type TranslationKey } from '../../locales/translator';
import { collectConsoleProblems } from '../support/browser';
import { createFakeServices } from '../support/fakeServices';
import { type FakeServices, prepareProfile, type ProfileOptions } from '../support/profiles';

const FRIDAY_MORNING = new Date(2027, 0, 8, 9, 41);
const ANIMATION_DURATION_MS = 800;
const RECORDING_DURATION_MS = 1200;
const ERROR_STATUSES = {
  quotaExceeded: 'RESOURCE_EXHAUSTED',
  timeout: 'DEADLINE_EXCEEDED',
  alreadyExists: 'ALREADY_EXISTS',
};

type PermissionSetting = 'granted' | 'denied' | 'prompt';

interface OpenOptions extends ProfileOptions {
  microphone?: PermissionSetting;
  camera?: PermissionSetting;
  notifications?: PermissionSetting;
}

/** Answers the page's callable requests from `services.api`, so that no emulator is needed. */
async function routeCallables(page: Page, services: FakeServices) {
  await page.route('**/asia-northeast3/*', async (route) => {
    const name = route.request().url().split('/').at(-1);
    const json = await services.api[name](route.request().postDataJSON().data).then(
      (result) => ({ result: result ?? null }),
      (error) => ({ error: { status: ERROR_STATUSES[error.code] ?? 'UNAVAILABLE' } }),
    );
    await route.fulfill({ json, headers: { 'access-control-allow-origin': '*' } });
  });
}

function createAppDriver(page: Page, { locale, textSize, insets, variantName }) {
  const services = createFakeServices();
  const { t } = createTranslator(locale);
  services.clock.setNow(FRIDAY_MORNING);

  async function open({
    microphone = 'granted',
    camera = 'granted',
    notifications = 'granted',
    ...profile
  }: OpenOptions = {}) {
    const preferences = { uiLang: locale, nativeLang: locale, textSize, ...profile.preferences };
    await prepareProfile(services, { ...profile, preferences });
    await page.addInitScript(
      ({ items, permissions }) => {
        if (localStorage.length === 0)
          items.forEach(([key, value]) => localStorage.setItem(key, value));
        navigator.permissions.query = async ({ name }) => ({ state: permissions[name] });
      },
      { items: [...services.storage.items], permissions: { microphone, camera, notifications } },
    );
    const grantedPermissions = Object.entries({ microphone, camera }).filter(
      ([, setting]) => setting === 'granted',
    );
    await page.context().grantPermissions(grantedPermissions.map(([name]) => name));

    const devTools = await page.context().newCDPSession(page);
    await devTools.send('Emulation.setSafeAreaInsetsOverride', { insets });
    await page.clock.setSystemTime(services.clock.getNow());
    await routeCallables(page, services);
    // Metro's sockets stay unconnected, so that editing a file does not reload the page.
    await page.routeWebSocket(/localhost:8081/, () => undefined);
    await page.goto('/');
    await page.addStyleTag({ content: '[data-testid="dev-overlay"] { display: none }' });
    await page.getByRole('heading').first().waitFor({ timeout: 60_000 });
  }

  async function press(key: TranslationKey, role = 'button') {
    await page
      .getByRole(role, { name: t(key) })
      .last()
      .click();
  }

  async function startRecording() {
    await page
      .getByRole('button', { name: t('recording.record'), exact: true, disabled: false })
      .hover();
    await page.mouse.down();
    await page.getByRole('button', { name: t('recording.stop') }).waitFor();
    await page.getByText(t('recording.starting')).waitFor({ state: 'hidden' });
    await page.waitForTimeout(RECORDING_DURATION_MS);
  }

  return {
    page,
    /** Replace a method of `services.api` to change what the server answers. */
    services,
    t,
    open,
    press,
    startRecording,
    recordSpeech: () => startRecording().then(() => page.mouse.up()),
    /** Saves `screenshots/<variant>/<name>.png`. */
    capture: async (name: string, delayMs = ANIMATION_DURATION_MS) => {
      await page.waitForTimeout(delayMs);
      await page.screenshot({ path: `screenshots/${variantName}/${name}.png` });
    },
    scrollBy: async (offsetY: number) => {
      await page.mouse.move(8, 300);
      await page.mouse.wheel(0, offsetY);
    },
  };
}

/** Each test drives the dev entry to a state and captures it. Any console warning fails it. */
export const test = baseTest.extend({
  textSize: ['medium', { option: true }],
  insets: [{}, { option: true }],
  app: async ({ page, locale, textSize, insets }, runTest, { project }) => {
    const consoleProblems = collectConsoleProblems(page);
    await runTest(createAppDriver(page, { locale, textSize, insets, variantName: project.name }));
    expect(consoleProblems).toEqual([]);
  },
});
