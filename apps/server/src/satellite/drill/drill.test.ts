import { travel } from '@storm/core/geo/point';
import { celsiusOfLevel } from '@storm/core/satellite/infrared';
import { expect, test } from 'vitest';
import { testServer } from '../../../test/server.ts';
import { STORM } from '../../drill/scene.ts';

test("the satellite sees the drill's eye where the storm is, ringed by cold cloud", async () => {
  const server = await testServer({ drill: true, env: { DRILL_STAGE: 'landfall' } });
  await server.sources.poll('satellite');
  expect((await server.json('/satellite')).frames).toHaveLength(13);
  const newest = await server.radar.frames.read(server.sources.latest('satellite').at(-1).id);
  const celsiusAt = (point) => celsiusOfLevel(newest.levelAt(point));
  expect(celsiusAt(STORM.landfall)).toBeGreaterThan(0);
  for (const bearing of [0, 90, 180, 270])
    expect(celsiusAt(travel(STORM.landfall, bearing, 45))).toBeLessThan(-60);
});
