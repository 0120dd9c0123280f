import { z } from 'zod';

import { createRecordStorage, type StorageServices } from './recordStorage';

const RECORD_NAME = 'device';

const deviceStateSchema = z.object({
  installId: z.uuid(),
  isGuestActive: z.boolean(),
  /** The profile that holds the invalid copy of a guest transfer, and must not be opened. */
  obsoleteProfileId: z.string().nullable(),
});
type DeviceState = z.infer<typeof deviceStateSchema>;

/** The state that belongs to the installation, and to no profile. */
export interface DeviceRecord {
  /** Creates the record on first use. */
  read: () => Promise<DeviceState>;
  update: (changes: Partial<DeviceState>) => Promise<void>;
}

export function createDeviceRecord(services: StorageServices): DeviceRecord {
  const storage = createRecordStorage(services, 'ttobak/');

  async function readState(): Promise<DeviceState> {
    const storedState = await storage.read(RECORD_NAME, deviceStateSchema);
    if (storedState) return storedState;
    const state = {
      installId: services.ids.createUuid(),
      isGuestActive: false,
      obsoleteProfileId: null,
    };
    await storage.write(RECORD_NAME, state);
    return state;
  }

  return {
    read: readState,
    update: async (changes) => storage.write(RECORD_NAME, { ...(await readState()), ...changes }),
  };
}
