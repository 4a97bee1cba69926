import { containsIndexed } from '@storm/core/geo/banded-area';
import { distanceKm, travel, type LatLon } from '@storm/core/geo/point';
import { COUNTIES } from '@storm/florida/counties';
import { outlineOf } from '@storm/florida/county-outlines';
import { nearestTown } from '@storm/florida/towns';

/** The first is the side of a cell. Further from land than the last, a boat needs the marine forecast. */
const RINGS_KM = [2.5, 5, 10, 15];

/** A point to two decimals, as `lat,lon`. About a kilometre wide, it is finer than a cell and nobody's address. */
export type Spot = string;

export const spotOf = ({ lat, lon }: LatLon): Spot =>
  `${Math.round(lat * 100) / 100},${Math.round(lon * 100) / 100}`;

/** The same for all points of a spot, and several times quicker to make than its name. */
export const spotNumberOf = ({ lat, lon }: LatLon): number =>
  Math.round(lat * 100) * 40_000 + Math.round(lon * 100);

export function middleOf(spot: Spot): LatLon {
  const [lat, lon] = spot.split(',').map(Number);
  return { lat: lat!, lon: lon! };
}

const isLand = (point: LatLon): boolean =>
  COUNTIES.some((county) => containsIndexed(outlineOf(county), point));

/** Where to look for land from a spot whose cell is water, nearest first. */
export function spotsAshore(spot: Spot): Spot[] {
  const point = middleOf(spot);
  const ring = (km: number, bearings: number[]): LatLon[] =>
    bearings.map((bearing) => travel(point, bearing, km));
  const land = RINGS_KM.flatMap((km) =>
    ring(km, [0, 90, 180, 270, 45, 135, 225, 315]).filter(isLand).slice(0, 2),
  );
  // The outlines lack the smallest keys, and every other state.
  const tries = [
    ...(land.length ? land.slice(0, 4) : ring(RINGS_KM[0]!, [0, 90, 180, 270])),
    nearestTown(point).town,
  ];
  const near = tries.map((other) => ({ other: spotOf(other), km: Math.round(distanceKm(point, other)) }));
  near.sort((a, b) => a.km - b.km);
  return [
    ...new Set(near.flatMap(({ other, km }) => (other !== spot && km <= RINGS_KM.at(-1)! ? other : []))),
  ];
}
