const { version } = require('../../package.json');

const APP_ID = process.env.APP_ID ?? 'org.stormradaralert.app';

module.exports = {
  name: 'Storm Radar Alert',
  slug: 'storm-radar-alert',
  scheme: 'stormradaralert',
  version,
  userInterfaceStyle: 'automatic',
  ios: { bundleIdentifier: APP_ID, supportsTablet: true },
  android: { package: APP_ID },
  web: { output: 'single' },
  experiments: { baseUrl: '/app' },
  plugins: [
    ['expo-router', { sitemap: false, asyncRoutes: { web: true, default: false } }],
    process.env.EXPO_PUBLIC_MAPBOX_TOKEN ? '@rnmapbox/maps' : '@maplibre/maplibre-react-native',
    [
      'expo-audio',
      { microphonePermission: false, recordAudioAndroid: false, enableBackgroundPlayback: true },
    ],
    'expo-localization',
    'expo-sqlite',
  ],
};
