// Which shelters a household is shown.
import { arcKm, KM_PER_DEGREE, toUnitVector, type LatLon, type UnitVector } from '../geo/point.ts';
import { nearestFirst, roundKm, type NearShelter, type Shelter } from './features.ts';

/** Besides every open shelter, a reply has this many of the nearest, and of the nearest for each filter. */
const NEAREST = { any: 15, pets: 5, specialNeeds: 5 };
/** Only the nearest carry a street address, so that hundreds of open shelters still load on a weak signal. */
const WITH_ADDRESS = 50;

interface Located {
  shelter: Shelter;
  /** As it is listed beyond the nearest. */
  brief: Shelter;
  lat: number;
  vector: UnitVector;
}

interface Measured {
  site: Located;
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
    const brief = shelter.isApproximate ? shelter : { ...shelter, address: undefined };
    return { shelter, brief, lat, vector: toUnitVector({ lat, lon }) };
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
    best[at] = { site: each, distanceKm: km };
    if (best.length === count) farthestKm = best[count - 1]!.distanceKm;
  }
  return best;
}

/**
 * The shelters that a household at `point` is shown, nearest first. An open one is never left out.
 * Every household that asks about the same list gets the same `shelter` objects.
 */
export function sheltersNear(
  point: LatLon,
  shelters: readonly Shelter[],
): { shelter: Shelter; distanceKm: number }[] {
  const [groups, here] = [groupsOf(shelters), toUnitVector(point)];
  const shown = groups.open.map((site) => ({ site, distanceKm: arcKm(here, site.vector) }));
  const others = new Map<Located, Measured>();
  for (const group of ['any', 'pets', 'specialNeeds'] as const) {
    for (const each of nearest(NEAREST[group], point, groups[group]))
      if (each.site.shelter.status !== 'open') others.set(each.site, each);
  }
  shown.push(...others.values());
  return shown.sort(nearestFirst).map(({ site, distanceKm }, rank) => ({
    shelter: rank < WITH_ADDRESS ? site.shelter : site.brief,
    distanceKm: roundKm(distanceKm),
  }));
}

export const sheltersFor = (point: LatLon, shelters: readonly Shelter[]): NearShelter[] =>
  sheltersNear(point, shelters).map(({ shelter, distanceKm }) => ({ ...shelter, distanceKm }));
