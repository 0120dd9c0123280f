import { createContext, useEffect } from 'react';
import { createStore, type StoreApi, useStore } from 'zustand';

import type { PermissionName, PermissionStatus } from '../services/types';
import { useRequiredContext } from './useRequiredContext';
import { useIsAppActive, useServices } from './useServices';

/** The last known statuses, shared so that all screens agree and a new screen starts with them. */
type PermissionStore = StoreApi<Partial<Record<PermissionName, PermissionStatus>>>;

export const PermissionContext = createContext<PermissionStore | null>(null);

export function createPermissionStore(): PermissionStore {
  return createStore(() => ({}));
}

export interface Permission {
  /** Null until the first check completes. */
  status: PermissionStatus | null;
  requestPermission: () => Promise<PermissionStatus>;
  openSettings: () => Promise<void>;
}

/** Checks on mount and whenever the app returns to the foreground, for example from Settings. */
export function usePermission(name: PermissionName): Permission {
  const { permissions } = useServices();
  const isAppActive = useIsAppActive();
  const store = useRequiredContext(PermissionContext, 'PermissionContext');
  const status = useStore(store, (statuses) => statuses[name] ?? null);

  useEffect(() => {
    if (!isAppActive) return;
    void permissions.getStatus(name).then((newStatus) => store.setState({ [name]: newStatus }));
  }, [isAppActive, name, permissions, store]);

  async function requestPermission(): Promise<PermissionStatus> {
    const newStatus = await permissions.request(name);
    store.setState({ [name]: newStatus });
    return newStatus;
  }

  return { status, requestPermission, openSettings: permissions.openSettings };
}
