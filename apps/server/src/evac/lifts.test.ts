import { isLifted } from '@storm/core/evac/orders';
import { DAY } from '@storm/core/time';
import { expect, test } from 'vitest';
import { alertServer, at, feature, NOW } from '../../test/alerts.ts';
import { cap } from '../../test/cap.ts';
import { record } from '../alerts/ledger.ts';
import { Snapshot } from '../alerts/snapshot.ts';
import { readIpawsFeed } from '../sources/ipaws/feed.ts';
import { ordersFor } from './orders.ts';

const TAMPA = { lat: 27.95, lon: -82.46 };
const ABC = 'Mandatory evacuation for Zones A, B and C.';
const ISLANDS = 'Everyone on the barrier islands must leave.';
const GAS = 'The evacuation for the gas leak on Main Street has been lifted.';

/** No outline has been fetched, so messages are matched by county. */
const zones = {
  get: () => undefined,
  locate: (point) => ({ point, county: '12057', zone: () => undefined }),
};

/** Those of zones A, B and C whose homes are still shown an order. */
const orderedIn = (orders) =>
  ['A', 'B', 'C']
    .filter((zone) => orders.some((order) => !order.lifts && !isLifted(order, orders, zone)))
    .join('');

/** A county whose messages come a minute apart. `update` references the one before. */
async function county() {
  const server = await alertServer({ outlines: false });
  let count = 0;
  const send = (description, more) =>
    server.ipaws(cap({ id: `m${++count}`, sent: count, headline: 'Notice', description, ...more }));
  return {
    server,
    send,
    update: (description, more) => send(description, { type: 'Update', replaces: `m${count}`, ...more }),
    ordered: () => orderedIn(server.evac.reportAt(TAMPA).orders),
  };
}

test.each([
  [ABC, 'The evacuation order is lifted.', 'ABC', ''],
  [ABC, 'All evacuation orders are lifted.', '', ''],
  [ABC, 'The evacuation order for Zones A through C is lifted as of 6 AM.', '', ''],
  [ABC, 'The voluntary evacuation is lifted.', 'ABC', 'ABC'],
  [ABC, 'The voluntary evacuation for Zone B is lifted.', 'ABC', 'ABC'],
  [ABC, GAS, 'ABC', 'ABC'],
  [ABC, 'The evacuation is lifted for the mainland.', 'ABC', 'ABC'],
  [ABC, 'Lifted for Zone C', 'AB', 'AB'],
  [ABC, 'The evacuation order is lifted for Zone C. Zone A residents may not return yet.', 'AB', 'AB'],
  [ABC, 'Evacuation lifted. Zone C residents may return. Zone A has no power.', 'AB', 'AB'],
  [ABC, 'Lifted for Zones A to C. Zone A residents on the beach may not return.', 'A', 'A'],
  [ABC, 'Evacuation lifted. This concerns Zone C.', 'ABC', 'ABC'],
  [ABC, 'The order is lifted for Zone C, Zone A residents must wait.', 'ABC', 'ABC'],
  [ABC, 'The order is lifted for Zone C east of US 19.', 'ABC', 'ABC'],
  [
    'Voluntary evacuation for Zones A, B and C.',
    'The voluntary evacuation for Zone B is lifted.',
    'AC',
    'AC',
  ],
  [ISLANDS, 'The evacuation is lifted. You may return home.', '', ''],
  [ISLANDS, 'The voluntary evacuation is lifted.', 'ABC', 'ABC'],
  ['Leave Main Street now.', GAS, 'ABC', ''],
  ['Leave Main Street now.', 'Evacuation lifted. The gas leak is repaired.', 'ABC', ''],
])('after "%s", "%s" leaves %j ordered as a new message and %j as an update', (order, lift, ...left) => {
  const found = [{}, { type: 'Update', replaces: 'order-1' }].map((link) => {
    const sent = [{ description: order }, { id: 'lift', sent: 5, description: lift, ...link }];
    const feed = `<alerts>${sent.map((given) => cap({ headline: 'Notice', ...given })).join('')}</alerts>`;
    const { messages } = readIpawsFeed(Buffer.from(feed));
    const ipaws = record([], messages, { now: NOW, isWholeList: false, others: [] });
    const snapshot = new Snapshot({ nws: [], ipaws, staff: [] }, zones, NOW);
    return orderedIn(ordersFor(undefined, { messages: snapshot.ordersAt(TAMPA, NOW), staff: [] }, NOW));
  });
  expect(found).toEqual(left);
});

test("a lift without zones leaves staff's order, another sender's and another event's standing", async () => {
  const { server, send, update } = await county();
  const staff = { id: 'staff', countyFips: '12057', zones: ['A'], kind: 'mandatory', text: '' };
  server.evac.setStaffOrders([{ ...staff, issuedAt: at(0), liftedAt: null }]);
  const standing = () => {
    const { orders } = server.evac.reportAt(TAMPA);
    return orders.filter((order) => !order.lifts && !isLifted(order, orders, 'A')).map(({ id }) => id);
  };
  await send(ISLANDS);
  await send('Leave the harbor now.');
  await update('The order is lifted.');
  expect(standing()).toEqual(['m1', 'staff']);
  await send('All evacuation orders are lifted.', { extra: '<senderName>City of Tampa</senderName>' });
  expect(standing()).toEqual(['m1', 'staff']);
  await send('All evacuation orders are lifted.');
  expect(standing()).toEqual(['staff']);
  await send('The order for Zone A is lifted.');
  expect(standing()).toEqual([]);
});

test('an order that is lifted zone by zone stays an alert until the last zone', async () => {
  const { server, send, update, ordered } = await county();
  const state = () => [ordered(), server.alerts.at(TAMPA)[0].hazard];
  await send(ABC);
  await update('Lifted for Zone C');
  expect(state()).toEqual(['AB', 'evacuation']);
  await update('Shelters are open.', { event: 'Local Area Emergency', code: 'LAE' });
  await update('Lifted for Zone B');
  expect(state()).toEqual(['A', 'evacuation']);
  await update('Lifted for Zone A');
  expect(state()).toEqual(['', 'civil']);
});

test('a lift holds for as long as the order is kept, whatever comes after it', async () => {
  const { server, send, ordered } = await county();
  await send(ABC);
  await send('All evacuation orders are lifted.');
  for (let count = 0; count < 7; count++) await send(`The evacuation for Street${count} is lifted.`);
  server.clock.advance(9 * DAY);
  await server.ipaws();
  expect(ordered()).toBe('');
});

test("a partial lift does not hide an order that only the weather service's list carried", async () => {
  const { server, send, ordered } = await county();
  const parameters = { 'EAS-ORG': ['CIV'] };
  await server.list([
    feature({ id: 'relayed', event: 'Evacuation Immediate', description: ABC, parameters }),
  ]);
  await send('Lifted for Zone C', { type: 'Update', replaces: 'relayed' });
  expect(ordered()).toBe('AB');
});
