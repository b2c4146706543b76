import type { ExpoConfig } from 'expo/config';

import arabic from './locales/ar.json';
import { version } from './package.json';
import tokens from './src/theme/tokens.json';

const APPLICATION_ID = 'app.dawam.staff';
const {
  NSCameraUsageDescription: cameraPermission,
  NSFaceIDUsageDescription: faceIDPermission,
  NSPhotoLibraryUsageDescription: photosPermission,
} = arabic.ios;
const { gradientStart, gradientEnd } = tokens.roles.deputy;

const config: ExpoConfig = {
  name: 'دوام',
  slug: 'dawam',
  scheme: 'dawam',
  version,
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'dark',
  backgroundColor: gradientEnd,
  icon: './assets/icon.png',
  // The app's name and permission prompts follow the phone's language.
  locales: { ar: './locales/ar.json', en: './locales/en.json' },
  ios: {
    bundleIdentifier: APPLICATION_ID,
    config: { usesNonExemptEncryption: false },
    infoPlist: {
      CFBundleAllowMixedLocalizations: true,
      NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: true },
    },
  },
  android: {
    package: APPLICATION_ID,
    // The query cache holds student data, which must not be copied to a cloud backup.
    allowBackup: false,
    adaptiveIcon: { foregroundImage: './assets/adaptive-icon.png', backgroundColor: gradientStart },
    // Push on Android needs the file of the operator's Firebase project.
    googleServicesFile: process.env.GOOGLE_SERVICES_FILE,
    permissions: ['android.permission.SCHEDULE_EXACT_ALARM'],
    // WRITE_EXTERNAL_STORAGE stays: below Android 10, expo-image-picker's camera requires it.
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.READ_MEDIA_IMAGES',
      'android.permission.RECORD_AUDIO',
      'android.permission.SYSTEM_ALERT_WINDOW',
    ],
  },
  plugins: [
    '@react-native-community/datetimepicker',
    ['expo-camera', { cameraPermission, microphonePermission: false, recordAudioAndroid: false }],
    [
      'expo-image-picker',
      {
        cameraPermission,
        photosPermission,
        microphonePermission: false,
      },
    ],
    [
      'expo-notifications',
      { icon: './assets/notification-icon.png', color: gradientStart, defaultChannel: 'alerts' },
    ],
    ['expo-local-authentication', { faceIDPermission }],
    ['expo-secure-store', { faceIDPermission }],
    [
      'expo-splash-screen',
      { image: './assets/splash-icon.png', imageWidth: 160, backgroundColor: gradientEnd },
    ],
  ],
  extra: { apiUrl: process.env.DAWAM_API_URL, sentryDsn: process.env.DAWAM_SENTRY_DSN },
};

export default config;
