// Which towns to suggest to someone who has to leave.
import { z } from 'zod';
import { Freshness } from '../freshness.ts';
import { LatLon } from '../geo/point.ts';
import { HOUR } from '../time.ts';
import { DestinationFacts } from './drive.ts';
import { situationOf, type Situation } from './situation.ts';
import { evacuationHours, isPast } from './timing.ts';

/** `water`: it is out of the ordered zones and the surge area. `winds`: out of the storm's likely winds too. */
export const Escape = z.enum(['water', 'winds']);
export type Escape = z.infer<typeof Escape>;

export const OfferedTown = LatLon.extend({
  name: z.string(),
  escapes: Escape.describe(
    "`water`: outside every ordered zone and surge area that we know of. `winds`: outside every storm's likely winds too.",
  ),
  distanceKm: z.number().describe('By road'),
  facts: DestinationFacts,
});
export type OfferedTown = z.infer<typeof OfferedTown>;

/** The reply of `GET /evac/destinations`. */
export const DestinationsReply = z.object({
  towns: z.array(OfferedTown).describe('Nearest first. None of them is known to be safe.'),
  freshness: Freshness,
});
export type DestinationsReply = z.infer<typeof DestinationsReply>;

/** Undefined for a town that nobody should be sent to. What could not be checked is never escaped. */
export function escapeAt(facts: DestinationFacts, now: number): Escape | undefined {
  const { order, surge, alerts, isTooLateToDrive } = situationOf(
    facts,
    { isGeneralArea: true, household: {} },
    now,
  );
  const mayBeOrdered = ['mandatory', 'voluntary', 'unclear', 'unknown'].includes(order.result);
  const isDry = facts.zone.result !== 'in' && (surge.result === 'outside' || surge.result === 'no_forecast');
  if (mayBeOrdered || !isDry || isTooLateToDrive) return undefined;
  const isWarned = alerts.some(({ hazard }) => hazard === 'hurricane' || hazard === 'tropical-storm');
  return facts.sources.storms === 'fresh' && facts.outlooks?.length === 0 && !isWarned ? 'winds' : 'water';
}

/** Whether a drive of `km` that starts now, in an evacuation's traffic, gets there before the winds do. */
export function beatsTheWinds({ outlooks }: DestinationFacts, km: number, now: number): boolean {
  const arrival = now + evacuationHours(km) * HOUR;
  return !outlooks?.some(({ winds }) => winds && isPast(winds.from, arrival));
}

/** "Get ready to leave" is for those who live there. Someone on the way to a shelter is told the warning behind it. */
export function forVisitor(situation: Situation): Situation {
  const { action, alert, reasons } = situation;
  if (action !== 'prepare-to-leave' || !alert || alert.level === 'advisory') return situation;
  return {
    ...situation,
    action: 'heed-alert',
    reasons: ['alert', ...reasons.filter((each) => each !== 'alert')],
  };
}
