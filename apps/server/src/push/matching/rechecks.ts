import type { LatLon } from '@storm/core/geo/point';
import type { PushKind } from '@storm/core/push/kinds';
import type { Insertable } from 'kysely';
import { deviceOf } from '../devices/grid.ts';
import { chunksOf } from '../support.ts';
import type { PushDb, PushTables } from '../tables.ts';

/** The kinds of notice that a recheck of a phone finds again for as long as they stand. */
export const CAUGHT_UP: PushKind[] = ['alert', 'summary', 'order'];

/** A phone to hold against the active alerts and orders. */
export interface Recheck {
  device: number;
  /** A bit for each place that its owner has just added, moved or changed. */
  newSlots: number;
  /** Where the places that were just moved or removed had been. */
  left?: (LatLon & { slot: number })[];
}

/** A place to be told of a notice, and the part of the notice that covers it. */
export interface Recipient {
  place: number;
  part: number;
}

export const phonesOf = (recipients: Recipient[]): Recheck[] =>
  recipients.map(({ place }) => ({ device: deviceOf(place), newSlots: 0 }));

/** Few enough that checking them does not hold up the event loop. */
export const MOST_PER_RECHECK = 200;

type Row = Insertable<PushTables['push_rechecks']>;

export function recheckRows(
  entries: readonly (Recheck | Recipient)[],
  dueAt: number,
  noticeId: number | null = null,
): Row[] {
  return chunksOf(entries, MOST_PER_RECHECK).map((chunk) => ({
    due_at: dueAt,
    notice_id: noticeId,
    entries: JSON.stringify(chunk),
  }));
}

export async function storeRechecks(db: PushDb, rows: Row[]): Promise<void> {
  if (rows.length) await db.insertInto('push_rechecks').values(rows).execute();
}

/** For phones in their quiet hours, by when those end. */
export const storeHeld = (db: PushDb, held: Map<number, Recheck[]>): Promise<void> =>
  storeRechecks(
    db,
    [...held].flatMap(([until, waiting]) => recheckRows(waiting, until)),
  );
