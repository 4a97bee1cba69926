import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { AT, order, report, shelter, SURGE } from '../../test/evac.mjs';
import { PACK_STEPS_PER_DEGREE, reportFromPack, withZoneFromPack } from '../situation/offline-pack.ts';
import { HOUR, MINUTE } from '../time.ts';
import { decodePath, encodePath } from './path-codec.ts';
import { shelterCallsIn } from './shelter-call.ts';
import { sheltersFor } from './near-shelters.ts';
import { shelterState } from './shelters.ts';
import { surgeAnswer } from './surge.ts';
import { compareZones, zoneName } from './zones.ts';

const NOW = Date.parse(AT);
const FRESH = { state: 'fresh', checkedAt: AT };

describe('zones', () => {
  test.each([
    ['ZONE L', 'L'],
    [' a ', 'A'],
    ['BC', 'BC'],
    ['Tropical Storm Zone', 'Tropical Storm'],
    ['Black Creek 1', 'Black Creek 1'],
    [' ', undefined],
    ['NONE', undefined],
  ])('%j is named %j', (written, name) => expect(zoneName(written)).toBe(name));

  test('sort in the order of leaving', () => {
    expect(['L', 'DE', 'Tropical Storm', 'BC', 'A', 'F'].sort(compareZones)).toEqual([
      'A',
      'Tropical Storm',
      'BC',
      'DE',
      'F',
      'L',
    ]);
  });
});

describe('surge', () => {
  const coast = (distanceKm, highFt = 15) => ({ ...SURGE.forecast, distanceKm, highFt });
  const OUTSIDE_ZONES = { result: 'outside', zoneLetter: null };
  const answer = (evidence, now = NOW) =>
    surgeAnswer(
      {
        alert: undefined,
        coasts: [],
        zone: OUTSIDE_ZONES,
        isForecastAnywhere: true,
        sources: [FRESH, FRESH],
        ...evidence,
      },
      now,
    );

  test.each([
    [{ alert: 'watch' }, 'in', 'watch'],
    [{ coasts: [coast(0)] }, 'in', 'peak-area'],
    [{ coasts: [coast(3)] }, 'in', 'peak-coast'],
    [{ coasts: [coast(6.8)], zone: { result: 'in', zoneLetter: 'D' } }, 'in', 'peak-zone'],
    [{ coasts: [coast(3.1)] }, 'outside', undefined],
    [{ zone: { result: 'in', zoneLetter: 'A' } }, 'outside', undefined],
    [{ coasts: [coast(6.8)], zone: { result: 'unknown', because: 'not-loaded' } }, 'unknown', undefined],
    [{ coasts: [coast(5)], zone: { result: 'unknown', because: 'no-county-data' } }, 'unknown', undefined],
    [{ coasts: [coast(5)], zone: { result: 'unknown', because: 'outside-florida' } }, 'unknown', undefined],
    [{ zone: { result: 'unknown', because: 'no-county-data' } }, 'outside', undefined],
    [{ isForecastAnywhere: false }, 'no_forecast', undefined],
  ])('%j is %s by %s', (evidence, result, decidedBy) => {
    const given = answer(evidence);
    expect([given.result, given.decidedBy]).toEqual([result, decidedBy]);
  });

  test('between two coasts, the higher forecast is given', () => {
    expect(answer({ coasts: [coast(0.5, 5), coast(2, 12), coast(9, 15)] }).forecast.highFt).toBe(12);
  });

  test('a source that is down never yields an all-clear, and never hides a danger', () => {
    const stale = [FRESH, { ...FRESH, state: 'stale' }];
    const never = [FRESH, { state: 'unavailable', checkedAt: null }];
    expect(answer({ sources: never }).result).toBe('unknown');
    expect(answer({ sources: stale, isForecastAnywhere: false }).result).toBe('unknown');
    expect(answer({ sources: stale }, NOW + 2 * MINUTE).result).toBe('outside');
    expect(answer({ sources: stale }, NOW + 11 * MINUTE).result).toBe('unknown');
    expect(answer({ sources: never, alert: 'warning' }).result).toBe('in');
  });
});

describe('a call to shelter', () => {
  const warning = (act, more) => ({
    event: 'Hurricane Warning',
    hazard: 'hurricane',
    level: 'warning',
    senderName: 'NWS',
    description: `* WIND\n- ACT: ${act}\n\n* TORNADO\n- ACT: If a tornado warning is issued, be ready to shelter\nquickly.`,
    instruction: null,
    untilFurtherNotice: true,
    ...more,
  });

  test('is read from the wrapped action line, once for warnings that share a text', () => {
    const act = 'Now is the time to\nshelter from life-threatening wind.';
    expect(
      shelterCallsIn([warning(act), warning(act, { hazard: 'surge' })]).map(({ lines }) => lines),
    ).toEqual([['Now is the time to shelter from life-threatening wind.']]);
  });

  test('is not made by advice to move in time, or by a tornado watch', () => {
    const watch = warning('', { hazard: 'tornado', level: 'watch', instruction: 'Be ready.' });
    expect(
      shelterCallsIn([warning('Move to safe shelter before the wind becomes hazardous.'), watch]),
    ).toEqual([]);
  });
});

