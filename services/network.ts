import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network';
import { createStore } from 'zustand/vanilla';

import type { Services } from './types';

export function createNetwork(appState: Services['appState']): Services['network'] {
  const store = createStore(() => ({ isOnline: true }));

  // `isInternetReachable` is ignored: Android reports false wherever its own probe is blocked.
  function updateState({ isConnected }: NetworkState): void {
    const isOnline = isConnected !== false;
    if (isOnline !== store.getState().isOnline) store.setState({ isOnline });
  }

  function refreshState(): void {
    getNetworkStateAsync().then(updateState, (error: unknown) => {
      console.warn('Failed to read the network state', error);
    });
  }

  refreshState();
  addNetworkStateListener(updateState);
  appState.subscribe(({ isActive }) => {
    if (isActive) refreshState();
  });
  return store;
}
