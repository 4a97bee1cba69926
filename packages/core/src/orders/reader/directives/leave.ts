// Orders as directives: one strength for each group, with its deadline and its exceptions.
import type { Directive, Group } from '../../order.ts';
import { distinct } from '../distinct.ts';
import { ordersIn, revised, type Order } from './orders.ts';
import {
  groupOf,
  groupsOf,
  highest,
  keyOf,
  namesSomeone,
  saying,
  targetsOf,
  withExcept,
  type Scene,
} from './scene.ts';

/** Of two orders for one group the higher counts. */
function rankOf({ predicate: { level, firmness, isDoubtful, change }, isBorrowed }: Order): number {
  const isStated = firmness === 'named' || (firmness === 'must' && !isBorrowed);
  const merits = [!!change, !isDoubtful, isStated, level === 'mandatory'];
  return merits.reduce((rank, merit) => rank * 2 + Number(merit), 0);
}

/** Those that the message says are not under an order, if they are among this group. */
function sparedFrom({ zone, home, place }: Group, denied: readonly Group[]): Group[] {
  if (home) return [];
  if (zone) return denied.filter((other) => other.zone === zone && (other.place ?? other.home));
  return denied.filter((other) => other.zone ?? !place);
}

export function toLeave(scene: Scene): Directive[] {
  const claims = ordersIn(scene).flatMap((order) =>
    targetsOf(order, scene).map((target) => ({
      order: target.isDoubtful ? revised(order, { isDoubtful: true }) : order,
      target,
    })),
  );
  const winners = new Map<string, Order>();
  for (const { order, target } of claims) {
    const key = keyOf(target);
    winners.set(key, highest([winners.get(key) ?? order, order], rankOf)!);
  }

  const lifts = saying(scene, 'lift');
  const lifted = new Set(
    groupsOf(lifts.filter(({ predicate }) => !predicate.ends))
      .filter(({ place }) => !place)
      .map(keyOf),
  );
  const denied = groupsOf(saying(scene, 'notOrdered'));
  const hasZones = claims.some(({ target }) => target.zone);
  const firmest = claims.some(({ order }) => order.predicate.level === 'mandatory')
    ? 'mandatory'
    : 'voluntary';
  const general = saying(scene, 'leave', 'unread', 'likewise').find(
    (each) => each.by && (each.isBorrowed || !namesSomeone(each)),
  );

  const directives = claims.flatMap(({ order, target }): Directive[] => {
    const { level, isDoubtful } = winners.get(keyOf(target))!.predicate;
    const isAlsoLifted = level === 'mandatory' && lifted.has(keyOf(target));

    if (scene.isCancel && isAlsoLifted) return [];
    const isUnsure = isDoubtful || isAlsoLifted;

    const group = target.home === 'low-lying' && !hasZones ? { place: 'low-lying areas' } : groupOf(target);
    const by = target.by ?? order.by ?? (level === firmest ? general?.by : undefined);
    const deadline = by && scene.deadlineOf(by);
    return withExcept(
      { action: level, ...group, ...(deadline && { deadline }), ...(isUnsure && { isDoubtful: true }) },
      [...order.except, ...(level === 'mandatory' ? sparedFrom(group, denied) : [])],
    );
  });
  return distinct(directives);
}
