import { FUNCTIONS_REGION } from '@ttobak/api';
import { initializeApp, type FirebaseOptions } from 'firebase/app';
import { initializeAuth, type Auth, type Persistence } from 'firebase/auth';
import { getFirestore, type Firestore } from 'firebase/firestore/lite';
import { getFunctions, type Functions } from 'firebase/functions';

export interface Firebase {
  auth: Auth;
  functions: Functions;
  /** A function, so that Metro's inline requires evaluate Firestore on first use, not at launch. */
  getFirestore: () => Firestore;
}

export function initializeFirebase(options: FirebaseOptions, persistence: Persistence): Firebase {
  const app = initializeApp(options);
  return {
    auth: initializeAuth(app, { persistence }),
    functions: getFunctions(app, FUNCTIONS_REGION),
    getFirestore: () => getFirestore(app),
  };
}
