// The ledger notes a phone when its push is queued. If the push never arrives, a later one must not be held back.
import { PUSH_KINDS } from '@storm/core/push/kinds';
import { deviceOf, slotOf } from '../devices/grid.ts';
import { unnoteEvent, type Book } from '../matching/once.ts';
import { recheckRows, type Recipient } from '../matching/rechecks.ts';
import type { StoredNotice } from '../notices.ts';
import type { PushDb } from '../tables.ts';

export interface Untold {
  notice: StoredNotice;
  recipients: Recipient[];
  /** When to hold their phones against the active alerts again, if the notice is of an alert. */
  lookAt?: number;
}

function entriesOf({
  notice: { kind, parts, eventKey },
  recipients,
}: Untold): [key: string, place: number][] {
  if (PUSH_KINDS[kind].ration) return [];
  return recipients.flatMap(({ place, part }) =>
    (parts[part]!.eventKeys ?? [eventKey]).map((key): [string, number] => [key, place]),
  );
}

/** The events whose books `takeBack` needs. */
export const eventsOf = (untold: Untold[]): string[] => untold.flatMap(entriesOf).map(([key]) => key);

export async function takeBack(db: PushDb, bookOf: (key: string) => Book, untold: Untold[]): Promise<void> {
  for (const [key, place] of untold.flatMap(entriesOf))
    unnoteEvent(bookOf(key), deviceOf(place), slotOf(place));
  const givenUp = [...new Set(eventsOf(untold.filter(({ lookAt }) => lookAt === undefined)))];
  // Opening their books has just set `active_at` to now.
  const marked = db.updateTable('push_events').set((is) => ({ given_up_at: is.ref('active_at') }));
  if (givenUp.length) await marked.where('key', 'in', givenUp).execute();
  const rows = untold.flatMap(({ notice, recipients, lookAt }) => {
    if (lookAt === undefined || !['alert', 'summary'].includes(notice.kind)) return [];
    const looks = recipients.map(({ place }) => ({ device: deviceOf(place), newSlots: 0 }));
    return recheckRows(looks, lookAt);
  });
  if (rows.length) await db.insertInto('push_rechecks').values(rows).execute();
}
