import { readFileSync } from 'node:fs';

import { analyzeText } from '@ttobak/korean';

import { TONGUE_TWISTERS } from '../../content/games';
import { MINIMAL_PAIR_SETS } from '../../content/minimalPairs';
import { createAttemptScore } from '../support/fakeServices';
import { test } from './harness';

const EFFECT_DELAY_MS = 250;
const LONG_TWISTER = TONGUE_TWISTERS[6];

/** Runs in the page. Replaces Chromium's test pattern with the outline of a person. */
function installDrawnCamera() {
  const getUserMedia = navigator.mediaDevices.getUserMedia.bind(navigator.mediaDevices);
  const shapes = [
    ['#B9C2CC', 'M0 0H400V800H0z'],
    ['#C9A086', 'M165 440h70v140h-70z'],
    ['#56688A', 'M0 800V640q20-80 150-100 50 50 100 0 130 20 150 100V800z'],
    ['#3A2E2C', 'M88 320a112 135 0 1 1 224 0z'],
    ['#DDB69B', 'M98 345a102 135 0 1 1 204 0a102 140 0 1 1-204 0z'],
  ];
  navigator.mediaDevices.getUserMedia = async (constraints) => {
    if (!constraints.video) return getUserMedia(constraints);
    const canvas = Object.assign(document.createElement('canvas'), { width: 400, height: 800 });
    const context = canvas.getContext('2d');
    const stream = canvas.captureStream();
    for (const [color, path] of shapes) {
      context.fillStyle = color;
      context.fill(new Path2D(path));
    }
    return stream;
  };
}

async function openGamesTab(app, options = {}) {
  const audioBase64 = readFileSync('tests/fixtures/synthetic-silence-500ms.m4a', 'base64');
  app.services.api.speak = async () => ({
    normalAudioBase64: audioBase64,
    slowAudioBase64: audioBase64,
    mimeType: 'audio/mpeg',
  });
  await app.open(options);
  await app.press('games.title', 'tab');
}

async function startGame(app, game: string) {
  await app.press(`games.${game}.title`);
  await app.capture(`game-${game}-intro`);
  await app.press('games.start');
}

/** Records, and resolves once the server has been asked for `createResponse(text)`. */
async function answerWith(app, createResponse) {
  const { promise, resolve } = Promise.withResolvers();
  app.services.api.scoreAttempt = async ({ text }) => {
    resolve();
    return createResponse(text);
  };
  await app.recordSpeech();
  await promise;
}

function createMissedScore(text: string) {
  const { syllables } = analyzeText(text);
  return createAttemptScore(text, ({ syllableIndex }) =>
    syllables[syllableIndex].wordIndex % 2 === 0 ? 20 : 90,
  );
}

/** The scorer's result for a lone syllable that only the transcript disputes. */
function createUnconfirmedScore(text: string) {
  return createAttemptScore(text, 60);
}

async function finishEarly(app) {
  await app.press('games.pause.finish');
  await app.page.getByRole('button', { name: app.t('games.results.playAgain') }).waitFor();
}

test('tab and camera prompt', async ({ app }) => {
  await openGamesTab(app, { camera: 'denied', microphone: 'denied' });
  await app.capture('games-permissions-denied');
  await app.press('games.ar.title');
  await app.capture('game-ar-camera-denied');
  await app.press('common.back');
  await app.press('games.speed.title');
  await app.press('games.start');
  await app.capture('game-microphone-denied');
});

test('shooter', async ({ app }) => {
  await openGamesTab(app, { fixture: 'day30' });
  await app.capture('games');
  await startGame(app, 'shooter');
  await app.capture('game-countdown', EFFECT_DELAY_MS);
  await answerWith(app, createAttemptScore);
  await answerWith(app, createAttemptScore);
  await app.page.getByText(app.t('games.combo', { count: 2 })).waitFor();
  await app.capture('game-shooter-hit', EFFECT_DELAY_MS);
  await app.capture('game-shooter', 1500);
  await answerWith(app, createUnconfirmedScore);
  await app.page.getByText(app.t('gameRetry.title')).waitFor();
  await app.capture('game-shooter-retry', EFFECT_DELAY_MS);
  await answerWith(app, createMissedScore);
  await app.capture('game-shooter-miss');
  await app.press('games.pause.button');
  await app.capture('game-paused');
  await app.press('games.pause.leave');
  await app.capture('game-leave');
  await app.press('games.leave.cancel');
  await finishEarly(app);
  await app.capture('game-results');
});

