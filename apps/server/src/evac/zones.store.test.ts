import { gunzipSync } from 'node:zlib';
import { EvacPack, reportFromPack } from '@storm/core/situation/offline-pack';
import { EvacReport } from '@storm/core/situation/report';
import { contains } from '@storm/core/geo/geometry';
import { expect, test, vi } from 'vitest';
import { addressOf, arcgisLayer, arcgisMirror, boxRing, zoneRow } from '../../test/arcgis.ts';
import { emptyStore, testServer } from '../../test/server.ts';

const BOW_TIE = [
  [-82.44, 27.2],
  [-82.42, 27.22],
  [-82.42, 27.2],
  [-82.44, 27.22],
];
const ZONES = [
  zoneRow('ZONE B', [boxRing(-82.56, 27.2, -82.5, 27.3), boxRing(-82.52, 27.24, -82.51, 27.25)]),
  zoneRow('A', [boxRing(-82.56, 27.2, -82.54, 27.3)]),
  zoneRow('C', [BOW_TIE]),
  zoneRow('D', [boxRing(-9190000, 3150000, -9180000, 3160000)], 'MANATEE'),
  { properties: { EZone: 'E' }, geometry: null },
];

async function withZones(given = {}) {
  const mirror = await arcgisMirror();
  mirror.layer('EVAC_ZONES_URL', ZONES);
  const server = await testServer({ mirror: mirror.url, ...given });
  await server.sources.poll('fdem-zones');
  return { mirror, server };
}

const zoneOf = async (server, lat, lon) => (await server.json(`/evac?lat=${lat}&lon=${lon}`)).zone;

test('with every source down, nothing is known and nothing is called clear', async () => {
  const server = await testServer();
  await server.sources.poll('fdem-zones');
  expect(EvacReport.parse(await server.json('/evac?lat=27.27&lon=-82.55'))).toMatchObject({
    zone: { result: 'unknown', because: 'not-loaded' },
    surge: { result: 'unknown' },
    freshness: { state: 'unavailable' },
  });
  expect((await server.json('/evac/pack?lat=27.27&lon=-82.55')).freshness.state).toBe('unavailable');
  expect((await server.get('/evac/tiles/zones/8/69/107')).headers['cache-control']).toBe('no-store');
});

test('nested, holed and self-crossing zones answer, and bad rows are left out', async () => {
  const { server } = await withZones();
  expect(await zoneOf(server, 27.27, -82.55)).toEqual({ result: 'in', zoneLetter: 'A' });
  expect(await zoneOf(server, 27.27, -82.539)).toEqual({ result: 'in', zoneLetter: 'B', edgeOf: 'A' });
  expect(await zoneOf(server, 27.245, -82.515)).toEqual({ result: 'outside', zoneLetter: null });
  expect(await zoneOf(server, 27.21, -82.438)).toEqual({ result: 'in', zoneLetter: 'C' });
  expect(await zoneOf(server, 28.54, -81.38)).toMatchObject({ result: 'unknown', because: 'no-county-data' });
  expect(await zoneOf(server, 33.75, -84.39)).toMatchObject({
    result: 'unknown',
    because: 'outside-florida',
  });
  expect(server.logs).toContainEqual(expect.objectContaining({ source: 'fdem-zones', count: 2 }));

  expect(server.evac.zonesOf('12115')).toEqual(['A', 'B', 'C']);
  const area = await server.evac.zoneArea('12115', ['A', 'C']);
  expect(
    [
      [27.27, -82.55],
      [27.21, -82.438],
      [27.27, -82.52],
    ].map(([lat, lon]) => contains(area, { lat, lon })),
  ).toEqual([true, true, false]);
  expect(await server.evac.zoneArea('12095', ['A'])).toBeUndefined();
});

test('in a county with a zone that cannot be read, nobody is told that they are outside', async () => {
  const { mirror, server } = await withZones();
  mirror.layer('EVAC_ZONES_URL', [ZONES[0], { ...ZONES[1], geometry: null }]);
  await server.sources.poll('fdem-zones');
  expect(await zoneOf(server, 27.27, -82.52)).toEqual({ result: 'in', zoneLetter: 'B' });
  expect(await zoneOf(server, 27.27, -82.4)).toMatchObject({ result: 'unknown', because: 'no-county-data' });
  expect((await server.json('/evac/pack?lat=27.27&lon=-82.4')).mappedCounties).toEqual([]);
});

