import { createHmac } from 'node:crypto';
import { MINUTE, toInstant } from '@storm/core/time';
import { expect, test } from 'vitest';
import { testMirror } from '../../test/mirror.ts';
import { fakeClock, testServer } from '../../test/server.ts';
import { serveBucket } from '../../test/storm-signs.ts';
import { strikeOf } from './baron/record.ts';
import { MOST_STRIKES } from './recent-strikes.ts';

const BARON = { BARON_KEY: 'example-key', BARON_SECRET: 'example-secret' };
const REPORT = 'api.velocityweather.com/v1/example-key/reports/lightning/region.json';
const record = (changes) => ({ coordinates: [-82.4, 27.9], time: '2024-10-09T20:49:00Z', ...changes });

async function withBaron(answer, env = {}) {
  const mirror = await testMirror();
  mirror.serve(REPORT, answer);
  const server = await testServer({ mirror: mirror.url, env: { ...BARON, ...env } });
  await server.sources.poll('baron-lightning');
  return { mirror, server };
}

test('with no source, the reply says so', async () => {
  const server = await testServer();
  await server.sources.poll('glm');
  expect(await server.json('/lightning')).toEqual({
    strikes: [],
    provider: null,
    freshness: { state: 'unavailable', checkedAt: null },
  });
});

test('GLM is listed across the new year, and a bucket of unreadable files is not a quiet sky', async () => {
  const mirror = await testMirror();
  const key = 'GLM-L2-LCFA/2024/366/23/OR_GLM-L2-LCFA_G19_s20243662359400_e20250010000000_c20250010000020.nc';
  serveBucket(mirror, 'noaa-goes19').set(key, 'not HDF5');
  const server = await testServer({ mirror: mirror.url, clock: fakeClock('2025-01-01T00:01:00Z') });
  await server.sources.poll('glm');
  expect(mirror.requests.map(({ query, address }) => query.get('prefix') ?? address)).toEqual([
    'GLM-L2-LCFA/2024/366/23/',
    'GLM-L2-LCFA/2025/001/00/',
    `noaa-goes19.s3.amazonaws.com/${key}`,
  ]);
  expect((await server.json('/lightning')).freshness.state).toBe('unavailable');
});

test("Baron's pages are signed, held still, and merged without repeats", async () => {
  const pages = [
    [record({ polarity: 'positive', type: 'CG' }), { coordinates: 'none' }],
    [record({ coordinates: [-81, 28] })],
  ];
  const { mirror, server } = await withBaron(({ query }) => ({
    lightning: { data: pages[query.get('page') - 1], meta: { pages: 2, from: 'mark' } },
  }));
  server.clock.advance(MINUTE);
  await server.sources.poll('baron-lightning');

  expect(
    mirror.requests.map(({ query }) => ['page', 'from', 'time_start'].map((name) => query.get(name))),
  ).toEqual([
    ['1', null, '2024-10-09T20:20:00Z'],
    ['2', 'mark', '2024-10-09T20:20:00Z'],
    ['1', null, '2024-10-09T20:48:00Z'],
    ['2', 'mark', '2024-10-09T20:48:00Z'],
  ]);
  const [{ query }] = mirror.requests;
  const signature = createHmac('sha1', 'example-secret').update(`example-key:${query.get('ts')}`);
  expect(query.get('sig')).toBe(`${signature.digest('base64url')}=`);
  expect(await server.json('/lightning')).toMatchObject({
    provider: 'baron',
    strikes: [
      { lat: 27.9, lon: -82.4, time: '2024-10-09T20:49:00.000Z', polarity: 'positive', cloudToGround: true },
      { lat: 28, lon: -81, polarity: 'unknown', cloudToGround: null },
    ],
  });
});

test.each([
  ['a refusal', (_, response) => response.writeHead(403).end('{"message":"Expired timestamp"}')],
  ['an unknown name for the time', { lightning: { data: [{ coordinates: [-82, 28], when: 1 }] } }],
  ['endless pages', { lightning: { data: [], meta: { pages: 1e6 } } }],
  ['a page of HTML', '<html>'],
])('%s from Baron is a failure that gives away no key', async (_, answer) => {
  const { mirror, server } = await withBaron(answer);
  expect(server.sources.health()['baron-lightning'].state).toBe('unavailable');
  expect(mirror.requests).toHaveLength(1);
  expect(JSON.stringify([server.logs, server.sources.health()])).not.toMatch(/example-|sig=/);
});

test('field names are settings', async () => {
  const data = [{ coordinates: [-82, 28], at: 1728506940, kiloamps: 88, cg: false }];
  const { server } = await withBaron(
    { lightning: { data } },
    {
      BARON_LIGHTNING_TIME_FIELD: 'at',
      BARON_LIGHTNING_POLARITY_FIELD: 'kiloamps',
      BARON_LIGHTNING_GROUND_FIELD: 'cg',
    },
  );
  expect((await server.json('/lightning')).strikes).toMatchObject([
    { time: '2024-10-09T20:49:00.000Z', polarity: 'positive', cloudToGround: false },
  ]);
});

test.each([
  ['Negative', 'negative'],
  ['+', 'positive'],
  [-14.2, 'negative'],
  ['+31', 'positive'],
  [0, 'unknown'],
  [true, 'unknown'],
  [null, 'unknown'],
  ['constructor', 'unknown'],
])('a polarity of %j is %s', (polarity, expected) => {
  expect(
    strikeOf(record({ polarity }), { time: 'time', polarity: 'polarity', ground: 'type' }).polarity,
  ).toBe(expected);
});

test('an outbreak is thinned to a reply that a phone can fetch', async () => {
  const data = Array.from({ length: 9000 }, (_, n) => ({
    coordinates: [-83 + (n % 100) / 100, 27 + Math.floor(n / 100) / 100],
    time: toInstant(Date.parse('2024-10-09T20:49:00Z') - n),
  }));
  const { server } = await withBaron({ lightning: { data } });
  const { strikes } = await server.json('/lightning');
  expect(strikes.length).toBeLessThanOrEqual(MOST_STRIKES);
  expect(strikes.length).toBeGreaterThan(MOST_STRIKES / 2);
});
