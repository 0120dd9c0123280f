import { type ReactNode, useReducer } from 'react';

import { Column } from '../../../components/ui';
import { createSpeedState, listSpeedVerdicts, reduceSpeed } from '../../../domain/games/speed';
import { getCombo, summarizeRound } from '../../../domain/games/summary';
import { useTranslation } from '../../../hooks/useAppearance';
import { RoundFrame } from '../frame/RoundFrame';
import { Scoreboard } from '../frame/Scoreboard';
import { useGameClock } from '../frame/useGameClock';
import { type RoundProps, useRound } from '../frame/useRound';
import { Railway } from './Railway';
import { RecordingMarkers } from './RecordingMarkers';
import { SecondsCounter } from './SecondsCounter';
import { StationSign } from './StationSign';
import { TimeBar } from './TimeBar';

export function SpeedRound({ options, onFinish }: RoundProps): ReactNode {
  const { t } = useTranslation();
  const [state, dispatch] = useReducer(reduceSpeed, options, createSpeedState);
  const { deadlineMs, isTimedOut, recordings } = state;
  const [word, nextWord] = state.queue;
  const verdicts = listSpeedVerdicts(state);
  const round = useRound({
    isOver: isTimedOut,
    summary: summarizeRound('speed', verdicts),
    onFinish,
  });
  const clock = useGameClock({
    isRunning: round.isClockRunning,
    deadlineMs,
    onDeadline: () => dispatch({ type: 'timedOut' }),
  });

  function recordWord(): void {
    round.recorder.startRecording({
      item: word,
      onRecorded: () => dispatch({ type: 'recorded', elapsedMs: clock.getElapsedMs() }),
      onScored: (attemptScore) => dispatch({ type: 'scored', word, attemptScore }),
      onFailed: () => dispatch({ type: 'failed', word, elapsedMs: clock.getElapsedMs() }),
    });
  }

  return (
    <RoundFrame
      round={round}
      verdicts={verdicts}
      latestVerdict={state.latestVerdict}
      background={<Railway combo={getCombo(verdicts)} isMoving={round.phase === 'playing'} />}
      headerCenter={<Scoreboard game="speed" verdicts={verdicts} />}
      headerTrailing={<SecondsCounter clock={clock} deadlineMs={deadlineMs} />}
      prompt={isTimedOut ? t('games.speed.timeUp') : t('games.holdAndSay', { text: word.text })}
      isScoredInBackground
      onRecord={recordWord}
    >
      <TimeBar clock={clock} deadlineMs={deadlineMs} />
      <Column flex={3} gap="md" justify="center">
        <StationSign
          key={word.id}
          word={word}
          nextWord={nextWord}
          stationNumber={recordings.length + 1}
        />
        <RecordingMarkers recordings={recordings} />
      </Column>
      {/* Leaves the train in the background uncovered. */}
      <Column flex={1} />
    </RoundFrame>
  );
}
