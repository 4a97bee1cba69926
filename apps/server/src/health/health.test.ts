import { MINUTE } from '@storm/core/time';
import { expect, test, vi } from 'vitest';
import { testMirror } from '../../test/mirror.ts';
import { nwsAlert } from '../../test/nws-alert.ts';
import { testServer } from '../../test/server.ts';

// Away from the line that throws, because Rollbar quotes the code around it.
const PRIVATE_MESSAGE = 'ExponentPushToken[secret] at 27.951,-82.457';
const ALERTS = 'api.weather.gov/alerts';

async function watched(env = {}) {
  const mirror = await testMirror();
  const server = await testServer({
    mirror: mirror.url,
    env: { OPERATOR_WEBHOOK: 'https://pager.example/hook', ...env },
  });
  const listAlerts = () =>
    mirror.serve(ALERTS, { features: [], updated: new Date(server.clock.now()).toISOString() });
  const posted = (address) =>
    mirror.requests
      .filter((request) => request.address.startsWith(address))
      .map(({ body }) => JSON.parse(body));
  mirror.serve('pager.example', 'ok');
  return { mirror, server, listAlerts, posted };
}

test('stale alerts show in /health and call the operator once, and so does their return', async () => {
  const { mirror, server, listAlerts, posted } = await watched();
  listAlerts();
  await server.sources.poll('nws-alerts');
  mirror.fail(ALERTS);
  server.clock.advance(3 * MINUTE);
  await server.jobs.run('call-operator');
  await server.jobs.run('call-operator');
  expect(await server.json('/health')).toMatchObject({
    status: 'failing',
    problems: ['Weather service alerts are stale.'],
  });
  expect((await server.get('/live')).statusCode).toBe(200);
  listAlerts();
  await server.sources.poll('nws-alerts');
  await server.jobs.run('call-operator');
  expect(posted('pager.example').map(({ status }) => status)).toEqual(['failing', 'ok']);
});

test('without a webhook, the log still tells of a problem and of its end, once each', async () => {
  const { server, listAlerts } = await watched({ OPERATOR_WEBHOOK: undefined });
  server.clock.advance(3 * MINUTE);
  await server.jobs.run('call-operator');
  await server.jobs.run('call-operator');
  listAlerts();
  await server.sources.poll('nws-alerts');
  await server.jobs.run('call-operator');
  expect(server.logs.filter(({ source }) => source === 'health')).toMatchObject([
    { problem: 'Weather service alerts are stale.' },
    { msg: 'Working again' },
  ]);
});

test('a webhook that refuses is logged by name, and called until it takes the message', async () => {
  const { mirror, server, posted } = await watched();
  mirror.fail('pager.example');
  server.clock.advance(3 * MINUTE);
  await server.jobs.run('call-operator');
  await server.jobs.run('call-operator');
  expect(server.logs.filter(({ msg }) => msg.includes('OPERATOR_WEBHOOK'))).toHaveLength(1);
  mirror.serve('pager.example', 'ok');
  await server.jobs.run('call-operator');
  await server.jobs.run('call-operator');
  expect(posted('pager.example')).toHaveLength(3);
});

test('the canary crosses the pipeline, and fails when the database does', async () => {
  const { server, listAlerts, posted } = await watched();
  const flight = server.jobs.run('canary');
  await vi.waitFor(
    async () => (await server.push.drain(), expect((await server.json('/health')).canary?.ok).toBe(true)),
    20_000,
  );
  await flight;
  server.clock.advance(5 * MINUTE);
  listAlerts();
  await server.sources.poll('nws-alerts');
  await server.store.close();
  await server.jobs.run('canary');
  await server.jobs.run('call-operator');
  expect(await server.json('/health')).toMatchObject({ status: 'failing', canary: { ok: false } });
  expect(posted('pager.example')).toMatchObject([
    {
      problems: [
        expect.stringMatching(/^The database is unavailable/),
        'The canary alert did not get through the push pipeline.',
      ],
    },
  ]);
});

test('refused requests show in /health and /metrics, and a stranger cannot make it fail', async () => {
  const { api, json, get } = await testServer({ env: { REQUESTS_PER_SECOND: '1' } });
  vi.spyOn(Date, 'now').mockReturnValue(Date.now());
  for (let request = 0; request < 11; request++)
    await api.inject({ url: '/info', remoteAddress: '192.0.2.1' });
  expect(await json('/health')).toMatchObject({ status: 'ok', requests: { overLimit: 1 } });
  expect((await get('/metrics')).body).toMatch(/storm_refused_requests_total\{reason="overLimit".*\} 1\n/);
});

test('/metrics times requests by route, and holds nothing of their addresses', async () => {
  const { get } = await testServer();
  for (const url of [
    '/alerts?lat=27.951&lon=-82.457',
    '/alerts',
    '/evac/tiles/zones/9/138/214',
    '/home/27.951',
  ])
    await get(url);
  const lines = (await get('/metrics')).body.split('\n').filter((line) => line.startsWith('storm_request_'));
  expect(lines.filter((line) => line.includes('_count'))).toEqual([
    'storm_request_duration_seconds_count{method="GET",route="/alerts"} 2',
    'storm_request_duration_seconds_count{method="GET",route="/evac/tiles/:layer/:z/:x/:y"} 1',
    'storm_request_duration_seconds_count{method="GET",route="none"} 1',
  ]);
  expect(Number(lines.find((line) => line.includes('_sum')).split(' ')[1])).toBeGreaterThan(0);
});

test('an alert that cannot be read is counted in /health, which then fails', async () => {
  const { mirror, server } = await watched();
  mirror.serve(ALERTS, { features: [nwsAlert('TO.W', server.clock.now()), { properties: 7 }] });
  await server.sources.poll('nws-alerts');
  expect(await server.json('/health')).toMatchObject({
    status: 'failing',
    problems: [expect.stringContaining('could not be read')],
    unreadAlerts: 1,
    sources: { 'nws-alerts': { unread: 1 } },
  });
});

test('a server that reaches nothing says so, and points to the demo', async () => {
  const server = await testServer();
  await Promise.all(Object.keys(server.sources.health()).map((id) => server.sources.poll(id)));
  const warn = vi.spyOn(console, 'warn').mockImplementation(() => {});
  await server.jobs.run('notice-isolation');
  expect((await server.json('/info')).reachesSources).toBe(false);
  expect(warn).toHaveBeenCalledExactlyOnceWith(expect.stringContaining('npm run demo'));
});

test('Rollbar hears of failures with their source, and of no coordinate or token', async () => {
  const { mirror, server, posted } = await watched({ ROLLBAR_TOKEN: 'example-token', LOG_LEVEL: 'error' });
  mirror.fail('api.rollbar.com');
  await server.sources.poll('nws-alerts');
  server.log.error({ route: '/devices', err: new Error(PRIVATE_MESSAGE) }, 'A request failed');
  await vi.waitFor(() => expect(posted('api.rollbar.com')).toHaveLength(2), 20_000);
  expect(server.logs.map(({ msg }) => msg)).toEqual(['A request failed']);
  const reports = posted('api.rollbar.com').map(({ data }) => data.custom);
  expect(reports).toEqual(
    expect.arrayContaining([
      expect.objectContaining({ source: 'nws-alerts' }),
      expect.objectContaining({ screen: '/devices' }),
    ]),
  );
  const sent = JSON.stringify([posted('api.rollbar.com'), server.logs]);
  expect(sent).toContain('[token] at [number],[number]');
  expect(sent).not.toContain(PRIVATE_MESSAGE.slice(0, 25));
});
