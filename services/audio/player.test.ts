import { createAudioPlayer } from 'expo-audio';
import { Platform } from 'react-native';
import { createStore } from 'zustand/vanilla';

import { FakeSharedObject } from '../../tests/support/nativeAudio';
import { createAudioSession } from './audioSession';
import { createPlayer } from './player';

jest.mock('expo-audio', () => ({ createAudioPlayer: jest.fn(), setAudioModeAsync: jest.fn() }));
jest.useFakeTimers();

class FakeNativePlayer extends FakeSharedObject {
  playing = false;
  replace = jest.fn();
  play = jest.fn();
  pause = jest.fn();

  emitStatus(status) {
    this.playing = status.playing ?? false;
    this.emit('playbackStatusUpdate', status);
  }
}

let appState;
let nativePlayer;
let player;

beforeEach(() => {
  appState = createStore(() => ({ isActive: true }));
  nativePlayer = new FakeNativePlayer();
  createAudioPlayer.mockReturnValue(nativePlayer);
  player = createPlayer(createAudioSession(), appState);
});

async function startPlayback(uri = 'file:///normal.mp3') {
  const playback = player.play(uri);
  await jest.advanceTimersByTimeAsync(0);
  return { playback };
}

it('stays pending while the audio loads and plays', async () => {
  const { playback } = await startPlayback();

  nativePlayer.emitStatus({ playing: false });
  nativePlayer.emitStatus({ playing: true });
  await jest.runAllTimersAsync();

  expect(await Promise.race([playback, 'pending'])).toBe('pending');
});

it('resolves when the audio ends', async () => {
  const { playback } = await startPlayback();

  nativePlayer.emitStatus({ didJustFinish: true });

  await expect(playback).resolves.toBeUndefined();
});

it('resolves when the system interrupts playback', async () => {
  const { playback } = await startPlayback();

  nativePlayer.emitStatus({ playing: true });
  nativePlayer.emitStatus({ playing: false });

  await expect(playback).resolves.toBeUndefined();
});

it('rejects when the audio cannot be played', async () => {
  const { playback } = await startPlayback();

  nativePlayer.emitStatus({ error: 'unsupported format' });

  await expect(playback).rejects.toThrow('unsupported format');
});

it('rejects when the system never starts playback', async () => {
  const { playback } = await startPlayback();

  jest.runAllTimers();

  await expect(playback).rejects.toThrow('did not start');
});

it('cancels a playback that has not started, so that it cannot start later', async () => {
  const { playback } = await startPlayback();

  jest.runAllTimers();
  await Promise.allSettled([playback]);

  expect(nativePlayer.pause).toHaveBeenCalledTimes(1);
});

it('keeps the audio session active after playback on iOS only', async () => {
  await startPlayback();

  expect(createAudioPlayer).toHaveBeenLastCalledWith(null, {
    keepAudioSessionActive: Platform.select({ ios: true, android: false }),
  });
});

it('replaces the current playback', async () => {
  const { playback } = await startPlayback();

  await startPlayback('file:///slow.mp3');

  await expect(playback).resolves.toBeUndefined();
  expect(nativePlayer.replace).toHaveBeenLastCalledWith({ uri: 'file:///slow.mp3' });
});

it('does not play when stopped before the session is configured', async () => {
  const playback = player.play('file:///normal.mp3');

  player.stop();
  await playback;

  expect(nativePlayer.play).not.toHaveBeenCalled();
});

it('stops when the app leaves the foreground', async () => {
  await startPlayback();

  appState.setState({ isActive: false });

  expect(nativePlayer.pause).toHaveBeenCalledTimes(1);
});
