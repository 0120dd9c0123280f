import type { ReactNode } from 'react';

import { useTranslation } from '../../hooks/useAppearance';
import type { Permission } from '../../hooks/usePermission';
import { useIsOnline } from '../../hooks/useServices';
import { Banner } from '../ui';

/** Says why recording is disabled, and renders nothing when it is possible. */
export function RecordingBlockedBanner({ microphone }: { microphone: Permission }): ReactNode {
  const { t } = useTranslation();
  const isOnline = useIsOnline();

  if (!isOnline) return <Banner icon="cloud-offline" message={t('recording.offline')} />;
  if (microphone.status === null || microphone.status === 'granted') return null;

  const action =
    microphone.status === 'denied'
      ? { label: t('common.settings'), onPress: () => void microphone.openSettings() }
      : { label: t('recording.allow'), onPress: () => void microphone.requestPermission() };
  return (
    <Banner
      icon="mic-off"
      message={t('recording.microphoneOff')}
      detail={t('recording.microphoneReason')}
      action={action}
    />
  );
}
