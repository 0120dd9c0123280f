import type { ReactNode } from 'react';

import { Meaning } from '../../components/Meaning';
import { PlaybackButtons } from '../../components/PlaybackButtons';
import { Card, Column, KoreanText } from '../../components/ui';
import type { ContentItem } from '../../content/types';
import { useModelAudio } from '../../hooks/useModelAudio';

export function ExampleCard({
  example: { text, translations },
}: {
  example: ContentItem;
}): ReactNode {
  const audio = useModelAudio();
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
