import type { GeoJSONSource, Map as MapLibreMap } from 'maplibre-gl';
import type { Layer } from '../overlay.ts';
import type { Drawing } from '../style.ts';
import { areEqual } from '../unchanged.ts';

function changedEntries(before: object = {}, after: object = {}): [never, never][] {
  const [was, is] = [new Map(Object.entries(before)), new Map(Object.entries(after))];
  const names = [...new Set([...was.keys(), ...is.keys()])];
  return names
    .filter((name) => !areEqual(was.get(name), is.get(name)))
    .map((name) => [name, is.get(name)] as [never, never]);
}

/** Everything of a layer that can only be changed by adding it again. */
const frameOf = ({ paint: _paint, layout: _layout, ...frame }: Layer): object => frame;

/**
 * Takes the map from one drawing to the next with as few calls as will do. `setStyle` would do the same, but it
 * first copies, checks and compares all the GeoJSON, at every frame of the radar loop.
 */
export function redraw(map: MapLibreMap, before: Drawing, after: Drawing): void {
  const keepsSource = (id: string): boolean => {
    const [was, is] = [before.sources[id], after.sources[id]];
    return was === is || (was?.type === 'geojson' && is?.type === 'geojson');
  };
  const wanted = new Map(after.layers.map((layer) => [layer.id, layer]));
  const kept = new Map<string, Layer>();
  for (const was of before.layers) {
    const is = wanted.get(was.id);
    if (is && keepsSource(was.source) && (was === is || areEqual(frameOf(was), frameOf(is))))
      kept.set(was.id, was);
    else if (map.getLayer(was.id)) map.removeLayer(was.id);
  }

  for (const id of Object.keys(before.sources)) if (!keepsSource(id)) map.removeSource(id);
  for (const [id, source] of Object.entries(after.sources)) {
    if (!keepsSource(id)) map.addSource(id, source);
    else if (source.type === 'geojson' && source !== before.sources[id])
      void map.getSource<GeoJSONSource>(id)?.setData(source.data);
  }

  const isReordered = !areEqual(
    [...kept.keys()],
    [...wanted.keys()].filter((id) => kept.has(id)),
  );
  let above: string | undefined;
  for (const layer of [...after.layers].reverse()) {
    const was = kept.get(layer.id);
    if (!was) map.addLayer(layer, above);
    // The map reports a faulty layer and leaves it out. The others must still be drawn.
    if (!map.getLayer(layer.id)) continue;
    if (was && isReordered) map.moveLayer(layer.id, above);
    if (was && was !== layer) {
      for (const [name, value] of changedEntries(was.paint, layer.paint))
        map.setPaintProperty(layer.id, name, value);
      for (const [name, value] of changedEntries(was.layout, layer.layout))
        map.setLayoutProperty(layer.id, name, value);
    }
    above = layer.id;
  }
}
