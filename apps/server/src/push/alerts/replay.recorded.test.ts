import { contains } from '@storm/core/geo/geometry';
import { MINUTE } from '@storm/core/time';
import { TOWNS } from '@storm/florida/towns';
import { expect, onTestFinished, test } from 'vitest';
import { boxAround, nwsAlert } from '../../../test/nws-alert.ts';
import { nameOf, pushServer, TAMPA, titles, tokenOf } from '../../../test/phones.ts';
import { recordedJson, startUpstream } from '../../../test/recordings.ts';
import { fakeClock, testServer } from '../../../test/server.ts';

const MILTON = recordedJson('nws/alerts/active-florida-2024-10-09T2050Z-hurricane-milton.json.gz').features;
const HISTORY = recordedJson('nws/alerts/history-us-2025-08-11-update-cancel-chains.json.gz').features;

const vtecOf = ({ properties }) => properties.parameters.VTEC?.[0] ?? '';
const messagesOf = (features, event) => features.filter((feature) => vtecOf(feature).includes(event));
const EVERYTHING = (locations) =>
  locations.map(({ id }) => ({ locationId: id, source: 'nws', minSeverity: 'minor' }));

/** Hurricane Milton's afternoon, with the zones' outlines known and no alert polled yet. */
async function beforeMilton() {
  const upstream = await startUpstream();
  onTestFinished(() => upstream.close());
  const server = await testServer({ mirror: upstream.url, env: { EXPO_PUSHES_PER_SECOND: '1000000' } });
  await server.sources.poll('nws-zones');
  async function delivered() {
    await server.push.drain();
    return upstream.pushes.splice(0).map((push) => ({ phone: nameOf(push.to), ...push }));
  }
  return {
    ...server,
    upstream,
    delivered,
    register: (name, locations, more) =>
      server.post('/devices', { pushToken: tokenOf(name), locations, ...more }),
    async poll(features = MILTON) {
      upstream.setAlerts({ features, updated: new Date(server.clock.now()).toISOString() });
      await server.sources.poll('nws-alerts');
      return delivered();
    },
  };
}

/** The spots of a grid that lie inside every one of these messages' polygons. */
function spotsInside(...features) {
  const [[west, south]] = features[0].geometry.coordinates[0];
  const steps = Array.from({ length: 201 }, (_, step) => (step - 100) / 100);
  const spots = steps.flatMap((north) => steps.map((east) => ({ lat: south + north, lon: west + east })));
  return spots.filter((spot) => features.every(({ geometry }) => contains(geometry, spot)));
}

const placeAt = (spots) => [{ id: 'home', name: 'Home', ...spots[Math.floor(spots.length / 2)] }];

test('Milton: each phone is pushed exactly the events that /alerts lists for its point, once', async () => {
  const server = await beforeMilton();
  const points = [
    { lat: 27.62, lon: -82.655 },
    ...TOWNS.slice(0, 150),
    ...TOWNS.slice(0, 150).map(({ lat, lon }) => ({ lat: lat - 0.05, lon: lon - 0.11 })),
  ];
  for (const [index, { lat, lon }] of points.entries()) {
    const locations = [{ id: 'home', name: 'Home', lat, lon }];
    await server.register(index, locations, { prefs: EVERYTHING(locations) });
  }
  await server.delivered();

  const pushes = await server.poll();

  const listed = [];
  for (const [index, { lat, lon }] of points.entries()) {
    const { alerts } = await server.json(`/alerts?lat=${lat}&lon=${lon}`);
    listed.push(...alerts.map(({ eventKey }) => `${index} ${eventKey}`));
  }
  expect(listed.length).toBeGreaterThan(900);
  expect(pushes.map(({ phone, data }) => `${phone} ${data.eventKey}`).sort()).toEqual(listed.sort());
  expect(titles(pushes)).toContain('0: Hurricane Warning: Home');
  expect(Math.max(...pushes.map((push) => Buffer.byteLength(JSON.stringify(push))))).toBeLessThan(1000);
});

