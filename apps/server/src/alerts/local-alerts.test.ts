import { DAY, HOUR } from '@storm/core/time';
import { expect, test } from 'vitest';
import { alertServer, at, box, feature, IPAWS } from '../../test/alerts.ts';
import { cap, ORDER, pair } from '../../test/cap.ts';
import { readIpawsFeed } from './ipaws/feed.ts';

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
  const { messages, unread } = read(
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
  expect([messages.map(({ alert }) => alert.id), unread.length]).toEqual([['kept'], 1]);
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
  const opened = async () => (await server.json(`/alerts/event?key=${eventKey}&lat=27.95&lon=-82.46`)).alert;
  expect((await opened()).id).toBe('order-2');

  await server.ipaws(cap({ id: 'order-3', type: 'Cancel', sent: 3 * 24 * 60, replaces: 'order-2' }));
  expect(await opened()).toBeNull();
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
    expect([server.eventsAt(TAMPA), server.orders.standingIn('Hillsborough')]).toEqual([[], []]);
    server.clock.advance(1.5 * HOUR);
    await server.ipaws();
    await server.list([copy]);
    expect([server.eventsAt(TAMPA), server.orders.standingIn('Hillsborough')]).toEqual([[], []]);
  },
);

test('an order stays an alert through a lift in part, and leaves with its last zone', async () => {
  const server = await alertServer({ outlines: false });
  const update = (sent, description) =>
    cap({ id: `update-${sent}`, type: 'Update', replaces: 'order-1', sent, headline: 'Update', description });
  await server.ipaws(cap({ headline: 'Hurricane', description: 'Zones A and B must leave.' }));
  await server.ipaws(update(1, 'The evacuation order is lifted for Zone B.'));
  expect(server.alerts.at(TAMPA)).toMatchObject([{ id: 'order-1', level: 'emergency', isOrder: true }]);
  await server.ipaws(update(2, 'The evacuation order is lifted for Zone A.'));
  expect(server.alerts.at(TAMPA)).toMatchObject([{ id: 'update-2', hazard: 'civil', level: 'warning' }]);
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
  const enter = (entered) => server.alerts.setOrders({ orders: [], entered, ended: new Set() });
  await server.jobs.run('orders-sync');
  await enter([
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
  expect(server.alerts.at(TAMPA)).toMatchObject([{ isOrder: true }]);
  await enter([]);
  expect(server.alerts.at(TAMPA)).toEqual([]);
});

test('a message for the whole of another state covers that state, and no other', async () => {
  const server = await alertServer();
  const danger = { event: 'Civil Danger Warning', code: 'CDW', description: 'Stay off the roads.' };
  await server.ipaws(cap({ ...danger, county: '013000' }));
  const [atlanta, savannah, dothan] = [
    { lat: 33.75, lon: -84.39 },
    { lat: 32.08, lon: -81.09 },
    { lat: 31.22, lon: -85.39 },
  ];
  expect([atlanta, savannah, dothan, TAMPA].map(server.eventsAt)).toEqual([
    [danger.event],
    [danger.event],
    [],
    [],
  ]);
});
