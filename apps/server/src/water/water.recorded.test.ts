import { gunzipSync } from 'node:zlib';
import { DAY, HOUR, MINUTE, toInstant } from '@storm/core/time';
import { GaugesReply, WaterReply } from '@storm/core/water/reply';
import { seriesOf } from '@storm/core/water/series';
import { lastReading, tideCategory } from '@storm/core/water/tide';
import { describe, expect, onTestFinished, test } from 'vitest';
import { recordedJson, recording, startUpstream } from '../../test/recordings.ts';
import { fakeClock, testServer } from '../../test/server.ts';
import { unpackField } from '../formats/grib/field.ts';
import { readGrib } from '../formats/grib/message.ts';
import { cellAt } from '../formats/projection.ts';
import { packFrame } from '../radar/grid/pack.ts';
import { decodeRain } from './rain/decode.ts';
import { addUp, rainAt } from './rain/totals.ts';
import { gaugeOf } from './rivers/nwps.ts';
import { floodLevelsOf, levelsIn } from './tides/coops.ts';

const coops = (name) => recordedJson(`forecast/coops/${name}.json`);

describe('Fort Myers in Ian', () => {
  const floodLevels = floodLevelsOf(coops('datums-8725520'), coops('floodlevels-8725520'));
  // The recordings are in Eastern time, and we ask for UTC.
  const [observed, predicted] = ['water_level', 'predictions'].map((product) =>
    levelsIn(coops(`${product}-8725520-ian-MHHW-ft-local`)).map(({ at, feet }) => ({
      at: at + 4 * HOUR,
      feet,
    })),
  );
  function gaugeAt(now) {
    const span = { from: now - DAY, until: now, stepMinutes: 6 };
    return { ...lastReading(seriesOf(observed, span), seriesOf(predicted, span)), floodLevels };
  }
  const firstIn = (category) =>
    toInstant(observed.find(({ at }) => tideCategory(gaugeAt(at), at) === category).at);

  test('flood levels are brought to the datum of the readings', () => {
    expect(floodLevels).toEqual({ minor: 2, moderate: 3.5, major: 5 });
    expect([firstIn('minor'), firstIn('major')]).toEqual([
      '2022-09-28T18:18:00.000Z',
      '2022-09-28T20:12:00.000Z',
    ]);
  });

  test('the peak, and the low water 13 hours before it', () => {
    const peak = observed.toSorted((a, b) => b.feet - a.feet)[0].at;
    expect(gaugeAt(peak)).toMatchObject({
      time: '2022-09-28T22:30:00.000Z',
      feetAboveHighTide: 7.257,
      feetAbovePredicted: 7.247,
    });
    expect(gaugeAt(peak - 13 * HOUR).feetAbovePredicted).toBeCloseTo(-1.4, 1);
    expect(gaugeAt(peak - 2 * HOUR).trend).toBe('rising');
  });
});

test('a flagged live reading counts, turns of the tide are told apart, and "no data" is no reading', () => {
  expect(levelsIn(coops('latest-8726520-2026-05-03'))).toMatchObject([
    { at: Date.parse('2026-05-03T19:00Z'), feet: 2.323 },
  ]);
  expect(
    levelsIn(coops('hilo-8726520-2026-05-03')).flatMap(({ isHigh, feet }) => (isHigh ? feet : [])),
  ).toEqual([1.371, 2.524]);
  expect(levelsIn(coops('error-200-water_level-1'))).toEqual([]);
});

