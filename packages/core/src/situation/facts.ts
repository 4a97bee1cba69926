import { z } from 'zod';
import { WarningAlert } from '../alerts/alert.ts';
import { CountyContacts } from '../county/contacts.ts';
import { ShelterCall, StormWinds, SurgeAnswer, ZoneAnswer } from '../evac/findings.ts';
import { PlaceUpdate } from '../feeds/place-update.ts';
import { Freshness } from '../freshness.ts';
import { LatLon } from '../geo/point.ts';
import { Order } from '../orders/order.ts';
import { CountyRecovery } from '../recovery/public-notice.ts';
import { Instant } from '../time.ts';

/** An alert without its text and outline, which `/alerts` has. */
export const AlertBrief = WarningAlert.pick({
  id: true,
  eventKey: true,
  event: true,
  hazard: true,
  level: true,
  damageThreat: true,
  sent: true,
  onset: true,
  expires: true,
  untilFurtherNotice: true,
  areaDesc: true,
  isPartOfTown: true,
});
export type AlertBrief = z.infer<typeof AlertBrief>;

export const SourceState = Freshness.shape.state;

/** All that is known about one point, whoever lives there. The defaults are for a copy that a phone saved without them. */
export const Facts = z.object({
  point: LatLon,
  isCovered: z.boolean().default(true).describe('False where none of our sources issues warnings'),
  county: z.string().nullable(),
  nearCounties: z.array(z.string()).default([]).describe('So near that the point could be in one of them'),
  zone: ZoneAnswer,
  townZones: z.array(z.string()).optional().describe("At a town's centre: the zones that the town reaches"),
  surge: SurgeAnswer,
  alerts: z
    .array(AlertBrief)
    .default([])
    .describe('Most urgent first, without those that are among `orders`'),
  shelterCalls: z.array(ShelterCall),
  orders: z.array(Order).describe('Newest first. None listed does not mean that there is none.'),
  ordersMissingBefore: Instant.nullable()
    .default(null)
    .describe("Counties' messages sent before then may have been missed"),
  winds: StormWinds.nullable(),
  recovery: z.array(CountyRecovery).default([]).describe('Of `county` and `nearCounties`'),
  updates: z.array(PlaceUpdate).default([]).describe("The storm center's, the gravest first"),
  contacts: CountyContacts.nullable().default(null),
  sources: z.object({
    alerts: SourceState.default('unavailable'),
    orders: SourceState,
    storms: SourceState.default('unavailable'),
  }),
});
export type Facts = z.infer<typeof Facts>;
