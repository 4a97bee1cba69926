import { DAY, HOUR, MINUTE, SECOND } from '@storm/core/time';
import { expect, test } from 'vitest';
import { boxAround, ORLANDO, pushServer, TAMPA, timeTravel, titles } from '../../test/phones.ts';
import { emptyStore } from '../../test/server.ts';
import { PUSH_MIGRATIONS } from './tables.ts';
import { LEDGER_MS, SILENT_DEVICE_MS } from './upkeep.ts';

function senderOf(server, kind) {
  const send = server.push.define(kind, {
    locate: ({ around }) => ({ inside: around.map((place) => boxAround(place)) }),
    word: ({ text }, place) => ({ title: `${text} ${place.name}`, body: '' }),
  });
  return (id, { around = [TAMPA], ...more } = {}) =>
    send({ id, label: id, about: { text: id, around }, ...more });
}

test('a notice survives a restart, is sent once, widens to new phones, and is corrected for its recipients', async () => {
  const store = await emptyStore();
  const first = await pushServer({ store });
  await first.register('ana');
  const { phoneCode } = await first.register('bo', [ORLANDO]);
  await senderOf(first, 'storm-center')('update');
  await first.close();

  const server = await pushServer({ store, after: first });
  const send = senderOf(server, 'storm-center');
  await send('update');
  const [original] = await server.delivered();
  expect(original.title).toBe('update Tampa');

  await server.register('ana', [TAMPA], {
    prefs: [{ locationId: 'tampa', source: 'storm_center', enabled: false }],
  });
  await send('correction', { to: { recipientsOf: 'update' }, thread: 'update' });
  expect(await server.delivered()).toMatchObject([
    { phone: 'ana', title: 'correction Tampa', tag: original.tag },
  ]);
  await server.register('ana');
  await send('wider', { eventKey: 'update', around: [TAMPA, ORLANDO] });
  expect(titles(await server.delivered())).toEqual(['bo: wider Orlando']);
  await send('preview', { to: { phoneCode: ` ${phoneCode.toLowerCase().replace('-', ' – ')}` } });
  await send('nowhere', { around: [] });
  expect(titles(await server.delivered())).toEqual(['bo: preview Orlando']);
  expect([
    await server.push.knowsPhone(phoneCode),
    await server.push.knowsPhone(phoneCode.slice(0, 4)),
  ]).toEqual([true, false]);
});

test('quiet hours hold a notice until they end, unless it is stopped or expires first', async () => {
  const server = await pushServer();
  const prefs = [{ locationId: 'tampa', source: 'storm_center', quietStart: '16:00', quietEnd: '18:00' }];
  await server.register('ana', [TAMPA], { prefs });
  await server.register('bo', [TAMPA, { ...TAMPA, id: 'work' }]);
  const send = senderOf(server, 'storm-center');
  const coverage = { inside: [boxAround(TAMPA)] };
  expect([
    await server.push.count('storm-center', coverage),
    await server.push.count('storm-center', coverage, 'extreme'),
  ]).toEqual([1, 2]);

  await send('lasting');
  await send('brief', { expiresAt: server.clock.now() + HOUR });
  await send('stopped');
  expect((await server.delivered()).map(({ phone }) => phone)).toEqual(['bo', 'bo', 'bo']);
  await server.push.stop('stopped');
  server.clock.advance(2 * HOUR);
  expect(titles(await server.delivered())).toEqual(['ana: lasting Tampa']);
});

test('progress counts each phone once, as sent, held, failed or waiting, and is done when none is to come', async () => {
  const server = await pushServer();
  const wait = timeTravel(server);
  const places = [TAMPA, { ...TAMPA, id: 'work' }];
  const quiet = (locationId) => ({
    locationId,
    source: 'storm_center',
    quietStart: '16:00',
    quietEnd: '18:00',
  });
  await server.register('asleep', places, { prefs: [quiet('tampa'), quiet('work')] });
  await server.register('awake-at-work', places, { prefs: [quiet('tampa')] });
  for (const name of ['gone', 'busy', 'late-gone']) await server.register(name, places);
  const send = senderOf(server, 'storm-center');
  async function progress(id = 'update') {
    const [{ state, sent, held, failed, waiting }] = await server.push.progress([id]);
    return [state, { sent, held, failed, waiting }];
  }

  await send('update');
  await server.delivered();
  expect(await progress()).toEqual(['sending', { sent: 2, held: 1, failed: 1, waiting: 1 }]);
  await wait(2 * SECOND);
  expect(await progress()).toEqual(['held', { sent: 3, held: 1, failed: 1, waiting: 0 }]);
  await wait(15 * MINUTE);
  await server.jobs.run('push-receipts');
  expect(await progress()).toEqual(['held', { sent: 2, held: 1, failed: 2, waiting: 0 }]);

  await send('brief', { expiresAt: server.clock.now() + MINUTE });
  await server.delivered();
  await wait(2 * SECOND);
  expect(await progress('brief')).toEqual(['done', { sent: 2, held: 1, failed: 0, waiting: 0 }]);

  // Its quiet hours are over, but the held phone has not been queued yet.
  server.clock.advance(HOUR);
  expect((await progress())[0]).toBe('held');
  await server.delivered();
  expect(await progress()).toEqual(['done', { sent: 3, held: 0, failed: 2, waiting: 0 }]);
});

