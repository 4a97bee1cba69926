import { z } from 'zod';
import { Freshness } from '../freshness.ts';
import { LatLon } from '../geo/point.ts';
import { Instant } from '../time.ts';
import { NearRoute, NearShelter } from './features.ts';

export const ZoneAnswer = z.object({
  result: z.enum(['in', 'outside', 'unknown']),
  zoneLetter: z.string().nullable().describe('Any string, such as A, BC or Black Creek 1'),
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
  decidedBy: z.enum(['warning', 'watch', 'peak-area', 'peak-coast', 'peak-zone']).optional(),
  forecast: CoastSurge.optional().describe("The hurricane center's peak surge for the nearest coast"),
});
export type SurgeAnswer = z.infer<typeof SurgeAnswer>;

/** A county's order as it was issued. We relay these and never issue one. */
export const EvacuationOrder = z.object({
  id: z.string(),
  sender: z.string(),
  issuedAt: Instant,
  text: z.string(),
  spanish: z.string().optional().describe("The sender's own Spanish text"),
  lifts: z.boolean().describe('It announces the end of an order'),
  zones: z
    .array(z.string())
    .describe('The zones that an order names, though it may cover more, or that a lift frees'),
  appliesTo: z
    .array(z.string())
    .optional()
    .describe('Of a lift: the ids of the orders that it ends, in its zones or, if it has none, wholly'),
  kind: z.enum(['mandatory', 'voluntary']).optional().describe('Known when the storm center entered it'),
  expires: Instant.nullable().describe('Of the message. The order itself may stand for longer.'),
});
export type EvacuationOrder = z.infer<typeof EvacuationOrder>;

/** A warning whose own words say that the time to travel is over. */
export const ShelterCall = z.object({
  event: z.string(),
  senderName: z.string(),
  lines: z.array(z.string()),
  isBrief: z.boolean().describe('A tornado or the like, after which travel may be possible again'),
  until: Instant.nullable(),
});
export type ShelterCall = z.infer<typeof ShelterCall>;

/** The storm whose winds come first. Its times let a phone that is offline follow the clock. */
export const StormWinds = z.object({
  stormName: z.string(),
  mayHaveBegun: z.boolean(),
  from: Instant.nullable().describe('Null if they would reach the place only on a shift of the track'),
  until: Instant.nullable(),
  prepareBy: Instant.nullable(),
});
export type StormWinds = z.infer<typeof StormWinds>;

const SourceState = Freshness.shape.state;

/** The reply of `GET /evac`: the facts about one point, from which `plainAnswer` draws its conclusion. */
export const EvacReport = z.object({
  point: LatLon,
  county: z.string().nullable(),
  zone: ZoneAnswer,
  surge: SurgeAnswer,
  orders: z.array(EvacuationOrder).describe('Newest first. None listed does not mean that there is none.'),
  shelterCalls: z.array(ShelterCall),
  winds: StormWinds.nullable(),
  routes: z.array(NearRoute),
  shelters: z.array(NearShelter).describe('Every open one in Florida, and the nearest of the others'),
  sources: z.object({
    zones: SourceState,
    routes: SourceState,
    closures: SourceState,
    openShelters: SourceState,
    orders: SourceState,
    weather: SourceState.describe('Of the warnings and storm forecasts behind `shelterCalls` and `winds`'),
  }),
  freshness: Freshness,
});
export type EvacReport = z.infer<typeof EvacReport>;
