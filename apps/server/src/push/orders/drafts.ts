import type { Order } from '@storm/core/orders/order';
import type { HomeKind } from '@storm/core/places/household';
import type { Pushable } from '@storm/core/push/decision';
import { PUSH_KINDS } from '@storm/core/push/kinds';
import { ORDER_RANKS, type OrderNews } from '@storm/core/push/orders';
import { pushableOfKind } from '../define.ts';
import type { Draft } from '../notices.ts';

/** Kinds of home that the orders treat alike. Null is one that was not given. */
export type Homes = (HomeKind | null)[];

/** What an order's notice stores. Its words are worked out as each push leaves. */
export interface About extends OrderNews {
  home: HomeKind | null;
  counties: string[];
}

/** The same for the notice of a lift. */
export interface AboutLift extends Pick<About, 'home'> {
  liftId: string;
}

export const eventKeyOf = (since: string): string => `order:${since}`;

/** On the phone a lift takes the place of its order. News of other people's orders takes the place of neither. */
const threadOf = ({ counties }: Order, isOwn: boolean): string =>
  `${isOwn ? 'order' : 'orders-nearby'}:${counties.join()}`;

export function pushableOf({ rank }: Pick<OrderNews, 'rank'>): Pushable {
  const { severity, tone } = ORDER_RANKS[rank];
  const hazard = rank === 'shelter' || rank === 'may-shelter' ? 'shelter-in-place' : 'evacuation';
  return { source: PUSH_KINDS.order.source, severity, tone, hazard };
}

export function orderDraft(name: string, order: Order, news: OrderNews, homes: Homes, now: number): Draft {
  const about: About = { ...news, home: homes[0] ?? null, counties: order.counties };
  return {
    ...pushableOf(news),
    homes,
    name,
    kind: 'order',
    label: `${order.sender}: ${news.rank}`,
    eventKey: eventKeyOf(news.since),
    thread: threadOf(order, news.rank !== 'elsewhere'),
    threat: ORDER_RANKS[news.rank].threat,
    round: 0,
    parts: [{ subjectId: order.id, about, expiresAt: now + PUSH_KINDS.order.lifetimeMs }],
  };
}

/** For the phones that were told of the message `since`, so that one that registers afterwards hears nothing. */
export function liftDraft(name: string, lift: Order, since: string, homes: Homes): Draft {
  const about: AboutLift = { liftId: lift.id, home: homes[0] ?? null };
  const expiresAt = Date.parse(lift.issuedAt) + PUSH_KINDS['order-lifted'].lifetimeMs;
  return {
    ...pushableOfKind('order-lifted'),
    homes,
    name,
    label: `${lift.sender}: lifted`,
    eventKey: eventKeyOf(`lifted:${lift.id}`),
    thread: threadOf(lift, true),
    threat: 0,
    round: 0,
    parts: [{ subjectId: lift.id, about, expiresAt }],
    to: { recipientsOf: eventKeyOf(since) },
    heedsChoices: true,
  };
}
