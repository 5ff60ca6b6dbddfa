import type { ExpoConfig } from 'expo/config';

const CREAM = '#FFF8E7';
const CAMERA_USE = 'Brunoise takes photos of dishes, invoices, checks and waste.';

/** The server that a native build talks to. The web app uses its own origin. */
const apiUrl = process.env.API_URL;
/** Passkeys and invite links belong to the server's domain. */
const domains = apiUrl ? [new URL(apiUrl).hostname] : [];
const appId = process.env.APP_ID ?? 'app.brunoise.kitchen';

/** The stores take each upload only under a higher number than the last. */
const buildNumber = process.env.BUILD_NUMBER ?? '1';

const config: ExpoConfig = {
  name: 'Brunoise',
  slug: 'brunoise',
  description: 'What each dish costs and earns, and the kitchen floor.',
  version: '1.0.0',
  scheme: 'brunoise',
  icon: './assets/icon.png',
  userInterfaceStyle: 'light',
  ios: {
    bundleIdentifier: appId,
    buildNumber,
    supportsTablet: true,
    config: { usesNonExemptEncryption: false },
    associatedDomains: domains.flatMap((domain) => [
      `webcredentials:${domain}`,
      `applinks:${domain}`,
    ]),
  },
  android: {
    package: appId,
    versionCode: Number(buildNumber),
    allowBackup: false,
    adaptiveIcon: { foregroundImage: './assets/mark.png', backgroundColor: CREAM },
    // Without it, Android 12 and later may ring a cooking timer minutes late.
    permissions: ['android.permission.SCHEDULE_EXACT_ALARM'],
    // Libraries ask for these, for features that the app does not use.
    blockedPermissions: [
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'android.permission.ACCESS_WIFI_STATE',
      'com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE',
    ],
    intentFilters: domains.map((host) => ({
      action: 'VIEW',
      autoVerify: true,
      category: ['BROWSABLE', 'DEFAULT'],
      data: [{ scheme: 'https', host, path: '/join' }],
    })),
  },
  web: { output: 'single', favicon: './assets/favicon.png', themeColor: CREAM },
  plugins: [
    ['expo-router', { sitemap: false }],
    ['expo-secure-store', { faceIDPermission: false }],
    ['expo-splash-screen', { image: './assets/mark.png', imageWidth: 240, backgroundColor: CREAM }],
    [
      'expo-camera',
      {
        cameraPermission: CAMERA_USE,
        microphonePermission: false,
        recordAudioAndroid: false,
        barcodeScannerEnabled: false,
      },
    ],
    [
      'expo-image-picker',
      {
        cameraPermission: CAMERA_USE,
        photosPermission: 'Brunoise uses the photos that you pick.',
        microphonePermission: false,
      },
    ],
    ['expo-notifications', { icon: './assets/notice.png' }],
  ],
  extra: { apiUrl },
};

export default config;
