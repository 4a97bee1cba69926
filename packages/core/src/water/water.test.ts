import fc from 'fast-check';
import { expect, test } from 'vitest';
import { HOUR, MINUTE, toInstant } from '../time.ts';
import { FloodCategory, rankOf } from './flood.ts';
import { rainToCome } from './rain.ts';
import { riverAt, riversNear, worseOf } from './river.ts';
import { feetAt, levelsOf, seriesOf } from './series.ts';
import { stormTides } from './storm-tide.ts';
import { tideCategory } from './tide.ts';

const NOW = Date.parse('2024-10-09T20:50:00Z');
const inHours = (hours) => toInstant(NOW + hours * HOUR);
const river = (id, observedCategory, more) => ({
  id,
  kind: 'river',
  lat: 28,
  lon: -82,
  time: inHours(-1),
  observedCategory,
  crest: null,
  ...more,
});

test('a series gives back the levels that went in, whatever their order and gaps', () => {
  const steps = fc.uniqueArray(fc.tuple(fc.nat(240), fc.integer({ min: -5, max: 9 })), {
    selector: ([step]) => step,
  });
  fc.assert(
    fc.property(steps, (pairs) => {
      const levels = pairs.map(([step, feet]) => ({ at: NOW + step * 6 * MINUTE, feet }));
      const series = seriesOf(levels, { from: NOW, until: Infinity, stepMinutes: 6 });
      expect(levelsOf(series)).toEqual(levels.toSorted((a, b) => a.at - b.at));
    }),
    { seed: 16 },
  );
});

test('a level is read between steps, but not across a gap or beyond the ends', () => {
  const series = { start: inHours(0), stepMinutes: 60, feet: [1, 2, null, 4] };
  expect([-0.5, 0.25, 1, 1.5, 3, 3.5].map((hours) => feetAt(series, NOW + hours * HOUR))).toEqual([
    null,
    1.25,
    2,
    null,
    4,
    null,
  ]);
});

test('an old tide reading still shows a flood, and never shows that there is none', () => {
  const floodLevels = { minor: 2, moderate: null, major: 5 };
  const categories = (hoursAgo) =>
    [-1, 2, 4.9, 5].map((feet) =>
      tideCategory({ time: inHours(-hoursAgo), feetAboveHighTide: feet, floodLevels }, NOW),
    );
  expect(categories(0.5)).toEqual(['no_flooding', 'minor', 'minor', 'major']);
  expect(categories(2)).toEqual(['unknown', 'minor', 'minor', 'major']);
  const noLevels = { minor: null, moderate: null, major: null };
  expect(tideCategory({ time: inHours(0), feetAboveHighTide: 9, floodLevels: noLevels }, NOW)).toBe(
    'unknown',
  );
});

test("a forecast never lowers a river's category, and a calm one never stands in for a reading", () => {
  for (const observed of FloodCategory.options)
    for (const forecast of FloodCategory.options)
      expect(rankOf(worseOf(observed, forecast))).toBeGreaterThanOrEqual(rankOf(observed));
  expect([worseOf('unknown', 'no_flooding'), worseOf('unknown', 'minor'), worseOf('minor', 'major')]).toEqual(
    ['unknown', 'minor', 'major'],
  );
});

test('a saved river ages: its crest passes, and its calm turns unknown', () => {
  const saved = river('A', 'no_flooding', { crest: { time: inHours(3), stageFeet: 12, category: 'minor' } });
  expect(riverAt(saved, NOW).category).toBe('minor');
  expect(riverAt(saved, NOW + 10 * HOUR)).toMatchObject({ category: 'unknown', crest: null });
});

test('nearer calm gauges do not crowd out a flood', () => {
  const calm = ['A', 'B', 'C', 'D'].map((id, rank) => river(id, 'no_flooding', { lat: 28 + rank / 100 }));
  const others = [
    river('tide', 'unknown', { kind: 'tidal' }),
    river('flood', 'major', { lat: 28.3 }),
    river('far', 'major', { lat: 28.4 }),
  ];
  expect(riversNear([...others, ...calm], { lat: 28, lon: -82 }, NOW).map(({ id }) => id)).toEqual([
    'flood',
    'A',
    'B',
    'C',
  ]);
});

test('worse floods farther off do not crowd out the one next door', () => {
  const far = Array.from({ length: 9 }, (_, at) => river(`far ${at}`, 'major', { lat: 28.2 + at / 100 }));
  const ids = riversNear([...far, river('near', 'minor')], { lat: 28, lon: -82 }, NOW).map(({ id }) => id);
  expect([ids.length, ids[0], ids.at(-1)]).toEqual([8, 'far 0', 'near']);
});

test('a high tide is told when a threatening storm comes closest within 3 hours of it', () => {
  const highTides = [10, 22].map((hours) => ({ time: inHours(hours), feet: 0 }));
  const told = (hours, phase = 'prepare', when = 'ahead') =>
    stormTides(
      highTides,
      [{ name: 'Milton', impact: { phase, closestApproach: { time: inHours(hours), when } } }],
      NOW,
    ).map(({ highTide }) => highTide.time);
  expect([told(8), told(24.5), told(16)]).toEqual([[inHours(10)], [inHours(22)], []]);
  expect([told(10, 'distant'), told(10, 'prepare', 'beyond_forecast')]).toEqual([[], []]);
});

test('rain to come starts with the present hour and stops where the amounts do', () => {
  const hours = [9, 0.5, 0.25, null, 4].map((rainInches, index) => ({
    time: `2024-10-09T${19 + index}:00:00Z`,
    rainInches,
  }));
  expect(rainToCome(hours, NOW)).toEqual({ inches: 0.75, hours: 2 });
  expect(rainToCome(hours, NOW + 2 * HOUR)).toBeNull();
});
