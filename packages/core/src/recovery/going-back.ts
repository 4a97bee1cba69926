// "May I go back?" is answered only from a county's words.
import type { OrderAnswer } from '../orders/answer.ts';
import { covers, NO, YES, type Residence } from '../orders/covers.ts';
import { historyOf } from '../orders/fold.ts';
import type { Order } from '../orders/order.ts';
import { isSameArea, isSameGroup, isToLeave, type Standing } from '../orders/standing.ts';
import { DAY, type Instant } from '../time.ts';
import { noticeCovers, type PublicNotice, type Reentry } from './public-notice.ts';

export interface GoingBack {
  /** `read`: the county has spoken, and only its words can tell. */
  answer: 'yes' | 'no' | 'read' | 'unknown';
  /** The words that it rests on: an order that stands, a lift, or a notice. */
  basis?: { order: Order; isLift: boolean } | { notice: PublicNotice };
}

/** With no notice in force and no order left, the storm is news for this long. */
const AFTERMATH_MS = 3 * DAY;
/** Counties often lift their orders while the last warnings still stand. */
const EARLIEST_LIFT_MS = DAY;

const ANSWERS: Record<Reentry, GoingBack['answer']> = { open: 'yes', limited: 'read', closed: 'no' };

const isSameOrder = (a: Standing, b: Standing): boolean =>
  a.directive.action === b.directive.action &&
  isSameGroup(a.directive, b.directive) &&
  isSameArea(a.order, b.order);

/** Whether the home has been told to leave since the storm, and the lift that freed it, if one did. */
function courseOf(orders: readonly Order[], home: Residence, endedAt: number) {
  let [binding, isNew]: [Standing[], boolean] = [[], false];
  let lift: Order | undefined;
  for (const { order, standing } of historyOf(home.counties[0]!, orders)) {
    const [before, issuedAt] = [binding, Date.parse(order.issuedAt)];
    binding = standing.filter((each) => isToLeave(each.directive) && covers(each, home) !== NO);
    // Words that we cannot read, beside an order that stands, are most often a reminder of it.
    const adds = (each: Standing): boolean =>
      !before.length || (!each.directive.isDoubtful && !before.some((was) => isSameOrder(was, each)));
    if (binding.some(adds)) [isNew, lift] = [issuedAt > endedAt, undefined];
    const lifts = order.cancels || order.directives.some(({ action }) => action === 'lift');
    if (before.length && !binding.length && lifts && issuedAt >= endedAt - EARLIEST_LIFT_MS) lift = order;
  }
  return { isNew, lift };
}

const KEEPS_CLOSED = /\b(closed|no access|inaccessible|off.limits|not (yet )?(open|accessible))\b/i;
const OF_BUILDINGS = /^\W*(\w+ ){0,2}(schools?|shelters?|offices?)\b/i;

/** An order can be over while the islands are still shut, and only the county's words tell where. */
function afterLift(lift: Order, notices: readonly PublicNotice[]): GoingBack {
  const notice = notices.find(
    ({ reentry, zones, area }) => reentry && reentry !== 'open' && (zones.length || (area && !lift.area)),
  );
  if (notice) return { answer: 'read', basis: { notice } };
  const keepsClosed = lift.text
    .split(/[.!?;\n]|\bbut\b/i)
    .some((clause) => KEEPS_CLOSED.test(clause) && !OF_BUILDINGS.test(clause));
  return { answer: keepsClosed ? 'read' : 'yes', basis: { order: lift, isLift: true } };
}

export interface AfterStorm {
  stormEndedAt: Instant;
  orders: readonly Order[];
  /** What they mean for the home now. */
  order: OrderAnswer;
  /** Those in force for the home. */
  notices: PublicNotice[];
}

/** Undefined once the storm is old news, and while a new order, as for a rising river, says to leave. */
export function goingBackTo(home: Residence, after: AfterStorm, now: number): GoingBack | undefined {
  const { order, notices } = after;
  const endedAt = Date.parse(after.stormEndedAt);
  const { isNew, lift } = courseOf(after.orders, home, endedAt);
  const standing = order.result === 'elsewhere' ? undefined : order.decidedBy?.order;
  // Only the home's own county was followed, so a neighbour's order may be new.
  if (standing && (isNew || standing.isIncident || !standing.counties.includes(home.counties[0]!)))
    return undefined;

  const notice = notices.find(({ reentry, issuedAt }) => reentry && issuedAt > (lift?.issuedAt ?? ''));
  if (notice) {
    const said = ANSWERS[notice.reentry!];
    const isForHome = noticeCovers(notice, home) === YES;
    const holds = said === 'no' ? isForHome || order.result === 'mandatory' : isForHome && !standing;
    return { answer: holds ? said : 'read', basis: { notice } };
  }
  if (standing)
    return {
      answer: order.result === 'mandatory' ? 'no' : 'read',
      basis: { order: standing, isLift: false },
    };
  const lastNewsAt = Math.max(endedAt, lift ? Date.parse(lift.issuedAt) : 0);
  if (!notices.length && now >= lastNewsAt + AFTERMATH_MS) return undefined;
  return lift ? afterLift(lift, notices) : { answer: 'unknown' };
}
