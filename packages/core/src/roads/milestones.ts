import { toLatLon, type Position } from '../geo/geometry.ts';
import { distanceKm, KM_PER_DEGREE, type LatLon } from '../geo/point.ts';

/** A point on the way, and how far along it is. */
export interface Milestone extends LatLon {
  alongKm: number;
}

/** From the first position of a path to its last. */
export function milestonesAlong(path: readonly Position[], everyKm: number): Milestone[] {
  let [from, fromKm] = [toLatLon(path[0]!), 0];
  const milestones: Milestone[] = [];
  for (const position of path) {
    const to = toLatLon(position);
    const edgeKm = distanceKm(from, to);
    for (let km = milestones.length * everyKm; km < fromKm + edgeKm; km += everyKm) {
      const share = (km - fromKm) / edgeKm;
      const [lat, lon] = [from.lat + share * (to.lat - from.lat), from.lon + share * (to.lon - from.lon)];
      milestones.push({ lat, lon, alongKm: km });
    }
    from = to;
    fromKm += edgeKm;
  }
  milestones.push({ lat: from.lat, lon: from.lon, alongKm: fromKm });
  return milestones;
}

export function nearestMilestone(
  milestones: readonly Milestone[],
  point: LatLon,
  reachKm = Infinity,
): Milestone | undefined {
  let [nearest, leastKm]: [Milestone | undefined, number] = [undefined, reachKm];
  for (const milestone of milestones) {
    // Nothing is nearer than it is north or south, which is far quicker to tell.
    if (Math.abs(milestone.lat - point.lat) * KM_PER_DEGREE > leastKm) continue;
    const km = distanceKm(milestone, point);
    if (km <= leastKm) [nearest, leastKm] = [milestone, km];
  }
  return nearest;
}

export function milestoneAt(milestones: readonly Milestone[], km: number): Milestone {
  return milestones.find(({ alongKm }) => alongKm >= km) ?? milestones.at(-1)!;
}
