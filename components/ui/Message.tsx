import type { ReactNode } from 'react';

import { Column } from './Stack';
import { Text } from './Text';

interface MessageProps {
  title: string;
  body?: string;
  artwork?: ReactNode;
  titleVariant?: 'headline' | 'title' | 'subtitle';
}

/** Centred artwork, title and explanation: the top of empty states, dialogs and explainers. */
export function Message({ title, body, artwork, titleVariant = 'title' }: MessageProps): ReactNode {
  return (
    <Column align="center" gap="md">
      {artwork}
      <Column gap="sm" style={{ alignSelf: 'stretch' }}>
        <Text role="heading" variant={titleVariant} align="center">
          {title}
        </Text>
        {body !== undefined && (
          <Text color="onSurfaceVariant" align="center">
            {body}
          </Text>
        )}
      </Column>
    </Column>
  );
}
