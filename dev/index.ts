import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { createDevServices } from './services/createDevServices';
import { DevShell } from './shell/DevShell';

const services = createDevServices();

registerRootComponent(() => createElement(DevShell, { services }));
