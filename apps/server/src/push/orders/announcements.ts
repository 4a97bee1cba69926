// The notices that Florida's orders call for.
import { historyOf, standingOrders } from '@storm/core/orders/fold';
import type { Order } from '@storm/core/orders/order';
import type { Standing } from '@storm/core/orders/standing';
import { HomeKind } from '@storm/core/places/household';
import { PUSH_KINDS } from '@storm/core/push/kinds';
import type { OrderRank } from '@storm/core/push/orders';
import { digestOf } from '../../runtime/digest.ts';
import type { Draft } from '../notices.ts';
import { liftDraft, orderDraft, type Homes } from './drafts.ts';

const RANKS_OF_ACTION: Record<Standing['directive']['action'], OrderRank[]> = {
  shelter: ['shelter', 'may-shelter'],
  mandatory: ['mandatory', 'unclear', 'elsewhere'],
  voluntary: ['voluntary', 'unclear', 'elsewhere'],
  lift: [],
};

/** Each group takes a pass over the county's places, so only the kinds of home that are named stand apart. */
function homeGroups(standing: Standing[]): Homes[] {
  const groups = standing.flatMap(({ directive }) => [directive, ...(directive.except ?? [])]);
  const named = HomeKind.options.filter((kind) => groups.some(({ home }) => home === kind));
  const others = HomeKind.options.filter((kind) => !named.includes(kind));
  return named.length ? [...named.map((kind) => [kind]), [null], others] : [[null, ...others]];
}

/** Every notice of an order or lift has a name that starts so. */
const noticePrefixOf = (orderId: string): string => `order:${digestOf(orderId)}:`;

const nameOf = (order: Order, ...parts: unknown[]): string =>
  noticePrefixOf(order.id) + digestOf(JSON.stringify([order.directives, ...parts]));

function ofOrders(county: string, orders: readonly Order[], zoneNames: unknown, now: number): Draft[] {
  const standing = standingOrders(county, orders, now);
  // One message can leave another in doubt, or uncover it, so any change has them all matched again.
  const state = standing.map(({ directive, since, partLifts }) => [directive, since, partLifts.length]);
  return standing.flatMap(({ directive, since }) => {
    const order = orders.find(({ id }) => id === since)!;
    return RANKS_OF_ACTION[directive.action].flatMap((rank) =>
      homeGroups(standing).map((homes) =>
        orderDraft(nameOf(order, rank, homes, state, zoneNames), order, { rank, since }, homes, now),
      ),
    );
  });
}

function ofLifts(county: string, orders: readonly Order[], now: number): Draft[] {
  const history = historyOf(county, orders);
  return history.flatMap(({ order }, at) => {
    const isRecent = now < Date.parse(order.issuedAt) + PUSH_KINDS['order-lifted'].lifetimeMs;
    const lifts = order.cancels || order.directives.some(({ action }) => action === 'lift');
    const before = isRecent && lifts ? (history[at - 1]?.standing ?? []) : [];
    return before.flatMap(({ since }) =>
      homeGroups(before).map((homes) => liftDraft(nameOf(order, since, homes), order, since, homes)),
    );
  });
}

/** By name, gravest first. A name is the same in every process, and changes when the audience may have. */
export function announcements(
  orders: readonly Order[],
  zonesIn: (county: string) => string[],
  now: number,
): Map<string, Draft> {
  const counties = [...new Set(orders.flatMap((order) => order.counties))];
  const drafts = counties.flatMap((county) => [
    ...ofOrders(county, orders, zonesIn(county), now),
    ...ofLifts(county, orders, now),
  ]);
  return new Map(drafts.sort((a, b) => b.threat - a.threat).map((draft) => [draft.name, draft]));
}
