import { MINUTE } from '@storm/core/time';
import { expect, test } from 'vitest';
import { fakeClock, testContext } from '../../../test/server.ts';
import { limitRequests, USUAL_REQUESTS_PER_SECOND } from './rate-limit.ts';

const CARRIER = '192.0.2.1';

async function serving(env) {
  const context = await testContext({ env: { REQUESTS_PER_SECOND: '1', ...env } });
  for (const path of ['/status', '/tiles/:x']) context.api.get(path, () => 'ok');
  async function statusOf(url, remoteAddress, claimed) {
    const headers = claimed ? { 'x-forwarded-for': claimed } : {};
    return (await context.api.inject({ url, remoteAddress, headers })).statusCode;
  }
  return { ...context, statusOf };
}

test('an address past its limit is refused until the next window, and only a trusted proxy can name another', async () => {
  const { statusOf, clock } = await serving({ TRUST_PROXY: 'loopback' });
  for (let count = 0; count < 10; count++) expect(await statusOf('/status', '127.0.0.1', CARRIER)).toBe(200);
  expect(await statusOf('/status', '127.0.0.1', CARRIER)).toBe(429);
  expect(await statusOf('/status', CARRIER, '192.0.2.2')).toBe(429);
  expect(await statusOf('/status', '127.0.0.1', '192.0.2.2')).toBe(200);
  clock.advance(10_000);
  expect(await statusOf('/status', '127.0.0.1', CARRIER)).toBe(200);
});

test("the neighbours' radar tiles never use up a phone's check for warnings", async () => {
  const { statusOf } = await serving();
  for (let x = 0; x < 10; x++) await statusOf(`/tiles/${x}`, CARRIER);
  expect([await statusOf('/tiles/10', CARRIER), await statusOf('/status', CARRIER)]).toEqual([429, 200]);
});

test('ten thousand phones behind one address can open the app at once, each with ten places', () => {
  const limit = limitRequests(USUAL_REQUESTS_PER_SECOND, fakeClock());
  let refused = 0;
  for (const url of ['/status', '/conditions', '/evac']) {
    for (let asked = 0; asked < 10_000 * 10; asked++)
      limit({ ip: CARRIER, routeOptions: { url } }, {}, (error) => error && refused++);
  }
  expect(refused).toBe(0);
});

test('the operator sees refusals, with one line in the log however many there are, and no address', async () => {
  const { statusOf, api, logs, clock } = await serving();
  for (let x = 0; x < 13; x++) await statusOf(`/tiles/${x}`, CARRIER);
  expect(api.traffic.recent()).toEqual({ overLimit: 3, shed: 0, throughUntrustedProxy: 0 });
  expect((await api.traffic.refusals.get()).values).toEqual([
    { labels: { reason: 'overLimit', route: '/tiles/:x' }, value: 3 },
  ]);
  expect(logs).toMatchObject([{ route: '/tiles/:x', msg: expect.stringContaining('limit') }]);
  expect(JSON.stringify(logs)).not.toContain(CARRIER);
  clock.advance(10 * MINUTE);
  expect(api.traffic.recent().overLimit).toBe(0);
});

test.each([
  [{}, 2],
  [{ TRUST_PROXY: '198.51.100.7' }, 2],
  [{ TRUST_PROXY: 'uniquelocal' }, 0],
])('with %o, the operator is told of %i requests through a proxy that is not trusted', async (env, count) => {
  const { statusOf, api, logs } = await serving(env);
  await statusOf('/status', '10.0.0.2');
  for (const phone of [CARRIER, '192.0.2.2']) await statusOf('/status', '10.0.0.2', phone);
  expect(api.traffic.recent().throughUntrustedProxy).toBe(count);
  expect(logs.filter(({ msg }) => msg.includes('TRUST_PROXY'))).toHaveLength(count && 1);
});
