import { ForecastReply, stillAhead } from '@storm/core/forecast/forecast';
import { headlineOf } from '@storm/core/forecast/headline';
import { DAY, HOUR, MINUTE, toInstant } from '@storm/core/time';
import { describe, expect, test, vi } from 'vitest';
import {
  forecastMirror,
  grid,
  GRIDS,
  outlook,
  periods,
  pointIn,
  problem,
  serveCell,
  SPC,
} from '../../test/forecast.ts';
import { emptyStore, fakeClock, testServer } from '../../test/server.ts';

const ISSUED = '2024-10-09T20:00:00.000Z';
const TAMPA = '/forecast?lat=27.95&lon=-82.46';
const CELL = `${GRIDS}/TBW/1,1`;
const POINTS = 'api.weather.gov/points/';

async function setUp({ now = '2024-10-09T20:50:00Z', timeZone, ...given } = {}) {
  const mirror = await forecastMirror(toInstant(now.replace(/:\d\d:/, ':00:')), timeZone);
  const server = await testServer({ mirror: mirror.url, clock: fakeClock(now), ...given });
  const asked = (prefix) => mirror.requests.filter(({ address }) => address.startsWith(prefix)).length;
  return {
    mirror,
    server,
    asked,
    forecast: async (url = TAMPA) => ForecastReply.parse(await server.json(url)),
  };
}

describe('hours', () => {
  test('start with the present one, and share out the rain of their interval', async () => {
    const { mirror, forecast } = await setUp();
    const layers = {
      temperature: [
        'degC',
        { '2024-10-09T14:00:00+00:00/PT7H': 30, '2024-10-09T21:00:00+00:00/P2DT11H': -0.1 },
      ],
      quantitativePrecipitation: [
        'mm',
        { '2024-10-09T18:00:00+00:00/PT6H': 76.2, '2024-10-10T00:00:00+00:00/PT1H': 0 },
      ],
      windGust: ['km_h-1', { '2024-10-09T16:00:00-04:00/2024-10-09T18:00:00-04:00': 88.896 }],
    };
    mirror.serve(CELL, grid(ISSUED, layers));
    const { hours, days, freshness } = await forecast();
    expect([hours.length, hours[0].time, hours[47].time]).toEqual([48, ISSUED, '2024-10-11T19:00:00.000Z']);
    expect(hours.slice(0, 2).map(({ temperatureF }) => temperatureF)).toEqual([86, 32]);
    expect(hours.slice(0, 6).map(({ rainInches }) => rainInches)).toEqual([0.5, 0.5, 0.5, 0.5, 0, null]);
    expect(hours.slice(0, 3).map(({ gustMph }) => gustMph)).toEqual([55, 55, null]);
    // Part of the day's rain is unknown, so its total is.
    expect(days[0]).toMatchObject({ rainInches: null, gustMph: 55 });
    expect(freshness.state).toBe('fresh');
  });

  test('a value that is missing, impossible or unreadable is unknown, and costs nothing else', async () => {
    const { mirror, forecast } = await setUp();
    const [first, second, third] = [20, 21, 22].map((hour) => `2024-10-09T${hour}:00:00Z/PT1H`);
    const reply = grid(ISSUED, {
      temperature: [
        'degC',
        { [first]: null, [second]: -9999, [third]: 20, 'soon/PT1H': 5, [`${ISSUED}/P`]: 5 },
      ],
      heatIndex: [undefined, { [first]: 40 }],
      windSpeed: ['furlongs', { [first]: 10 }],
      windGust: ['km_h-1', { [first]: '10', [`2024-10-09T21:00:00Z/P99999999999D`]: 0 }],
      weather: [
        undefined,
        { [first]: 'odd', [second]: [{ weather: 'thunderstorms' }], [third]: [{ weather: null }] },
      ],
    });
    mirror.serve(CELL, { properties: { ...reply.properties, probabilityOfThunder: {}, skyCover: null } });
    const [one, two, three] = (await forecast()).hours;
    expect(one).toMatchObject({
      temperatureF: null,
      feelsLikeF: 104,
      windMph: null,
      gustMph: null,
      mayThunder: null,
    });
    expect(one).toMatchObject({ thunderChance: null, rainInches: null, rainChance: 40, sky: 'rain' });
    expect(two).toMatchObject({ temperatureF: null, gustMph: 0, mayThunder: true, sky: 'storms' });
    expect(three).toMatchObject({ temperatureF: 68, mayThunder: false });
  });

  test('move on with the clock', async () => {
    const { server, forecast } = await setUp({ now: '2024-10-09T20:59:00Z' });
    await forecast();
    server.clock.advance(MINUTE);
    expect((await forecast()).hours[0].time).toBe('2024-10-09T21:00:00.000Z');
  });
});

