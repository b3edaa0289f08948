import type { ExpoConfig } from 'expo/config';

import { version } from './package.json';

const BRAND_COLOR = '#FFC43D';

const config: ExpoConfig = {
  name: 'Mont Saya',
  slug: 'montsaya',
  scheme: 'montsaya',
  version,
  platforms: ['android', 'ios'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  locales: { en: './src/i18n/native/en.json', my: './src/i18n/native/my.json' },
  ios: {
    bundleIdentifier: 'app.montsaya',
    infoPlist: { CFBundleAllowMixedLocalizations: true, ITSAppUsesNonExemptEncryption: false },
  },
  android: {
    package: 'app.montsaya',
    // A restored backup would hold a sync queue and cursor without their refresh token.
    allowBackup: false,
    adaptiveIcon: {
      backgroundColor: BRAND_COLOR,
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon-monochrome.png',
    },
    blockedPermissions: ['android.permission.SYSTEM_ALERT_WINDOW'],
  },
  plugins: [
    ['expo-router', { sitemap: false }],
    ['expo-secure-store', { faceIDPermission: false, configureAndroidBackup: false }],
    ['expo-image-picker', { microphonePermission: false }],
    [
      'expo-splash-screen',
      {
        image: './assets/splash.png',
        imageWidth: 180,
        backgroundColor: BRAND_COLOR,
        dark: { backgroundColor: '#18120E' },
      },
    ],
  ],
  experiments: { reactCompiler: true },
  extra: { apiBaseUrl: process.env.EXPO_PUBLIC_API_URL },
};

export default config;
