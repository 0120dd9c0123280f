import { useState } from 'react';

import type { RoundOptions } from '../../../domain/games/selection';
import type { RoundSummary } from '../../../domain/games/summary';
import { useIsAppActive, useIsOnline } from '../../../hooks/useServices';
import { type GameRecorder, useGameRecorder } from './useGameRecorder';
import { useTimeout } from './useTimeout';

/** Long enough to see the last verdict before the results screen opens. */
const FINISH_DELAY_MS = 1600;

export interface RoundProps {
  options: RoundOptions;
  onFinish: (summary: RoundSummary) => void;
}

export type BlockReason = 'offline' | 'microphone' | 'quota';

/** In `settling`, play has ended and recordings are still being made or scored. */
type RoundPhase = 'countdown' | 'playing' | 'paused' | 'settling' | 'finished';

export interface Round {
  phase: RoundPhase;
  /** While set, the round stays paused. */
  blockReason: BlockReason | null;
  /** False while the recorder is prepared and while the player reads an error. */
  isClockRunning: boolean;
  summary: RoundSummary;
  recorder: GameRecorder;
  startPlay: () => void;
  pausePlay: () => void;
  resumePlay: () => void;
  finishEarly: () => void;
}

interface RoundStatus extends Pick<RoundProps, 'onFinish'> {
  isOver: boolean;
  summary: RoundSummary;
}

function getBlockReason(
  { error, microphone }: GameRecorder,
  isOnline: boolean,
): BlockReason | null {
  if (error === 'quotaExceeded') return 'quota';
  if (!isOnline) return 'offline';
  return microphone.status === null || microphone.status === 'granted' ? null : 'microphone';
}

/** The life cycle that all games share, from the countdown to the call of `onFinish`. */
export function useRound({ isOver, summary, onFinish }: RoundStatus): Round {
  const recorder = useGameRecorder();
  const isAppActive = useIsAppActive();
  const blockReason = getBlockReason(recorder, useIsOnline());
  const [playPhase, setPlayPhase] = useState<'countdown' | 'playing' | 'paused'>('countdown');
  const [isFinishedEarly, setIsFinishedEarly] = useState(false);

  if ((!isAppActive || blockReason !== null) && playPhase !== 'paused') setPlayPhase('paused');

  const endPhase = recorder.status === 'idle' ? 'finished' : 'settling';
  const phase = isOver || isFinishedEarly ? endPhase : playPhase;
  useTimeout(() => onFinish(summary), phase === 'finished' ? FINISH_DELAY_MS : null);

  const isErrorPending = recorder.error !== null && recorder.status !== 'recording';
  return {
    phase,
    blockReason,
    isClockRunning: phase === 'playing' && recorder.status !== 'starting' && !isErrorPending,
    summary,
    recorder,
    startPlay: () => setPlayPhase('playing'),
    pausePlay: () => {
      recorder.cancelRecording();
      setPlayPhase('paused');
    },
    resumePlay: () => setPlayPhase('countdown'),
    finishEarly: () => setIsFinishedEarly(true),
  };
}
