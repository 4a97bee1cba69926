// What the fictional hurricane does to the water. It only has to look right.
import { bearingDegrees, distanceKm, RADIANS_PER_DEGREE, type LatLon } from '@storm/core/geo/point';
import { HOUR } from '@storm/core/time';
import { STORM, type Scene } from '../../drill/scene.ts';

const RIVER_MEMORY_HOURS = 96;
/** A river answers rain this many hours later. */
const RIVER_LAG_HOURS = 14;

/** Millimetres an hour. */
export function rainRate(centre: LatLon, point: LatLon): number {
  const km = distanceKm(centre, point);
  return km > 450 ? 0 : 15 * Math.exp(-((km / 130) ** 2)) + 2.5 * Math.exp(-((km / 270) ** 2));
}

/** Onshore winds to the right of the track pile the water up. To the left, they first blow it out. */
export function surgeFeet(scene: Scene, point: LatLon, time: number): number {
  const centre = scene.centreAt(time);
  const km = distanceKm(centre, point);
  const toTheRight = Math.sin((bearingDegrees(centre, point) - STORM.headingDegrees) * RADIANS_PER_DEGREE);
  const strength = (scene.windKtAt(time) / STORM.windKt) ** 2;
  return strength * (6 * Math.exp(-((km / 75) ** 2)) + (1.7 + 3 * toTheRight) * Math.exp(-((km / 300) ** 2)));
}

export function riverRiseFeet(scene: Scene, point: LatLon, time: number): number {
  let feet = 0;
  for (let hours = 0; hours < RIVER_MEMORY_HOURS; hours += 2) {
    const share = (hours / RIVER_LAG_HOURS) * Math.exp(1 - hours / RIVER_LAG_HOURS);
    feet += 0.085 * share * rainRate(scene.centreAt(time - hours * HOUR), point);
  }
  return feet;
}
