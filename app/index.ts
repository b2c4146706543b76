import './global.css';

import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { App } from './src/App';
import { getConfiguredApiUrl } from './src/services/api/configuredApiUrl';
import { createDeviceAdapters } from './src/services/device/adapters';

const configuration = { adapters: createDeviceAdapters(), apiUrl: getConfiguredApiUrl() };

registerRootComponent(() => createElement(App, configuration));
