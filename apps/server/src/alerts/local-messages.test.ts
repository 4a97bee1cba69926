import { DAY } from '@storm/core/time';
import { expect, test } from 'vitest';
import { alertServer, at, feature } from '../../test/alerts.ts';
import { cap, ORDER, pair } from '../../test/cap.ts';
import { emptyStore } from '../../test/server.ts';

const TAMPA = { lat: 27.95, lon: -82.46 };
const MIAMI = { lat: 25.77, lon: -80.19 };
const SHAPE = '<polygon>27.9,-82.5 28,-82.5 28,-82.4 27.9,-82.4 27.9,-82.5</polygon>';
const SECOND_BLOCK = `<info><event>Evacuation Immediate</event><description>Zone B must leave.</description>
  <area>${pair('geocode', 'SAME', '012103')}</area></info>`;

const relayed = () =>
  feature({
    id: 'relay-1',
    event: 'Evacuation Immediate',
    sent: 3,
    ends: 120,
    description: `The following message is transmitted at the request of the county.\n\n${ORDER}`,
    parameters: { 'EAS-ORG': ['CIV'] },
  });

test('a message stays whole for ten days, through its cancel and a restart', async () => {
  const store = await emptyStore();
  const first = await alertServer({ store, outlines: false });
  const extra = `<responseType>Evacuate</responseType><instruction>Go.</instruction>${pair('parameter', 'CMAMtext', 'EVAC A')}`;
  await first.ipaws(
    cap({ shape: SHAPE, extra, moreInfo: SECOND_BLOCK }),
    cap({ id: 'georgia', county: '013121' }),
  );
  await first.ipaws(cap({ id: 'cancel', type: 'Cancel', sent: 10, replaces: 'order-1' }));
  expect(first.alerts.active().map(({ alert }) => alert.id)).toEqual(['georgia']);
  await first.ipaws();
  await first.close();

  const server = await alertServer({ store, outlines: false });
  server.clock.advance(9 * DAY);
  await server.ipaws();
  const messages = server.alerts.localMessages();
  expect(messages).toMatchObject([
    {
      id: 'order-1',
      codes: ['EVI'],
      responses: ['Evacuate'],
      phoneTexts: ['EVAC A'],
      instruction: 'Go.',
      polygon: { type: 'Polygon' },
    },
    { id: 'order-1#2', description: 'Zone B must leave.', counties: ['12103'] },
    { id: 'cancel', isCancel: true, references: ['order-1', 'order-1#2'], counties: ['12057', '12103'] },
  ]);
  await server.list([feature()]);
  expect(server.alerts.localMessages()).toBe(messages);
  server.clock.advance(2 * DAY);
  expect(server.alerts.localMessages()).toEqual([]);
});

test.each([
  ['IPAWS', 'order-1'],
  ['the weather service', 'relay-1'],
])('a message that %s has first keeps its id when its copy comes', async (first, id) => {
  const server = await alertServer({ outlines: false });
  const arrivals = [() => server.ipaws(cap()), () => server.list([relayed()])];
  for (const arrive of first === 'IPAWS' ? arrivals : arrivals.reverse()) {
    await arrive();
    expect(server.alerts.localMessages()).toMatchObject([{ id }]);
  }
  await server.alerts.setOrders({ orders: [], entered: [], ended: new Set([id]) });
  expect(server.alerts.at(TAMPA)).toEqual([]);
  await server.ipaws(cap({ id: 'order-2', type: 'Update', sent: 40, replaces: 'order-1' }));
  expect(server.alerts.localMessages()).toMatchObject([{ id, description: ORDER }, { references: [id] }]);
});

test('an order that speaks of missing persons is kept', async () => {
  const server = await alertServer({ outlines: false });
  const description = 'Report missing persons to 311. Zone A must evacuate.';
  await server.ipaws(cap({ event: 'Civil Emergency Message', code: 'CEM', description }));
  expect(server.alerts.localMessages()).toMatchObject([{ description }]);
});

test("/status carries the orders of a phone's counties, and the same orders again are no change", async () => {
  const server = await alertServer({ outlines: false });
  const orders = [{ id: 'order-1', counties: ['Hillsborough'], issuedAt: at(0) }];
  let changes = 0;
  const give = () => server.alerts.setOrders({ orders, entered: [], ended: new Set(['older']) });
  server.alerts.onChange(() => (changes++, give()));
  await give();
  const ordersAt = async (...locations) => (await server.post('/status', { locations })).json().orders;
  expect([await ordersAt(MIAMI), await ordersAt(MIAMI, TAMPA), changes]).toEqual([[], orders, 1]);
});