describe('days', () => {
  // prettier-ignore
  test.each([
    ['an afternoon',                   '2024-10-09T20:50:00Z', 'America/New_York', '2024-10-09', true],
    ['an evening, tomorrow in UTC',    '2024-10-10T01:10:00Z', 'America/New_York', '2024-10-09', false],
    ['the small hours',                '2024-10-10T06:10:00Z', 'America/New_York', '2024-10-10', true],
    ['11:30 PM in the Panhandle',      '2024-10-10T04:30:00Z', 'America/Chicago',  '2024-10-09', false],
    ['the eve of summer time',         '2027-03-14T04:30:00Z', 'America/New_York', '2027-03-13', false],
    ['the night that summer time ends', '2026-11-01T05:30:00Z', 'America/Chicago', '2026-11-01', true],
    ["New Year's Eve",                 '2027-12-31T23:30:00Z', 'America/New_York', '2027-12-31', false],
    ['a leap day in Hawaii',           '2028-03-01T02:30:00Z', 'Pacific/Honolulu', '2028-02-29', true],
  ])("have the place's own dates on %s", async (_, now, timeZone, today, hasHigh) => {
    const { days, ...reply } = await (await setUp({ now, timeZone })).forecast();
    const dates = Array.from({ length: 7 }, (_, ahead) => toInstant(Date.parse(today) + ahead * DAY).slice(0, 10));
    expect(days.map(({ date }) => date)).toEqual(dates);
    expect(days.map(({ highF }) => highF)).toEqual(dates.map((date, at) => (at || hasHigh ? 60 + Number(date.slice(8)) : null)));
    expect(days.slice(0, 6).map(({ lowF }) => lowF)).toEqual(dates.slice(0, 6).map((date) => 30 + Number(date.slice(8))));
    expect(reply.timeZone).toBe(timeZone);
  });

  test('after midnight, the hurricane of the running night is still the headline, until 6 AM', async () => {
    const { mirror, server, forecast } = await setUp({ now: '2024-10-10T03:10:00Z' });
    const night = {
      shortForecast: 'Hurricane Conditions',
      detailedForecast: 'Hurricane conditions expected.',
    };
    mirror.serve(
      `${CELL}/forecast`,
      periods('2024-10-10T03:00:00.000Z', undefined, (period, at) => (at ? period : { ...period, ...night })),
    );
    const headline = (saved) =>
      headlineOf({ kind: 'unknown' }, stillAhead(saved, server.clock.now()), server.clock.now()).later;
    server.clock.advance(2 * HOUR);
    const saved = await forecast();
    expect(saved.days[0]).toMatchObject({ date: '2024-10-10', sky: 'rain' });
    expect(headline(saved)).toMatchObject({ sky: 'hurricane', isLikely: true });
    expect((await server.get('/text?lat=27.95&lon=-82.46')).body).toContain(
      'Hurricane conditions expected before dawn',
    );
    server.clock.advance(5 * HOUR);
    expect([headline(saved).sky, headline(await forecast()).sky]).toEqual(['rain', 'rain']);
  });

  test('an odd period costs only itself, and a null chance is unknown', async () => {
    const { mirror, forecast } = await setUp();
    const odd = [
      { probabilityOfPrecipitation: { value: null }, temperature: { unitCode: 'wmoUnit:degC', value: 30 } },
      { probabilityOfPrecipitation: null, temperature: null },
      { startTime: 'Thursday' },
      {},
      { icon: 'https://api.weather.gov/icons/land/day/tropical_storm/hurricane?size=medium' },
      {},
      { icon: undefined, shortForecast: 'Mostly Sunny then Chance Showers And Thunderstorms' },
    ];
    mirror.serve(
      `${CELL}/forecast`,
      periods(ISSUED, undefined, (period, at) => ({ ...period, ...odd[at] })),
    );
    expect((await forecast()).days.slice(0, 4)).toMatchObject([
      { date: '2024-10-09', highF: 86, lowF: null, rainChance: null },
      { date: '2024-10-10', highF: null, lowF: 40, rainChance: 40 },
      { date: '2024-10-11', sky: 'hurricane' },
      { date: '2024-10-12', sky: 'storms' },
    ]);
  });
});

