import { type PlanId, planIdSchema } from '@ttobak/api';
import { millisecondsInDay } from 'date-fns/constants';

import type { PurchaseVerifier, Subscription } from '../../functions/src/verifyPurchase/types';

const PLAN_DURATIONS_MS: Record<PlanId, number> = {
  ttobak_plus_monthly: 30 * millisecondsInDay,
  ttobak_plus_yearly: 365 * millisecondsInDay,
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
