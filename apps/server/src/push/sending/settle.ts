import { groupBy } from '@storm/core/group-by';
import type { ProviderName } from '@storm/core/push/registration';
import { MINUTE, SECOND } from '@storm/core/time';
import type { Machinery } from '../machinery.ts';
import type { PushDb } from '../tables.ts';
import { keepTickets } from './receipts.ts';
import type { Reckoning } from './reckoning.ts';
import { heedRejections } from './rejections.ts';
import { eventsOf, takeBack, type Untold } from './untold.ts';

/** Providers ask that a push refused for its credentials is not simply retried, but the operator may mend them. */
const AFTER_OUR_FAULT_MS = 5 * MINUTE;

function untoldIn(reckoning: Reckoning, provider: ProviderName | undefined, now: number): Untold[] {
  const { notice, withdrawn, givenUp, refusedForUs } = reckoning;
  return [
    // A withdrawn alert may have been extended meanwhile, or may cover another of the phone's places.
    { notice, recipients: withdrawn, lookAt: 0 },
    { notice, recipients: refusedForUs, lookAt: now + AFTER_OUR_FAULT_MS },
    { notice, recipients: givenUp, lookAt: now, awaits: provider },
  ];
}

/** A wrong environment or project makes a provider blame the tokens, and then it blames nearly all of them. */
export function weighRefusals(
  { providerHealth }: Machinery,
  provider: ProviderName,
  reckonings: Reckoning[],
): void {
  for (const { sent, refused } of reckonings)
    providerHealth.count(provider, { sent, refused: refused.length });
  if (!providerHealth.refusesMost(provider)) return;
  for (const { refused, refusedForUs } of reckonings) refusedForUs.push(...refused.splice(0));
}

async function count(db: PushDb, reckonings: Reckoning[]): Promise<void> {
  const byNotice = [...groupBy(reckonings, ({ notice }) => notice.id)].sort(([a], [b]) => a - b);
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
  const { batch, notice, sent, failed, again, givenUp, withdrawn, refused, refusedForUs, reasons } =
    reckoning;
  const { kind, createdAt } = notice;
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
  tell(refused.length + refusedForUs.length, 'A provider refused pushes');
  if (batch.attempts === 1) tell(again.length, 'Pushes will be retried');
}

/** Takes batches out of the queue, or puts them off. Leaves out any that have passed to another process. */
async function dequeue({ outbox }: Machinery, db: PushDb, reckonings: Reckoning[]): Promise<Reckoning[]> {
  const finished = reckonings.filter(({ remaining }) => !remaining.length).map(({ batch }) => batch);
  const ours = new Set(await outbox.remove(db, finished));
  for (const { batch, remaining, retryAt } of reckonings)
    if (remaining.length && (await outbox.putOff(db, batch, remaining, retryAt))) ours.add(batch.id);
  return reckonings.filter(({ batch }) => ours.has(batch.id));
}

/** Records what became of some batches, and is safe to repeat. Without a provider, none of them was sent. */
export async function settle(
  machinery: Machinery,
  reckonings: Reckoning[],
  provider?: ProviderName,
): Promise<void> {
  if (!reckonings.length) return;
  const { ledger, outbox, clock } = machinery;
  const triedAt = Math.min(...reckonings.map((reckoning) => reckoning.triedAt));
  const pauseUntil = Math.max(...reckonings.map((reckoning) => reckoning.pauseUntil));
  if (provider && pauseUntil) await outbox.pause(provider, pauseUntil);
  const owedIn = await heedRejections(machinery, reckonings, triedAt);
  const untold = (some: Reckoning[]): Untold[] =>
    some.flatMap((reckoning) => [...untoldIn(reckoning, provider, clock.now()), ...owedIn(reckoning)]);
  const settled = await ledger.update(eventsOf(untold(reckonings)), async (db, bookOf) => {
    const ours = await dequeue(machinery, db, reckonings);
    for (const { notice, moved } of ours) await outbox.add(db, notice, moved);
    await takeBack(db, bookOf, untold(ours));
    const tickets = ours.flatMap((reckoning) => reckoning.tickets ?? []);
    await keepTickets(db, machinery, tickets, triedAt);
    await count(db, ours);
    return ours;
  });
  for (const reckoning of settled) report(machinery, provider ?? 'none', reckoning);
}
