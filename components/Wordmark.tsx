import type { ReactNode } from 'react';

import { IconTile, Row, Text } from './ui';

export function Wordmark({ size }: { size: number }): ReactNode {
  return (
    <Row justify="center">
      <Text role="heading" variant="display" size={size} language="en" allowFontScaling={false}>
        Ttobak
      </Text>
      <Row gap="xs">
        <IconTile glyph="또" size={size} />
        <IconTile glyph="박" size={size} color="reward" />
      </Row>
    </Row>
  );
}
