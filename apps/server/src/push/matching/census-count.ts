import type { Bounds } from '@storm/core/geo/geometry';
import type { LatLon } from '@storm/core/geo/point';

export const CENSUS_STEPS_PER_DEGREE = 1e6;

/** Every place of every phone in and near Florida, in memory that worker threads share. */
export interface Census {
  /** The phone, latitude and longitude of each place. */
  places: Int32Array;
  /** Of each stretch of `places`: where it ends, and its least and greatest latitude. */
  pages: Int32Array;
  lastPhone: number;
}

export const placesIn = ({ places }: Census): number => places.length / 3;

/** The phones that have a place within `bounds` that passes the test. It takes long enough to belong in a worker. */
export function countPhones(
  { places, pages, lastPhone }: Census,
  bounds: Bounds,
  covers: (point: LatLon) => boolean,
): number {
  const [west, south, east, north] = bounds.map((degrees) => degrees * CENSUS_STEPS_PER_DEGREE) as Bounds;
  const counted = new Uint8Array(lastPhone + 1);
  let [count, lastLat, lastLon, isCovered] = [0, NaN, NaN, false];
  for (let page = 0; page < pages.length; page += 3) {
    if (pages[page + 1]! > north || pages[page + 2]! < south) continue;
    for (let at = pages[page - 3] ?? 0; at < pages[page]!; at += 3) {
      const phone = places[at]!;
      const lat = places[at + 1]!;
      const lon = places[at + 2]!;
      if (lon < west || lon > east || lat < south || lat > north || counted[phone]) continue;
      // Everyone who saved a city has the same point.
      if (lat !== lastLat || lon !== lastLon)
        isCovered = covers({ lat: lat / CENSUS_STEPS_PER_DEGREE, lon: lon / CENSUS_STEPS_PER_DEGREE });
      lastLat = lat;
      lastLon = lon;
      if (!isCovered) continue;
      counted[phone] = 1;
      count++;
    }
  }
  return count;
}
