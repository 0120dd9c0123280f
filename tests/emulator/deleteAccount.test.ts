import { randomUUID } from 'node:crypto';

import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';

import { readDocument, setUpAdminApp } from './admin';
import { callFunction, createUser, getStatus } from './client';

setUpAdminApp();

async function createSubscriber() {
  const user = await createUser();
  const purchase = { store: 'playStore', purchaseToken: `fake:ttobak_plus_yearly:${randomUUID()}` };
  const response = await callFunction('verifyPurchase', purchase, user);
  expect(response).toEqual({ result: { status: 'active' } });
  await getFirestore().doc(`users/${user.uid}`).set({ theme: 'navy' });
  return { ...user, purchase };
}

test('requires a signed-in user', async () => {
  expect(getStatus(await callFunction('deleteAccount', null))).toBe('UNAUTHENTICATED');
});

describe('after a subscriber deletes their account', () => {
  let subscriber;
  let otherSubscriber;

  beforeEach(async () => {
    subscriber = await createSubscriber();
    otherSubscriber = await createSubscriber();
    await callFunction('deleteAccount', null, subscriber);
  });

  test('the Firebase user is deleted', async () => {
    await expect(getAuth().getUser(subscriber.uid)).rejects.toMatchObject({
      code: 'auth/user-not-found',
    });
  });

  test.each(['users', 'entitlements'])('their %s document is deleted', async (collection) => {
    expect(await readDocument(`${collection}/${subscriber.uid}`)).toBeUndefined();
  });

  test.each(['users', 'entitlements'])("another user's %s document remains", async (collection) => {
    expect(await readDocument(`${collection}/${otherSubscriber.uid}`)).toBeDefined();
  });

  test('a new account can claim the purchase', async () => {
    const response = await callFunction('verifyPurchase', subscriber.purchase, await createUser());

    expect(response).toEqual({ result: { status: 'active' } });
  });

  test('their unexpired ID token cannot bind the purchase again', async () => {
    const response = await callFunction('verifyPurchase', subscriber.purchase, subscriber);

    expect(getStatus(response)).toBe('UNAUTHENTICATED');
  });

  test('a repeated call succeeds', async () => {
    expect(getStatus(await callFunction('deleteAccount', null, subscriber))).toBe('OK');
  });
});
