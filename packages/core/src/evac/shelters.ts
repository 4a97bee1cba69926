import { arcKm, KM_PER_DEGREE, toUnitVector, type LatLon, type UnitVector } from '../geo/point.ts';
import { DAY, HOUR } from '../time.ts';
import { nearestFirst, roundKm, type NearShelter, type Shelter } from './features.ts';

/** How long "open" stands without being repeated. The lists are read every few minutes; staff write once. */
const OPEN_HOLDS_MS = { state: 6 * HOUR, fema: 6 * HOUR, storm_center: 3 * DAY };

export type ShelterState = 'open' | 'full' | 'ordered-out' | 'was-open' | 'closed' | 'not-announced';

/** Only an `open` one is a place to send people. */
export function shelterState(shelter: Shelter, now: number): ShelterState {
  const { status, statusBy, updatedAt, isFull, isOrderedOut } = shelter;
  if (status === 'closed') return 'closed';
  if (!statusBy) return 'not-announced';
  if (status !== 'open' || now - Date.parse(updatedAt) > OPEN_HOLDS_MS[statusBy]) return 'was-open';
  return isFull ? 'full' : isOrderedOut ? 'ordered-out' : 'open';
}

/** It is known to be no place to go, which is more than not being known to be open. */
export const isRuledOut = ({ status, isFull, isOrderedOut }: Shelter): boolean =>
  status === 'closed' || !!isFull || !!isOrderedOut;

export interface ShelterFilter {
  open: boolean;
  pets: boolean;
  specialNeeds: boolean;
}

export function passesFilter(shelter: Shelter, filter: ShelterFilter, now: number): boolean {
  if (filter.open && shelterState(shelter, now) !== 'open') return false;
  return (!filter.pets || !!shelter.takesPets) && (!filter.specialNeeds || !!shelter.specialNeeds);
}

/** Besides every open shelter, a reply has this many of the nearest, and of the nearest for each filter. */
const NEAREST = { any: 15, pets: 5, specialNeeds: 5 };
/** Only the nearest carry a street address, so that hundreds of open shelters still load on a weak signal. */
const WITH_ADDRESS = 50;

interface Located {
  shelter: Shelter;
  lat: number;
  vector: UnitVector;
}

interface Measured {
  shelter: Shelter;
  distanceKm: number;
}

type Groups = Record<keyof typeof NEAREST | 'open', Located[]>;

const knownGroups = new WeakMap<readonly Shelter[], Groups>();

/** Thousands of households ask about the same list, so it is sorted into groups once. */
function groupsOf(shelters: readonly Shelter[]): Groups {
  let groups = knownGroups.get(shelters);
  if (groups) return groups;
  const any = shelters.map((shelter): Located => {
    const [lon, lat] = shelter.geometry.coordinates;
    return { shelter, lat, vector: toUnitVector({ lat, lon }) };
  });
  groups = {
    any,
    pets: any.filter(({ shelter }) => shelter.takesPets),
    specialNeeds: any.filter(({ shelter }) => shelter.specialNeeds),
    open: any.filter(({ shelter }) => shelter.status === 'open'),
  };
  knownGroups.set(shelters, groups);
  return groups;
}

/** The first `count` by distance, without measuring or sorting them all. */
function nearest(count: number, point: LatLon, group: Located[]): Measured[] {
  const [{ lat }, here] = [point, toUnitVector(point)];
  const best: Measured[] = [];
  let farthestKm = Infinity;
  for (const each of group) {
    // Nothing is nearer than it is north or south, which is far quicker to tell.
    if (Math.abs(each.lat - lat) * KM_PER_DEGREE >= farthestKm) continue;
    const km = arcKm(here, each.vector);
    if (km >= farthestKm) continue;
    let at = Math.min(best.length, count - 1);
    for (; at > 0 && best[at - 1]!.distanceKm > km; at--) best[at] = best[at - 1]!;
    best[at] = { shelter: each.shelter, distanceKm: km };
    if (best.length === count) farthestKm = best[count - 1]!.distanceKm;
  }
  return best;
}

/** Field by field, which is several times as quick as a spread. The type sees to it that none is forgotten. */
function toNearShelter({ shelter, distanceKm }: Measured, rank: number): NearShelter {
  return {
    id: shelter.id,
    kind: shelter.kind,
    name: shelter.name,
    geometry: shelter.geometry,
    isApproximate: shelter.isApproximate,
    address: rank < WITH_ADDRESS || shelter.isApproximate ? shelter.address : undefined,
    zoneLetter: shelter.zoneLetter,
    takesPets: shelter.takesPets,
    specialNeeds: shelter.specialNeeds,
    status: shelter.status,
    statusBy: shelter.statusBy,
    updatedAt: shelter.updatedAt,
    isFull: shelter.isFull,
    isOrderedOut: shelter.isOrderedOut,
    inventoryYear: shelter.inventoryYear,
    note: shelter.note,
    distanceKm: roundKm(distanceKm),
  } satisfies Record<keyof NearShelter, unknown>;
}

/** The shelters that a household at `point` is shown, nearest first. An open one is never left out. */
export function sheltersFor(point: LatLon, shelters: readonly Shelter[]): NearShelter[] {
  const [groups, here] = [groupsOf(shelters), toUnitVector(point)];
  const shown = groups.open.map(({ shelter, vector }) => ({ shelter, distanceKm: arcKm(here, vector) }));
  const others = new Map<Shelter, Measured>();
  for (const group of ['any', 'pets', 'specialNeeds'] as const) {
    for (const each of nearest(NEAREST[group], point, groups[group]))
      if (each.shelter.status !== 'open') others.set(each.shelter, each);
  }
  shown.push(...others.values());
  return shown.sort(nearestFirst).map(toNearShelter);
}
