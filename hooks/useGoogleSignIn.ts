import { attemptAsync } from 'es-toolkit';
import { useState } from 'react';

import { useOverlay } from '../components/overlay/useOverlay';
import { useTranslation } from './useAppearance';
import { useRequiredContext } from './useRequiredContext';
import { SessionContext } from './useStores';

export interface GoogleSignIn {
  status: 'idle' | 'busy' | 'signedIn' | 'cancelled' | 'refused';
  startSignIn: () => Promise<void>;
}

/** Signing in remounts the navigator, so `onSignedIn` cannot rely on the calling screen. */
export function useGoogleSignIn(onSignedIn?: () => void): GoogleSignIn {
  const { t } = useTranslation();
  const { showToast } = useOverlay();
  const sessionStore = useRequiredContext(SessionContext, 'SessionContext');
  const [status, setStatus] = useState<GoogleSignIn['status']>('idle');

  async function startSignIn(): Promise<void> {
    const { signInWithGoogle, storesKey } = sessionStore.getState();
    setStatus('busy');
    const [, outcome] = await attemptAsync(signInWithGoogle);
    setStatus(outcome ?? 'refused');
    if (outcome === 'signedIn') onSignedIn?.();
    // A failed transfer of the guest's profile also remounts the navigator, which discards `status`.
    const isRemounted = sessionStore.getState().storesKey !== storesKey;
    if (outcome === null && isRemounted) showToast({ message: t('signIn.refused'), tone: 'error' });
  }

  return { status, startSignIn };
}
