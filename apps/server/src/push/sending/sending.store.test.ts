import { HOUR, MINUTE, SECOND } from '@storm/core/time';
import { expect, onTestFinished, test, vi } from 'vitest';
import { alertServer } from '../../../test/alerts.ts';
import {
  boxAround,
  failWith,
  nameOf,
  ORLANDO,
  phonesOf,
  pushServer,
  registerMany,
  TAMPA,
  timeTravel,
  titles,
} from '../../../test/phones.ts';
import { emptyStore } from '../../../test/server.ts';

/** The rate follows the wall clock, so only one batch leaves until the returned function is called. */
function holdTheRate() {
  const spy = vi.spyOn(Date, 'now').mockReturnValue(Date.now());
  onTestFinished(() => spy.mockRestore());
  return () => spy.mockRestore();
}

test('one bad token never sinks a batch, and tokens that are not registered are deleted', async () => {
  const server = await pushServer();
  const wait = timeTravel(server);
  for (const name of ['ana', 'malformed', 'gone', 'bo', 'foreign', 'busy', 'late-gone'])
    await server.register(name);

  const tornado = server.alert('TO.W');
  expect(phonesOf(await server.issue([tornado]))).toEqual(['ana', 'bo', 'foreign', 'late-gone']);
  expect(phonesOf(await wait(2 * SECOND))).toEqual(['busy']);
  expect(await server.push.progress()).toMatchObject([{ state: 'done', matched: 7, sent: 5, failed: 2 }]);

  // The first time, the receipts are not ready.
  const receipts = server.expo.receipts;
  for (server.expo.receipts of [new Map(), receipts]) {
    await wait(15 * MINUTE);
    await server.jobs.run('push-receipts');
  }
  server.expo.batches.length = 0;
  await server.issue([tornado, server.alert('TO.A')]);
  expect(server.expo.batches[0].map(({ to }) => nameOf(to))).toEqual([
    'ana',
    'malformed',
    'bo',
    'foreign',
    'busy',
  ]);
  expect(JSON.stringify(server.logs)).not.toContain('ExponentPushToken');
});

test('a batch is retried with backoff under the same ids, and dropped ten minutes after its first attempt', async () => {
  const server = await pushServer();
  const wait = timeTravel(server);
  await server.register('ana');
  server.expo.before = failWith(503);
  await server.issue([server.alert('TO.W')]);
  expect((await server.get('/metrics')).body).toContain('storm_push_queue_depth{provider="expo"} 1\n');

  const triedAt = [0];
  const [{ data }] = server.expo.batches[0];
  // Once it is dropped, the warning is offered again as a new push.
  const tries = () => server.expo.batches.filter(([push]) => push.data.pushId === data.pushId);
  for (let seconds = 10; seconds <= 700; seconds += 10) {
    await wait(10 * SECOND);
    if (tries().length > triedAt.length) triedAt.push(seconds);
  }

  expect(triedAt.length).toBeLessThan(16);
  expect(triedAt.at(-1)).toBeGreaterThan(480);
  expect(triedAt.at(-1)).toBeLessThanOrEqual(610);
  expect(new Set(server.expo.batches.map(([push]) => push.collapseId)).size).toBe(1);
  expect(server.logs).toContainEqual(
    expect.objectContaining({ msg: 'Dropped pushes after ten minutes of retries', pushes: 1 }),
  );
});

test('a phone whose push was dropped gets the next update, however soon it follows the last', async () => {
  const server = await pushServer();
  const wait = timeTravel(server);
  await registerMany(server, 101);
  await wait(MINUTE);
  server.expo.before = failWith(503);
  const first = server.alert('TO.W');
  const update = () => server.issue([server.alert('TO.W', { action: 'CON', replaces: [first] })]);
  await server.issue([first]);
  for (let seconds = 10; seconds <= 620; seconds += 10) {
    await wait(10 * SECOND);
    if (seconds === 470) await update();
  }
  server.expo.before = () => undefined;

  // One of the two batches is being tried again, and waits out its backoff.
  const atOnce = await update();
  expect(atOnce).not.toEqual([]);
  expect([...atOnce, ...(await wait(2 * MINUTE))]).toHaveLength(101);
});

test('Retry-After holds back every batch, also in another process', async () => {
  const store = await emptyStore();
  const first = await pushServer({ store });
  const second = await pushServer({ store, after: first });
  const wait = timeTravel(second);
  await first.register('ana');
  first.expo.before = failWith(429, { 'retry-after': '30' });
  const watch = first.alert('TO.A');
  await first.issue([watch]);
  first.expo.before = () => undefined;

  expect(await wait(25 * SECOND)).toEqual([]);
  second.serveList([watch, second.alert('TO.W')]);
  await second.sources.poll('nws-alerts');
  await second.jobs.run('push-match');
  await second.jobs.run('push-send');
  expect(first.expo.batches).toHaveLength(1);
  expect(titles(await wait(6 * SECOND))).toEqual([
    'ana: Tornado Warning: Tampa',
    'ana: Tornado Watch: Tampa',
  ]);
});

