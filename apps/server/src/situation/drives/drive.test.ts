import { passingOf } from '@storm/core/situation/drive';
import { DAY, HOUR, MINUTE, toInstant } from '@storm/core/time';
import { expect, test } from 'vitest';
import { alertServer, at, box, feature, NOW } from '../../../test/alerts.ts';
import { arcgisMirror, pointRow, routeRow } from '../../../test/arcgis.ts';
import { cap } from '../../../test/cap.ts';
import { staffRecords, testServer } from '../../../test/server.ts';

const TAMPA_TO_FORT_LAUDERDALE = '/evac/drive?lat=27.95&lon=-82.46&toLat=26.12&toLon=-80.14';
const ON_ALLIGATOR_ALLEY = [-80.95, 26.168];

test("while another state's outlines are missing, a drive into or through it is not called clear", async () => {
  const server = await alertServer();
  const geocode = { UGC: ['GAZ999'], SAME: ['013121'] };
  await server.list([feature({ event: 'Hurricane Warning', geocode })]);
  const stateOf = async (query) => (await server.json(`/evac/drive?${query}`)).sources.alerts;
  expect(await stateOf('lat=27.95&lon=-82.46&toLat=33.75&toLon=-84.39')).toBe('stale');
  expect(await stateOf('lat=33.75&lon=-84.39&toLat=27.95&toLon=-82.46')).toBe('stale');
  expect(await stateOf('lat=27.95&lon=-82.46&toLat=28.54&toLon=-81.38')).toBe('fresh');
});

test("a destination's order outlasts its message", async () => {
  const server = await alertServer();
  await server.ipaws(cap({ id: 'order', description: 'Mandatory evacuation for Zones A, B and C.' }));
  server.clock.advance(2 * DAY);
  const at = async (end) => (await server.json(`/evac/drive?lat=30.44&lon=-84.28&${end}`)).destination;
  expect(await at('toLat=27.95&toLon=-82.46')).toMatchObject({ alerts: [], hasOrder: true });
  expect((await at('toLat=28.54&toLon=-81.38')).hasOrder).toBe(false);
});

test('a drive names its highways in order, and its line runs from the start to the end', async () => {
  const server = await alertServer();
  const { roads, line } = await server.json('/evac/drive?lat=27.77&lon=-82.64&toLat=28.54&toLon=-81.38');
  expect(roads.filter((road) => road.startsWith('I-')).slice(-2)).toEqual(['I-275', 'I-4']);
  expect(line.type).toBe('LineString');
  expect([line.coordinates[0], line.coordinates.at(-1)]).toEqual([
    [expect.closeTo(-82.64, 1), expect.closeTo(27.77, 1)],
    [expect.closeTo(-81.38, 1), expect.closeTo(28.54, 1)],
  ]);
});

test('warnings are those on the road, each timed for when the car could be in it', async () => {
  const server = await alertServer();
  const overFortMyers = box(-82, 26.5, -81.6, 26.7);
  await server.list([
    feature({ event: 'Tornado Warning', geometry: overFortMyers, ends: 45 }),
    feature({ event: 'Flash Flood Warning', geometry: overFortMyers, ends: 240 }),
    feature({ event: 'Flood Warning', geometry: overFortMyers, onset: at(900), ends: 1200 }),
    // Lake Okeechobee is on the straight line, and far from I-75.
    feature({ event: 'Severe Thunderstorm Warning', geometry: box(-81.2, 26.7, -80.7, 27.1) }),
  ]);
  const drive = await server.json(TAMPA_TO_FORT_LAUDERDALE);
  const passed = drive.alerts.map((alert) => [alert.event, passingOf(alert, drive, NOW).when]);
  expect(Object.fromEntries(passed)).toEqual({
    'Tornado Warning': 'ends-before',
    'Flash Flood Warning': 'in-force',
    'Flood Warning': 'begins-after',
  });
  expect(drive.alerts[0]).toMatchObject({
    alongKm: expect.closeTo(190, -1.5),
    untilKm: expect.closeTo(218, -1.5),
  });
});

test.each([
  ['ends sooner', { ends: 45 }],
  ['begins later', { onset: at(900), ends: 1200 }],
])('a watch is in force on the road although its first stretch %s', async (_, times) => {
  const server = await alertServer();
  const watch = { event: 'Flood Watch', vtec: 'CON.KTBW.FA.A.0007' };
  await server.list([
    feature({ ...watch, zones: ['FLZ165'], geometry: box(-82, 26.5, -81.6, 26.7), ...times }),
    feature({ ...watch, zones: ['FLZ070'], geometry: box(-81.2, 26.1, -80.8, 26.3), ends: 600 }),
  ]);
  const drive = await server.json(TAMPA_TO_FORT_LAUDERDALE);
  expect(drive.alerts.map((alert) => passingOf(alert, drive, NOW).when)).toEqual(['in-force']);
});

async function withAlligatorAlley() {
  const mirror = await arcgisMirror();
  const server = await testServer({ mirror: mirror.url });
  const [lon, lat] = ON_ALLIGATOR_ALLEY;
  const route = routeRow('I-75', [
    [lon - 0.1, lat],
    [lon + 0.05, lat],
  ]);
  mirror.layer('EVAC_ROUTES_URL', [
    { ...route, properties: { ...route.properties, NAMELSAD: 'Collier County' } },
  ]);
  await server.sources.poll('fdem-routes');
  await server.json('/evac?lat=26.17&lon=-80.95');
  return {
    async report(highway) {
      const row = { descriptionen: 'All lanes closed.', type: 'closure', highway };
      mirror.layer('FDOT_ROAD_EVENTS_URL', [pointRow(ON_ALLIGATOR_ALLEY, row)]);
      await server.sources.poll('fdot-road-events');
    },
    async staffSay(status) {
      server.clock.advance(MINUTE);
      const [editedAt, expiresAt] = [0, HOUR].map((ms) => toInstant(server.clock.now() + ms));
      const subjectId = server.evac.search('I-75')[0].id;
      await server.evac.readStaffRecords(
        staffRecords({ edit: [{ kind: 'status', subjectId, status, note: 'Smoke.', editedAt, expiresAt }] }),
      );
    },
    async drive() {
      const { roads, closures } = await server.json(TAMPA_TO_FORT_LAUDERDALE);
      return { takesTheAlley: roads.join().includes('I-75,I-595'), closures };
    },
  };
}

test.each(['I-75', 'Everglades Parkway'])(
  'Tampa to Fort Lauderdale goes round a closure reported on %s, until staff call the road open',
  async (highway) => {
    const { report, staffSay, drive } = await withAlligatorAlley();
    await report(highway);
    expect(await drive()).toMatchObject({
      takesTheAlley: false,
      closures: [{ road: 'I-75', effect: 'avoided' }],
    });
    await staffSay('open');
    expect(await drive()).toEqual({ takesTheAlley: true, closures: [] });
  },
);

test('a road that staff close is avoided, and listed once', async () => {
  const { staffSay, drive } = await withAlligatorAlley();
  await staffSay('closed');
  expect(await drive()).toMatchObject({
    takesTheAlley: false,
    closures: [{ description: 'I-75 is closed in Collier County. Smoke.', effect: 'avoided' }],
  });
});
