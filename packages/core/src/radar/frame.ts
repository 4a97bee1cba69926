import { z } from 'zod';
import { Freshness } from '../freshness.ts';
import { Instant } from '../time.ts';
import { SiteId } from './sites.ts';

export const RadarProduct = z.enum(['reflectivity', 'velocity']);
export type RadarProduct = z.infer<typeof RadarProduct>;

export const RadarFrame = z
  .object({
    layer: z.enum(['national', 'local', 'future']),
    validTime: Instant,
    tileUrlTemplate: z.string().describe('A path on this server to 256-pixel tiles, with {z}, {x} and {y}'),
    provider: z.enum(['noaa', 'baron']),
    product: RadarProduct,
    site: SiteId.optional().describe('The radar behind a local frame'),
    model: z.string().optional().describe('What made a future frame: HRRR, RRFS, GFS, Baron or nowcast'),
  })
  .meta({ id: 'RadarFrame' });
export type RadarFrame = z.infer<typeof RadarFrame>;

export const ColorStop = z.object({ value: z.number(), color: z.string().regex(/^#([\da-f]{2}){3,4}$/i) });
export type ColorStop = z.infer<typeof ColorStop>;

/** What a frame list can be narrowed to. `future` is the hourly frames. */
export const RadarPart = z.enum(['national', 'local', 'nowcast', 'future']);
export type RadarPart = z.infer<typeof RadarPart>;

export const RadarReply = z.object({
  frames: z.array(RadarFrame).describe('Oldest first in each layer. Future frames are hourly.'),
  nowcast: z
    .array(RadarFrame)
    .describe('The next hour in steps of 5 minutes, from the motion of recent frames'),
  site: SiteId.nullable().describe('The radar behind the local frames'),
  workingSites: z.array(SiteId).describe('The radars with a recent scan'),
  baronLegend: z.array(ColorStop).optional().describe("The colours of Baron's national frames, by dBZ"),
  freshness: Freshness.describe('Of the national layer'),
});
export type RadarReply = z.infer<typeof RadarReply>;

export const RadarReading = z
  .object({ dbz: z.number().nullable().describe('Null for no echo'), validTime: Instant })
  .meta({ id: 'RadarReading' });
export type RadarReading = z.infer<typeof RadarReading>;

export const RadarPointReply = z.object({
  national: RadarReading.nullable().describe('Null with no coverage'),
  local: RadarReading.extend({ site: SiteId }).nullable().describe('Null with no coverage'),
  nowcast: z.array(RadarReading).describe('Steps with no coverage are left out'),
  freshness: Freshness.describe('Of the national layer'),
});
export type RadarPointReply = z.infer<typeof RadarPointReply>;
