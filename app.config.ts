import type { ExpoConfig } from 'expo/config';
import { withAndroidManifest, type ConfigPlugin } from 'expo/config-plugins';

import { version } from './package.json';

const BRAND_COLOR = '#FFC43D';

const apiBaseUrl = process.env.EXPO_PUBLIC_API_URL;
const buildNumber = process.env.BUILD_NUMBER ?? '1';
// Expo sets it whenever it creates a release bundle, also inside Gradle and Xcode.
const isRelease = process.env.NODE_ENV === 'production';

if (isRelease && !apiBaseUrl?.startsWith('https://')) {
  throw new Error(`EXPO_PUBLIC_API_URL must be an HTTPS address in a release build: ${apiBaseUrl}`);
}

const withRestrictedManifest: ConfigPlugin = (baseConfig) =>
  withAndroidManifest(baseConfig, (modConfig) => {
    const { application = [], 'uses-permission': permissions = [] } = modConfig.modResults.manifest;
    // Android 8 and older allow cleartext by default. The debug manifest overrides this.
    for (const { $: attributes } of application) {
      attributes['android:usesCleartextTraffic'] = 'false';
    }
    // expo-image-picker needs it to open the camera, but only up to Android 9.
    for (const { $: attributes } of permissions) {
      if (attributes['android:name'] !== 'android.permission.WRITE_EXTERNAL_STORAGE') continue;
      Object.assign(attributes, { 'android:maxSdkVersion': '28' });
    }
    return modConfig;
  });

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
    buildNumber,
    infoPlist: {
      CFBundleAllowMixedLocalizations: true,
      ITSAppUsesNonExemptEncryption: false,
      // A development build reaches Metro and the API over HTTP on the local network.
      NSAppTransportSecurity: {
        NSAllowsArbitraryLoads: false,
        NSAllowsLocalNetworking: !isRelease,
      },
    },
  },
  android: {
    package: 'app.montsaya',
    versionCode: Number(buildNumber),
    // A restored backup would hold a sync queue and cursor without their refresh token.
    allowBackup: false,
    adaptiveIcon: {
      backgroundColor: BRAND_COLOR,
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon-monochrome.png',
    },
    // Libraries declare these for features that the app does not use.
    blockedPermissions: [
      'android.permission.ACCESS_WIFI_STATE',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.USE_BIOMETRIC',
      'android.permission.USE_FINGERPRINT',
    ],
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
  extra: { apiBaseUrl },
};

export default withRestrictedManifest(config);
