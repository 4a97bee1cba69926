// Whether there is still time, and how much of it a household needs.
import type { StormWinds } from '../evac/findings.ts';
import type { Household } from '../places/household.ts';
import { floorTo, HOUR, toInstant, type Instant } from '../time.ts';
import { kmToMiles } from '../units.ts';
import type { Facts } from './facts.ts';

export const isPast = (time: Instant | null, now: number): boolean =>
  time !== null && Date.parse(time) <= now;

/** A current forecast says so itself. A saved one follows the clock. */
export function mayBeBlowing({ winds, sources }: Facts, now: number): boolean {
  if (!winds) return false;
  if (winds.mayHaveBegun && sources.storms === 'fresh') return true;
  return (winds.mayHaveBegun || isPast(winds.from, now)) && !isPast(winds.until, now);
}

/** The storm whose winds could still come. */
export function comingStorm({ winds }: Facts, now: number): StormWinds | undefined {
  return winds?.prepareBy && !isPast(winds.until, now) ? winds : undefined;
}

export interface Deadline {
  at: Instant;
  /** Ours is six hours before storm winds could arrive. */
  setBy: 'county' | 'forecast';
  hasPassed: boolean;
}

/** The earlier of the county's and ours. */
export function deadlineOf(
  ofCounty: Instant | undefined,
  storm: StormWinds | undefined,
  now: number,
): Deadline | undefined {
  const ours = storm?.prepareBy ?? undefined;
  const at = ofCounty && (!ours || Date.parse(ofCounty) <= Date.parse(ours)) ? ofCounty : ours;
  return at ? { at, setBy: at === ofCounty ? 'county' : 'forecast', hasPassed: isPast(at, now) } : undefined;
}

/** Our own assumption for the average speed of an evacuation's traffic, stops included. */
export const EVACUATION_MPH = 25;

/** In whole hours, and never none. */
export const evacuationHours = (km: number): number => Math.max(1, Math.ceil(kmToMiles(km) / EVACUATION_MPH));

/** When to start a drive so that it is over by the deadline. */
export interface Departure {
  at: Instant;
  driveHours: number;
  hasPassed: boolean;
}

export function departureFor(deadline: Deadline, driveKm: number, now: number): Departure {
  const driveHours = evacuationHours(driveKm);
  const at = toInstant(floorTo(Date.parse(deadline.at) - driveHours * HOUR, HOUR));
  return { at, driveHours, hasPassed: isPast(at, now) };
}

/** Our own rule of thumb for getting from "we are going" to the road. It leaves the drive out. */
const HOURS_TO_GET_AWAY: [hours: number, applies: (household: Household) => unknown][] = [
  [2, () => true],
  [6, ({ hasCar }) => hasCar === false],
  [4, ({ medicalPower }) => medicalPower],
  [4, ({ home }) => home === 'boat'],
  [1, ({ pets }) => pets],
  [1, ({ infants }) => infants],
];

export function hoursToAllow(household: Household): number {
  return HOURS_TO_GET_AWAY.reduce((sum, [hours, applies]) => sum + (applies(household) ? hours : 0), 0);
}
