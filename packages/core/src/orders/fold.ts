// The one rule that folds a county's orders, extensions and lifts into what stands now.
import { DAY } from '../time.ts';
import { afterLift } from './lifts.ts';
import { THIS_AREA, type Directive, type Order } from './order.ts';
import { isSameArea, isSameGroup, isToLeave, type Standing, type Stated } from './standing.ts';

/** A storm's order outlasts its message. One that nobody is heard to lift is dropped after this long. */
export const ORDERS_KEPT_MS = 10 * DAY;

const inDoubt = (standing: Standing): Standing => ({
  ...standing,
  directive: { ...standing.directive, isDoubtful: true },
});

/** When it ends if nothing more is heard. */
function lapsesAt({ directive, order }: Stated): number {
  const issued = Date.parse(order.issuedAt);
  if (isToLeave(directive) && !order.isIncident) return issued + ORDERS_KEPT_MS;
  return order.expires ? Date.parse(order.expires) : issued + DAY;
}

/** What is left of the messages that `update` follows up. Counties send an addition as an update too. */
function afterUpdate(all: Standing[], update: Order, updated: ReadonlySet<string>): Standing[] {
  const certain = update.directives.filter(({ action, isDoubtful }) => action !== 'lift' && !isDoubtful);
  const toLeave = certain.filter(isToLeave);
  const earlier = all.filter(({ order }) => updated.has(order.id));
  const onlyRepeats = toLeave.every((directive) =>
    earlier.some((was) => was.directive.action === directive.action && isSameGroup(was.directive, directive)),
  );
  const couldNarrow = update.readBy === 'rules' && certain.length === update.directives.length;

  return all.flatMap((standing) => {
    const { directive, order } = standing;
    const isRestated = isSameArea(order, update) && certain.some((own) => isSameGroup(own, directive));
    if (!updated.has(order.id) || !certain.length) return standing;
    if (directive.action === 'shelter')
      return isRestated && certain.some(({ action }) => action === 'shelter') ? standing : [];
    if (!toLeave.length || isRestated) return standing;
    if (directive.isDoubtful && !directive.zone) return [];
    // An update that drops a zone or redraws the area without a word may be a correction, or only a reminder.
    const isLeftOut =
      onlyRepeats &&
      toLeave.some(({ action }) => action === directive.action) &&
      (directive.zone !== undefined || !isSameArea(order, update));
    return couldNarrow && isLeftOut ? inDoubt(standing) : standing;
  });
}

function isNews({ directive, order }: Stated, was: Standing): boolean {
  const isInWords = directive.place !== undefined || directive.isDoubtful;
  return (
    was.directive.isDoubtful !== directive.isDoubtful ||
    was.partLifts.length > 0 ||
    JSON.stringify(was.directive.except) !== JSON.stringify(directive.except) ||
    (directive.deadline ?? '~') < (was.directive.deadline ?? '') ||
    (!!isInWords && was.order.text !== order.text)
  );
}

function afterDirective(all: Standing[], stated: Stated): Standing[] {
  const { directive, order } = stated;
  const isAlike = (was: Standing): boolean =>
    isSameGroup(was.directive, directive) &&
    isSameArea(was.order, order) &&
    was.order.isIncident === order.isIncident &&
    // Words that we could not read take nothing from an order that we could.
    (!directive.isDoubtful || !!was.directive.isDoubtful);
  const repeated = all.find((was) => isAlike(was) && was.directive.action === directive.action);
  const others = all.flatMap((was) => {
    if (was === repeated) return [];
    if (!isAlike(was) || !isToLeave(was.directive) || !isToLeave(directive)) return was;
    if (directive.action === 'mandatory') return directive.except ? was : [];
    // "Voluntary" after "mandatory" may be a step down, or a careless list. "Should leave" is only a reminder.
    const isSecondThought =
      was.order !== order && was.order.sender === order.sender && /volunt/i.test(order.text);
    return isSecondThought && order.readBy === 'rules' ? inDoubt(was) : was;
  });
  const deadline = directive.deadline ?? repeated?.directive.deadline;
  const since = repeated && !isNews(stated, repeated) ? repeated.since : order.id;
  return [
    ...others,
    { directive: { ...directive, ...(deadline && { deadline }) }, order, since, partLifts: [] },
  ];
}

