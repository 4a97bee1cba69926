import { z } from 'zod';
import type { LatLon } from '../geo/point.ts';
import { Severity } from '../severity.ts';
import { Instant } from '../time.ts';

const Words = z.object({ title: z.string(), body: z.string().describe('Plain text') });

export const Translations = z
  .object({ es: Words.optional(), ht: Words.optional() })
  .describe('Only those that say what the English now says');

/** A storm center update that stands for a place. */
export const PlaceUpdate = Words.extend({
  id: z.string().describe('That of its item in the feed'),
  translations: Translations,
  severity: Severity,
  author: z.string(),
  areaDesc: z.string(),
  publishedAt: Instant,
  correctedAt: Instant.nullable(),
  expiresAt: Instant,
}).meta({ id: 'PlaceUpdate' });
export type PlaceUpdate = z.infer<typeof PlaceUpdate>;

/** The updates that stand for a point, the gravest first. It is another function once they have changed. */
export type UpdateFinder = (point: LatLon) => PlaceUpdate[];
