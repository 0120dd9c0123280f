import type { AttemptScore } from '@ttobak/api';
import { analyzeText } from '@ttobak/korean';
import { type ReactNode, useMemo } from 'react';

import { PlaybackButtons } from '../../components/PlaybackButtons';
import { RetryButtons } from '../../components/RetryButtons';
import { Screen } from '../../components/ui';
import { getFeedback, hasFailedBefore } from '../../domain/feedback';
import { useTranslation } from '../../hooks/useAppearance';
import { useIsCompactScreen } from '../../hooks/useIsCompactScreen';
import type { ModelAudio } from '../../hooks/useModelAudio';
import { AdviceCard } from './AdviceCard';
import { ScoreCard } from './ScoreCard';
import { SoundFixCard } from './SoundFixCard';
import { SyllableCard } from './SyllableCard';

const MAX_LEADING_SYLLABLE_COUNT = 14;

interface ResultViewProps {
  header: ReactNode;
  text: string;
  score: AttemptScore;
  /** This session's earlier attempts at the same item. */
  earlierScores: AttemptScore[];
  previousTotal: number | null;
  audio: ModelAudio;
  onRetry: () => void;
  onNext: () => void;
}

export function ResultView({
  header,
  text,
  score,
  earlierScores,
  previousTotal,
  audio,
  onRetry,
  onNext,
}: ResultViewProps): ReactNode {
  const { t } = useTranslation();
  const analysis = useMemo(() => analyzeText(text), [text]);
  const feedback = getFeedback(analysis, score);
  // The syllables would otherwise push the fix out of the viewport.
  const isFixFirst = useIsCompactScreen() || analysis.syllables.length > MAX_LEADING_SYLLABLE_COUNT;
  const syllableCard = (
    <SyllableCard
      analysis={analysis}
      score={score}
      highlightedIndex={feedback.kind === 'sound' ? feedback.phoneme.syllableIndex : undefined}
    />
  );

  return (
    <Screen
      header={header}
      footer={
        <RetryButtons
          retryLabel={t('common.retry')}
          continueLabel={t('common.next')}
          onRetry={onRetry}
          onContinue={onNext}
        />
      }
    >
      <ScoreCard score={score} previousTotal={previousTotal} />
      {!isFixFirst && syllableCard}
      {feedback.kind === 'sound' ? (
        <SoundFixCard
          feedback={feedback}
          isRepeatedFailure={hasFailedBefore(feedback.phoneme, earlierScores)}
          score={score}
        />
      ) : (
        <AdviceCard feedback={feedback} />
      )}
      {isFixFirst && syllableCard}
      <PlaybackButtons text={text} audio={audio} />
    </Screen>
  );
}
