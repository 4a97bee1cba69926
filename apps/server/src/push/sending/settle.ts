import { groupBy } from '@storm/core/group-by';
import { PUSH_KINDS } from '@storm/core/push/kinds';
import type { ProviderName } from '@storm/core/push/registration';
import { MINUTE, SECOND } from '@storm/core/time';
import { deviceOf, slotOf } from '../devices/grid.ts';
import type { Machinery } from '../machinery.ts';
import { unnoteEvent } from '../matching/once.ts';
import { recheckRows, type Look, type Recipient } from '../matching/rechecks.ts';
import type { StoredNotice } from '../notices.ts';
import type { Outcome } from '../providers/provider.ts';
import { addTo } from '../support.ts';
import type { PushDb } from '../tables.ts';
import type { Batch } from './outbox.ts';
import { keepTickets, type Ticket } from './receipts.ts';

/** A push that was never handed over: its alert ended, it was stopped, or its place is gone. */
export const WITHDRAWN = { result: 'withdrawn' } as const;

export interface Attempt {
  batch: Batch;
  notice: StoredNotice;
  /** One for each recipient. */
  outcomes: (Outcome | typeof WITHDRAWN)[];
}

const RETRY_WINDOW_MS = 10 * MINUTE;
/** Providers ask that a push refused for its credentials is not simply retried, but the operator may mend them. */
const AFTER_OUR_FAULT_MS = 5 * MINUTE;

export function backoffMs(attempts: number): number {
  return Math.min(SECOND * 2 ** (attempts - 1), MINUTE) * (1 + Math.random() / 4);
}

/** An attempt's recipients, sorted by what is to become of them. */
class Reckoning {
  readonly attempt: Attempt;
  readonly tickets: Ticket[] = [];
  readonly gone: number[] = [];
  readonly withdrawn: Recipient[] = [];
  readonly refusedForUs: Recipient[] = [];
  readonly reasons = new Set<string>();
  again: Recipient[] = [];
  givenUp: Recipient[] = [];
  sent = 0;
  retryAt: number;
  pauseUntil = 0;

  constructor(attempt: Attempt, now: number) {
    const { batch, outcomes } = (this.attempt = attempt);
    this.retryAt = now + backoffMs(batch.attempts);
    outcomes.forEach((outcome, index) => {
      const recipient = batch.recipients[index]!;
      if (outcome.result === 'sent') {
        this.sent++;
        if (outcome.ticket) this.tickets.push([outcome.ticket, deviceOf(recipient.place)]);
      } else if (outcome.result === 'gone') this.gone.push(deviceOf(recipient.place));
      else if (outcome.result === 'withdrawn') this.withdrawn.push(recipient);
      else this.reasons.add(outcome.reason);
      if (outcome.result === 'refused' && outcome.isOurFault) this.refusedForUs.push(recipient);
      if (outcome.result !== 'retry') return;
      this.again.push(recipient);
      this.retryAt = Math.max(this.retryAt, now + (outcome.afterMs ?? 0));
      if (outcome.overQuota) this.pauseUntil = Math.max(this.pauseUntil, now + (outcome.afterMs ?? SECOND));
    });
    if (this.retryAt > batch.firstTriedAt + RETRY_WINDOW_MS) [this.givenUp, this.again] = [this.again, []];
    // No later than a retry could still matter.
    this.pauseUntil = Math.min(this.pauseUntil, now + RETRY_WINDOW_MS / 2);
  }

  get failed(): number {
    return this.attempt.outcomes.length - this.sent - this.again.length;
  }
}

/** The ledger notes a phone when its push is queued. If the push never left, a later one must not be held back. */
function untold(reckonings: Reckoning[]): Map<string, number[]> {
  const places = new Map<string, number[]>();
  for (const { attempt, withdrawn, givenUp, refusedForUs } of reckonings) {
    const { kind, parts, eventKey } = attempt.notice;
    if (PUSH_KINDS[kind].ration) continue;
    for (const { place, part } of [...withdrawn, ...givenUp, ...refusedForUs]) {
      for (const key of parts[part]!.eventKeys ?? [eventKey]) addTo(places, key, place);
    }
  }
  return places;
}

