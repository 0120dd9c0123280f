import { useIsFocused } from '@react-navigation/native';
import type { AttemptScore, ScoreAttemptRequest } from '@ttobak/api';
import { Mutex } from 'async-mutex';
import { useEffect, useRef, useState } from 'react';

import { ApiError } from '../../services/ApiError';
import type { ApiClient } from '../../services/types';
import { useIsMounted } from '../useIsMounted';
import { type Permission, usePermission } from '../usePermission';
import { useIsAppActive, useIsOnline, useServices } from '../useServices';
import { useSession } from '../useStores';
import {
  captureAudio,
  type CaptureController,
  type CaptureError,
  createCaptureController,
} from './captureAudio';

export type ScoringError = CaptureError | 'silence' | 'timeout' | 'quotaExceeded' | 'unavailable';

/** `durationMs` is how long the button was held. */
export type ScoringResult = { score: AttemptScore; durationMs: number } | { error: ScoringError };

export type RecordingStatus = 'idle' | 'starting' | 'recording' | 'scoring';

interface RecordingRequest {
  item: { id: string; text: string };
  isSoundLesson?: boolean;
  /** The learner has finished speaking, and the recording is going to be scored. */
  onRecorded?: () => void;
  /** Called exactly once for each request, unless the component has unmounted. */
  onResult: (result: ScoringResult) => void;
}

export interface SpeechScoring {
  /** A new recording may start while earlier ones are `scoring`. */
  status: RecordingStatus;
  /** False offline and without the microphone permission. */
  canRecord: boolean;
  microphone: Permission;
  startRecording: (request: RecordingRequest) => void;
  stopRecording: () => void;
  cancelRecording: () => void;
}

async function requestScore(
  api: ApiClient,
  request: ScoreAttemptRequest,
  durationMs: number,
): Promise<ScoringResult> {
  try {
    const response = await api.scoreAttempt(request);
    return 'error' in response ? response : { score: response, durationMs };
  } catch (error) {
    const code = error instanceof ApiError ? error.code : 'unavailable';
    return { error: code === 'timeout' || code === 'quotaExceeded' ? code : 'unavailable' };
  }
}

/**
 * Records, uploads and deletes a recording, for Practice and all games.
 * With `shouldPadShortPress`, a quick press keeps recording instead of failing as too short.
 */
export function useSpeechScoring({ shouldPadShortPress = false } = {}): SpeechScoring {
  const { api, recorder, player } = useServices();
  const installId = useSession((session) => session.installId);
  const microphone = usePermission('microphone');
  const isOnline = useIsOnline();
  const isAppActive = useIsAppActive();
  const isFocused = useIsFocused();
  const isMounted = useIsMounted();
  const [recorderMutex] = useState(() => new Mutex());
  const [captureStatus, setCaptureStatus] = useState<RecordingStatus | null>(null);
  const [pendingCount, setPendingCount] = useState(0);
  const latestController = useRef<CaptureController | null>(null);

  const canRecord = isOnline && microphone.status === 'granted';
  const isRecorderNeeded = canRecord && isAppActive && isFocused;
  const isCapturing = captureStatus !== null;

  useEffect(() => {
    if (!isRecorderNeeded) return;
    return () => {
      latestController.current?.cancel();
      recorder.discard().catch(console.warn);
    };
  }, [isRecorderNeeded, recorder]);

  useEffect(() => {
    // A failure here is reported by the next `recorder.start`, which prepares again.
    if (isRecorderNeeded && !isCapturing) recorder.prepare().catch(console.warn);
  }, [isRecorderNeeded, isCapturing, recorder]);

  async function recordAndScore({
    item,
    isSoundLesson,
    onRecorded,
  }: RecordingRequest): Promise<ScoringResult> {
    const controller = createCaptureController();
    latestController.current = controller;
    const capture = await recorderMutex.runExclusive(() => {
      setCaptureStatus('starting');
      return captureAudio({
        recorder,
        controller,
        shouldPadShortPress,
        onStart: () => setCaptureStatus('recording'),
        onEnd: () => {
          setCaptureStatus('scoring');
          onRecorded?.();
        },
      }).finally(() => setCaptureStatus(null));
    });
    if ('error' in capture) return capture;

    const { audioBase64, durationMs } = capture;
    const request = {
      itemId: item.id,
      text: item.text,
      audioBase64,
      installId,
      isSoundLesson: isSoundLesson ?? false,
    };
    return requestScore(api, request, durationMs);
  }

  function startRecording(request: RecordingRequest): void {
    player.stop();
    setPendingCount((count) => count + 1);
    void recordAndScore(request).then((result) => {
      setPendingCount((count) => count - 1);
      if (isMounted()) request.onResult(result);
    });
  }

  return {
    status: captureStatus ?? (pendingCount > 0 ? 'scoring' : 'idle'),
    canRecord,
    microphone,
    startRecording,
    stopRecording: () => latestController.current?.release(),
    cancelRecording: () => latestController.current?.cancel(),
  };
}
