import { distanceKm, KM_PER_DEGREE, type LatLon } from '@storm/core/geo/point';
import type { Place } from '@storm/core/places/place';
import { countyByFips } from './counties.ts';
import table from './generated/towns.ts';
import { TIME_ZONES, type PlaceRow } from './tables.ts';

export interface Town extends Place {
  /** Zero where it is not known, which is only for small places. */
  population: number;
}

export function placeOf([name, lat, lon, fips, timeZone]: PlaceRow<unknown>): Place {
  return { name, county: countyByFips(fips)!.name, lat, lon, timeZone: TIME_ZONES[timeZone] };
}

/** Every city, town, village and Census-designated place, largest first. */
export const TOWNS: readonly Town[] = table.map((row) =>
  // Spread would give each town a hidden class of its own, and make `nearestTown` many times slower.
  Object.assign(placeOf(row), { population: row[5] }),
);

export function nearestTown(point: LatLon, { leastPopulation = 0 } = {}): { town: Town; distanceKm: number } {
  let nearest = { town: TOWNS[0]!, distanceKm: Infinity };
  for (const town of TOWNS) {
    if (town.population < leastPopulation) break;
    if (Math.abs(town.lat - point.lat) * KM_PER_DEGREE > nearest.distanceKm) continue;
    const km = distanceKm(point, town);
    if (km < nearest.distanceKm) nearest = { town, distanceKm: km };
  }
  return nearest;
}