test('a waiting push is dropped when its alert ends, and sent in its new form when the alert was extended', async () => {
  const server = await pushServer();
  const wait = timeTravel(server);
  await server.register('ana');
  server.expo.before = failWith(500);
  const [brief, extended, cancelled] = [
    server.alert('TO.W', { minutes: 2 }),
    server.alert('FA.A', { minutes: 2 }),
    server.alert('HU.W'),
  ];
  await server.issue([brief, extended, cancelled]);
  await wait(MINUTE);
  await server.issue([
    brief,
    server.alert('FA.A', { action: 'EXT', minutes: 69, replaces: [extended] }),
    server.alert('HU.W', { action: 'CAN', replaces: [cancelled] }),
  ]);

  server.expo.before = () => undefined;
  expect(await wait(2 * MINUTE)).toMatchObject([
    { title: 'Flood Watch: Tampa', body: expect.stringContaining('Until 6:00 PM EDT') },
  ]);
});

const problemsOf = async (server) => (await server.json('/health')).problems;
const errorOf = (error) => ({ status: 'error', details: { error } });

test.each([
  ['wrong credentials', 'InvalidCredentials'],
  ['a fault that is blamed on every token', 'BadDeviceToken'],
])('pushes refused for %s show in /health, and go out once that is mended', async (_, error) => {
  const server = await pushServer();
  const wait = timeTravel(server);
  await registerMany(server, 12);
  await wait(MINUTE);
  server.expo.before = (pushes, response) =>
    response.end(JSON.stringify({ data: pushes.map(() => errorOf(error)) }));
  const hurricane = server.alert('HU.W');

  expect(await server.issue([hurricane])).toEqual([]);
  expect(await problemsOf(server)).toEqual(['Pushes through expo are failing.']);
  server.expo.before = () => undefined;
  expect(await wait(4 * MINUTE)).toEqual([]);
  expect(await server.issue([hurricane], { afterMinutes: 1 })).toHaveLength(12);
  expect(await problemsOf(server)).toEqual([]);
});

test('wrong credentials that only the receipts report show in /health, and the alert is offered again', async () => {
  const server = await pushServer();
  const wait = timeTravel(server);
  await registerMany(server, 12);
  await server.issue([server.alert('HU.W')]);
  for (const id of server.expo.receipts.keys()) server.expo.receipts.set(id, errorOf('InvalidCredentials'));
  async function afterReceipts() {
    await wait(15 * MINUTE);
    await server.sources.poll('nws-alerts');
    await server.jobs.run('push-receipts');
    return [(await server.delivered()).length, await problemsOf(server)];
  }

  expect(await afterReceipts()).toEqual([12, ['Pushes through expo are failing.']]);
  expect(await afterReceipts()).toEqual([0, []]);
});

test('a waiting push does not follow the emergency that overtook it', async () => {
  const server = await pushServer();
  const wait = timeTravel(server);
  await server.register('ana');
  await server.register('bo', [ORLANDO]);
  server.expo.before = failWith(500);
  const atTampa = server.alert('FF.W');
  const atOrlando = server.alert('FF.W', { geometry: boxAround(ORLANDO), zones: ['FLC095'] });
  await server.issue([atTampa, atOrlando]);
  server.expo.before = () => undefined;
  const parameters = { flashFloodDamageThreat: ['CATASTROPHIC'] };
  const worse = server.alert('FF.W', { action: 'CON', replaces: [atTampa], parameters });

  expect(titles([...(await server.issue([worse, atOrlando])), ...(await wait(MINUTE))])).toEqual([
    'ana: Flash Flood Emergency: Tampa',
    'bo: Flash Flood Warning: Orlando',
  ]);
});

test('a waiting push is dropped for a zone that is cancelled, unless the phone has a place in another', async () => {
  const server = await pushServer({ after: await alertServer() });
  await server.sources.poll('nws-zones');
  const wait = timeTravel(server);
  await server.register('ana');
  await server.register('bo', [TAMPA, ORLANDO]);
  await wait(MINUTE);
  server.expo.before = failWith(500);
  const watch = server.alert('FA.A', { geometry: boxAround(TAMPA, 1.5), zones: ['FLZ151', 'FLZ045'] });
  await server.issue([watch]);
  server.expo.before = () => undefined;
  const rest = { action: 'CON', geometry: boxAround(ORLANDO), zones: ['FLZ045'], replaces: [watch] };
  const list = [
    server.alert('FA.A', { action: 'CAN', zones: ['FLZ151'], replaces: [watch] }),
    server.alert('FA.A', rest),
  ];

  const pushes = [...(await server.issue(list)), ...(await wait(MINUTE))];
  expect(new Set(titles(pushes))).toEqual(new Set(['bo: Flood Watch: Orlando']));
});

/** Ana has had a tornado warning, and the push service has failed since. */
async function outageAfterTornado() {
  const server = await pushServer();
  const wait = timeTravel(server);
  await server.register('ana');
  const first = server.alert('TO.W');
  await server.issue([first]);
  server.expo.before = failWith(500);
  return { server, wait, first };
}

