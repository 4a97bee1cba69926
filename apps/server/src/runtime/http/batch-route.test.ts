import { expect, test, vi } from 'vitest';
import { testContext } from '../../../test/server.ts';
import { serveBatches } from './batch-route.ts';
import { BUSY } from './errors.ts';
import { PreparedReply } from './prepared-reply.ts';

async function serverWith(routes, { env, patienceMs = 60_000 } = {}) {
  const { api } = await testContext({ env });
  for (const [path, handler] of Object.entries(routes)) api.get(path, handler);
  serveBatches(api, patienceMs);
  vi.spyOn(api, 'isUnderPressure').mockReturnValue(false);
  return (reads, more) => api.inject({ method: 'POST', url: '/batch', payload: { reads }, ...more });
}

test('a batch brings what has changed, and only the time of what has not', async () => {
  const [storms, freshness] = [new PreparedReply({ storms: [] }), { state: 'fresh', checkedAt: 'first' }];
  const batch = await serverWith({
    '/storms': (_, reply) => storms.send(reply, { ...freshness }),
    '/conditions': ({ query }) => ({ lat: query.lat }),
  });
  const [first, near] = (await batch([{ path: '/storms' }, { path: '/conditions?lat=28' }])).json().parts;
  expect([JSON.parse(first.json), JSON.parse(near.json)]).toEqual([{ storms: [], freshness }, { lat: '28' }]);

  freshness.checkedAt = 'second';
  const again = [{ path: '/storms', etag: first.etag }];
  expect((await batch(again)).json().parts).toEqual([{ checkedAt: 'second' }]);
  freshness.state = 'stale';
  expect(JSON.parse((await batch(again)).json().parts[0].json).freshness.state).toBe('stale');
});

test('a read that is large or refused is left to the caller, and the others are answered', async () => {
  const batch = await serverWith({
    '/lightning': () => ({ strikes: 'x'.repeat(20_000) }),
    '/water': () => Promise.reject(BUSY),
    '/alerts/shapes': () => ({ shapes: [] }),
  });
  const reads = ['/lightning', '/water', '/alerts/shapes'].map((path) => ({ path }));
  expect((await batch(reads)).json().parts).toEqual([null, null, { json: '{"shapes":[]}' }]);
});

test('a read that is never answered does not hold up its batch', async () => {
  const batch = await serverWith({ '/forecast': () => new Promise(() => {}) }, { patienceMs: 1 });
  expect((await batch([{ path: '/forecast' }])).json().parts).toEqual([null]);
});

test.each([
  ['another route', [{ path: '/metrics' }]],
  ['a path that only starts like one', [{ path: '/radar/../metrics' }]],
  ['an ETag that is no header', [{ path: '/storms', etag: 'a\nb' }]],
  ['too many reads', Array.from({ length: 17 }, () => ({ path: '/storms' }))],
  ['no read', []],
])('a batch with %s is refused', async (_, reads) => {
  const reply = await (await serverWith({}))(reads);
  expect([reply.statusCode, reply.json().message]).toEqual([400, expect.stringContaining('reads')]);
});

test('a server that is behind does none of a batch’s reads, and leaves them to the caller', async () => {
  const { api } = await testContext();
  const handler = vi.fn(() => ({}));
  api.get('/storms', handler);
  serveBatches(api);
  vi.spyOn(api, 'isUnderPressure').mockReturnValue(true);
  const reply = await api.inject({
    method: 'POST',
    url: '/batch',
    payload: { reads: [{ path: '/storms' }] },
  });
  expect([reply.json().parts, handler.mock.calls]).toEqual([[null], []]);
});

test("a batch's reads count against their routes' limits", async () => {
  const batch = await serverWith({ '/storms': () => ({}) }, { env: { REQUESTS_PER_SECOND: '1' } });
  const reads = Array.from({ length: 12 }, () => ({ path: '/storms' }));
  const { parts } = (await batch(reads, { remoteAddress: '192.0.2.1' })).json();
  expect(parts.filter(Boolean)).toHaveLength(10);
});
