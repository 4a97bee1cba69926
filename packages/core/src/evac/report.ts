import { z } from 'zod';
import { Freshness } from '../freshness.ts';
import { Language } from '../language.ts';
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
export const SurgeForecast = z.object({
  coast: z.string(),
  lowFt: z.number(),
  highFt: z.number(),
  distanceKm: z.number(),
  stormName: z.string(),
  advisory: z.string(),
});
export type SurgeForecast = z.infer<typeof SurgeForecast>;

export const SurgeAnswer = z.object({
  result: z.enum(['in', 'outside', 'no_forecast', 'unknown']),
  decidedBy: z.enum(['warning', 'watch', 'peak-area', 'peak-coast', 'peak-zone']).optional(),
  forecast: SurgeForecast.optional().describe("The hurricane center's peak surge for the nearest coast"),
});
export type SurgeAnswer = z.infer<typeof SurgeAnswer>;

/** A county's order as it was issued. We relay these and never issue one. */
export const EvacuationOrder = z.object({
  id: z.string(),
  sender: z.string(),
  issuedAt: Instant,
  text: z.string(),
  translations: z.partialRecord(Language, z.string()).optional().describe("The sender's own"),
  zones: z.array(z.string()).describe('The zones that it names. It may cover more.'),
  kind: z.enum(['mandatory', 'voluntary']).optional().describe('Known when the storm center entered it'),
  expires: Instant.nullable().describe('Of the message. The order itself may stand for longer.'),
});
export type EvacuationOrder = z.infer<typeof EvacuationOrder>;

/** A warning whose own words say that the time to travel is over. */
export const ShelterCall = z.object({
  event: z.string(),
  lines: z.array(z.string()),
  until: Instant.nullable(),
});
export type ShelterCall = z.infer<typeof ShelterCall>;

export const StormWinds = z.object({
  stormName: z.string(),
  mayBeginAt: Instant,
  finishPreparingBy: Instant.nullable(),
});
export type StormWinds = z.infer<typeof StormWinds>;

const SourceState = Freshness.shape.state;

/** The reply of `GET /evac`: the facts about one point, from which `plainAnswer` draws its conclusion. */
export const EvacReport = z.object({
  county: z.string().nullable(),
  zone: ZoneAnswer,
  surge: SurgeAnswer,
  orders: z.array(EvacuationOrder).describe('Newest first. None listed does not mean that there is none.'),
  shelterCall: ShelterCall.nullable(),
  winds: StormWinds.nullable(),
  routes: z.array(NearRoute),
  shelters: z.array(NearShelter).describe('Every open one in Florida, and the nearest of the others'),
  sources: z.object({
    zones: SourceState,
    routes: SourceState,
    closures: SourceState,
    openShelters: SourceState,
    orders: SourceState,
  }),
  freshness: Freshness,
});
export type EvacReport = z.infer<typeof EvacReport>;
