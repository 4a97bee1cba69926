import type { Order } from '@storm/core/orders/order';
import { ORDER_RANKS, type OrderRank } from '@storm/core/push/orders';
import { pushStrings } from '@storm/strings/pushes';
import type { Standing } from '../sending/waiting.ts';
import { boxesOf, type NewsAt } from './audience.ts';
import { eventKeyOf, pushableOf } from './drafts.ts';

/** One for each thing that the orders can mean for a home. */
export function standingOrders(orders: readonly Order[], newsAt: NewsAt): Standing[] {
  const boxes = boxesOf(orders.flatMap(({ counties }) => counties));
  return (Object.keys(ORDER_RANKS) as OrderRank[]).map((rank) => ({
    ...pushableOf({ rank }),
    name: (language) =>
      pushStrings[language].orders[rank === 'mandatory' || rank === 'shelter' ? rank : 'other'],
    boxes,
    eventAt(place, home) {
      const news = newsAt(place, home).find((each) => each.rank === rank);
      return news && eventKeyOf(news.since);
    },
  }));
}
