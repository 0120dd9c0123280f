import AsyncStorage from '@react-native-async-storage/async-storage';
import { once } from 'es-toolkit';
import Constants from 'expo-constants';
import {
  browserLocalPersistence,
  connectAuthEmulator,
  getReactNativePersistence,
} from 'firebase/auth';
import { connectFirestoreEmulator } from 'firebase/firestore/lite';
import { connectFunctionsEmulator } from 'firebase/functions';
import { Platform } from 'react-native';

import { initializeFirebase, type Firebase } from '../../services/firebase/firebase';

const FIREBASE_OPTIONS = { projectId: 'demo-ttobak', apiKey: 'demo-api-key' };
const AUTH_PORT = Number(process.env.EXPO_PUBLIC_AUTH_EMULATOR_PORT ?? 9099);
const FUNCTIONS_PORT = Number(process.env.EXPO_PUBLIC_FUNCTIONS_EMULATOR_PORT ?? 5001);
const FIRESTORE_PORT = Number(process.env.EXPO_PUBLIC_FIRESTORE_EMULATOR_PORT ?? 8080);

export function connectToEmulators(): Firebase {
  const hostname = getMetroHostname();
  const firebase = initializeFirebase(
    FIREBASE_OPTIONS,
    Platform.OS === 'web' ? browserLocalPersistence : getReactNativePersistence(AsyncStorage),
  );

  connectAuthEmulator(firebase.auth, `http://${hostname}:${AUTH_PORT}`, { disableWarnings: true });
  connectFunctionsEmulator(firebase.functions, hostname, FUNCTIONS_PORT);
  return {
    ...firebase,
    getFirestore: once(() => {
      const firestore = firebase.getFirestore();
      connectFirestoreEmulator(firestore, hostname, FIRESTORE_PORT);
      return firestore;
    }),
  };
}

/** The emulators run on the computer that serves the bundle. */
function getMetroHostname(): string {
  if (Platform.OS === 'web') return window.location.hostname;

  const hostUri = Constants.expoConfig?.hostUri;
  if (!hostUri) throw new Error('expoConfig.hostUri is missing: start with `npm run dev:phone`');
  return new URL(`http://${hostUri}`).hostname;
}
