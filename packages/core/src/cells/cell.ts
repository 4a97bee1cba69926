import { z } from 'zod';
import { Freshness } from '../freshness.ts';
import { Area } from '../geo/geometry.ts';
import { LatLon } from '../geo/point.ts';
import { Instant } from '../time.ts';

export const Motion = z.object({
  headingDegrees: z.number().min(0).max(360).describe('Where it is going, clockwise from north'),
  speedKt: z.number().min(0).max(120),
});
export type Motion = z.infer<typeof Motion>;

const Percent = z.number().min(0).max(100);

/** What a meteorologist said or did about a cell. */
export const CellReview = z.object({
  author: z.string(),
  editedAt: Instant,
  note: z.string().nullable(),
  correctedTrack: z.boolean(),
});
export type CellReview = z.infer<typeof CellReview>;

/** One storm as the algorithms see it. It is guidance, never a warning. What is not known is null. */
export const StormCell = LatLon.extend({
  id: z.string(),
  otherIds: z.array(z.string()).describe('What the other trackers call the same storm'),
  trackedBy: z.array(z.string()).describe('"ProbSevere", and radar sites such as "TBW"'),
  observedAt: Instant,
  outline: Area,
  motion: Motion.nullable(),
  maxDbz: z.number().nullable(),
  hailInches: z.number().nullable(),
  flashesPerMinute: z.number().nullable(),
  chances: z
    .object({ severe: Percent, hail: Percent, wind: Percent, tornado: Percent })
    .nullable()
    .describe('Of severe weather within the hour'),
  rotation: z.enum(['mesocyclone', 'tornadoSignature']).nullable(),
  reviews: z.array(CellReview).describe('Newest first'),
}).meta({ id: 'StormCell' });
export type StormCell = z.infer<typeof StormCell>;

export const CellsReply = z.object({
  cells: z.array(StormCell),
  dismissed: z
    .array(LatLon.extend({ review: CellReview }))
    .describe('Cells that a meteorologist found false'),
  freshness: Freshness,
});
export type CellsReply = z.infer<typeof CellsReply>;
