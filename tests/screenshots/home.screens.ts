import { test } from './harness';

test('home of a new learner', async ({ app }) => {
  await app.open();
  await app.capture('home-new');
  await app.page.getByRole('textbox').fill('hello');
  await app.page.keyboard.press('Enter');
  await app.capture('home-search-error');
});

test('home on day 7', async ({ app }) => {
  await app.open({ fixture: 'day7' });
  await app.capture('home');
  await app.page.context().setOffline(true);
  await app.capture('home-offline');
});

test('home with the challenge done and the microphone denied', async ({ app }) => {
  await app.open({
    fixture: 'day30',
    microphone: 'denied',
    addHistory: ({ learner }) => learner.practiseChallenge(),
  });
  await app.capture('home-microphone-denied');
  await app.scrollBy(2000);
  await app.capture('home-challenge-done');
});

test('launch with unreadable storage', async ({ app }) => {
  await app.page.addInitScript(() => {
    const { getItem } = Storage.prototype;
    Storage.prototype.getItem = function (key) {
      if (key.startsWith('ttobak/')) throw new Error(`Cannot read key "${key}"`);
      return getItem.call(this, key);
    };
  });
  await app.open();
  await app.capture('launch-failure');
});
