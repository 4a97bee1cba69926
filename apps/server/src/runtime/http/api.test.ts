import { gunzipSync } from 'node:zlib';
import { expect, onTestFinished, test } from 'vitest';
import { testContext } from '../../../test/server.ts';
import { StoreUnavailable } from '../store/unavailable.ts';
import { PreparedReply } from './prepared-reply.ts';
import { OptionalPointQuery, pointOf } from './query.ts';

async function serving(options) {
  const { api } = await testContext();
  const source = { freshness: { state: 'fresh', checkedAt: '2024-10-09T20:50:00.000Z' } };
  const prepared = new PreparedReply({ text: 'rain '.repeat(200) }, options);
  api.get('/rain', { schema: { querystring: OptionalPointQuery } }, ({ query }, reply) => {
    pointOf(query);
    return prepared.send(reply, source.freshness);
  });
  return { source, get: (url, headers) => api.inject({ url, headers }) };
}

test.each([
  ['lat=&lon=-82', 'lat: expected a number from -90 to 90'],
  ['lat=91&lon=-82', 'lat: expected a number from -90 to 90'],
  ['lat=27&lon=0x10', 'lon: expected a number from -180 to 180'],
  ['lat=27', 'lon: give both lat and lon'],
])('?%s is a 400 that names the field', async (query, message) => {
  const reply = await (await serving()).get(`/rain?${query}`);
  expect([reply.statusCode, reply.json()]).toEqual([400, { code: 'invalid_request', message }]);
});

test('a new check of the same data is a 304 with the new time, but turning stale is not', async () => {
  const { source, get } = await serving();
  const known = { 'if-none-match': (await get('/rain')).headers.etag };
  source.freshness = { state: 'fresh', checkedAt: '2024-10-09T20:50:30.000Z' };
  const again = await get('/rain', known);
  expect([again.statusCode, again.headers['x-freshness-checked-at']]).toEqual([
    304,
    source.freshness.checkedAt,
  ]);
  source.freshness = { ...source.freshness, state: 'stale' };
  expect((await get('/rain', known)).json().freshness.state).toBe('stale');
});

test.each([false, true])(
  'the compressed reply is the plain one under each freshness (kept compressed: %s)',
  async (isKeptCompressed) => {
    const { source, get } = await serving({ isKeptCompressed });
    const stale = { state: 'stale', checkedAt: null };
    for (const freshness of [source.freshness, stale, stale, undefined, source.freshness]) {
      source.freshness = freshness;
      const expected = JSON.stringify({ text: 'rain '.repeat(200), freshness });
      const compressed = await get('/rain', { 'accept-encoding': 'gzip' });
      expect([String(gunzipSync(compressed.rawPayload)), (await get('/rain')).body]).toEqual([
        expected,
        expected,
      ]);
    }
  },
);

test('a route that needs the absent database says when to try again, and is not logged as a fault', async () => {
  const { api, logs } = await testContext();
  api.get('/saved', () => Promise.reject(new StoreUnavailable('connection refused')));
  const reply = await api.inject('/saved');
  expect([reply.statusCode, reply.headers['retry-after'], reply.json().code]).toEqual([
    503,
    '10',
    'database_unavailable',
  ]);
  expect(logs).toEqual([]);
});

test('an address too long to be read is refused in the same form as any other request', async () => {
  const { api } = await testContext();
  const origin = await api.listen({ host: '127.0.0.1', port: 0 });
  onTestFinished(() => api.close());
  const reply = await fetch(`${origin}/places?q=${'a'.repeat(17_000)}`);
  expect([reply.status, (await reply.json()).code]).toEqual([431, 'too_large']);
});
