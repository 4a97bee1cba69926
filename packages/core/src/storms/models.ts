import { z } from 'zod';
import { Freshness } from '../freshness.ts';
import { LatLon } from '../geo/point.ts';
import { HOUR, Instant } from '../time.ts';

export const ModelTrack = z.object({
  id: z.string().describe('As the hurricane center lists it, such as "HFAI"'),
  name: z.string().describe('Such as "HAFS-A"'),
  points: z.array(LatLon.extend({ time: Instant })),
});
export type ModelTrack = z.infer<typeof ModelTrack>;

/** Tracks that all start from the storm's position at one time, and so can be compared. */
export const ModelCycle = z.object({ startsAt: Instant, tracks: z.array(ModelTrack) });
export type ModelCycle = z.infer<typeof ModelCycle>;

export const ModelsReply = z.object({
  storms: z.array(ModelCycle.extend({ stormId: z.string() })),
  freshness: Freshness,
});
export type ModelsReply = z.infer<typeof ModelsReply>;

/** A cycle starts every six hours. An older one beside a new forecast would show a disagreement that is not there. */
const CYCLE_LASTS_MS = 18 * HOUR;

export const isCurrentCycle = ({ startsAt }: ModelCycle, now: number): boolean =>
  now - Date.parse(startsAt) < CYCLE_LASTS_MS;
