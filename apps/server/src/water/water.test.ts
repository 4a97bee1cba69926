import { HOUR, MINUTE, toInstant } from '@storm/core/time';
import { WaterReply } from '@storm/core/water/reply';
import { COUNTIES } from '@storm/florida/counties';
import { describe, expect, test } from 'vitest';
import { testMirror } from '../../test/mirror.ts';
import { testServer } from '../../test/server.ts';
import { stamp } from '../formats/s3-listing.ts';
import { isOnCoast } from './coast.ts';
import { rainKey, writeRainHour } from './drill/rain-file.ts';
import { BOXES } from './rivers/source.ts';
import { floodLevelsOf, levelsIn } from './tides/coops.ts';

const NOW = Date.parse('2024-10-09T20:50:00Z');
const TIDES = 'api.tidesandcurrents.noaa.gov';
const STATIONS = `${TIDES}/mdapi/prod/webapi/stations`;
const RIVERS = 'api.water.noaa.gov/nwps/v1/gauges';
const RAIN = 'noaa-mrms-pds.s3.amazonaws.com/';
const TAMPA = { lat: 27.95, lon: -82.46 };
const NO_DATA = { error: { message: 'No data was found.' } };

const row = (minutesAgo, v) => ({ t: stamp(NOW - minutesAgo * MINUTE, 'YYYY-MM-DD hh:mm'), v });
const report = (primary, floodCategory, more) => ({
  primary,
  primaryUnit: 'ft',
  floodCategory,
  validTime: toInstant(NOW - HOUR),
  ...more,
});
const gauge = (lid, observed, more) => ({
  lid,
  name: `River ${lid}`,
  latitude: 28,
  longitude: -82.4,
  status: { observed },
  ...more,
});

async function scene() {
  const mirror = await testMirror();
  const server = await testServer({ mirror: mirror.url });
  const readings = { bay: { data: [row(38, '1.0'), row(2, '1.5')] }, beach: { data: [row(2, '0.4')] } };
  mirror.serve(`${STATIONS}.json`, {
    stations: [
      { id: 'bay', name: 'EAST BAY', lat: 27.92, lng: -82.42 },
      { id: 'odd', name: 'Nowhere', lat: null },
      { id: 'beach', name: 'Beach', lat: 27.98, lng: -82.83 },
    ],
  });
  mirror.serve(`${STATIONS}/bay/datums.json`, { units: 'feet', datums: [{ name: 'MHHW', value: 5 }] });
  mirror.serve(`${STATIONS}/bay/floodlevels.json`, { nws_minor: 7 });
  mirror.serve(`${TIDES}/api`, ({ query }) =>
    query.get('product') === 'water_level' ? readings[query.get('station')] : NO_DATA,
  );
  return {
    mirror,
    server,
    readings,
    async after(source, { lat, lon } = TAMPA) {
      await server.sources.poll(source);
      return WaterReply.parse(await server.json(`/water?lat=${lat}&lon=${lon}`));
    },
  };
}

test('with every source down, nothing reads as low water or no rain', async () => {
  const server = await testServer();
  await Promise.all(['tides', 'rivers', 'rainfall'].map((id) => server.sources.poll(id)));
  expect(await server.json('/water?lat=27.95&lon=-82.46')).toMatchObject({
    tide: null,
    rivers: [],
    rain: null,
    sources: { tides: 'unavailable', rivers: 'unavailable', rain: 'unavailable' },
    freshness: { state: 'unavailable' },
  });
  expect((await server.get('/water?lat=27.95')).statusCode).toBe(400);
});

