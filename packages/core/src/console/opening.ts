import { z } from 'zod';
import type { Target } from './target.ts';
import type { UpdateContent } from './update.ts';

const Id = z.string().min(1).max(200);

/** The weather that an update is begun from: an alert's event key, a hurricane's id or a storm cell's. */
export const Occasion = z.union(
  [z.object({ warning: Id }), z.object({ storm: Id }), z.object({ cell: Id })],
  {
    error: 'expected a warning, a storm or a cell',
  },
);
export type Occasion = z.infer<typeof Occasion>;

/** A first draft about an occasion, in the words that the app itself has for it. */
export interface Opening {
  /** Such as "Tornado Warning". */
  name: string;
  content: UpdateContent;
  target: Target;
  /** How long the occasion has to run. */
  lastsHours: number;
  /** For a template's blanks of these names. */
  blanks: { storm?: string; place?: string };
}

export interface ListedOccasion {
  occasion: Occasion;
  name: string;
  /** Where it is, or how strong. */
  detail: string;
}
