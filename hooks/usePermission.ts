import { useEffect, useState } from 'react';

import type { PermissionName, PermissionStatus } from '../services/types';
import { useIsAppActive, useServices } from './useServices';

export interface Permission {
  /** Null until the first check completes. */
  status: PermissionStatus | null;
  requestPermission: () => Promise<PermissionStatus>;
  openSettings: () => Promise<void>;
}

/** Checks again whenever the app returns to the foreground, for example from Settings. */
export function usePermission(name: PermissionName): Permission {
  const { permissions } = useServices();
  const isAppActive = useIsAppActive();
  const [status, setStatus] = useState<PermissionStatus | null>(null);

  useEffect(() => {
    if (isAppActive) void permissions.getStatus(name).then(setStatus);
  }, [isAppActive, name, permissions]);

  async function requestPermission(): Promise<PermissionStatus> {
    const newStatus = await permissions.request(name);
    setStatus(newStatus);
    return newStatus;
  }

  return { status, requestPermission, openSettings: permissions.openSettings };
}
