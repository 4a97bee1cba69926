import { MINUTE } from '@storm/core/time';
import { expect, onTestFinished, test } from 'vitest';
import { FLORIDA, recordedHour, skillOf } from '../../test/nowcast-skill.ts';
import { startUpstream } from '../../test/recordings.ts';
import { testServer } from '../../test/server.ts';

test('at +30 minutes over Florida it beats no motion 1.4 times at 23 dBZ and 1.6 times at 39', async () => {
  const [light, heavy] = skillOf(await recordedHour(), FLORIDA);
  expect(light.starts).toBe(14);
  expect(light.csi / light.still).toBeGreaterThanOrEqual(1.4);
  expect(heavy.csi / heavy.still).toBeGreaterThanOrEqual(1.6);
  for (const { bias } of [light, heavy]) {
    expect(bias).toBeGreaterThanOrEqual(0.8);
    expect(bias).toBeLessThanOrEqual(1.25);
  }
}, 180_000);

test('the next hour is served in steps of 5 minutes, only for the region, and not from old radar', async () => {
  const upstream = await startUpstream();
  onTestFinished(upstream.close);
  const server = await testServer({ mirror: upstream.url });
  await server.sources.poll('mrms');
  await server.sources.poll('nowcast');

  const { national, nowcast } = await server.json('/radar/point?lat=27.95&lon=-82.46');
  const leads = nowcast.map(
    ({ validTime }) => (Date.parse(validTime) - Date.parse(national.validTime)) / MINUTE,
  );
  expect(leads).toEqual([5, 10, 15, 20, 25, 30, 35, 40, 45, 50, 55, 60]);
  expect((await server.json('/radar/point?lat=41.88&lon=-87.63')).nowcast).toEqual([]);

  const frames = (await server.json('/radar')).nowcast;
  expect(frames.map(({ validTime }) => validTime)).toEqual(nowcast.map(({ validTime }) => validTime));
  const tile = await server.get(frames[5].tileUrlTemplate.replace('{z}/{x}/{y}', '6/17/26'));
  expect([tile.statusCode, tile.headers['content-type']]).toEqual([200, 'image/png']);

  server.clock.advance(25 * MINUTE);
  await server.sources.poll('nowcast');
  expect(server.sources.health().nowcast.state).toBe('stale');
});
