import { z } from 'zod';
import { LatLon } from '../geo/point.ts';
import { Instant } from '../time.ts';

export const ClosestApproach = z.object({
  time: Instant,
  distanceKm: z.number(),
  bearingDegrees: z.number().describe('From the place to the centre'),
  when: z.enum(['ahead', 'moving_away', 'beyond_forecast']),
});
export type ClosestApproach = z.infer<typeof ClosestApproach>;

/** Null where such winds are not in the forecast for the place. */
export const WindWindow = z
  .object({
    from: Instant,
    until: Instant,
    isUnderWay: z
      .boolean()
      .describe('True if they reach the place when the forecast begins, so may be older'),
    isForecast: z
      .boolean()
      .describe('False if the storm passes near before the size of these winds is forecast'),
  })
  .nullable();
export type WindWindow = z.infer<typeof WindWindow>;

/** The official five-day chances of each wind speed in knots. Null is too small to be listed. */
export const WindChanceSite = LatLon.extend({
  name: z.string(),
  percent: z.object({ 34: z.number().nullable(), 50: z.number().nullable(), 64: z.number().nullable() }),
});
export type WindChanceSite = z.infer<typeof WindChanceSite>;

/** In percent. The lowest is from 0 to 5, and the highest from 90 to 100. */
export const ChanceBand = z.object({ from: z.number(), to: z.number() });
export type ChanceBand = z.infer<typeof ChanceBand>;

/** The official five-day chances of each wind speed in knots, read off the center's map at the place itself. */
export const WindBands = z
  .object({
    advisory: z.string(),
    issuedAt: Instant,
    percent: z.object({ 34: ChanceBand, 50: ChanceBand, 64: ChanceBand }),
    isShared: z.boolean().describe("True if another storm's winds may count toward them too"),
  })
  .meta({ id: 'WindBands' });
export type WindBands = z.infer<typeof WindBands>;

/** The forecast wind at the storm's core just before and just after it passes. It is not the wind at the place. */
export const PassingStrength = z.object({
  fromKt: z.number(),
  toKt: z.number(),
  isPostTropical: z.boolean(),
});
export type PassingStrength = z.infer<typeof PassingStrength>;

/** A null end is open: the place is before the center's first line, or beyond its last. */
export const ArrivalWindow = z.object({ after: Instant.nullable(), before: Instant.nullable() });
export type ArrivalWindow = z.infer<typeof ArrivalWindow>;

/** When tropical-storm winds would begin, if they come at all. */
export const OfficialArrival = z.object({
  advisory: z.string(),
  earliest: ArrivalWindow.nullable().describe('One chance in ten that they come sooner'),
  mostLikely: ArrivalWindow.nullable().describe('As likely sooner as later'),
});
export type OfficialArrival = z.infer<typeof OfficialArrival>;

/** One hazard, in the words of the local weather office. */
export const LocalThreat = z.object({
  hazard: z.enum(['wind', 'surge', 'rain', 'tornado']),
  level: z.enum(['none', 'elevated', 'moderate', 'high', 'extreme']).nullable(),
  threat: z.string(),
  forecast: z.array(z.string()),
  act: z.string().nullable(),
});
export type LocalThreat = z.infer<typeof LocalThreat>;

/** Each figure is null unless it changed by enough to matter. A negative one is weaker, farther or later. */
export const ForecastChange = z.object({
  sinceAdvisory: z.string(),
  strongerMph: z.number().nullable(),
  closerKm: z.number().nullable(),
  soonerHours: z.number().nullable(),
});
export type ForecastChange = z.infer<typeof ForecastChange>;

export const Phase = z.enum([
  // Storm winds miss the place even with the usual track error.
  'distant',
  // They could reach it.
  'prepare',
  // The time to finish preparing is past.
  'hurry',
  // They may have begun.
  'winds',
  // They should be over.
  'passed',
  // By the track it would be distant or passed, but the forecast is too old to say so.
  'outdated',
  // It would be one of those three, but the place has a watch or warning for the storm.
  'warned',
  // The place's warning says to shelter.
  'shelter',
]);
export type Phase = z.infer<typeof Phase>;

/** What a storm means for one place. But for `arrival`, the times and distances are our arithmetic on the official forecast. */
export const StormImpact = z
  .object({
    phase: Phase,
    prepareBy: Instant.nullable().describe('Null once it is too late to drive'),
    closestApproach: ClosestApproach,
    strength: PassingStrength.optional().describe('Around the closest approach'),
    arrival: OfficialArrival.nullish().describe("The center's own times. Null where it gives none."),
    winds: z.object({ 34: WindWindow, 50: WindWindow, 64: WindWindow }).describe('By wind speed in knots'),
    isInCone: z.boolean().nullable(),
    chances: WindChanceSite.extend({ distanceKm: z.number() }).nullable(),
    bands: WindBands.nullish().describe('Null is unknown, not no chance'),
    threats: z.array(LocalThreat),
    change: ForecastChange.nullable(),
  })
  .meta({ id: 'StormImpact' });
export type StormImpact = z.infer<typeof StormImpact>;
