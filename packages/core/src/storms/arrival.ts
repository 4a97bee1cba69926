// The hurricane center draws the arrival of storm winds as lines of equal time. A place lies between two of them.
import { contains, nearestOn } from '../geo/geometry.ts';
import { distanceKm, type LatLon } from '../geo/point.ts';
import { compareAdvisories } from './advisory.ts';
import type { ArrivalWindow, OfficialArrival, StormImpact } from './impact.ts';
import type { ArrivalMap, Storm } from './storm.ts';

/** Null outside the map's reach, or if it has no lines. `centre` tells the two sides of a lone line apart. */
export function arrivalWindow(
  { lines, reach }: Pick<ArrivalMap, 'lines' | 'reach'>,
  place: LatLon,
  centre: LatLon,
): ArrivalWindow | null {
  if (!lines.length || !contains(reach, place)) return null;
  const spots = lines.map(({ geometry }) => nearestOn(geometry, place));
  const distances = spots.map((spot) => spot.distanceKm);
  const nearest = distances.indexOf(Math.min(...distances));
  const fromLine = spots[nearest]!.point;
  // The place is on the side of whichever neighbour it is closer to than the nearest line is.
  const gainToward = (index: number): number =>
    lines[index] ? nearestOn(lines[index].geometry, fromLine).distanceKm - distances[index]! : 0;
  const isBeyond =
    lines.length > 1
      ? gainToward(nearest + 1) >= gainToward(nearest - 1)
      : distanceKm(centre, place) >= distanceKm(centre, fromLine);
  const first = isBeyond ? nearest : nearest - 1;
  return { after: lines[first]?.time ?? null, before: lines[first + 1]?.time ?? null };
}

/** The center's times for a place. A map that a later forecast has superseded is not used. */
export function officialArrival(
  { arrivalMaps, forecast, trackPoints }: Pick<Storm, 'arrivalMaps' | 'forecast' | 'trackPoints'>,
  place: LatLon,
): OfficialArrival | null {
  if (!arrivalMaps || !forecast) return null;
  const windowOn = (map: ArrivalMap | null): ArrivalWindow | null =>
    map && compareAdvisories(map.advisory, forecast.advisory) >= 0
      ? arrivalWindow(map, place, trackPoints[0]!)
      : null;
  const [earliest, mostLikely] = [windowOn(arrivalMaps.earliest), windowOn(arrivalMaps.mostLikely)];
  const map = (earliest && arrivalMaps.earliest) ?? (mostLikely && arrivalMaps.mostLikely);
  return map && { advisory: map.advisory, earliest, mostLikely };
}

/** The center's times, for as long as the winds are still to come. */
export function arrivalAhead({
  arrival,
  phase,
  closestApproach,
}: Pick<StormImpact, 'arrival' | 'phase' | 'closestApproach'>): OfficialArrival | undefined {
  const isTooLate = ['winds', 'shelter', 'passed', 'outdated'].includes(phase);
  return arrival && !isTooLate && closestApproach.when !== 'moving_away' ? arrival : undefined;
}