test('a waiting "ended" notice is dropped when a new warning covers the place', async () => {
  const { server, wait, first } = await outageAfterTornado();
  const cancel = server.alert('TO.W', { action: 'CAN', replaces: [first] });
  await server.issue([cancel], { afterMinutes: 1 });
  expect(server.expo.batches.at(-1)[0].title).toBe('Ended: Tornado Warning, Tampa');
  await server.issue([cancel, server.alert('TO.W', { number: 2 })], { afterMinutes: 1 });

  server.expo.before = () => undefined;
  expect(titles(await wait(MINUTE))).toEqual(['ana: Tornado Warning: Tampa']);
});

test('a phone whose second push never left still hears that the warning ended', async () => {
  const { server, wait, first } = await outageAfterTornado();
  const parameters = { tornadoDamageThreat: ['CATASTROPHIC'] };
  const worse = server.alert('TO.W', { action: 'CON', replaces: [first], parameters });
  await server.issue([worse], { afterMinutes: 1 });
  await wait(11 * MINUTE);
  expect(server.logs).toContainEqual(
    expect.objectContaining({ msg: expect.stringContaining('ten minutes') }),
  );

  server.expo.before = () => undefined;
  const pushes = await server.issue([server.alert('TO.W', { action: 'CAN', replaces: [worse] })]);
  expect(pushes).toMatchObject([{ phone: 'ana', data: { kind: 'ended' } }]);
});

test('two processes share Expo’s rate, and a tornado warning overtakes a hurricane warning that is draining', async () => {
  const [store, env] = [await emptyStore(), { EXPO_PUSHES_PER_SECOND: '200' }];
  const first = await pushServer({ store, env });
  const second = await pushServer({ store, env, after: first });
  await registerMany(first, 400);
  const farm = { id: 'farm', name: 'Farm', lat: 28.0, lon: -82.4 };
  await first.register('farmer', [farm]);
  await first.delivered();
  const hurricane = first.alert('HU.W');
  const tornado = first.alert('TO.W', {
    geometry: {
      type: 'Polygon',
      coordinates: [
        [
          [-82.41, 27.99],
          [-82.39, 27.99],
          [-82.4, 28.02],
        ],
      ],
    },
  });

  const drainingBegan = new Promise((began) => (first.expo.before = () => began()));
  first.serveList([hurricane]);
  await first.sources.poll('nws-alerts');
  const startedAt = Date.now();
  const release = holdTheRate();
  const draining = first.push.drain();
  await drainingBegan;
  second.serveList([hurricane, tornado]);
  await second.sources.poll('nws-alerts');
  const drained = Promise.all([draining, second.push.drain()]);
  await expect
    .poll(() => second.push.progress(), { timeout: MINUTE })
    .toContainEqual(expect.objectContaining({ label: 'Tornado Warning', matched: 1 }));
  release();
  await drained;

  const order = first.expo.accepted.map(({ title }) => title);
  expect(order).toHaveLength(402);
  expect(order.indexOf('Tornado Warning: Farm')).toBeLessThan(order.lastIndexOf('Hurricane Warning: Tampa'));
  // Four batches of a hundred, half a second apart. A busy machine can only make that longer.
  expect(Date.now() - startedAt).toBeGreaterThanOrEqual(1500);
});

test('stopping a notice drops what has not left, and a retraction reaches only those who got it', async () => {
  const server = await pushServer({ env: { EXPO_PUSHES_PER_SECOND: '200' } });
  await registerMany(server, 150);
  const send = server.push.define('storm-center', {
    locate: () => ({ nearby: { boxes: [[-83, 27, -82, 28]], covers: ({ lat }) => lat === TAMPA.lat } }),
    word: (title) => ({ title, body: '' }),
  });
  const release = holdTheRate();
  server.expo.before = () => server.push.stop('mistake').then(release);
  await send({ id: 'mistake', label: 'Mistake', about: 'Mistake', expiresAt: server.clock.now() + HOUR });
  const reached = await server.delivered();

  expect(await server.push.progress(['mistake'])).toMatchObject([
    { state: 'stopped', matched: 150, sent: 100, failed: 50 },
  ]);
  await send({ id: 'retraction', label: 'Retraction', about: 'Sorry', to: { recipientsOf: 'mistake' } });
  expect(phonesOf(await server.delivered())).toEqual(phonesOf(reached));
});

test('the operator is warned when the Expo audience exceeds a minute of sending', async () => {
  const server = await pushServer({ env: { EXPO_PUSHES_PER_SECOND: '1' } });
  const warnings = async () => {
    await server.jobs.run('push-upkeep');
    return server.logs.filter(({ msg }) => msg.includes('Set up FCM and APNs'));
  };
  await registerMany(server, 60);
  expect(await warnings()).toEqual([]);
  await server.register('one-more');
  expect(await warnings()).toMatchObject([{ phones: 61, seconds: 61 }]);
});
