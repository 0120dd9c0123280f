import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { createElement } from 'react';
import { Platform } from 'react-native';

import { createDevServices } from './services/createDevServices';
import { addBrowserStyles } from './shell/addBrowserStyles';
import { DevShell } from './shell/DevShell';

void preventAutoHideAsync();

const services = createDevServices();
if (Platform.OS === 'web') addBrowserStyles();

registerRootComponent(() => createElement(DevShell, { services }));
