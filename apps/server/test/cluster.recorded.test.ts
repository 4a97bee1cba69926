// Three real processes on PostgreSQL behind the shipped nginx configuration. The tests run in order.
import pg from 'pg';
import { afterAll, beforeAll, expect, test, vi } from 'vitest';
import { startProxy } from './cluster.ts';
import { startPostgres } from './postgres.ts';
import { spawnServer } from './process.ts';
import { startUpstream } from './recordings.ts';

const TAMPA = 'lat=27.951&lon=-82.457';
const READS = [
  'alerts',
  'storms',
  'evac',
  'conditions',
  'radar',
  'radar/point',
  'lightning',
  'feeds',
  'text',
  'stations',
  'health',
];
const WITHIN_A_MINUTE = { timeout: 60_000, interval: 250 };
let database, upstream, servers, proxy;

const tileOf = ({ tileUrlTemplate }, z, x, y) =>
  new URL(tileUrlTemplate.replace('{z}', z).replace('{x}', x).replace('{y}', y), 'http://any').pathname;
const nationalFrames = async (server) =>
  (await (await fetch(`${server.url}/radar`)).json()).frames.filter(({ layer }) => layer === 'national');

beforeAll(async () => {
  [database, upstream] = await Promise.all([startPostgres({ fsync: 'off' }), startUpstream()]);
  for (const unneeded of ['noaa-hrrr-bdp-pds', 'noaa-rrfs-ops-pds', 'unidata-nexrad-level3'])
    upstream.clear(`${unneeded}.s3.amazonaws.com`);
  const settings = {
    DATABASE_URL: database.url,
    UPSTREAM_MIRROR: upstream.url,
    CLOCK_START: upstream.now,
    TRUST_PROXY: 'loopback',
  };
  servers = await Promise.all([1, 2, 3].map(() => spawnServer('start', settings)));
  proxy = await startProxy(servers);
  for (const server of servers) {
    await server.sourcesReady('nws-alerts', 'mrms', 'fdem-zones', 'nhc-storms');
    await vi.waitFor(async () => expect(await nationalFrames(server)).toHaveLength(13), WITHIN_A_MINUTE);
  }
}, 300_000);

afterAll(async () => {
  await proxy?.stop();
  await Promise.all(servers?.map((server) => server.stop()) ?? []);
  await upstream.close();
  database.remove();
});

test('every process serves the same tile, and the proxy then serves it alone', async () => {
  const tile = tileOf((await nationalFrames(servers[0]))[4], 6, 17, 26);
  const copies = await Promise.all(
    servers.map(async ({ url }) =>
      Buffer.from(await (await fetch(url + tile)).arrayBuffer()).toString('base64'),
    ),
  );
  expect(new Set(copies).size).toBe(1);
  expect(copies[0].length).toBeGreaterThan(2000);
  const cacheOf = async (path) => {
    const reply = await proxy.ask(path);
    await reply.arrayBuffer();
    return reply.headers.get('x-cache');
  };
  for (const path of [tile, `/alerts?${TAMPA}`])
    expect([await cacheOf(path), await cacheOf(path)]).toEqual(['MISS', 'HIT']);
  expect([await cacheOf('/info'), await cacheOf('/info')]).toEqual(['MISS', 'MISS']);
});

test('while the database is down, every read still has the last data', async () => {
  const frames = await nationalFrames(servers[0]);
  database.halt();
  try {
    for (const { url } of servers) {
      const paths = [
        ...READS.map((route) => `/${route}?${TAMPA}`),
        ...frames.map((frame) => tileOf(frame, 7, 34, 53)),
        '/evac/tiles/zones/8/69/107',
      ];
      const statuses = await Promise.all(
        paths.map(async (path) => `${path} ${(await fetch(url + path)).status}`),
      );
      expect(statuses).toEqual(paths.map((path) => `${path} 200`));
      expect(
        (await (await fetch(`${url}/alerts?${TAMPA}`)).json()).alerts.map(({ event }) => event),
      ).toContain('Hurricane Warning');
      expect((await fetch(`${url}/radar/tiles/not-loaded/7/34/53.png`)).status).toBe(503);
    }
  } finally {
    database.resume();
  }
});

test(
  'when the process that is polling is killed, another takes over within a minute',
  { timeout: 180_000 },
  async () => {
    const db = new pg.Client(database.url);
    await db.connect();
    const alertsRow = async () => (await db.query("select * from sources where id = 'nws-alerts'")).rows[0];
    upstream.fail('api.weather.gov/alerts/active', { hang: true });
    await db.query("update sources set due_at = 0 where id = 'nws-alerts' and holder is null");
    const { holder, checked_at } = await vi.waitFor(async () => {
      const row = await alertsRow();
      expect(row.holder).not.toBeNull();
      return row;
    }, WITHIN_A_MINUTE);

    await servers.find(({ pid }) => holder.startsWith(`${pid} `)).stop('SIGKILL');
    upstream.fail('api.weather.gov/alerts/active', null);
    await vi.waitFor(
      async () => expect((await alertsRow()).checked_at).not.toBe(checked_at),
      WITHIN_A_MINUTE,
    );
    await db.end();
    for (const lon of [1, 2, 3, 4])
      expect((await proxy.ask(`/alerts?lat=27.951&lon=-82.4${lon}`)).status).toBe(200);
  },
);

test("no log, the proxy's included, holds a query or a coordinate", () => {
  expect(proxy.logs()).toContain('GET /alerts 200');
  expect([proxy.logs(), ...servers.map((server) => server.output())].join('\n')).not.toMatch(
    /lat=|27\.951|\/17\/26/,
  );
});
