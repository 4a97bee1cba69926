import type { Source } from './overlay.ts';
import type { Drawing } from './style.ts';

export const areEqual = (a: unknown, b: unknown): boolean =>
  a === b || JSON.stringify(a) === JSON.stringify(b);

/** GeoJSON is too large to compare, so it counts as changed whenever it is a new object. */
function isSameSource(a: Source, b: Source): boolean {
  return a.type === 'geojson' && b.type === 'geojson' ? a.data === b.data : areEqual(a, b);
}

/** `next`, with the very objects of `previous` for whatever did not change, so that a renderer can skip those. */
export function keepingUnchanged(previous: Drawing, next: Drawing): Drawing {
  const knownLayers = new Map(previous.layers.map((layer) => [layer.id, layer]));
  const sources = Object.entries(next.sources).map(([id, source]) => {
    const known = previous.sources[id];
    return [id, known && isSameSource(known, source) ? known : source];
  });
  return {
    sources: Object.fromEntries(sources),
    layers: next.layers.map((layer) => {
      const known = knownLayers.get(layer.id);
      return known && areEqual(known, layer) ? known : layer;
    }),
  };
}
