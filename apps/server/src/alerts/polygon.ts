import { boundsOf, overlaps, pathsOf, polygonsOf, type Area, type Position } from '@storm/core/geo/geometry';
import { FLORIDA_BOUNDS } from '@storm/florida/counties';
import { isInFlorida, type ZoneKey } from '../zones/zone.ts';

/** The longest recorded has 97, and one for phones may have 100. */
export const MOST_POINTS = 5000;

/** Of the weather service's reach, from Guam to the Atlantic. Latitude and longitude swapped fall outside it. */
const isWithinReach = ([lon, lat]: Position): boolean =>
  lat > -30 && lat < 85 && Math.abs(lon) <= 180 && (lon < -30 || lon > 120);

/** Its points are not all on one line. A ring that crosses itself can sum to no area, and is still good. */
export function enclosesAnything([first, ...rest]: Position[]): boolean {
  const offsets = rest.map(([lon, lat]) => [lon - first![0], lat - first![1]] as const);
  const [x, y] = offsets.find(([east, north]) => east || north) ?? [0, 0];
  return offsets.some(([east, north]) => Math.abs(x * north - y * east) > 1e-12);
}

/** Whether to match by a message's polygon. If not, its codes stand in, so that nobody is left out. */
export function isUsable(polygon: Area, zones: ZoneKey[]): boolean {
  const points = pathsOf(polygon).flat();
  if (points.length > MOST_POINTS || !points.every(isWithinReach)) return false;
  const isForFlorida = zones.length > 0 && zones.every(isInFlorida);
  if (isForFlorida && !overlaps(boundsOf(polygon), FLORIDA_BOUNDS)) return false;
  return polygonsOf(polygon).some(([outer = []]) => enclosesAnything(outer));
}
