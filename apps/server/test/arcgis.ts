import { DEFAULT_ADDRESSES } from '../src/evac/addresses.ts';
import { testMirror } from './mirror.ts';

const feature = (type, coordinates, properties) => ({
  type: 'Feature',
  geometry: { type, coordinates },
  properties,
});

export const boxRing = (west, south, east, north) => [
  [west, south],
  [east, south],
  [east, north],
  [west, north],
  [west, south],
];
export const zoneRow = (EZone, rings, County_Nam = 'SARASOTA') =>
  feature('Polygon', rings, { EZone, County_Nam });
export const routeRow = (NAME, path, NAMELSAD = 'Sarasota County') =>
  feature('LineString', path, { NAME, NAMELSAD });
export const pointRow = (position, properties) => feature('Point', position, properties);

export const addressOf = (setting, copy = 0) => DEFAULT_ADDRESSES[setting][copy].replace('https://', '');

/** Answers as an ArcGIS layer does, two rows to a page. `spoil(offset)` may return something else for a page. */
export function arcgisLayer(rows, { spoil = () => undefined, lastEditDate = Math.random() } = {}) {
  return ({ address, query }) => {
    if (!address.endsWith('/query')) return { maxRecordCount: 2, editingInfo: { lastEditDate } };
    if (query.has('returnCountOnly')) return { count: rows.length };
    const from = Number(query.get('resultOffset'));
    const to = from + Math.min(2, Number(query.get('resultRecordCount') ?? 2));
    return (
      spoil(from) ?? {
        features: rows.slice(from, to),
        ...(to < rows.length && { properties: { exceededTransferLimit: true } }),
      }
    );
  };
}

/** A mirror on which `layer(setting, rows, options)` fills the layer at that setting's first address. */
export async function arcgisMirror() {
  const mirror = await testMirror();
  return {
    ...mirror,
    layer: (setting, rows, options) => mirror.serve(addressOf(setting), arcgisLayer(rows, options)),
  };
}