test('Milton: no repeat across segments, places, an outage or a stale cache, and no test message', async () => {
  const server = await beforeMilton();
  await server.register('segments', [TAMPA, { id: 'inland', name: 'Plant City', lat: 28.02, lon: -82.12 }]);
  await server.register('places', [{ ...TAMPA, id: 'gps', isCurrentGps: true }, TAMPA]);
  await server.register('orlando', [{ id: 'o', name: 'Orlando', lat: 28.54, lon: -81.38 }]);
  await server.delivered();

  const pushes = await server.poll();
  const eventsOf = (name) =>
    pushes.filter(({ phone }) => phone === name).map(({ title }) => title.split(':')[0]);
  expect(eventsOf('places').slice(0, 5)).toEqual([
    'Flash Flood Warning',
    'Storm Surge Warning',
    'Hurricane Warning',
    'Tornado Watch',
    'Flood Watch',
  ]);
  for (const name of ['segments', 'places']) {
    const keys = pushes.filter(({ phone }) => phone === name).map(({ data }) => data.eventKey);
    expect(keys).toEqual([...new Set(keys)]);
    expect(eventsOf(name).filter((event) => event === 'Hurricane Warning')).toHaveLength(1);
  }
  expect(eventsOf('orlando')).toEqual(expect.arrayContaining(['Hurricane Warning', 'Tornado Watch']));
  expect(eventsOf('orlando')).not.toContain('Tornado Warning');

  server.upstream.fail('api.weather.gov/alerts', { status: 200, body: '<html>Access Denied</html>' });
  expect(await server.poll()).toEqual([]);
  server.upstream.fail('api.weather.gov/alerts', null);
  expect(await server.poll(MILTON.filter((feature) => !vtecOf(feature).includes('KTBW.HU.W')))).toEqual([]);

  const [{ geometry, properties }] = messagesOf(MILTON, 'KTBW.HU.W');
  const VTEC = ['/T.NEW.KTBW.TS.W.0001.241009T2050Z-241009T2250Z/'];
  const tsunami = {
    ...properties,
    id: 'test',
    event: 'Tsunami Warning',
    status: 'Test',
    parameters: { VTEC },
  };
  const around = {
    ...geometry,
    type: 'Polygon',
    coordinates: [
      [
        [-84, 27],
        [-80, 27],
        [-82, 31],
      ],
    ],
  };
  expect(await server.poll([...MILTON, { geometry: around, properties: tsunami }])).toEqual([]);
});

test('Milton: the tornado warning that passes 2 km from the centre of Wellington is for part of it', async () => {
  const server = await beforeMilton();
  await server.register('ana', [{ id: 'city', ...TOWNS.find(({ name }) => name === 'Wellington') }]);
  await server.delivered();
  expect((await server.poll()).filter(({ data }) => data.eventKey === 'KMFL.TO.W.0091.2024')).toMatchObject([
    { title: expect.stringMatching(/: part of Wellington$/) },
  ]);
});

test('Milton: the Skyway and Anna Maria keep the land text when a marine one comes, with one push', async () => {
  const server = await beforeMilton();
  const waters = ['GMZ830', 'GMZ836', 'GMZ853', 'GMZ856'];
  for (const zone of recordedJson('nws/zones/florida-offices-marine-zones-2025-coarse.geojson').features) {
    const code = waters.find((each) => JSON.stringify([zone.id, zone.properties]).includes(each));
    if (code) server.upstream.put(`api.weather.gov/zones/forecast/${code}`, JSON.stringify(zone));
  }
  const places = [{ lat: 27.62, lon: -82.655 }, TOWNS.find(({ name }) => name === 'Anna Maria')];
  await server.register(
    'ana',
    places.map((place, index) => ({ id: `${index}`, name: 'Home', ...place })),
  );
  await server.poll();
  const [{ properties }] = messagesOf(MILTON, 'KTBW.HU.W');
  const marine = {
    id: 'marine',
    sent: '2024-10-09T20:50:00Z',
    geocode: { UGC: waters },
    affectedZones: [],
    references: [],
  };
  expect(
    await server.poll([...MILTON, { geometry: null, properties: { ...properties, ...marine } }]),
  ).toEqual([]);
  await server.sources.poll('nws-zones');

  const isMarineAt = (point) =>
    server.alerts.at(point).find(({ hazard }) => hazard === 'hurricane').id === 'marine';
  expect([...places, { lat: 27.7, lon: -83 }].map(isMarineAt)).toEqual([false, false, true]);
  expect(await server.delivered()).toEqual([]);
});

test('Milton: a phone that registers with three cities gets each urgent warning and one summary of the rest', async () => {
  const server = await beforeMilton();
  await server.poll();
  const locations = ['Tampa', 'Orlando', 'Fort Myers'].map((name) => ({
    id: name,
    ...TOWNS.find((town) => town.name === name),
  }));
  const listed = await Promise.all(
    locations.map(({ lat, lon }) => server.json(`/alerts?lat=${lat}&lon=${lon}`)),
  );
  const wanted = listed.flatMap(({ alerts }) => alerts).filter(({ severity }) => severity !== 'minor');

  await server.register('ana', locations);

  const more = new Set(wanted.map(({ eventKey }) => eventKey)).size - 4;
  expect(titles(await server.delivered())).toEqual([
    'ana: Tornado Warning: part of Orlando',
    'ana: Flash Flood Warning: Tampa',
    'ana: Flash Flood Warning: part of Orlando',
    `ana: Storm Surge Warning: Tampa, and ${more} more`,
  ]);
  expect(await server.poll()).toEqual([]);
});

