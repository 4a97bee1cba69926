import { DAY, MINUTE } from '@storm/core/time';
import type { Machinery } from '../machinery.ts';
import type { Provider } from '../providers/provider.ts';
import { chunksOf } from '../support.ts';
import type { PushDb } from '../tables.ts';

export type Ticket = [id: string, device: number];

const MOST_PER_REQUEST = 1000;
const READY_AFTER_MS = 15 * MINUTE;
const ERASED_AFTER_MS = DAY;

/** A replay that polls faster also asks for receipts sooner. */
const nextAsking = ({ clock, settings }: Machinery): number =>
  Math.round(clock.now() + (settings.pollEveryMs ?? READY_AFTER_MS));

export async function keepTickets(
  db: PushDb,
  machinery: Machinery,
  tickets: Ticket[],
  sentAt: number,
): Promise<void> {
  if (!tickets.length) return;
  const times = { sent_at: sentAt, due_at: nextAsking(machinery) };
  const rows = chunksOf(tickets, MOST_PER_REQUEST).map((chunk) => ({
    ...times,
    tickets: JSON.stringify(chunk),
  }));
  await db.insertInto('push_receipts').values(rows).execute();
}

/** Expo may report a dead token only in the receipt. A receipt that is not ready is asked for again. */
export async function readReceipts(
  machinery: Machinery,
  receiptsFor: NonNullable<Provider['receiptsFor']>,
): Promise<void> {
  const { db, clock, devices, jobs, log } = machinery;
  const now = clock.now();
  await db
    .deleteFrom('push_receipts')
    .where('sent_at', '<', now - ERASED_AFTER_MS)
    .execute();
  while (!jobs.signal.aborted) {
    const row = await db
      .updateTable('push_receipts')
      .set({ due_at: Math.max(now + 1, nextAsking(machinery)) })
      .where(
        'id',
        '=',
        db.selectFrom('push_receipts').select('id').where('due_at', '<=', now).orderBy('id').limit(1),
      )
      .where('due_at', '<=', now)
      .returningAll()
      .executeTakeFirst();
    if (!row) return;

    const tickets: Ticket[] = JSON.parse(row.tickets);
    const receipts = await receiptsFor(tickets.map(([id]) => id));
    const gone = tickets.filter(([id]) => receipts.get(id)?.result === 'gone');
    await devices.remove(
      gone.map(([, device]) => device),
      row.sent_at,
    );
    const reasons = [...receipts.values()].flatMap((receipt) => ('reason' in receipt ? receipt.reason : []));
    if (reasons.length)
      log.warn({ pushes: reasons.length, reasons: [...new Set(reasons)] }, 'Expo could not deliver pushes');

    const unready = tickets.filter(([id]) => !receipts.has(id));
    const change = unready.length
      ? db
          .updateTable('push_receipts')
          .set({ tickets: JSON.stringify(unready) })
          .where('id', '=', row.id)
      : db.deleteFrom('push_receipts').where('id', '=', row.id);
    await change.execute();
  }
}
