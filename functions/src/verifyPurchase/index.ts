import type { VerifyPurchaseRequest, VerifyPurchaseResponse } from '@ttobak/api';
import { getAuth } from 'firebase-admin/auth';
import { HttpsError } from 'firebase-functions/https';
import * as logger from 'firebase-functions/logger';

import { revokeSubscription, saveSubscription } from './entitlements';
import type { PurchaseVerifiers } from './types';

type VerifyPurchaseHandler = (
  request: VerifyPurchaseRequest,
  uid: string,
) => Promise<VerifyPurchaseResponse>;

/** An ID token outlives its account by up to an hour, and nothing would release its binding. */
async function assertUserExists(uid: string): Promise<void> {
  const { users } = await getAuth().getUsers([{ uid }]);
  if (users.length === 0) throw new HttpsError('unauthenticated', 'The account was deleted.');
}

export function createVerifyPurchaseHandler(verifiers: PurchaseVerifiers): VerifyPurchaseHandler {
  return async ({ store, purchaseToken }, uid) => {
    function throwStoreError(error: unknown): never {
      // A network error quotes the request URL, which contains the token.
      const reason = String(error).replaceAll(encodeURIComponent(purchaseToken), '<purchaseToken>');
      logger.error('Store request failed', { store, reason });
      throw new HttpsError('unavailable', `The server API of store "${store}" is unavailable.`);
    }

    const subscription = await verifiers[store]
      .getSubscription(purchaseToken)
      .catch(throwStoreError);
    if (subscription === null) {
      throw new HttpsError('invalid-argument', `purchaseToken: not found in store "${store}".`);
    }

    await assertUserExists(uid);
    await saveSubscription(uid, subscription);
    if (subscription.status === 'active') {
      if (subscription.replacedId) await revokeSubscription(subscription.replacedId);
      await subscription.acknowledgePurchase?.().catch(throwStoreError);
    }
    return { status: subscription.status };
  };
}
