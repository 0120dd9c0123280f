import { type ReactNode, useEffect, useState } from 'react';

import { ScaleIn } from '../../../components/ui';
import { useAppearance } from '../../../hooks/useAppearance';
import { Counter } from '../frame/Counter';
import { LOW_TIME_MS, type TimerProps } from './TimeBar';

const POLL_INTERVAL_MS = 200;

/** Polls the clock itself, so that only this component renders when a second passes. */
export function SecondsCounter({ clock: { getElapsedMs }, deadlineMs }: TimerProps): ReactNode {
  const { translator, playHaptic } = useAppearance();
  const [seconds, setSeconds] = useState(deadlineMs / 1000);
  const isTimeLow = seconds * 1000 <= LOW_TIME_MS;

  useEffect(() => {
    const timer = setInterval(
      () => setSeconds(Math.ceil((deadlineMs - getElapsedMs()) / 1000)),
      POLL_INTERVAL_MS,
    );
    return () => clearInterval(timer);
  }, [deadlineMs, getElapsedMs]);

  useEffect(() => {
    if (isTimeLow) playHaptic('impact');
  }, [isTimeLow, playHaptic]);

  return (
    <ScaleIn key={isTimeLow ? seconds : null}>
      <Counter
        icon="stopwatch"
        text={`${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`}
        label={translator.t('games.speed.timeLeft', { seconds })}
        color={isTimeLow ? 'error' : 'onSurface'}
      />
    </ScaleIn>
  );
}
