// We hold no city limits, so a town's area is estimated: a circle that would hold its people, cut back where it
// meets its neighbours' circles. Long, thin and sprawling towns reach further than this.
import { containsIndexed } from '@storm/core/geo/banded-area';
import {
  boundsAround,
  boundsOf,
  intersects,
  overlaps,
  toPosition,
  type Area,
  type Bounds,
} from '@storm/core/geo/geometry';
import {
  bearingDegrees,
  distanceKm,
  KM_PER_DEGREE,
  RADIANS_PER_DEGREE,
  travel,
  type LatLon,
} from '@storm/core/geo/point';
import { TOWNS, type Town } from './towns.ts';

export interface TownArea {
  town: Town;
  area: Area;
  bounds: Bounds;
}

/** Sparser than most of Florida's suburbs, since a circle too small would miss a warning. */
const PEOPLE_PER_KM2 = 900;
const LEAST_RADIUS_KM = 1.5;
/** However crowded its neighbours, a town keeps this share of its radius. */
const LEAST_SHARE = 0.55;
const CORNERS = 16;

const radiusOf = ({ population }: Town): number =>
  Math.max(LEAST_RADIUS_KM, Math.sqrt(population / PEOPLE_PER_KM2 / Math.PI));

const CIRCLES = TOWNS.map((town) => ({ town, radius: radiusOf(town) }));

/** The straight borders with the towns whose circles cross this one's: how far each is, and which way. */
function bordersOf(town: Town): { km: number; bearing: number }[] {
  const radius = radiusOf(town);
  return CIRCLES.filter(
    (other) =>
      other.town !== town &&
      Math.abs(other.town.lat - town.lat) * KM_PER_DEGREE < radius + other.radius &&
      distanceKm(town, other.town) < radius + other.radius,
  ).map((other) => {
    const apart = distanceKm(town, other.town);
    const toCrossing = apart ? (apart ** 2 + radius ** 2 - other.radius ** 2) / (2 * apart) : radius;
    return { km: Math.max(toCrossing, LEAST_SHARE * radius), bearing: bearingDegrees(town, other.town) };
  });
}

function estimate(town: Town): TownArea {
  const borders = bordersOf(town);
  const corners = Array.from({ length: CORNERS }, (_, corner) => {
    const way = (360 * corner) / CORNERS;
    let reachKm = radiusOf(town);
    for (const { km, bearing } of borders) {
      const toward = Math.cos((way - bearing) * RADIANS_PER_DEGREE);
      if (toward > 0) reachKm = Math.min(reachKm, km / toward);
    }
    return toPosition(travel(town, way, reachKm));
  });
  const area: Area = { type: 'Polygon', coordinates: [[...corners, corners[0]!]] };
  return { town, area, bounds: boundsOf(area) };
}

const cellOf = ({ lat, lon }: LatLon): number => Math.round(lat * 1000) * 1e6 + Math.round(lon * 1000);

// Smallest first, so that of two towns with one centre the larger is kept.
const BY_CELL = new Map(TOWNS.toReversed().map((town) => [cellOf(town), town]));
const estimated = new Map<Town, TownArea>();

/** The town whose centre this is, to three decimals. It is the same object each time. */
export function townAt(point: LatLon): TownArea | undefined {
  const town = BY_CELL.get(cellOf(point));
  if (town && !estimated.has(town)) estimated.set(town, estimate(town));
  return town && estimated.get(town);
}

export function touchesTown(polygon: Area, { town, area }: TownArea): boolean {
  return containsIndexed(polygon, town) || intersects(polygon, area);
}

export function townsTouchedBy(polygon: Area): TownArea[] {
  const bounds = boundsOf(polygon);
  return [...BY_CELL.values()]
    .filter((town) => overlaps(bounds, boundsAround(town, radiusOf(town))))
    .map((town) => townAt(town)!)
    .filter((found) => touchesTown(polygon, found));
}
