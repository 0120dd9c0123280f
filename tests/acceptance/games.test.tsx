import { screen } from '@testing-library/react-native';

import { ApiError } from '../../services/ApiError';
import { createFakeServices } from '../support/fakeServices';
import {
  getPromptedText,
  openGame,
  renderGamesApp,
  setScoring,
  startGame,
  waitForResults,
} from '../support/games';
import {
  advanceTime,
  pressControl,
  recordSpeech,
  setAppActive,
  startRecording,
  stopRecording,
} from '../support/renderApp';

const CARD_FLIP_MS = 1400;

async function renderAppWithCameraDenied() {
  const services = createFakeServices();
  services.permissions.statuses.camera = 'denied';
  return renderGamesApp({ services });
}

/** Records `count` times, and advances through each of `delaysMs` after every recording. */
async function recordRepeatedly(count: number, ...delaysMs: number[]) {
  for (let index = 0; index < count; index++) {
    await recordSpeech();
    for (const delayMs of delaysMs) await advanceTime(delayMs);
  }
}

async function expectResults(...labels: string[]) {
  await waitForResults();
  expect(screen.getByText('Play again')).toBeOnTheScreen();
  for (const label of labels) expect(screen.getByLabelText(label)).toBeOnTheScreen();
}

test('check 11: with the camera denied, the AR game shows a prompt that opens Settings', async () => {
  const services = await renderAppWithCameraDenied();

  await openGame('AR challenge');
  await pressControl('Settings');

  expect(screen.getByRole('heading', { name: 'The camera is off' })).toBeOnTheScreen();
  expect(services.permissions.openSettingsCount).toBe(1);
});

test('with the camera denied, the AR tile links to Settings', async () => {
  const services = await renderAppWithCameraDenied();

  await pressControl('Games', 'tab');
  await pressControl('Settings', 'link');

  expect(screen.getByText('The camera is off')).toBeOnTheScreen();
  expect(services.permissions.openSettingsCount).toBe(1);
});

test('the AR game opens on return from Settings with the camera granted', async () => {
  const services = await renderAppWithCameraDenied();
  await openGame('AR challenge');

  await setAppActive(services, false);
  services.permissions.statuses.camera = 'granted';
  await setAppActive(services, true);

  expect(screen.getByText('How to play')).toBeOnTheScreen();
});

describe.each([500, 3000])('with a scoring delay of %i ms', (delayMs) => {
  let services;

  beforeEach(async () => {
    services = await renderGamesApp();
    setScoring(services, { delayMs });
  });

  test('ten burst words score 900 in the AR challenge', async () => {
    await startGame('AR challenge');

    await recordRepeatedly(10, delayMs);

    await expectResults('Score: 900', 'XP earned: +45', 'Longest combo: 10');
  });

  test('a last-moment hit and three misses score 90 in the shooter', async () => {
    await startGame('Jet shooter');

    await advanceTime(7000);
    await recordRepeatedly(1, delayMs);
    setScoring(services, { delayMs, phonemeScore: 30 });
    await recordRepeatedly(3, delayMs);

    await expectResults('Score: 90', 'XP earned: +5');
  });

  test('twelve cards score 1,080, with XP capped at 50', async () => {
    await startGame('Card game');

    await recordRepeatedly(12, delayMs, CARD_FLIP_MS);

    await expectResults('Score: 1,080', 'XP earned: +50');
  });

  test('three words in the last seconds score 270 in the speed round', async () => {
    await startGame('Speed round');

    await advanceTime(57_500);
    await recordRepeatedly(3);
    await advanceTime(delayMs);

    await expectResults('Score: 270', 'XP earned: +14', 'Words: 3');
  });

  test('a passed tongue twister ranks first', async () => {
    await startGame('Tongue twister');

    await recordSpeech(4000);
    await advanceTime(delayMs);

    await expectResults('XP earned: +18', 'No. 1: fluency 90, 4 s');
  });
});

test('a syllable that is being spoken when its plane arrives is scored', async () => {
  await renderGamesApp();
  await startGame('Jet shooter');

  await advanceTime(7500);
  await startRecording();
  await advanceTime(500);
  await advanceTime(250);

  expect(screen.getByLabelText('Score: 90')).toBeOnTheScreen();
  expect(screen.getByLabelText('3 lives left')).toBeOnTheScreen();
});

test('a word that is being spoken when the speed round ends is scored', async () => {
  await renderGamesApp();
  await startGame('Speed round');

  await advanceTime(59_800);
  await startRecording();
  await advanceTime(2500);
  await stopRecording();
  await advanceTime(250);

  await expectResults('Score: 90');
});

test('the card game accepts no answer until its word has played', async () => {
  const services = await renderGamesApp();
  const speak = jest.spyOn(services.api, 'speak').mockRejectedValue(new ApiError('unavailable'));
  await startGame('Card game');
  expect(screen.getByLabelText('Record')).toBeDisabled();

  speak.mockRestore();
  await pressControl('Normal');

  expect(screen.getByLabelText('Record')).toBeEnabled();
});

test('a missed word on the results screen opens Practice', async () => {
  setScoring(await renderGamesApp(), { phonemeScore: 30 });
  await startGame('Jet shooter');
  const missedText = getPromptedText();
  await recordRepeatedly(3);
  await waitForResults();

  await pressControl(`Practise ${missedText}`);

  expect(screen.getByText('Hold and speak')).toBeOnTheScreen();
  expect(screen.getByLabelText(missedText)).toBeOnTheScreen();
});

test('playing again starts a new round without the introduction', async () => {
  setScoring(await renderGamesApp(), { phonemeScore: 30 });
  await startGame('Jet shooter');
  await recordRepeatedly(3);
  await waitForResults();

  await pressControl('Play again');

  expect(screen.getByLabelText('3 lives left')).toBeOnTheScreen();
});

test('the tile shows the personal best after a round', async () => {
  await renderGamesApp();
  await startGame('AR challenge');
  await recordRepeatedly(2);
  await pressControl('Pause');
  await pressControl('Finish and keep my score');
  await waitForResults();

  await pressControl('Done');

  expect(screen.getByText('Best 180')).toBeOnTheScreen();
});
