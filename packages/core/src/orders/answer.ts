import { z } from 'zod';
import type { Instant } from '../time.ts';
import { covers, MAYBE, NO, YES, type Residence } from './covers.ts';
import { standingOrders } from './fold.ts';
import type { Directive, Group, NamedHome, Order, OrderLevel } from './order.ts';
import type { Standing } from './standing.ts';

export const OrderResult = z.enum([
  // A standing order of that kind covers this point and this kind of home.
  'mandatory',
  'voluntary',
  // The county has said something about evacuating, and we cannot tell whether it covers this point.
  'unclear',
  // Orders stand in the county, and they name other zones, areas or homes.
  'elsewhere',
  // The sources were read and we know of none, which is not to say that there is none.
  'none_known',
  // They could not be read.
  'unknown',
]);
export type OrderResult = z.infer<typeof OrderResult>;

/** What a county's orders mean for one home. */
export interface OrderAnswer {
  result: Exclude<OrderResult, 'unknown'>;
  /** What gives that result. Of several, the one that was news last. */
  decidedBy: Standing | undefined;
  /** The groups that it and others of its kind name. */
  named: Group[];
  /** The earliest of those that the county has set for this home. */
  deadline: Instant | undefined;
  /** A message to shelter that is, or may be, meant for this home. */
  shelter: { standing: Standing; isCertain: boolean } | undefined;
  /** Kinds of home that are ordered out here, and that this one could be for all we know. */
  alsoOrdered: NamedHome[];
}

interface Weighed {
  standing: Standing;
  cover: number;
}

/** Near a county line an order is certain only if both counties give it. */
function weigh(orders: readonly Order[], home: Residence, now: number): Weighed[] {
  const byCounty = home.counties.map((county, index) => {
    const there = index ? { ...home, zones: undefined } : home;
    return standingOrders(county, orders, now).map((standing) => ({
      standing,
      cover: covers(standing, there),
    }));
  });
  if (byCounty.length === 1) return byCounty[0]!;
  const allSay = (action: Directive['action']): boolean =>
    byCounty.every((own) =>
      own.some((each) => each.cover === YES && each.standing.directive.action === action),
    );
  return byCounty.flat().map(({ standing, cover }) => ({
    standing,
    cover: standing.order.area || allSay(standing.directive.action) ? cover : Math.min(cover, MAYBE),
  }));
}

/** The first row that any standing directive fits gives the result. */
const RESULTS: [OrderAnswer['result'], action: OrderLevel, cover: number][] = [
  ['mandatory', 'mandatory', YES],
  ['unclear', 'mandatory', MAYBE],
  ['voluntary', 'voluntary', YES],
  ['unclear', 'voluntary', MAYBE],
  ['elsewhere', 'mandatory', NO],
  ['elsewhere', 'voluntary', NO],
];

const NONE_KNOWN = ['none_known', 'mandatory', NO] as const;

function homesAlsoOrdered(all: Weighed[], home: Residence): NamedHome[] {
  const kinds = all.flatMap(({ standing }) => {
    const { home: kind, ...anyHome } = standing.directive;
    const couldBe = kind === 'low-lying' || home.kind === undefined;
    const isOrdered = kind && couldBe && anyHome.action === 'mandatory';
    return isOrdered && covers({ ...standing, directive: anyHome }, home) !== NO ? kind : [];
  });
  return [...new Set(kinds)];
}

export function orderAt(orders: readonly Order[], home: Residence, now: number): OrderAnswer {
  const all = weigh(orders, home, now);
  const newsAt = ({ since }: Standing): string => orders.find(({ id }) => id === since)?.issuedAt ?? '';
  const fitting = (action: Directive['action'], cover: number): Standing[] =>
    all
      .filter((each) => each.cover === cover && each.standing.directive.action === action)
      .map(({ standing }) => standing)
      .sort((a, b) => newsAt(b).localeCompare(newsAt(a)));

  const [certain] = fitting('shelter', YES);
  const standing = certain ?? fitting('shelter', MAYBE)[0];
  const shelter = standing && { standing, isCertain: standing === certain };
  const row = RESULTS.find(([, action, cover]) => fitting(action, cover).length);

  const [result, action, cover] = row ?? NONE_KNOWN;
  const deciding = fitting(action, cover);
  // A home is not ordered onto the road while it may be among those for whom it is too late.
  const mayBeTooLate = cover === YES && shelter && !shelter.isCertain && !standing.order.isIncident;
  const deadlines = cover === YES ? deciding.flatMap(({ directive }) => directive.deadline ?? []) : [];
  return {
    result: mayBeTooLate ? 'unclear' : result,
    decidedBy: deciding[0],
    named: deciding.map(({ directive }) => directive),
    deadline: deadlines.sort()[0],
    shelter,
    alsoOrdered: result === 'mandatory' ? [] : homesAlsoOrdered(all, home),
  };
}
