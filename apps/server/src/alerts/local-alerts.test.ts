import { DAY, HOUR } from '@storm/core/time';
import { expect, test } from 'vitest';
import { alertServer, at, box, feature, IPAWS, NOW } from '../../test/alerts.ts';
import { cap, ORDER, pair } from '../../test/cap.ts';
import { readIpawsFeed } from '../sources/ipaws/feed.ts';
import { record } from './ledger.ts';

const TAMPA = { lat: 27.95, lon: -82.46 };
const PLANT_CITY = { lat: 28.01, lon: -82.12 };

const read = (...alerts) => readIpawsFeed(Buffer.from(`<alerts>${alerts.join('')}</alerts>`));

const relayed = (given) =>
  feature({
    event: 'Evacuation Immediate',
    sent: 3,
    ends: 120,
    description: `The following message is transmitted at the request of the county.\n\n${ORDER}`,
    parameters: { 'EAS-ORG': ['CIV'] },
    ...given,
  });

test("tests, searches for people, the weather service's own messages and broken ones are left out", () => {
  const { messages, rejected } = read(
    cap({ status: 'Test' }),
    cap({ event: 'Required Weekly Test', code: 'RWT' }),
    cap({ event: 'Child Abduction Emergency', code: 'CAE', headline: 'Look out', description: 'A red van.' }),
    cap({ event: 'Local Area Emergency', code: 'LAE', headline: 'Silver Alert', description: 'A red van.' }),
    cap({
      event: 'Law Enforcement Warning',
      code: 'LEW',
      headline: 'Look out',
      description: 'Missing 82-year-old last seen downtown.',
    }),
    cap({ sender: 'w-nws.webmaster@noaa.gov' }),
    '<alert><identifier>broken</identifier></alert>',
    cap({
      id: 'kept',
      event: 'Local Area Emergency',
      code: 'LAE',
      description: 'A span of the bridge is missing.',
    }),
  );
  expect([messages.map(({ alert }) => alert.id), rejected.length]).toEqual([['kept'], 1]);
});

test("a message gives its phone text, its Spanish, and a whole state's counties", () => {
  const moreInfo =
    '<info><language>es-US</language><event>Evacuación</event><headline>Zona A</headline></info>';
  const [{ alert, zones }] = read(
    cap({
      description: '',
      extra: pair('parameter', 'CMAMlongtext', 'Leave now.'),
      moreInfo,
      county: '012000',
    }),
  ).messages;
  expect(alert).toMatchObject({
    description: 'Leave now.',
    spanish: { headline: 'Zona A' },
    severity: 'extreme',
    level: 'emergency',
  });
  expect(zones).toHaveLength(67);
});

test('an order outlives the feed and its own expiry, until it is cancelled', async () => {
  const server = await alertServer();
  await server.ipaws(cap({ shape: '<polygon>27.9,-82.5 28,-82.5 28,-82.4 27.9,-82.4 27.9,-82.5</polygon>' }));
  for (let poll = 0; poll < 5; poll++) await server.ipaws();
  const [{ eventKey, source }] = server.alerts.at(TAMPA);
  expect([source, server.eventsAt(PLANT_CITY)]).toEqual(['emergency_mgmt', []]);
  expect(server.alerts.ordersAt(PLANT_CITY)).toMatchObject([{ coversPoint: false, lapsed: false }]);

  await server.ipaws(
    cap({
      id: 'order-2',
      type: 'Update',
      sent: 10,
      replaces: 'order-1',
      shape: '<circle>28.01,-82.12 40</circle>',
    }),
  );
  expect(server.alerts.at(PLANT_CITY)).toMatchObject([{ id: 'order-2', eventKey }]);

  server.clock.advance(3 * DAY);
  await server.ipaws();
  server.mirror.serve(IPAWS, '<html><body>Service Unavailable</body></html>');
  await server.sources.poll('ipaws');
  expect([
    server.eventsAt(TAMPA),
    server.alerts.endings(),
    server.alerts.freshness('emergency_mgmt').state,
  ]).toEqual([[], [], 'stale']);
  expect(server.alerts.ordersAt(TAMPA)).toMatchObject([
    { alert: { id: 'order-2' }, coversPoint: true, lapsed: true },
  ]);
  expect((await server.json(`/alerts/event?key=${eventKey}&lat=27.95&lon=-82.46`)).alert.id).toBe('order-2');

  await server.ipaws(cap({ id: 'order-3', type: 'Cancel', sent: 3 * 24 * 60, replaces: 'order-2' }));
  expect(server.alerts.ordersAt(TAMPA)).toEqual([]);
});