describe('shelters', () => {
  test('an open one lapses when nobody repeats it', () => {
    const open = shelter('Booker', [-82.5, 27.3], { status: 'open', statusBy: 'fema' });
    expect([0, 6, 7].map((hours) => shelterState(open, NOW + hours * HOUR))).toEqual([
      'open',
      'open',
      'was-open',
    ]);
  });

  test('the list has every open one and the nearest for each filter, nearest first', () => {
    const flags = fc.record({
      status: fc.constantFrom('open', 'unknown', 'unknown'),
      takesPets: fc.constantFrom(true, undefined),
    });
    const property = fc.property(fc.array(flags, { maxLength: 120, size: 'max' }), (kinds) => {
      const all = kinds.map((kind, index) => shelter(`${index}`, [-82, 27 + index / 50], kind));
      const ids = sheltersFor({ lat: 27, lon: -82 }, all.toReversed()).map(({ id }) => id);
      const needed = [
        ...all.filter(({ status }) => status === 'open'),
        ...all.filter(({ takesPets }) => takesPets).slice(0, 5),
        ...all.slice(0, 15),
      ];
      expect(ids).toEqual(all.filter((one) => needed.includes(one)).map(({ id }) => id));
    });
    fc.assert(property, { seed: 1, numRuns: 30 });
  });
});

describe('an offline pack', () => {
  const box = (west, east) => [
    [
      encodePath(
        [
          [west, 27.2],
          [east, 27.2],
          [east, 27.3],
          [west, 27.3],
        ],
        PACK_STEPS_PER_DEGREE,
      ),
    ],
  ];
  const PACK = {
    bounds: [-82.6, 27.2, -82.4, 27.3],
    zones: [
      { name: 'A', polygons: box(-82.6, -82.54) },
      { name: 'B', polygons: box(-82.6, -82.5) },
    ],
    mappedCounties: ['Sarasota'],
    roads: [
      {
        id: 'r',
        name: 'US 41',
        county: 'Sarasota',
        paths: [
          encodePath(
            [
              [-82.53, 27.2],
              [-82.53, 27.3],
            ],
            PACK_STEPS_PER_DEGREE,
          ),
        ],
      },
    ],
    roadsUpdatedAt: AT,
    shelters: [shelter('Booker', [-82.5, 27.3])],
    freshness: FRESH,
  };
  const at = (lon, known, county = 'Sarasota') => reportFromPack(PACK, { lat: 27.268, lon, county }, known);

  test('answers for a point that the server never saw', () => {
    expect([-82.55, -82.5395, -82.52, -82.45].map((lon) => at(lon).zone)).toEqual([
      { result: 'in', zoneLetter: 'A' },
      { result: 'in', zoneLetter: 'B', edgeOf: 'A' },
      { result: 'in', zoneLetter: 'B' },
      { result: 'outside', zoneLetter: null },
    ]);
    expect(at(-82.45, undefined, 'DeSoto').zone.result).toBe('unknown');
    expect(at(-82.55).routes).toMatchObject([{ name: 'US 41', distanceKm: 1.98 }]);
  });

  test("takes a neighbour's dangers and not its reassurances", () => {
    const open = { ...PACK.shelters[0], status: 'open', statusBy: 'fema', distanceKm: 9 };
    const danger = report({ surge: SURGE, orders: [order()], shelters: [open] });
    expect(at(-82.55, danger)).toMatchObject({
      surge: { ...SURGE, decidedBy: 'nearby' },
      orders: [order()],
      shelters: [{ status: 'open', distanceKm: 6.09 }],
    });
    expect(at(-82.45, danger).surge).toEqual({ result: 'unknown' });
    expect(at(-82.55, report({ surge: { result: 'outside' } })).surge).toEqual({ result: 'unknown' });
  });

  test('decides the exact zone, unless the point is on an edge or the server knows a zone that it lacks', () => {
    const told = (zoneLetter, lon) =>
      withZoneFromPack(report({ zone: { result: 'in', zoneLetter } }), PACK, { lat: 27.268, lon }).zone
        .zoneLetter;
    expect([told('B', -82.5402), told('A', -82.5398), told('B', -82.4998)]).toEqual(['A', 'B', null]);
    expect([told('A', -82.53997), told('B', -82.53997), told('A', -82.5201)]).toEqual(['A', 'A', 'A']);
  });

  test('keeps positions to the metre', () => {
    expect(
      decodePath(
        encodePath(
          [
            [-82.545264, 27.267851],
            [-82.5, 27],
          ],
          1e5,
        ),
        1e5,
      ),
    ).toEqual([
      [-82.54526, 27.26785],
      [-82.5, 27],
    ]);
  });
});
