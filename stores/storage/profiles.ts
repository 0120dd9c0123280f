import { LOG_PREFIX } from './eventLog';
import { logPageSchema } from './logPageSchema';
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

export function createProfileStorage(services: StorageServices, profileId: string): RecordStorage {
  return createRecordStorage(services, getPrefix(profileId));
}

/** True once a profile has an attempt or a game result. Onboarding alone is not progress. */
export async function hasProgress(services: StorageServices, profileId: string): Promise<boolean> {
  const storage = createProfileStorage(services, profileId);
  const names = await storage.listNames();
  // An unreadable page, or the backup of one, may hold progress.
  for (const pageName of names.filter((name) => name.includes(LOG_PREFIX))) {
    const entries = await storage.read(pageName, logPageSchema);
    if (!entries || entries.some(({ event }) => ['attempt', 'gamePlay'].includes(event.type))) {
      return true;
    }
  }
  return false;
}

/** The log goes first, so that an interruption cannot leave a partial log to be replayed. */
export async function deleteProfile(services: StorageServices, profileId: string): Promise<void> {
  await services.storage.multiRemove(await listKeys(services, getPrefix(profileId) + LOG_PREFIX));
  await services.storage.multiRemove(await listKeys(services, getPrefix(profileId)));
}

export async function copyProfile(
  services: StorageServices,
  sourceProfileId: string,
  targetProfileId: string,
): Promise<void> {
  const { storage } = services;
  const sourcePrefix = getPrefix(sourceProfileId);
  for (const sourceKey of await listKeys(services, sourcePrefix)) {
    const targetKey = getPrefix(targetProfileId) + sourceKey.slice(sourcePrefix.length);
    const value = await storage.getItem(sourceKey);
    if (value !== null) await storage.setItem(targetKey, value);
  }
}
