import { MINUTE, SECOND } from '@storm/core/time';
import { expect, test, vi } from 'vitest';
import { testMirror } from '../../../test/mirror.ts';
import { failingStore } from '../../../test/outage.ts';
import { emptyStore, testContext } from '../../../test/server.ts';

async function weatherService() {
  const mirror = await testMirror();
  mirror.serve('api.weather.gov', {});
  async function processAt(perSecond, store) {
    const env = { NWS_REQUESTS_PER_SECOND: perSecond && String(perSecond) };
    const context = await testContext({ mirror: mirror.url, store, env });
    const ask = (path) => context.upstream.bytes(`https://api.weather.gov/${path}`);
    const askMany = (count, path) => Array.from({ length: count }, () => ask(path).catch((error) => error));
    return { ...context, ask, askMany };
  }
  const asked = () => mirror.requests.map(({ address }) => address.split('/')[1]);
  return { mirror, processAt, asked };
}

/** Only ever compared with a least value, which a slow machine cannot miss. */
async function millisecondsOf(work) {
  const began = performance.now();
  await Promise.all(work());
  return performance.now() - began;
}

test('processes share one rate, which is 10 a second behind a mirror too', async () => {
  const [{ processAt, asked }, store] = [await weatherService(), await emptyStore()];
  const processes = [await processAt(undefined, store), await processAt(undefined, store)];
  const took = await millisecondsOf(() => processes.flatMap((process) => process.askMany(6, 'points/1')));
  expect([asked().length, took > 11 * 100]).toEqual([12, true]);
});

test('without the database, each process keeps to its share', async () => {
  const [{ processAt, asked }, { store, fail }] = [await weatherService(), await failingStore()];
  const [first, second] = [await processAt(100, store), await processAt(100, store)];
  await first.store.check();
  // Only PostgreSQL can tell how many processes there are.
  const count = store.DATABASE_URL ? 2 : 1;
  await second.store.check();
  fail();
  await first.ask('points/1');
  const took = await millisecondsOf(() => first.askMany(41, 'points/1'));
  expect([asked().length, took > 40 * 10 * count]).toEqual([42, true]);
});

test('the alert list passes a full queue, which refuses more of the same and still takes zones', async () => {
  const { processAt, asked } = await weatherService();
  const server = await processAt(2);
  const lookups = server.askMany(502, 'points/1');
  expect((await lookups.at(-1)).message).toBe('api.weather.gov has too many of our requests waiting');
  await Promise.all([server.ask('zones/forecast/FLZ151'), server.ask('alerts/active')]);
  expect(asked().indexOf('alerts')).toBeLessThan(asked().indexOf('zones'));
  expect(asked().indexOf('zones')).toBeLessThan(4);

  await server.jobs.stop();
  expect(await lookups.at(-10)).toBeInstanceOf(Error);
});

test('a reply to the alert list is handed on before those that came with it', async () => {
  const { mirror, processAt } = await weatherService();
  const server = await processAt(100_000);
  const [held, done] = [[], []];
  mirror.serve('api.weather.gov', (_, response) => void held.push(response));
  const ask = (path) => server.ask(path).then(() => done.push(path));
  const lookups = Array.from({ length: 100 }, () => ask('stations/KTPA'));
  await expect.poll(() => held.length, { timeout: MINUTE }).toBe(100);
  const list = ask('alerts/active');
  await expect.poll(() => held.length, { timeout: MINUTE }).toBe(101);
  for (const response of held) response.end('{}');
  await Promise.all([...lookups, list]);
  expect(done.indexOf('alerts/active')).toBeLessThan(50);
});

test.each([
  ['seconds', { 'retry-after': '120' }],
  ['a date', { date: 'Wed, 09 Oct 2024 20:50:00 GMT', 'retry-after': 'Wed, 09 Oct 2024 20:52:00 GMT' }],
])('a 429 with Retry-After in %s stops every process for that long, and no longer', async (_, headers) => {
  const [{ mirror, processAt, asked }, store] = [await weatherService(), await emptyStore()];
  const processes = [await processAt(100_000, store), await processAt(100_000, store)];
  const now = vi.spyOn(Date, 'now').mockReturnValue(Date.now());
  mirror.fail('api.weather.gov/stations', 429, '', headers);
  await expect(processes[0].ask('stations/KTPA')).rejects.toMatchObject({ retryAfterMs: 2 * MINUTE });
  await expect
    .poll(async () => {
      await processes[1].jobs.run('hear-of-refusals');
      return (await processes[1].askMany(1, 'alerts/active')[0]).retryAfterMs;
    })
    .toBe(2 * MINUTE);

  mirror.requests.length = 0;
  now.mockReturnValue(Date.now() + MINUTE);
  for (const { ask } of processes)
    await expect(ask('alerts/active')).rejects.toMatchObject({ retryAfterMs: MINUTE });
  now.mockReturnValue(Date.now() + MINUTE);
  for (const { ask } of processes) await ask('alerts/active');
  expect(asked()).toEqual(['alerts', 'alerts']);
});

test('the alert list sits out a short wait, and then goes first', async () => {
  const { mirror, processAt, asked } = await weatherService();
  const server = await processAt(10);
  mirror.fail('api.weather.gov/stations', 429, '', { 'retry-after': '1' });
  const took = await millisecondsOf(() => [
    server
      .ask('stations/KTPA')
      .catch(() => Promise.all([server.ask('points/1'), server.ask('alerts/active')])),
  ]);
  expect([asked(), took > 0.99 * SECOND]).toEqual([['stations', 'alerts', 'points'], true]);
});

test.each([
  ['a 429 that names no wait', 429, {}],
  ['a 403', 403, {}],
  ["one endpoint's 503", 503, { 'retry-after': '3600' }],
])('%s holds back the rest, but not the alert list', async (_, status, headers) => {
  const { mirror, processAt, asked } = await weatherService();
  const server = await processAt(100_000);
  vi.spyOn(Date, 'now').mockReturnValue(Date.now());
  mirror.fail('api.weather.gov/stations', status, '', headers);
  await Promise.all(server.askMany(1, 'stations/KTPA'));
  void server.askMany(1, 'points/1');
  for (let polls = 0; polls < 3; polls++) await server.ask('alerts/active');
  expect(asked()).toEqual(['stations', 'alerts', 'alerts', 'alerts']);
});

test('after a second refusal the rate is halved', async () => {
  const { mirror, processAt } = await weatherService();
  const server = await processAt(100);
  mirror.fail('api.weather.gov/stations', 429, '', { 'retry-after': '0.5' });
  for (const station of ['KTPA', 'KMCO']) await server.ask(`stations/${station}`).catch(() => {});
  await server.ask('points/1');
  expect(await millisecondsOf(() => server.askMany(21, 'points/1'))).toBeGreaterThan(20 * 20);
});

test('any other host that asks for a wait gets it too', async () => {
  const { mirror, processAt } = await weatherService();
  const { upstream } = await processAt(10);
  mirror.fail('tides.example', 429, '', { 'retry-after': '30' });
  for (const path of ['a', 'b'])
    await expect(upstream.bytes(`https://tides.example/${path}`)).rejects.toMatchObject({ status: 429 });
  expect(mirror.requests).toHaveLength(1);
});
