import { type ReactNode, useReducer } from 'react';

import { createCardsState, getTurnVerdict, reduceCards } from '../../../domain/games/cards';
import { summarizeRound } from '../../../domain/games/summary';
import { useTranslation } from '../../../hooks/useAppearance';
import { Counter } from '../frame/Counter';
import { ListenButtons } from '../frame/ListenButtons';
import { RoundFrame } from '../frame/RoundFrame';
import { Scoreboard } from '../frame/Scoreboard';
import { TimedRibbon } from '../frame/TimedRibbon';
import { type RoundProps, useRound } from '../frame/useRound';
import { useTimeout } from '../frame/useTimeout';
import { getVerdictDisplayMs } from '../frame/VerdictToast';
import { CardGrid } from './CardGrid';
import { FeltTable } from './FeltTable';
import { TurnMarkers } from './TurnMarkers';
import { useTargetAudio } from './useTargetAudio';

export function CardsRound({ options, onFinish }: RoundProps): ReactNode {
  const { t } = useTranslation();
  const [state, dispatch] = useReducer(reduceCards, options, createCardsState);
  const { turns, turnIndex, verdicts, isRetry } = state;
  const { target } = turns[turnIndex];
  const verdict = getTurnVerdict(state);
  const isOver = verdicts.length === turns.length;
  const round = useRound({ isOver, summary: summarizeRound('cards', verdicts), onFinish });
  const isPlaying = round.phase === 'playing';
  const { audio, hasHeardTarget } = useTargetAudio({
    text: target.text,
    nextText: turns.at(turnIndex + 1)?.target.text,
    isPlaying,
  });

  useTimeout(
    () => dispatch({ type: 'advanced' }),
    verdict && isPlaying ? getVerdictDisplayMs(verdict) : null,
  );

  function recordTarget(): void {
    audio.stopPlayback();
    round.recorder.startRecording({
      item: target,
      onScored: (attemptScore) => dispatch({ type: 'scored', attemptScore }),
    });
  }

  const promptKey = isRetry ? 'gameRetry.prompt' : 'games.cards.prompt';
  const instruction = t(hasHeardTarget ? promptKey : 'games.cards.listen');
  return (
    <RoundFrame
      round={round}
      verdicts={verdicts}
      background={<FeltTable />}
      headerCenter={<Scoreboard game="cards" verdicts={verdicts} />}
      headerTrailing={
        <Counter
          icon="albums"
          text={`${turnIndex + 1}/${turns.length}`}
          label={t('common.countOf', { done: turnIndex + 1, total: turns.length })}
        />
      }
      prompt={verdict ? t('games.cards.answer', { text: target.text }) : instruction}
      isRecordDisabled={verdict !== undefined || !hasHeardTarget}
      onRecord={recordTarget}
    >
      <TurnMarkers turnCount={turns.length} verdicts={verdicts} />
      <CardGrid state={state} />
      <ListenButtons text={target.text} audio={audio} round={round} />
      {isRetry && <TimedRibbon text={t('gameRetry.title')} />}
    </RoundFrame>
  );
}
