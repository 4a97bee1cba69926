import { decodePath, encodePath } from '@storm/core/evac/path-codec';
import { contains, nearestOn } from '@storm/core/geo/geometry';
import { roundPoint } from '@storm/core/geo/point';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { unpack } from './shapes.ts';
import { packZones, ZoneIndex } from './zone-index.ts';

const degrees = (from, offset) =>
  fc.integer({ min: 0, max: 2000 }).map((step) => from + (step + offset) / 1e5);
const position = fc.tuple(degrees(-82, 0), degrees(27, 0));
const ring = fc
  .array(position, { minLength: 3, maxLength: 60, size: 'max' })
  .map((path) => encodePath([...path, path[0]], 1e6));
const polygons = fc.array(fc.array(ring, { minLength: 1, maxLength: 2 }), { minLength: 1, maxLength: 3 });
// Off the grid of the outlines, where inside or outside would be a matter of rounding.
const points = fc.array(fc.record({ lon: degrees(-82, 0.3137), lat: degrees(27, 0.7193) }), {
  minLength: 30,
  maxLength: 30,
});

const areaOf = (rings) => ({ type: 'Polygon', coordinates: rings.map((path) => decodePath(path, 1e6)) });
const indexOf = (shapes) =>
  new ZoneIndex(
    packZones(() =>
      shapes.map((rings, index) => ({ name: 'ABC'[index], county: null, parts: [rings] })).reverse(),
    ),
  );

test('the index agrees with a plain scan on tangled outlines', () => {
  const property = fc.property(polygons, points, (shapes, probes) => {
    const [index, areas] = [indexOf(shapes), shapes.map(areaOf)];
    for (const point of probes) {
      expect(index.zoneAt(point)?.name).toBe('ABC'[areas.findIndex((area) => contains(area, point))]);
      expect(index.zoneCloseTo(point, 0.05)?.name).toBe(
        'ABC'[areas.findIndex((area) => nearestOn(area, point).distanceKm <= 0.05)],
      );
    }
  });
  fc.assert(property, { seed: 1, numRuns: 60 });
});

test('cutting a shape short outside a box changes nothing inside it', () => {
  const within = [-81.995, 27.005, -81.985, 27.015];
  const property = fc.property(ring, points, (path, probes) => {
    const cut = { type: 'Polygon', coordinates: unpack(indexOf([[path]]).shapes, 0, { within }) };
    const inside = probes.filter(
      ({ lat, lon }) => lon > within[0] && lon < within[2] && lat > within[1] && lat < within[3],
    );
    expect(inside.map((point) => contains(cut, point))).toEqual(
      inside.map((point) => contains(areaOf([path]), point)),
    );
  });
  fc.assert(property, { seed: 1, numRuns: 60 });
});

test('a rounded point has the zone of every point in its cell, and an exact one only its own', () => {
  const property = fc.property(polygons, points, (shapes, probes) => {
    const index = indexOf(shapes);
    for (const point of probes) {
      const own = [index.zoneAt(point)].filter(Boolean);
      expect(index.zonesAt(point)).toEqual(own);
      expect(index.zonesAt(roundPoint(point))).toEqual(expect.arrayContaining(own));
    }
  });
  fc.assert(property, { seed: 1, numRuns: 60 });
});

const box = (west, south, east, north) => [
  [west, south],
  [east, south],
  [east, north],
  [west, north],
  [west, south],
];
const strip = (west, east) => [encodePath(box(west, 27, east, 27.1), 1e6)];
const names = (zones) => zones.map(({ name }) => name).join('');

test('a cell has a zone a metre wide, and no zone that an earlier one hides', () => {
  const index = indexOf([strip(-82.0101, -82.01009), strip(-82.0202, -82.0052), strip(-82.0202, -82.0022)]);
  const at = (lon) => names(index.zonesAt({ lat: 27.05, lon }));
  expect([-82.021, -82.02, -82.01, -82.005, -82.002, -82.001].map(at)).toEqual([
    '',
    'B',
    'AB',
    'BC',
    'C',
    '',
  ]);
});

test('an area has the zones that reach into it, lie within it or hold it', () => {
  const index = indexOf([strip(-82.03, -82.02), strip(-82.02, -82.01), strip(-82.01, -82)]);
  const over = (...bounds) => names(index.zonesOver({ type: 'Polygon', coordinates: [box(...bounds)] }));
  expect(over(-82.015, 27.04, -81.9, 27.05)).toBe('BC');
  expect(over(-82.1, 26.9, -81.9, 27.2)).toBe('ABC');
  expect(over(-82.026, 27.04, -82.024, 27.05)).toBe('A');
  expect(over(-81.99, 27.04, -81.9, 27.05)).toBe('');
});
