import { screen } from '@testing-library/react-native';

import { getSoundGuide } from '../../content/sounds';
import { press, recordSpeech, renderApp, setOnline, submitSearch } from '../support/renderApp';

test('check 2: a Korean search opens Practice, where Normal and Slow play', async () => {
  const services = await renderApp();

  await submitSearch('물 좀 주세요');
  await press('Normal');
  await press('Slow');

  expect(screen.getByLabelText('물 좀 주세요')).toBeOnTheScreen();
  expect(services.player.playedUris).toEqual([
    'file:///female/물 좀 주세요/normal.mp3',
    'file:///female/물 좀 주세요/slow.mp3',
  ]);
});

test('check 3: a search without Hangul shows a message and does not open Practice', async () => {
  await renderApp();

  await submitSearch('hello');

  expect(screen.getByText('Enter Korean text.')).toBeOnTheScreen();
  expect(screen.queryByLabelText('Record')).not.toBeOnTheScreen();
});

test('check 4: a recording gives four scores, a Vietnamese tip for a final, and XP', async () => {
  await renderApp({ preferences: { nativeLang: 'vi' } });
  await submitSearch('밥 주세요');

  await recordSpeech();
  for (const label of ['Total: 92', 'Accuracy: 90', 'Fluency: 90', 'Completeness: 100']) {
    expect(screen.getByLabelText(label)).toBeOnTheScreen();
  }
  expect(screen.getByText('+9 XP')).toBeOnTheScreen();

  await press('밥, score 90');
  await press('Final ㅂ, score 90', 'tab');
  expect(screen.getByText('[p̚]')).toBeOnTheScreen();
  expect(screen.getByText('Final')).toBeOnTheScreen();
  expect(screen.getByText(getSoundGuide('ㅂ', 'final').advice.vi.tip)).toBeOnTheScreen();

  await press('Dismiss');
  await press('Next');
  expect(screen.getByText('9 / 100 XP')).toBeOnTheScreen();
});

test('check 5: offline, recording is disabled and the connection banner shows', async () => {
  const services = await renderApp();
  await setOnline(services, false);

  await submitSearch('안녕하세요');

  expect(screen.getByLabelText('Record')).toBeDisabled();
  expect(screen.getByText('Scoring needs a connection')).toBeOnTheScreen();
});
