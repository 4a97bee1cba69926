import { z } from 'zod';
import type { Area } from '../geo/geometry.ts';
import type { Language } from '../language.ts';
import { OrderLevel } from '../orders/order.ts';
import type { Tone } from '../push/kinds.ts';
import type { Wording } from '../push/message.ts';
import { Instant } from '../time.ts';
import { CountyFips, Target } from './target.ts';
import { line, paragraphs } from './text.ts';
import { LONGEST_UPDATE_HOURS, UpdateContent } from './update.ts';
import { Basis } from './version.ts';

/** The browser makes it up with the draft, which is why a retry cannot publish twice. */
export const BulletinId = z.string().regex(/^[\w-]{16,64}$/, 'expected 16 to 64 letters, digits or dashes');

/** The declined or lapsed bulletin that a draft replaces. */
const Reworked = BulletinId.optional();
const Hours = z.number().min(0.5).max(LONGEST_UPDATE_HOURS);
const Zones = z.array(z.string().max(40)).max(50);
const Homes = z.array(z.literal('mobile')).max(1).optional();
const NOBODY = { path: ['zones'], error: 'Choose at least one zone or kind of home.' };

export const LONGEST_INSTRUCTIONS = 1000;

export const NewUpdate = z.object({
  kind: z.literal('update'),
  content: UpdateContent,
  target: Target,
  lastsHours: Hours,
  push: z.boolean(),
  reworks: Reworked,
});

export const Correction = z.object({
  kind: z.literal('correction'),
  updateId: BulletinId,
  basis: Basis,
  content: UpdateContent,
  /** Null keeps the update's expiry. */
  lastsHours: Hours.nullable(),
});

export const Retraction = z.object({
  kind: z.literal('retraction'),
  updateId: BulletinId,
  basis: Basis,
  reason: paragraphs(300, 'Tell readers why, and what holds instead.'),
});

export const NewOrder = z
  .object({
    kind: z.literal('order'),
    countyFips: CountyFips,
    basis: Basis,
    zones: Zones,
    /** Wherever in the county they stand. */
    homes: Homes,
    level: OrderLevel,
    deadline: Instant.nullish(),
    text: paragraphs(LONGEST_INSTRUCTIONS, "Give the county's instructions."),
    spanish: paragraphs(LONGEST_INSTRUCTIONS).optional(),
    creole: paragraphs(LONGEST_INSTRUCTIONS).optional(),
    reworks: Reworked,
  })
  .refine(({ zones, homes }) => zones.length || homes?.length, NOBODY);

export const Lifting = z
  .object({
    kind: z.literal('lifting'),
    countyFips: CountyFips,
    basis: Basis,
    zones: Zones,
    homes: Homes,
    everything: z.boolean().optional(),
    reworks: Reworked,
  })
  .refine(({ zones, homes, everything }) => everything || zones.length || homes?.length, NOBODY);

/** The push of a county notice that staff have posted. */
export const NoticePush = z.object({ kind: z.literal('notice'), noticeId: z.string().max(64) });

/** Anything that staff send to the public. Each kind is reviewed, confirmed and approved the same way. */
export const Draft = z.discriminatedUnion('kind', [
  NewUpdate,
  Correction,
  Retraction,
  NewOrder,
  Lifting,
  NoticePush,
]);
export type Draft = z.infer<typeof Draft>;
export type DraftOf<Kind extends Draft['kind']> = Extract<Draft, { kind: Kind }>;

export const Confirmation = z.object({ confirmation: z.string().max(100).default('') });
export const Submission = Confirmation.extend({ id: BulletinId, draft: Draft });
export type Submission = z.infer<typeof Submission>;

export const TestSend = z.object({ draft: Draft, phoneCode: line(40, 'Enter the code that the app shows.') });

export interface Bulletin {
  id: string;
  draft: Draft;
  /** One line that says what it does. */
  summary: string;
  author: { username: string; name: string };
  submittedAt: Instant;
  state: 'waiting' | 'released' | 'declined';
  /** The name of whoever approved or declined it. */
  decidedBy: string | null;
}

/** What a draft would do if it were released now. */
export interface Review {
  summary: string;
  areaDesc: string;
  area: Area;
  /** Null if nothing is pushed. */
  push: {
    phones: number;
    /** `both` is a correction of a push that is still going out. */
    to: 'area' | 'earlier-recipients' | 'both';
    tone: Tone;
    notifications: Record<Language, Wording>;
  } | null;
  /** What has to be typed before it can go. */
  phrase: string | null;
  needsApprover: boolean;
}
