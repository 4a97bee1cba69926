import { z } from 'zod';
import { AlertLevel } from '../alerts/alert.ts';
import { Freshness } from '../freshness.ts';
import { Severity } from '../severity.ts';
import { Instant } from '../time.ts';
import { Translations } from './place-update.ts';

export const FeedSource = z.enum(['nws_office', 'nhc', 'transport', 'storm_center', 'emergency_mgmt']);
export type FeedSource = z.infer<typeof FeedSource>;

/** Links open outside the app, so no other scheme is ever passed on. */
export const WebAddress = z.url({ protocol: /^https?$/ });

/** What only the storm center's own updates have. */
const StaffFields = z.object({
  severity: Severity,
  expiresAt: Instant.nullable(),
  translations: Translations,
  audioUrl: z.string().nullable().describe('A path on this server'),
  correctedAt: Instant.nullable(),
  retraction: z.object({ at: Instant, reason: z.string() }).nullable(),
});

const BasicItem = z.object({
  id: z.string(),
  title: z.string(),
  body: z.string().describe('Plain text'),
  publishedAt: Instant,
  author: z.string(),
});

export const StormCenterUpdate = BasicItem.extend({ ...StaffFields.shape, areaDesc: z.string() });
export type StormCenterUpdate = z.infer<typeof StormCenterUpdate>;

export const FeedItem = BasicItem.extend({
  ...StaffFields.partial().shape,
  source: FeedSource,
  url: WebAddress.nullable(),
  headline: z.string().optional().describe("A bulletin's own headline"),
  level: AlertLevel.optional().describe('Of a local alert: the level whose colour it wears'),
  isBackground: z
    .boolean()
    .optional()
    .describe('It is written for specialists, replaced by a newer item, or about something far away'),
  areaDesc: z.string().optional(),
  closed: z.boolean().optional().describe('A road is closed'),
  distanceKm: z.number().optional().describe('From the point asked about'),
}).meta({ id: 'FeedItem' });
export type FeedItem = z.infer<typeof FeedItem>;

/** On one page. */
export const MOST_FEED_ITEMS = 200;

export const FeedReply = z.object({
  items: z.array(FeedItem),
  total: z.number().describe('How many items there are on all pages'),
  freshness: Freshness,
});
export type FeedReply = z.infer<typeof FeedReply>;
