import fc from 'fast-check';
import { expect, test } from 'vitest';
import { arcKm, distanceKm, toUnitVector } from './point.ts';

const point = fc.record({
  lat: fc.double({ min: -90, max: 90, noNaN: true }),
  lon: fc.double({ min: -180, max: 180, noNaN: true }),
});

test('the arc between two unit vectors is the distance between their points, to the metre', () => {
  fc.assert(
    fc.property(point, point, (from, to) => {
      expect(Math.abs(arcKm(toUnitVector(from), toUnitVector(to)) - distanceKm(from, to))).toBeLessThan(
        0.001,
      );
    }),
    { seed: 1 },
  );
});
