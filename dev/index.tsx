import '@expo/metro-runtime';

import '../app/global.css';

import { registerRootComponent } from 'expo';

/* eslint-disable @typescript-eslint/no-require-imports -- Each root imports modules that only its own platform can load. */
registerRootComponent(
  process.env.EXPO_OS === 'web'
    ? require('./preview/BrowserRoot').BrowserRoot
    : require('./preview/PhoneRoot').PhoneRoot,
);
