import type { AttemptScore } from '@ttobak/api';
import { analyzeText } from '@ttobak/korean';
import { type ReactNode, useMemo } from 'react';

import { PlaybackButtons } from '../../components/PlaybackButtons';
import { Screen } from '../../components/ui';
import type { PracticeItem } from '../../domain/practice';
import type { ModelAudio } from '../../hooks/useModelAudio';
import { RecorderPanel } from './RecorderPanel';
import { SoundChanges } from './SoundChanges';
import { TargetCard } from './TargetCard';

interface PromptViewProps {
  header: ReactNode;
  item: PracticeItem;
  audio: ModelAudio;
  onScored: (score: AttemptScore) => Promise<void>;
}

export function PromptView({ header, item, audio, onScored }: PromptViewProps): ReactNode {
  const analysis = useMemo(() => analyzeText(item.text), [item.text]);
  return (
    <Screen
      header={header}
      footer={<RecorderPanel item={item} onStart={audio.stopPlayback} onScored={onScored} />}
    >
      <TargetCard analysis={analysis} translations={item.translations} />
      <PlaybackButtons text={item.text} audio={audio} />
      <SoundChanges analysis={analysis} />
    </Screen>
  );
}
