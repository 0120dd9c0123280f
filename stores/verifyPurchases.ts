import type { Entitlement } from '@ttobak/api';

import { ApiError, type ApiErrorCode } from '../services/ApiError';
import type { Purchase, Services } from '../services/types';

const REFUSAL_CODES: ApiErrorCode[] = ['alreadyExists', 'invalidArgument'];

export interface Verification {
  /** Read from the server's document, never derived from a purchase or a call's response. */
  entitlement: Entitlement | null;
  isPending: boolean;
  /** Set when a purchase is invalid or bound to another account, which a retry cannot change. */
  refusal: ApiError | null;
}

/** Rejects on a failure that a retry can resolve. */
export async function verifyPurchases(
  { api, auth, entitlements }: Services,
  uid: string,
  purchases: Purchase[],
): Promise<Verification> {
  // The server binds a purchase to the caller, who may have changed while the store responded.
  const user = await auth.getCurrentUser();
  if (user?.uid !== uid) throw new ApiError('unauthenticated');

  let isPending = false;
  let refusal: ApiError | null = null;
  for (const purchase of purchases) {
    try {
      const { status } = await api.verifyPurchase(purchase);
      isPending ||= status === 'pending';
    } catch (error) {
      if (!(error instanceof ApiError && REFUSAL_CODES.includes(error.code))) throw error;
      refusal = error;
    }
  }
  return { entitlement: await entitlements.get(uid), isPending, refusal };
}
