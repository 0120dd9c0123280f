import type { ReactNode } from 'react';

import { Meaning } from '../../components/Meaning';
import { PlaybackButtons } from '../../components/PlaybackButtons';
import { Card, Column, KoreanText } from '../../components/ui';
import type { ContentItem } from '../../content/types';
import type { ModelAudio } from '../../hooks/useModelAudio';

interface ExampleCardProps {
  example: ContentItem;
  audio: ModelAudio;
}

export function ExampleCard({
  example: { text, translations },
  audio,
}: ExampleCardProps): ReactNode {
  return (
    <Card>
      <Column>
        <KoreanText text={text} variant="headline" align="center" />
        <Meaning translations={translations} color="onSurfaceVariant" align="center" />
      </Column>
      <PlaybackButtons text={text} audio={audio} />
    </Card>
  );
}
