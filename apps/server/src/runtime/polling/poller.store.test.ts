import { gzipSync } from 'node:zlib';
import { MINUTE, SECOND } from '@storm/core/time';
import { expect, test, vi } from 'vitest';
import { testMirror } from '../../../test/mirror.ts';
import { emptyStore, testContext } from '../../../test/server.ts';
import { retryDelayMs } from './poller.ts';

const tides = {
  id: 'tides',
  pollEveryMs: MINUTE,
  poll: ({ upstream }) =>
    upstream.json('https://tides.example/now?at=27.95', { timeoutMs: 1500, maxBytes: 1000 }),
};

async function watching(mirror, store) {
  const context = await testContext({ mirror: mirror.url, store });
  return { ...context, tides: await context.sources.watch(tides) };
}

async function afterOneGoodPoll(store) {
  const mirror = await testMirror();
  mirror.serve('tides.example', { feet: 3 });
  const server = await watching(mirror, store);
  await server.sources.poll('tides');
  return { mirror, server };
}

test('a source that never answered is unavailable, not empty', async () => {
  const server = await watching(await testMirror());
  await server.sources.poll('tides');
  expect(server.tides.value).toBeUndefined();
  expect(server.tides.freshness()).toEqual({ state: 'unavailable', checkedAt: null });
});

test.each([
  ['a 5xx', (_, response) => response.writeHead(503).end(), 'answered 503'],
  ['an HTML page', '<h1>Oops</h1>', 'sent something other than JSON'],
  ['a hang', () => {}, 'did not answer in time'],
  ['an oversized reply', JSON.stringify('x'.repeat(2000)), 'sent more than 1000 bytes'],
  [
    'a cut-off gzip',
    (_, response) =>
      response.writeHead(200, { 'content-encoding': 'gzip' }).end(gzipSync('{"feet":9}').subarray(0, 15)),
    'sent something other than JSON',
  ],
])('%s keeps the last value and marks it stale', async (_, answer, problem) => {
  const { mirror, server } = await afterOneGoodPoll();
  mirror.serve('tides.example', answer);
  server.clock.advance(MINUTE);
  await server.sources.poll('tides');
  expect(server.tides.value).toEqual({ feet: 3 });
  expect(server.sources.health().tides).toEqual({
    state: 'stale',
    checkedAt: '2024-10-09T20:50:00.000Z',
    problem: `tides.example ${problem}`,
  });
  expect(JSON.stringify(server.logs)).not.toContain('27.95');
});

test('data turns stale when nobody polls it', async () => {
  const { server } = await afterOneGoodPoll();
  expect(server.tides.freshness().state).toBe('fresh');
  server.clock.advance(4 * MINUTE);
  expect(server.tides.freshness().state).toBe('stale');
});

test('the last good value survives a restart', async () => {
  const store = await emptyStore();
  const { mirror, server } = await afterOneGoodPoll(store);
  await server.jobs.stop();
  expect((await watching(mirror, store)).tides.value).toEqual({ feet: 3 });
});

test('one process polls at a time, and the other gets its result', async () => {
  const [mirror, store] = [await testMirror(), await emptyStore()];
  const [first, second] = [await watching(mirror, store), await watching(mirror, store)];
  mirror.serve('tides.example', async () => {
    await second.sources.poll('tides');
    return { feet: 4 };
  });
  await first.sources.poll('tides');
  await second.sources.sync();
  expect(mirror.requests).toHaveLength(1);
  expect(second.tides.value).toEqual({ feet: 4 });
});

test('a process that freezes in mid-poll is replaced within 15 seconds, and its late answer is dropped', async () => {
  const [mirror, store] = [await testMirror(), await emptyStore()];
  const [frozen, other] = [await watching(mirror, store), await watching(mirror, store)];
  mirror.serve('tides.example', async () => {
    mirror.serve('tides.example', { feet: 5 });
    vi.spyOn(Date, 'now').mockReturnValue(Date.now() + 14 * SECOND);
    await other.sources.poll('tides');
    return { feet: 4 };
  });
  await frozen.sources.poll('tides');
  await frozen.sources.sync();
  expect([frozen.tides.value, other.tides.value]).toEqual([{ feet: 5 }, { feet: 5 }]);
});

test('an unchanged document is revalidated, and listeners hear only of changes', async () => {
  const mirror = await testMirror();
  mirror.serve('tides.example', ({ headers }, response) =>
    headers['if-none-match']
      ? response.writeHead(304).end()
      : response.writeHead(200, { etag: '"a"' }).end('[1]'),
  );
  const server = await watching(mirror);
  const heard = [];
  server.tides.onChange((value) => heard.push(value));
  await server.sources.poll('tides');
  await server.sources.poll('tides');
  expect(mirror.requests.map(({ headers }) => headers['if-none-match'])).toEqual([undefined, '"a"']);
  expect(heard).toEqual([[1]]);
  expect(server.tides.freshness().state).toBe('fresh');
});

test('a redirect to another host stays inside the mirror', async () => {
  const mirror = await testMirror();
  mirror.serve('tides.example', (_, response) =>
    response.writeHead(302, { location: 'https://moved.example/a' }).end(),
  );
  mirror.serve('moved.example/a', { feet: 5 });
  const server = await watching(mirror);
  await server.sources.poll('tides');
  expect(server.tides.value).toEqual({ feet: 5 });
});

test('failures back off, but alerts are never left for more than a minute unless the service asks', () => {
  expect([1, 2, 9].map((failures) => retryDelayMs(30 * SECOND, failures) / SECOND)).toEqual([30, 60, 60]);
  expect([1, 3, 9].map((failures) => retryDelayMs(600 * MINUTE, failures) / SECOND)).toEqual([30, 120, 900]);
  expect(retryDelayMs(30 * SECOND, 1, 90 * SECOND)).toBe(90 * SECOND);
});

test('a service that names its own short wait is asked again after it, and less often if it keeps refusing', () => {
  const delays = [1, 2, 9].map((failures) => retryDelayMs(30 * SECOND, failures, 5 * SECOND) / SECOND);
  expect(delays).toEqual([5, 10, 30]);
});
