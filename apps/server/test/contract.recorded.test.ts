// What operators' scripts rely on, checked from outside over plain HTTP. The records are spelled out here and
// not imported, so that renaming a field in the product fails this test.
import { expect, onTestFinished, test, vi } from 'vitest';
import { z } from 'zod';
import { spawnServer } from './process.ts';
import { startUpstream } from './recordings.ts';
import { emptyStore } from './server.ts';

const [text, number, time] = [z.string().min(1), z.number(), z.iso.datetime()];
const oneOf = (words) => z.enum(words.split(' '));
const some = (fields) => z.array(z.object(fields)).min(1);
const point = { lat: number, lon: number };
const geometry = z.object({ type: text, coordinates: z.array(z.unknown()).min(1) });
const reading = z.object({ dbz: number.nullable(), validTime: time });
const feature = (kind) => ({
  id: text,
  kind: z.literal(kind),
  name: text,
  geometry,
  updatedAt: time,
  distanceKm: number,
  status: oneOf('open closed unknown'),
});

const HOME = { id: '6F9619FF-8B86-D011-B42D-00C04FC964FF', name: 'Home', lat: 27.53115, lon: -82.73343 };
const AT = `lat=${HOME.lat}&lon=${HOME.lon}`;
const REPLIES = {
  [`/alerts?${AT}`]: {
    alerts: some({
      id: text,
      eventKey: text,
      event: text,
      headline: text,
      description: text,
      areaDesc: text,
      effective: time,
      expires: time,
      geometry: geometry.nullish(),
      severity: oneOf('minor moderate severe extreme'),
      source: oneOf('nws nhc radar emergency_mgmt storm_center'),
    }),
  },
  [`/storms?${AT}`]: {
    storms: some({
      id: text,
      name: text,
      classification: text,
      category: number.nullable(),
      windKt: number,
      movement: text,
      advisoryTime: time,
      advisoryText: text,
      conePolygon: geometry.nullable(),
      trackPoints: some({ ...point, time, windKt: number }),
      impact: z.object({}),
    }),
  },
  '/feeds?source=nhc': {
    items: some({
      id: text,
      title: text,
      body: text,
      publishedAt: time,
      url: z.url().nullish(),
      source: z.literal('nhc'),
    }),
  },
  [`/evac?${AT}`]: {
    surge: z.object({ result: z.literal('in') }),
    zone: z.object({ result: z.literal('in'), zoneLetter: z.literal('A') }),
    routes: some(feature('route')),
    shelters: some(feature('shelter')),
  },
  [`/conditions?${AT}`]: { temperatureF: number, windMph: number, observedAt: time },
  [`/radar?${AT}`]: {
    frames: some({
      layer: oneOf('national local future'),
      validTime: time,
      tileUrlTemplate: text.includes('{z}/{x}/{y}'),
    }),
  },
  [`/radar/point?${AT}`]: { national: reading, local: reading, nowcast: z.array(reading) },
  '/lightning': {
    strikes: some({ ...point, id: text, time, polarity: z.literal('unknown'), cloudToGround: z.null() }),
  },
};
const PATIENTLY = { timeout: 120_000, interval: 250 };
const SLOW = 300_000;

async function started(command, settings) {
  const server = await spawnServer(command, settings);
  onTestFinished(() => server.stop());
  const get = (path, headers) => fetch(new URL(path, server.url), { headers });
  async function json(path, body) {
    const post = { method: 'POST', headers: { 'content-type': 'application/json' } };
    const reply = await fetch(server.url + path, body && { ...post, body: JSON.stringify(body) });
    expect(reply.status, `${path}: ${await reply.clone().text()}`).toBe(200);
    return reply.json();
  }
  const troubled = async () =>
    Object.entries((await json('/health')).sources).filter(([, { state }]) => state !== 'fresh');
  const allFresh = () => vi.waitFor(async () => expect(await troubled()).toEqual([]), PATIENTLY);
  return { ...server, get, json, allFresh };
}

async function milton() {
  const upstream = await startUpstream();
  onTestFinished(() => upstream.close());
  const { DATA_DIR } = await emptyStore();
  const settings = { UPSTREAM_MIRROR: upstream.url, CLOCK_START: upstream.now, POLL_SECONDS: '3', DATA_DIR };
  return { upstream, start: () => started('start', settings) };
}

const expectRising = (values) => expect(values).toEqual(values.toSorted((a, b) => (a > b) - (a < b)));

async function expectRecords(server, state, paths = Object.keys(REPLIES)) {
  for (const path of paths) {
    const freshness = z.object({ state: z.literal(state), checkedAt: time });
    const { error } = z.object({ ...REPLIES[path], freshness }).safeParse(await server.json(path));
    expect(error?.issues, path).toBeUndefined();
  }
}

async function expectOrder(server) {
  const [{ alerts }, , { items }, evac, , { frames }] = await Promise.all(
    Object.keys(REPLIES).map((path) => server.json(path)),
  );
  expect(alerts[0].event).toBe('Evacuation Immediate');
  expectRising(alerts.map(({ event }) => /Watch|Statement/.test(event)));
  expectRising(items.map(({ publishedAt }) => publishedAt).reverse());
  for (const near of [evac.routes, evac.shelters]) expectRising(near.map(({ distanceKm }) => distanceKm));
  for (const [layer, fewest] of Object.entries({ national: 12, local: 12, future: 48 })) {
    const loop = frames.filter((frame) => frame.layer === layer);
    expect(loop.length, layer).toBeGreaterThanOrEqual(fewest);
    expectRising(loop.map(({ validTime }) => validTime));
    const tile = await server.get(loop[0].tileUrlTemplate.replace('{z}/{x}/{y}', '6/17/26'));
    expect([tile.status, tile.headers.get('content-type')]).toEqual([200, 'image/png']);
  }
}

