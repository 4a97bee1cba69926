import { groupBy } from '@storm/core/group-by';
import type { ProviderName } from '@storm/core/push/registration';
import { MINUTE, SECOND } from '@storm/core/time';
import type { PushContext } from '../context.ts';
import type { PushDb } from '../tables.ts';
import { keepTickets } from './receipts.ts';
import type { Delivery } from './delivery.ts';
import { heedRejections } from './rejections.ts';
import { eventsOf, takeBack, type Undelivered } from './undelivered.ts';

/** Providers ask that a push refused for its credentials is not simply retried, but the operator may mend them. */
const AFTER_OUR_FAULT_MS = 5 * MINUTE;

function undeliveredIn(delivery: Delivery, provider: ProviderName | undefined, now: number): Undelivered[] {
  const { notice, withdrawn, givenUp, refusedForUs } = delivery;
  return [
    // A withdrawn alert may have been extended meanwhile, or may cover another of the phone's places.
    { notice, recipients: withdrawn, recheckAt: 0 },
    { notice, recipients: refusedForUs, recheckAt: now + AFTER_OUR_FAULT_MS },
    { notice, recipients: givenUp, recheckAt: now, awaits: provider },
  ];
}

/** A wrong environment or project makes a provider blame the tokens, and then it blames nearly all of them. */
export function weighRefusals(
  { providerHealth }: PushContext,
  provider: ProviderName,
  deliveries: Delivery[],
): void {
  for (const { sent, refused } of deliveries)
    providerHealth.count(provider, { sent, refused: refused.length });
  if (!providerHealth.refusesMost(provider)) return;
  for (const { refused, refusedForUs } of deliveries) refusedForUs.push(...refused.splice(0));
}

async function count(db: PushDb, deliveries: Delivery[]): Promise<void> {
  const byNotice = [...groupBy(deliveries, ({ notice }) => notice.id)].sort(([a], [b]) => a - b);
  for (const [id, own] of byNotice) {
    const total = (of: 'sent' | 'failed'): number => own.reduce((sum, delivery) => sum + delivery[of], 0);
    await db
      .updateTable('push_notices')
      .set((is) => ({ sent: is('sent', '+', total('sent')), failed: is('failed', '+', total('failed')) }))
      .where('id', '=', id)
      .execute();
  }
}

function report(
  { log, metrics, clock, providerHealth }: PushContext,
  provider: ProviderName | 'none',
  delivery: Delivery,
): void {
  const { batch, notice, sent, failed, again, givenUp, withdrawn, refused, refusedForUs, reasons } = delivery;
  const { kind, createdAt } = notice;
  if (provider !== 'none') {
    providerHealth.note(provider, { sent, failed: refusedForUs.length });
    providerHealth.note(provider, { sent, failed: again.length + givenUp.length }, 'retries');
  }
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
async function dequeue({ outbox }: PushContext, db: PushDb, deliveries: Delivery[]): Promise<Delivery[]> {
  const finished = deliveries.filter(({ remaining }) => !remaining.length).map(({ batch }) => batch);
  const ours = new Set(await outbox.remove(db, finished));
  for (const { batch, remaining, retryAt } of deliveries)
    if (remaining.length && (await outbox.putOff(db, batch, remaining, retryAt))) ours.add(batch.id);
  return deliveries.filter(({ batch }) => ours.has(batch.id));
}

/** Records what became of some batches, and is safe to repeat. Without a provider, none of them was sent. */
export async function settle(
  context: PushContext,
  deliveries: Delivery[],
  provider?: ProviderName,
): Promise<void> {
  if (!deliveries.length) return;
  const { ledger, outbox, clock } = context;
  const triedAt = Math.min(...deliveries.map((delivery) => delivery.triedAt));
  const pauseUntil = Math.max(...deliveries.map((delivery) => delivery.pauseUntil));
  if (provider && pauseUntil) await outbox.pause(provider, pauseUntil);
  const owedIn = await heedRejections(context, deliveries, triedAt);
  const undelivered = (some: Delivery[]): Undelivered[] =>
    some.flatMap((delivery) => [...undeliveredIn(delivery, provider, clock.now()), ...owedIn(delivery)]);
  const settled = await ledger.update(eventsOf(undelivered(deliveries)), async (db, ledgerOf) => {
    const ours = await dequeue(context, db, deliveries);
    for (const { notice, moved } of ours) await outbox.add(db, notice, moved);
    await takeBack(db, ledgerOf, undelivered(ours));
    const tickets = ours.flatMap((delivery) => delivery.tickets ?? []);
    await keepTickets(db, context, tickets, triedAt);
    await count(db, ours);
    return ours;
  });
  for (const delivery of settled) report(context, provider ?? 'none', delivery);
}
