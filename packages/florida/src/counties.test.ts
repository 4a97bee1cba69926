import { roundPoint } from '@storm/core/geo/point';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { COUNTIES, countyNamed } from './counties.ts';
import { countiesAt, countyAt, timeZoneAt } from './county-outlines.ts';
import { nearestTown, TOWNS } from './towns.ts';

test('there are 67 counties, and each has a town', () => {
  expect(COUNTIES).toHaveLength(67);
  expect(new Set(TOWNS.map(({ county }) => county)).size).toBe(67);
});

test.each([
  ['SAINT JOHNS', '12109'],
  ['De Soto', '12027'],
  ['Miami Dade County', '12086'],
  ['DADE', '12086'],
  ['Fulton', undefined],
])('"%s" is county %s', (name, fips) => {
  expect(countyNamed(name)?.fips).toBe(fips);
});

test.each([
  ['downtown Tampa', 27.95, -82.46, 'Hillsborough'],
  ['Fort Myers Beach', 26.452, -81.948, 'Lee'],
  ['the Skyway bridge', 27.62, -82.655, 'Pinellas'],
  ['the Seven Mile Bridge', 24.7, -81.19, 'Monroe'],
  ['Perdido Key', 30.295, -87.44, 'Escambia'],
  ['St. Marys, Georgia', 30.75, -81.56, undefined],
  ['Lake Park, Georgia', 30.68, -83.18, undefined],
  ['Atmore, Alabama', 31.02, -87.49, undefined],
  ['Lillian, Alabama', 30.413, -87.44, undefined],
  ['Orange Beach, Alabama', 30.29, -87.57, undefined],
  ['the open Gulf', 27, -84, undefined],
])('the county at %s', (_, lat, lon, name) => {
  expect(countyAt({ lat, lon })?.name).toBe(name);
});

// Corners of the counties' own evacuation zones, or a few steps inside them.
test.each([
  [30.7665, -87.3, 'Escambia'],
  [29.3905, -81.4535, 'Flagler'],
  [29.6595, -81.2468, 'St. Johns'],
])('%s,%s, near a county line, may be in %s', (lat, lon, name) => {
  expect(countiesAt({ lat, lon }).map((county) => county.name)).toContain(name);
});

test('a point has a second county only where the line is too close to call', () => {
  // Hillsborough's straight northern line, with Pasco, runs along 28.171.
  const names = (lat) => countiesAt({ lat, lon: -82.3001 }).map(({ name }) => name);
  expect([28.1661, 28.1708, 28.1718, 28.1761].map(names)).toEqual([
    ['Hillsborough'],
    ['Hillsborough', 'Pasco'],
    ['Pasco', 'Hillsborough'],
    ['Pasco'],
  ]);
  expect(countiesAt({ lat: 27, lon: -84 })).toEqual([]);
});

test('a rounded point has every county that a point of its cell has first', () => {
  const steps = (min, max) =>
    fc.integer({ min: Math.round(min * 1e5), max: Math.round(max * 1e5) }).map((step) => step / 1e5);
  const property = fc.property(steps(28.168, 28.175), steps(-82.7, -82), (lat, lon) => {
    expect(countiesAt(roundPoint({ lat, lon }))).toContain(countyAt({ lat, lon }));
  });
  fc.assert(property, { seed: 1, numRuns: 500 });
});

test('the time line runs through Gulf County, and agrees with every town', () => {
  const inGulf = (town) => timeZoneAt(TOWNS.find(({ name }) => name === town));
  expect([inGulf('Wewahitchka'), inGulf('Port St. Joe')]).toEqual(['America/Chicago', 'America/New_York']);
  expect(TOWNS.filter((town) => timeZoneAt(town) !== town.timeZone)).toEqual([]);
});

test('the nearest town can be limited to large ones', () => {
  const beach = { lat: 27.27, lon: -82.55 };
  expect(nearestTown(beach).town.name).toBe('Siesta Key');
  expect(nearestTown(beach, { leastPopulation: 50_000 }).town.name).toBe('Sarasota');
});