describe('cells', () => {
  test('places in one cell share its forecast, for an hour', async () => {
    const { server, forecast, asked } = await setUp();
    await Promise.all(
      ['27.95&lon=-82.46', '27.951&lon=-82.462', '27.96&lon=-82.47'].map((at) =>
        forecast(`/forecast?lat=${at}`),
      ),
    );
    expect([asked(POINTS), asked(GRIDS)]).toEqual([2, 2]);
    server.clock.advance(HOUR);
    await forecast();
    expect([asked(POINTS), asked(GRIDS)]).toEqual([2, 4]);
    server.clock.advance(DAY);
    await forecast();
    expect(asked(POINTS)).toBe(3);
  });

  test('a beach whose cell is water takes the nearest on land, and the miss is remembered', async () => {
    const { mirror, server, forecast, asked } = await setUp();
    mirror.serve(POINTS, ({ address }) =>
      pointIn(Number(address.split(',')[1]) > -80.125 ? 'MFL/9,9' : 'TBW/1,1'),
    );
    mirror.fail(`${GRIDS}/MFL`, 404, problem('MarineForecastNotSupported'));
    const beach = '/forecast?lat=25.79&lon=-80.12';
    const { days, awayKm, freshness } = await forecast(beach);
    expect([days.length, freshness.state]).toEqual([7, 'fresh']);
    expect(awayKm).toBeGreaterThan(0);
    expect(awayKm).toBeLessThan(3);
    server.clock.advance(5 * HOUR);
    await forecast(beach);
    expect(asked(`${GRIDS}/MFL`)).toBe(1);
  });

  test.each([
    ['water', problem('MarineForecastNotSupported')],
    ['nothing', problem('InvalidGridpoint')],
  ])('a place follows a renumbered grid when its old cell has become %s', async (_, body) => {
    const { mirror, server, forecast } = await setUp();
    await forecast();
    for (const path of [CELL, `${CELL}/forecast`]) mirror.fail(path, 404, body);
    mirror.serve(POINTS, pointIn('TBW/2,2'));
    const issuedAt = '2024-10-09T21:00:00.000Z';
    serveCell(mirror, 'TBW/2,2', grid(issuedAt), periods(issuedAt));
    server.clock.advance(HOUR);
    expect(await forecast()).toMatchObject({ issuedAt, awayKm: 0, freshness: { state: 'fresh' } });
  });

  test('a place keeps its cell through a bad answer about it', async () => {
    const { mirror, server, forecast } = await setUp();
    await forecast();
    mirror.fail(POINTS, 404, problem('InvalidPoint'));
    server.clock.advance(DAY);
    expect((await forecast()).hours).toHaveLength(48);
  });

  test('the open sea and other countries are not covered, and abroad nobody is asked', async () => {
    const { mirror, forecast, asked } = await setUp();
    const uncovered = { isCovered: false, hours: [], days: [], freshness: { state: 'unavailable' } };
    expect(await forecast('/forecast?lat=18.54&lon=-72.34')).toMatchObject(uncovered);
    expect(asked(POINTS)).toBe(0);
    mirror.fail(POINTS, 404, problem('InvalidPoint'));
    expect(await forecast('/forecast?lat=27.5&lon=-83.4')).toMatchObject(uncovered);
  });

  test('of many new places, a bounded few wait for the service, behind which stations still get through', async () => {
    const { mirror, server, asked } = await setUp();
    mirror.serve(POINTS, () => {});
    const at = (number) => ({ lat: 27 + Math.floor(number / 20) / 100, lon: -81.5 + (number % 20) / 100 });
    const replies = await Promise.all(
      Array.from({ length: 400 }, (_, number) => server.forecasts.at(at(number), 0)),
    );
    expect(new Set(replies.map(({ freshness }) => freshness.state))).toEqual(new Set(['unavailable']));
    await vi.waitFor(() => expect(asked(POINTS)).toBe(2));
    mirror.serve(`${POINTS}30.`, { properties: {} });
    await server.get('/conditions?lat=30.44&lon=-84.28');
    expect(asked(POINTS)).toBe(3);
  });

  test("while its own cannot be had, a place gets a neighbour's, as stale and with the distance", async () => {
    const { mirror, forecast } = await setUp();
    await forecast();
    mirror.fail(POINTS, 503);
    expect(await forecast('/forecast?lat=27.91&lon=-82.46')).toMatchObject({
      issuedAt: ISSUED,
      awayKm: 4.4,
      freshness: { state: 'stale' },
    });
    expect(await forecast('/forecast?lat=28.54&lon=-81.38')).toMatchObject({
      hours: [],
      isCovered: true,
      freshness: { state: 'unavailable' },
    });
  });
});

