import type { ExpoConfig } from 'expo/config';

import { version } from '../app/package.json';

const config: ExpoConfig = {
  name: 'Dawam (development)',
  slug: 'dawam-dev',
  scheme: 'dawam',
  version,
  platforms: ['ios', 'android', 'web'],
  orientation: 'portrait',
  userInterfaceStyle: 'dark',
  // Expo Go ignores I18nManager and takes the layout direction from these two fields.
  extra: { apiUrl: process.env.DAWAM_API_URL, supportsRTL: true, forcesRTL: true },
};

export default config;
