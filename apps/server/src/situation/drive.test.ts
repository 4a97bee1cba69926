import { DAY } from '@storm/core/time';
import { expect, test } from 'vitest';
import { alertServer, feature } from '../../test/alerts.ts';
import { cap } from '../../test/cap.ts';

test("while another state's outlines are missing, a drive into or through it is not called clear", async () => {
  const server = await alertServer();
  const geocode = { UGC: ['GAZ999'], SAME: ['013121'] };
  await server.list([feature({ event: 'Hurricane Warning', geocode })]);
  const stateOf = async (query) => (await server.json(`/evac/drive?${query}`)).sources.alerts;
  expect(await stateOf('lat=27.95&lon=-82.46&toLat=33.75&toLon=-84.39')).toBe('stale');
  expect(await stateOf('lat=33.75&lon=-84.39&toLat=27.95&toLon=-82.46')).toBe('stale');
  expect(await stateOf('lat=27.95&lon=-82.46&toLat=28.54&toLon=-81.38')).toBe('fresh');
});

test("a destination's order outlasts its message", async () => {
  const server = await alertServer();
  await server.ipaws(cap({ id: 'order', description: 'Mandatory evacuation for Zones A, B and C.' }));
  server.clock.advance(2 * DAY);
  const at = async (end) => (await server.json(`/evac/drive?lat=30.44&lon=-84.28&${end}`)).destination;
  expect(await at('toLat=27.95&toLon=-82.46')).toMatchObject({ alerts: [], hasOrder: true });
  expect((await at('toLat=28.54&toLon=-81.38')).hasOrder).toBe(false);
});
