import type { ReactNode } from 'react';

import { GoogleSignInPanel } from '../../components/account/GoogleSignInPanel';
import { Artwork } from '../../components/illustrations/Artwork';
import { DialogContent } from '../../components/overlay/DialogContent';
import { useOverlay } from '../../components/overlay/useOverlay';
import { useTranslation } from '../../hooks/useAppearance';
import { useGoogleSignIn } from '../../hooks/useGoogleSignIn';
import { useStackNavigation } from '../navigation/routes';
import { PaywallLayout } from './PaywallLayout';
import { PaywallNotice } from './PaywallNotice';

/** Signing in remounts the navigator at Home. This sheet renders in the new one and leads back. */
function SignedInSheet(): ReactNode {
  const navigation = useStackNavigation();
  const { t } = useTranslation();
  const { closeOverlay } = useOverlay();
  return (
    <DialogContent
      artwork={<Artwork name="plus" size={140} />}
      title={t('signIn.done')}
      body={t('paywall.signedIn.body')}
      confirmLabel={t('paywall.signedIn.open')}
      cancelLabel={t('paywall.signedIn.skip')}
      onCancel={closeOverlay}
      onConfirm={() => {
        closeOverlay();
        navigation.navigate('Paywall');
      }}
    />
  );
}

export function GuestView(): ReactNode {
  const { showSheet } = useOverlay();
  const googleSignIn = useGoogleSignIn(() => void showSheet(<SignedInSheet />));
  return (
    <PaywallLayout footer={<GoogleSignInPanel {...googleSignIn} />}>
      <PaywallNotice name="guest" />
    </PaywallLayout>
  );
}
