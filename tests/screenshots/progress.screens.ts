import { test } from './harness';

test('progress of a new learner', async ({ app }) => {
  await app.open();
  await app.press('tabs.progress', 'tab');
  await app.capture('progress-new');
  await app.scrollBy(2000);
  await app.capture('progress-new-end');

  await app.press('patterns.complexVowel');
  await app.capture('pattern-empty');
  await app.press('common.back');

  await app.press('progress.plan.title');
  await app.capture('plan-new');
  await app.scrollBy(2000);
  await app.capture('plan-new-end');
});

test('progress on day 30', async ({ app }) => {
  await app.open({ fixture: 'day30' });
  await app.press('tabs.progress', 'tab');
  await app.capture('progress');
  await app.scrollBy(2000);
  await app.capture('progress-end');

  await app.press('progress.report.ready');
  await app.capture('report');
  await app.press('common.back');

  await app.press('patterns.tense');
  await app.capture('pattern');
  await app.scrollBy(2000);
  await app.capture('pattern-end');
  await app.press('common.back');

  await app.press('patterns.vowel');
  await app.capture('pattern-graduated');
  await app.scrollBy(2000);
  await app.capture('pattern-graduated-end');
  await app.press('common.back');

  await app.press('progress.stats.level');
  await app.capture('levels');
  await app.scrollBy(2000);
  await app.capture('levels-end');
});

test('attempts', async ({ app }) => {
  await app.open({ fixture: 'day7', addHistory: ({ advanceDays }) => advanceDays(1) });
  await app.press('tabs.progress', 'tab');
  await app.capture('progress-first-week');

  await app.press('progress.chart.openAttempts');
  await app.capture('attempts');
  await app.page.locator('[aria-expanded="false"]').last().click();
  await app.capture('attempts-expanded', 1500);

  await app.press('progress.attempts.nextDay');
  await app.capture('attempts-empty');

  await app.page.evaluate(() => {
    Storage.prototype.getItem = () => {
      throw new Error('Read failed');
    };
  });
  await app.press('progress.attempts.previousDay');
  await app.capture('attempts-error');
});

for (const [name, recheckCount] of [
  ['plan-recheck', 3],
  ['plan-complete', 5],
] as const) {
  test(`weekly plan with ${recheckCount} sentences re-checked`, async ({ app }) => {
    await app.open({
      fixture: 'day7',
      addHistory: async ({ learner }) => {
        await learner.practisePlanStep();
        learner.setImprovement(16);
        await learner.practisePlanStep(recheckCount);
      },
    });
    await app.press('home.plan.title');
    await app.capture(name);
    await app.scrollBy(480);
    await app.capture(`${name}-comparison`);
  });
}

test('report without a score change', async ({ app }) => {
  await app.open({
    addHistory: async ({ learner, advanceDays }) => {
      await learner.practiseChallenge();
      await advanceDays(30);
    },
  });
  await app.press('tabs.progress', 'tab');
  await app.capture('progress-inactive');
  await app.press('progress.report.ready');
  await app.capture('report-no-change');
});
