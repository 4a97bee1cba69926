import { AlertsReply, ShapesReply } from '@storm/core/alerts/status';
import { StatusReply } from '@storm/core/situation/status';
import { contains, distanceToKm } from '@storm/core/geo/geometry';
import { DAY, HOUR, MINUTE } from '@storm/core/time';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { ACTIVE, alertServer, at, box, feature, OUTLINES } from '../../test/alerts.ts';
import { emptyStore } from '../../test/server.ts';

const TAMPA = { lat: 27.95, lon: -82.46 };
const PLANT_CITY = { lat: 28.01, lon: -82.12 };
const LAKELAND = { lat: 28.04, lon: -81.95 };
const BRIDGE = { lat: 27.66, lon: -82.58 };
const ATLANTA = { lat: 33.75, lon: -84.39 };

const tornado = (given) =>
  feature({ vtec: 'NEW.KTBW.TO.W.0001', geometry: box(-82.5, 27.9, -82.4, 28), ...given });
const hurricane = () =>
  feature({
    event: 'Hurricane Warning',
    vtec: 'CON.KTBW.HU.W.1014',
    zones: ['FLZ151'],
    geometry: OUTLINES['forecast/FLZ151'],
    ends: null,
  });
const floodWatch = (given) =>
  feature({ event: 'Flood Watch', vtec: 'NEW.KTBW.FA.A.0004', zones: ['FLZ151'], ends: 600, ...given });
const scene = () => [
  floodWatch(),
  feature({ event: 'Tornado Watch', severity: 'Extreme', vtec: 'NEW.KTBW.TO.A.0690', ends: 240 }),
  feature({
    event: 'Red Flag Warning',
    vtec: 'NEW.KTBW.FW.W.0001',
    zones: ['FLZ151'],
    affectedZones: ['https://api.weather.gov/zones/fire/FLZ151'],
  }),
  hurricane(),
  tornado(),
];

test('a point gets polygons that hold it and its county, forecast and fire zones, most urgent first', async () => {
  const server = await alertServer();
  await server.list(scene());
  const reply = AlertsReply.parse(await server.json('/alerts?lat=27.95&lon=-82.46'));
  expect(reply.alerts.map(({ event }) => event)).toEqual([
    'Tornado Warning',
    'Hurricane Warning',
    'Tornado Watch',
    'Flood Watch',
  ]);
  expect(reply.freshness).toEqual({ state: 'fresh', checkedAt: at(0) });
  expect(server.eventsAt(PLANT_CITY)).toEqual(['Red Flag Warning', 'Tornado Watch']);
  expect(server.eventsAt(LAKELAND)).toEqual([]);
  expect(server.eventsAt(BRIDGE)).toEqual(['Hurricane Warning', 'Tornado Watch', 'Flood Watch']);
  expect(server.eventsAt({ lat: 27.95, lon: -82.71 })).toEqual([]);
  expect(server.alerts.jurisdictionAt(TAMPA)).toEqual({
    county: '12057',
    forecastZone: 'FLZ151',
    office: 'TBW',
  });

  const { shapes } = ShapesReply.parse(await server.json('/alerts/shapes'));
  expect(contains(shapes.find(({ event }) => event === 'Tornado Watch').geometry, PLANT_CITY)).toBe(true);

  // What push relies on.
  const point = fc.record({
    lat: fc.integer({ min: 27400, max: 28400 }),
    lon: fc.integer({ min: -82900, max: -81800 }),
  });
  const agrees = fc.property(point, (thousandths) => {
    const spot = { lat: thousandths.lat / 1000, lon: thousandths.lon / 1000 };
    const covering = server.alerts.active().filter((active) => active.covers(spot));
    expect(covering.map(({ alert }) => alert.event)).toEqual(server.eventsAt(spot));
    for (const active of server.alerts.active()) {
      const isCovered = covering.includes(active);
      expect(isCovered || !active.inside.some((area) => contains(area, spot))).toBe(true);
      expect(!isCovered || active.areas.some((area) => distanceToKm(area, spot) <= active.marginKm)).toBe(
        true,
      );
    }
  });
  fc.assert(agrees, { seed: 1, numRuns: 400 });
});