describe('faults', () => {
  test('a 500 is tried again after a pause', async () => {
    const { mirror, forecast, asked } = await setUp({ env: { POLL_SECONDS: '0.1' } });
    mirror.serve(`${CELL}/forecast`, (_, response) =>
      asked(`${CELL}/forecast`) > 1
        ? periods(ISSUED)
        : response.writeHead(500).end(problem('UnexpectedProblem')),
    );
    expect((await forecast()).freshness.state).toBe('fresh');
  });

  test.each([
    ['a 503', (_, response) => response.writeHead(503).end(problem('ForecastGridExpired'))],
    ['a 404', (_, response) => response.writeHead(404).end()],
    ['a web page', '<html>Sorry</html>'],
    ['an empty forecast', { properties: { updateTime: ISSUED, periods: [] } }],
    [
      'one of four days ago',
      ({ address }) => (address.endsWith('forecast') ? periods : grid)('2024-10-06T03:00:00Z'),
    ],
  ])('after %s the last good copy stays, with its age, also over a restart', async (_, answer) => {
    const store = await emptyStore();
    const { mirror, forecast } = await setUp({ store });
    await forecast();
    serveCell(mirror, 'TBW/1,1', answer, answer);
    const restarted = await testServer({
      mirror: mirror.url,
      store,
      clock: fakeClock('2024-10-09T23:10:00Z'),
    });
    const { hours, days, ...reply } = await restarted.json(TAMPA);
    expect(reply).toMatchObject({
      issuedAt: ISSUED,
      freshness: { state: 'stale', checkedAt: '2024-10-09T20:50:00.000Z' },
    });
    expect([hours[0].time, days[0].highF, days[0].lowF]).toEqual(['2024-10-09T23:00:00.000Z', null, 39]);
  });

  test('a forecast that is 89 hours old is stale, and has no period that has ended', async () => {
    const { mirror, forecast } = await setUp();
    const issuedAt = '2024-10-06T03:50:00.000Z';
    serveCell(mirror, 'TBW/1,1', grid(issuedAt), periods(issuedAt));
    const { days, ...reply } = await forecast();
    expect(reply).toMatchObject({ issuedAt, freshness: { state: 'stale' } });
    expect(days.map(({ date }) => date)).toEqual(['2024-10-09', '2024-10-10', '2024-10-11', '2024-10-12']);
  });

  test('the days stand without the hours, but not as fresh', async () => {
    const { mirror, forecast } = await setUp();
    mirror.fail(CELL, 503);
    const { days, ...reply } = await forecast();
    expect(reply).toMatchObject({ hours: [], freshness: { state: 'stale' } });
    expect(days[1]).toMatchObject({ highF: 70, rainInches: null, windMph: null });
  });
});

