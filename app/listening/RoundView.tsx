import { type ReactNode, useCallback, useEffect, useState } from 'react';

import { Chip, Column, Row, Screen, Text } from '../../components/ui';
import type { ContentItem } from '../../content/types';
import type { ListeningRound } from '../../domain/listeningDrill';
import { useAppearance } from '../../hooks/useAppearance';
import { useIsCompactScreen } from '../../hooks/useIsCompactScreen';
import type { ModelAudio } from '../../hooks/useModelAudio';
import { AudioUnavailableView } from './AudioUnavailableView';
import { ReplayButton } from './ReplayButton';
import { RoundFooter } from './RoundFooter';
import { type ChoiceState, WordChoice } from './WordChoice';

interface RoundViewProps {
  header: ReactNode;
  round: ListeningRound;
  /** Undefined until the learner answers. */
  selectedWordId: string | undefined;
  audio: ModelAudio;
  onSelect: (wordId: string) => void;
  onNext: () => void;
}

/** Plays the target on mount. After the answer, each choice plays its word in the same voice. */
export function RoundView({
  header,
  round: { set, target, voice },
  selectedWordId,
  audio,
  onSelect,
  onNext,
}: RoundViewProps): ReactNode {
  const { translator, playHaptic } = useAppearance();
  const { t } = translator;
  const isCompact = useIsCompactScreen();
  const [hasPlaybackFailed, setHasPlaybackFailed] = useState(false);
  const { playback, playText } = audio;

  const playTarget = useCallback(() => {
    void playText(target.text, { voice }).then((isPlayed) => setHasPlaybackFailed(!isPlayed));
  }, [playText, target, voice]);
  useEffect(() => playTarget(), [playTarget]);

  function retryPlayback(): void {
    setHasPlaybackFailed(false);
    playTarget();
  }

  function pressWord({ id, text }: ContentItem): void {
    if (selectedWordId !== undefined) return void playText(text, { voice });
    playHaptic(id === target.id ? 'success' : 'error');
    onSelect(id);
  }

  function getChoiceState({ id }: ContentItem): ChoiceState {
    if (selectedWordId === undefined) return 'unanswered';
    if (id === target.id) return 'correct';
    return id === selectedWordId ? 'incorrect' : 'neutral';
  }

  if (hasPlaybackFailed) return <AudioUnavailableView header={header} onRetry={retryPlayback} />;

  return (
    <Screen
      header={header}
      footer={<RoundFooter target={target} selectedWordId={selectedWordId} onNext={onNext} />}
      contentStyle={{ paddingBottom: 0 }}
    >
      <Column align="center" justify="center" gap={isCompact ? 'xs' : 'xl'} style={{ flexGrow: 1 }}>
        <Text role="heading" variant={isCompact ? 'title' : 'headline'} align="center">
          {t('listening.question')}
        </Text>
        <ReplayButton
          playback={playback?.text === target.text ? playback : null}
          onPress={playTarget}
        />
        <Chip icon="person" color="onSurfaceVariant" label={t(`listening.voice.${voice}`)} />
      </Column>
      <Row isWrapping align="stretch">
        {set.words.map((word) => (
          <WordChoice
            key={word.id}
            word={word}
            state={getChoiceState(word)}
            audio={audio}
            flexBasis={set.words.length === 3 ? '30%' : '45%'}
            onPress={() => pressWord(word)}
          />
        ))}
      </Row>
    </Screen>
  );
}
