import { HOUR, MINUTE } from '@storm/core/time';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { alertServer, at, box, feature } from '../../test/alerts.ts';
import { cap, feedOf } from '../../test/cap.ts';
import { ORLANDO, TAMPA } from '../../test/nws-alert.ts';
import { floridaShapes, PointZones } from '../zones/point-zones.ts';
import { readIpawsFeed } from './ipaws/feed.ts';
import { readAlertList } from './nws/alert-list.ts';
import { UnreadArea } from './unread.ts';

const POLYGON = box(-82.5, 27.9, -82.4, 28);
const tornado = (given) => feature({ vtec: 'NEW.KTBW.TO.W.0001', geometry: POLYGON, ...given });
const changed = ({ geometry, properties }, changes) => ({
  geometry,
  properties: { ...properties, ...changes },
});
const read = (...features) => readAlertList(Buffer.from(JSON.stringify({ features })));
const elsewhere = () => feature({ event: 'Heat Advisory', geocode: { UGC: ['FLC086'], SAME: ['012086'] } });
const NO_TIMES = { sent: 'now', effective: null, expires: null, ends: null };

test.each([
  ['a null status', { status: null }],
  ['no end but its code', { ends: null, expires: null }],
  ['no name but its code', { event: null }],
  ['an end without an offset', { ends: '2024-10-09T17:35:00', expires: '2024-10-09T17:35:00' }],
  [
    'no offset at all',
    Object.fromEntries(['sent', 'effective'].map((name) => [name, '2024-10-09T16:50:00'])),
  ],
])('a tornado warning with %s is salvaged', (_, changes) => {
  expect(read(changed(tornado(), changes)).messages).toMatchObject([
    { alert: { event: 'Tornado Warning', sent: at(0), expires: at(45), geometry: POLYGON } },
  ]);
});

test('however its fields are spoiled, a warning is either read for its place or leaves that place in doubt', () => {
  const { properties } = tornado();
  const junk = fc.constantFrom(null, undefined, '', 'x', 0, [], {}, [null], true);
  const spoiled = fc.dictionary(fc.constantFrom(...Object.keys(properties)), junk);
  const where = new PointZones(TAMPA, floridaShapes([]));
  const isKept = fc.property(spoiled, fc.oneof(fc.constant(POLYGON), junk), (changes, geometry) => {
    const { messages, unread } = read({ geometry, properties: { ...properties, ...changes } });
    const isRead = messages.some(
      ({ alert, zones, ends }) => !ends && (alert.geometry || zones.includes('county/FLC057')),
    );
    return isRead || new UnreadArea(unread).holds(where);
  });
  fc.assert(isKept, { seed: 1, numRuns: 1000 });
});

const ring = POLYGON.coordinates[0];
const circle = (points) =>
  Array.from({ length: points }, (_, step) => [-82.4 + Math.cos(step) / 10, 28 + Math.sin(step) / 10]);

test.each([
  ['a point', ring.map(() => ring[0])],
  ['a line', [ring[0], ring[2], ring[0], ring[0]]],
  ['swapped', ring.map(([lon, lat]) => [lat, lon])],
  ['in the wrong hemisphere', ring.map(([lon, lat]) => [-lon, lat])],
  ['far from its county', ring.map(([lon, lat]) => [lon - 20, lat + 10])],
  ['too long', circle(5001)],
])('a polygon that is %s gives way to the codes', (_, points) => {
  const shape = `<polygon>${points.map(([lon, lat]) => `${lat},${lon}`).join(' ')}</polygon>`;
  expect([
    ...read(tornado({ geometry: { type: 'Polygon', coordinates: [points] } })).messages,
    ...readIpawsFeed(Buffer.from(feedOf(cap({ shape })))).messages,
  ]).toMatchObject(Array(2).fill({ alert: { geometry: null }, zones: ['county/FLC057'] }));
});

test('a polygon larger than a feed may be does not cost IPAWS the feed', () => {
  const shape = `<polygon>${'27.95,-82.46 '.repeat(700_000)}</polygon>`;
  expect(readIpawsFeed(Buffer.from(feedOf(cap({ shape })))).messages).toHaveLength(1);
});

test('an unreadable record keeps its last good version, and its area is not fresh until it is read', async () => {
  const server = await alertServer({ outlines: false });
  const [warning, other] = [tornado(), elsewhere()];
  const stateAt = async ({ lat, lon }) =>
    (await server.json(`/alerts?lat=${lat}&lon=${lon}`)).freshness.state;
  await server.list([warning, other]);
  for (let poll = 0; poll < 5; poll++)
    await server.list([changed(warning, { id: 'update', ...NO_TIMES }), other]);

  expect(server.eventsAt(TAMPA)).toEqual(['Tornado Warning']);
  expect([await stateAt(TAMPA), await stateAt(ORLANDO)]).toEqual(['stale', 'fresh']);
  expect((await server.json('/alerts')).freshness.state).toBe('stale');
  expect(server.alerts.freshnessAt(ORLANDO, TAMPA).state).toBe('stale');
  const status = async (...locations) => (await server.post('/status', { locations })).json();
  expect((await status(TAMPA, ORLANDO)).locations).toMatchObject([{ partial: true }, { partial: false }]);
  expect((await status(TAMPA)).freshness.state).toBe('stale');
  expect([server.alerts.unread()['nws-alerts'], server.alerts.problems().length]).toEqual([1, 1]);

  await server.list([warning, other]);
  expect([await stateAt(TAMPA), server.alerts.problems()]).toEqual(['fresh', []]);
});

test.each([
  ['is no record', 'nonsense'],
  ['names no area', feature({ geocode: null })],
])('a record that %s may cover any place', async (_, record) => {
  const server = await alertServer({ outlines: false });
  await server.list([record, elsewhere()]);
  expect(server.alerts.freshnessAt(ORLANDO).state).toBe('stale');
});

test("a county's message is salvaged, and one that cannot be leaves the county unchecked after the feed drops it", async () => {
  const server = await alertServer({ outlines: false });
  const sloppy = cap({ county: '012095' })
    .replace('<status>Actual</status>', '')
    .replace(at(0), '2024-10-09T16:50:00');
  await server.ipaws(sloppy, cap({ id: 'lost' }).replace(at(0), 'today'));
  expect(server.alerts.at(ORLANDO)).toMatchObject([{ sent: at(0) }]);

  const states = () => [TAMPA, ORLANDO].map((point) => server.alerts.localFreshnessAt(point).state);
  server.clock.advance(40 * MINUTE);
  await server.ipaws();
  expect([states(), server.alerts.unread().ipaws]).toEqual([['stale', 'fresh'], 1]);
  expect((await server.post('/status', { locations: [TAMPA] })).json().localAlerts).toBe('stale');
  server.clock.advance(2 * HOUR);
  await server.ipaws();
  expect(states()).toEqual(['fresh', 'fresh']);
});
