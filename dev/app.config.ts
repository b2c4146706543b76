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
  extra: { apiUrl: process.env.DAWAM_API_URL },
};

export default config;
