import type { ExpoConfig } from 'expo/config';

const CREAM = '#FFF8E7';
const CAMERA_USE = 'Brunoise takes photos of dishes, invoices, checks and waste.';

/** The server that a native build talks to. The web app uses its own origin. */
const apiUrl = process.env.API_URL;
/** Passkeys and invite links belong to the server's domain. */
const domains = apiUrl ? [new URL(apiUrl).hostname] : [];
const appId = process.env.APP_ID ?? 'app.brunoise.kitchen';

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
    supportsTablet: true,
    associatedDomains: domains.flatMap((domain) => [
      `webcredentials:${domain}`,
      `applinks:${domain}`,
    ]),
  },
  android: {
    package: appId,
    adaptiveIcon: { foregroundImage: './assets/mark.png', backgroundColor: CREAM },
    // Without it, Android 12 and later may ring a cooking timer minutes late.
    permissions: ['android.permission.SCHEDULE_EXACT_ALARM'],
    blockedPermissions: ['android.permission.SYSTEM_ALERT_WINDOW'],
    intentFilters: domains.map((host) => ({
      action: 'VIEW',
      autoVerify: true,
      category: ['BROWSABLE', 'DEFAULT'],
      data: [{ scheme: 'https', host, path: '/join' }],
    })),
  },
  web: { output: 'single', favicon: './assets/icon.png', themeColor: CREAM },
  plugins: [
    'expo-router',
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
    'expo-notifications',
  ],
  extra: { apiUrl },
};

export default config;
