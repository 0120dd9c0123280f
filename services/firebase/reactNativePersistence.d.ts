import type { Persistence, ReactNativeAsyncStorage } from 'firebase/auth';

// Firebase exports this function from its React Native build, but omits it from the typings.
declare module 'firebase/auth' {
  export function getReactNativePersistence(storage: ReactNativeAsyncStorage): Persistence;
}
