import type { Position } from './geometry.ts';
import { RADIANS_PER_DEGREE, type LatLon } from './point.ts';

/** A Web Mercator tile, counted from the north-west. */
export interface Tile {
  z: number;
  x: number;
  y: number;
}

export function tileAt({ lat, lon }: LatLon, z: number): Tile {
  const down = 0.5 - Math.asinh(Math.tan(lat * RADIANS_PER_DEGREE)) / (2 * Math.PI);
  return { z, x: Math.floor(((lon + 180) / 360) * 2 ** z), y: Math.floor(down * 2 ** z) };
}

/** The position that is these shares of the way across and down a tile. */
export function positionIn({ z, x, y }: Tile, across: number, down: number): Position {
  const lat = Math.atan(Math.sinh(Math.PI * (1 - (2 * (y + down)) / 2 ** z))) / RADIANS_PER_DEGREE;
  return [((x + across) / 2 ** z) * 360 - 180, lat];
}
