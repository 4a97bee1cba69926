import { z } from 'zod';
import { Freshness } from '../freshness.ts';
import { Area, Point } from '../geo/geometry.ts';
import { HOUR, Instant } from '../time.ts';

const Percent = z.number().min(0).max(100).nullable();

/** Where a storm may form, which is not where it would go. */
export const OutlookArea = z
  .object({
    name: z.string().nullable().describe('Such as "Eastern Tropical Atlantic"'),
    chance2Day: Percent,
    chance7Day: Percent,
    text: z.string(),
    geometry: z
      .union([Area, Point])
      .nullable()
      .describe('A point where the center draws no area. Null if its shape could not be read.'),
    position: Point.nullable().describe('Where the disturbance is now, if it exists yet'),
  })
  .meta({ id: 'OutlookArea' });
export type OutlookArea = z.infer<typeof OutlookArea>;

export const TropicsReply = z.object({
  issuedAt: Instant.nullable(),
  areas: z.array(OutlookArea),
  freshness: Freshness,
});
export type TropicsReply = z.infer<typeof TropicsReply>;

/** In season an outlook comes every six hours, up to 45 minutes early. This allows for one that is missed. */
const OUTLOOK_LASTS_MS = 13 * HOUR;

/** Routine outlooks run from the morning of May 15 to the evening of November 30. */
function isOutlookSeason(time: number): boolean {
  const year = new Date(time).getUTCFullYear();
  return time >= Date.UTC(year, 4, 15, 13) && time < Date.UTC(year, 11, 1);
}

/** Out of season the last outlook stays up for months, and a new one comes only if something may form. */
export function outlookStanding(issuedAt: Instant | null, now: number): 'current' | 'off-season' | 'old' {
  if (!issuedAt) return 'old';
  if (now - Date.parse(issuedAt) < OUTLOOK_LASTS_MS) return 'current';
  return isOutlookSeason(now) ? 'old' : 'off-season';
}

/** The center's own three classes. */
export function chanceLevel(percent: number | null): 'low' | 'medium' | 'high' | 'unknown' {
  if (percent === null) return 'unknown';
  return percent > 60 ? 'high' : percent >= 40 ? 'medium' : 'low';
}
