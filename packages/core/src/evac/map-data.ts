import { z } from 'zod';
import { Freshness } from '../freshness.ts';
import { Area, Line } from '../geo/geometry.ts';
import { Instant } from '../time.ts';
import { RoadEvent, Shelter } from './features.ts';

/** Zones and routes are vector tiles, each in a source layer of its own name. */
export const TILE_LAYERS = ['zones', 'routes'] as const;
export type TileLayer = (typeof TILE_LAYERS)[number];
export const TILE_ZOOMS = { min: 5, max: 13 };

/** A storm surge watch or warning, or a coast with a peak surge forecast. */
export const SurgeFeature = z.object({
  id: z.string(),
  kind: z.literal('surge'),
  product: z.enum(['warning', 'watch', 'peak']),
  name: z.string(),
  geometry: z.union([Area, Line]),
  peak: z
    .object({ lowFt: z.number(), highFt: z.number(), stormName: z.string(), advisory: z.string() })
    .optional(),
});
export type SurgeFeature = z.infer<typeof SurgeFeature>;

export const SurgeReply = z.object({ areas: z.array(SurgeFeature), freshness: Freshness });
export type SurgeReply = z.infer<typeof SurgeReply>;

export const SheltersReply = z.object({ shelters: z.array(Shelter), freshness: Freshness });
export type SheltersReply = z.infer<typeof SheltersReply>;

/** What is known of a route that is closed, or that the storm center has called open. */
export const RouteStatus = z.object({
  id: z.string(),
  status: z.enum(['open', 'closed']),
  updatedAt: Instant,
  note: z.string().optional(),
  setBy: z.string().optional(),
  closure: RoadEvent.optional(),
});
export type RouteStatus = z.infer<typeof RouteStatus>;

export const ClosuresReply = z.object({
  closures: z.array(RoadEvent),
  routes: z.array(RouteStatus),
  freshness: Freshness,
});
export type ClosuresReply = z.infer<typeof ClosuresReply>;
