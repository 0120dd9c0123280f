import { createContext } from 'react';
import { type StoreApi, useStore } from 'zustand';

import type { Stores } from '../stores/createStores';
import type { EntitlementState } from '../stores/entitlementStore';
import type { PreferencesState } from '../stores/preferencesStore';
import type { ProgressState } from '../stores/progressStore';
import type { SessionState } from '../stores/sessionStore';
import { useRequiredContext } from './useRequiredContext';

export const SessionContext = createContext<StoreApi<SessionState> | null>(null);

/** Provided only while a profile is active. */
export const StoresContext = createContext<Stores | null>(null);

function useStores(): Stores {
  return useRequiredContext(StoresContext, 'StoresContext');
}

export function useSession<Value>(selector: (state: SessionState) => Value): Value {
  return useStore(useRequiredContext(SessionContext, 'SessionContext'), selector);
}

export function usePreferences<Value>(selector: (state: PreferencesState) => Value): Value {
  return useStore(useStores().preferences, selector);
}

export function useProgress<Value>(selector: (state: ProgressState) => Value): Value {
  return useStore(useStores().progress, selector);
}

export function useEntitlement<Value>(selector: (state: EntitlementState) => Value): Value {
  return useStore(useStores().entitlement, selector);
}
