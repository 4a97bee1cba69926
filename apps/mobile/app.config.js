const { version } = require('../../package.json');

const APP_ID = process.env.APP_ID ?? 'org.stormradaralert.app';
const SIGN_BLUE = '#0A4A9E';

module.exports = {
  name: 'Storm Radar Alert',
  slug: 'storm-radar-alert',
  scheme: 'stormradaralert',
  version,
  icon: './assets/icon.png',
  userInterfaceStyle: 'automatic',
  ios: { bundleIdentifier: APP_ID, supportsTablet: true },
  android: {
    package: APP_ID,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/monochrome-icon.png',
      backgroundColor: SIGN_BLUE,
    },
  },
  web: { output: 'single', favicon: './assets/favicon.png' },
  experiments: { baseUrl: '/app' },
  plugins: [
    ['expo-router', { sitemap: false, asyncRoutes: { web: true, default: false } }],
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
      },
    ],
    'expo-localization',
    'expo-sqlite',
  ],
};