/** The ids of the messages that `order` follows up, and of those that `follows` lets it reach through them. */
function forerunners(order: Order, all: readonly Order[], follows: (order: Order) => boolean): Set<string> {
  const ids = new Set(order.updates);
  for (const id of ids) {
    const earlier = all.find((other) => other.id === id);
    if (earlier && follows(earlier)) for (const further of earlier.updates) ids.add(further);
  }
  return ids;
}

/** Cancelling an order's latest version cancels the order. Cancelling "too late" or a lift does not. */
const isVersionOfOrder = ({ directives }: Order): boolean =>
  directives.some(isToLeave) && directives.every(isToLeave);

/** An update that names nobody, such as "Reminder: leave by 6 PM", speaks of those whom its order named. */
function withGroups(
  directive: Directive,
  order: Order,
  all: Standing[],
  updated: ReadonlySet<string>,
): Directive[] {
  if (!isToLeave(directive) || !isSameGroup(directive, THIS_AREA) || directive.isDoubtful || order.area)
    return [directive];
  const earlier = all.filter(
    (was) => updated.has(was.order.id) && !was.order.area && isToLeave(was.directive),
  );
  const alike = earlier.filter((was) => was.directive.action === directive.action);
  const restated = (alike.length ? alike : earlier).filter(({ partLifts }) => !partLifts.length);
  if (!restated.length) return [directive];
  return restated.map((was) => ({
    ...was.directive,
    ...(directive.deadline && { deadline: directive.deadline }),
    // "Leave now" after a voluntary order may be a step up, or only urgency.
    ...(directive.action === 'mandatory' && !alike.length && { action: 'mandatory', isDoubtful: true }),
  }));
}

function afterOrder(before: Standing[], order: Order, all: readonly Order[]): Standing[] {
  let standing = before.filter((each) => lapsesAt(each) > Date.parse(order.issuedAt));
  const updated = forerunners(order, all, () => true);
  if (order.cancels) {
    const cancelled = forerunners(order, all, isVersionOfOrder);
    standing = standing.filter((each) => !cancelled.has(each.order.id) && !cancelled.has(each.since));
  }
  const directives = order.directives.flatMap((directive) => withGroups(directive, order, standing, updated));
  standing = afterUpdate(standing, { ...order, directives }, updated);
  const lifts = directives.filter(({ action }) => action === 'lift');
  for (const directive of lifts) standing = afterLift(standing, { directive, order }, updated);
  for (const directive of directives)
    if (directive.action !== 'lift') standing = afterDirective(standing, { directive, order });
  return standing;
}

export interface Step {
  order: Order;
  /** What stood just after it. */
  standing: Standing[];
}

/** A county's messages in the order of their issue. One that names no county was saved for this one. */
export function historyOf(county: string, orders: readonly Order[]): Step[] {
  const own = orders
    .filter(({ counties }) => counties.includes(county) || !counties.length)
    .sort(
      (a, b) =>
        Date.parse(a.issuedAt) - Date.parse(b.issuedAt) ||
        Number(a.updates.includes(b.id)) - Number(b.updates.includes(a.id)),
    );
  let standing: Standing[] = [];
  return own.map((order) => ({ order, standing: (standing = afterOrder(standing, order, own)) }));
}

// Every place in a county asks this of the same list.
const folded = new WeakMap<readonly Order[], Map<string, Standing[]>>();

/** What stands in a county, oldest first. */
export function standingOrders(county: string, orders: readonly Order[], now: number): Standing[] {
  if (!folded.has(orders)) folded.set(orders, new Map());
  const known = folded.get(orders)!;
  if (!known.has(county)) known.set(county, historyOf(county, orders).at(-1)?.standing ?? []);
  return known.get(county)!.filter((standing) => lapsesAt(standing) > now);
}
