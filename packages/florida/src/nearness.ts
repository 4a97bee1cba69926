import { boundsAround, boundsOf, edgesIn, toLatLon, type Area } from '@storm/core/geo/geometry';
import type { LatLon } from '@storm/core/geo/point';

const SQUARES_PER_DEGREE = 100;

const squareOf = (degrees: number): number => Math.floor(degrees * SQUARES_PER_DEGREE);
const keyOf = (column: number, row: number): number => column * 180 * SQUARES_PER_DEGREE + row;

/** A test in constant time that passes every point within `km` of an outline, and few that are much further. */
export function nearnessTo(area: Area, km: number): (point: LatLon) => boolean {
  const squares = new Set<number>();
  for (const edge of edgesIn(area, boundsOf(area))) {
    const [west, south, east, north] = boundsOf({ type: 'LineString', coordinates: edge });
    const [left, bottom] = boundsAround(toLatLon([west, south]), km);
    const [, , right, top] = boundsAround(toLatLon([east, north]), km);
    for (let column = squareOf(left); column <= squareOf(right); column++) {
      for (let row = squareOf(bottom); row <= squareOf(top); row++) squares.add(keyOf(column, row));
    }
  }
  return ({ lat, lon }) => squares.has(keyOf(squareOf(lon), squareOf(lat)));
}