describe('the severe storm outlook', () => {
  const [UNTIL, FLORIDA, TEXAS] = ['2024-10-10T12:00:00.000Z', [-88, 24, -80, 31], [-104, 26, -94, 36]];

  async function severeUnder(cat, torn) {
    const given = await setUp();
    async function poll(risks, tornadoes) {
      given.mirror.serve(`${SPC}_cat`, risks);
      given.mirror.serve(`${SPC}_torn`, tornadoes);
      await given.server.sources.poll('spc-outlook');
      return (await given.forecast()).severe;
    }
    return { ...given, poll, severe: await poll(cat, torn) };
  }

  test("a quiet day's file says that there is no threat, until it cannot be renewed", async () => {
    const blank = {
      geometry: { type: 'GeometryCollection', geometries: [] },
      properties: { LABEL: '', EXPIRE: '202410101200' },
    };
    const { severe, poll, server } = await severeUnder({ features: [blank] }, { features: [] });
    expect(severe).toEqual({ risk: 'none', tornadoChance: 0, strongTornadoes: false, until: UNTIL });
    server.clock.advance(10 * MINUTE);
    expect(await poll('down', 'down')).toBeNull();
  });

  test('a threat stays while the source is down, until it expires, and the forecast stays fresh', async () => {
    const { severe, poll, server, forecast } = await severeUnder(
      outlook(UNTIL, { SLGT: FLORIDA, TSTM: FLORIDA, HIGH: TEXAS }),
      'down',
    );
    expect(severe).toMatchObject({ risk: 'slight', tornadoChance: null });
    server.clock.advance(10 * MINUTE);
    expect(await poll('down', 'down')).toEqual(severe);
    server.clock.set(UNTIL);
    expect(await forecast()).toMatchObject({ severe: null, freshness: { state: 'fresh' } });
  });

  test('an area that cannot be read hides no other, and rules out "none"', async () => {
    const { severe, poll } = await severeUnder(
      outlook(UNTIL, { NEW: FLORIDA, MRGL: FLORIDA }),
      outlook(UNTIL, { odd: FLORIDA }),
    );
    expect(severe).toMatchObject({ risk: 'marginal', tornadoChance: null });
    expect(await poll(outlook(UNTIL, { NEW: FLORIDA }), outlook(UNTIL, { odd: FLORIDA }))).toBeNull();
  });

  test("the night's threat lasts when the next day's outlook comes out", async () => {
    const { poll, server } = await severeUnder(
      outlook(UNTIL, { ENH: FLORIDA }),
      outlook(UNTIL, { '0.10': FLORIDA, CIG1: FLORIDA }),
    );
    const quiet = () =>
      poll(outlook('2024-10-11T12:00Z', { TSTM: FLORIDA }), outlook('2024-10-11T12:00Z', { '0.02': TEXAS }));
    server.clock.set('2024-10-10T06:05:00Z');
    expect(await quiet()).toEqual({
      risk: 'enhanced',
      tornadoChance: 10,
      strongTornadoes: true,
      until: UNTIL,
    });
    server.clock.set(UNTIL);
    expect(await quiet()).toMatchObject({ risk: 'thunder', tornadoChance: 0 });
  });
});

test('the drill has the hurricane in the forecast, five days ahead and the day before', async () => {
  for (const [DRILL_STAGE, risk] of [
    ['five-days', 'none'],
    ['outer-bands', 'enhanced'],
  ]) {
    const server = await testServer({ drill: true, env: { DRILL_STAGE, UPSTREAM_MIRROR: undefined } });
    await server.sources.poll('spc-outlook');
    const { hours, days, severe, freshness } = ForecastReply.parse(await server.json(TAMPA));
    expect([hours.length, days.length, severe.risk, freshness.state]).toEqual([48, 7, risk, 'fresh']);
    expect(days.findIndex(({ sky }) => sky === 'hurricane')).toBe(DRILL_STAGE === 'five-days' ? 5 : 1);
  }
});
