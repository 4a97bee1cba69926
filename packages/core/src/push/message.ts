import { z } from 'zod';
import type { Mode } from '../server-info.ts';
import { PushKind } from './kinds.ts';

export interface Wording {
  title: string;
  body: string;
}

export const PushData = z.object({
  /** What the push is about: an alert, a storm or a storm center update. */
  alertId: z.string(),
  locationId: z.string(),
  kind: PushKind,
  /** Stays the same when an alert is updated and its id changes. */
  eventKey: z.string(),
  /** The same on every try, so that the app can drop a repeat. */
  pushId: z.string(),
});
export type PushData = z.infer<typeof PushData>;

export const PushMessage = z.object({ title: z.string(), body: z.string(), data: PushData });
export type PushMessage = z.infer<typeof PushMessage>;

/** In UTF-16 units. Even at six bytes of JSON for each, a push stays under every provider's 4 kB. */
const LONGEST = { title: 100, body: 340 };

const MARKS: Record<Mode, string> = { live: '', replay: '', drill: 'DRILL: ' };

function cut(text: string, longest: number): string {
  if (text.length <= longest) return text;
  return `${text.slice(0, longest - 1).replace(/[\ud800-\udbff]$/, '')}…`;
}

/** The words as a phone shows them: marked in a drill, and cut to length. */
export function finishWording({ title, body }: Wording, mode: Mode): Wording {
  return { title: cut(MARKS[mode] + title, LONGEST.title), body: cut(body, LONGEST.body) };
}
