import { WaterReply } from '@storm/core/water/reply';
import { tideCategory } from '@storm/core/water/tide';
import { expect, test } from 'vitest';
import { testServer } from '../../../test/server.ts';

async function waterIn(stage) {
  const server = await testServer({ drill: true, env: { DRILL_STAGE: stage } });
  await Promise.all(['tides', 'rivers', 'rainfall'].map((id) => server.sources.poll(id)));
  const water = WaterReply.parse(await server.json('/water?lat=27.95&lon=-82.46'));
  expect(water.sources).toEqual({ tides: 'fresh', rivers: 'fresh', rain: 'fresh' });
  return { ...water, tideCategory: tideCategory(water.tide, server.clock.now()) };
}

test('five days out, Tampa is dry and its water is low', async () => {
  const { tideCategory: tide, rivers, rain } = await waterIn('five-days');
  expect([tide, rain.inches, rain.hoursKnown]).toEqual(['no_flooding', 0, 24]);
  expect(rivers.map(({ category }) => category).sort()).toEqual(['no_flooding', 'no_flooding', 'unknown']);
});

test('at landfall the bay floods, and the rivers are forecast to follow', async () => {
  const { tideCategory: tide, rivers, rain } = await waterIn('landfall');
  expect(tide).toBe('major');
  expect(rain.inches).toBeGreaterThan(2);
  expect(rivers[0]).toMatchObject({
    observedCategory: 'no_flooding',
    floodStageFeet: 11,
    impact: { stageFeet: 13 },
  });
  expect(rivers[0].crest.stageFeet).toBeGreaterThan(13);
});
