import { MINUTE, SECOND } from '@storm/core/time';
import { expect, test } from 'vitest';
import { at } from '../../test/alerts.ts';
import { testMirror } from '../../test/mirror.ts';
import { testServer } from '../../test/server.ts';

const TAMPA = '/conditions?lat=27.951&lon=-82.457';
const station = (id, lat) => ({
  geometry: { type: 'Point', coordinates: [-82.46, lat] },
  properties: { stationIdentifier: id, name: id },
});
const report = (minutes, celsius, kmh, more) => ({
  properties: {
    timestamp: at(minutes),
    temperature: { unitCode: 'wmoUnit:degC', value: celsius },
    windSpeed: { unitCode: 'wmoUnit:km_h-1', value: kmh },
    ...more,
  },
});

async function serverWith(near, far = [report(-5, 10, 100)]) {
  const mirror = await testMirror();
  mirror.serve('api.weather.gov/points/', {
    properties: { observationStations: 'https://api.weather.gov/gridpoints/TBW/1,1/stations' },
  });
  mirror.serve('api.weather.gov/gridpoints/', { features: [station('FAR', 28.3), station('NEAR', 27.96)] });
  mirror.serve('api.weather.gov/stations/NEAR', { features: near });
  mirror.serve('api.weather.gov/stations/FAR', { features: far });
  return { ...(await testServer({ mirror: mirror.url })), mirror };
}

test.each([
  ['calm is a real zero', [report(-5, 25, 0)], { temperatureF: 77, windMph: 0, stationName: 'NEAR' }],
  [
    'a missing wind comes from an earlier report',
    [report(-5, 25, null), report(-10, 20, 16.1)],
    { temperatureF: 77, windMph: 10, observedAt: at(-10) },
  ],
  [
    'or else from the next station',
    [report(-5, 25, null)],
    { temperatureF: 77, windMph: 62.1, stationName: 'NEAR; FAR' },
  ],
  ['an old report is passed over', [report(-600, 25, 5)], { temperatureF: 50, stationName: 'FAR' }],
  [
    'units are read, and a rejected value is not used',
    [
      report(-5, 25, 0, {
        temperature: { unitCode: 'unit:degC', value: 60, qualityControl: 'qc:X' },
        windSpeed: { unitCode: 'unit:m_s-1', value: 10 },
      }),
    ],
    { temperatureF: 50, windMph: 22.4 },
  ],
])('%s', async (_, reports, expected) => {
  expect(await (await serverWith(reports)).json(TAMPA)).toMatchObject(expected);
});

test('under a rate limit the last value is served for 30 minutes, and then none', async () => {
  const server = await serverWith([report(-5, 25, 8)]);
  await Promise.all([server.json(TAMPA), server.json('/conditions?lat=27.96&lon=-82.46')]);
  expect(server.mirror.requests.filter(({ address }) => address.includes('NEAR'))).toHaveLength(1);
  for (const id of ['NEAR', 'FAR']) server.mirror.fail(`api.weather.gov/stations/${id}`, 429);
  server.clock.advance(29 * MINUTE);
  expect(await server.json(TAMPA)).toMatchObject({
    temperatureF: 77,
    freshness: { state: 'stale', checkedAt: at(0) },
  });
  server.clock.advance(2 * MINUTE);
  expect(await server.json(TAMPA)).toMatchObject({
    temperatureF: null,
    windMph: null,
    freshness: { state: 'unavailable' },
  });
  expect(JSON.stringify([server.logs, server.mirror.requests])).not.toContain('27.951');
});

test('a slow service is not asked station after station', async () => {
  const server = await serverWith([]);
  server.mirror.serve('api.weather.gov/stations/NEAR', (_, response) => {
    server.clock.advance(10 * SECOND);
    return response.writeHead(504).end();
  });
  expect(await server.json(TAMPA)).toMatchObject({ temperatureF: null, freshness: { state: 'unavailable' } });
  expect(server.mirror.requests.filter(({ address }) => address.includes('FAR'))).toEqual([]);
});
