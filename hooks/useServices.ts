import { createContext, useSyncExternalStore } from 'react';

import type { Services } from '../services/types';
import { useRequiredContext } from './useRequiredContext';

export const ServicesContext = createContext<Services | null>(null);

export function useServices(): Services {
  return useRequiredContext(ServicesContext, 'ServicesContext');
}

export function useIsOnline(): boolean {
  const { network } = useServices();
  return useSyncExternalStore(network.subscribe, () => network.getState().isOnline);
}

export function useIsAppActive(): boolean {
  const { appState } = useServices();
  return useSyncExternalStore(appState.subscribe, () => appState.getState().isActive);
}
