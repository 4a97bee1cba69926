// The drill's forecast grid, which has one made-up office for everywhere.
import type { LatLon } from '@storm/core/geo/point';

const CELLS_PER_DEGREE = 40;

export const DRILL_GRID = '/gridpoints/DRL';

/** Takes `lat,lon` and gives `x,y`. */
export function drillCellAt(latLon: string): string {
  const [lat = 0, lon = 0] = latLon.split(',').map(Number);
  return [lon + 180, lat + 90].map((degrees) => Math.round(degrees * CELLS_PER_DEGREE)).join();
}

export function middleOfDrillCell(cell: string): LatLon {
  const [x = 0, y = 0] = cell.split(',').map(Number);
  return { lat: y / CELLS_PER_DEGREE - 90, lon: x / CELLS_PER_DEGREE - 180 };
}
