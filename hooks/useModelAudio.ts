import { useFocusEffect } from '@react-navigation/native';
import type { Voice } from '@ttobak/api';
import { useCallback, useEffect, useRef, useState } from 'react';

import { useOverlay } from '../components/overlay/useOverlay';
import type { TranslationKey } from '../locales/translator';
import { ApiError } from '../services/ApiError';
import type { AudioUris, PlaybackSpeed } from '../services/types';
import { useTranslation } from './useAppearance';
import { useIsMounted } from './useIsMounted';
import { useServices } from './useServices';
import { usePreferences, useSession } from './useStores';

interface Playback {
  text: string;
  speed: PlaybackSpeed;
  status: 'loading' | 'playing';
}

export interface ModelAudio {
  playback: Playback | null;
  /** Resolves when playback ends: with false when it failed, after a toast has said why. */
  playText: (text: string, options?: { speed?: PlaybackSpeed; voice?: Voice }) => Promise<boolean>;
  prefetchText: (text: string, voice?: Voice) => void;
  stopPlayback: () => void;
}

function getErrorKey(error: unknown, isOnline: boolean): TranslationKey {
  if (!isOnline) return 'audio.offline';
  return error instanceof ApiError && error.code === 'quotaExceeded'
    ? 'audio.quotaExceeded'
    : 'audio.failed';
}

/** Returns a loader that reads the cache first and shares concurrent requests for one text. */
function useAudioLoader(): (text: string, voice: Voice) => Promise<AudioUris> {
  const { api, audioCache, network } = useServices();
  const installId = useSession((session) => session.installId);
  const isMounted = useIsMounted();
  const [pendingLoads] = useState(() => new Map<string, Promise<AudioUris>>());

  return useCallback(
    (text, voice) => {
      async function loadAudio(): Promise<AudioUris> {
        const cachedUris = await audioCache.get(text, voice);
        if (cachedUris) return cachedUris;
        if (!network.getState().isOnline) throw new ApiError('unavailable');
        const audio = await api.speak({ text, voice, installId });
        // "Delete my data" unmounts every screen, and a late response must not refill the cache.
        if (!isMounted()) throw new Error('The audio arrived after its screen unmounted');
        return audioCache.set(text, voice, audio);
      }

      const key = `${voice}:${text}`;
      const load = pendingLoads.get(key) ?? loadAudio().finally(() => pendingLoads.delete(key));
      pendingLoads.set(key, load);
      return load;
    },
    [api, audioCache, installId, isMounted, network, pendingLoads],
  );
}

/**
 * Plays the model voice. Call it once for a screen, so that a new request replaces a loading one.
 * Losing focus, unmounting and backgrounding cancel the request, whether it is loading or playing.
 */
export function useModelAudio(): ModelAudio {
  const { appState, player, network } = useServices();
  const preferredVoice = usePreferences((preferences) => preferences.voice);
  const { t } = useTranslation();
  const { showToast } = useOverlay();
  const loadAudio = useAudioLoader();
  const [playback, setPlayback] = useState<Playback | null>(null);
  const activeRequest = useRef<object | null>(null);

  const playText = useCallback<ModelAudio['playText']>(
    async (text, { speed = 'normal', voice = preferredVoice } = {}) => {
      const request = { text, speed };
      activeRequest.current = request;
      setPlayback({ ...request, status: 'loading' });
      try {
        const uris = await loadAudio(text, voice);
        if (activeRequest.current === request) {
          setPlayback({ ...request, status: 'playing' });
          await player.play(uris[speed]);
        }
        return true;
      } catch (error) {
        const message = t(getErrorKey(error, network.getState().isOnline));
        if (activeRequest.current === request) showToast({ message, tone: 'warning' });
        return false;
      } finally {
        if (activeRequest.current === request) {
          activeRequest.current = null;
          setPlayback(null);
        }
      }
    },
    [loadAudio, network, player, preferredVoice, showToast, t],
  );

  const prefetchText = useCallback<ModelAudio['prefetchText']>(
    // A failed prefetch is repeated, and reported, when the text is played.
    (text, voice = preferredVoice) => void Promise.allSettled([loadAudio(text, voice)]),
    [loadAudio, preferredVoice],
  );

  const stopPlayback = useCallback(() => {
    if (activeRequest.current === null) return;
    activeRequest.current = null;
    setPlayback(null);
    player.stop();
  }, [player]);

  useFocusEffect(useCallback(() => stopPlayback, [stopPlayback]));

  useEffect(
    () =>
      appState.subscribe(({ isActive }) => {
        if (!isActive) stopPlayback();
      }),
    [appState, stopPlayback],
  );

  return { playback, playText, prefetchText, stopPlayback };
}
