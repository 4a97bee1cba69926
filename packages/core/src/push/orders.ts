// What a county's orders give a phone to hear, and how loudly.
import { orderAt, type OrderAnswer } from '../orders/answer.ts';
import type { Residence } from '../orders/covers.ts';
import type { Order } from '../orders/order.ts';
import type { Severity } from '../severity.ts';
import type { Tone } from './kinds.ts';

/** Gravest first. A phone hears again of one message only if it has come to mean something graver. */
export const ORDER_RANKS = {
  shelter: { threat: 6, severity: 'extreme', tone: 'emergency' },
  mandatory: { threat: 5, severity: 'extreme', tone: 'emergency' },
  'may-shelter': { threat: 4, severity: 'extreme', tone: 'warning' },
  unclear: { threat: 3, severity: 'extreme', tone: 'warning' },
  voluntary: { threat: 2, severity: 'severe', tone: 'watch' },
  elsewhere: { threat: 1, severity: 'moderate', tone: 'quiet' },
} as const satisfies Record<string, { threat: number; severity: Severity; tone: Tone }>;
export type OrderRank = keyof typeof ORDER_RANKS;

export interface OrderNews {
  rank: OrderRank;
  /** The id of the message in which it was news. A phone is told once of each. */
  since: string;
}

/** Whether the home was itself under an order when that one came. Others' orders are no news to a home that is freed. */
function wasOrderedAt(since: string, orders: readonly Order[], home: Residence): boolean {
  const { issuedAt } = orders.find(({ id }) => id === since)!;
  const soFar = orders.filter((order) => order.issuedAt <= issuedAt);
  return orderAt(soFar, home, Date.parse(issuedAt)).result !== 'elsewhere';
}

function newsOfLeaving(
  answer: OrderAnswer,
  orders: readonly Order[],
  home: Residence,
  now: number,
): OrderNews[] {
  const { result, decidedBy, alsoOrdered } = answer;
  if (result === 'none_known') return [];
  if (result !== 'unclear' && alsoOrdered.includes('mobile'))
    return [{ rank: 'unclear', since: orderAt(orders, { ...home, kind: 'mobile' }, now).decidedBy!.since }];
  const { since } = decidedBy!;
  return result === 'elsewhere' && wasOrderedAt(since, orders, home) ? [] : [{ rank: result, since }];
}

/** Gravest first. An order for mobile homes sounds wherever the kind of home is not known. */
export function orderNews(orders: readonly Order[], home: Residence, now: number): OrderNews[] {
  const answer = orderAt(orders, home, now);
  const { shelter } = answer;
  const ofShelter: OrderNews[] = shelter
    ? [{ rank: shelter.isCertain ? 'shelter' : 'may-shelter', since: shelter.standing.since }]
    : [];
  const ofLeaving = newsOfLeaving(answer, orders, home, now);
  return [...ofShelter, ...ofLeaving].sort((a, b) => ORDER_RANKS[b.rank].threat - ORDER_RANKS[a.rank].threat);
}

/** Whether it is news that keeps a household out of its home, or in it. */
export const isBinding = ({ rank }: OrderNews): boolean => rank !== 'elsewhere';
