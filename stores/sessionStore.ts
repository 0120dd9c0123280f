import { Mutex } from 'async-mutex';
import { attemptAsync } from 'es-toolkit';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { AuthUser, Services } from '../services/types';
import { createStores, type Stores } from './createStores';
import { scheduleUserDocumentDeletion } from './preferencesStore';
import { createDeviceRecord } from './storage/deviceRecord';
import { deleteObsoleteProfile, endGuestSession } from './storage/guestTransfer';
import { createProfileStorage, deleteProfile, GUEST_PROFILE_ID } from './storage/profiles';

export interface SessionState {
  status: 'loading' | 'failed' | 'signedOut' | 'active';
  /** Null for the guest. */
  user: AuthUser | null;
  /** Null unless `status` is `active`. */
  stores: Stores | null;
  /** Changes whenever `stores` is replaced. */
  storesKey: string;
  /** Empty until `restoreSession` succeeds. */
  installId: string;
  /** Never rejects: a failure sets `status` to `failed`, and another call retries. */
  restoreSession: () => Promise<void>;
  continueAsGuest: () => Promise<void>;
  /** Rejects when sign-in is refused. */
  signInWithGoogle: () => Promise<'signedIn' | 'cancelled'>;
  signOut: () => Promise<void>;
  /** Leaves the profile active, but not onboarded. */
  deleteData: () => Promise<void>;
  /** Deletes nothing on the device unless the server succeeds. Ends signed out. */
  deleteAccount: () => Promise<void>;
}

function getProfileId(user: AuthUser | null): string {
  return user?.uid ?? GUEST_PROFILE_ID;
}

export function createSessionStore(services: Services): StoreApi<SessionState> {
  const { api, audioCache, auth, ids, notifications, recorder } = services;
  const device = createDeviceRecord(services);
  const mutex = new Mutex();

  return createStore<SessionState>((set, get) => {
    function deactivateSession(status: 'loading' | 'failed' | 'signedOut'): void {
      set({ status, user: null, stores: null, storesKey: status });
    }

    async function closeStores(): Promise<void> {
      await get().stores?.close();
    }

    async function openProfile(user: AuthUser | null): Promise<void> {
      await closeStores();
      try {
        const profileId = getProfileId(user);
        const { installId, obsoleteProfileId } = await device.read();
        if (obsoleteProfileId === profileId) await deleteObsoleteProfile(services);
        const stores = await createStores(services, profileId, installId);
        set({ status: 'active', user, stores, storesKey: ids.createUuid(), installId });
      } catch (error) {
        deactivateSession('failed');
        throw error;
      }
    }

    /** If the guest's transfer fails, the learner remains the guest and can sign in again. */
    async function openAccount(user: AuthUser): Promise<void> {
      const { isGuestActive } = await device.read();
      await closeStores();
      try {
        if (isGuestActive) await endGuestSession(services, user.uid);
      } catch (error) {
        await openProfile(null);
        await auth.signOut();
        throw error;
      }
      await openProfile(user);
    }

    /** The records go first, so that a file that cannot be deleted does not preserve them. */
    async function deleteLocalData(): Promise<void> {
      await closeStores();
      await deleteProfile(services, getProfileId(get().user));
      await Promise.all([
        deleteObsoleteProfile(services),
        recorder.deleteAllFiles(),
        audioCache.clear(),
        notifications.replaceReminders([]),
      ]);
    }

    async function restoreSession(): Promise<void> {
      await closeStores();
      deactivateSession('loading');
      // A file that cannot be deleted must not block the launch. The next launch retries.
      await attemptAsync(() => recorder.deleteAllFiles());
      try {
        const [{ installId, isGuestActive }, user] = await Promise.all([
          device.read(),
          auth.getCurrentUser(),
        ]);
        set({ installId });
        if (user) await openAccount(user);
        else if (isGuestActive) await openProfile(null);
        else deactivateSession('signedOut');
      } catch {
        deactivateSession('failed');
      }
    }

    async function continueAsGuest(): Promise<void> {
      await device.update({ isGuestActive: true });
      await openProfile(null);
    }

    async function signInWithGoogle(): Promise<'signedIn' | 'cancelled'> {
      const user = await auth.signInWithGoogle();
      if (!user) return 'cancelled';
      await mutex.runExclusive(() => openAccount(user));
      return 'signedIn';
    }

    async function signOut(): Promise<void> {
      await notifications.replaceReminders([]);
      if (get().user) await auth.signOut();
      else await device.update({ isGuestActive: false });
      await closeStores();
      deactivateSession('signedOut');
    }

    async function deleteData(): Promise<void> {
      const { user } = get();
      try {
        await deleteLocalData();
        if (user)
          await scheduleUserDocumentDeletion(services, createProfileStorage(services, user.uid));
      } finally {
        await openProfile(user);
      }
    }

    async function deleteAccount(): Promise<void> {
      await api.deleteAccount();
      try {
        await deleteLocalData();
      } finally {
        deactivateSession('signedOut');
        await auth.signOut();
      }
    }

    return {
      status: 'loading',
      user: null,
      stores: null,
      storesKey: 'loading',
      installId: '',
      restoreSession: () => mutex.runExclusive(restoreSession),
      continueAsGuest: () => mutex.runExclusive(continueAsGuest),
      signInWithGoogle,
      signOut: () => mutex.runExclusive(signOut),
      deleteData: () => mutex.runExclusive(deleteData),
      deleteAccount: () => mutex.runExclusive(deleteAccount),
    };
  });
}
