import { FirebaseAuthError, getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';

import { releaseSubscriptions } from '../verifyPurchase/entitlements';

function isUserNotFoundError(error: unknown): boolean {
  return error instanceof FirebaseAuthError && error.code === 'auth/user-not-found';
}

/** Idempotent. The user is deleted last, so that it can sign in and retry after a failure. */
export async function deleteAccount(uid: string): Promise<void> {
  await Promise.all([
    releaseSubscriptions(uid),
    getFirestore().collection('users').doc(uid).delete(),
  ]);
  try {
    await getAuth().deleteUser(uid);
  } catch (error) {
    if (!isUserNotFoundError(error)) throw error;
  }
}
