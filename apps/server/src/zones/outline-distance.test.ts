import { containsIndexed } from '@storm/core/geo/banded-area';
import { contains, nearestOn } from '@storm/core/geo/geometry';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { outlineDistanceKm } from './outline-distance.ts';

const between = (min, max) => fc.integer({ min: min * 100, max: max * 100 }).map((value) => value / 100);
const position = fc.tuple(between(-83, -82), between(27, 28));
const ring = fc.array(position, { minLength: 3, maxLength: 60, size: 'max' });
const polygons = fc.array(fc.array(ring, { minLength: 1, maxLength: 2 }), { maxLength: 3 });
const points = fc.array(fc.record({ lat: between(26.75, 28.25), lon: between(-83.25, -81.75) }), {
  minLength: 20,
});

test('the indexes agree with a plain scan on tangled, unclosed, overlapping and empty outlines', () => {
  fc.assert(
    fc.property(polygons, points, (coordinates, some) => {
      const area = { type: 'MultiPolygon', coordinates };
      const closed = coordinates.flat().map((path) => [...path, path[0]]);
      const scanned = some.map((point) => {
        const { distanceKm } = nearestOn({ type: 'MultiLineString', coordinates: closed }, point);
        return [contains(area, point), distanceKm <= 10 ? expect.closeTo(distanceKm, 6) : Infinity];
      });
      expect(some.map((point) => [containsIndexed(area, point), outlineDistanceKm(area, point, 10)])).toEqual(
        scanned,
      );
    }),
    { seed: 1, numRuns: 100 },
  );
});