test('a phone that is held for one place and told for another counts once, however far apart they are read', async () => {
  const server = await pushServer();
  const places = [{ ...TAMPA, isCurrentGps: true }, ORLANDO];
  for (const { id: locationId } of places) {
    const prefs = [{ locationId, source: 'storm_center', quietStart: '16:00', quietEnd: '18:00' }];
    await server.register(`quiet-in-${locationId}`, places, { prefs });
  }
  await senderOf(server, 'storm-center')('update', { around: places });
  await server.delivered();
  expect(await server.push.progress()).toMatchObject([{ state: 'done', sent: 2, held: 0 }]);
});

test('radar pushes are for where one is, cool down across kinds and days, and have a daily cap', async () => {
  const server = await pushServer();
  await server.register('here', [ORLANDO, { ...TAMPA, isActive: true }]);
  await server.register('away', [{ ...ORLANDO, isCurrentGps: true }, TAMPA]);
  const kinds = [senderOf(server, 'lightning'), senderOf(server, 'strong-storm')];
  server.clock.set('2024-10-09T17:00:00Z');
  const hours = [];
  for (let hour = 0; hour < 20; hour++, server.clock.advance(HOUR)) {
    await kinds[hour % 2](String(hour));
    hours.push(...titles(await server.delivered()));
  }
  // The fourth is due at 5:00 UTC, and the next day begins at 8:00.
  expect(hours).toEqual([0, 4, 8, 15, 19].map((hour) => `here: ${hour} Tampa`));

  server.clock.set('2024-10-11T07:00:00Z');
  await kinds[0]('before dawn');
  expect(await server.delivered()).toHaveLength(1);
  server.clock.advance(90 * MINUTE);
  await kinds[0]('after dawn');
  expect(await server.delivered()).toEqual([]);
});

test('one subject’s fault holds up nobody else’s notice', async () => {
  const server = await pushServer();
  await server.register('ana');
  const fail = () => {
    throw new Error('A bug');
  };
  await server.push.define('order', { locate: fail, word: fail })({ id: 'a', label: 'a', about: null });
  const locate = () => ({ inside: [boxAround(TAMPA)] });
  await server.push.define('order-lifted', { locate, word: fail })({ id: 'b', label: 'b', about: null });
  await senderOf(server, 'storm-center')('update');
  expect(titles(await server.delivered())).toEqual(['ana: update Tampa']);
});

test('the canary crosses the pipeline and reaches no phone, and no warning reaches the canary', async () => {
  const server = await pushServer();
  await server.register('ana');
  let delayMs;
  const flight = server.push.canary(AbortSignal.timeout(30_000)).then((ms) => (delayMs = ms));
  const pushes = await server.issue([server.alert('TO.W')]);
  await expect
    .poll(async () => pushes.push(...(await server.delivered())) && delayMs, { timeout: 30_000 })
    .toBeGreaterThan(0);
  await flight;

  expect(titles(pushes)).toEqual(['ana: Tornado Warning: Tampa']);
  const metrics = (await server.get('/metrics')).body;
  expect(metrics).toContain('storm_pushes_total{provider="mailbox",result="sent"} 1\n');
  expect(metrics).toContain('storm_push_delay_seconds_count{kind="alert"} 1\n');
  await expect(server.push.canary(AbortSignal.timeout(10))).rejects.toThrow('aborted');
});

test('old notices and long-silent phones are cleared away, and a phone that slept for a winter is not', async () => {
  const server = await pushServer();
  await server.register('silent');
  const send = senderOf(server, 'storm-center');
  await send('update');
  await server.delivered();

  server.clock.advance(LEDGER_MS + DAY);
  await server.register('sleeper');
  await server.jobs.run('push-upkeep');
  expect(await server.push.progress(['update'])).toEqual([]);
  await send('update');
  expect(await server.delivered()).toHaveLength(2);

  server.clock.advance(SILENT_DEVICE_MS - DAY);
  await server.jobs.run('push-upkeep');
  expect(titles(await server.issue([server.alert('TO.W')]))).toEqual(['sleeper: Tornado Warning: Tampa']);
});

test('radar notices and summaries, which name places, are cleared away within hours', async () => {
  const server = await pushServer();
  await server.issue([server.alert('HU.W'), server.alert('TO.A')]);
  await server.register('ana');
  await senderOf(server, 'lightning')('flash');
  await senderOf(server, 'storm-center')('update');
  await server.delivered();
  const db = await server.store.tables('push', PUSH_MIGRATIONS);
  const kinds = async () =>
    (await db.selectFrom('push_notices').select('kind').orderBy('kind').execute()).map(({ kind }) => kind);
  expect(await kinds()).toEqual(['lightning', 'storm-center', 'summary']);

  server.clock.advance(HOUR + 11 * MINUTE);
  await server.jobs.run('push-upkeep');
  expect(await kinds()).toEqual(['storm-center']);
});

test('radar notices do not crowd a warning out of the latest pushes', async () => {
  const server = await pushServer();
  const places = [1, 2, 3, 4, 5, 6, 7].map((step) => ({ ...TAMPA, lat: TAMPA.lat + step }));
  for (const place of [TAMPA, ...places]) await server.register(`at-${place.lat}`, [place]);
  await server.issue([server.alert('TO.W')]);
  const send = senderOf(server, 'lightning');
  for (const [index, place] of places.entries()) await send(`bolt ${index + 1}`, { around: [place] });
  expect(await server.delivered()).toHaveLength(7);

  const listed = (await server.push.progress()).map(({ label }) => label);
  expect(listed).toEqual(['bolt 7', 'bolt 6', 'bolt 5', 'bolt 4', 'bolt 3', 'Tornado Warning']);
});