describe('tides', () => {
  test('a gap, a wild value or a reading from the future is passed over, and none is 0', async () => {
    const { readings, after, mirror } = await scene();
    readings.bay.data = [
      row(50, '1.0'),
      row(20, '1.5'),
      row(14, ''),
      row(8, '-99999'),
      row(2, null),
      { t: 5 },
      row(-120, '0.1'),
    ];
    expect((await after('tides')).tide).toMatchObject({
      station: 'East Bay',
      time: toInstant(NOW - 20 * MINUTE),
      feetAboveHighTide: 1.5,
      feetAbovePredicted: null,
      trend: 'rising',
      floodsAtFeet: 2,
      observed: { feet: [1, null, null, null, null, 1.5] },
    });
    const { query } = mirror.requests.find(({ address }) => address.endsWith('datagetter'));
    expect(Object.fromEntries(query)).toMatchObject({ datum: 'MHHW', units: 'english', time_zone: 'gmt' });
  });

  test('a gauge that goes silent in a flood is still told of beside its calm neighbour', async () => {
    const { readings, after, server } = await scene();
    readings.bay.data = [row(2, '6.1')];
    await after('tides');
    server.clock.advance(2 * HOUR);
    Object.assign(readings, { bay: NO_DATA, beach: { data: [row(-118, '0.2')] } });
    expect(await after('tides')).toMatchObject({
      tide: { station: 'Beach', feetAboveHighTide: 0.2, floodsAtFeet: null },
      silentTideGauge: { station: 'East Bay', feetAboveHighTide: 6.1, time: toInstant(NOW - 2 * MINUTE) },
    });
  });

  test.each([
    ['answers 500', (mirror) => mirror.fail(TIDES + '/api')],
    ['has no data', (mirror) => mirror.serve(TIDES + '/api', NO_DATA)],
    ['sends a web page', (mirror) => mirror.serve(TIDES + '/api', '<html></html>')],
  ])('when the service %s, the last reading stays, as stale', async (_, spoil) => {
    const { after, mirror, server } = await scene();
    await after('tides');
    server.clock.advance(6 * MINUTE);
    spoil(mirror);
    expect(await after('tides')).toMatchObject({
      tide: { feetAboveHighTide: 1.5 },
      sources: { tides: 'stale' },
      freshness: { checkedAt: toInstant(NOW) },
    });
  });

  test('the coast gets a far gauge, and inland gets none', async () => {
    const { after } = await scene();
    expect((await after('tides', { lat: 27.1, lon: -82.45 })).tide).toMatchObject({ distanceKm: 91.2 });
    expect(await after('tides', { lat: 27.9, lon: -81.84 })).toMatchObject({ tide: null, isCoastal: false });
    expect(COUNTIES.filter(isOnCoast)).toHaveLength(35);
  });

  test('flood levels keep to one scale, and are unknown without the datum', () => {
    const datums = (value, units = 'feet') => ({ units, datums: [{ name: 'MHHW', value }] });
    const ocean = { nos_minor: 7, nos_moderate: 8, nos_major: 9, nws_minor: null };
    expect(floodLevelsOf(datums(5), ocean)).toEqual({ minor: 2, moderate: 3, major: 4 });
    expect(floodLevelsOf(datums(5), { ...ocean, nws_minor: 7.5 })).toEqual({
      minor: 2.5,
      moderate: null,
      major: null,
    });
    expect(floodLevelsOf(datums(1, 'meters'), { nws_minor: 1.6096 }).minor).toBe(2);
    expect(floodLevelsOf(datums(null), ocean).minor).toBeNull();
    expect(floodLevelsOf(datums(5), { nws_minor: 0 }).minor).toBeNull();
    expect(() => levelsIn({ unexpected: true })).toThrow();
  });
});

