import { TimeoutError, withTimeout } from 'es-toolkit';
import { GoogleAuthProvider, signInWithCredential, type Auth as FirebaseAuth } from 'firebase/auth';
import { z } from 'zod';

import type { Auth, AuthUser, KeyValueStorage } from '../types';

/** Resolves with null when the learner cancels. */
export type RequestGoogleIdToken = () => Promise<string | null>;

const CACHED_USER_KEY = 'auth:cachedUser';
const SESSION_CHECK_TIMEOUT_MS = 1000;

const authUserSchema = z.object({
  uid: z.string(),
  email: z.string().nullable(),
  displayName: z.string().nullable(),
});

export function createAuth(
  firebaseAuth: FirebaseAuth,
  requestGoogleIdToken: RequestGoogleIdToken,
  storage: KeyValueStorage,
): Auth {
  async function cacheCurrentUser(): Promise<AuthUser | null> {
    const user = authUserSchema.nullable().parse(firebaseAuth.currentUser);
    if (user) await storage.setItem(CACHED_USER_KEY, JSON.stringify(user));
    else await storage.multiRemove([CACHED_USER_KEY]);
    return user;
  }

  async function readCachedUser(): Promise<AuthUser | null> {
    const json = await storage.getItem(CACHED_USER_KEY);
    return json ? authUserSchema.parse(JSON.parse(json)) : null;
  }

  return {
    // Firebase checks its persisted session with the server before it reports a user. On a stalled
    // connection that takes 60 s, so the launch continues with the cached user instead.
    getCurrentUser: async () => {
      try {
        await withTimeout(() => firebaseAuth.authStateReady(), SESSION_CHECK_TIMEOUT_MS);
      } catch (error) {
        if (error instanceof TimeoutError) return readCachedUser();
        throw error;
      }
      return cacheCurrentUser();
    },

    signInWithGoogle: async () => {
      const idToken = await requestGoogleIdToken();
      if (idToken === null) return null;
      await signInWithCredential(firebaseAuth, GoogleAuthProvider.credential(idToken));
      return cacheCurrentUser();
    },

    signOut: async () => {
      await firebaseAuth.signOut();
      await cacheCurrentUser();
    },
  };
}
