import type { ReactNode } from 'react';

import { Artwork } from '../../components/illustrations/Artwork';
import { Button, Column, Message, Screen } from '../../components/ui';
import { useTranslation } from '../../hooks/useAppearance';

/** Shown when rendering throws or the stored profile cannot be read. */
export function FailureScreen({ onRetry }: { onRetry: () => void }): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen footer={<Button label={t('common.retry')} icon="refresh" onPress={onRetry} />}>
      <Column flex={1} justify="center">
        <Message
          artwork={<Artwork name="error" size={200} />}
          title={t('failure.title')}
          body={t('failure.body')}
        />
      </Column>
    </Screen>
  );
}
