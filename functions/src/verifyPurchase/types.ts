import type { Entitlement, VerifyPurchaseRequest, VerifyPurchaseResponse } from '@ttobak/api';

/** The iOS bundle id and the Android package name. */
export const APPLICATION_ID = 'app.ttobak';
export const STORE_TIMEOUT_MS = 8000;

interface ActiveSubscription {
  status: 'active';
  /** Unique across both stores, and constant across renewals. */
  id: string;
  entitlement: Entitlement;
  /** The subscription that this one replaces, after a change of plan. */
  replacedId?: string;
  /** Present while the store awaits confirmation that the entitlement was granted. */
  acknowledgePurchase?: () => Promise<void>;
}

interface InactiveSubscription {
  status: Exclude<VerifyPurchaseResponse['status'], 'active'>;
  id: string;
}

export type Subscription = ActiveSubscription | InactiveSubscription;

export interface PurchaseVerifier {
  /** Resolves with null when the store has no Ttobak Plus purchase for `purchaseToken`. */
  getSubscription: (purchaseToken: string) => Promise<Subscription | null>;
}

export type PurchaseVerifiers = Record<VerifyPurchaseRequest['store'], PurchaseVerifier>;
