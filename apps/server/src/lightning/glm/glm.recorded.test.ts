import { LightningStrike } from '@storm/core/lightning/strike';
import { MINUTE, SECOND } from '@storm/core/time';
import { expect, onTestFinished, test } from 'vitest';
import { recordedJson, recording, startUpstream } from '../../../test/recordings.ts';
import { testContext, testServer } from '../../../test/server.ts';
import { mutationsOf } from '../../../test/storm-signs.ts';
import { decodeGlm } from './decode.ts';

const files = Object.entries(recordedJson('radar/truth.json').files).filter(([name]) =>
  name.startsWith('glm'),
);
const inFloridaBox = ({ lat, lon }) => lat >= 24 && lat <= 31.5 && lon >= -88 && lon <= -79.5;

function expectFlashes(flashes, rows) {
  expect(flashes.map(({ id, quality }) => [id, quality])).toEqual(rows.map((row) => [row[0], row[4]]));
  rows.forEach(([, lat, lon, time], at) => {
    expect(Math.hypot(flashes[at].lat - lat, flashes[at].lon - lon)).toBeLessThan(1e-4);
    expect(Math.abs(flashes[at].time - Date.parse(time))).toBeLessThanOrEqual(1);
  });
}

test.each(files)('%s agrees with netCDF4', (name, truth) => {
  const flashes = decodeGlm(recording(`radar/${name}`));
  expect(flashes).toHaveLength(truth.flashes);
  expectFlashes(flashes.slice(0, 10), truth.first10);
  expectFlashes(flashes.slice(-10), truth.last10);
  expectFlashes(flashes.filter(inFloridaBox), truth.inFloridaBox);
});

test('a damaged file gives valid strikes or an error, and the next good file is read as before', async () => {
  const pool = (await testContext()).workers('glm');
  const [name, { validTime }] = files[1];
  const decode = (bytes) =>
    pool.run(
      'strikesIn',
      { bytes, startedAt: Date.parse(validTime) },
      { signal: AbortSignal.timeout(5 * SECOND) },
    );
  const good = recording(`radar/${name}`);
  const expected = await decode(good);
  let refused = 0;
  for (const damaged of mutationsOf(good, 200)) {
    const strikes = await decode(damaged).catch(() => undefined);
    LightningStrike.array().optional().parse(strikes);
    if (strikes) continue;
    refused++;
    expect(await decode(good)).toEqual(expected);
  }
  expect(refused).toBeGreaterThanOrEqual(40);
});

async function startServer() {
  const upstream = await startUpstream();
  onTestFinished(upstream.close);
  return { upstream, server: await testServer({ mirror: upstream.url }) };
}

test('satellite lightning has no polarity, is fetched once, and turns stale when the files stop', async () => {
  const { upstream, server } = await startServer();
  await server.sources.poll('glm');
  const { strikes, provider, freshness } = await server.json('/lightning');
  expect([provider, freshness.state, strikes.filter(inFloridaBox).length]).toEqual(['glm', 'fresh', 6]);
  expect(strikes.find(({ lat }) => lat === 29.686)).toEqual({
    id: expect.stringMatching(/-43567$/),
    time: '2024-10-09T20:49:35.868Z',
    lat: 29.686,
    lon: -83.721,
    polarity: 'unknown',
    cloudToGround: null,
  });

  server.clock.advance(6 * MINUTE);
  await server.sources.poll('glm');
  expect(await server.json('/lightning')).toMatchObject({ strikes, freshness: { state: 'stale' } });
  expect(upstream.requests.filter(({ path }) => path.endsWith('.nc'))).toHaveLength(2);

  server.clock.advance(25 * MINUTE);
  expect((await server.json('/lightning')).strikes).toEqual([]);
});

test('a cut-off file costs only its own 20 seconds', async () => {
  const { upstream, server } = await startServer();
  const [name] = files[1];
  const key = `noaa-goes19.s3.amazonaws.com/GLM-L2-LCFA/2024/283/20/${name.split('/')[1]}`;
  upstream.put(key, recording(`radar/${name}`).subarray(0, 100_000));
  await server.sources.poll('glm');
  const { strikes, freshness } = await server.json('/lightning');
  expect([freshness.state, strikes.filter(inFloridaBox).map(({ lat }) => lat)]).toEqual(['fresh', [24.403]]);
});

test('NOAA takes over while Baron fails, and hands back', async () => {
  const upstream = await startUpstream();
  onTestFinished(upstream.close);
  const server = await testServer({
    mirror: upstream.url,
    env: { BARON_KEY: 'key', BARON_SECRET: 'secret' },
  });
  const data = [{ coordinates: [-82.4, 27.9], time: '2024-10-09T20:49:00Z', polarity: 'positive' }];
  upstream.put(
    'api.velocityweather.com/v1/key/reports/lightning/region.json',
    JSON.stringify({ lightning: { data } }),
  );
  async function served() {
    await Promise.all([server.sources.poll('glm'), server.sources.poll('baron-lightning')]);
    const { provider, strikes, freshness } = await server.json('/lightning');
    return [provider, strikes[0].polarity, freshness.state];
  }
  expect(await served()).toEqual(['baron', 'positive', 'fresh']);
  upstream.fail('api.velocityweather.com', { status: 403 });
  expect(await served()).toEqual(['glm', 'unknown', 'fresh']);
  upstream.fail('api.velocityweather.com', null);
  expect(await served()).toEqual(['baron', 'positive', 'fresh']);
});
