// `POST /status`: the alerts and orders of all of a phone's places at once.
import { z } from 'zod';
import { WarningAlert } from '../alerts/alert.ts';
import { IsCovered, IsPartial } from '../alerts/status.ts';
import { PlaceUpdate } from '../feeds/place-update.ts';
import { Freshness } from '../freshness.ts';
import { LatLon } from '../geo/point.ts';
import { Order } from '../orders/order.ts';
import { MOST_SAVED_LOCATIONS } from '../places/place.ts';
import { CountyRecovery } from '../recovery/public-notice.ts';
import { Instant } from '../time.ts';

export const StatusRequest = z.object({
  // The saved places, and the GPS place.
  locations: z.array(LatLon).max(MOST_SAVED_LOCATIONS + 1),
  geometry: z.boolean().default(false),
});

export const StatusReply = z.object({
  locations: z
    .array(
      z.object({
        alerts: z.array(z.int()).describe('Positions in `alerts`, most urgent first'),
        approximate: z.array(z.int()).describe('Those of them that were matched only by county'),
        partOfTown: z
          .array(z.int())
          .default([])
          .describe('Those that cover a part of the town whose centre this is'),
        updates: z.array(z.int()).optional().describe('Positions in `updates`, the gravest first'),
        partial: IsPartial,
        isCovered: IsCovered.default(true),
      }),
    )
    .describe('In the order of the request'),
  alerts: z.array(WarningAlert),
  orders: z.array(Order).default([]).describe('Of the counties in or near which the locations lie'),
  recovery: z.array(CountyRecovery).optional().describe('Of those counties too'),
  updates: z.array(PlaceUpdate).optional().describe("The storm center's. Left out when none stands here."),
  localAlerts: Freshness.shape.state.describe("Of local authorities' alerts"),
  localMissingBefore: Instant.nullable()
    .default(null)
    .describe("Local authorities' messages from before this time may have been missed"),
  freshness: Freshness.describe("Of the weather service's alerts"),
});
export type StatusReply = z.infer<typeof StatusReply>;
