import type { StoreApi } from 'zustand/vanilla';

import type { Services } from '../services/types';
import { createEntitlementStore, type EntitlementState } from './entitlementStore';
import { createPreferencesStore, type PreferencesState } from './preferencesStore';
import { createProgressStore, type ProgressState } from './progressStore';
import { requestDailySentences } from './requestDailySentences';
import { createProfileStorage, GUEST_PROFILE_ID } from './storage/profiles';

export interface Stores {
  preferences: StoreApi<PreferencesState>;
  progress: StoreApi<ProgressState>;
  entitlement: StoreApi<EntitlementState>;
  /** Finishes the queued writes and drops all later ones. The session store calls it. */
  close: () => Promise<void>;
}

/** Loads one profile from the device, without waiting on the network. */
export async function createStores(
  services: Services,
  profileId: string,
  installId: string,
): Promise<Stores> {
  const storage = createProfileStorage(services, profileId);
  const uid = profileId === GUEST_PROFILE_ID ? null : profileId;
  const preferences = await createPreferencesStore(services, storage, uid);
  const [progress, entitlement] = await Promise.all([
    createProgressStore(services, {
      storage,
      getNativeLang: () => preferences.getState().nativeLang,
      generateSentences: (criteria) => requestDailySentences(services, { ...criteria, installId }),
    }),
    createEntitlementStore(services, storage, uid),
  ]);
  return { preferences, progress, entitlement, close: storage.close };
}