test('the first list is served by county, marked approximate, until the outlines come', async () => {
  const server = await alertServer({ outlines: false });
  const changes = [];
  server.alerts.onChange(() => changes.push(server.eventsAt(PLANT_CITY)));
  await server.list([floodWatch()]);
  expect(server.alerts.at(PLANT_CITY)).toMatchObject([{ event: 'Flood Watch', approximate: true }]);
  expect(contains(server.alerts.active()[0].alert.geometry, PLANT_CITY)).toBe(true);
  await server.sources.poll('nws-zones');
  expect([changes[0], changes.at(-1)]).toEqual([['Flood Watch'], []]);
  expect(server.alerts.at(TAMPA)[0].approximate).toBeUndefined();
});

test('other states get their zones on first need, and nothing from across the state line', async () => {
  const server = await alertServer();
  await server.list([
    floodWatch({
      zones: ['GAZ033', 'FLZ024'],
      geocode: { UGC: ['GAZ033', 'FLZ024'], SAME: ['013121', '012089'] },
    }),
  ]);
  expect(await server.json('/alerts?lat=33.75&lon=-84.39')).toMatchObject({ alerts: [], partial: true });
  await server.sources.poll('nws-zones');
  expect(server.eventsAt(ATLANTA)).toEqual(['Flood Watch']);
  expect((await server.json('/alerts?lat=33.75&lon=-84.39')).partial).toBeUndefined();
  expect(server.eventsAt({ lat: 30.78, lon: -81.66 })).toEqual([]);
  const asked = server.mirror.requests.length;
  await server.sources.poll('nws-zones');
  expect(server.mirror.requests.length).toBe(asked);
});

test('a failed, unreadable or outdated poll changes nothing and is marked stale', async () => {
  const server = await alertServer();
  expect(await server.json('/alerts')).toEqual({
    alerts: [],
    freshness: { state: 'unavailable', checkedAt: null },
  });
  const faults = [
    (_, response) => response.writeHead(503).end(),
    '<html>Access Denied</html>',
    { title: 'Unexpected Problem' },
    { features: [{ properties: { renamed: true } }] },
    { features: [], updated: at(-5) },
    (_, response) =>
      response.writeHead(200, { 'content-encoding': 'gzip' }).end(Buffer.from([31, 139, 8, 0])),
  ];
  const features = [hurricane(), tornado()];
  for (const fault of faults) {
    await server.list(features);
    server.mirror.serve(ACTIVE, fault);
    for (let poll = 0; poll < 5; poll++) await server.sources.poll('nws-alerts');
    expect(server.eventsAt(TAMPA)).toEqual(['Tornado Warning', 'Hurricane Warning']);
    expect(server.alerts.freshness().state).toBe('stale');
  }
  server.clock.advance(24 * HOUR);
  expect(server.alerts.at(TAMPA)).toMatchObject([{ event: 'Hurricane Warning', untilFurtherNotice: true }]);
});

