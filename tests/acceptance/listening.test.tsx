import { screen } from '@testing-library/react-native';

import { ApiError } from '../../services/ApiError';
import { pressControl, renderApp, setOnline, submitSearch } from '../support/renderApp';

/** The only minimal pair of ㅞ. */
const WORDS = ['게', '궤'];

async function openDrill() {
  await submitSearch('ㅞ');
  await pressControl('Listening drill');
}

async function renderDrill() {
  const services = await renderApp();
  await openDrill();
  return services;
}

function listPlayedWords({ player }) {
  return player.playedUris.map((uri) => WORDS.find((word) => uri.includes(word)));
}

function getChoices(services) {
  const target = listPlayedWords(services).at(-1);
  return { target, distractor: WORDS.find((word) => word !== target) };
}

async function answerRounds(services, roundCount: number, choice = 'target') {
  for (let index = 0; index < roundCount; index += 1) {
    await pressControl(getChoices(services)[choice]);
    await pressControl('Next');
  }
}

test('plays each round automatically, in alternating voices', async () => {
  const services = await renderDrill();
  await answerRounds(services, 1);
  expect(services.player.playedUris).toEqual([
    expect.stringContaining('/female/'),
    expect.stringContaining('/male/'),
  ]);
});

test('replays the same audio', async () => {
  const { player } = await renderDrill();
  const [firstUri] = player.playedUris;
  await pressControl('Play again');
  expect(player.playedUris).toEqual([firstUri, firstUri]);
});

test('the choices are disabled until the audio has loaded', async () => {
  const services = await renderApp();
  services.api.speak = () => new Promise(() => undefined);
  await openDrill();
  expect(screen.getByLabelText('게')).toBeDisabled();
});

test('a wrong answer names the word that was played', async () => {
  const { target, distractor } = getChoices(await renderDrill());
  await pressControl(distractor);
  expect(screen.getByText(`Not quite. It was ${target}.`)).toBeOnTheScreen();
});

test("after a wrong answer, both words play in the round's voice", async () => {
  const services = await renderDrill();
  await answerRounds(services, 1);
  await pressControl(getChoices(services).distractor);
  await pressControl('Listen to 게');
  await pressControl('Listen to 궤');
  expect(services.player.playedUris.slice(-2)).toEqual([
    'file:///male/게/normal.mp3',
    'file:///male/궤/normal.mp3',
  ]);
});

test('ends after ten rounds with the number of correct answers', async () => {
  const services = await renderDrill();
  await answerRounds(services, 2, 'distractor');
  await answerRounds(services, 8);
  expect(screen.getByLabelText('Correct: 8 of 10')).toBeOnTheScreen();
});

test('"Go again" starts a new drill', async () => {
  await answerRounds(await renderDrill(), 10);
  await pressControl('Go again');
  expect(screen.getByText('1 / 10')).toBeOnTheScreen();
});

test("prefetches the next round's words in that round's voice", async () => {
  const { audioCache } = await renderDrill();
  for (const word of WORDS) expect(await audioCache.get(word, 'male')).not.toBeNull();
});

test('offline, uncached audio asks for a connection', async () => {
  const services = await renderApp();
  await setOnline(services, false);
  await openDrill();
  expect(screen.getByText('This word needs a connection')).toBeOnTheScreen();
});

test('continues when the connection returns', async () => {
  const services = await renderApp();
  await setOnline(services, false);
  await openDrill();
  await setOnline(services, true);
  expect(services.player.playedUris).toHaveLength(1);
  expect(screen.getByText('Which word do you hear?')).toBeOnTheScreen();
});

test('offers Retry after a server error', async () => {
  const services = await renderApp();
  const speakSpy = jest.spyOn(services.api, 'speak').mockRejectedValue(new ApiError('unavailable'));
  await openDrill();
  speakSpy.mockRestore();
  await pressControl('Retry');
  expect(services.player.playedUris).toHaveLength(1);
});
