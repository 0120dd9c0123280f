import { LOG_PREFIX } from './eventLog';
import {
  createRecordStorage,
  listKeys,
  type RecordStorage,
  type StorageServices,
} from './recordStorage';

/** Every other profile id is a Firebase uid. */
export const GUEST_PROFILE_ID = 'guest';

function getPrefix(profileId: string): string {
  return `ttobak/profiles/${encodeURIComponent(profileId)}/`;
}

function listLogKeys(services: StorageServices, profileId: string): Promise<string[]> {
  return listKeys(services, getPrefix(profileId) + LOG_PREFIX);
}

export function createProfileStorage(services: StorageServices, profileId: string): RecordStorage {
  return createRecordStorage(services, getPrefix(profileId));
}

export async function hasProgress(services: StorageServices, profileId: string): Promise<boolean> {
  const logKeys = await listLogKeys(services, profileId);
  return logKeys.length > 0;
}

/** The log goes first, so that an interruption cannot leave a partial log to be replayed. */
export async function deleteProfile(services: StorageServices, profileId: string): Promise<void> {
  await services.storage.multiRemove(await listLogKeys(services, profileId));
  await services.storage.multiRemove(await listKeys(services, getPrefix(profileId)));
}

/** Deletes nothing until every key is copied, and can be repeated after an interruption. */
export async function transferGuestProfile(services: StorageServices, uid: string): Promise<void> {
  const { storage } = services;
  const guestPrefix = getPrefix(GUEST_PROFILE_ID);
  for (const key of await listKeys(services, guestPrefix)) {
    const value = await storage.getItem(key);
    if (value !== null)
      await storage.setItem(getPrefix(uid) + key.slice(guestPrefix.length), value);
  }
  await deleteProfile(services, GUEST_PROFILE_ID);
}
