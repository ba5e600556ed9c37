import type { ExpoConfig } from 'expo/config';
import { version } from './package.json';

const apiUrl = process.env.API_URL;
const baseUrl = process.env.WEB_BASE_URL;
// The browser build calls the server that serves it. A phone has to be told.
if (!baseUrl && !/^https?:\/\/\S+$/.test(apiUrl ?? ''))
  throw new Error(
    "Set API_URL to the server's address, such as https://quotes.example.com, to build the app.",
  );

const identifier = process.env.APP_ID ?? 'app.salesproposal.mobile';
const backgroundColor = '#0A0A0A';
const photosPermission = 'Choose your logo and the photos for your proposals.';

export default {
  name: 'Proposals',
  slug: 'sales-proposal',
  scheme: 'sales-proposal',
  version,
  icon: './assets/icon.png',
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  ios: { bundleIdentifier: identifier, supportsTablet: true, config: { usesNonExemptEncryption: false } },
  android: {
    package: identifier,
    adaptiveIcon: {
      foregroundImage: './assets/mark.png',
      monochromeImage: './assets/mark.png',
      backgroundColor,
    },
    blockedPermissions: ['android.permission.SYSTEM_ALERT_WINDOW'],
  },
  web: { output: 'single' },
  locales: {
    en: { ios: { CFBundleDisplayName: 'Proposals', NSPhotoLibraryUsageDescription: photosPermission } },
    es: {
      ios: {
        CFBundleDisplayName: 'Propuestas',
        NSPhotoLibraryUsageDescription: 'Elige tu logo y las fotos de tus propuestas.',
      },
      android: { app_name: 'Propuestas' },
    },
  },
  plugins: [
    '@react-native-community/datetimepicker',
    'expo-background-task',
    'expo-font',
    'expo-sqlite',
    ['expo-image-picker', { photosPermission, cameraPermission: false, microphonePermission: false }],
    ['expo-localization', { supportedLocales: ['en', 'es'] }],
    ['expo-notifications', { icon: './assets/mark.png' }],
    ['expo-secure-store', { faceIDPermission: false }],
    ['expo-splash-screen', { image: './assets/mark.png', imageWidth: 200, backgroundColor }],
  ],
  experiments: { baseUrl },
  extra: { apiUrl },
} satisfies ExpoConfig;
