import { toLatLon } from '../geo/geometry.ts';
import { distanceKm, type LatLon } from '../geo/point.ts';
import { DAY, HOUR } from '../time.ts';
import { nearestFirst, roundKm, type NearShelter, type Shelter } from './features.ts';

/** How long "open" stands without being repeated. The lists are read every few minutes; staff write once. */
const OPEN_HOLDS_MS = { state: 6 * HOUR, fema: 6 * HOUR, storm_center: 3 * DAY };

export type ShelterState = 'open' | 'full' | 'was-open' | 'closed' | 'not-announced';

export function shelterState({ status, statusBy, updatedAt, isFull }: Shelter, now: number): ShelterState {
  if (status === 'closed') return 'closed';
  if (!statusBy) return 'not-announced';
  if (status !== 'open' || now - Date.parse(updatedAt) > OPEN_HOLDS_MS[statusBy]) return 'was-open';
  return isFull ? 'full' : 'open';
}

export interface ShelterFilter {
  open: boolean;
  pets: boolean;
  specialNeeds: boolean;
}

export function passesFilter(shelter: Shelter, filter: ShelterFilter, now: number): boolean {
  if (filter.open && !['open', 'full'].includes(shelterState(shelter, now))) return false;
  return (!filter.pets || !!shelter.takesPets) && (!filter.specialNeeds || !!shelter.specialNeeds);
}

/** Besides every open shelter, a reply has this many of the nearest, and of the nearest for each filter. */
const NEAREST = { any: 15, pets: 5, specialNeeds: 5 };
/** Only the nearest carry a street address, so that hundreds of open shelters still load on a weak signal. */
const WITH_ADDRESS = 50;

interface Measured {
  shelter: Shelter;
  distanceKm: number;
}

/** The first `count` by distance of those that pass, without sorting them all. */
function nearest(count: number, all: Measured[], passes: (shelter: Shelter) => unknown): Measured[] {
  const best: Measured[] = [];
  for (const each of all) {
    if (each.distanceKm >= (best[count - 1]?.distanceKm ?? Infinity) || !passes(each.shelter)) continue;
    let at = Math.min(best.length, count - 1);
    for (; at > 0 && best[at - 1]!.distanceKm > each.distanceKm; at--) best[at] = best[at - 1]!;
    best[at] = each;
  }
  return best;
}

/** The shelters that a household at `point` is shown, nearest first. An open one is never left out. */
export function sheltersFor(point: LatLon, shelters: readonly Shelter[]): NearShelter[] {
  const all = shelters.map((shelter) => ({
    shelter,
    distanceKm: distanceKm(point, toLatLon(shelter.geometry.coordinates)),
  }));
  const near = new Set([
    ...nearest(NEAREST.any, all, () => true),
    ...nearest(NEAREST.pets, all, ({ takesPets }) => takesPets),
    ...nearest(NEAREST.specialNeeds, all, ({ specialNeeds }) => specialNeeds),
  ]);
  return all
    .filter((each) => each.shelter.status === 'open' || near.has(each))
    .sort(nearestFirst)
    .map(({ shelter, distanceKm }, index) =>
      // Node takes several times as long to spread an object and then add to it.
      Object.assign({}, shelter, {
        address: index < WITH_ADDRESS || shelter.isApproximate ? shelter.address : undefined,
        distanceKm: roundKm(distanceKm),
      }),
    );
}