/** A withdrawn alert may have been extended meanwhile, or may cover another of the phone's places. */
async function lookAgain(db: PushDb, reckonings: Reckoning[], now: number): Promise<void> {
  const ofAlerts = reckonings.filter(({ attempt }) => ['alert', 'summary'].includes(attempt.notice.kind));
  const looksAt = (which: 'withdrawn' | 'refusedForUs'): Look[] =>
    ofAlerts.flatMap((reckoning) =>
      reckoning[which].map(({ place }) => ({ device: deviceOf(place), newSlots: 0 })),
    );
  const rows = [
    ...recheckRows(looksAt('withdrawn'), 0),
    ...recheckRows(looksAt('refusedForUs'), now + AFTER_OUR_FAULT_MS),
  ];
  if (rows.length) await db.insertInto('push_rechecks').values(rows).execute();
}

async function count(db: PushDb, reckonings: Reckoning[]): Promise<void> {
  const byNotice = [...groupBy(reckonings, ({ attempt }) => attempt.notice.id)].sort(([a], [b]) => a - b);
  for (const [id, own] of byNotice) {
    const total = (of: 'sent' | 'failed'): number => own.reduce((sum, reckoning) => sum + reckoning[of], 0);
    await db
      .updateTable('push_notices')
      .set((is) => ({ sent: is('sent', '+', total('sent')), failed: is('failed', '+', total('failed')) }))
      .where('id', '=', id)
      .execute();
  }
}

function report(
  { log, metrics, clock, providerHealth }: Machinery,
  provider: ProviderName | 'none',
  reckoning: Reckoning,
): void {
  const { attempt, sent, failed, again, givenUp, withdrawn, refusedForUs, gone, reasons } = reckoning;
  const { kind, createdAt } = attempt.notice;
  if (provider !== 'none')
    providerHealth.note(provider, { sent, failed: again.length + givenUp.length + refusedForUs.length });
  if (sent) metrics.delay.observe({ kind }, (clock.now() - createdAt) / SECOND);
  for (const [result, pushes] of Object.entries({ sent, failed, retried: again.length })) {
    if (pushes) metrics.pushes.inc({ provider, result }, pushes);
  }
  const tell = (pushes: number, message: string): void => {
    if (pushes) log.warn({ provider, kind, pushes, reasons: [...reasons].slice(0, 3) }, message);
  };
  tell(givenUp.length, 'Dropped pushes after ten minutes of retries');
  tell(withdrawn.length, 'Dropped pushes that were no longer wanted');
  tell(failed - givenUp.length - withdrawn.length - gone.length, 'A provider refused pushes');
  if (attempt.batch.attempts === 1) tell(again.length, 'Pushes will be retried');
}

/** Records what became of some batches, in one transaction. Without a provider, none of them was sent. */
export async function settle(
  machinery: Machinery,
  attempts: Attempt[],
  sending?: { provider: ProviderName; at: number },
): Promise<void> {
  const { ledger, outbox, devices } = machinery;
  const reckonings = attempts.map((attempt) => new Reckoning(attempt, Date.now()));
  const pauseUntil = Math.max(...reckonings.map((reckoning) => reckoning.pauseUntil));
  if (sending && pauseUntil) await outbox.pause(machinery.db, sending.provider, pauseUntil);
  const settled = await ledger.update(untold(reckonings).keys(), async (db, bookOf) => {
    const finished = reckonings.filter(({ again }) => !again.length).map(({ attempt }) => attempt.batch);
    const removed = await outbox.remove(db, finished);
    // Another process may have settled the rest first.
    const ours = reckonings.filter(
      ({ attempt, again }) => again.length || removed.includes(attempt.batch.id),
    );
    for (const { attempt, again, retryAt } of ours)
      if (again.length) await outbox.putOff(db, attempt.batch, again, retryAt);
    for (const [key, places] of untold(ours))
      for (const place of places) unnoteEvent(bookOf(key), deviceOf(place), slotOf(place));
    await lookAgain(db, ours, machinery.clock.now());
    if (sending)
      await keepTickets(
        db,
        machinery,
        ours.flatMap(({ tickets }) => tickets),
        sending.at,
      );
    await count(db, ours);
    return ours;
  });
  for (const reckoning of settled) report(machinery, sending?.provider ?? 'none', reckoning);
  await devices.remove(
    settled.flatMap(({ gone }) => gone),
    sending?.at,
  );
}
