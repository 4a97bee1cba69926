import { expect, test } from 'vitest';
import { travel } from '../geo/point.ts';
import { MINUTE, toInstant } from '../time.ts';
import { KM_PER_MILE } from '../units.ts';
import { clusterStrikes } from './clusters.ts';
import { lightningNear } from './strike.ts';
import { thinStrikes } from './thin.ts';

const NOW = Date.parse('2024-10-09T20:50:00Z');
const TAMPA = { lat: 27.95, lon: -82.46 };

const strike = (miles, { minutesAgo = 1, polarity = 'unknown', bearing = 90 } = {}) => ({
  ...travel(TAMPA, bearing, miles * KM_PER_MILE),
  time: toInstant(NOW - minutesAgo * MINUTE),
  polarity,
});

test.each([
  ['fresh', [strike(40), strike(9.9)], 'close'],
  ['fresh', [strike(10.1)], 'distant'],
  ['fresh', [strike(101), strike(2, { minutesAgo: 31 })], 'none'],
  ['stale', [strike(9.9)], 'close'],
  ['stale', [strike(40)], 'unknown'],
  ['stale', [], 'unknown'],
  ['unavailable', [], 'unknown'],
])('%s lightning, case %#', (state, strikes, kind) => {
  expect(lightningNear({ strikes, freshness: { state } }, TAMPA, NOW).kind).toBe(kind);
});

test('a place outside the region is never told that there is no lightning', () => {
  const atlanta = { lat: 33.75, lon: -84.39 };
  expect(lightningNear({ strikes: [], freshness: { state: 'fresh' } }, atlanta, NOW).kind).toBe('unknown');
});

test('thinning a busy storm keeps its newest strike, its positive one and a lone old one elsewhere', () => {
  const busy = Array.from({ length: 5000 }, (_, n) => strike((n % 97) / 10, { bearing: n }));
  const kept = [strike(1, { polarity: 'positive', minutesAgo: 20 }), strike(60, { minutesAgo: 29 })];
  const thinned = thinStrikes([...busy, ...kept], 100);
  expect(thinned.length).toBeLessThanOrEqual(100);
  expect(thinned).toEqual(expect.arrayContaining([busy[0], ...kept]));
  expect(thinStrikes(busy, 5000)).toBe(busy);
});

test('clusters lie at their mean, and positive strikes stay apart', () => {
  const [a, b] = [27.25, 27.75].map((lat) => ({ lat, lon: -82.5, polarity: 'negative' }));
  const positive = { ...a, polarity: 'positive' };
  expect(clusterStrikes([a, positive, b], 1)).toEqual([
    { lat: 27.5, lon: -82.5, count: 2, newest: a },
    { lat: 27.25, lon: -82.5, count: 1, newest: positive },
  ]);
});