test('AR challenge', async ({ app }) => {
  await app.page.addInitScript(installDrawnCamera);
  await openGamesTab(app);
  await startGame(app, 'ar');
  await answerWith(app, createAttemptScore);
  await app.page.getByText(app.t('games.praise.great')).waitFor();
  await app.capture('game-ar-burst', EFFECT_DELAY_MS);
  await app.capture('game-ar', 1500);
  await answerWith(app, createMissedScore);
  await app.capture('game-ar-miss');
  await answerWith(app, () => Promise.reject({ code: 'quotaExceeded' }));
  await app.capture('game-quota');
  await finishEarly(app);
  await app.capture('game-results-best');
});

test('card game', async ({ app }) => {
  async function sayAnotherCard(text: string) {
    const tableLines = (await app.page.locator('body').innerText()).split('\n');
    const otherCard = MINIMAL_PAIR_SETS.filter(({ words }) =>
      words.some((word) => word.text === text),
    )
      .flatMap(({ words }) => words)
      .find((word) => word.text !== text && tableLines.includes(word.text));
    return { ...createMissedScore(text), recognizedText: otherCard.text };
  }

  await openGamesTab(app);
  await startGame(app, 'cards');
  await answerWith(app, createAttemptScore);
  await app.capture('game-cards', 4000);
  await answerWith(app, sayAnotherCard);
  await app.capture('game-cards-miss');
  // Only a one-syllable card gets a second try, so longer ones are passed until one is played.
  let isRetry = false;
  while (!isRetry) {
    await answerWith(app, (text) => {
      isRetry = text.length === 1;
      return isRetry ? createUnconfirmedScore(text) : createAttemptScore(text);
    });
  }
  await app.page.getByText(app.t('gameRetry.title')).waitFor();
  await app.capture('game-cards-retry', EFFECT_DELAY_MS);
  await answerWith(app, () => Promise.reject({ code: 'unavailable' }));
  await app.capture('game-server-error');
  await app.page.context().setOffline(true);
  await app.capture('game-offline');
});

test('speed round', async ({ app }) => {
  await openGamesTab(app);
  await startGame(app, 'speed');
  await answerWith(app, createMissedScore);
  await app.capture('game-speed-miss');
  await answerWith(app, createAttemptScore);
  await answerWith(app, createAttemptScore);
  await answerWith(app, createAttemptScore);
  await app.capture('game-speed', 2000);
  await answerWith(app, () => ({ error: 'silence' }));
  await app.capture('game-speed-silence');
});

test('tongue twister', async ({ app }) => {
  await openGamesTab(app, {
    addHistory: async ({ stores }) => {
      const run = { game: 'twister', twisterId: LONG_TWISTER.id, isPassed: true };
      await stores.progress.getState().recordGameResult({ ...run, fluency: 94, durationMs: 6400 });
      await stores.progress.getState().recordGameResult({ ...run, fluency: 78, durationMs: 8100 });
    },
  });
  await startGame(app, 'twister');
  await app.capture('game-twister-picker');
  await app.page.getByRole('button', { name: LONG_TWISTER.text }).click();
  await app.capture('game-twister', 4000);
  await answerWith(app, createMissedScore);
  await app.capture('game-twister-miss');
  await answerWith(app, createAttemptScore);
  await app.capture('game-twister-passed');
  await app.page.getByRole('button', { name: app.t('games.results.playAgain') }).waitFor();
  await app.capture('game-twister-results');
});
