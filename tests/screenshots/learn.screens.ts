import { readFileSync } from 'node:fs';

import { findMinimalPairSets } from '../../content/minimalPairs';
import { getUnit } from '../../content/units';
import { test } from './harness';

const CHOICE_TEXTS = findMinimalPairSets('ㅓ', 'medial').flatMap(({ words }) =>
  words.map(({ text }) => text),
);
const WORD_PATTERN = new RegExp(`^(${CHOICE_TEXTS.join('|')})$`);

async function pressButton({ page }, name) {
  await page.getByRole('button', { name }).last().click();
}

async function openLearn(app, profile = {}) {
  await app.open(profile);
  await app.press('tabs.learn', 'tab');
}

async function scrollToHeading({ page, t }, key) {
  await page
    .getByRole('heading', { name: t(key), exact: true })
    .evaluate((heading) => heading.scrollIntoView());
}

test('learn and its units on day 7', async ({ app }) => {
  await openLearn(app, {
    fixture: 'day7',
    addHistory: ({ learner }) => learner.practiseUnit('track-drama-1'),
  });
  await app.capture('learn');
  await scrollToHeading(app, 'learn.stages.title');
  await app.capture('learn-stages');
  await scrollToHeading(app, 'learn.tracks.title');
  await app.capture('learn-tracks');
  await scrollToHeading(app, 'learn.chart.title');
  await app.capture('learn-sound-chart');

  const buttonNames = {
    'unit-in-progress': app.t('topics.food'),
    'unit-open': app.t('topics.tense'),
    'unit-locked': app.t('topics.directions'),
    'unit-locked-track': app.t('topics.exam'),
  };
  for (const [captureName, buttonName] of Object.entries(buttonNames)) {
    await pressButton(app, `${buttonName},`);
    await app.capture(captureName);
    await app.press('common.back');
  }
});

test('completing a course day', async ({ app }) => {
  await openLearn(app, {
    addHistory: async ({ learner }) => {
      // Higher scores reach level 2 earlier, so that no level-up dialog covers the last result.
      learner.setImprovement(18);
      await learner.practiseUnit('course-1', getUnit('course-1').items.length - 1);
    },
  });
  await app.press('topics.basics');
  await app.press('learn.unit.resume');
  await app.recordSpeech();
  await app.press('common.next');
  await app.capture('unit-complete', 3500);
  await app.press('common.done');
  await app.capture('unit-done', 3500);
});

test('a sound and its listening drill', async ({ app }) => {
  const { page, t } = app;
  const audioBase64 = readFileSync('tests/fixtures/synthetic-silence-500ms.m4a', 'base64');
  app.services.api.speak = async () => ({
    normalAudioBase64: audioBase64,
    slowAudioBase64: audioBase64,
    mimeType: 'audio/mpeg',
  });
  await openLearn(app);
  await pressButton(app, t('learn.sound.medial', { jamo: 'ㅓ' }));
  await app.capture('sound');
  await scrollToHeading(app, 'learn.sound.contrast');
  await app.capture('sound-words');

  await page.context().setOffline(true);
  await app.press('listening.title');
  await app.capture('listening-offline', 4000);
  await page.context().setOffline(false);
  await app.capture('listening', 2000);

  // The seed comes from the running clock, so the first choice is right in some rounds only.
  for (let roundIndex = 0; roundIndex < 10; roundIndex += 1) {
    await page.getByRole('button', { name: WORD_PATTERN }).first().click();
    const isCorrect = await page.getByText(t('listening.correct')).isVisible();
    await app.capture(isCorrect ? 'listening-correct' : 'listening-incorrect', 100);
    await app.press('common.next');
  }
  await app.capture('listening-complete');
});
