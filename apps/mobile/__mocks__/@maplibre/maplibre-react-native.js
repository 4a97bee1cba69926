// MapLibre's components as plain elements that keep their props, so that a test can read what would be drawn.
const { createElement } = require('react');

for (const name of ['Map', 'Camera', 'Images', 'Layer', 'GeoJSONSource', 'RasterSource', 'VectorSource']) {
  exports[name] = ({ ref: _ref, ...props }) =>
    createElement(`MapLibre${name}`, { ...props, testID: props.id ?? `maplibre-${name}` });
}

// A test calls `handler` as the native library would.
exports.LogManager = { onLog: (handler) => (exports.LogManager.handler = handler) };
