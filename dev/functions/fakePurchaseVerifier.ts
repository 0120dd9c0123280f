import { type PlanId, planIdSchema } from '@ttobak/api';

import type { PurchaseVerifier, Subscription } from '../../functions/src/verifyPurchase/types';

const DAY_MS = 24 * 60 * 60 * 1000;
const PLAN_DURATIONS_MS: Record<PlanId, number> = {
  ttobak_plus_monthly: 30 * DAY_MS,
  ttobak_plus_yearly: 365 * DAY_MS,
};

function parsePurchaseToken(purchaseToken: string): Subscription | null {
  const { data: planId } = planIdSchema.safeParse(/^fake:(\w+):.+$/.exec(purchaseToken)?.[1]);
  if (!planId) return null;

  const expiresAtMs = Date.now() + PLAN_DURATIONS_MS[planId];
  return { id: purchaseToken, status: 'active', entitlement: { planId, expiresAtMs } };
}

/** Accepts the `fake:<planId>:<uuid>` tokens of `dev/fakeBilling.ts` as just renewed. */
export function createFakePurchaseVerifier(): PurchaseVerifier {
  return { getSubscription: (purchaseToken) => Promise.resolve(parsePurchaseToken(purchaseToken)) };
}
