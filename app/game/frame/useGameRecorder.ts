import type { AttemptScore } from '@ttobak/api';
import { useState } from 'react';

import type { GameItem } from '../../../domain/games/verdicts';
import {
  type ScoringError,
  type SpeechScoring,
  useSpeechScoring,
} from '../../../hooks/useSpeechScoring';

interface GameRecordingRequest {
  item: GameItem;
  onRecorded?: () => void;
  onScored: (attemptScore: AttemptScore, durationMs: number) => void;
  /** An error or silence, which must not cost the player anything. */
  onFailed?: () => void;
}

export interface GameRecorder extends Omit<SpeechScoring, 'startRecording'> {
  /** The latest failure, until the next recording starts. */
  error: ScoringError | null;
  startRecording: (request: GameRecordingRequest) => void;
}

export function useGameRecorder(): GameRecorder {
  const scoring = useSpeechScoring({ shouldPadShortPress: true });
  const [error, setError] = useState<ScoringError | null>(null);
  /** The request from its press to its release. */
  const [activeRequest, setActiveRequest] = useState<GameRecordingRequest | null>(null);

  function clearRequest(request: GameRecordingRequest): void {
    setActiveRequest((currentRequest) => (currentRequest === request ? null : currentRequest));
  }

  function startRecording(request: GameRecordingRequest): void {
    if (activeRequest) return;
    setActiveRequest(request);
    setError(null);
    scoring.startRecording({
      item: request.item,
      onRecorded: () => {
        clearRequest(request);
        request.onRecorded?.();
      },
      onResult: (result) => {
        clearRequest(request);
        if ('score' in result) {
          request.onScored(result.score, result.durationMs);
        } else {
          setError(result.error);
          request.onFailed?.();
        }
      },
    });
  }

  // A press can also be waiting for the previous recording to release the recorder.
  const isStarting = activeRequest !== null && scoring.status !== 'recording';
  return { ...scoring, status: isStarting ? 'starting' : scoring.status, error, startRecording };
}