test('only a cancel or an expiry is an ending, and a cancel goes by its counties', async () => {
  const server = await alertServer();
  const endingsAt = (point) =>
    server.alerts
      .endings()
      .filter((ending) => ending.appliesTo(point))
      .map(({ reason }) => reason);
  const issued = tornado({ sent: -10, zones: ['FLC057', 'FLC105'], geometry: box(-82.5, 27.9, -81.9, 28.1) });
  await server.list([issued, hurricane()]);
  for (let poll = 0; poll < 4; poll++) await server.list([issued]);
  expect([server.eventsAt(TAMPA), server.alerts.endings()]).toEqual([['Tornado Warning'], []]);

  // The active list never holds the cancel, and the cancel carries the polygon that is still warned.
  const cancel = tornado({
    vtec: 'CAN.KTBW.TO.W.0001',
    messageType: 'Cancel',
    geometry: box(-82, 27.9, -81.9, 28.1),
    replaces: [issued],
  });
  server.mirror.serve('api.weather.gov/alerts', { features: [cancel] });
  await server.list([]);
  expect([server.eventsAt(TAMPA), endingsAt(TAMPA)]).toEqual([[], ['cancelled']]);
  expect([server.eventsAt(LAKELAND), endingsAt(LAKELAND)]).toEqual([['Tornado Warning'], []]);
  expect(await server.json('/alerts/event?key=KTBW.TO.W.0001.2024&lat=27.95&lon=-82.46')).toMatchObject({
    alert: null,
    ending: { event: 'Tornado Warning', reason: 'cancelled', endedAt: at(0) },
  });
  server.clock.advance(45 * MINUTE);
  expect([server.eventsAt(LAKELAND), endingsAt(LAKELAND)[0]]).toEqual([[], 'expired']);
});

test('a zone keeps its outline when its renewal is answered with "not found"', async () => {
  const server = await alertServer();
  server.mirror.fail('api.weather.gov/zones/forecast/FLZ151', 404);
  server.clock.advance(8 * DAY);
  await server.sources.poll('nws-zones');
  expect(server.alerts.jurisdictionAt(TAMPA)).toMatchObject({ forecastZone: 'FLZ151' });
});

test("Florida zones that always fail do not keep another state's from being fetched", async () => {
  const server = await alertServer({ outlines: false });
  const broken = [1, 2, 3, 4, 5, 6, 7, 8].map((number) => `FLZ90${number}`);
  server.mirror.fail('api.weather.gov/zones/forecast/FLZ9');
  await server.list([floodWatch({ zones: [...broken, 'GAZ033'] })]);
  for (let polls = 0; polls < 3; polls++) await server.sources.poll('nws-zones');
  expect(server.eventsAt(ATLANTA)).toEqual(['Flood Watch']);
});

test('a restart with the weather service down keeps the alerts and the outlines', async () => {
  const store = await emptyStore();
  const first = await alertServer({ store });
  await first.list([floodWatch({ zones: ['FLZ151', 'GAZ033'] })]);
  await first.sources.poll('nws-zones');
  await first.close();
  const second = await alertServer({ store, outlines: false });
  expect([TAMPA, ATLANTA, PLANT_CITY].map(second.eventsAt)).toEqual([['Flood Watch'], ['Flood Watch'], []]);
});

test('the status gives each alert once for all places, and a 304 while nothing changes', async () => {
  const server = await alertServer();
  const features = scene();
  await server.list(features);
  const body = { locations: [TAMPA, LAKELAND, PLANT_CITY] };
  const reply = await server.post('/status', body);
  const { alerts, locations, localAlerts } = StatusReply.parse(reply.json());
  expect(alerts.map(({ geometry }) => geometry)).toEqual(Array(5).fill(null));
  expect(locations.map((location) => location.alerts.map((index) => alerts[index].event))).toEqual(
    body.locations.map(server.eventsAt),
  );
  expect(localAlerts).toBe('unavailable');
  expect((await server.post('/status', { ...body, geometry: true })).json().alerts[0].geometry.type).toBe(
    'Polygon',
  );

  server.clock.advance(MINUTE);
  await server.list(features);
  expect((await server.post('/status', body, { 'if-none-match': reply.headers.etag })).statusCode).toBe(304);

  const refusals = await Promise.all([
    server.post('/status', { locations: Array(12).fill(TAMPA) }),
    server.post('/status', { locations: [{ lat: 91, lon: 0 }] }),
    server.get('/alerts?lat=&lon=-82'),
    server.get('/alerts?lat=27'),
  ]);
  expect(refusals.map((refusal) => `${refusal.statusCode} ${refusal.json().message.split(':')[0]}`)).toEqual([
    '400 locations',
    '400 locations.0.lat',
    '400 lat',
    '400 lon',
  ]);
});
