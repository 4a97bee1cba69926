// Several reads in one request, for a phone that renews what it already has.
import { z } from 'zod';

/** Public reads that end by themselves. No stream, tile or staff route may be among them. */
const ROUTES = new Set([
  '/alerts/shapes',
  '/cells',
  '/conditions',
  '/evac',
  '/evac/closures',
  '/evac/shelters',
  '/evac/surge',
  '/forecast',
  '/lightning',
  '/radar',
  '/radar/point',
  '/radar/sketch',
  '/satellite',
  '/stations',
  '/storms',
  '/storms/chances',
  '/storms/models',
  '/tropics',
  '/water',
  '/water/gauges',
]);

export const MOST_BATCHED = 16;

export const isBatchable = (path: string): boolean => ROUTES.has(path.split('?')[0]!);

const Read = z.object({
  path: z
    .string()
    .max(300)
    .refine(isBatchable, `expected one of ${[...ROUTES].join(', ')}`)
    .describe('With its query'),
  etag: z
    .string()
    .regex(/^[!-~]{1,100}$/)
    .optional()
    .describe('Of the reply that the caller holds'),
});
export type BatchRead = z.infer<typeof Read>;

export const BatchRequest = z.object({ reads: z.array(Read).min(1).max(MOST_BATCHED) });

const Part = z.object({
  json: z.string().optional().describe("The reply's body. Absent when the one with that ETag still stands."),
  etag: z.string().optional(),
  checkedAt: z.string().optional().describe("When the reply's source was last checked"),
});
export type BatchPart = z.infer<typeof Part>;

export const BatchReply = z.object({
  parts: z
    .array(Part.nullable())
    .describe(
      'In the order asked. Null for a reply that is large, slow or an error, and for all when the server is behind: ask for that one by itself.',
    ),
});
export type BatchReply = z.infer<typeof BatchReply>;
