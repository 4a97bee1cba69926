import Fastify from 'fastify';
import { expect, test } from 'vitest';
import { play } from './census.drill.ts';
import { GEOCODER_URL, geocode } from './geocoder.ts';

test("the drill's geocoder finds any street at the town that follows it", async () => {
  const mirror = Fastify();
  play(mirror);
  const upstream = { bytes: async (url) => (await mirror.inject(url.replace('https:/', ''))).rawPayload };
  expect(await geocode(upstream, GEOCODER_URL, '12 Gulf Dr, Anna Maria')).toEqual([
    { address: '12 Gulf Dr, Anna Maria', lat: 27.5312, lon: -82.7334 },
  ]);
  expect(await geocode(upstream, GEOCODER_URL, '12 Gulf Dr')).toEqual([]);
});
