// Lets Expo's config loader follow the TypeScript imports below.
import 'tsx/cjs';
import type { ExpoConfig } from 'expo/config';
import { PALETTES } from './app/theme/tokens';

const APP_ID = process.env.TTH_APP_ID ?? 'app.timetrackingholiday';
// Passwords and tokens cross plain HTTP only in a build that was made for such a server.
const usesPlainHttp = process.env.EXPO_PUBLIC_API_URL?.startsWith('http://') ?? false;

const config: ExpoConfig = {
  name: 'Time Tracking Holiday',
  slug: 'time-tracking-holiday',
  version: '1.0.0',
  scheme: 'tth',
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  ios: {
    bundleIdentifier: APP_ID,
    infoPlist: {
      CFBundleDisplayName: 'Time Tracking',
      CFBundleLocalizations: ['en', 'de'],
      NSLocalNetworkUsageDescription: 'The app connects to your company’s server when it is on this network.',
    },
  },
  locales: { de: './assets/system-texts.de.json' },
  android: {
    package: APP_ID,
    // A restored backup would replay an old sync queue.
    allowBackup: false,
    blockedPermissions: ['android.permission.SYSTEM_ALERT_WINDOW'],
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon.png',
      backgroundColor: PALETTES.light.tones.blue.solid,
    },
  },
  web: { output: 'single', favicon: './assets/favicon.png' },
  experiments: { baseUrl: '/app' },
  plugins: [
    ['expo-secure-store', { faceIDPermission: false }],
    [
      'expo-image-picker',
      {
        cameraPermission: 'The camera is used to scan your receipts.',
        photosPermission: 'A receipt can be imported from your photos.',
        microphonePermission: false,
      },
    ],
    ['expo-build-properties', { android: { usesCleartextTraffic: usesPlainHttp }, ios: { enableSceneSupport: true } }],
    [
      'expo-splash-screen',
      {
        image: './assets/logo.png',
        imageWidth: 120,
        backgroundColor: PALETTES.light.signInGradient[0],
        dark: { backgroundColor: PALETTES.dark.signInGradient[0] },
      },
    ],
    'expo-localization',
    'expo-background-task',
    './plugins/withStorageSize.js',
    './plugins/withNfcLinks.js',
  ],
};

export default config;
