import { DAY, MINUTE } from '@storm/core/time';
import { deviceOf } from '../devices/grid.ts';
import type { Machinery } from '../machinery.ts';
import { BATCH_SIZES, type Outcome, type Provider } from '../providers/provider.ts';
import { chunksOf } from '../support.ts';
import type { PushDb } from '../tables.ts';
import { packTickets, ticketsIn, type BatchTickets } from './tickets.ts';
import { eventsOf, takeBack, type Untold } from './untold.ts';

const MOST_PER_REQUEST = 1000;
const READY_AFTER_MS = 15 * MINUTE;
const ERASED_AFTER_MS = DAY;

/** A replay that polls faster also asks for receipts sooner. */
const nextAsking = ({ clock, settings }: Machinery): number =>
  Math.round(clock.now() + (settings.pollEveryMs ?? READY_AFTER_MS));

/** Takes the packed tickets of each batch. */
export async function keepTickets(
  db: PushDb,
  machinery: Machinery,
  lines: string[],
  sentAt: number,
): Promise<void> {
  if (!lines.length) return;
  const times = { sent_at: sentAt, due_at: nextAsking(machinery) };
  const rows = chunksOf(lines, MOST_PER_REQUEST / BATCH_SIZES.expo).map((chunk) => ({
    ...times,
    tickets: chunk.join('\n'),
  }));
  await db.insertInto('push_receipts').values(rows).execute();
}

const isOurFault = (receipt: Outcome | undefined): boolean =>
  receipt?.result === 'refused' && !!receipt.isOurFault;

/** Of these batches' tickets, those whose receipts pass a test. */
function whose(
  batches: BatchTickets[],
  receipts: Map<string, Outcome>,
  test: (receipt: Outcome | undefined) => boolean,
): BatchTickets[] {
  return batches
    .map(({ noticeId, tickets }) => ({ noticeId, tickets: tickets.filter(([id]) => test(receipts.get(id))) }))
    .filter(({ tickets }) => tickets.length);
}

/** The operator may have mended the credentials in the quarter of an hour since. */
async function offerAgain({ notices, ledger }: Machinery, batches: BatchTickets[]): Promise<void> {
  const untold: Untold[] = [];
  for (const { noticeId, tickets } of batches) {
    if (!(await notices.exists(noticeId))) continue;
    const recipients = tickets.map(([, place, part]) => ({ place, part }));
    untold.push({ notice: await notices.get(noticeId), recipients, lookAt: 0 });
  }
  if (untold.length) await ledger.update(eventsOf(untold), (db, bookOf) => takeBack(db, bookOf, untold));
}

function report({ log, providerHealth }: Machinery, receipts: Outcome[]): void {
  const sent = receipts.filter(({ result }) => result === 'sent').length;
  providerHealth.note('expo', { sent, failed: receipts.filter(isOurFault).length }, 'receipts');
  const reasons = receipts.flatMap((receipt) => ('reason' in receipt ? receipt.reason : []));
  if (reasons.length)
    log.warn({ pushes: reasons.length, reasons: [...new Set(reasons)] }, 'Expo could not deliver pushes');
}

/** Expo may report a dead token or wrong credentials only in the receipt. One that is not ready is asked for again. */
export async function readReceipts(
  machinery: Machinery,
  receiptsFor: NonNullable<Provider['receiptsFor']>,
): Promise<void> {
  const { db, clock, devices, jobs } = machinery;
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

    const batches = ticketsIn(row.tickets);
    const receipts = await receiptsFor(batches.flatMap(({ tickets }) => tickets.map(([id]) => id)));
    const gone = whose(batches, receipts, (receipt) => receipt?.result === 'gone');
    await devices.remove(
      gone.flatMap(({ tickets }) => tickets.map(([, place]) => deviceOf(place))),
      row.sent_at,
    );
    await offerAgain(machinery, whose(batches, receipts, isOurFault));
    report(machinery, [...receipts.values()]);

    const unready = whose(batches, receipts, (receipt) => !receipt);
    const change = unready.length
      ? db
          .updateTable('push_receipts')
          .set({ tickets: unready.map(packTickets).join('\n') })
          .where('id', '=', row.id)
      : db.deleteFrom('push_receipts').where('id', '=', row.id);
    await change.execute();
  }
}
