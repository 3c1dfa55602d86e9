import type { ExpoConfig } from 'expo/config';
import { version } from '../package.json';

const teal = '#006878';

export default {
  name: 'Diwan',
  slug: 'diwan',
  scheme: 'diwan',
  version,
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  ios: { bundleIdentifier: 'app.diwan.agency' },
  android: {
    package: 'app.diwan.agency',
    // The offline cache holds clients' records, which must stay out of a personal cloud backup.
    allowBackup: false,
    adaptiveIcon: { foregroundImage: './assets/mark.png', backgroundColor: teal },
  },
  web: { output: 'single', favicon: './assets/icon.png' },
  // Only the web build has a base path; a phone's routes and assets must not get one.
  experiments: { baseUrl: process.env.WEB_BASE_PATH },
  locales: {
    ar: {
      ios: {
        CFBundleDisplayName: 'ديوان',
        NSCameraUsageDescription: 'يستخدم ديوان الكاميرا لإرفاق الصور بردودك وسجلاتك.',
        NSPhotoLibraryUsageDescription: 'يفتح ديوان صورك لتتمكن من إرفاقها بردودك وسجلاتك.',
      },
      android: { app_name: 'ديوان' },
    },
  },
  plugins: [
    'expo-router',
    'expo-font',
    'expo-image',
    ['expo-secure-store', { faceIDPermission: false }],
    'expo-sqlite',
    ['expo-notifications', { icon: './assets/notification.png', color: teal }],
    '@react-native-community/datetimepicker',
    [
      'expo-image-picker',
      {
        cameraPermission: 'Diwan uses the camera to attach photos to your replies and records.',
        photosPermission:
          'Diwan opens your photos so that you can attach them to your replies and records.',
        microphonePermission: false,
      },
    ],
    ['expo-localization', { supportedLocales: ['en', 'ar'] }],
    ['expo-splash-screen', { image: './assets/mark.png', imageWidth: 220, backgroundColor: teal }],
  ],
} satisfies ExpoConfig;
