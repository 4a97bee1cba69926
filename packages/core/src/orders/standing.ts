import type { Directive, Group, Order } from './order.ts';

/** A directive, and the message that it is in. */
export interface Stated {
  directive: Directive;
  order: Order;
}

/** A directive that is in force, as its latest message put it. */
export interface Standing extends Stated {
  /** The id of the message in which it was news. */
  since: string;
  /** Lifts that free only some of those that it covers. */
  partLifts: Stated[];
}

export const isToLeave = ({ action }: Directive): boolean => action === 'mandatory' || action === 'voluntary';

export const isSameArea = (a: Order, b: Order): boolean => JSON.stringify(a.area) === JSON.stringify(b.area);

export const isSameGroup = (a: Group, b: Group): boolean =>
  a.zone === b.zone && a.home === b.home && a.place === b.place;
