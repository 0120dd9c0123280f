import AsyncStorage from '@react-native-async-storage/async-storage';
import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { getReactNativePersistence } from 'firebase/auth';
import { createElement } from 'react';

import { App } from './app/App';
import { readConfig } from './services/config';
import { createServices } from './services/createServices';
import { initializeFirebase } from './services/firebase/firebase';
import { requestGoogleIdToken } from './services/googleSignIn';

// `App` hides the splash screen once the fonts and the profile have loaded.
void preventAutoHideAsync();

const config = readConfig();
const firebase = initializeFirebase(config.firebase, getReactNativePersistence(AsyncStorage));
const services = createServices(firebase, () => requestGoogleIdToken(config.googleClientIds));

registerRootComponent(() => createElement(App, { services }));
