import type { ReactNode } from 'react';

import { CompletionScreen } from '../../components/CompletionScreen';
import { RetryButtons } from '../../components/RetryButtons';
import { Card, Text } from '../../components/ui';
import { WordButtons } from '../../components/WordButtons';
import type { ListeningSummary } from '../../domain/listeningDrill';
import { useTranslation } from '../../hooks/useAppearance';
import { useModelAudio } from '../../hooks/useModelAudio';

interface DrillCompleteViewProps {
  summary: ListeningSummary;
  onRestart: () => void;
  onClose: () => void;
}

export function DrillCompleteView({
  summary: { roundCount, correctCount, longestStreak, missedSets },
  onRestart,
  onClose,
}: DrillCompleteViewProps): ReactNode {
  const { t } = useTranslation();
  const audio = useModelAudio();
  const outcome = correctCount === roundCount ? 'perfect' : 'partial';
  return (
    <CompletionScreen
      artwork={outcome === 'perfect' ? 'trophy' : 'listening'}
      title={t(`listening.complete.${outcome}.title`)}
      body={t(`listening.complete.${outcome}.body`)}
      stats={[
        {
          icon: 'checkmark-circle',
          color: 'success',
          value: t('common.countOf', { done: correctCount, total: roundCount }),
          label: t('listening.complete.correctCount'),
        },
        {
          icon: 'flame',
          color: 'streak',
          value: `${longestStreak}`,
          label: t('listening.complete.longestStreak'),
        },
      ]}
      footer={
        <RetryButtons
          retryLabel={t('listening.complete.again')}
          continueLabel={t('common.done')}
          onRetry={onRestart}
          onContinue={onClose}
        />
      }
    >
      {missedSets.length > 0 && (
        <Card>
          <Text role="heading" variant="label" color="onSurfaceVariant">
            {t('listening.complete.review')}
          </Text>
          {missedSets.map(({ id, words }) => (
            <WordButtons key={id} words={words} audio={audio} />
          ))}
        </Card>
      )}
    </CompletionScreen>
  );
}
