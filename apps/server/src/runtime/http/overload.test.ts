import { setImmediate as yieldToEventLoop } from 'node:timers/promises';
import { expect, test } from 'vitest';
import { testContext, testServer } from '../../../test/server.ts';

function holdLoop(ms) {
  const end = performance.now() + ms;
  while (performance.now() < end);
}

/** A costly route and an urgent one, which note the order in which they answer. */
async function serving({ costMs = 0, onCostly } = {}) {
  const context = await testContext();
  const answered = [];
  context.api.get('/costly', { config: { isCostly: true } }, () => {
    holdLoop(costMs);
    onCostly?.(context);
    return String(answered.push('costly'));
  });
  context.api.get('/urgent', () => String(answered.push('urgent')));
  await context.api.ready();
  const ask = (url, times = 1) => Promise.all(Array.from({ length: times }, () => context.api.inject(url)));
  return { ...context, answered, ask };
}

const countOf = (replies, status) => replies.filter(({ statusCode }) => statusCode === status).length;

test('an urgent read overtakes a burst of costly ones, and every one of those is still answered', async () => {
  const { ask, answered } = await serving({ costMs: 2 });
  const [costly] = await Promise.all([ask('/costly', 256), ask('/urgent')]);
  expect(answered.indexOf('urgent')).toBeLessThan(3);
  expect(countOf(costly, 200)).toBe(256);
});

test('work of many short steps, as a push is, waits for a few costly reads at each step and not for all', async () => {
  const { ask, answered } = await serving({ costMs: 2 });
  const flood = ask('/costly', 200);
  while (!answered.length) await yieldToEventLoop();
  for (let step = 0; step < 10; step++) await yieldToEventLoop();
  expect(answered.length).toBeLessThan(100);
  await flood;
});

test('a costly read that has waited too long is told when to try again', async () => {
  const { ask, logs } = await serving({ onCostly: ({ clock }) => clock.advance(5000) });
  const replies = await ask('/costly', 4);
  expect(replies.map(({ statusCode }) => statusCode)).toEqual([200, 200, 503, 503]);
  expect(replies[3].json().code).toBe('busy');
  expect(replies[3].headers).toMatchObject({
    'retry-after': '5',
    'access-control-expose-headers': 'retry-after',
    'cache-control': 'no-store',
  });
  expect(logs.filter(({ err }) => err)).toEqual([]);
});

test('past a full line a costly read is refused at once, and an urgent one is not', async () => {
  const { ask } = await serving();
  const [costly, urgent] = await Promise.all([ask('/costly', 2100), ask('/urgent')]);
  expect([costly[0], costly.at(-1), ...urgent].map(({ statusCode }) => statusCode)).toEqual([200, 503, 200]);
});

test('a process that is behind, as at start-up, still queues a burst, and refuses only what is beyond one', async () => {
  const { ask, api } = await serving();
  while (!api.isUnderPressure()) {
    holdLoop(300);
    await yieldToEventLoop();
  }
  const replies = await ask('/costly', 600);
  expect(countOf(replies.slice(0, 500), 200)).toBe(500);
  expect(countOf(replies, 503)).toBeGreaterThan(0);
});

test('warnings are answered ahead of each read that is worked out for its point', async () => {
  const server = await testServer();
  const point = 'lat=27.951&lon=-82.457';
  const costly = ['/evac?', '/evac/pack?', '/evac/drive?toLat=30&toLon=-84&', '/storms?'].map(
    (route) => route + point,
  );
  const first = [`/alerts?${point}`, '/storms', '/health'];
  await server.api.ready();
  const crowd = Array.from({ length: 2100 }, () => server.get(`/evac?${point}`));
  const replies = await Promise.all([
    ...crowd,
    ...[...costly, ...first].map((path) => server.get(path)),
    server.post('/status', { locations: [{ lat: 27.951, lon: -82.457 }] }),
  ]);
  expect(replies.slice(crowd.length).map(({ statusCode }) => statusCode)).toEqual([
    ...costly.map(() => 503),
    ...first.map(() => 200),
    200,
  ]);
});
