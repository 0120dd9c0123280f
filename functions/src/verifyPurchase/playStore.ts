import { type PlanId, planIdSchema } from '@ttobak/api';
import { maxBy } from 'es-toolkit';
import { z } from 'zod';

import type { GoogleApi } from '../googleApi';
import {
  APPLICATION_ID,
  type PurchaseVerifier,
  STORE_TIMEOUT_MS,
  type Subscription,
} from './types';

const UNKNOWN_TOKEN_HTTP_STATUSES = [400, 404];
/** Google Play stops answering for a token 60 days after its subscription expires. */
const EXPIRED_TOKEN_HTTP_STATUS = 410;

/** A cancelled subscription does not renew, but is paid for until its expiry time. */
const ENTITLED_STATES = [
  'SUBSCRIPTION_STATE_ACTIVE',
  'SUBSCRIPTION_STATE_IN_GRACE_PERIOD',
  'SUBSCRIPTION_STATE_CANCELED',
];

/** https://developers.google.com/android-publisher/api-ref/rest/v3/purchases.subscriptionsv2 */
const purchaseSchema = z.object({
  subscriptionState: z.string(),
  acknowledgementState: z.string().optional(),
  linkedPurchaseToken: z.string().optional(),
  lineItems: z.array(z.object({ productId: z.string(), expiryTime: z.coerce.date().optional() })),
});

function getSubscriptionId(purchaseToken: string): string {
  return `playStore:${purchaseToken}`;
}

export function createPlayStoreVerifier({ origin, auth }: GoogleApi): PurchaseVerifier {
  const purchasesUrl = `${origin}/androidpublisher/v3/applications/${APPLICATION_ID}/purchases`;

  /** Google Play refunds a purchase that is not acknowledged within three days. */
  async function acknowledgePurchase(planId: PlanId, purchaseToken: string): Promise<void> {
    await auth.request({
      method: 'POST',
      url: `${purchasesUrl}/subscriptions/${planId}/tokens/${encodeURIComponent(purchaseToken)}:acknowledge`,
      data: {},
      timeout: STORE_TIMEOUT_MS,
    });
  }

  function parseSubscription(purchaseToken: string, body: unknown): Subscription | null {
    const { subscriptionState, acknowledgementState, linkedPurchaseToken, lineItems } =
      purchaseSchema.parse(body);
    // After a deferred change of plan there are two items, and only the current one has an expiry.
    const lineItem = maxBy(lineItems, ({ expiryTime }) => expiryTime?.getTime() ?? 0);
    const { data: planId } = planIdSchema.safeParse(lineItem?.productId);
    if (!planId) return null;

    const id = getSubscriptionId(purchaseToken);
    if (subscriptionState === 'SUBSCRIPTION_STATE_PENDING') return { id, status: 'pending' };

    // Google Play reports a subscription that was refunded and revoked as expired.
    const expiresAtMs = lineItem?.expiryTime?.getTime() ?? 0;
    const isEntitled = ENTITLED_STATES.includes(subscriptionState) && expiresAtMs > Date.now();
    if (!isEntitled) return { id, status: 'expired' };

    return {
      id,
      status: 'active',
      entitlement: { planId, expiresAtMs },
      replacedId: linkedPurchaseToken && getSubscriptionId(linkedPurchaseToken),
      acknowledgePurchase:
        acknowledgementState === 'ACKNOWLEDGEMENT_STATE_PENDING'
          ? () => acknowledgePurchase(planId, purchaseToken)
          : undefined,
    };
  }

  return {
    async getSubscription(purchaseToken) {
      const { status, data } = await auth.request<unknown>({
        url: `${purchasesUrl}/subscriptionsv2/tokens/${encodeURIComponent(purchaseToken)}`,
        timeout: STORE_TIMEOUT_MS,
        validateStatus: (httpStatus) =>
          [200, EXPIRED_TOKEN_HTTP_STATUS, ...UNKNOWN_TOKEN_HTTP_STATUSES].includes(httpStatus),
      });
      if (UNKNOWN_TOKEN_HTTP_STATUSES.includes(status)) return null;
      if (status === EXPIRED_TOKEN_HTTP_STATUS) {
        return { id: getSubscriptionId(purchaseToken), status: 'expired' };
      }
      return parseSubscription(purchaseToken, data);
    },
  };
}
