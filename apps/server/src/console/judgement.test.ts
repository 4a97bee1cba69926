import { isLifted } from '@storm/core/evac/orders';
import { DAY, HOUR, MINUTE } from '@storm/core/time';
import { expect, test } from 'vitest';
import { emptyStore, fakeClock, testServer } from '../../test/server.ts';
import { registerPhone, signedIn, takePushes } from '../../test/staff.ts';

const PINELLAS = '12103';
const failure = (response) => [response.statusCode, response.json().code];
const at = ({ lat, lon }) => `lat=${lat}&lon=${lon}`;

async function drillWith(sourceIds, given) {
  const server = await testServer({ drill: true, ...given });
  await Promise.all(sourceIds.map((id) => server.sources.poll(id)));
  return { server, ana: await signedIn(server) };
}

/** A point in each of Pinellas County's zones, found by walking inland from the Gulf. */
function pointsByZone(server) {
  const points = {};
  for (let lon = -82.86; lon < -82.6; lon += 0.002) {
    const point = { lat: 27.9, lon: Number(lon.toFixed(3)) };
    const { county, zone } = server.situations.reportAt(point);
    if (county === 'Pinellas' && zone.result === 'in') (points[zone.zoneLetter] ??= []).push(point);
  }
  return Object.fromEntries(Object.entries(points).map(([zone, inside]) => [zone, inside[1]]));
}

test('entering, widening and lifting an order pushes to those zones and changes the Evacuation answer', async () => {
  const store = await emptyStore();
  const { server, ana } = await drillWith(['fdem-zones'], { store });
  const { A, B, C } = pointsByZone(server);
  for (const [name, point] of Object.entries({ A, B, C }))
    await registerPhone(server, name, point, { language: name === 'B' ? 'es' : 'en' });
  const pushed = () => takePushes(server, ['A', 'B', 'C']);
  const order = (zones) => ({
    kind: 'order',
    countyFips: PINELLAS,
    zones,
    level: 'mandatory',
    text: 'Leave by 8 PM.',
  });
  const confirmed = { confirmation: 'DRILL EVACUATE' };
  const alertsAt = async (each, point) =>
    (await each.json(`/alerts?${at(point)}`)).alerts.map(({ headline }) => headline);

  expect(failure(await ana.submit(order(['A'])))).toEqual([400, 'not_confirmed']);
  expect((await ana.submit(order(['Q']), confirmed)).json().message).toBe(
    'zones: Pinellas County has no zone Q.',
  );
  await ana.submit(order(['A']), confirmed);
  expect(await pushed()).toEqual({ A: ['DRILL: Mandatory evacuation: Pinellas County zone A'] });
  expect((await server.json(`/evac?${at(A)}`)).orders).toMatchObject([
    { zones: ['A'], kind: 'mandatory', text: 'Leave by 8 PM.', lifts: false },
  ]);

  expect((await ana.review(order(['A', 'B']))).push.phones).toBe(1);
  await ana.submit(order(['A', 'B']), confirmed);
  expect(await pushed()).toEqual({ B: ['DRILL: Evacuación obligatoria: zona B del condado de Pinellas'] });
  expect(failure(await ana.submit(order(['A', 'B']), confirmed))).toEqual([409, 'no_change']);

  const lift = (zones) =>
    ana.submit({ kind: 'lifting', countyFips: PINELLAS, zones }, { confirmation: 'DRILL LIFT ORDER' });
  expect(failure(await lift(['C']))).toEqual([409, 'no_order']);
  await lift(['A']);
  expect(await pushed()).toEqual({ A: ['DRILL: Evacuation order lifted: Pinellas County zone A'] });

  const restarted = await testServer({ drill: true, store });
  expect(await alertsAt(restarted, A)).toEqual([]);
  expect(await alertsAt(restarted, B)).toEqual(['Mandatory evacuation: Pinellas County zone B']);
});

test("an order entered as the county's own is one alert and one push, and a new one is pushed again", async () => {
  const { server, ana } = await drillWith(['fdem-zones', 'ipaws']);
  const { A, B } = pointsByZone(server);
  for (const [name, point] of Object.entries({ A, B })) await registerPhone(server, name, point);
  const pushed = async () => Object.keys(await takePushes(server, ['A', 'B']));
  expect(await pushed()).toEqual(['A', 'B']);

  const [{ eventKey, zones }] = await ana.json(`/county-orders/${PINELLAS}`);
  expect(zones).toEqual(['A', 'B']);
  const enter = (zone, sameAs) =>
    ana.submit(
      { kind: 'order', countyFips: PINELLAS, zones: [zone], level: 'mandatory', text: 'Leave.', sameAs },
      { confirmation: 'DRILL EVACUATE' },
    );
  expect(failure(await enter('C', eventKey))).toEqual([409, 'not_the_same']);
  expect(failure(await enter('A', 'local.gone'))).toEqual([409, 'not_the_same']);
  expect((await enter('A', eventKey)).statusCode).toBe(200);
  await enter('B', '');
  expect(await pushed()).toEqual(['B']);
  expect([A, B].map((point) => server.alerts.at(point).length)).toEqual([1, 2]);
});

test("a county's order that staff have lifted does not come back", async () => {
  const clock = fakeClock();
  const { server, ana } = await drillWith(['fdem-zones', 'ipaws'], { clock });
  const { A } = pointsByZone(server);
  const zoneA = { countyFips: PINELLAS, zones: ['A'] };
  clock.advance(HOUR);
  await ana.submit(
    { kind: 'order', ...zoneA, level: 'mandatory', text: 'Leave.' },
    { confirmation: 'DRILL EVACUATE' },
  );
  await ana.submit({ kind: 'lifting', ...zoneA }, { confirmation: 'DRILL LIFT ORDER' });
  clock.advance(9 * DAY);
  await server.jobs.run('console-retention');
  const { orders } = server.situations.reportAt(A);
  expect(orders.filter(({ lifts }) => !lifts).map((order) => isLifted(order, orders, 'A'))).toEqual([true]);
});

