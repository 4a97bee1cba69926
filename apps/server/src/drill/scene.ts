import { travel, type LatLon } from '@storm/core/geo/point';
import { floorTo, HOUR } from '@storm/core/time';
import { KM_PER_NAUTICAL_MILE } from '@storm/core/units';
import type { FastifyInstance } from 'fastify';

/** The fictional hurricane. Its name is on no list of real storm names. */
export const STORM = {
  name: 'Drill',
  windKt: 110,
  pressureMb: 948,
  headingDegrees: 55,
  speedKt: 10,
  eyeRadiusKm: 18,
  /** Landfall is at the mouth of Tampa Bay, this long after a run begins. */
  landfall: { lat: 27.58, lon: -82.75 },
  landfallAfterMs: 13 * HOUR,
} as const;

/** The drill starts over after this long, so that the storm is always still to come. */
export const RUN_MS = 12 * HOUR;

export interface Scene {
  now(): number;
  /** Counts from 0 each time the drill starts over. Events take their numbers from it. */
  run(): number;
  runStartedAt(): number;
  /** Where the centre of the present run's storm was or will be. */
  centreAt(time: number): LatLon;
}

/**
 * Plays an outside service: a request for `https://HOST/PATH` arrives as the route `/HOST/PATH`.
 * Any file named `*.drill.ts` that exports one as `play` is part of the drill.
 */
export type DrillPart = (mirror: FastifyInstance, scene: Scene) => void;

export function createScene(firstStartedAt: number, now: () => number): Scene {
  const runStartedAt = (): number => firstStartedAt + floorTo(Math.max(0, now() - firstStartedAt), RUN_MS);
  return {
    now,
    runStartedAt,
    run: () => (runStartedAt() - firstStartedAt) / RUN_MS,
    centreAt(time) {
      const hoursPastLandfall = (time - runStartedAt() - STORM.landfallAfterMs) / HOUR;
      return travel(
        STORM.landfall,
        STORM.headingDegrees,
        hoursPastLandfall * STORM.speedKt * KM_PER_NAUTICAL_MILE,
      );
    },
  };
}
