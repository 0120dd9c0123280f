import { type Entitlement, entitlementSchema, verifyPurchaseRequestSchema } from '@ttobak/api';
import { millisecondsInDay } from 'date-fns/constants';
import { z } from 'zod';

export const entitlementCacheSchema = z.object({
  /** The server's document, as last read. */
  entitlement: entitlementSchema.nullable(),
  /** The last known purchases. A store stops listing a purchase once it is refunded. */
  purchases: z.array(verifyPurchaseRequestSchema),
  /** Null while `purchases` await verification. */
  verifiedAtMs: z.number().nullable(),
});
export type EntitlementCache = z.infer<typeof entitlementCacheSchema>;

export function isEntitlementActive(entitlement: Entitlement | null, nowMs: number): boolean {
  return entitlement !== null && nowMs < entitlement.expiresAtMs;
}

export function isVerificationDue(
  { entitlement, verifiedAtMs }: EntitlementCache,
  nowMs: number,
): boolean {
  if (verifiedAtMs === null) return true;
  const hasExpiredSinceVerification =
    isEntitlementActive(entitlement, verifiedAtMs) && !isEntitlementActive(entitlement, nowMs);
  return hasExpiredSinceVerification || Math.abs(nowMs - verifiedAtMs) >= millisecondsInDay;
}
