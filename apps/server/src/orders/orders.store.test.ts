import { DAY, HOUR } from '@storm/core/time';
import { expect, test } from 'vitest';
import { at, feature, IPAWS } from '../../test/alerts.ts';
import { countyServer, POINTS } from '../../test/county.ts';
import { emptyStore, staffRecords } from '../../test/server.ts';

const { A, B, C, inland } = POINTS;
const ORDER = 'A mandatory evacuation is ordered for Zones A and B and all mobile homes.';
const results = (server, more) =>
  Promise.all([A, B, C, inland].map(async (point) => (await server.ask(point, more)).order.result));
const listed = (server) => server.alerts.at(A).map(({ hazard }) => hazard);

test('/evac answers for the zone and the kind of home, through a lift in part and a restart', async () => {
  const store = await emptyStore();
  const server = await countyServer({ store });
  expect(await results(server)).toEqual(Array(4).fill('none_known'));
  await server.send(ORDER);
  expect(await results(server)).toEqual(['mandatory', 'mandatory', 'elsewhere', 'elsewhere']);
  expect(await results(server, '&home=Mobile')).toEqual(Array(4).fill('mandatory'));
  await server.send('Zone B may return.', { code: 'CEM', event: 'Civil Emergency Message' });

  const restarted = await countyServer({ store, after: server });
  expect(await results(restarted)).toEqual(['mandatory', 'elsewhere', 'elsewhere', 'elsewhere']);
  expect((await restarted.ask(A)).orders).toMatchObject([
    { lifts: true, zones: ['B'], appliesTo: ['m1'] },
    { id: 'm1', lifts: false, zones: ['A', 'B'], kind: 'mandatory', text: expect.stringContaining(ORDER) },
  ]);
});

test('a kind of home that does not exist is refused by name', async () => {
  const server = await countyServer();
  expect(await server.ask(A, '&home=tent')).toMatchObject({ message: expect.stringMatching(/^home: /) });
});

test('with IPAWS down no order is known to be absent, and a known one stands', async () => {
  const server = await countyServer();
  const fail = () => (server.mirror.serve(IPAWS, 'Down'), server.sources.poll('ipaws'));
  await fail();
  expect((await server.ask(A)).order.result).toBe('unknown');
  await server.send(ORDER);
  await fail();
  expect((await server.ask(A)).order.result).toBe('mandatory');
});

test('"too late" makes it a must to shelter, and is no order to leave', async () => {
  const server = await countyServer();
  await server.send('It is now too late to evacuate. Shelter in place.', {
    code: 'SPW',
    event: 'Shelter In Place Warning',
  });
  expect(await server.ask(A)).toMatchObject({ mustShelter: true, order: { result: 'none_known' } });
});

test("an order that only the weather service relays counts, and so does the county's lift of it", async () => {
  const server = await countyServer();
  const relayed = feature({
    id: 'relayed',
    event: 'Evacuation Immediate',
    description: ORDER,
    geocode: { UGC: ['FLC115'], SAME: ['012115'] },
    parameters: { 'EAS-ORG': ['CIV'] },
  });
  await server.issue([relayed]);
  await server.send('The evacuation order is lifted for Zone B.', { type: 'Update', replaces: 'relayed' });
  expect(await results(server)).toEqual(['mandatory', 'elsewhere', 'elsewhere', 'elsewhere']);
});

test("staff's reading wins, and an order that it ends leaves the alerts", async () => {
  const server = await countyServer();
  await server.send(ORDER);
  const read = (...directives) =>
    server.orders.readStaffRecords(
      staffRecords({ reading: [{ messageId: 'm1', directives, isIncident: false }] }),
    );
  await read({ action: 'voluntary', zone: 'C' });
  expect(await results(server)).toEqual(['elsewhere', 'elsewhere', 'voluntary', 'elsewhere']);
  expect(listed(server)).toEqual(['evacuation']);
  await read();
  expect([(await server.ask(A)).order.result, listed(server)]).toEqual(['none_known', []]);
});

test("after staff lift a county's order it is no longer listed", async () => {
  const server = await countyServer();
  await server.send(ORDER);
  const lift = {
    id: 'lift',
    countyFips: '12115',
    directives: [{ action: 'lift' }],
    text: '',
    issuedAt: at(2),
  };
  await server.orders.readStaffRecords(staffRecords({ entry: [lift] }));
  expect([(await server.ask(A)).order.result, listed(server)]).toEqual(['none_known', []]);
});

test("staff's order lapses as a county's does", async () => {
  const server = await countyServer();
  const directives = [{ action: 'mandatory', zone: 'A' }];
  const entry = { id: 'entry', countyFips: '12115', directives, text: 'Leave.', issuedAt: at(0) };
  await server.orders.readStaffRecords(staffRecords({ entry: [entry] }));
  const resultAfter = async (ms) => (
    server.clock.advance(ms),
    await server.serve(),
    (await server.ask(A)).order.result
  );
  expect([await resultAfter(10 * DAY - HOUR), await resultAfter(HOUR)]).toEqual(['mandatory', 'none_known']);
});
