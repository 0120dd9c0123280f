import { type ReactNode, useEffect } from 'react';

import { Artwork } from '../../components/illustrations/Artwork';
import { Button, Column, Message, Screen } from '../../components/ui';
import { useTranslation } from '../../hooks/useAppearance';
import { useIsOnline, useServices } from '../../hooks/useServices';

interface AudioUnavailableViewProps {
  header: ReactNode;
  /** Also called when the connection returns. */
  onRetry: () => void;
}

export function AudioUnavailableView({ header, onRetry }: AudioUnavailableViewProps): ReactNode {
  const { t } = useTranslation();
  const { network } = useServices();
  const cause = useIsOnline() ? 'error' : 'offline';

  useEffect(
    () =>
      network.subscribe(({ isOnline }) => {
        if (isOnline) onRetry();
      }),
    [network, onRetry],
  );

  return (
    <Screen header={header} footer={<Button label={t('common.retry')} onPress={onRetry} />}>
      <Column justify="center" style={{ flexGrow: 1 }}>
        <Message
          artwork={<Artwork name={cause} size={180} />}
          title={t(`listening.${cause}.title`)}
          body={t(`listening.${cause}.body`)}
        />
      </Column>
    </Screen>
  );
}
