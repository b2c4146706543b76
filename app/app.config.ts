import type { ExpoConfig } from 'expo/config';

import { version } from './package.json';
import tokens from './src/theme/tokens.json';

const APPLICATION_ID = 'app.dawam.staff';
const CAMERA_PURPOSE = 'يستخدم دوام الكاميرا لالتقاط الصور ومسح رموز الاستئذان وأوراق الإجابة.';
const FACE_ID_PURPOSE = 'يستخدم دوام بصمة الوجه لفتح قفل التطبيق. Dawam uses Face ID to unlock.';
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
  ios: { bundleIdentifier: APPLICATION_ID, config: { usesNonExemptEncryption: false } },
  android: {
    package: APPLICATION_ID,
    // The query cache holds student data, which must not be copied to a cloud backup.
    allowBackup: false,
    adaptiveIcon: { foregroundImage: './assets/adaptive-icon.png', backgroundColor: gradientStart },
    // Push on Android needs the file of the operator's Firebase project.
    googleServicesFile: process.env.GOOGLE_SERVICES_FILE,
    permissions: ['android.permission.SCHEDULE_EXACT_ALARM'],
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.READ_MEDIA_IMAGES',
      'android.permission.RECORD_AUDIO',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.WRITE_EXTERNAL_STORAGE',
    ],
  },
  plugins: [
    '@react-native-community/datetimepicker',
    [
      'expo-camera',
      { cameraPermission: CAMERA_PURPOSE, microphonePermission: false, recordAudioAndroid: false },
    ],
    [
      'expo-image-picker',
      {
        cameraPermission: CAMERA_PURPOSE,
        photosPermission: 'يستخدم دوام الصور التي تختارها لملفات الطلاب والشواهد.',
        microphonePermission: false,
      },
    ],
    [
      'expo-notifications',
      { icon: './assets/notification-icon.png', color: gradientStart, defaultChannel: 'alerts' },
    ],
    ['expo-local-authentication', { faceIDPermission: FACE_ID_PURPOSE }],
    ['expo-secure-store', { faceIDPermission: FACE_ID_PURPOSE }],
    [
      'expo-splash-screen',
      { image: './assets/splash-icon.png', imageWidth: 160, backgroundColor: gradientEnd },
    ],
  ],
  extra: { apiUrl: process.env.DAWAM_API_URL, sentryDsn: process.env.DAWAM_SENTRY_DSN },
};

export default config;
