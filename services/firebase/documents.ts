import { CALL_TIMEOUT_MS, entitlementSchema, userDocumentSchema } from '@ttobak/api';
import { withTimeout } from 'es-toolkit';
import { deleteDoc, doc, getDoc, setDoc, type DocumentReference } from 'firebase/firestore/lite';
import type { ZodType } from 'zod';

import type { Services, UserDocuments } from '../types';
import type { Firebase } from './firebase';

export function createEntitlements({ getFirestore }: Firebase): Services['entitlements'] {
  return {
    get: (uid) => readDocument(doc(getFirestore(), 'entitlements', uid), entitlementSchema),
  };
}

export function createUserDocuments({ getFirestore }: Firebase): UserDocuments {
  function getReference(uid: string): DocumentReference {
    return doc(getFirestore(), 'users', uid);
  }

  return {
    get: (uid) => readDocument(getReference(uid), userDocumentSchema),
    set: (uid, document) => withTimeout(() => setDoc(getReference(uid), document), CALL_TIMEOUT_MS),
    delete: (uid) => withTimeout(() => deleteDoc(getReference(uid)), CALL_TIMEOUT_MS),
  };
}

async function readDocument<Data>(
  reference: DocumentReference,
  schema: ZodType<Data>,
): Promise<Data | null> {
  const snapshot = await withTimeout(() => getDoc(reference), CALL_TIMEOUT_MS);
  return snapshot.exists() ? schema.parse(snapshot.data()) : null;
}
