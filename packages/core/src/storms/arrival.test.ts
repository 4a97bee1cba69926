import { expect, test } from 'vitest';
import { toPosition } from '../geo/geometry.ts';
import { travel } from '../geo/point.ts';
import { arrivalWindow } from './arrival.ts';

const CENTRE = { lat: 26, lon: -85 };
const ring = (km) => Array.from({ length: 73 }, (_, step) => toPosition(travel(CENTRE, 5 * step, km)));
const mapOf = (radii) => ({
  reach: { type: 'Polygon', coordinates: [ring(500)] },
  lines: radii.map((km) => ({ time: `${km} km`, geometry: { type: 'LineString', coordinates: ring(km) } })),
});

test.each([
  [[100, 130, 300], 20, { after: null, before: '100 km' }],
  [[100, 130, 300], 120, { after: '100 km', before: '130 km' }],
  // The two nearest lines are both behind it.
  [[100, 130, 300], 140, { after: '130 km', before: '300 km' }],
  [[100, 130, 300], 400, { after: '300 km', before: null }],
  [[100, 130, 300], 600, null],
  [[100], 90, { after: null, before: '100 km' }],
  [[100], 110, { after: '100 km', before: null }],
  [[], 50, null],
])('a stalled storm has rings at %j km, and a place is %d km out', (radii, km, window) => {
  for (const bearing of [0, 77, 200])
    expect(arrivalWindow(mapOf(radii), travel(CENTRE, bearing, km), CENTRE)).toEqual(window);
});
