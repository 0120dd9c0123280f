import AsyncStorage from '@react-native-async-storage/async-storage';
import { registerRootComponent } from 'expo';
import { getReactNativePersistence } from 'firebase/auth';
import { createElement } from 'react';

import { App } from './app/App';
import { readConfig } from './services/config';
import { createServices } from './services/createServices';
import { initializeFirebase } from './services/firebase/firebase';
import { requestGoogleIdToken } from './services/googleSignIn';

const config = readConfig();
const firebase = initializeFirebase(config.firebase, getReactNativePersistence(AsyncStorage));
const services = createServices(firebase, () => requestGoogleIdToken(config.googleClientIds));

registerRootComponent(() => createElement(App, { services }));
