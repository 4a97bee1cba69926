import { DAY, MINUTE } from '@storm/core/time';
import type { PushContext } from '../context.ts';
import type { Recipient } from '../matching/rechecks.ts';
import { BATCH_SIZES, type Outcome, type Provider } from '../providers/provider.ts';
import { chunksOf } from '../support.ts';
import type { PushDb } from '../tables.ts';
import { heedRejections, type Rejections } from './rejections.ts';
import { packTickets, ticketsIn, type BatchTickets } from './tickets.ts';
import { eventsOf, takeBack, type Undelivered } from './undelivered.ts';

const MOST_PER_REQUEST = 1000;
const READY_AFTER_MS = 15 * MINUTE;
const ERASED_AFTER_MS = DAY;

/** A replay that polls faster also asks for receipts sooner. */
const nextAsking = ({ clock, settings }: PushContext): number =>
  Math.round(clock.now() + (settings.pollEveryMs ?? READY_AFTER_MS));

/** Takes the packed tickets of each batch. */
export async function keepTickets(
  db: PushDb,
  context: PushContext,
  lines: string[],
  sentAt: number,
): Promise<void> {
  if (!lines.length) return;
  const times = { sent_at: sentAt, due_at: nextAsking(context) };
  const rows = chunksOf(lines, MOST_PER_REQUEST / BATCH_SIZES.expo).map((chunk) => ({
    ...times,
    tickets: chunk.join('\n'),
  }));
  await db.insertInto('push_receipts').values(rows).execute();
}

const isOurFault = (receipt: Outcome | undefined): boolean =>
  receipt?.result === 'refused' && !!receipt.isOurFault;

const isFailure = (receipt: Outcome | undefined): boolean =>
  receipt?.result === 'gone' || receipt?.result === 'refused';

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

/** Acts on the receipts that tell of a push that never arrived. */
async function heedFailures(
  context: PushContext,
  batches: BatchTickets[],
  receipts: Map<string, Outcome>,
  sentAt: number,
): Promise<void> {
  const { notices, ledger } = context;
  const rejections: Rejections[] = [];
  const undelivered: Undelivered[] = [];
  for (const { noticeId, tickets } of whose(batches, receipts, isFailure)) {
    const recipients = (test: (receipt: Outcome) => boolean): Recipient[] =>
      tickets.filter(([id]) => test(receipts.get(id)!)).map(([, place, part]) => ({ place, part }));
    const notice = (await notices.exists(noticeId)) ? await notices.get(noticeId) : undefined;
    rejections.push({
      notice,
      gone: recipients(({ result }) => result === 'gone'),
      refused: recipients((receipt) => receipt.result === 'refused' && !isOurFault(receipt)),
    });
    // The operator may have mended the credentials in the quarter of an hour since.
    if (notice) undelivered.push({ notice, recipients: recipients(isOurFault), recheckAt: 0 });
  }
  undelivered.push(...rejections.flatMap(await heedRejections(context, rejections, sentAt)));
  if (undelivered.length)
    await ledger.update(eventsOf(undelivered), (db, ledgerOf) => takeBack(db, ledgerOf, undelivered));
}

/** They were counted as sent when Expo took them. */
async function countFailures(db: PushDb, failures: BatchTickets[]): Promise<void> {
  // In the order in which `settle` takes these rows, so that the two cannot wait for each other.
  for (const { noticeId, tickets } of failures.toSorted((a, b) => a.noticeId - b.noticeId)) {
    await db
      .updateTable('push_notices')
      .set((is) => ({ sent: is('sent', '-', tickets.length), failed: is('failed', '+', tickets.length) }))
      .where('id', '=', noticeId)
      .execute();
  }
}

function report({ log, providerHealth }: PushContext, receipts: Outcome[]): void {
  const sent = receipts.filter(({ result }) => result === 'sent').length;
  providerHealth.note('expo', { sent, failed: receipts.filter(isOurFault).length }, 'receipts');
  const reasons = receipts.flatMap((receipt) => ('reason' in receipt ? receipt.reason : []));
  if (reasons.length)
    log.warn({ pushes: reasons.length, reasons: [...new Set(reasons)] }, 'Expo could not deliver pushes');
}

/** Expo may report a dead token or wrong credentials only in the receipt. One that is not ready is asked for again. */
export async function readReceipts(
  context: PushContext,
  receiptsFor: NonNullable<Provider['receiptsFor']>,
): Promise<void> {
  const { db, clock, jobs } = context;
  const now = clock.now();
  await db
    .deleteFrom('push_receipts')
    .where('sent_at', '<', now - ERASED_AFTER_MS)
    .execute();
  while (!jobs.signal.aborted) {
    const row = await db
      .updateTable('push_receipts')
      .set({ due_at: Math.max(now + 1, nextAsking(context)) })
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
    await heedFailures(context, batches, receipts, row.sent_at);
    report(context, [...receipts.values()]);

    const unready = whose(batches, receipts, (receipt) => !receipt);
    await db.transaction().execute(async (transaction) => {
      const change = unready.length
        ? transaction
            .updateTable('push_receipts')
            .set({ tickets: unready.map(packTickets).join('\n') })
            .where('id', '=', row.id)
        : transaction.deleteFrom('push_receipts').where('id', '=', row.id);
      await change.execute();
      await countFailures(transaction, whose(batches, receipts, isFailure));
    });
  }
}
