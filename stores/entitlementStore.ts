import type { Entitlement, PlanId } from '@ttobak/api';
import { Mutex } from 'async-mutex';
import { attemptAsync, isEqual } from 'es-toolkit';
import { createStore, type StoreApi } from 'zustand/vanilla';

import {
  type EntitlementCache,
  entitlementCacheSchema,
  isEntitlementActive,
  isVerificationDue,
} from '../domain/entitlement';
import { ApiError } from '../services/ApiError';
import type { Purchase, Services } from '../services/types';
import type { RecordStorage } from './storage/recordStorage';
import { type Verification, verifyPurchases } from './verifyPurchases';

const RECORD_NAME = 'entitlement';
const EMPTY_CACHE: EntitlementCache = { entitlement: null, purchases: [], verifiedAtMs: null };

/**
 * `purchasePlan` and `restorePurchases` reject when the store or the server fails, with the
 * `ApiError` code `alreadyExists` when the purchase belongs to another account.
 */
export interface EntitlementState {
  entitlement: Entitlement | null;
  isPlus: boolean;
  purchasePlan: (planId: PlanId) => Promise<'purchased' | 'pending' | 'cancelled'>;
  restorePurchases: () => Promise<'restored' | 'nothingToRestore'>;
  /** Calls the server only when verification is due, and rejects only when a write fails. */
  refreshEntitlement: () => Promise<void>;
}

/** `uid` is null for the guest, who cannot have an entitlement. */
export async function createEntitlementStore(
  services: Services,
  storage: RecordStorage,
  uid: string | null,
): Promise<StoreApi<EntitlementState>> {
  const { billing, clock, network } = services;
  const verificationMutex = new Mutex();
  let cache = (await storage.read(RECORD_NAME, entitlementCacheSchema)) ?? EMPTY_CACHE;

  function getNowMs(): number {
    return clock.getNow().getTime();
  }

  function getStatus(): Pick<EntitlementState, 'entitlement' | 'isPlus'> {
    const { entitlement } = cache;
    return { entitlement, isPlus: isEntitlementActive(entitlement, getNowMs()) };
  }

  function requireUid(): string {
    if (uid === null) throw new ApiError('unauthenticated');
    return uid;
  }

  async function updateCache(changes: Partial<EntitlementCache>): Promise<void> {
    cache = { ...cache, ...changes };
    store.setState(getStatus());
    await storage.runExclusive(() => storage.write(RECORD_NAME, cache));
  }

  /** Precedes verification, so that `refreshEntitlement` retries one that fails. */
  async function savePurchases(purchases: Purchase[]): Promise<void> {
    if (purchases.length > 0) await updateCache({ purchases, verifiedAtMs: null });
  }

  function saveVerification({ entitlement, isPending }: Verification): Promise<void> {
    return updateCache({ entitlement, verifiedAtMs: isPending ? null : getNowMs() });
  }

  function redeemPurchases(ownerUid: string, purchases: Purchase[]): Promise<Verification> {
    return verificationMutex.runExclusive(async () => {
      await savePurchases(purchases);
      const verification = await verifyPurchases(services, ownerUid, purchases);
      await saveVerification(verification);
      if (verification.refusal && !getStatus().isPlus) throw verification.refusal;
      return verification;
    });
  }

  async function verifyIfDue(ownerUid: string): Promise<void> {
    // The store also lists renewals, and pending purchases that were approved outside the app.
    const [, billingStatus] = await attemptAsync(() => billing.getStatus());
    if (billingStatus?.isAvailable && !isEqual(billingStatus.purchases, cache.purchases)) {
      await savePurchases(billingStatus.purchases);
    }
    if (!isVerificationDue(cache, getNowMs())) return;
    // After a failure, verification stays due and the cached entitlement stays in use.
    const [, verification] = await attemptAsync(() =>
      verifyPurchases(services, ownerUid, cache.purchases),
    );
    if (verification) await saveVerification(verification);
  }

  const store = createStore<EntitlementState>((set) => ({
    ...getStatus(),

    purchasePlan: async (planId) => {
      const ownerUid = requireUid();
      const outcome = await billing.purchase(planId);
      if (outcome.status !== 'purchased') return outcome.status;
      const { isPending } = await redeemPurchases(ownerUid, [outcome.purchase]);
      if (isPending) return 'pending';
      if (getStatus().isPlus) return 'purchased';
      throw new Error(`The server granted no entitlement for planId "${planId}"`);
    },

    restorePurchases: async () => {
      await redeemPurchases(requireUid(), await billing.restore());
      return getStatus().isPlus ? 'restored' : 'nothingToRestore';
    },

    refreshEntitlement: async () => {
      set(getStatus());
      if (uid === null || !network.getState().isOnline) return;
      await verificationMutex.runExclusive(() => verifyIfDue(uid));
    },
  }));

  return store;
}
