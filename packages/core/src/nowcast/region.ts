import type { Bounds } from '../geo/geometry.ts';
import type { LatLon } from '../geo/point.ts';

/** Where lightning, storm cells and the next hour are followed: Florida and an hour's weather around it. */
export const REGION: Bounds = [-90.8, 23, -78, 33.24];

function degreesInside({ lat, lon }: LatLon): number {
  const [west, south, east, north] = REGION;
  return Math.min(lon - west, east - lon, lat - south, north - lat);
}

export const isInRegion = (point: LatLon): boolean => degreesInside(point) >= 0;

/** Whether about 100 miles around a place are followed, so that finding nothing there means something. */
export const isWellInRegion = (point: LatLon): boolean => degreesInside(point) >= 1.5;
