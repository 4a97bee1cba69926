import { contains } from '@storm/core/geo/geometry';
import { roundPoint, travel } from '@storm/core/geo/point';
import { expect, test } from 'vitest';
import { touchesTown, townAt, townsTouchedBy } from './town-areas.ts';
import { TOWNS } from './towns.ts';

const named = (name) => TOWNS.find((town) => town.name === name);
const square = (centre, km) => ({
  type: 'Polygon',
  coordinates: [[45, 135, 225, 315, 45].map((way) => travel(centre, way, km)).map((at) => [at.lon, at.lat])],
});

test('a town is found by its centre, as search gives it or as a phone rounds it, and by no other point', () => {
  const wellington = named('Wellington');
  expect(townAt(wellington).town).toBe(wellington);
  expect(townAt(roundPoint(wellington)).town).toBe(wellington);
  expect(townAt(travel(wellington, 90, 0.2))).toBeUndefined();
  expect(townAt({ lat: 28.54, lon: -81.38 })).toBeUndefined();
});

test("every town's area holds its centre", () => {
  expect(TOWNS.filter((town) => !contains(townAt(town).area, town))).toEqual([]);
});

test.each([
  ['lies beside its centre', 2.5, 1, true],
  ['lies wholly within it', 1, 0.2, true],
  ['holds all of it', 0, 60, true],
  ['is over the next town', 14, 2, false],
])('a warning that %s', (_, awayKm, sizeKm, isTouched) => {
  const wellington = townAt(named('Wellington'));
  const warning = square(travel(wellington.town, 270, awayKm), sizeKm);
  expect(touchesTown(warning, wellington)).toBe(isTouched);
  expect(townsTouchedBy(warning).includes(wellington)).toBe(isTouched);
});

test('a crowded city ends where its neighbours begin, and a small one inside takes nothing from it', () => {
  expect(contains(townAt(named('Miami')).area, named('Hialeah'))).toBe(false);
  expect(contains(townAt(named('Orlando')).area, travel(named('Orlando'), 180, 7))).toBe(true);
});
