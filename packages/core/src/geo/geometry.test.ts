import { booleanPointInPolygon } from '@turf/boolean-point-in-polygon';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { boundsAround, contains, distanceToKm, intersects, toPosition } from './geometry.ts';
import { bearingDegrees, compassPoint, distanceKm, travel } from './point.ts';

const tampa = { lat: 27.95, lon: -82.46 };
const seeded = { seed: 1, numRuns: 300 };
const between = (min, max) => fc.integer({ min: min * 1e4, max: max * 1e4 }).map((value) => value / 1e4);
const inFlorida = fc.record({ lat: between(24, 31), lon: between(-88, -80) });

test('Tampa to Orlando is 124 km to the north-east', () => {
  const orlando = { lat: 28.54, lon: -81.38 };
  expect(distanceKm(tampa, orlando)).toBeCloseTo(124.5, 0);
  expect(compassPoint(bearingDegrees(tampa, orlando))).toBe('NE');
});

test('travelling covers the distance asked for and stays inside the box around the start', () => {
  fc.assert(
    fc.property(inFlorida, between(0, 360), between(1, 500), (start, bearing, km) => {
      const end = travel(start, bearing, km);
      const [west, south, east, north] = boundsAround(start, km + 1e-6);
      expect(distanceKm(start, end)).toBeCloseTo(km, 6);
      expect(end.lon >= west && end.lon <= east && end.lat >= south && end.lat <= north).toBe(true);
    }),
    seeded,
  );
});

test('containment agrees with turf, also for rings that cross themselves', () => {
  fc.assert(
    fc.property(fc.array(inFlorida, { minLength: 3, maxLength: 9 }), inFlorida, (corners, point) => {
      const area = { type: 'Polygon', coordinates: [[...corners, corners[0]].map(toPosition)] };
      fc.pre(distanceToKm({ ...area, type: 'MultiLineString' }, point) > 1e-6);
      expect(contains(area, point)).toBe(booleanPointInPolygon(toPosition(point), area));
    }),
    seeded,
  );
});

test('distance is measured to a line, not to its corners', () => {
  const road = { type: 'LineString', coordinates: [toPosition({ lat: 28.05, lon: -83 }), [-82, 28.05]] };
  expect(distanceToKm(road, tampa)).toBeCloseTo(11.12, 2);
});

test('areas intersect when they cross, touch or one holds the other, but not through a hole', () => {
  const ring = (west, south, east, north) => [
    [west, south],
    [east, south],
    [east, north],
    [west, north],
  ];
  const area = (...rings) => ({ type: 'Polygon', coordinates: rings });
  const frame = area(ring(0, 0, 10, 10), ring(3, 3, 7, 7));
  const cases = [
    [ring(-5, 1, 15, 2), true],
    [ring(1, 1, 2, 2), true],
    [ring(-5, -5, 15, 15), true],
    [ring(10, 2, 12, 4), true],
    [ring(4, 4, 6, 6), false],
    [ring(11, 0, 12, 10), false],
  ];
  for (const [other, expected] of cases) {
    expect([intersects(frame, area(other)), intersects(area(other), frame)]).toEqual([expected, expected]);
  }
});
