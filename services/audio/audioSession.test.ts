import { setAudioModeAsync } from 'expo-audio';

import { createAudioSession } from './audioSession';

jest.mock('expo-audio', () => ({ setAudioModeAsync: jest.fn() }));

beforeEach(() => jest.clearAllMocks());

it.each(['playback', 'recording'])(
  'plays through the speaker in silent mode for %s',
  async (usage) => {
    await createAudioSession().configure(usage);

    expect(setAudioModeAsync.mock.lastCall[0]).toMatchObject({
      allowsRecording: usage === 'recording',
      playsInSilentMode: true,
      shouldRouteThroughEarpiece: false,
    });
  },
);

it('keeps the recording mode for later playback', async () => {
  const session = createAudioSession();

  await Promise.all(['playback', 'recording', 'playback', 'recording'].map(session.configure));

  expect(setAudioModeAsync.mock.calls.map(([mode]) => mode.allowsRecording)).toEqual([false, true]);
});
