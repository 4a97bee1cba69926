import { ORDER_RANKS, type OrderRank } from '@storm/core/push/orders';
import { pushStrings } from '@storm/strings/pushes';
import type { Standing } from '../sending/waiting.ts';
import type { NewsAt } from './audience.ts';
import { pushableOf } from './drafts.ts';

/** One for each thing that the orders can mean for a home. */
export function standingOrders(newsAt: NewsAt): Standing[] {
  return (Object.keys(ORDER_RANKS) as OrderRank[]).map((rank) => ({
    ...pushableOf({ rank }),
    name: (language) =>
      pushStrings[language].orders[rank === 'mandatory' || rank === 'shelter' ? rank : 'other'],
    covers: (place, home) => newsAt(place, home).some((news) => news.rank === rank),
  }));
}
