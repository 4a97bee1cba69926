// An order in short, for lists and for clients that do not read its directives.
import { historyOf, standingOrders, type Step } from './fold.ts';
import type { Directive, Order } from './order.ts';
import { isSameGroup } from './standing.ts';

/** The one action of all its directives. Undefined if they differ, or if one is in doubt. */
export function kindOf({ directives }: Order): Directive['action'] | undefined {
  const action = directives[0]?.action;
  return directives.every((each) => each.action === action && !each.isDoubtful) ? action : undefined;
}

/** The zones that it orders out or, if it only lifts, that it frees. */
export function zonesOf(order: Order): string[] {
  const counted = order.directives.filter(({ action }) => action !== 'lift' || kindOf(order) === 'lift');
  return [...new Set(counted.flatMap(({ zone }) => zone ?? []))].sort();
}

/** The ids of the orders of which a message ended some or all. */
export function endedBy(order: Order, history: readonly Step[]): string[] {
  const at = history.findIndex((step) => step.order === order);
  const after = history[at]?.standing ?? [];
  const ended = (history[at - 1]?.standing ?? []).filter(
    ({ directive }) => !after.some((standing) => standing.directive === directive),
  );
  return [...new Set(ended.flatMap((standing) => [standing.order.id, standing.since]))];
}

/** The ids of the orders of which nothing is left. One that a later message only repeats is not among them. */
export function endedAmong(orders: readonly Order[], now: number): string[] {
  const counties = [...new Set(orders.flatMap((order) => order.counties))];
  const goingOn = counties.flatMap((county) => {
    const standing = standingOrders(county, orders, now);
    const everStood = historyOf(county, orders).flatMap((step) => step.standing);
    return everStood.filter((was) =>
      standing.some((is) => is.since === was.since && isSameGroup(is.directive, was.directive)),
    );
  });
  const ordering = orders.filter(({ directives }) => directives.some(({ action }) => action !== 'lift'));
  return ordering.filter((order) => !goingOn.some((was) => was.order === order)).map(({ id }) => id);
}