test('a broken run keeps the last good zones, and a good one replaces them', async () => {
  const { mirror, server } = await withZones();
  const redrawn = ['C', 'C', 'C', 'D', 'D'].map((name) =>
    zoneRow(name, [boxRing(-82.56, 27.2, -82.5, 27.3)]),
  );
  const onPageTwo = (reply) => ({ spoil: (offset) => (offset ? reply : undefined) });
  const breakages = [
    [
      redrawn,
      onPageTwo({ error: { code: 500, message: 'Unable to complete operation.' } }),
      'ArcGIS error 500: Unable to complete operation.',
    ],
    [redrawn, onPageTwo('<html>Down for maintenance</html>'), 'ArcGIS sent something other than JSON'],
    [redrawn, onPageTwo({ features: [] }), 'read 2 of 5 rows'],
    [redrawn, onPageTwo({ features: redrawn.slice(0, 2), exceededTransferLimit: true }), 'read 6 of 5 rows'],
    [redrawn, { spoil: () => ({ features: redrawn.slice(0, 2) }) }, 'read 2 of 5 rows'],
    [redrawn.map((row) => ({ ...row, geometry: null })), {}, 'the layer is empty'],
    [[], {}, 'the layer is empty'],
    [redrawn.map((row) => ({ ...row, properties: { Renamed: 'C' } })), {}, 'the layer is empty'],
  ];
  for (const [rows, options, problem] of breakages) {
    mirror.layer('EVAC_ZONES_URL', rows, options);
    await server.sources.poll('fdem-zones');
    expect(server.sources.health()['fdem-zones']).toMatchObject({ state: 'stale', problem });
    expect((await zoneOf(server, 27.27, -82.55)).zoneLetter).toBe('A');
  }
  mirror.serve(addressOf('EVAC_ZONES_URL', 1), arcgisLayer(redrawn));
  await server.sources.poll('fdem-zones');
  expect((await zoneOf(server, 27.27, -82.55)).zoneLetter).toBe('C');
});

test('a page that is too large is asked for again in parts', async () => {
  const mirror = await arcgisMirror();
  const bulky = ZONES.slice(0, 2).map((row) => ({ ...row, padding: 'x'.repeat(4 * 2 ** 20) }));
  mirror.layer('EVAC_ZONES_URL', bulky);
  const server = await testServer({ mirror: mirror.url });
  await server.sources.poll('fdem-zones');
  expect(mirror.requests.flatMap(({ query }) => query.get('resultRecordCount') ?? [])).toEqual([
    '8',
    '2',
    '1',
    '1',
  ]);
  expect(server.evac.zonesOf('12115')).toEqual(['A', 'B']);
});

test('an unedited layer is not downloaded again, and another process answers from the store', async () => {
  const store = await emptyStore();
  const { mirror, server } = await withZones({ store });
  mirror.requests.length = 0;
  await server.sources.poll('fdem-zones');
  expect(mirror.requests.map(({ query }) => query.get('f'))).toEqual(['json', 'json']);

  const other = await testServer({ store });
  await vi.waitUntil(() => other.sources.health()['fdem-zones'].state === 'fresh', {
    timeout: 20_000,
    interval: 1,
  });
  expect((await zoneOf(other, 27.27, -82.55)).zoneLetter).toBe('A');
});

test('tiles and packs are cut from the same zones', async () => {
  const { server } = await withZones();
  const tile = await server.get('/evac/tiles/zones/8/69/107', { 'accept-encoding': 'gzip' });
  const { VectorTile } = await import('@mapbox/vector-tile');
  const { PbfReader } = await import('pbf');
  const { zones } = new VectorTile(new PbfReader(gunzipSync(tile.rawPayload))).layers;
  expect({ ...zones.feature(zones.length - 1).properties }).toEqual({
    name: 'A',
    county: 'Sarasota',
    rank: 0,
  });
  expect(
    (await server.get('/evac/tiles/zones/8/69/107', { 'if-none-match': tile.headers.etag })).statusCode,
  ).toBe(304);
  expect((await server.json('/evac/tiles/zones/2/69/1')).message).toBe(
    'x: there is no such tile at this zoom',
  );

  const pack = EvacPack.parse(await server.json('/evac/pack?lat=27.26&lon=-82.53'));
  for (const [lat, lon] of [
    [27.27, -82.55],
    [27.27, -82.539],
    [27.245, -82.515],
    [27.28, -82.495],
  ]) {
    expect(reportFromPack(pack, { lat, lon, county: 'Sarasota' }).zone).toEqual(
      await zoneOf(server, lat, lon),
    );
  }
});

test('an address is a setting, and may be pasted with its query', async () => {
  const mirror = await arcgisMirror();
  mirror.serve('gis.example/Zones/FeatureServer/3', arcgisLayer(ZONES));
  const EVAC_ZONES_URL =
    'https://gone.example/0, https://gis.example/Zones/FeatureServer/3/query?where=1=1&outFields=a,b';
  const server = await testServer({ mirror: mirror.url, env: { EVAC_ZONES_URL } });
  await server.sources.poll('fdem-zones');
  expect((await zoneOf(server, 27.27, -82.55)).zoneLetter).toBe('A');
  await expect(testServer({ env: { EVAC_ZONES_URL: 'zones.gdb' } })).rejects.toThrow(
    'EVAC_ZONES_URL is not valid',
  );
});
