import { type ReactNode, useReducer } from 'react';

import { useOverlay } from '../../../components/overlay/useOverlay';
import { AR_WORD_COUNT, createArState, reduceAr } from '../../../domain/games/ar';
import { summarizeRound } from '../../../domain/games/summary';
import { useTranslation } from '../../../hooks/useAppearance';
import { Counter } from '../frame/Counter';
import { RoundFrame } from '../frame/RoundFrame';
import { Scoreboard } from '../frame/Scoreboard';
import { type RoundProps, useRound } from '../frame/useRound';
import { Playfield } from '../motion/Playfield';
import { ArScene } from './ArScene';
import { CameraBackground } from './CameraBackground';
import { LipGuide } from './LipGuide';

export function ArRound({ options, onFinish }: RoundProps): ReactNode {
  const { t } = useTranslation();
  const { showToast } = useOverlay();
  const [state, submitScore] = useReducer(reduceAr, options, createArState);
  const { remainingWords, verdicts, isRetry } = state;
  const isOver = remainingWords.length === 0;
  const round = useRound({ isOver, summary: summarizeRound('ar', verdicts), onFinish });
  const word = isOver ? verdicts[verdicts.length - 1].item : remainingWords[0];
  const wordNumber = Math.min(AR_WORD_COUNT, AR_WORD_COUNT - remainingWords.length + 1);
  const promptKey = isRetry ? 'games.ar.retry' : 'games.holdAndSay';

  return (
    <RoundFrame
      round={round}
      verdicts={verdicts}
      background={
        <CameraBackground
          isActive={round.phase !== 'paused'}
          onError={() => showToast({ message: t('games.camera.failed'), tone: 'warning' })}
        />
      }
      headerCenter={<Scoreboard game="ar" verdicts={verdicts} />}
      headerTrailing={
        <Counter
          icon="sparkles"
          text={`${wordNumber}/${AR_WORD_COUNT}`}
          label={t('common.countOf', { done: wordNumber, total: AR_WORD_COUNT })}
        />
      }
      prompt={isOver ? t('games.roundOver') : t(promptKey, { text: word.text })}
      onRecord={() =>
        round.recorder.startRecording({
          item: word,
          onScored: (attemptScore) => submitScore(attemptScore),
        })
      }
    >
      <Playfield>
        {(field) => (
          <ArScene
            state={state}
            field={field}
            isListening={round.recorder.status === 'recording'}
          />
        )}
      </Playfield>
      <LipGuide word={word} />
    </RoundFrame>
  );
}