test('Milton: where two tornado warnings overlap, only the end of the last is announced', async () => {
  const server = await beforeMilton();
  const [[first], [second]] = ['KMFL.TO.W.0089', 'KMFL.TO.W.0091'].map((event) => messagesOf(MILTON, event));
  await server.register('both', placeAt(spotsInside(first, second)));
  await server.register(
    'one',
    placeAt(spotsInside(first).filter((spot) => !contains(second.geometry, spot))),
  );
  await server.delivered();
  expect((await server.poll([first, second])).map(({ phone }) => phone).sort()).toEqual([
    'both',
    'both',
    'one',
  ]);

  server.clock.set(Date.parse(first.properties.ends) + MINUTE);
  expect(titles(await server.poll([second]))).toEqual(['one: Ended: Tornado Warning, Home']);
  server.clock.set(Date.parse(second.properties.ends) + MINUTE);
  expect(titles(await server.poll([]))).toEqual(['both: Ended: Tornado Warning, Home']);
});

/** Polls at each of an event's recorded messages and after its end, and gives "hh:mm phone: title" for each push. */
async function replay(event, placesOf) {
  const chain = messagesOf(HISTORY, event);
  const sentAt = ({ properties }) => Date.parse(properties.sent);
  const times = [...new Set(chain.map(sentAt))].sort();
  const server = await pushServer({ clock: fakeClock(new Date(times[0]).toISOString()) });
  const warnings = chain
    .filter((message) => /\.(NEW|CON)\./.test(vtecOf(message)))
    .sort((a, b) => sentAt(a) - sentAt(b));
  for (const [name, spots] of Object.entries(placesOf(warnings))) await server.register(name, placeAt(spots));
  await server.delivered();
  const log = [];
  for (const time of [...times, Date.parse(warnings.at(-1).properties.ends) + MINUTE]) {
    server.clock.set(time);
    const pushes = await server.issue(chain.filter((message) => sentAt(message) <= time));
    log.push(
      ...titles(pushes)
        .sort()
        .map((line) => `${new Date(time).toISOString().slice(11, 16)} ${line}`),
    );
  }
  return log;
}

const staysAndLeaves = (warnings) => ({
  stays: spotsInside(...warnings),
  leaves: spotsInside(warnings[0]).filter((spot) => !contains(warnings.at(-1).geometry, spot)),
});

const both = (time, title) => ['leaves', 'stays'].map((phone) => `${time} ${phone}: ${title}`);
const [WARNED, ENDED] = ['Severe Thunderstorm Warning: Home', 'Ended: Severe Thunderstorm Warning, Home'];

test.each([
  ['three updates repeat nothing', 'KGLD.SV.W.0298', [...both('04:15', WARNED), ...both('05:16', ENDED)]],
  [
    'a damage tag escalates, and losing it does not',
    'KTSA.SV.W.0430',
    [...both('04:06', WARNED), ...both('04:10', WARNED), ...both('04:46', ENDED)],
  ],
  [
    'a cancel for one county carries the polygon that is still warned',
    'KDDC.SV.W.0235',
    [...both('03:45', WARNED), ...both('04:46', ENDED)],
  ],
])('recorded chain: %s', async (_, event, pushes) => {
  expect(await replay(event, staysAndLeaves)).toEqual(pushes);
});

test('a cancel for one Florida county ends the warning only there', async () => {
  const server = await beforeMilton();
  await server.register('pinellas', [{ id: 'l', name: 'Largo', lat: 27.91, lon: -82.78 }]);
  await server.register('hillsborough', [TAMPA]);
  await server.delivered();
  const issued = nwsAlert('TO.W', server.clock.now(), {
    geometry: boxAround(TAMPA, 0.4),
    zones: ['FLC057', 'FLC103'],
  });
  expect(await server.poll([issued])).toHaveLength(2);

  server.clock.advance(5 * MINUTE);
  const update = (action, zone) =>
    nwsAlert('TO.W', server.clock.now(), { action, zones: [zone], replaces: [issued] });
  expect(titles(await server.poll([update('CAN', 'FLC103'), update('CON', 'FLC057')]))).toEqual([
    'pinellas: Ended: Tornado Warning, Largo',
  ]);
});
