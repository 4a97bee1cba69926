import { expect, test } from 'vitest';
import { isCovered } from './coverage.ts';
import { TOWNS } from './towns.ts';

test.each([
  ['Atlanta', 33.749, -84.388],
  ['Seattle', 47.606, -122.332],
  ['Detroit', 42.36, -83.07],
  ['Anchorage', 61.218, -149.9],
  ['Honolulu', 21.307, -157.858],
  ['San Juan', 18.466, -66.106],
  ['St. Croix', 17.73, -64.75],
  ['Guam', 13.47, 144.75],
  ['Pago Pago', -14.276, -170.702],
  ['the Dry Tortugas', 24.628, -82.873],
  ['a boat 50 miles off Tampa Bay', 27.6, -83.55],
  ['a boat in the Gulf Stream', 25.8, -79.75],
])('%s is covered', (_, lat, lon) => {
  expect(isCovered({ lat, lon })).toBe(true);
});

test.each([
  ['the Great Bahama Bank', 25.279, -79.095],
  ['Bimini', 25.727, -79.297],
  ['West End, Grand Bahama', 26.687, -78.975],
  ['Nassau', 25.06, -77.345],
  ['Cay Sal', 23.695, -80.39],
  ['Havana', 23.113, -82.366],
  ['Cancún', 21.161, -86.851],
  ['Tijuana', 32.5, -117.0],
  ['Matamoros', 25.85, -97.5],
  ['Toronto', 43.653, -79.383],
  ['Windsor', 42.29, -83.0],
  ['Victoria', 48.428, -123.365],
  ['Tortola', 18.428, -64.618],
  ['Navassa Island', 18.4, -75.01],
  ['the middle of the Gulf', 25.5, -88],
  ['London', 51.507, -0.128],
])('%s is not', (_, lat, lon) => {
  expect(isCovered({ lat, lon })).toBe(false);
});

test('every town in Florida is covered', () => {
  expect(TOWNS.filter((town) => !isCovered(town))).toEqual([]);
});
