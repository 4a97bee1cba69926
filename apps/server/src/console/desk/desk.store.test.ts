import { MINUTE } from '@storm/core/time';
import { expect, test } from 'vitest';
import { box } from '../../../test/alerts.ts';
import { addressOf, arcgisLayer, pointRow, routeRow } from '../../../test/arcgis.ts';
import { countyServer, POINTS } from '../../../test/county.ts';
import { signedIn, updateDraft } from '../../../test/staff.ts';

const { A, B, C, inland } = POINTS;
const ORDER = 'A mandatory evacuation order is in effect for Zones A and B.';
const COAST = { zones: ['FLC115'], geometry: box(-82.7, 26.9, -82.4, 27.4) };

async function desk() {
  const server = await countyServer();
  const ana = await signedIn(server);
  async function map() {
    await ana.json('/map');
    await server.jobs.run('desk-phones');
    return ana.json('/map');
  }
  async function listShelter(SHELTER_STATUS) {
    const row = pointRow([inland.lon, inland.lat], { SHELTER_NAME: 'Booker High School', SHELTER_STATUS });
    server.mirror.serve(addressOf('FEMA_OPEN_SHELTERS_URL'), arcgisLayer([row]));
    await server.sources.poll('fema-open-shelters');
  }
  return { server, ana, map, listShelter };
}

test('a surge warning needs an order, the order needs confirming, and what is down is named', async () => {
  const { server, ana, listShelter } = await desk();
  const before = await ana.json('/needs');
  expect(before.unchecked).toEqual(['warnings', 'shelters']);
  expect(before.failingSources.map(({ name }) => name)).toContain('NWS watches and warnings');
  const { sources } = await server.json('/health');
  expect(new Set(Object.values(sources).map(({ name }) => name)).size).toBe(Object.keys(sources).length);

  await server.issue([server.alert('SS.W', COAST)]);
  await listShelter('FULL');
  expect(await ana.json('/needs')).toMatchObject({
    messages: [],
    unorderedCounties: ['Sarasota'],
    fullShelters: [{ name: 'Booker High School' }],
  });

  await server.send(ORDER);
  expect(await ana.json('/needs')).toMatchObject({
    messages: [{ order: { counties: ['Sarasota'] } }],
    unorderedCounties: [],
  });
});

test('phones are counted once under each thing, whatever their settings, and again when it changes', async () => {
  const { server, ana, map, listShelter } = await desk();
  const at = (...points) => points.map((point, index) => ({ id: `p${index}`, name: 'Home', ...point }));
  await server.register('a-and-b', at(A, B));
  await server.register('b', at(B), { prefs: [{ locationId: 'p0', source: 'nws', enabled: false }] });
  await server.register('c-and-inland', at(C, inland));
  await server.register('miami', at({ lat: 25.77, lon: -80.19 }));
  await server.send(ORDER);
  await listShelter('OPEN');
  const tornado = (number, west, east) =>
    server.alert('TO.W', { number, zones: ['FLC115'], geometry: box(west, 27.1, east, 27.3) });
  await server.issue([tornado(1, -82.46, -82.45), tornado(2, -82.46, -82.43)]);
  expect((await ana.json('/map')).phones).toBeNull();

  const { orders, phones, alertCounties } = await map();
  const counts = ({ under }) =>
    Object.entries(under)
      .map(([key, count]) => `${key.split(' ')[0]} ${count}`)
      .sort();
  expect(orders).toMatchObject([{ county: 'Sarasota', action: 'mandatory', zones: ['A', 'B'] }]);
  expect(Object.values(alertCounties)).toContainEqual(['Sarasota']);
  expect(phones.total).toBe(4);
  expect(phones.under).toMatchObject({
    'order Sarasota mandatory': 2,
    'orders mandatory': 2,
    'alerts Tornado Warning': 2,
  });
  expect(counts(phones)).toEqual(expect.arrayContaining(['alert 1', 'alert 2', 'shelter 1']));

  // A new order is counted at once, and a new phone at the next census.
  await server.send('A mandatory evacuation order is in effect for Zone C.');
  await server.delivered();
  expect((await map()).phones.under['order Sarasota mandatory']).toBe(3);
  await server.register('new', at(A));
  await server.delivered();
  expect((await map()).phones.total).toBe(4);
  server.clock.advance(MINUTE);
  expect((await map()).phones.under['order Sarasota mandatory']).toBe(4);
});

test('counting gives way while a push looks for its phones, and the handover lists what was sent', async () => {
  const { server, ana, map } = await desk();
  await server.live('one', A);
  await server.delivered();
  await ana.submit(updateDraft());
  await server.jobs.run('console-sync');
  expect((await map()).phones).toBeNull();
  await server.delivered();
  expect((await map()).phones.total).toBe(1);

  server.serveList([server.alert('SS.W', COAST)]);
  await server.sources.poll('nws-alerts');
  await ana.submit(updateDraft({ title: 'Another' }));
  await server.jobs.run('console-sync');
  expect((await map()).phones.under).toEqual({});
  await server.delivered();
  expect(Object.values((await map()).phones.under)).toEqual([1]);
  expect((await ana.json('/desk')).sent).toMatchObject(
    Array(2).fill({ author: { name: 'Ana Ruiz' }, draft: { kind: 'update' } }),
  );
});

test("a county's message that cannot be read leaves messages unchecked", async () => {
  const { server, ana } = await desk();
  await server.serve('<alert><identifier>broken</identifier></alert>');
  expect((await ana.json('/needs')).unchecked).toContain('messages');
});

test('a route that staff close is on the map, though no closure marks a point of it', async () => {
  const { server, ana } = await desk();
  const path = [A, inland].map(({ lat, lon }) => [lon, lat]);
  server.mirror.serve(addressOf('EVAC_ROUTES_URL'), arcgisLayer([routeRow('Clark Rd', path)]));
  await server.sources.poll('fdem-routes');
  const [{ id }] = await ana.json('/features?q=clark');
  await ana.put('/edits', {
    kind: 'status',
    subjectId: id,
    status: 'closed',
    note: 'Flooded.',
    lastsHours: 1,
  });
  expect((await ana.json('/map')).closedRoutes).toMatchObject([
    { id, name: 'Clark Rd', county: 'Sarasota', note: 'Flooded.', author: 'Ana Ruiz' },
  ]);
});

test('a phone on an island too small to draw is counted under its county’s watch', async () => {
  const { server, map } = await desk();
  const parts = [COAST.geometry, box(-82.753, 27.2, -82.75, 27.203)];
  const geometry = { type: 'MultiPolygon', coordinates: parts.map(({ coordinates }) => coordinates) };
  server.mirror.serve('api.weather.gov/zones/', ({ address }) =>
    address.endsWith('/FLC115') ? { geometry } : { features: [{ properties: { id: 'FLC115' } }] },
  );
  await server.sources.poll('nws-zones');
  await server.live('island', { lat: 27.2015, lon: -82.7515 });
  await server.issue([server.alert('TO.A', { zones: ['FLC115'], geometry: null })]);
  expect(Object.values((await map()).phones.under)).toEqual([1]);
});
