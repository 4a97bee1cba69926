import { randomUUID } from 'node:crypto';
import { groupBy } from '@storm/core/group-by';
import type { Order } from '@storm/core/orders/order';
import { ORDER_RANKS, type OrderNews } from '@storm/core/push/orders';
import { placeNumber } from '../devices/grid.ts';
import type { PushContext } from '../context.ts';
import { noteEvent } from '../matching/once.ts';
import { examine, queueCatchUp, type Finding } from '../matching/catch-up.ts';
import { storeHeld, type Recheck } from '../matching/rechecks.ts';
import type { NewsAt } from './audience.ts';
import { eventKeyOf, orderDraft, pushableOf } from './drafts.ts';

const threatOf = ({ subject }: Finding<OrderNews>): number => ORDER_RANKS[subject.rank].threat;

/** Tells phones of the standing orders that they have not heard of, with one push for a place. */
export async function catchUpOnOrders(
  context: PushContext,
  orders: readonly Order[],
  newsAt: NewsAt,
  rechecks: Recheck[],
): Promise<void> {
  const { devices, ledger, clock, signals } = context;
  const places = await devices.places(rechecks.map(({ device }) => device));
  // An order has no rounds, so it does not matter which places are new.
  const phones = [...places.keys()].map((device) => ({ device, newSlots: 0 }));
  const { findings, held } = await examine(
    context,
    phones,
    places,
    (at, { home }) => newsAt(at, home),
    pushableOf,
  );
  if (!findings.length && !held.size) return;
  findings.sort((a, b) => threatOf(b) - threatOf(a));
  await ledger.update(
    findings.map(({ subject }) => eventKeyOf(subject.since)),
    async (db, ledgerOf) => {
      const unheard = findings.filter((finding) => {
        const { device, place, subject } = finding;
        const news = { threat: threatOf(finding), round: 0 };
        return noteEvent(ledgerOf(eventKeyOf(subject.since)), device, place.slot, news).send;
      });
      const byPlace = groupBy(unheard, ({ device, place }) => placeNumber(device, place.slot));
      const gravest = [...byPlace.values()].map(([first]) => first!);
      const groups = groupBy(gravest, ({ subject, rules }) =>
        [subject.since, subject.rank, rules.home].join(),
      );
      for (const alike of groups.values()) {
        const { subject, rules } = alike[0]!;
        const order = orders.find(({ id }) => id === subject.since)!;
        const draft = orderDraft(randomUUID(), order, subject, [rules.home ?? null], clock.now());
        await queueCatchUp(context, db, draft, alike);
      }
      await storeHeld(db, held);
    },
  );
  signals.send.wake();
}
