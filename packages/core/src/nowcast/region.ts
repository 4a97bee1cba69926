import type { Bounds } from '../geo/geometry.ts';
import type { LatLon } from '../geo/point.ts';

/** Where lightning, storm cells and the next hour are followed: Florida and an hour's weather around it. */
export const REGION: Bounds = [-90.8, 23, -78, 33.24];

/** With `insetDegrees`, far enough inside that its surroundings are followed too. */
export function isInRegion({ lat, lon }: LatLon, insetDegrees = 0): boolean {
  const [west, south, east, north] = REGION;
  return Math.min(lon - west, east - lon, lat - south, north - lat) >= insetDegrees;
}
