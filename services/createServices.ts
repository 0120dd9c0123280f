import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import { getLocales } from 'expo-localization';

import { getStoreBillingModule } from '../modules/store-billing';
import { createAppState } from './appState';
import { createAudioCache } from './audio/audioCache';
import { createAudioSession } from './audio/audioSession';
import { createMicrophone } from './audio/microphone';
import { createPlayer } from './audio/player';
import { createRecorder } from './audio/recorder';
import { createBilling } from './billing';
import { createClock } from './clock';
import { createApiClient } from './firebase/apiClient';
import { createAuth, type RequestGoogleIdToken } from './firebase/auth';
import { createEntitlements, createUserDocuments } from './firebase/documents';
import type { Firebase } from './firebase/firebase';
import { createHaptics } from './haptics';
import { createNetwork } from './network';
import { createNotifications } from './notifications';
import { createPermissions } from './permissions';
import { shareViewAsImage } from './sharing';
import type { Services } from './types';

/** Call once per process: the adapters subscribe to system events and never unsubscribe. */
export function createServices(
  firebase: Firebase,
  requestGoogleIdToken: RequestGoogleIdToken,
): Services {
  const appState = createAppState();
  const audioSession = createAudioSession();
  const recorder = createRecorder(createMicrophone(audioSession));

  return {
    auth: createAuth(firebase.auth, requestGoogleIdToken, AsyncStorage),
    api: createApiClient(firebase.functions),
    recorder,
    player: createPlayer(audioSession, appState),
    audioCache: createAudioCache(),
    storage: AsyncStorage,
    permissions: createPermissions(),
    network: createNetwork(appState),
    appState,
    clock: createClock(() => new Date()),
    ids: { createUuid: randomUUID },
    billing: createBilling(getStoreBillingModule()),
    entitlements: createEntitlements(firebase),
    userDocuments: createUserDocuments(firebase),
    notifications: createNotifications(),
    sharing: { shareViewAsImage },
    haptics: createHaptics(recorder.isRecording),
    locale: { getLanguageTags: () => getLocales().map(({ languageTag }) => languageTag) },
  };
}
