import type { ReactNode } from 'react';

import type { ColorName } from '../constants/colors';
import { Column, type IconName, IconTile, Row, Text } from './ui';

interface FeatureRowProps {
  icon: IconName;
  title: string;
  body: string;
  color?: ColorName;
}

export function FeatureRow({ icon, title, body, color }: FeatureRowProps): ReactNode {
  return (
    <Row accessible gap="md">
      <IconTile icon={icon} color={color} />
      <Column flex={1}>
        <Text weight={600}>{title}</Text>
        <Text variant="caption" color="onSurfaceVariant">
          {body}
        </Text>
      </Column>
    </Row>
  );
}
