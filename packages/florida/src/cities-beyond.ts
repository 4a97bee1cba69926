import type { LatLon } from '@storm/core/geo/point';

const ROWS: [name: string, lat: number, lon: number][] = [
  ['Valdosta, GA', 30.83, -83.28],
  ['Thomasville, GA', 30.84, -83.98],
  ['Tifton, GA', 31.45, -83.51],
  ['Albany, GA', 31.58, -84.16],
  ['Brunswick, GA', 31.15, -81.49],
  ['Savannah, GA', 32.08, -81.09],
  ['Macon, GA', 32.84, -83.63],
  ['Columbus, GA', 32.46, -84.99],
  ['Augusta, GA', 33.47, -81.97],
  ['Atlanta, GA', 33.75, -84.39],
  ['Dothan, AL', 31.22, -85.39],
  ['Mobile, AL', 30.69, -88.04],
  ['Montgomery, AL', 32.37, -86.3],
  ['Birmingham, AL', 33.52, -86.81],
  ['Huntsville, AL', 34.73, -86.59],
  ['Hattiesburg, MS', 31.33, -89.29],
  ['Jackson, MS', 32.3, -90.18],
  ['New Orleans, LA', 29.95, -90.07],
  ['Charleston, SC', 32.78, -79.93],
  ['Columbia, SC', 34, -81.03],
  ['Greenville, SC', 34.85, -82.4],
  ['Charlotte, NC', 35.23, -80.84],
  ['Asheville, NC', 35.6, -82.55],
  ['Chattanooga, TN', 35.05, -85.31],
  ['Knoxville, TN', 35.96, -83.92],
  ['Nashville, TN', 36.16, -86.78],
];

export interface City extends LatLon {
  name: string;
}

/** The larger cities on the highways out of Florida. */
export const CITIES_BEYOND: readonly City[] = ROWS.map(([name, lat, lon]) => ({ name, lat, lon }));

const letters = (text: string): string => text.toLowerCase().replace(/[^a-z]/g, '');

/** "atl", "Atlanta GA" and "Atlanta, Georgia" all find Atlanta. */
export function searchCitiesBeyond(typed: string): City[] {
  const wanted = letters(typed);
  return CITIES_BEYOND.filter(
    ({ name }) =>
      wanted && (letters(name).startsWith(wanted) || wanted.startsWith(letters(name.slice(0, -1)))),
  );
}
