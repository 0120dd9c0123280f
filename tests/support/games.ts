import { fireEvent, screen } from '@testing-library/react-native';
import { delay } from 'es-toolkit';

import { TONGUE_TWISTERS } from '../../content/games';
import { createAttemptScore } from './fakeServices';
import type { FakeServices } from './profiles';
import { advanceTime, pressControl, renderApp } from './renderApp';

const COUNTDOWN_STEPS_MS = [700, 700, 700];
const FINISH_DELAY_MS = 1600;
const FRAME_INTERVAL_MS = 1000;

/** Renders the app with one animation frame a second, because each simulated frame is slow. */
export async function renderGamesApp(options = {}) {
  const services = await renderApp(options);
  globalThis.requestAnimationFrame = (callback) =>
    setTimeout(() => callback(performance.now()), FRAME_INTERVAL_MS);
  globalThis.cancelAnimationFrame = (id) => clearTimeout(id);
  return services;
}

export async function openGame(title: string) {
  await pressControl('Games', 'tab');
  await pressControl(new RegExp(title));
}

/** Also lays out the playfield, because the test renderer sends no layout events. */
export async function waitForCountdown() {
  const playfield = screen.queryByTestId('playfield', { includeHiddenElements: true });
  if (playfield) {
    await fireEvent(playfield, 'layout', { nativeEvent: { layout: { width: 390, height: 520 } } });
  }
  for (const stepMs of COUNTDOWN_STEPS_MS) await advanceTime(stepMs);
}

/** Opens a game that was never played, and waits until its round accepts speech. */
export async function startGame(title: string) {
  await openGame(title);
  await pressControl('Start');
  if (title === 'Tongue twister') await pressControl(new RegExp(TONGUE_TWISTERS[0].text));
  await waitForCountdown();
}

export async function waitForResults() {
  await advanceTime(FINISH_DELAY_MS);
}

export function setScoring(services: FakeServices, { phonemeScore = 90, delayMs = 0 }) {
  services.api.scoreAttempt = async ({ text }) => {
    await delay(delayMs);
    return createAttemptScore(text, phonemeScore);
  };
}

/** Returns the text that the prompt asks for. */
export function getPromptedText() {
  return screen
    .getByText(/^Hold and say [가-힣]+$/)
    .props.children.split(' ')
    .at(-1);
}
