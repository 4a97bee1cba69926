// The place tables. Load this with `import()`: the app's first screen does not need them.
import type { LatLon } from '@storm/core/geo/point';
import { countyAt, timeZoneAt } from '@storm/florida/county-outlines';
import { nearestTown } from '@storm/florida/towns';

export { searchPlaces } from '@storm/florida/search';
export { TOWNS } from '@storm/florida/towns';

const NEAR_KM = 40;

export interface Whereabouts {
  county: string | null;
  timeZone: string;
  /** The town to name the spot after, if one is near. */
  town: string | undefined;
}

export function whereIs(point: LatLon): Whereabouts {
  const county = countyAt(point)?.name ?? null;
  const { town, distanceKm } = nearestTown(point);
  return {
    county,
    timeZone: timeZoneAt(point),
    town: county && distanceKm < NEAR_KM ? town.name : undefined,
  };
}
