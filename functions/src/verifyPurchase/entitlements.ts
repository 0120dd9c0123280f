import { createHash } from 'node:crypto';

import { entitlementSchema } from '@ttobak/api';
import { maxBy } from 'es-toolkit';
import {
  type DocumentReference,
  getFirestore,
  type Query,
  type Transaction,
} from 'firebase-admin/firestore';
import { HttpsError } from 'firebase-functions/https';
import { z } from 'zod';

import type { Subscription } from './types';

const BINDINGS_COLLECTION = 'purchaseBindings';

/** Binds one subscription to one account. `entitlements/{uid}` is derived from these documents. */
const bindingSchema = z.object({ uid: z.string(), entitlement: entitlementSchema });

function getEntitlementReference(uid: string): DocumentReference {
  return getFirestore().collection('entitlements').doc(uid);
}

/** The id is hashed because a purchase token can exceed the length limit of a document id. */
function getBindingReference(subscriptionId: string): DocumentReference {
  const documentId = createHash('sha256').update(subscriptionId).digest('hex');
  return getFirestore().collection(BINDINGS_COLLECTION).doc(documentId);
}

function queryBindings(uid: string): Query {
  return getFirestore().collection(BINDINGS_COLLECTION).where('uid', '==', uid);
}

async function getOwnerUid(
  transaction: Transaction,
  subscriptionId: string,
): Promise<string | null> {
  const snapshot = await transaction.get(getBindingReference(subscriptionId));
  return snapshot.exists ? bindingSchema.parse(snapshot.data()).uid : null;
}

/** An account can hold a subscription in each store. Its entitlement is the last to expire. */
async function writeSubscription(
  transaction: Transaction,
  uid: string,
  subscription: Subscription,
): Promise<void> {
  const bindingReference = getBindingReference(subscription.id);
  const bindings = await transaction.get(queryBindings(uid));
  const entitlements = bindings.docs
    .filter(({ id }) => id !== bindingReference.id)
    .map((binding) => bindingSchema.parse(binding.data()).entitlement);

  if (subscription.status === 'active') {
    entitlements.push(subscription.entitlement);
    transaction.set(bindingReference, { uid, entitlement: subscription.entitlement });
  } else {
    transaction.delete(bindingReference);
  }

  const latestEntitlement = maxBy(entitlements, ({ expiresAtMs }) => expiresAtMs);
  if (latestEntitlement) transaction.set(getEntitlementReference(uid), latestEntitlement);
  else transaction.delete(getEntitlementReference(uid));
}

/** Rejects with `already-exists` when `subscription` is bound to an account other than `uid`. */
export async function saveSubscription(uid: string, subscription: Subscription): Promise<void> {
  await getFirestore().runTransaction(async (transaction) => {
    const ownerUid = await getOwnerUid(transaction, subscription.id);
    if (ownerUid !== null && ownerUid !== uid) {
      throw new HttpsError('already-exists', 'purchaseToken: bound to another account.');
    }
    await writeSubscription(transaction, uid, subscription);
  });
}

/** Ends a subscription for whichever account it is bound to. */
export async function revokeSubscription(id: string): Promise<void> {
  await getFirestore().runTransaction(async (transaction) => {
    const ownerUid = await getOwnerUid(transaction, id);
    if (ownerUid === null) return;
    await writeSubscription(transaction, ownerUid, { id, status: 'expired' });
  });
}

/** Deletes the entitlement of `uid` and lets other accounts claim its subscriptions. */
export async function releaseSubscriptions(uid: string): Promise<void> {
  await getFirestore().runTransaction(async (transaction) => {
    const bindings = await transaction.get(queryBindings(uid));
    for (const binding of bindings.docs) transaction.delete(binding.ref);
    transaction.delete(getEntitlementReference(uid));
  });
}

export async function hasActiveEntitlement(uid: string): Promise<boolean> {
  const snapshot = await getEntitlementReference(uid).get();
  return snapshot.exists && entitlementSchema.parse(snapshot.data()).expiresAtMs > Date.now();
}
