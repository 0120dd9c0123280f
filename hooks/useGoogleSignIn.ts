import { attemptAsync } from 'es-toolkit';
import { useState } from 'react';

import { useSession } from './useStores';

export interface GoogleSignIn {
  status: 'idle' | 'busy' | 'signedIn' | 'cancelled' | 'refused';
  startSignIn: () => Promise<void>;
}

/** Signing in remounts the navigator, so `onSignedIn` cannot rely on the calling screen. */
export function useGoogleSignIn(onSignedIn?: () => void): GoogleSignIn {
  const signInWithGoogle = useSession((session) => session.signInWithGoogle);
  const [status, setStatus] = useState<GoogleSignIn['status']>('idle');

  async function startSignIn(): Promise<void> {
    setStatus('busy');
    const [, outcome] = await attemptAsync(signInWithGoogle);
    setStatus(outcome ?? 'refused');
    if (outcome === 'signedIn') onSignedIn?.();
  }

  return { status, startSignIn };
}
