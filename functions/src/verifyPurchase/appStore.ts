import { planIdSchema } from '@ttobak/api';
import { decodeJwt, importPKCS8, SignJWT } from 'jose';
import { z } from 'zod';

import {
  type SignatureConfig,
  type VerifiedTransaction,
  verifySignedTransaction,
} from './signedTransaction';
import {
  APPLICATION_ID,
  type PurchaseVerifier,
  STORE_TIMEOUT_MS,
  type Subscription,
} from './types';

interface AppStoreConfig extends SignatureConfig {
  productionOrigin: string;
  sandboxOrigin: string;
  /** The In-App Purchase key from App Store Connect, as PKCS #8 PEM. */
  privateKey: string;
  keyId: string;
  issuerId: string;
}

/** https://developer.apple.com/documentation/appstoreserverapi/status */
const STATUS = { active: 1, billingGracePeriod: 4, revoked: 5 };

const lastTransactionSchema = z.object({
  status: z.number(),
  originalTransactionId: z.string(),
  signedTransactionInfo: z.string(),
  signedRenewalInfo: z.string(),
});
const statusResponseSchema = z.object({
  data: z.array(z.object({ lastTransactions: z.array(lastTransactionSchema) })),
});
const transactionInfoSchema = z.object({ productId: z.string(), expiresDate: z.number() });
const gracePeriodSchema = z.object({ gracePeriodExpiresDate: z.number() });

async function createBearerToken({ privateKey, keyId, issuerId }: AppStoreConfig): Promise<string> {
  return new SignJWT({ bid: APPLICATION_ID })
    .setProtectedHeader({ alg: 'ES256', kid: keyId, typ: 'JWT' })
    .setIssuer(issuerId)
    .setAudience('appstoreconnect-v1')
    .setIssuedAt()
    .setExpirationTime('5m')
    .sign(await importPKCS8(privateKey, 'ES256'));
}

/**
 * Apple's `AppStoreServerAPIClient` has neither a timeout nor a configurable origin.
 * https://developer.apple.com/documentation/appstoreserverapi/get_all_subscription_statuses
 */
async function fetchStatuses(
  config: AppStoreConfig,
  { transactionId, isSandbox }: VerifiedTransaction,
): Promise<Response> {
  const origin = isSandbox ? config.sandboxOrigin : config.productionOrigin;
  return fetch(`${origin}/inApps/v1/subscriptions/${transactionId}`, {
    headers: { Authorization: `Bearer ${await createBearerToken(config)}` },
    signal: AbortSignal.timeout(STORE_TIMEOUT_MS),
  });
}

/** The signed fields come from Apple over TLS, never from the caller, so they are only decoded. */
function parseSubscription(item: z.infer<typeof lastTransactionSchema>): Subscription | null {
  const transaction = transactionInfoSchema.parse(decodeJwt(item.signedTransactionInfo));
  const { data: planId } = planIdSchema.safeParse(transaction.productId);
  if (!planId) return null;

  const id = `appStore:${item.originalTransactionId}`;
  switch (item.status) {
    case STATUS.active:
      return {
        id,
        status: 'active',
        entitlement: { planId, expiresAtMs: transaction.expiresDate },
      };
    case STATUS.billingGracePeriod: {
      const { gracePeriodExpiresDate } = gracePeriodSchema.parse(decodeJwt(item.signedRenewalInfo));
      return { id, status: 'active', entitlement: { planId, expiresAtMs: gracePeriodExpiresDate } };
    }
    case STATUS.revoked:
      return { id, status: 'refunded' };
    default:
      return { id, status: 'expired' };
  }
}

export function createAppStoreVerifier(getConfig: () => AppStoreConfig): PurchaseVerifier {
  return {
    async getSubscription(signedTransaction) {
      const config = getConfig();
      const transaction = await verifySignedTransaction(signedTransaction, config);
      if (!transaction) return null;

      const response = await fetchStatuses(config, transaction);
      if ([400, 404].includes(response.status)) return null;
      if (!response.ok) throw new Error(`Unexpected HTTP status ${response.status}`);

      // Both plans are in one subscription group, in which one subscription is active at a time.
      const subscriptions = statusResponseSchema
        .parse(await response.json())
        .data.flatMap(({ lastTransactions }) => lastTransactions.map(parseSubscription))
        .filter((subscription) => subscription !== null);
      return subscriptions.find(({ status }) => status === 'active') ?? subscriptions.at(0) ?? null;
    },
  };
}
