import { render, screen } from '@testing-library/react-native';
import { delay } from 'es-toolkit';
import { Profiler } from 'react';

import { App } from '../../app/App';
import { ApiError } from '../../services/ApiError';
import { createFakeServices } from '../support/fakeServices';
import {
  getPromptedText,
  openGame,
  renderGamesApp,
  setScoring,
  startGame,
  waitForCountdown,
  waitForResults,
} from '../support/games';
import { prepareProfile } from '../support/profiles';
import {
  advanceTime,
  pressControl,
  recordSpeech,
  setAppActive,
  setOnline,
  startRecording,
} from '../support/renderApp';

/** Longer than the approach of a plane in the first wave. */
const LONG_WAIT_MS = 10_000;

function queryCamera() {
  return screen.queryByTestId('camera', { includeHiddenElements: true });
}

/** Counts the timers that outlast a screen transition. */
async function countPersistentTimers() {
  await advanceTime(3000);
  jest.runAllTicks();
  return jest.getTimerCount();
}

async function leaveGame() {
  await pressControl('Pause');
  await pressControl('Leave game');
  await pressControl('Leave');
}

test('a miss shows its wrong sound briefly', async () => {
  setScoring(await renderGamesApp(), { phonemeScore: 30 });
  await startGame('Jet shooter');
  const expectedMessage = new RegExp(`^Watch the . in ${getPromptedText()}$`);

  await recordSpeech();
  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  await advanceTime(3000);

  expect(screen.queryByText(expectedMessage)).not.toBeOnTheScreen();
});

test('an unconfirmed miss asks for the syllable again', async () => {
  setScoring(await renderGamesApp(), { phonemeScore: 60 });
  await startGame('Jet shooter');

  await recordSpeech();

  expect(screen.getByText('Once more!')).toBeOnTheScreen();
  expect(screen.getByLabelText('3 lives left')).toBeOnTheScreen();
});

test('a plane that reaches the jet costs a life, with a haptic', async () => {
  const services = await renderGamesApp();
  await startGame('Jet shooter');

  await advanceTime(LONG_WAIT_MS);

  expect(screen.getByLabelText('2 lives left')).toBeOnTheScreen();
  expect(services.haptics.playedFeedback.at(-1)).toBe('error');
});

test.each([
  ["We couldn't hear you", async () => ({ error: 'silence' })],
  ["We couldn't score that", () => Promise.reject(new ApiError('unavailable'))],
])('"%s" costs no life', async (message, scoreAttempt) => {
  const services = await renderGamesApp();
  services.api.scoreAttempt = scoreAttempt;
  await startGame('Jet shooter');

  await recordSpeech();
  await advanceTime(LONG_WAIT_MS);

  expect(screen.getByText(message)).toBeOnTheScreen();
  expect(screen.getByLabelText('3 lives left')).toBeOnTheScreen();
});

test('a server error costs no time in the speed round', async () => {
  const services = await renderGamesApp();
  services.api.scoreAttempt = () => Promise.reject(new ApiError('unavailable'));
  await startGame('Speed round');

  await recordSpeech(3000);
  await advanceTime(3000);

  expect(screen.getByLabelText('Seconds left: 60')).toBeOnTheScreen();
});

test('recorder preparation costs no time in the speed round', async () => {
  const services = await renderGamesApp();
  services.recorder.start = () => delay(5000);
  await startGame('Speed round');

  await startRecording();
  await advanceTime(4000);

  expect(screen.getByLabelText('Seconds left: 60')).toBeOnTheScreen();
});

test('backgrounding pauses the clock until the learner resumes', async () => {
  const services = await renderGamesApp();
  await startGame('Speed round');
  await advanceTime(2000);

  await setAppActive(services, false);
  await setAppActive(services, true);
  await advanceTime(LONG_WAIT_MS);
  await pressControl('Resume');
  await waitForCountdown();

  expect(screen.getByLabelText('Seconds left: 58')).toBeOnTheScreen();
});

test('going offline holds the game until the connection returns', async () => {
  const services = await renderGamesApp();
  await startGame('Jet shooter');

  await setOnline(services, false);
  await advanceTime(LONG_WAIT_MS);
  expect(screen.getByText('Scoring needs a connection')).toBeOnTheScreen();
  await setOnline(services, true);
  await pressControl('Resume');

  expect(screen.getByLabelText('3 lives left')).toBeOnTheScreen();
});

test('with the microphone denied, a game offers Settings', async () => {
  const services = createFakeServices();
  services.permissions.statuses.microphone = 'denied';
  await renderGamesApp({ services });
  await startGame('Card game');

  await pressControl('Settings');

  expect(screen.getByRole('heading', { name: 'The microphone is off' })).toBeOnTheScreen();
  expect(services.permissions.openSettingsCount).toBe(1);
});

test('the score is kept when the quota is reached', async () => {
  const services = await renderGamesApp();
  await startGame('Jet shooter');
  await recordSpeech();
  services.api.scoreAttempt = () => Promise.reject(new ApiError('quotaExceeded'));

  await recordSpeech();
  await pressControl('Finish and keep my score');
  await waitForResults();

  expect(screen.getByLabelText('XP earned: +5')).toBeOnTheScreen();
});

test('declining to leave keeps the game paused', async () => {
  await renderGamesApp();
  await startGame('Jet shooter');

  await pressControl('Pause');
  await pressControl('Leave game');
  await pressControl('Stay');

  expect(screen.getByText('Paused')).toBeOnTheScreen();
});

test('the introduction is shown only on the first run', async () => {
  await renderGamesApp();
  await startGame('Jet shooter');
  await leaveGame();

  await openGame('Jet shooter');

  expect(screen.getByLabelText('3 lives left')).toBeOnTheScreen();
});

test('leaving the AR challenge releases the camera', async () => {
  await renderGamesApp();
  await startGame('AR challenge');
  expect(queryCamera()).not.toBeNull();

  await leaveGame();

  expect(queryCamera()).toBeNull();
});

test.each(['AR challenge', 'Jet shooter', 'Card game', 'Speed round', 'Tongue twister'])(
  'leaving %s mid-recording leaves no timer or recording',
  async (title) => {
    const { recorder } = await renderGamesApp();
    await pressControl('Games', 'tab');
    const expectedTimerCount = await countPersistentTimers();
    await startGame(title);
    await startRecording();

    await leaveGame();

    expect(recorder).toMatchObject({ isRecording: false, files: new Set() });
    expect(await countPersistentTimers()).toBe(expectedTimerCount);
  },
);

test.each([
  ['AR challenge', 0],
  ['Jet shooter', 0],
  ['Card game', 0],
  ['Speed round', 4],
  ['Tongue twister', 0],
])('%s renders at most %i times in 125 animation frames', async (title, maxRenderCount) => {
  const services = createFakeServices();
  const onRender = jest.fn();
  jest.useFakeTimers();
  await prepareProfile(services, {});
  await render(
    <Profiler id="app" onRender={onRender}>
      <App services={services} />
    </Profiler>,
  );
  await startGame(title);
  onRender.mockClear();

  for (let frameIndex = 0; frameIndex < 125; frameIndex++) await advanceTime(17);

  expect(onRender.mock.calls.length).toBeLessThanOrEqual(maxRenderCount);
});
