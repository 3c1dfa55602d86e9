import type { ExpoConfig } from 'expo/config';

const teal = '#006878';

export default {
  name: 'Diwan',
  slug: 'diwan',
  scheme: 'diwan',
  version: '0.1.0',
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  ios: { bundleIdentifier: 'app.diwan.agency' },
  android: {
    package: 'app.diwan.agency',
    adaptiveIcon: { foregroundImage: './assets/mark.png', backgroundColor: teal },
  },
  web: { output: 'single', favicon: './assets/icon.png' },
  experiments: { baseUrl: '/app' },
  plugins: [
    'expo-router',
    'expo-font',
    'expo-secure-store',
    'expo-sqlite',
    'expo-notifications',
    '@react-native-community/datetimepicker',
    ['expo-localization', { supportedLocales: ['en', 'ar'] }],
    ['expo-splash-screen', { image: './assets/mark.png', imageWidth: 220, backgroundColor: teal }],
  ],
} satisfies ExpoConfig;