test('records, order, ETags and pushes hold through an outage and a restart', { timeout: SLOW }, async () => {
  const { upstream, start } = await milton();
  const server = await start();
  await server.allFresh();
  await expectRecords(server, 'fresh');
  await vi.waitFor(() => expectOrder(server), PATIENTLY);

  const { stations } = await server.json('/stations');
  const station = { ...point, id: text, callSign: text, city: text, isRepeater: z.boolean() };
  some({ ...station, streamUrl: text.startsWith(upstream.url) }).parse(stations);
  expect(stations.filter(({ isRepeater }) => !isRepeater)).toHaveLength(13);
  expect(await server.json('/base-map')).toMatchObject({ tilesUrl: null });
  const [place] = (await server.json('/places?q=pensacola')).places;
  expect(place).toMatchObject({ name: 'Pensacola', county: 'Escambia', timeZone: 'America/Chicago' });
  const page = await (await server.get('/text?q=Tampa')).text();
  expect([page.includes('Hurricane Warning'), page.includes('<script')]).toEqual([true, false]);
  expect(await (await server.get('/metrics')).text()).toMatch(/^storm_source_age_seconds\{.*nws-alerts/m);

  const pushToken = 'ExponentPushToken[script]';
  const pref = { locationId: HOME.id, enabled: true, minSeverity: 'minor', quietStart: null, quietEnd: null };
  const register = (to, prefs) => to.json('/devices', { pushToken, locations: [HOME], prefs });
  await register(server, [{ ...pref, source: 'nws' }]);
  // The flash flood warning, the county's order, and a summary of the rest.
  await vi.waitFor(() => expect(upstream.pushes).toHaveLength(3), PATIENTLY);
  const data = z.object({ alertId: text, locationId: z.literal(HOME.id) });
  some({ to: z.literal(pushToken), title: text.includes('Home'), body: text, data }).parse(upstream.pushes);

  const { headers: first } = await server.get(`/alerts?${AT}`);
  await vi.waitFor(async () => {
    const { status, headers } = await server.get(`/alerts?${AT}`, { 'if-none-match': first.get('etag') });
    expect([status, headers.get('x-freshness-state')]).toEqual([304, 'fresh']);
    expect(headers.get('x-freshness-checked-at')).not.toBe(first.get('x-freshness-checked-at'));
  }, PATIENTLY);

  upstream.fail('', { status: 502, body: '<html>Bad gateway</html>' });
  // Conditions are fetched on demand, and a report stays fresh for some minutes.
  const polled = Object.keys(REPLIES).filter((path) => !path.startsWith('/conditions'));
  await vi.waitFor(() => expectRecords(server, 'stale', polled), PATIENTLY);
  await server.stop();

  upstream.fail('', null);
  const restarted = await start();
  await restarted.sourcesReady('nws-alerts', 'ipaws');
  for (const prefs of [[], null, undefined]) await register(restarted, prefs);
  // Phones are caught up in the order that they register, so a repeat would come before this one's pushes.
  await restarted.json('/devices', {
    pushToken: 'ExponentPushToken[next]',
    locations: [{ ...HOME, id: '1' }],
  });
  const sentTo = (token) => upstream.pushes.filter(({ to }) => to === token);
  const toNext = () => sentTo('ExponentPushToken[next]').map((push) => push.data);
  const kinds = expect.arrayContaining(['alert', 'order', 'summary']);
  await vi.waitFor(() => expect(toNext().map(({ kind }) => kind)).toEqual(kinds), PATIENTLY);
  // An alert that is being matched just then comes on its own, and is left out of the summary.
  expect(new Set(toNext().map(({ eventKey }) => eventKey)).size).toBe(toNext().length);
  expect(sentTo(pushToken)).toHaveLength(3);
});

test('with every source down from the start, nothing reads as an all-clear', { timeout: SLOW }, async () => {
  const { upstream, start } = await milton();
  upstream.fail('', { status: 503 });
  const server = await start();
  await server.settled();
  for (const path of Object.keys(REPLIES))
    expect((await server.json(path)).freshness, path).toEqual({ state: 'unavailable', checkedAt: null });
  expect((await server.json('/health')).sources['nws-alerts'].state).toBe('unavailable');
  const unknown = { result: 'unknown' };
  expect(await server.json(`/evac?${AT}`)).toMatchObject({ surge: unknown, zone: unknown });
  expect(await server.json(`/conditions?${AT}`)).toMatchObject({ temperatureF: null, windMph: null });
  expect(await (await server.get(`/text?${AT}`)).text()).toContain('Could not check');
});

test('the demo feeds every source, and each of its pushes says DRILL', { timeout: SLOW }, async () => {
  const server = await started('demo');
  await server.allFresh();
  const phone = { pushToken: 'mailbox:a-phone-in-the-drill' };
  await server.json('/devices', { ...phone, locations: [HOME] });
  const titles = await vi.waitFor(async () => {
    const { messages } = await server.json('/devices/mailbox', phone);
    expect(messages).not.toEqual([]);
    return messages.map(({ title }) => title);
  }, PATIENTLY);
  expect(titles.filter((title) => !title.startsWith('DRILL'))).toEqual([]);
});
