import { AppState } from 'react-native';
import { createStore } from 'zustand/vanilla';

import type { Services } from './types';

export function createAppState(): Services['appState'] {
  // During launch, iOS can still report `inactive` or `unknown`.
  const store = createStore(() => ({ isActive: AppState.currentState !== 'background' }));

  AppState.addEventListener('change', (status) => {
    const isActive = status === 'active';
    if (isActive !== store.getState().isActive) store.setState({ isActive });
  });
  return store;
}
