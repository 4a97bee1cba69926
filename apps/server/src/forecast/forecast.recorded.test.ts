import { gzipSync } from 'node:zlib';
import { HOUR, MINUTE } from '@storm/core/time';
import { expect, onTestFinished, test } from 'vitest';
import { forecastMirror, GRIDS, SPC } from '../../test/forecast.ts';
import { recordedJson, startUpstream } from '../../test/recordings.ts';
import { fakeClock, testServer } from '../../test/server.ts';

async function serving(now, recordings, timeZone) {
  const mirror = await forecastMirror(now, timeZone);
  for (const [address, name] of Object.entries(recordings))
    mirror.serve(address, recordedJson(`forecast/${name}`));
  return testServer({ mirror: mirror.url, clock: fakeClock(now) });
}

const [GRID, PERIODS] = [`${GRIDS}/TBW/1,1`, `${GRIDS}/TBW/1,1/forecast`];

test("Hilo's rain adds up to 282.956 mm and then is unknown, and its highest gust is 88.896 km/h", async () => {
  const server = await serving(
    '2026-08-15T15:00:00Z',
    { [GRID]: 'nws/grid-hilo-2026-08-16-hurricane.json.gz' },
    'Pacific/Honolulu',
  );
  const hours = [];
  for (let read = 0; read < 4; read++, server.clock.advance(48 * HOUR))
    hours.push(...(await server.json('/forecast?lat=19.72&lon=-155.09')).hours);
  expect(25.4 * hours.reduce((sum, { rainInches }) => sum + (rainInches ?? 0), 0)).toBeCloseTo(282.956, 1);
  expect(Math.max(...hours.map(({ gustMph }) => gustMph ?? 0))).toBe(55);
  const beyond = hours.filter(({ time }) => time >= '2026-08-20T10');
  expect(beyond.length).toBeGreaterThan(72);
  expect(
    beyond.filter(({ rainInches, temperatureF }) => rainInches !== null || temperatureF === null),
  ).toEqual([]);
  expect(new Set(hours.map(({ thunderChance }) => thunderChance))).toEqual(new Set([null]));
});

test("Key West's hour, and its sun within a minute of the weather service's own", async () => {
  const server = await serving('2026-08-15T19:20:00Z', { [GRID]: 'nws/grid-key-west-2026-08-16.json.gz' });
  const { hours, days } = await server.json('/forecast?lat=24.5551&lon=-81.78');
  expect(hours[0]).toMatchObject({
    time: '2026-08-15T19:00:00.000Z',
    temperatureF: 90,
    feelsLikeF: 105,
    windMph: 7,
    thunderChance: 12,
  });
  const { astronomicalData } = recordedJson('forecast/nws/point-key-west-2026-08-16.json').properties;
  for (const event of ['sunrise', 'sunset'])
    expect(Math.abs(Date.parse(days[0][event]) - Date.parse(astronomicalData[event]))).toBeLessThanOrEqual(
      MINUTE,
    );
});

test("Tampa Bay's grid of 2022, which has no chance of thunder", async () => {
  const server = await serving('2022-02-03T13:30:00Z', { [GRID]: 'nws/grid-TBW-93,38-2022-02-03.json.gz' });
  const [hour] = (await server.json('/forecast?lat=26.57&lon=-82.01')).hours;
  expect(hour).toMatchObject({
    temperatureF: 64,
    gustMph: 10,
    rainChance: 0,
    rainInches: 0,
    thunderChance: null,
    mayThunder: false,
    sky: 'clear',
  });
});

test("Miami's periods, which open with the end of the night before", async () => {
  const server = await serving('2026-11-13T07:40:00Z', { [PERIODS]: 'nws/forecast-miami-2026-11-13.json' });
  const { days } = await server.json('/forecast?lat=25.76&lon=-80.19');
  expect(days.map(({ date, highF, lowF, rainChance, sky }) => [date, highF, lowF, rainChance, sky])).toEqual([
    ['2026-11-13', 81, 64, 5, 'partly-cloudy'],
    ['2026-11-14', 72, 64, 0, 'clear'],
    ['2026-11-15', 78, 73, 5, 'partly-cloudy'],
    ['2026-11-16', 79, 73, 25, 'rain'],
    ['2026-11-17', 80, 74, 44, 'storms'],
    ['2026-11-18', 81, 73, 53, 'storms'],
    ['2026-11-19', 81, null, 46, 'storms'],
  ]);
  expect(days[4].summary).toBe('Chance Rain Showers And Thunderstorms');
});

