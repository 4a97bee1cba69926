import { z } from 'zod';
import type { LatLon } from '../geo/point.ts';
import type { Instant } from '../time.ts';
import { paragraphs } from './text.ts';
import { Basis } from './version.ts';

export const LONGEST_NOTE = 500;

/** The longest that each kind of edit may stand before someone looks at it again. */
export const LONGEST_EDIT_HOURS = { cell: 2, storm: 24, status: 72 } as const;

const about = (kind: keyof typeof LONGEST_EDIT_HOURS) => ({
  subjectId: z.string().min(1).max(200),
  basis: Basis,
  lastsHours: z.number().min(0.25).max(LONGEST_EDIT_HOURS[kind]),
});

const between = (least: number, most: number): z.ZodNumber => {
  const error = `Enter ${least} to ${most}.`;
  return z.number({ error }).min(least, error).max(most, error);
};

export const CellJudgement = z
  .object({
    kind: z.literal('cell'),
    ...about('cell'),
    note: paragraphs(LONGEST_NOTE),
    motion: z.object({ headingDegrees: between(0, 360), speedKt: between(0, 120) }).nullable(),
    hidden: z.boolean(),
  })
  .refine(({ note, motion, hidden }) => note || motion || hidden, {
    path: ['note'],
    error: 'Write a note, correct the track or hide the cell.',
  });

export const StormJudgement = z.object({
  kind: z.literal('storm'),
  ...about('storm'),
  note: paragraphs(LONGEST_NOTE, 'Write the note.'),
});

export const StatusReport = z.object({
  kind: z.literal('status'),
  ...about('status'),
  status: z.enum(['open', 'closed'], { error: 'Choose open or closed.' }),
  note: paragraphs(LONGEST_NOTE),
});

/** What staff lay over a source: on a storm cell, a hurricane, or a shelter or route. Never on a warning. */
export const EditRequest = z.discriminatedUnion('kind', [CellJudgement, StormJudgement, StatusReport]);
export type EditRequest = z.infer<typeof EditRequest>;

interface Signature {
  /** A subject has one edit at a time: a newer one replaces it. */
  id: string;
  subjectName: string;
  author: string;
  editedAt: Instant;
  expiresAt: Instant;
}

export type Edit = Signature &
  (
    | (z.infer<typeof CellJudgement> & { position: LatLon })
    | z.infer<typeof StormJudgement>
    | z.infer<typeof StatusReport>
  );

/** Edits are stored as one kind of record. Each subject picks out its own. */
export type EditRecords = {
  edit: Edit;
  /** Kept until it would have expired, so that its removal can be undone. */
  'removed-edit': Edit;
};

/** What an edit does, without its note. */
export function effectOf(edit: EditRequest): string {
  if (edit.kind === 'status') return `Marked ${edit.status}`;
  if (edit.kind === 'cell' && edit.hidden) return 'Hidden as false';
  if (edit.kind === 'storm' || !edit.motion) return 'Note';
  return `Track set toward ${edit.motion.headingDegrees}° at ${edit.motion.speedKt} kt`;
}
