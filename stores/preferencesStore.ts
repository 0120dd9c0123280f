import { userDocumentSchema } from '@ttobak/api';
import { Mutex } from 'async-mutex';
import { attemptAsync } from 'es-toolkit';
import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';

import {
  createDefaultPreferences,
  type Preferences,
  preferencesSchema,
} from '../domain/preferences';
import type { Services } from '../services/types';
import type { RecordStorage } from './storage/recordStorage';

const RECORD_NAME = 'preferences';

const recordSchema = z.object({
  preferences: preferencesSchema,
  /** The operation on `users/{uid}` that has not succeeded yet. */
  pendingSync: z.enum(['download', 'upload', 'delete']).nullable(),
});
type PreferencesRecord = z.infer<typeof recordSchema>;
type PendingSync = PreferencesRecord['pendingSync'];

export interface PreferencesState extends Preferences {
  /** Applies `changes` at once. If the write fails, reverts them and rejects. */
  updatePreferences: (changes: Partial<Preferences>) => Promise<void>;
}

function createDefaultRecord({ locale }: Services, pendingSync: PendingSync): PreferencesRecord {
  return { preferences: createDefaultPreferences(locale.getLanguageTags()), pendingSync };
}

/** Makes the next preferences store on `storage` delete `users/{uid}`, as soon as it is online. */
export function scheduleUserDocumentDeletion(
  services: Services,
  storage: RecordStorage,
): Promise<void> {
  return storage.write(RECORD_NAME, createDefaultRecord(services, 'delete'));
}

/** `uid` is null for the guest, whose preferences never leave the device. */
export async function createPreferencesStore(
  services: Services,
  storage: RecordStorage,
  uid: string | null,
): Promise<StoreApi<PreferencesState>> {
  const { userDocuments } = services;
  const syncMutex = new Mutex();
  let record =
    (await storage.read(RECORD_NAME, recordSchema)) ?? createDefaultRecord(services, 'download');
  let unsavedUpdateCount = 0;

  async function saveChanges(
    changes: Partial<Preferences> | null,
    pendingSync: PendingSync,
  ): Promise<void> {
    const preferences = preferencesSchema.parse({ ...record.preferences, ...changes });
    const updated = { preferences, pendingSync };
    await storage.write(RECORD_NAME, updated);
    record = updated;
  }

  function publishSavedPreferences(): void {
    if (unsavedUpdateCount === 0) store.setState(record.preferences);
  }

  /** Resolves with the downloaded preferences, if there are any. */
  async function sendPendingRequest(ownerUid: string): Promise<Partial<Preferences> | null> {
    const { pendingSync, preferences } = record;
    if (pendingSync === 'download') return userDocuments.get(ownerUid);
    if (pendingSync === 'delete') await userDocuments.delete(ownerUid);
    else await userDocuments.set(ownerUid, userDocumentSchema.parse(preferences));
    return null;
  }

  async function syncUserDocument(): Promise<void> {
    if (uid === null || record.pendingSync === null || storage.isClosed()) return;
    const sentRecord = record;
    const downloaded = await sendPendingRequest(uid);
    await storage.runExclusive(async () => {
      // A change made in the meantime takes precedence, and has its own upload.
      if (record !== sentRecord) return;
      await saveChanges(downloaded, null);
      publishSavedPreferences();
    });
  }

  /** After a failure, `pendingSync` stays set for the next launch or change. */
  function syncInBackground(): void {
    void attemptAsync(() => syncMutex.runExclusive(syncUserDocument));
  }

  const store = createStore<PreferencesState>((set) => ({
    ...record.preferences,

    updatePreferences: async (changes) => {
      set(changes);
      unsavedUpdateCount += 1;
      try {
        await storage.runExclusive(() => saveChanges(changes, 'upload'));
      } finally {
        unsavedUpdateCount -= 1;
        publishSavedPreferences();
      }
      syncInBackground();
    },
  }));

  syncInBackground();
  return store;
}
