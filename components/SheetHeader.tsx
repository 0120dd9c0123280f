import type { ReactNode } from 'react';

import { useTranslation } from '../hooks/useAppearance';
import { useOverlay } from './overlay/useOverlay';
import { Column, IconButton, Row, Text } from './ui';

export function SheetHeader({ title, subtitle }: { title: string; subtitle?: string }): ReactNode {
  const { t } = useTranslation();
  const { closeOverlay } = useOverlay();
  return (
    <Row gap="md">
      <Column flex={1}>
        <Text role="heading" variant="title">
          {title}
        </Text>
        {subtitle !== undefined && (
          <Text variant="caption" color="onSurfaceVariant">
            {subtitle}
          </Text>
        )}
      </Column>
      <IconButton icon="close" label={t('common.close')} onPress={closeOverlay} />
    </Row>
  );
}
