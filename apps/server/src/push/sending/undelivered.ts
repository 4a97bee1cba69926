// The ledger notes a phone when its push is queued. If the push never arrives, a later one must not be held back.
import { PUSH_KINDS } from '@storm/core/push/kinds';
import type { ProviderName } from '@storm/core/push/registration';
import { deviceOf, slotOf } from '../devices/grid.ts';
import { unnoteEvent, type EventLedger } from '../matching/once.ts';
import { CAUGHT_UP, phonesOf, recheckRows, storeRechecks, type Recipient } from '../matching/rechecks.ts';
import type { StoredNotice } from '../notices.ts';
import type { PushDb } from '../tables.ts';

export interface Undelivered {
  notice: StoredNotice;
  recipients: Recipient[];
  /** When to hold their phones against the active alerts and orders again, if the notice is of one. */
  recheckAt: number;
  /** For pushes that were given up: the provider that has to be back first. */
  awaits?: ProviderName;
}

type Entry = [key: string, place: number, threat: number];

function entriesOf({ notice: { kind, parts, eventKey, threat }, recipients }: Undelivered): Entry[] {
  if (PUSH_KINDS[kind].frequencyCap) return [];
  return recipients.flatMap(({ place, part }): Entry[] => {
    // A summary does not keep the threat of each of its events, so all that was noted of them is taken back.
    const summarised = parts[part]!.eventKeys?.map((key): Entry => [key, place, Infinity]);
    return summarised ?? [[eventKey, place, threat]];
  });
}

/** The events whose ledgers `takeBack` needs. */
export const eventsOf = (undelivered: Undelivered[]): string[] =>
  undelivered.flatMap(entriesOf).map(([key]) => key);

export async function takeBack(
  db: PushDb,
  ledgerOf: (key: string) => EventLedger,
  undelivered: Undelivered[],
): Promise<void> {
  for (const [key, place, threat] of undelivered.flatMap(entriesOf))
    unnoteEvent(ledgerOf(key), deviceOf(place), slotOf(place), threat);
  const givenUp = [...new Set(eventsOf(undelivered.filter(({ awaits }) => awaits)))];
  // Opening their ledgers has just set `active_at` to now.
  const marked = db.updateTable('push_events').set((is) => ({ given_up_at: is.ref('active_at') }));
  if (givenUp.length) await marked.where('key', 'in', givenUp).execute();
  const rows = undelivered.flatMap(({ notice, recipients, recheckAt, awaits = null }) => {
    if (!CAUGHT_UP.includes(notice.kind)) return [];
    return recheckRows(phonesOf(recipients), recheckAt).map((row) => ({ ...row, awaits }));
  });
  await storeRechecks(db, rows);
}
