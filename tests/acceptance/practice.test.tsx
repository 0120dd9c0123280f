import { screen } from '@testing-library/react-native';

import { getSoundGuide } from '../../content/sounds';
import { ApiError } from '../../services/ApiError';
import { createAttemptScore } from '../support/fakeServices';
import {
  advanceTime,
  pressControl,
  recordSpeech,
  renderApp,
  setAppActive,
  setOnline,
  startRecording,
  submitSearch,
} from '../support/renderApp';
import { createScoreWithError } from '../support/scores';

test('check 2: a Korean search opens Practice, where Normal and Slow play', async () => {
  const services = await renderApp();

  await submitSearch('물 좀 주세요');
  await pressControl('Normal');
  await pressControl('Slow');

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

  await pressControl('밥, score 90');
  await pressControl('Final ㅂ, score 90', 'tab');
  expect(screen.getByText('[p̚]')).toBeOnTheScreen();
  expect(screen.getByText('Final')).toBeOnTheScreen();
  expect(screen.getByText(getSoundGuide('ㅂ', 'final').advice.vi.tip)).toBeOnTheScreen();

  await pressControl('Dismiss');
  await pressControl('Next');
  expect(screen.getByText('9 / 100 XP')).toBeOnTheScreen();
});

test('check 5: offline, recording is disabled and the connection banner shows', async () => {
  const services = await renderApp();
  await setOnline(services, false);

  await submitSearch('안녕하세요');

  expect(screen.getByLabelText('Record')).toBeDisabled();
  expect(screen.getByText('Scoring needs a connection')).toBeOnTheScreen();
});

async function openPractice(text = '딸기 주세요') {
  const services = await renderApp();
  jest.spyOn(services.api, 'scoreAttempt');
  await submitSearch(text);
  return services;
}

describe('search', () => {
  test('text over 200 characters shows the limit', async () => {
    await openPractice('가'.repeat(201));
    expect(screen.getByText('Use at most 200 characters.')).toBeOnTheScreen();
  });

  test('text too long for one recording is practised in parts', async () => {
    await openPractice('오늘은 날씨가 정말 좋아서 공원에 산책하러 갔어요. '.repeat(3));
    expect(screen.getByText('1 / 3')).toBeOnTheScreen();
  });

  test('a recent search opens Practice again', async () => {
    await openPractice('사과');
    await pressControl('Close');
    await pressControl('Clear text');
    await pressControl('Recent search: 사과');
    expect(screen.getByLabelText('사과')).toBeOnTheScreen();
  });
});

describe('prompt', () => {
  test('shows the spoken form, the romanization and the sound change', async () => {
    await openPractice('감사합니다');
    expect(screen.getByLabelText('Pronounced 감사함니다')).toBeOnTheScreen();
    expect(screen.getByText('gamsahamnida')).toBeOnTheScreen();
    expect(screen.getByText('합 → 함')).toBeOnTheScreen();
  });

  test('shows how digits are read', async () => {
    await openPractice('사과 3개');
    expect(screen.getByLabelText('사과 세개')).toBeOnTheScreen();
  });

  test('cached audio plays offline', async () => {
    const services = await openPractice();
    await setOnline(services, false);
    await pressControl('Normal');
    expect(services.player.playedUris).toHaveLength(1);
  });

  test('uncached audio says why it cannot play offline', async () => {
    await setOnline(await renderApp(), false);
    await submitSearch('사과');
    await pressControl('Normal');
    expect(screen.getByText("This audio isn't saved yet. Connect to hear it.")).toBeOnTheScreen();
  });

  test('a microphone permission revoked in Settings disables recording on return', async () => {
    const services = await openPractice();
    await setAppActive(services, false);
    services.permissions.statuses.microphone = 'denied';
    await setAppActive(services, true);
    expect(screen.getByLabelText('Record')).toBeDisabled();
    expect(screen.getByText('The microphone is off')).toBeOnTheScreen();
  });
});

