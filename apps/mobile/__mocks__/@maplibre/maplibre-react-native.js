// MapLibre's components as plain elements that keep their props, so that a test can read what would be drawn.
const { createElement, useLayoutEffect, useState } = require('react');

for (const name of ['Map', 'Camera', 'Images', 'GeoJSONSource', 'RasterSource', 'VectorSource']) {
  exports[name] = ({ ref: _ref, ...props }) =>
    createElement(`MapLibre${name}`, { ...props, testID: props.id ?? `maplibre-${name}` });
}

/** The ids of the layers on the map, from the bottom, as MLRNLayer.m stacks them on iOS. */
const stack = (exports.stack = []);
/** Layers whose `beforeId` is not on the map yet. */
const waiting = new Map();

function add(id, beforeId) {
  if (beforeId && !stack.includes(beforeId)) return void waiting.set(id, beforeId);
  stack.splice(beforeId ? stack.indexOf(beforeId) : stack.length, 0, id);
  for (const [other, awaited] of waiting) if (awaited === id && waiting.delete(other)) add(other, id);
}

function remove(id) {
  waiting.delete(id);
  if (stack.includes(id)) stack.splice(stack.indexOf(id), 1);
}

exports.Layer = function Layer(props) {
  const { id, beforeId } = props;
  const [first] = useState(beforeId);
  useLayoutEffect(() => (add(id, first), () => remove(id)), [id, first]);
  // `setBelowLayerID` takes the layer off, and with that forgets the style that it would be put back into.
  useLayoutEffect(() => {
    if (beforeId !== first) remove(id);
  }, [id, beforeId, first]);
  return createElement('MapLibreLayer', { ...props, testID: id });
};

// A test calls `handler` as the native library would.
exports.LogManager = { onLog: (handler) => (exports.LogManager.handler = handler) };
