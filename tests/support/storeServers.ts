import { createPublicKey } from 'node:crypto';
import { once } from 'node:events';
import { createServer } from 'node:http';

import { jwtVerify } from 'jose';

import appConfig from '../../app.json';

export const BUNDLE_ID = appConfig.expo.ios.bundleIdentifier;
const PACKAGE_NAME = appConfig.expo.android.package;

export const APP_STORE_STATUSES = {
  ACTIVE: 1,
  EXPIRED: 2,
  BILLING_RETRY: 3,
  GRACE_PERIOD: 4,
  REVOKED: 5,
};

/** Set `failure` on the result to an HTTP status, or to `'hang'` to leave requests unanswered. */
async function startJsonServer(port, getResponse) {
  const handle = { failure: null, close };
  const server = createServer(async (request, response) => {
    if (handle.failure === 'hang') return;

    const { status, body } = handle.failure
      ? { status: handle.failure }
      : await getResponse(request);
    response.writeHead(status, { 'Content-Type': 'application/json' });
    response.end(JSON.stringify(body));
  });

  async function close() {
    server.close();
    server.closeAllConnections();
    await once(server, 'close');
  }

  await once(server.listen(port, '127.0.0.1'), 'listening');
  return handle;
}

function getBearerToken(request) {
  return request.headers.authorization?.replace('Bearer ', '');
}

function isAuthorizedByAppStore(request, { privateKey, keyId, issuerId }) {
  const options = { issuer: issuerId, audience: 'appstoreconnect-v1', maxTokenAge: '60m' };
  return jwtVerify(getBearerToken(request), createPublicKey(privateKey), options).then(
    ({ payload, protectedHeader }) => payload.bid === BUNDLE_ID && protectedHeader.kid === keyId,
    () => false,
  );
}

/**
 * Synthetic App Store Server API: Get All Subscription Statuses. `subscriptions` maps a transaction
 * id to `{ status, originalTransactionId, productId, expiresDate, gracePeriodExpiresDate? }`.
 */
export async function startAppStoreServer(port, credentials, signPayload) {
  const subscriptions = new Map();

  const server = await startJsonServer(port, async (request) => {
    if (!(await isAuthorizedByAppStore(request, credentials))) return { status: 401 };

    const transactionId = request.url.replace('/inApps/v1/subscriptions/', '');
    if (!subscriptions.has(transactionId)) {
      const body = { errorCode: 4040010, errorMessage: 'Transaction id not found.' };
      return { status: 404, body };
    }

    const { status, gracePeriodExpiresDate, ...transaction } = subscriptions.get(transactionId);
    const { originalTransactionId } = transaction;
    const lastTransaction = {
      status,
      originalTransactionId,
      signedTransactionInfo: signPayload({ ...transaction, bundleId: BUNDLE_ID }),
      signedRenewalInfo: signPayload({ originalTransactionId, gracePeriodExpiresDate }),
    };
    const data = [{ subscriptionGroupIdentifier: '1', lastTransactions: [lastTransaction] }];
    return { status: 200, body: { bundleId: BUNDLE_ID, data } };
  });
  return Object.assign(server, { subscriptions });
}

/**
 * Synthetic Google Play Developer API: `subscriptionsv2.get` and `subscriptions.acknowledge`.
 * `subscriptions` maps a purchase token to a `SubscriptionPurchaseV2` resource.
 */
export async function startPlayStoreServer(port, accessToken) {
  const subscriptions = new Map();
  const purchasesPath = `/androidpublisher/v3/applications/${PACKAGE_NAME}/purchases`;
  const routes = {
    GET: new RegExp(`^${purchasesPath}/subscriptionsv2/tokens/([^/]+)$`),
    POST: new RegExp(`^${purchasesPath}/subscriptions/\\w+/tokens/([^/]+):acknowledge$`),
  };
  const createError = (code, message) => ({ status: code, body: { error: { code, message } } });

  const server = await startJsonServer(port, (request) => {
    if (getBearerToken(request) !== accessToken) return createError(401, 'Invalid Credentials');

    const match = routes[request.method]?.exec(request.url);
    if (!match) return createError(404, 'Not Found');

    const subscription = subscriptions.get(decodeURIComponent(match[1]));
    if (!subscription) return createError(400, 'Invalid Value');
    if (request.method === 'GET') return { status: 200, body: subscription };

    subscription.acknowledgementState = 'ACKNOWLEDGEMENT_STATE_ACKNOWLEDGED';
    return { status: 204 };
  });
  return Object.assign(server, { subscriptions });
}
