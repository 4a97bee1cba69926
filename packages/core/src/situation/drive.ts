import { z } from 'zod';
import { isOver } from '../alerts/alert.ts';
import { Freshness } from '../freshness.ts';
import { AlongKm, Itinerary } from '../roads/itinerary.ts';
import { HOUR } from '../time.ts';
import { AlertBrief, Facts } from './facts.ts';
import { StormOutlook } from './outlook.ts';
import { evacuationHours } from './timing.ts';

export const LONGEST_DRIVE_KM = 2000;

export const DestinationFacts = Facts.extend({
  hasOrder: z.boolean().describe('An evacuation order for it or its county is not known to be lifted'),
  outlooks: z
    .array(StormOutlook)
    .nullable()
    .default(null)
    .describe('The storms that could reach it. Null in a copy that was saved without them.'),
});
export type DestinationFacts = z.infer<typeof DestinationFacts>;

export const MetAlert = AlertBrief.extend({
  alongKm: AlongKm,
  untilKm: z.number().optional().describe('Where the drive leaves it for the last time'),
});
export type MetAlert = z.infer<typeof MetAlert>;

/** The reply of `GET /evac/drive`. */
export const DriveReport = Itinerary.extend({
  destination: DestinationFacts,
  alerts: z.array(MetAlert).describe('Watches and warnings on the way, each where it is first met'),
  sources: z.object({
    alerts: Freshness.shape.state,
    orders: Freshness.shape.state,
    closures: Freshness.shape.state,
  }),
  freshness: Freshness,
});
export type DriveReport = z.infer<typeof DriveReport>;

export interface Passing {
  /** The soonest that the drive can reach it. */
  at: number;
  /** Whether it is due to be in force at any time when the car could be in it. */
  when: 'in-force' | 'ends-before' | 'begins-after';
}

/** For a drive that starts at `now`, at any pace between usual traffic and an evacuation's. */
export function passingOf(
  alert: MetAlert,
  { hours, distanceKm }: Pick<Itinerary, 'hours' | 'distanceKm'>,
  now: number,
): Passing {
  const at = now + (distanceKm && (alert.alongKm / distanceKm) * hours * HOUR);
  const latest = now + evacuationHours(alert.untilKm ?? distanceKm) * HOUR;
  if (isOver(alert, at)) return { at, when: 'ends-before' };
  return { at, when: alert.onset && Date.parse(alert.onset) > latest ? 'begins-after' : 'in-force' };
}