describe('rivers', () => {
  test('an odd gauge costs only itself, and a flow is never a stage', async () => {
    const { mirror, after } = await scene();
    mirror.fail(`${RIVERS}/`, 404);
    mirror.serve(RIVERS, {
      gauges: [
        null,
        gauge('LOST', report(3, 'minor'), { latitude: 'north' }),
        gauge('LOW', report(-1.2, 'no_flooding')),
        gauge('GAP', report(-9999, 'no_flooding')),
        gauge('NEW', report(4, 'a_new_word')),
        gauge('FLOW', report(4.6, 'minor', { primaryUnit: 'kcfs', secondary: 12, secondaryUnit: 'ft' })),
        gauge('DAM', report(9, 'major', { primaryUnit: 'kcfs' })),
      ],
    });
    const { rivers, sources } = await after('rivers');
    expect(rivers.map(({ id, stageFeet, category }) => [id, stageFeet, category])).toEqual([
      ['DAM', null, 'major'],
      ['FLOW', 12, 'minor'],
      ['LOW', -1.2, 'no_flooding'],
      ['GAP', null, 'unknown'],
      ['NEW', 4, 'unknown'],
    ]);
    expect(sources.rivers).toBe('fresh');
  });

  test('an area that times out keeps its gauges while the others go on, and their calm wears off', async () => {
    const { mirror, after, server } = await scene();
    const [tampa, miami] = [
      gauge('TPA', report(3, 'no_flooding')),
      gauge('MIA', report(2, 'no_flooding'), { latitude: 25.8, longitude: -80.3 }),
    ];
    mirror.serve(RIVERS, { gauges: [tampa, miami] });
    await after('rivers');
    server.clock.advance(6 * HOUR);
    miami.status.observed = report(2.5, 'no_flooding', { validTime: toInstant(server.clock.now()) });
    mirror.serve(RIVERS, ({ query }, response) =>
      query.get('bbox.ymin') === '27.2' ? response.writeHead(504).end() : { gauges: [miami] },
    );
    expect(await after('rivers')).toMatchObject({
      rivers: [{ stageFeet: 3, category: 'unknown' }],
      sources: { rivers: 'stale' },
    });
    expect((await after('rivers', { lat: 25.8, lon: -80.2 })).rivers).toMatchObject([
      { stageFeet: 2.5, category: 'no_flooding' },
    ]);
  });

  test('a list with no gauge in all of Florida is a failure', async () => {
    const { mirror, after } = await scene();
    mirror.serve(RIVERS, { gauges: [] });
    expect((await after('rivers')).sources.rivers).toBe('unavailable');
  });

  test('every county is in an area that is asked for', () => {
    const isAsked = ({ lat, lon }) =>
      BOXES.some(([west, south, east, north]) => lon >= west && lon <= east && lat >= south && lat <= north);
    expect(COUNTIES.filter((county) => !isAsked(county))).toEqual([]);
  });
});

test('fallen rain adds up the last day, and counts the hours that it lacks', async () => {
  const { mirror, after, server } = await scene();
  const hourAt = (hoursAgo) => NOW - 50 * MINUTE - hoursAgo * HOUR;
  const keys = [];
  function post(hoursAgo, file) {
    keys.push(rainKey(hourAt(hoursAgo)));
    mirror.serve(RAIN + keys.at(-1), file);
  }
  mirror.serve(
    RAIN,
    () =>
      `<ListBucketResult><IsTruncated>false</IsTruncated>${keys.map((key) => `<Contents><Key>${key}</Key></Contents>`).join('')}</ListBucketResult>`,
  );
  post(
    1,
    writeRainHour(hourAt(1), ({ lat }) => (lat > 30 ? -3 : 25.4)),
  );
  post(
    2,
    writeRainHour(hourAt(2), ({ lat }) => (lat > 27 ? -1 : 0)),
  );
  post(3, 'not a file');
  post(
    24,
    writeRainHour(hourAt(24), ({ lat }) => (lat > 30 ? -3 : 50.8)),
  );
  post(
    25,
    writeRainHour(hourAt(25), () => 100),
  );

  const { rain } = await after('rainfall');
  expect(rain).toEqual({
    until: toInstant(hourAt(1)),
    lastHourInches: expect.closeTo(1, 1),
    inches: expect.closeTo(3, 1),
    hoursKnown: 2,
  });
  expect((await after('rainfall', { lat: 30.4, lon: -84.3 })).rain).toBeNull();
  expect((await after('rainfall', { lat: 27.95, lon: -70 })).rain).toBeNull();
  server.clock.advance(3 * HOUR);
  expect(await after('rainfall')).toMatchObject({ rain, sources: { rain: 'stale' } });
});
