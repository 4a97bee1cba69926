// What the maps, warnings and forecasts say about one point.
import { z } from 'zod';
import { Instant } from '../time.ts';

export const ZoneAnswer = z.object({
  result: z.enum(['in', 'outside', 'unknown']),
  zoneLetter: z.string().nullable().describe('Any string, such as A, BC or Black Creek 1'),
  alsoIn: z.array(z.string()).optional().describe('Later zones that share the 100 m around a rounded point'),
  edgeOf: z.string().optional().describe('A zone that leaves sooner and begins within a short walk'),
  because: z
    .enum(['not-loaded', 'no-county-data', 'outside-florida'])
    .optional()
    .describe('Why it is unknown'),
});
export type ZoneAnswer = z.infer<typeof ZoneAnswer>;

/** Feet of water above ground, somewhere along a stretch of coast. */
export const CoastSurge = z.object({
  coast: z.string(),
  lowFt: z.number(),
  highFt: z.number(),
  distanceKm: z.number(),
  stormName: z.string(),
  advisory: z.string(),
});
export type CoastSurge = z.infer<typeof CoastSurge>;

export const SurgeAnswer = z.object({
  result: z.enum(['in', 'outside', 'no_forecast', 'unknown']),
  decidedBy: z
    .enum(['warning', 'watch', 'peak-area', 'peak-coast', 'peak-zone', 'nearby'])
    .optional()
    .describe('Only a phone that is offline says `nearby`'),
  forecast: CoastSurge.optional().describe("The hurricane center's peak surge for the nearest coast"),
});
export type SurgeAnswer = z.infer<typeof SurgeAnswer>;

/** A warning whose own words say that the time to travel is over. */
export const ShelterCall = z.object({
  event: z.string(),
  senderName: z.string(),
  lines: z.array(z.string()),
  isBrief: z.boolean().describe('A tornado or the like, after which travel may be possible again'),
  isPartOfTown: z
    .boolean()
    .optional()
    .describe("The point is a town's centre, and the warning is for another part"),
  until: Instant.nullable(),
});
export type ShelterCall = z.infer<typeof ShelterCall>;

/** The storm whose winds come first. Its times let a phone that is offline follow the clock. */
export const StormWinds = z.object({
  stormName: z.string(),
  isHurricane: z.boolean().default(true).describe('Now, or at some time in its forecast'),
  category: z.number().optional().describe('As it passes the place, if it is to be a hurricane then'),
  mayHaveBegun: z.boolean(),
  from: Instant.nullable().describe('Null if they would reach the place only on a shift of the track'),
  until: Instant.nullable(),
  prepareBy: Instant.nullable(),
});
export type StormWinds = z.infer<typeof StormWinds>;
