import fc from 'fast-check';
import { expect, test } from 'vitest';
import { toLatLon } from '../geo/geometry.ts';
import { distanceKm } from '../geo/point.ts';
import { roundKm } from './features.ts';
import { sheltersFor } from './near-shelters.ts';

const degrees = (min, max) => fc.integer({ min: min * 1e4, max: max * 1e4 }).map((steps) => steps / 1e4);
const flag = fc.constantFrom(true, undefined, undefined);
const site = fc.record({
  geometry: fc.record({
    type: fc.constant('Point'),
    coordinates: fc.tuple(degrees(-87, -80), degrees(24, 31)),
  }),
  status: fc.constantFrom('open', 'closed', 'unknown', 'unknown'),
  takesPets: flag,
  specialNeeds: flag,
  isFull: flag,
});
const sites = fc.uniqueArray(site, {
  selector: ({ geometry }) => String(geometry.coordinates),
  maxLength: 120,
  size: 'max',
});

test('the shelters shown are those that measuring and sorting every one would give', () => {
  fc.assert(
    fc.property(sites, degrees(24, 31), degrees(-87, -80), (drawn, lat, lon) => {
      const shelters = drawn.map((each, index) => ({ ...each, id: String(index), kind: 'shelter' }));
      const kmTo = ({ geometry }) => distanceKm({ lat, lon }, toLatLon(geometry.coordinates));
      const sorted = shelters.toSorted((a, b) => kmTo(a) - kmTo(b));
      const near = [
        ...sorted.slice(0, 15),
        ...sorted.filter(({ takesPets }) => takesPets).slice(0, 5),
        ...sorted.filter(({ specialNeeds }) => specialNeeds).slice(0, 5),
      ];
      expect(sheltersFor({ lat, lon }, shelters)).toEqual(
        sorted
          .filter((shelter) => shelter.status === 'open' || near.includes(shelter))
          .map((shelter) => ({ ...shelter, distanceKm: roundKm(kmTo(shelter)) })),
      );
    }),
    { seed: 1 },
  );
});
