// The ledger notes a phone when its push is queued. If the push never arrives, a later one must not be held back.
import { PUSH_KINDS } from '@storm/core/push/kinds';
import type { ProviderName } from '@storm/core/push/registration';
import { deviceOf, slotOf } from '../devices/grid.ts';
import { unnoteEvent, type Book } from '../matching/once.ts';
import { CAUGHT_UP, recheckRows, storeRechecks, type Recipient } from '../matching/rechecks.ts';
import type { StoredNotice } from '../notices.ts';
import type { PushDb } from '../tables.ts';

export interface Untold {
  notice: StoredNotice;
  recipients: Recipient[];
  /** When to hold their phones against the active alerts and orders again, if the notice is of one. */
  lookAt: number;
  /** For pushes that were given up: the provider that has to be back first. */
  awaits?: ProviderName;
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
  const givenUp = [...new Set(eventsOf(untold.filter(({ awaits }) => awaits)))];
  // Opening their books has just set `active_at` to now.
  const marked = db.updateTable('push_events').set((is) => ({ given_up_at: is.ref('active_at') }));
  if (givenUp.length) await marked.where('key', 'in', givenUp).execute();
  const rows = untold.flatMap(({ notice, recipients, lookAt, awaits = null }) => {
    if (!CAUGHT_UP.includes(notice.kind)) return [];
    const looks = recipients.map(({ place }) => ({ device: deviceOf(place), newSlots: 0 }));
    return recheckRows(looks, lookAt).map((row) => ({ ...row, awaits }));
  });
  await storeRechecks(db, rows);
}
