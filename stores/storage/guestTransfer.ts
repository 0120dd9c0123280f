import { attemptAsync } from 'es-toolkit';

import { createDeviceRecord } from './deviceRecord';
import { copyProfile, deleteProfile, GUEST_PROFILE_ID, hasProgress } from './profiles';
import type { StorageServices } from './recordStorage';

/** Deletes the copy of the guest's keys that an interrupted transfer left behind. */
export async function deleteObsoleteProfile(services: StorageServices): Promise<void> {
  const device = createDeviceRecord(services);
  const { obsoleteProfileId } = await device.read();
  if (obsoleteProfileId === null) return;
  await deleteProfile(services, obsoleteProfileId);
  await device.update({ obsoleteProfileId: null });
}

/**
 * Transfers the guest's profile to `uid`, unless that account has its own progress. When this
 * rejects, the guest session is still active and its profile is whole.
 */
export async function endGuestSession(services: StorageServices, uid: string): Promise<void> {
  const device = createDeviceRecord(services);
  await deleteObsoleteProfile(services);
  if (await hasProgress(services, uid)) return device.update({ isGuestActive: false });

  await device.update({ obsoleteProfileId: uid });
  await deleteProfile(services, uid);
  await copyProfile(services, GUEST_PROFILE_ID, uid);
  // This one write commits the transfer, so exactly one of the two copies is valid at any time.
  await device.update({ isGuestActive: false, obsoleteProfileId: GUEST_PROFILE_ID });
  // After a failure, the deletion is repeated before the guest profile is opened.
  await attemptAsync(() => deleteObsoleteProfile(services));
}