test('after quiet hours, each zone is told only where it stands by then', async () => {
  const clock = fakeClock();
  const { server, ana } = await drillWith(['fdem-zones'], { clock });
  const { A, B, C } = pointsByZone(server);
  const prefs = [{ locationId: 'home', source: 'emergency_mgmt', quietStart: '16:00', quietEnd: '18:00' }];
  for (const [name, point] of Object.entries({ A, B, C }))
    await registerPhone(server, name, point, { prefs });
  await registerPhone(server, 'awake', B);
  const pushed = () => takePushes(server, ['A', 'B', 'C', 'awake']);
  const order = (level, zones) =>
    ana.submit(
      { kind: 'order', countyFips: PINELLAS, zones, level, text: 'Leave.' },
      { confirmation: 'DRILL EVACUATE' },
    );
  const lift = (zones) =>
    ana.submit({ kind: 'lifting', countyFips: PINELLAS, zones }, { confirmation: 'DRILL LIFT ORDER' });

  await order('voluntary', ['A', 'B', 'C']);
  expect(Object.keys(await pushed())).toEqual(['awake']);
  await order('mandatory', ['A']);
  expect(await pushed()).toEqual({ A: ['DRILL: Mandatory evacuation: Pinellas County zone A'] });
  await lift(['C']);
  expect(await pushed()).toEqual({});
  clock.advance(2 * HOUR);
  expect(await pushed()).toEqual({
    B: ['DRILL: Voluntary evacuation: Pinellas County zone B'],
    C: ['DRILL: Evacuation order lifted: Pinellas County zone C'],
  });

  clock.advance(22 * HOUR);
  await lift(['A', 'B']);
  expect(Object.keys(await pushed())).toEqual(['awake']);
  await order('mandatory', ['A']);
  expect(Object.keys(await pushed())).toEqual(['A']);
  clock.advance(2 * HOUR);
  expect(await pushed()).toEqual({ B: ['DRILL: Evacuation order lifted: Pinellas County zone B'] });
});

test('edits show in the app with name and time, are listed for the next shift, and expire', async () => {
  const clock = fakeClock();
  const sources = ['probsevere', 'nhc-storms', 'nws-alerts', 'fdem-shelter-inventory', 'fdem-open-shelters'];
  const { server, ana } = await drillWith(sources, { clock });
  const [steered, hidden] = await ana.json('/cells');
  const [storm] = (await server.json('/storms')).storms;
  const [shelter] = await ana.json('/features?q=tampa%20shelter');
  const warnings = (await server.json('/alerts')).alerts;
  const motion = { headingDegrees: 90, speedKt: 12 };
  const cell = { kind: 'cell', note: '', motion: null, hidden: false, lastsHours: 0.25 };

  expect((await ana.put('/edits', { ...cell, subjectId: steered.id })).json().message).toContain(
    'Write a note',
  );
  expect(
    failure(await ana.put('/edits', { ...cell, subjectId: steered.id, hidden: true, lastsHours: 48 })),
  ).toEqual([400, 'invalid_request']);
  expect(failure(await ana.put('/edits', { ...cell, subjectId: warnings[0].id, hidden: true }))).toEqual([
    404,
    'not_found',
  ]);
  await ana.put('/edits', { ...cell, subjectId: steered.id, note: 'Turning right.', motion });
  await ana.put('/edits', { ...cell, subjectId: hidden.id, hidden: true });
  await ana.put('/edits', { kind: 'storm', subjectId: storm.id, note: 'Wobbling north.', lastsHours: 1 });
  await ana.put('/edits', {
    kind: 'status',
    subjectId: shelter.id,
    status: 'closed',
    note: 'Roof leak.',
    lastsHours: 1,
  });

  const shownCell = async ({ id }) => (await server.json('/cells')).cells.find((each) => each.id === id);
  const shownNotes = async () => (await server.json('/storms')).storms[0].notes;
  const signed = { author: 'Ana Ruiz', editedAt: '2024-10-09T20:50:00.000Z' };
  expect(await shownCell(steered)).toMatchObject({
    motion,
    reviews: [{ ...signed, note: 'Turning right.', correctedTrack: true }],
  });
  expect(await shownCell(hidden)).toBeUndefined();
  expect(await shownNotes()).toMatchObject([{ text: 'Wobbling north.', author: 'Ana Ruiz' }]);
  expect(server.evac.feature(shelter.id).status).toBe('closed');
  expect((await server.json('/alerts')).alerts).toEqual(warnings);
  expect((await ana.json('/desk')).edits).toMatchObject(Array(4).fill(signed));

  await ana.call('DELETE', '/edits', { id: `cell ${hidden.id}` });
  expect(await shownCell(hidden)).toMatchObject({ reviews: [] });
  clock.advance(HOUR + MINUTE);
  expect(await shownNotes()).toEqual([]);
  expect(server.evac.feature(shelter.id).status).not.toBe('closed');
  expect((await ana.json('/desk')).edits).toEqual([]);
});

test('staff cannot stop the push of an official warning', async () => {
  const { server, ana } = await drillWith([]);
  await registerPhone(server, 'tampa', { lat: 27.95, lon: -82.46 });
  await server.sources.poll('nws-alerts');
  await server.push.drain();
  const { id } = (await ana.json('/pushes')).find(({ kind }) => kind === 'alert');
  expect(failure(await ana.post('/pushes/stop', { id }))).toEqual([403, 'not_ours']);
});
