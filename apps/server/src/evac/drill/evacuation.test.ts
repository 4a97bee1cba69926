import { expect, test } from 'vitest';
import { testServer } from '../../../test/server.ts';

test('the drill has zones, open shelters and a closed route around Tampa Bay', async () => {
  const server = await testServer({ drill: true });
  const ids = Object.keys(server.sources.health()).filter((id) => /^(fdem|fema|fdot)-/.test(id));
  await Promise.all(ids.map((id) => server.sources.poll(id)));
  const { zone, routes, shelters, sources } = await server.json('/evac?lat=27.725&lon=-82.741');
  expect(sources).toMatchObject({
    zones: 'fresh',
    routes: 'fresh',
    closures: 'fresh',
    openShelters: 'fresh',
  });
  expect(zone.zoneLetter).toBe('A');
  expect(routes.find(({ name }) => name === 'I-275').status).toBe('closed');
  expect(shelters.find(({ status }) => status === 'open').name).toMatch(/Drill Shelter$/);
});
