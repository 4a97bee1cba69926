import type { LatLon } from '@storm/core/geo/point';
import type { Order } from '@storm/core/orders/order';
import type { Wording } from '@storm/core/push/message';
import { isBinding, type OrderNews } from '@storm/core/push/orders';
import type { Situation } from '@storm/core/situation/situation';
import { floorTo, MINUTE, SECOND } from '@storm/core/time';
import { countyNamed } from '@storm/florida/counties';
import type { Reader } from '@storm/strings/format';
import { wordLift, wordOrder } from '@storm/strings/order-pushes';
import pLimit from 'p-limit';
import type { Evac } from '../../evac/index.ts';
import type { Orders } from '../../orders/index.ts';
import { derived } from '../../runtime/derived.ts';
import type { Situations } from '../../situation/index.ts';
import type { PushContext } from '../context.ts';
import type { Recheck } from '../matching/rechecks.ts';
import type { NamedPlace } from '../notice.ts';
import { announcements } from './announcements.ts';
import { boxesOf, isSavedCity, newsOf, type NewsAt } from './audience.ts';
import { catchUpOnOrders } from './catch-up.ts';
import type { About, AboutLift } from './drafts.ts';
import { standingOrders } from './standing.ts';

export interface OrderSubjects {
  orders: Orders;
  evac: Evac;
  situations: Situations;
}

export interface OrderPushes {
  /** It also runs by itself. */
  announce(): Promise<void>;
  catchUp(rechecks: Recheck[]): Promise<void>;
}

/** Tells every phone in an ordering county what the order means for its place. */
export function pushOrders(context: PushContext, { orders, evac, situations }: OrderSubjects): OrderPushes {
  const { kinds, notices, db, clock, jobs, signals } = context;
  const zonesIn = (county: string): string[] => evac.zonesOf(countyNamed(county)!.fips);
  const present = derived((all: readonly Order[], _zoneMap: unknown, _minute: number) => ({
    drafts: announcements(all, zonesIn, clock.now()),
    newsAt: newsOf(all, evac, clock.now()),
    newsBefore: new Map<string, NewsAt>(),
  }));
  const current = (): ReturnType<typeof present> =>
    present(orders.all(), evac.layers.zones.loaded, floorTo(clock.now(), MINUTE));

  const isNewsAt = (point: LatLon, { rank, since, home }: About): boolean =>
    current()
      .newsAt(point, home ?? undefined)
      .some((news) => news.rank === rank && news.since === since);

  /** What bound a home just before the lift, if nothing of that sort binds it now. */
  function liftedAt(point: LatLon, { liftId, home }: AboutLift): OrderNews | undefined {
    const { newsAt, newsBefore } = current();
    const lift = orders.all().find(({ id }) => id === liftId);
    if (!lift) return undefined;
    if (!newsBefore.has(liftId)) {
      const earlier = orders.all().filter((order) => order !== lift && order.issuedAt <= lift.issuedAt);
      newsBefore.set(liftId, newsOf(earlier, evac, Date.parse(lift.issuedAt)));
    }
    const isStillBound = newsAt(point, home ?? undefined).some(isBinding);
    return isStillBound ? undefined : newsBefore.get(liftId)!(point, home ?? undefined).find(isBinding);
  }

  /** Any process may send a push, a moment before it has heard of the order. Throwing has the push tried again. */
  function requireOrder(id: string): Order {
    const order = orders.all().find((each) => each.id === id);
    if (!order) throw new Error('this process has not heard of the order');
    return order;
  }

  const situationAt = (place: LatLon, { home }: Pick<About, 'home'>): Situation =>
    situations.at(place, { isGeneralArea: isSavedCity(place), household: { home: home ?? undefined } });

  function wordOrderAt(about: About, place: NamedPlace, reader: Reader): Wording | undefined {
    if (about.since) requireOrder(about.since);
    if (!isNewsAt(place, about)) return undefined;
    return wordOrder(situationAt(place, about), about.rank, place.name, reader);
  }

  const standingOf = derived(standingOrders);
  context.standing.push(() => (orders.all().length ? standingOf(orders.all(), current().newsAt) : []));
  const knows = (name: string): boolean => current().drafts.has(name);
  kinds.set('order', {
    knows,
    locate({ parts }) {
      const about = parts[0]!.about as About;
      return [
        {
          nearby: {
            boxes: boxesOf(about.counties),
            covers: (point) => isNewsAt(point, about),
          },
        },
      ];
    },
    word: wordOrderAt,
  });
  kinds.set('order-lifted', {
    knows,
    locate: () => [],
    choose: ({ parts }, notified) => notified.find((place) => liftedAt(place, parts[0]!.about as AboutLift)),
    word(about: AboutLift, place, reader) {
      const [lift, lifted] = [requireOrder(about.liftId), liftedAt(place, about)];
      return lifted && wordLift(situationAt(place, about), lift, lifted.rank, place.name, reader);
    },
  });

  let stored = new Set<string>();
  const oneAtATime = pLimit(1);
  const announce = (): Promise<void> =>
    oneAtATime(async () => {
      const { drafts } = current();
      stored = new Set([...stored].filter((name) => drafts.has(name)));
      for (const [name, draft] of drafts) {
        if (stored.has(name)) continue;
        await notices.add(db, draft);
        stored.add(name);
        signals.match.wake();
      }
    });
  orders.onChange(announce);
  // For what no change announces: a restart, or a failure to store.
  jobs.every('push-orders', SECOND, announce);

  return {
    announce,
    async catchUp(rechecks) {
      if (orders.all().length) await catchUpOnOrders(context, orders.all(), current().newsAt, rechecks);
    },
  };
}
