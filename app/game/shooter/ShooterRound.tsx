import { type ReactNode, useReducer } from 'react';

import {
  createShooterState,
  getPlaneSyllable,
  getShooterLifeCount,
  getWaveIndex,
  reduceShooter,
  SHOOTER_LIFE_COUNT,
} from '../../../domain/games/shooter';
import { summarizeRound } from '../../../domain/games/summary';
import { useTranslation } from '../../../hooks/useAppearance';
import { Lives } from '../frame/Lives';
import { RoundFrame } from '../frame/RoundFrame';
import { Scoreboard } from '../frame/Scoreboard';
import { TimedRibbon } from '../frame/TimedRibbon';
import { useGameClock } from '../frame/useGameClock';
import { type RoundProps, useRound } from '../frame/useRound';
import { Playfield } from '../motion/Playfield';
import { NightSky } from './NightSky';
import { ShooterScene } from './ShooterScene';

export function ShooterRound({ options, onFinish }: RoundProps): ReactNode {
  const { t } = useTranslation();
  const [state, dispatch] = useReducer(reduceShooter, options, createShooterState);
  const { verdicts, isRetry } = state;
  const lifeCount = getShooterLifeCount(state);
  const target = getPlaneSyllable(state, verdicts.length);
  const waveIndex = getWaveIndex(verdicts.length);
  const isOver = lifeCount === 0;
  const round = useRound({ isOver, summary: summarizeRound('shooter', verdicts), onFinish });
  const { recorder } = round;
  const promptKey = isRetry ? 'gameRetry.prompt' : 'games.holdAndSay';

  const clock = useGameClock({
    isRunning: round.isClockRunning && recorder.status !== 'scoring',
    deadlineMs: state.deadlineMs,
    onDeadline: () => {
      // A syllable that is being spoken when the plane arrives is still scored.
      if (recorder.status === 'recording') recorder.stopRecording();
      else dispatch({ type: 'timedOut' });
    },
  });

  function recordTarget(): void {
    const startMs = clock.getElapsedMs();
    recorder.startRecording({
      item: target,
      onScored: (attemptScore) =>
        dispatch({ type: 'scored', attemptScore, elapsedMs: clock.getElapsedMs() }),
      onFailed: () =>
        dispatch({ type: 'failed', recordingDurationMs: clock.getElapsedMs() - startMs }),
    });
  }

  return (
    <RoundFrame
      round={round}
      verdicts={verdicts}
      background={<NightSky isMoving={round.phase !== 'paused'} />}
      headerCenter={<Scoreboard game="shooter" verdicts={verdicts} />}
      headerTrailing={<Lives count={lifeCount} maxCount={SHOOTER_LIFE_COUNT} />}
      prompt={isOver ? t('games.roundOver') : t(promptKey, { text: target.text })}
      onRecord={recordTarget}
    >
      <Playfield>
        {(field) => (
          <ShooterScene state={state} field={field} elapsedMs={clock.animatedElapsedMs} />
        )}
      </Playfield>
      {waveIndex > 0 && !isOver && (
        <TimedRibbon key={waveIndex} text={t('games.shooter.wave', { number: waveIndex + 1 })} />
      )}
      {isRetry && <TimedRibbon text={t('gameRetry.title')} />}
    </RoundFrame>
  );
}
