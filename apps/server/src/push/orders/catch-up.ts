import { randomUUID } from 'node:crypto';
import { addTo, groupBy } from '@storm/core/group-by';
import type { Order } from '@storm/core/orders/order';
import type { HomeKind } from '@storm/core/places/household';
import { decide } from '@storm/core/push/decision';
import { ORDER_RANKS, type OrderNews } from '@storm/core/push/orders';
import type { ProviderName } from '@storm/core/push/registration';
import { placeNumber } from '../devices/grid.ts';
import type { PushContext } from '../context.ts';
import { noteEvent } from '../matching/once.ts';
import { queueCatchUp } from '../matching/queue-catch-up.ts';
import { storeHeld, type Recheck } from '../matching/rechecks.ts';
import type { NewsAt } from './audience.ts';
import { eventKeyOf, orderDraft, pushableOf } from './drafts.ts';

interface Finding {
  device: number;
  slot: number;
  provider: ProviderName;
  home: HomeKind | null;
  news: OrderNews;
}

const threatOf = ({ news }: Finding): number => ORDER_RANKS[news.rank].threat;

async function examine(
  { devices, profiles, clock }: PushContext,
  newsAt: NewsAt,
  rechecks: Recheck[],
): Promise<{ findings: Finding[]; held: Map<number, Recheck[]> }> {
  const places = await devices.places(rechecks.map(({ device }) => device));
  const rulesById = await profiles.load([...places.values()].flat().map(({ profile }) => profile));
  const [findings, held]: [Finding[], Map<number, Recheck[]>] = [[], new Map()];
  for (const [device, own] of places) {
    for (const place of own) {
      const rules = rulesById.get(place.profile)!;
      for (const news of newsAt(place, rules.home)) {
        const decision = decide(pushableOf(news), rules, clock.now());
        const { provider, home = null } = rules;
        if (decision.send) findings.push({ device, slot: place.slot, provider, home, news });
        else if (decision.because === 'quiet-hours') addTo(held, decision.until, { device, newSlots: 0 });
      }
    }
  }
  return { findings: findings.sort((a, b) => threatOf(b) - threatOf(a)), held };
}

/** Tells phones of the standing orders that they have not heard of, with one push for a place. */
export async function catchUpOnOrders(
  context: PushContext,
  orders: readonly Order[],
  newsAt: NewsAt,
  rechecks: Recheck[],
): Promise<void> {
  const { ledger, clock, signals } = context;
  const { findings, held } = await examine(context, newsAt, rechecks);
  if (!findings.length && !held.size) return;
  await ledger.update(
    findings.map(({ news }) => eventKeyOf(news.since)),
    async (db, ledgerOf) => {
      const unheard = findings.filter(
        (finding) =>
          noteEvent(ledgerOf(eventKeyOf(finding.news.since)), finding.device, finding.slot, {
            threat: threatOf(finding),
            round: 0,
          }).send,
      );
      const gravest = [...groupBy(unheard, ({ device, slot }) => placeNumber(device, slot)).values()].map(
        ([first]) => first!,
      );
      for (const alike of groupBy(gravest, ({ news, home }) =>
        [news.since, news.rank, home].join(),
      ).values()) {
        const { news, home } = alike[0]!;
        const order = orders.find(({ id }) => id === news.since)!;
        const recipients = alike.map(({ provider, device, slot }) => ({
          provider,
          place: placeNumber(device, slot),
          part: 0,
        }));
        await queueCatchUp(
          context,
          db,
          orderDraft(randomUUID(), order, news, [home], clock.now()),
          recipients,
        );
      }
      await storeHeld(db, held);
    },
  );
  signals.send.wake();
}