test('river gauges in every odd state', () => {
  const now = Date.parse('2026-10-02T11:30Z');
  const gauges = recordedJson('forecast/nwps/gauges-texas-2026-10-02.json').gauges.map((row) =>
    gaugeOf(row, now),
  );
  expect(
    gauges.map(({ id, kind, stageFeet, category, crest }) => [
      id,
      kind,
      stageFeet,
      category,
      crest?.stageFeet,
    ]),
  ).toEqual([
    ['AMAT2', 'river', 3.88, 'minor', 7.5],
    ['HNFT2', 'river', 1.77, 'unknown', undefined],
    ['CDPT2', 'river', null, 'unknown', undefined],
    ['BDLT2', 'lake', null, 'unknown', undefined],
    ['BOQT2', 'river', 24.67, 'major', 3.7],
    ['ANPT2', 'tidal', 2.24, 'unknown', 2.05],
    ['BRPT2', 'river', 1.74, 'no_flooding', undefined],
  ]);
});

test('an hour of rain is what ecCodes reads, to a hundredth of an inch', async () => {
  const file = recording('forecast/rain/MRMS_MultiSensor_QPE_01H_Pass2_00.00_20220719-000000.grib2.gz');
  const point = { lat: 27.785, lon: -80.695 };
  const message = readGrib(gunzipSync(file), 25e6);
  const mm = new Float32Array(message.width * message.height);
  await unpackField(message, (value) => value, mm);
  const { col, row } = cellAt(message.projection, point);
  expect(mm[row * message.width + col]).toBeCloseTo(47.1, 4);

  const grid = await decodeRain(file);
  const totals = addUp({ hours: [packFrame(grid)], until: grid.validAt });
  expect(rainAt(totals, point)).toEqual({
    until: '2022-07-19T00:00:00.000Z',
    lastHourInches: 1.85,
    inches: 1.85,
    hoursKnown: 1,
  });
});

test("Milton's afternoon", async () => {
  const upstream = await startUpstream();
  onTestFinished(() => upstream.close());
  const server = await testServer({ mirror: upstream.url, clock: fakeClock(upstream.now) });
  await Promise.all(['tides', 'rivers', 'rainfall'].map((id) => server.sources.poll(id)));
  const waterAt = async (lat, lon) => WaterReply.parse(await server.json(`/water?lat=${lat}&lon=${lon}`));

  const tampa = await waterAt(27.95, -82.46);
  expect(tampa).toMatchObject({
    tide: {
      station: 'East Bay',
      time: '2024-10-09T20:48:00.000Z',
      feetAboveHighTide: 5.958,
      floodsAtFeet: 2,
      trend: 'rising',
    },
    silentTideGauge: null,
    rivers: [
      { id: 'TSAF1', stageFeet: 3.88, category: 'minor', crest: { stageFeet: 7.5 }, floodStageFeet: 7 },
    ],
    rain: { until: '2024-10-09T19:00:00.000Z', hoursKnown: 24 },
    freshness: { state: 'fresh' },
  });
  expect(tampa.tide.highTides.length).toBeGreaterThan(1);
  expect(await waterAt(27.6, -82.55)).toMatchObject({
    tide: { station: 'St. Petersburg' },
    silentTideGauge: { station: 'Port Manatee', time: null, feetAboveHighTide: null },
  });
  expect((await waterAt(27.22, -81.86)).rivers[0]).toMatchObject({
    id: 'ARCF1',
    stageFeet: 11.97,
    category: 'minor',
    floodStageFeet: 11,
  });
  expect(await waterAt(28.54, -81.38)).toMatchObject({
    tide: null,
    isCoastal: false,
    rivers: [{ category: 'unknown' }],
  });
  expect((await waterAt(27.785, -80.695)).rain.inches).toBeCloseTo((12 * 47.1) / 25.4, 0);

  const { tides, rivers } = GaugesReply.parse(await server.json('/water/gauges'));
  expect([tides.filter(({ id }) => id.startsWith('872')).length, rivers.length]).toEqual([23, 6]);

  const asked = upstream.requests.length;
  server.clock.advance(6 * MINUTE);
  await Promise.all(['tides', 'rainfall'].map((id) => server.sources.poll(id)));
  // A reading for each station, the silent ones' tide tables, and a listing for each of two days.
  expect(upstream.requests.length - asked).toBe(tides.length + tides.filter(({ time }) => !time).length + 2);
});
