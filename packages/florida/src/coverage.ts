import { decodePath } from '@storm/core/evac/path-codec';
import { containsIndexed } from '@storm/core/geo/banded-area';
import type { Area } from '@storm/core/geo/geometry';
import { distanceKm, KM_PER_DEGREE, type LatLon } from '@storm/core/geo/point';
import table from './generated/coverage.ts';
import { COVERAGE_STEPS_PER_DEGREE } from './tables.ts';

const TERRITORY: Area = {
  type: 'MultiPolygon',
  coordinates: table.territory.map((ring) => [decodePath(ring, COVERAGE_STEPS_PER_DEGREE)]),
};

/**
 * Whether the weather service warns for a point: in the states and territories, and up to 60 nautical miles off
 * them, short of another country's waters. Land borders are good to about a kilometre.
 */
export function isCovered(point: LatLon): boolean {
  return (
    containsIndexed(TERRITORY, point) ||
    table.waters.some(
      ([lat, lon, reachKm]) =>
        Math.abs(lat - point.lat) * KM_PER_DEGREE < reachKm && distanceKm(point, { lat, lon }) < reachKm,
    )
  );
}