test.each(['IPAWS', 'the weather service'])(
  'a copy is one event with its original when %s has it first',
  async (first) => {
    const server = await alertServer({ outlines: false });
    const copy = relayed();
    const arrivals = [() => server.ipaws(cap()), () => server.list([copy])];
    if (first !== 'IPAWS') arrivals.reverse();
    await arrivals[0]();
    const [{ eventKey }] = server.alerts.at(TAMPA);
    await arrivals[1]();
    expect(server.alerts.active().map(({ alert }) => alert)).toMatchObject([{ id: 'order-1', eventKey }]);

    await server.ipaws(cap({ id: 'order-2', type: 'Cancel', sent: 10, replaces: 'order-1' }));
    expect([server.eventsAt(TAMPA), server.alerts.ordersAt(TAMPA)]).toEqual([[], []]);
    server.clock.advance(1.5 * HOUR);
    await server.ipaws();
    await server.list([copy]);
    expect([server.eventsAt(TAMPA), server.alerts.ordersAt(TAMPA)]).toEqual([[], []]);
  },
);

test('an update that widens an order raises its threat, and one that only repeats it does not', async () => {
  const server = await alertServer({ outlines: false });
  const wordings = [
    ORDER,
    'Zone A must leave by 8 PM.',
    'Zones A and B must leave.',
    'Zones A and B must leave now.',
    'Evacuation of zones A and B is now mandatory.',
  ];
  const threats = [];
  for (const [count, description] of wordings.entries()) {
    const replaces = count ? `order-${count - 1}` : undefined;
    await server.ipaws(
      cap({ id: `order-${count}`, type: count ? 'Update' : 'Alert', sent: count, replaces, description }),
    );
    threats.push(...server.alerts.at(TAMPA).map(({ threat }) => threat));
  }
  expect(threats).toEqual([4, 4, 5, 5, 6]);
});

test.each([
  ['Mandatory for Zone A. Voluntary for Zone B.', 'Mandatory for Zones A and B.', 1],
  ['Mandatory for Zone A and voluntary for Zone B.', 'Mandatory for Zones A and B.', 1],
  [
    'Mandatory for Zone A, voluntary for Zones B and C.',
    'Mandatory for Zones A and B, voluntary for Zone C.',
    1,
  ],
  ['Mandatory for Zone A. Leaving Zone B is recommended.', 'Zones A and B must leave.', 1],
  [
    'Mandatory for the islands. Voluntary for mobile homes.',
    'Mandatory for the islands and mobile homes.',
    1,
  ],
  ['The order is lifted for Zone B. Mandatory for Zone A.', 'Zones A and B must leave.', 1],
  [
    'Mandatory for Zone A, voluntary for Zone B.',
    'Mandatory for Zone A, voluntary for Zone B. Buses run.',
    0,
  ],
  ['Mandatory for Zone A. Voluntary for Zone B.', 'Voluntary for Zone B. Mandatory for Zone A by 8 PM.', 0],
  ['Mandatory for Zones A and B.', 'Mandatory for Zone A. Voluntary for Zone B.', 0],
])('"%s" updated to "%s" raises the threat by %i', (before, description, rise) => {
  const { messages } = read(
    cap({ headline: 'Hurricane', description: before }),
    cap({ id: 'order-2', type: 'Update', sent: 5, replaces: 'order-1', headline: 'Hurricane', description }),
  );
  expect(record([], messages, { now: NOW, isWholeList: false, others: [] })[1].renewals).toBe(rise);
});

test('a later message that adds to the words of an order is not a copy of it', async () => {
  const server = await alertServer({ outlines: false });
  await server.ipaws(cap());
  await server.list([relayed({ description: `${ORDER} Zone B must leave too.` })]);
  expect(server.alerts.at(TAMPA)).toHaveLength(2);
});

test('a staff order is matched by its whole shape and sent as a sketch', async () => {
  const server = await alertServer({ outlines: false });
  const islet = box(-82.1205, 28.0095, -82.1195, 28.0105);
  const geometry = {
    type: 'MultiPolygon',
    coordinates: [box(-82.5, 27.9, -82.4, 28).coordinates, islet.coordinates],
  };
  const text = {
    event: 'Evacuation Immediate',
    headline: 'Zone A',
    description: ORDER,
    instruction: null,
    senderName: 'Staff',
    areaDesc: 'Zone A',
  };
  await server.alerts.setStaffAlerts('console', [
    {
      ...text,
      id: '1',
      eventKey: 'order',
      sent: at(0),
      expires: at(0),
      untilFurtherNotice: true,
      counties: ['12057'],
      geometry,
    },
  ]);
  expect(server.alerts.at(PLANT_CITY).map((alert) => alert.geometry.coordinates.length)).toEqual([1]);
  expect([server.alerts.active()[0].byStaff, server.alerts.ordersAt(TAMPA)]).toEqual([true, []]);
  await server.alerts.setStaffAlerts('console', []);
  expect(server.alerts.at(TAMPA)).toEqual([]);
});
