import { deleteApp, getApp, initializeApp } from 'firebase-admin/app';
import { getFirestore } from 'firebase-admin/firestore';

/** Connects the Admin SDK to the emulators for the duration of the calling test file. */
export function setUpAdminApp() {
  beforeAll(() => {
    initializeApp();
  });
  afterAll(async () => {
    await getFirestore().terminate();
    await deleteApp(getApp());
  });
}

export async function readDocument(documentPath) {
  const snapshot = await getFirestore().doc(documentPath).get();
  return snapshot.data();
}

export async function deleteQuotaCounters() {
  await getFirestore().recursiveDelete(getFirestore().collection('quotaCounters'));
}
