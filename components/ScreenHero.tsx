import type { ReactNode } from 'react';

import { Artwork, type ArtworkName } from './illustrations/Artwork';
import { Column, Message, Row, Text } from './ui';

interface ScreenHeroProps {
  artwork: ArtworkName;
  artworkSize: number;
  title: string;
  body: string;
  /** Puts the artwork beside the text instead of above it. */
  isCondensed: boolean;
}

export function ScreenHero({
  artwork,
  artworkSize,
  title,
  body,
  isCondensed,
}: ScreenHeroProps): ReactNode {
  const image = <Artwork name={artwork} size={artworkSize} />;
  if (!isCondensed)
    return <Message artwork={image} titleVariant="headline" title={title} body={body} />;

  return (
    <Row gap="md">
      {image}
      <Column flex={1} gap="xs">
        <Text role="heading" variant="title">
          {title}
        </Text>
        <Text variant="caption" color="onSurfaceVariant">
          {body}
        </Text>
      </Column>
    </Row>
  );
}
