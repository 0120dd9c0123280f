import {
  assertFails,
  assertSucceeds,
  initializeTestEnvironment,
} from '@firebase/rules-unit-testing';
import { userDocumentSchema } from '@ttobak/api';
import { omit } from 'es-toolkit';
import { setLogLevel } from 'firebase/firestore';
import { getFirestore } from 'firebase-admin/firestore';

import { setUpAdminApp } from './admin';

const OWNER_UID = 'owner-uid';
const USER = { uiLang: 'en', nativeLang: 'vi', voice: 'female', theme: 'system' };
const ENTITLEMENT = { planId: 'ttobak_plus_yearly', expiresAtMs: 4_000_000_000_000 };

const COLLECTIONS = [
  { name: 'users', data: USER, ownerOperations: ['get', 'create', 'update', 'delete'] },
  { name: 'entitlements', data: ENTITLEMENT, ownerOperations: ['get'] },
  { name: 'purchaseBindings', data: { uid: OWNER_UID }, ownerOperations: [] },
  { name: 'quotaCounters', data: { count: 0 }, ownerOperations: [] },
  { name: 'roles', data: { role: 'admin' }, ownerOperations: [] },
  { name: `users/${OWNER_UID}/entitlements`, data: ENTITLEMENT, ownerOperations: [] },
];

const OPERATIONS = {
  get: (collection) => collection.doc(OWNER_UID).get(),
  list: (collection) => collection.get(),
  create: (collection, data) => collection.doc(OWNER_UID).set(data),
  update: (collection, data) => collection.doc(OWNER_UID).update(data),
  delete: (collection) => collection.doc(OWNER_UID).delete(),
};

let environment;
let databases;

setUpAdminApp();
beforeAll(async () => {
  // The SDK logs a warning for each denied write.
  setLogLevel('silent');
  environment = await initializeTestEnvironment({ projectId: process.env.GCLOUD_PROJECT });
  databases = {
    owner: environment.authenticatedContext(OWNER_UID).firestore(),
    otherUser: environment.authenticatedContext('other-uid').firestore(),
    signedOut: environment.unauthenticatedContext().firestore(),
  };
});
afterAll(() => environment.cleanup());

/** The Admin SDK bypasses the rules. */
function getAdminDocument(collectionName) {
  return getFirestore().collection(collectionName).doc(OWNER_UID);
}

describe.each(COLLECTIONS)('$name', ({ name, data, ownerOperations }) => {
  describe.each(Object.entries(OPERATIONS))('%s', (operation, runOperation) => {
    const isOwnerAllowed = ownerOperations.includes(operation);
    const assertOwnerOutcome = isOwnerAllowed ? assertSucceeds : assertFails;

    beforeEach(async () => {
      if (operation === 'create') await getAdminDocument(name).delete();
      else await getAdminDocument(name).set(data);
    });

    test(`is ${isOwnerAllowed ? 'allowed' : 'denied'} for the owner`, async () => {
      await assertOwnerOutcome(runOperation(databases.owner.collection(name), data));
    });

    test('is denied for another user', async () => {
      await assertFails(runOperation(databases.otherUser.collection(name), data));
    });

    test('is denied when signed out', async () => {
      await assertFails(runOperation(databases.signedOut.collection(name), data));
    });
  });
});

describe('fields of users/{uid}', () => {
  const getOwnDocument = () => databases.owner.collection('users').doc(OWNER_UID);
  const validFields = Object.entries(userDocumentSchema.shape).flatMap(([field, { options }]) =>
    options.map((value) => ({ [field]: value })),
  );
  const invalidFields = [
    ['a self-granted plan', { planId: 'ttobak_plus_yearly' }],
    ['a self-granted role', { role: 'admin' }],
    ['an unknown value', { uiLang: 'fr' }],
    ['a number', { voice: 1 }],
    ['a map', { theme: { role: 'admin' } }],
    ['a null', { nativeLang: null }],
    ['an oversized string', { theme: 'a'.repeat(10_000) }],
  ];

  beforeEach(() => getAdminDocument('users').delete());

  test.each(validFields)('accepts %j, like the schema', async (fields) => {
    await assertSucceeds(getOwnDocument().set({ ...USER, ...fields }));
  });

  test.each(invalidFields)('rejects %s on create', async (_description, fields) => {
    await assertFails(getOwnDocument().set({ ...USER, ...fields }));
  });

  test.each(invalidFields)('rejects %s on update', async (_description, fields) => {
    await getAdminDocument('users').set(USER);

    await assertFails(getOwnDocument().update(fields));
  });

  test.each(Object.keys(USER))('rejects a document without %s', async (field) => {
    await assertFails(getOwnDocument().set(omit(USER, [field])));
  });
});
