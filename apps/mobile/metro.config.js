const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// With a token, phones draw with Mapbox. react-native.config.js links the matching native library.
config.resolver.resolveRequest = (context, name, platform) => {
  const useMapbox =
    process.env.EXPO_PUBLIC_MAPBOX_TOKEN && platform !== 'web' && name.endsWith('/map-canvas');
  return context.resolveRequest(context, useMapbox ? `${name}.mapbox` : name, platform);
};

module.exports = config;
