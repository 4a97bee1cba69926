import { roundPoint } from '@storm/core/geo/point';
import { HOUR, MINUTE } from '@storm/core/time';
import { TOWNS } from '@storm/florida/towns';
import { expect, test } from 'vitest';
import { addressOf, arcgisLayer, zoneRow } from '../../../test/arcgis.ts';
import { countyServer, POINTS } from '../../../test/county.ts';
import { boxAround, failWith, timeTravel } from '../../../test/phones.ts';

const { A, B, C, inland } = POINTS;
const CIVIL = { code: 'CEM', event: 'Civil Emergency Message' };
const ORDER = 'A mandatory evacuation is ordered for Zone A and all mobile homes.';

/** Each phone's titles, with "!" for the warning sound. */
async function heard(server) {
  const pushes = await server.delivered();
  const line = ({ phone, title, sound }) =>
    `${phone}: ${title.replace(': Home', '')}${sound === 'warning.wav' ? '!' : ''}`;
  return pushes.map(line).sort();
}

test("each phone hears of a county's sequence in words for its place, and of nothing twice", async () => {
  const server = await countyServer();
  await server.live('a', A, 'house');
  await server.live('b', B, 'apartment');
  await server.live('house', inland, 'house');
  await server.live('mobile', inland, 'mobile');
  await server.live('undelivered', inland);
  const after = (words, more) => server.send(words, more).then(() => heard(server));
  const OTHERS = 'Evacuation order for others nearby';

  expect(await after('A voluntary evacuation is recommended for Zone A.', CIVIL)).toEqual([
    'a: Consider leaving',
    ...['b', 'house', 'mobile', 'undelivered'].map((phone) => `${phone}: ${OTHERS}`),
  ]);
  expect(await after(ORDER)).toEqual([
    'a: Leave now!',
    `b: ${OTHERS}`,
    `house: ${OTHERS}`,
    'mobile: Leave now!',
    `undelivered: ${OTHERS}!`,
  ]);
  expect(await after(ORDER)).toEqual([]);
  expect(await after('The mandatory evacuation now includes Zone B.')).toEqual([
    'b: Leave now!',
    `house: ${OTHERS}`,
  ]);
  expect(await after('It is now too late to evacuate. Shelter in place.', { code: 'SPW' })).toEqual(
    ['a', 'b', 'house', 'mobile', 'undelivered'].map((phone) => `${phone}: Shelter in place now!`),
  );
  server.clock.advance(3 * HOUR);
  expect(await after('Zone B may return.', CIVIL)).toEqual(['b: Evacuation order lifted']);
  expect(await after('A mandatory evacuation is ordered for Zone B.')).toEqual([
    'b: Leave now!',
    `house: ${OTHERS}`,
  ]);
  expect(await after('All evacuation orders are lifted.', CIVIL)).toEqual(
    ['a', 'b', 'mobile', 'undelivered'].map((phone) => `${phone}: Evacuation order lifted`),
  );
});

test('a push names the zone, the others or the doubt, and the deadline', async () => {
  const server = await countyServer();
  await server.live('a', A, 'house');
  await server.live('c', C);
  await server.live('es', A, 'house', { language: 'es' });
  await server.send('Zone A and all mobile homes must evacuate by 9 PM.');
  const pushes = Object.fromEntries((await server.delivered()).map((push) => [push.phone, push]));
  expect(pushes.a).toMatchObject({
    title: 'Leave by 9 PM EDT: Home',
    body: expect.stringMatching(/^Mandatory evacuation: Zone A\./),
  });
  expect(pushes.c.body).toMatch(
    /^Evacuation order for others: Zone A; mobile homes and RVs\. Also ordered out: mobile homes/,
  );
  expect(pushes.es.title).toBe('Salga antes de 9 PM EDT: Home');
});

test('a phone with two places gets one push, for the one that must leave', async () => {
  const server = await countyServer();
  const places = [
    { id: 'work', name: 'Work', ...C, home: 'house' },
    { id: 'home', name: 'Home', ...A, home: 'house' },
  ];
  await server.register('early', places);
  await server.delivered();
  await server.send(ORDER);
  await server.register('late', places);
  expect(await heard(server)).toEqual(['early: Leave now!', 'late: Leave now!']);
});

test('a phone that registers is told what stands, once, and nothing after a lift', async () => {
  const server = await countyServer();
  await server.send(ORDER);
  await server.delivered();
  await server.live('during', inland, 'house');
  expect(await heard(server)).toEqual(['during: Evacuation order for others nearby']);
  await server.live('during', inland, 'mobile');
  expect(await heard(server)).toEqual(['during: Leave now!']);

  await server.send('All evacuation orders are lifted.', CIVIL);
  await server.live('after', A, 'mobile');
  expect(await heard(server)).toEqual(['during: Evacuation order lifted']);
});

test('an order that is lifted while its push waits is not sent', async () => {
  const server = await countyServer();
  const quiet = {
    prefs: [{ locationId: 'home', source: 'emergency_mgmt', quietStart: '16:00', quietEnd: '18:00' }],
  };
  await server.live('a', A, 'house', quiet);
  await server.live('b', B, 'house', quiet);
  await server.send('A voluntary evacuation is recommended for Zones A and B.', CIVIL);
  expect(await heard(server)).toEqual([]);
  await server.send('The voluntary evacuation is lifted for Zone B.', CIVIL);
  server.clock.advance(1.5 * HOUR);
  await server.serve();
  expect(await heard(server)).toEqual(['a: Consider leaving']);
});

test('a lesser push that never leaves does not bring back the graver one that overtook it', async () => {
  const server = await countyServer();
  const wait = timeTravel(server);
  await server.live('mover', C, 'house');
  await server.delivered();
  server.expo.before = failWith(503, { 'retry-after': '30' });
  await server.send(ORDER);
  await server.delivered();
  server.expo.before = () => undefined;

  await server.live('mover', A, 'house');
  expect(await heard(server)).toEqual(['mover: Leave now!']);
  expect([...(await wait(MINUTE)), ...(await wait(MINUTE))]).toEqual([]);
});

test("a saved city is not lent its centre's zone, but an exact pin near that centre has its own", async () => {
  const server = await countyServer();
  const { lat, lon } = TOWNS.find(({ name }) => name === 'Venice');
  server.mirror.serve(
    addressOf('EVAC_ZONES_URL'),
    arcgisLayer([zoneRow('A', boxAround({ lat, lon }).coordinates)]),
  );
  await server.sources.poll('fdem-zones');
  await server.live('city', roundPoint({ lat, lon }), 'house');
  await server.live('pin', { lat: lat + 0.00001, lon }, 'house');
  await server.send(ORDER);
  expect(await heard(server)).toEqual(['city: Read the evacuation order!', 'pin: Leave now!']);
});
