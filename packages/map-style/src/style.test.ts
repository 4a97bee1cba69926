import { validateStyleMin } from '@maplibre/maplibre-gl-style-spec';
import { contains } from '@storm/core/geo/geometry';
import { describe, expect, test } from 'vitest';
import { cameraFor } from './camera.ts';
import icons from './generated/icons.ts';
import { MAPBOX_STREETS, openMapTiles } from './online-tiles.ts';
import { geoJsonSource, ICON_NAMES } from './overlay.ts';
import { drawingOf, loadBundledBase, mapStyle } from './style.ts';
import { keepingUnchanged } from './unchanged.ts';

const base = geoJsonSource([]);
const overlay = (id, level, more) => ({
  sources: { [id]: geoJsonSource([]) },
  layers: [{ id, source: id, type: 'fill', level, ...more }],
});

describe('the style', () => {
  const providers = [undefined, openMapTiles('https://tiles.example/planet'), MAPBOX_STREETS];
  test.each(['light', 'dark'])('is valid in %s with every provider', (scheme) => {
    const overlays = [overlay('zones', 'ground', { pressable: true })];
    expect(
      providers.flatMap((online) => validateStyleMin(mapStyle({ scheme, base, online, overlays }))),
    ).toEqual([]);
  });

  test('names no address without online tiles', () => {
    expect(JSON.stringify(mapStyle({ scheme: 'light', base }))).not.toContain('://');
  });

  test('keeps the coast over the radar, and names over warnings', () => {
    const overlays = [
      overlay('strikes', 'marks'),
      overlay('warnings', 'areas'),
      overlay('radar', 'radar'),
      overlay('zones', 'ground'),
    ];
    const order = ['base-land', 'zones', 'radar', 'base-coast', 'warnings', 'base-towns', 'strikes'];
    const ids = drawingOf({ scheme: 'dark', base, overlays }).layers.map(({ id }) => id);
    expect(ids.filter((id) => order.includes(id))).toEqual(order);
  });

  test('a change to one layer leaves every other part the same object', () => {
    const radar = overlay('radar', 'radar');
    const at = (opacity) => ({
      ...radar,
      layers: [{ ...radar.layers[0], paint: { 'fill-opacity': opacity } }],
    });
    const before = drawingOf({ scheme: 'light', base, overlays: [at(0)] });
    const after = keepingUnchanged(before, drawingOf({ scheme: 'light', base, overlays: [at(1)] }));
    expect(after.layers.filter((layer) => !before.layers.includes(layer)).map(({ id }) => id)).toEqual([
      'radar',
    ]);
    expect(after.sources.base).toBe(before.sources.base);
  });

  test('has a picture for every icon', () => {
    expect(Object.keys(icons)).toEqual([...ICON_NAMES]);
  });
});

test.each([
  ['Tampa', 27.95, -82.46, ['sea', 'land']],
  ['Tampa Bay', 27.75, -82.55, ['sea']],
  ['Key West', 24.555, -81.785, ['sea', 'land']],
  ['Lake Okeechobee', 26.95, -80.8, ['sea', 'land', 'lake']],
  ['Cuba', 22, -79.5, ['sea', 'land']],
  ['Kansas', 38.5, -98, ['sea', 'land']],
])('the bundled map at %s', async (_, lat, lon, kinds) => {
  const areas = (await loadBundledBase()).data.features.filter(({ geometry }) => geometry.type === 'Polygon');
  expect(
    areas.filter(({ geometry }) => contains(geometry, { lat, lon })).map(({ properties }) => properties.kind),
  ).toEqual(kinds);
});

describe('the camera', () => {
  const size = { width: 560, height: 560 };

  test('fits a box inside the margins', () => {
    const { centre, zoom } = cameraFor({ bounds: [-90, -10, 0, 10] }, size);
    expect([centre.lon, zoom]).toEqual([-45, 2]);
    expect(centre.lat).toBeCloseTo(0);
  });

  test('stops at town level for a box with no size', () => {
    expect(cameraFor({ bounds: [-82, 28, -82, 28] }, size).zoom).toBe(11);
  });

  test('puts a point in the middle of what a panel leaves', () => {
    // At zoom 2 the world is 2,048 points wide, so half of this panel is 22.5 degrees.
    expect(cameraFor({ centre: { lat: 0, lon: 0 }, zoom: 2 }, size, { left: 256 }).centre.lon).toBe(-22.5);
  });
});
