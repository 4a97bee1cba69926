import { travel, type LatLon } from '@storm/core/geo/point';
import { HOUR } from '@storm/core/time';
import { KM_PER_NAUTICAL_MILE } from '@storm/core/units';
import type { FastifyInstance } from 'fastify';
import { RUN_MS, STAGES, USUAL_STAGE, type Stage } from './stages.ts';

/** The fictional hurricane as it nears the coast. Its name is on no list of real storm names. */
export const STORM = {
  name: 'Drill',
  windKt: 110,
  pressureMb: 948,
  headingDegrees: 55,
  speedKt: 10,
  eyeRadiusKm: 18,
  /** At the mouth of Tampa Bay. */
  landfall: { lat: 27.58, lon: -82.75 },
} as const;

/** Until this many hours before landfall it drifts across the Gulf and strengthens. */
const GROWTH = { endsHoursOut: 24, speedKt: 4, ktPerHour: 0.7 };
const DECAY = { ktPerHour: 2.5, leastKt: 45 };

export interface Scene {
  now(): number;
  /** Counts from 0 each time the drill starts over. Events take their numbers from it. */
  run(): number;
  /** When a stage of the present run began or will begin. */
  timeOf(stage: Stage): number;
  hasReached(stage: Stage): boolean;
  /** Where the centre of the present run's storm was or will be. */
  centreAt(time: number): LatLon;
  windKtAt(time: number): number;
}

/**
 * Plays an outside service: a request for `https://HOST/PATH` arrives as the route `/HOST/PATH`.
 * Any file named `*.drill.ts` that exports one as `play` is part of the drill.
 */
export type DrillPart = (mirror: FastifyInstance, scene: Scene) => void;

/** The first run is at `stage` at the time `startedAt`. */
export function createScene(startedAt: number, now: () => number, stage: Stage = USUAL_STAGE): Scene {
  const firstLandfall = startedAt - STAGES[stage];
  const run = (): number => Math.floor(Math.max(0, now() - firstLandfall - STAGES['five-days']) / RUN_MS);
  const timeOf = (name: Stage): number => firstLandfall + run() * RUN_MS + STAGES[name];
  const hoursPastLandfall = (time: number): number => (time - timeOf('landfall')) / HOUR;
  const hoursLeftToGrow = (time: number): number =>
    Math.max(0, -hoursPastLandfall(time) - GROWTH.endsHoursOut);
  return {
    now,
    run,
    timeOf,
    hasReached: (name) => now() >= timeOf(name),
    centreAt(time) {
      const slowHours = hoursLeftToGrow(time);
      const miles = (hoursPastLandfall(time) + slowHours) * STORM.speedKt - slowHours * GROWTH.speedKt;
      return travel(STORM.landfall, STORM.headingDegrees, miles * KM_PER_NAUTICAL_MILE);
    },
    windKtAt(time) {
      const lost =
        hoursLeftToGrow(time) * GROWTH.ktPerHour + Math.max(0, hoursPastLandfall(time)) * DECAY.ktPerHour;
      return Math.max(DECAY.leastKt, STORM.windKt - 5 * Math.round(lost / 5));
    },
  };
}

/** By then the storm's winds have left the east coast. */
export const warningsEndAt = (scene: Scene): number => scene.timeOf('landfall') + 21 * HOUR;
export const haveWarningsEnded = (scene: Scene): boolean => scene.now() >= warningsEndAt(scene);
