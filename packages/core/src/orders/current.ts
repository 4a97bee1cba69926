import type { OrderAnswer } from './answer.ts';
import { ORDERS_KEPT_MS, standingOrders } from './fold.ts';
import type { Order } from './order.ts';
import { kindOf } from './summary.ts';

const newestFirst = (a: Order, b: Order): number => Date.parse(b.issuedAt) - Date.parse(a.issuedAt);

/** The messages worth a household's reading: those that decided, the others that stand, and a lift since. */
export function currentOrders(
  orders: readonly Order[],
  counties: readonly string[],
  { shelter, decidedBy }: OrderAnswer,
  now: number,
): Order[] {
  const standing = counties
    .flatMap((county) => standingOrders(county, orders, now))
    .flatMap(({ order, partLifts }) => [order, ...partLifts.map((lift) => lift.order)]);
  const [latest] = orders
    .filter((order) => order.counties.includes(counties[0] ?? '') && order.directives.length)
    .sort(newestFirst);
  const isLiftNews =
    latest && kindOf(latest) === 'lift' && now < Date.parse(latest.issuedAt) + ORDERS_KEPT_MS;
  const deciding = [shelter?.standing, decidedBy].flatMap((each) => each?.order ?? []);
  return [...new Set([...deciding, ...[...standing, ...(isLiftNews ? [latest] : [])].sort(newestFirst)])];
}
