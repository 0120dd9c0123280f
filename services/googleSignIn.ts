import { AuthRequest, exchangeCodeAsync, Prompt } from 'expo-auth-session';
import { discovery } from 'expo-auth-session/providers/google';
import { Platform } from 'react-native';

import type { Config } from './config';

/** Google requires the application id as the scheme, which `app.json` registers. */
const REDIRECT_URI = 'app.ttobak:/oauthredirect';

/** Runs the authorization code flow with PKCE. Resolves with null when the learner cancels. */
export async function requestGoogleIdToken(
  clientIds: Config['googleClientIds'],
): Promise<string | null> {
  const clientId = Platform.OS === 'ios' ? clientIds.ios : clientIds.android;
  const request = new AuthRequest({
    clientId,
    redirectUri: REDIRECT_URI,
    scopes: ['openid', 'profile', 'email'],
    prompt: Prompt.SelectAccount,
  });

  const result = await request.promptAsync(discovery);
  if (result.type === 'error') {
    throw new Error(`Google sign-in failed with code "${result.error?.code}"`, {
      cause: result.error,
    });
  }
  if (result.type !== 'success') return null;

  const { idToken } = await exchangeCodeAsync(
    {
      clientId,
      redirectUri: REDIRECT_URI,
      code: result.params.code,
      extraParams: { code_verifier: request.codeVerifier ?? '' },
    },
    discovery,
  );
  if (!idToken) throw new Error('The Google token response has no id_token');
  return idToken;
}
