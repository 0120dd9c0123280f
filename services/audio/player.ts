import { once } from 'es-toolkit';
import { createAudioPlayer, type AudioPlayer } from 'expo-audio';
import { Platform } from 'react-native';

import type { Player, Services } from '../types';
import type { AudioSession } from './audioSession';

const START_TIMEOUT_MS = 5000;

export function createPlayer(audioSession: AudioSession, appState: Services['appState']): Player {
  // By default iOS deactivates the session after playback, which delays a prepared recording.
  // On Android the option holds audio focus even in the background, so paused music never resumes.
  const keepAudioSessionActive = Platform.OS === 'ios';
  const getNativePlayer = once(() => createAudioPlayer(null, { keepAudioSessionActive }));
  let playback: AbortController | null = null;

  function stopPlayback(): void {
    playback?.abort();
  }

  // expo-audio would otherwise resume in mid-sentence when the app returns to the foreground.
  appState.subscribe(({ isActive }) => {
    if (!isActive) stopPlayback();
  });

  return {
    play: async (uri) => {
      stopPlayback();
      playback = new AbortController();
      const { signal } = playback;
      await audioSession.configure('playback');
      if (!signal.aborted) await playToEnd(getNativePlayer(), uri, signal);
    },
    stop: stopPlayback,
  };
}

function playToEnd(player: AudioPlayer, uri: string, signal: AbortSignal): Promise<void> {
  player.replace({ uri });
  player.play();

  return new Promise((resolve, reject) => {
    let hasStarted = false;

    const subscription = player.addListener('playbackStatusUpdate', ({ error, didJustFinish }) => {
      hasStarted ||= player.playing;
      // A phone call or disconnected headphones pause the player without finishing it.
      const isInterrupted = hasStarted && !player.playing;
      if (error) reject(new Error(`Playback of "${uri}" failed: ${error}`));
      if (error || didJustFinish || isInterrupted) finishPlayback();
    });
    signal.addEventListener('abort', finishPlayback);

    // During a phone call the system refuses or defers playback, and the player reports nothing.
    const startTimer = setTimeout(() => {
      if (hasStarted) return;
      reject(new Error(`Playback of "${uri}" did not start within ${START_TIMEOUT_MS} ms`));
      finishPlayback();
    }, START_TIMEOUT_MS);

    function finishPlayback(): void {
      clearTimeout(startTimer);
      subscription.remove();
      signal.removeEventListener('abort', finishPlayback);
      player.pause();
      resolve();
    }
  });
}
