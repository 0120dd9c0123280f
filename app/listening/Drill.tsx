import { type ReactNode, useEffect, useState } from 'react';

import { IconButton, Row, SegmentedBar, Text } from '../../components/ui';
import { type ListeningRound, summarizeListeningRounds } from '../../domain/listeningDrill';
import { useTheme, useTranslation } from '../../hooks/useAppearance';
import { useModelAudio } from '../../hooks/useModelAudio';
import { DrillCompleteView } from './DrillCompleteView';
import { RoundView } from './RoundView';

interface DrillProps {
  rounds: ListeningRound[];
  onRestart: () => void;
  onClose: () => void;
}

/** One pass through `rounds`, then its summary. */
export function Drill({ rounds, onRestart, onClose }: DrillProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const audio = useModelAudio();
  const { prefetchText, stopPlayback } = audio;
  const [roundIndex, setRoundIndex] = useState(0);
  const [selectedWordIds, setSelectedWordIds] = useState<string[]>([]);

  useEffect(() => {
    for (const { set, voice } of rounds.slice(roundIndex, roundIndex + 2)) {
      for (const { text } of set.words) prefetchText(text, voice);
    }
  }, [prefetchText, roundIndex, rounds]);

  function advanceRound(): void {
    stopPlayback();
    setRoundIndex(roundIndex + 1);
  }

  function getSegmentColor({ target }: ListeningRound, index: number): string {
    if (index < selectedWordIds.length) {
      return selectedWordIds[index] === target.id ? colors.success : colors.error;
    }
    return index === roundIndex ? colors.primary : colors.progressTrack;
  }

  if (roundIndex === rounds.length) {
    const summary = summarizeListeningRounds(rounds, selectedWordIds);
    return <DrillCompleteView summary={summary} onRestart={onRestart} onClose={onClose} />;
  }

  return (
    <RoundView
      key={roundIndex}
      header={
        <Row gap="md">
          <IconButton icon="close" label={t('common.close')} onPress={onClose} />
          <SegmentedBar segmentColors={rounds.map(getSegmentColor)} />
          <Text variant="caption" color="onSurfaceVariant">
            {roundIndex + 1} / {rounds.length}
          </Text>
        </Row>
      }
      round={rounds[roundIndex]}
      selectedWordId={selectedWordIds.at(roundIndex)}
      audio={audio}
      onSelect={(wordId) => setSelectedWordIds([...selectedWordIds, wordId])}
      onNext={advanceRound}
    />
  );
}
