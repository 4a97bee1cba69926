const { version } = require('../../package.json');

const APP_ID = process.env.APP_ID ?? 'org.stormradaralert.app';
const SIGN_BLUE = '#0A4A9E';
const FOLLOW_ME_REASON =
  'Follow me sends your location to our server, also while the app is closed, so that you get the warnings for wherever you are.';
// Apple grants this entitlement only on request.
const criticalAlerts = process.env.IOS_CRITICAL_ALERTS === 'true';

if (process.env.EAS_BUILD && !process.env.EXPO_PUBLIC_SERVER_URL?.startsWith('https://'))
  throw new Error("Set EXPO_PUBLIC_SERVER_URL to the server's https:// address, or the app has no weather.");
if (process.env.EAS_BUILD_PLATFORM === 'android' && !process.env.GOOGLE_SERVICES_JSON)
  throw new Error("Set GOOGLE_SERVICES_JSON to Firebase's file, or the app can never get a push.");

module.exports = {
  name: 'Storm Radar Alert',
  slug: 'storm-radar-alert',
  scheme: 'stormradaralert',
  version,
  icon: './assets/icon.png',
  userInterfaceStyle: 'automatic',
  ios: {
    bundleIdentifier: APP_ID,
    supportsTablet: true,
    infoPlist: { NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: true } },
    entitlements: {
      'com.apple.developer.usernotifications.time-sensitive': true,
      ...(criticalAlerts && { 'com.apple.developer.usernotifications.critical-alerts': true }),
    },
  },
  android: {
    package: APP_ID,
    googleServicesFile: process.env.GOOGLE_SERVICES_JSON,
    // Without it the app is not offered Do Not Disturb access, which warnings need to sound through.
    permissions: ['android.permission.ACCESS_NOTIFICATION_POLICY'],
    // Expo's template asks for these, and the app needs none.
    blockedPermissions: ['SYSTEM_ALERT_WINDOW', 'READ_EXTERNAL_STORAGE', 'WRITE_EXTERNAL_STORAGE'].map(
      (name) => `android.permission.${name}`,
    ),
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/monochrome-icon.png',
      backgroundColor: SIGN_BLUE,
    },
  },
  web: { output: 'single', favicon: './assets/favicon.png' },
  // Only the web build lives under a path. On a phone it would get into deep links and asset folders.
  experiments: { baseUrl: process.env.WEB_BASE_PATH },
  extra: { criticalAlerts, eas: { projectId: process.env.EAS_PROJECT_ID } },
  plugins: [
    ['expo-router', { sitemap: false }],
    process.env.EXPO_PUBLIC_MAPBOX_TOKEN ? '@rnmapbox/maps' : '@maplibre/maplibre-react-native',
    [
      'expo-audio',
      { microphonePermission: false, recordAudioAndroid: false, enableBackgroundPlayback: true },
    ],
    [
      'expo-location',
      {
        locationWhenInUsePermission:
          'Your location finds the warnings, shelters and radio station for where you are.',
        locationAlwaysAndWhenInUsePermission: FOLLOW_ME_REASON,
        locationAlwaysPermission: FOLLOW_ME_REASON,
        // The library links Core Motion, and the App Store wants a reason for whatever is linked.
        motionUsagePermission:
          'The app does not read your motion. Its location library can, so this text is required.',
        isIosBackgroundLocationEnabled: true,
        isAndroidBackgroundLocationEnabled: true,
        isAndroidForegroundServiceEnabled: true,
      },
    ],
    [
      'expo-notifications',
      { icon: './assets/notification-icon.png', color: SIGN_BLUE, sounds: ['./assets/warning.wav'] },
    ],
    'expo-background-task',
    'expo-localization',
    'expo-sqlite',
  ],
};
