import { expect, test } from 'vitest';
import { testServer } from '../../../test/server.ts';

test("the drill's warnings, orders, outlines and wind come through the real adapters", async () => {
  const server = await testServer({ drill: true });
  for (const source of ['nws-alerts', 'nws-zones', 'ipaws']) await server.sources.poll(source);
  const eventsAt = (point) => server.alerts.at(point).map(({ event }) => event);

  expect(eventsAt({ lat: 27.95, lon: -82.46 })).toEqual([
    'Tornado Warning',
    'Evacuation Immediate',
    'Storm Surge Warning',
    'Hurricane Warning',
    'Tornado Watch',
    'Flood Watch',
  ]);
  expect(eventsAt({ lat: 28.54, lon: -81.38 })).toEqual(['Hurricane Warning', 'Flood Watch']);
  expect(eventsAt({ lat: 30.44, lon: -84.28 })).toEqual([]);
  expect(server.alerts.jurisdictionAt({ lat: 27.95, lon: -82.46 }).office).toBe('TBW');
  expect((await server.json('/conditions?lat=27.95&lon=-82.46')).windMph).toBeGreaterThan(15);
  expect(server.logs.filter(({ level }) => level >= 40)).toEqual([]);
});