describe('recording', () => {
  test('a press under 0.5 s is too short and is not uploaded', async () => {
    const services = await openPractice();
    await recordSpeech(300);
    expect(screen.getByText('Too short, try again')).toBeOnTheScreen();
    expect(services.api.scoreAttempt).not.toHaveBeenCalled();
  });

  test('stops by itself at 15 s', async () => {
    const services = await openPractice();
    await startRecording();
    await advanceTime(15_000);
    expect(services.api.scoreAttempt).toHaveBeenCalledTimes(1);
  });

  test('backgrounding discards it', async () => {
    const services = await openPractice();
    await startRecording();
    await advanceTime(1000);
    await setAppActive(services, false);
    await advanceTime(1000);
    expect(services.recorder.files.size).toBe(0);
    expect(services.api.scoreAttempt).not.toHaveBeenCalled();
  });

  test('closing Practice discards it', async () => {
    const services = await openPractice();
    await startRecording();
    await pressControl('Close');
    expect(services.recorder.isRecording).toBe(false);
  });

  test('no file remains after scoring', async () => {
    const services = await openPractice();
    await recordSpeech();
    expect(services.recorder.files.size).toBe(0);
  });

  test.each([
    ["We couldn't hear you", async () => ({ error: 'silence' })],
    ['Scoring took too long', () => Promise.reject(new ApiError('timeout'))],
    ["We couldn't score that", () => Promise.reject(new ApiError('unavailable'))],
    ["That's all the scoring for today", () => Promise.reject(new ApiError('quotaExceeded'))],
  ])('"%s" offers Retry and gives no XP', async (message, scoreAttempt) => {
    const services = await openPractice();
    services.api.scoreAttempt = scoreAttempt;
    await recordSpeech();
    expect(screen.getByText(message)).toBeOnTheScreen();
    await pressControl('Retry');
    await pressControl('Close');
    expect(screen.getByText('0 / 100 XP')).toBeOnTheScreen();
  });
});

describe('result', () => {
  const { cue, alternativeCue } = getSoundGuide('ㄸ', 'initial').advice.en;

  async function recordLaxForTense() {
    const services = await openPractice();
    services.api.scoreAttempt = async ({ text }) =>
      createScoreWithError(text, { jamo: 'ㄸ', errorType: 'substitution', recognizedJamo: 'ㄷ' });
    await recordSpeech();
    return services;
  }

  test('names the wrong sound and gives its cue', async () => {
    await recordLaxForTense();
    expect(screen.getByLabelText('We heard: 달')).toBeOnTheScreen();
    expect(screen.getByLabelText('Aim for: 딸')).toBeOnTheScreen();
    expect(screen.getByText(cue)).toBeOnTheScreen();
  });

  test('gives a different cue after two failures', async () => {
    await recordLaxForTense();
    await pressControl('Retry');
    await recordSpeech();
    expect(screen.getByText(alternativeCue)).toBeOnTheScreen();
  });

  test('shows the change since the last try', async () => {
    const services = await openPractice();
    await recordSpeech();
    services.api.scoreAttempt = async ({ text }) => createAttemptScore(text, 100);
    await pressControl('Retry');
    await recordSpeech();
    expect(screen.getByText('Up 5 since your last try')).toBeOnTheScreen();
  });

  test('celebrates when nothing needs fixing', async () => {
    await openPractice();
    await recordSpeech();
    expect(screen.getByText('Nothing to fix!')).toBeOnTheScreen();
  });

  test('reports a failed write and still shows the scores', async () => {
    const services = await openPractice();
    jest.spyOn(console, 'warn').mockImplementationOnce(() => undefined);
    jest.spyOn(services.storage, 'setItem').mockRejectedValue(new Error('disk full'));
    await recordSpeech();
    expect(screen.getByText(/We couldn't save that/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Total: 92')).toBeOnTheScreen();
  });
});
