// Linking both map libraries makes their native classes collide, so only the one in use is linked.
const unused = process.env.EXPO_PUBLIC_MAPBOX_TOKEN ? '@maplibre/maplibre-react-native' : '@rnmapbox/maps';

module.exports = { dependencies: { [unused]: { platforms: { ios: null, android: null } } } };
