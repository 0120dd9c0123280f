import { ApiError } from '../../services/ApiError';
import { createAttemptScore } from '../support/fakeServices';
import { createScoreWithError } from '../support/scores';
import { test } from './harness';

async function submitSearch({ page }, text) {
  await page.getByRole('textbox').fill(text);
  await page.keyboard.press('Enter');
}

async function recordUntilResult(app) {
  await app.recordSpeech();
  await app.page.getByText(app.t('result.syllableHint')).waitFor();
}

test('practice while recording and scoring', async ({ app }) => {
  app.services.api.scoreAttempt = () => new Promise(() => undefined);
  await app.open();
  await submitSearch(app, '감사합니다');
  await app.capture('practice');
  await app.startRecording();
  await app.capture('practice-recording', 0);
  await app.page.mouse.up();
  await app.capture('practice-scoring');
});

test('practice of long text with errors', async ({ app }) => {
  app.services.api.scoreAttempt = async () => ({ error: 'silence' });
  await app.open();
  await submitSearch(app, 'KTX 표 2장에 15,000원이라서 같이 못 갈 것 같습니다.');
  await app.capture('practice-long');
  await app.recordSpeech();
  await app.capture('practice-silence', 1500);
  app.services.api.scoreAttempt = () => Promise.reject(new ApiError('quotaExceeded'));
  await app.recordSpeech();
  await app.capture('practice-quota', 1500);
  await app.page.context().setOffline(true);
  await app.capture('practice-offline');
});

test('result with a wrong sound, then without', async ({ app }) => {
  app.services.api.scoreAttempt = async ({ text }) =>
    createScoreWithError(text, {
      jamo: 'ㄸ',
      errorType: 'substitution',
      recognizedJamo: 'ㄷ',
      voiceOnsetTimeMs: 62,
    });
  await app.open();
  await submitSearch(app, '딸기 주스 주세요');
  await recordUntilResult(app);
  await app.capture('result');
  await app.press('result.fix.showHow');
  await app.capture('result-sheet', 3600);
  await app.page.keyboard.press('Escape');

  app.services.api.scoreAttempt = async ({ text }) => createAttemptScore(text, 96);
  await app.press('common.retry');
  await recordUntilResult(app);
  await app.capture('result-correct');
});

test('challenge completion', async ({ app }) => {
  await app.open({ fixture: 'day7', addHistory: ({ learner }) => learner.practiseChallenge(2) });
  await app.press('home.challenge.title');
  await app.capture('challenge');
  await recordUntilResult(app);
  await app.press('common.next');
  await app.capture('challenge-complete', 3500);
});

test('level up', async ({ app }) => {
  await app.open({
    addHistory: async ({ stores }) => {
      await stores.progress
        .getState()
        .recordGameResult({ game: 'speed', score: 980, passedCount: 11 });
      await stores.progress
        .getState()
        .recordGameResult({ game: 'cards', score: 980, passedCount: 10 });
    },
  });
  await submitSearch(app, '물');
  await recordUntilResult(app);
  await app.capture('level-up');
});
