import { MINUTE, SECOND } from '@storm/core/time';
import { TOWNS } from '@storm/florida/towns';
import { expect, test } from 'vitest';
import { ACTIVE, at, box, feature } from '../../test/alerts.ts';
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

test('while the service fails the last value is served for 30 minutes, and then none', async () => {
  const server = await serverWith([report(-5, 25, 8)]);
  await Promise.all([server.json(TAMPA), server.json('/conditions?lat=27.96&lon=-82.46')]);
  expect(server.mirror.requests.filter(({ address }) => address.includes('NEAR'))).toHaveLength(1);
  for (const id of ['NEAR', 'FAR']) server.mirror.fail(`api.weather.gov/stations/${id}`, 500);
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

test('300 new towns all get conditions under the rate limit, and no alert waits for them', async () => {
  const mirror = await testMirror();
  mirror.limit('api.weather.gov', 100);
  const placeIn = (address) => address.split('/')[2];
  mirror.serve('api.weather.gov/points/', ({ address }) => ({
    properties: { observationStations: `https://api.weather.gov/gridpoints/${placeIn(address)}/stations` },
  }));
  mirror.serve('api.weather.gov/gridpoints/', ({ address }) => ({
    features: [station(`S${placeIn(address).replace(/\D/g, '').slice(0, 3)}`, 28)],
  }));
  mirror.serve('api.weather.gov/stations/', { features: [report(-5, 25, 8)] });
  mirror.serve(ACTIVE, { features: [feature({ geometry: box(-83, 27, -82, 28) })] });
  const server = await testServer({ mirror: mirror.url, env: { NWS_REQUESTS_PER_SECOND: '100' } });
  async function countWithout() {
    const towns = TOWNS.slice(0, 300).map(({ lat, lon }) => server.json(`/conditions?lat=${lat}&lon=${lon}`));
    return (await Promise.all(towns)).filter(({ temperatureF }) => temperatureF !== 77).length;
  }

  let without = countWithout();
  await expect.poll(() => mirror.requests.length, { interval: 5, timeout: MINUTE }).toBeGreaterThan(20);
  await server.sources.poll('nws-alerts');
  expect(server.alerts.at({ lat: 27.95, lon: -82.46 })).toMatchObject([{ event: 'Tornado Warning' }]);
  expect(mirror.requests.findIndex(({ address }) => address === ACTIVE)).toBeLessThan(250);
  // Phones ask again.
  for (let round = 0; round < 8 && (await without); round++) {
    server.clock.advance(30 * SECOND);
    without = countWithout();
  }
  expect([await without, mirror.refused.length]).toEqual([0, 0]);
});

test('a refresh that has to wait its turn is answered with the last report', async () => {
  const server = await serverWith([report(-5, 25, 8)]);
  await server.json(TAMPA);
  server.clock.advance(10 * MINUTE);
  server.mirror.fail('api.weather.gov/products', 429, '', { 'retry-after': '60' });
  await server.upstream.request('https://api.weather.gov/products');
  expect(await server.json(TAMPA)).toMatchObject({
    temperatureF: 77,
    freshness: { state: 'stale', checkedAt: at(0) },
  });
});