test("New York's periods, which open with a day", async () => {
  const server = await serving('2026-01-20T11:30:00Z', {
    [PERIODS]: 'nws/forecast-new-york-2026-01-20.json',
  });
  const { days } = await server.json('/forecast?lat=40.71&lon=-74.01');
  expect(days[0]).toMatchObject({ date: '2026-01-20', highF: 22, lowF: 16, rainChance: 0, summary: 'Sunny' });
  expect(days[5]).toMatchObject({ date: '2026-01-25', highF: 20, lowF: 15, rainChance: 55, sky: 'wintry' });
});

test('the outlook of 6 May 2024', async () => {
  const server = await serving('2024-05-06T14:00:00Z', {
    [`${SPC}_cat`]: 'spc/day1otlk_20240506_1300_cat.lyr.geojson',
    [`${SPC}_torn`]: 'spc/day1otlk_20240506_1300_torn.lyr.geojson',
  });
  await server.sources.poll('spc-outlook');
  const at = async (lat, lon) => (await server.json(`/forecast?lat=${lat}&lon=${lon}`)).severe;
  expect(await at(28.54, -81.38)).toMatchObject({ risk: 'thunder', tornadoChance: 0 });
  expect(await at(27.95, -82.46)).toMatchObject({ risk: 'none', tornadoChance: 0 });
  expect(await at(35.47, -97.52)).toEqual({
    risk: 'high',
    tornadoChance: 30,
    strongTornadoes: true,
    until: '2024-05-07T12:00:00.000Z',
  });
});

test('an intensity area of 2026 is not taken for a chance', async () => {
  const torn = recordedJson('forecast/spc/day1otlk_20260611_1630_torn.geojson');
  const strong = torn.features.filter(({ properties }) => properties.LABEL === 'CIG2');
  const ring = strong[0].geometry.coordinates[0][0];
  const [lon, lat] = [0, 1].map(
    (axis) => ring.reduce((sum, position) => sum + position[axis], 0) / ring.length,
  );
  const mirror = await forecastMirror('2026-06-11T17:00:00Z');
  mirror.serve(`${SPC}_cat`, { features: [] });
  mirror.serve(`${SPC}_torn`, { features: strong });
  const server = await testServer({ mirror: mirror.url, clock: fakeClock('2026-06-11T17:00:00Z') });
  await server.sources.poll('spc-outlook');
  expect((await server.json(`/forecast?lat=${lat}&lon=${lon}`)).severe).toMatchObject({
    tornadoChance: 0,
    strongTornadoes: true,
  });
});

test('on the stand-in, towns, keys and beaches in both time zones have a forecast of under 4 kB', async () => {
  const upstream = await startUpstream();
  onTestFinished(() => upstream.close());
  const server = await testServer({ mirror: upstream.url });
  await server.sources.poll('spc-outlook');
  // prettier-ignore
  for (const [lat, lon, timeZone, risk] of [
    [27.95, -82.46, 'America/New_York', 'enhanced'],
    [30.42, -87.22, 'America/Chicago', 'none'],
    [24.555, -81.78, 'America/New_York', expect.any(String)],
    [27.62, -82.655, 'America/New_York', expect.any(String)],
    [27.9, -82.93, 'America/New_York', expect.any(String)],
    [25.77, -80.07, 'America/New_York', expect.any(String)],
  ]) {
    const { body } = await server.get(`/forecast?lat=${lat}&lon=${lon}`);
    const { hours, days, ...reply } = JSON.parse(body);
    expect([lat, hours.length, days.length]).toEqual([lat, 48, 7]);
    expect(reply).toMatchObject({ timeZone, severe: { risk }, freshness: { state: 'fresh' } });
    expect(gzipSync(body).length).toBeLessThan(4000);
  }
});
