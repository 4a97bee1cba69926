import { z } from 'zod';
import { NoticeTopic } from '../alerts/alert.ts';
import { Area, contains, distanceToKm } from '../geo/geometry.ts';
import { MAYBE, NO, YES, type Residence } from '../orders/covers.ts';
import { shareAny } from '../share-any.ts';
import { Instant } from '../time.ts';

/** `limited` takes in any words that are not a plain yes or no. */
export const Reentry = z.enum(['open', 'limited', 'closed'], { error: 'Choose who may go back.' });
export type Reentry = z.infer<typeof Reentry>;

/** What local officials tell the public that is neither a warning nor an order. A queued push is a `Notice`. */
export const PublicNotice = z
  .object({
    id: z.string(),
    eventKey: z.string().optional().describe('Of its alert, if it has one'),
    topics: z.array(NoticeTopic),
    reentry: Reentry.optional().describe('With the topic `re-entry`. Only staff can give `open`.'),
    sender: z.string(),
    readBy: z.enum(['rules', 'staff']),
    issuedAt: Instant,
    endsAt: Instant.describe("Read by rules, it is only the end of the county's message"),
    area: Area.nullable().describe('Without one and without zones, it is for the whole county'),
    zones: z.array(z.string()),
    text: z.string().describe('The exact words'),
    spanish: z.string().optional(),
  })
  .meta({ id: 'PublicNotice' });
export type PublicNotice = z.infer<typeof PublicNotice>;

/** A county that has a notice in force, or that a storm has lately left. */
export const CountyRecovery = z
  .object({
    county: z.string(),
    stormEndedAt: Instant.nullable().describe('When its last tropical warning ended. Null while one stands.'),
    notices: z.array(PublicNotice).describe('Newest first'),
  })
  .meta({ id: 'CountyRecovery' });
export type CountyRecovery = z.infer<typeof CountyRecovery>;

/** How far from its point a home in a general area may be. */
const GENERAL_AREA_KM = 10;

/** `NO`, `MAYBE` or `YES`, for a home in the notice's county. */
export function noticeCovers({ area, zones, readBy }: PublicNotice, home: Residence): number {
  if (area && home.isGeneralArea) return distanceToKm(area, home.point) <= GENERAL_AREA_KM ? MAYBE : NO;
  if (area) return contains(area, home.point) ? YES : NO;
  // A county sends to all of its phones what its words keep to one island.
  if (!zones.length) return readBy === 'staff' ? YES : MAYBE;
  if (home.zones && !shareAny(home.zones, zones)) return NO;
  return home.zones && !home.isGeneralArea ? YES : MAYBE;
}

const rankOf = ({ topics }: PublicNotice): number => NoticeTopic.options.indexOf(topics[0]!);

/** Those in force that may be meant for a home, the most pressing topic first and then the newest. */
export function noticesFor(
  recovery: readonly CountyRecovery[],
  home: Residence,
  now: number,
): PublicNotice[] {
  const all = recovery
    .filter(({ county }) => home.counties.includes(county))
    .flatMap(({ county, notices }) =>
      // Zones of one name are different places in two counties.
      notices.filter(({ zones }) => county === home.counties[0] || !zones.length),
    )
    .filter((notice) => now < Date.parse(notice.endsAt) && noticeCovers(notice, home) !== NO);
  return [...new Map(all.map((notice) => [notice.id, notice])).values()].sort(
    (a, b) => rankOf(a) - rankOf(b) || b.issuedAt.localeCompare(a.issuedAt),
  );
}
