import type { ReactNode } from 'react';

import { useTranslation } from '../../hooks/useAppearance';
import type { GoogleSignIn } from '../../hooks/useGoogleSignIn';
import { useIsOnline } from '../../hooks/useServices';
import { Banner, Column } from '../ui';
import { GoogleButton } from './GoogleButton';

/** The Google button below the outcome of the last attempt. Offline, a banner replaces both. */
export function GoogleSignInPanel({ status, startSignIn }: GoogleSignIn): ReactNode {
  const { t } = useTranslation();
  const isOnline = useIsOnline();

  if (!isOnline) {
    return (
      <Banner icon="cloud-offline" message={t('signIn.offline')} detail={t('signIn.offlineHint')} />
    );
  }

  return (
    <Column gap="sm">
      {status === 'cancelled' && (
        <Banner icon="information-circle" color="primary" message={t('signIn.cancelled')} />
      )}
      {status === 'refused' && (
        <Banner
          icon="alert-circle"
          color="error"
          message={t('signIn.refused')}
          detail={t('signIn.refusedHint')}
        />
      )}
      <GoogleButton isBusy={status === 'busy'} onPress={() => void startSignIn()} />
    </Column>
  );
}
