import { expect, test } from 'vitest';
import { alertServer, feature } from '../../test/alerts.ts';

test("while another state's outlines are missing, a drive into or through it is not called clear", async () => {
  const server = await alertServer();
  const geocode = { UGC: ['GAZ999'], SAME: ['013121'] };
  await server.list([feature({ event: 'Hurricane Warning', geocode })]);
  const stateOf = async (query) => (await server.json(`/evac/drive?${query}`)).sources.alerts;
  expect(await stateOf('lat=27.95&lon=-82.46&toLat=33.75&toLon=-84.39')).toBe('stale');
  expect(await stateOf('lat=33.75&lon=-84.39&toLat=27.95&toLon=-82.46')).toBe('stale');
  expect(await stateOf('lat=27.95&lon=-82.46&toLat=28.54&toLon=-81.38')).toBe('fresh');
});
