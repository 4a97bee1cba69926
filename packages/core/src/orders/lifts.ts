// How far a lift goes. A county can have several orders at once, for different causes and from different senders.
import type { Directive, Group, Order } from './order.ts';
import { isSameArea, type Standing, type Stated } from './standing.ts';

const isEveryone = ({ zone, home, place }: Group): boolean => !zone && !home && !place;

const bare = (place: string): string => place.toLowerCase().replace(/^the /, '');

function isSamePlace(a: Group, b: Group): boolean {
  if (!a.place || !b.place) return false;
  return bare(a.place) === bare(b.place);
}

/** A town can lift its own orders, but not the county's. */
function speaksFor(lift: Order, { sender }: Order): boolean {
  const isTown = /\b(city|town|village|police)\b/i.test(lift.sender) && !/\bcounty\b/i.test(lift.sender);
  return !isTown || lift.sender === sender || lift.readBy === 'staff';
}

function concerns({ directive: own }: Standing, lift: Directive): boolean {
  if (lift.ends && lift.ends !== own.action) return false;
  if (lift.zone && own.zone && lift.zone !== own.zone) return false;
  // "Mobile homes may return" frees nobody whose zone is still ordered out.
  return !lift.home || lift.home === own.home;
}

/** The orders that a lift is about: those of one street or one fire if it points at them, or else the storm's. */
function subjectsOf(all: Standing[], { directive, order }: Stated, updated: ReadonlySet<string>): Standing[] {
  const concerned = all.filter((standing) => concerns(standing, directive));
  const followed = concerned.filter((standing) => updated.has(standing.order.id));
  const named = concerned.filter((standing) => isSamePlace(standing.directive, directive));
  const isLocal = (standing: Standing): boolean => standing.order.isIncident || !!standing.directive.place;
  if (directive.zone || directive.home)
    return concerned.filter((standing) => standing.order.isIncident === order.isIncident);
  if (followed.length && followed.every(isLocal)) return followed;
  if (named.length) return named;
  const incidents = concerned.filter((standing) => standing.order.isIncident);
  return order.isIncident || (directive.place && incidents.length) ? incidents : concerned;
}

/** What stands after a lift. `updated` has the ids of the messages that it follows up. */
export function afterLift(all: Standing[], lift: Stated, updated: ReadonlySet<string>): Standing[] {
  const subjects = subjectsOf(all, lift, updated);
  const isOfOne = new Set(subjects.map(({ directive }) => directive.place)).size === 1;
  const { zone, home, place, except } = lift.directive;

  return all.flatMap((standing) => {
    if (!subjects.includes(standing)) return standing;
    const { directive: own, order } = standing;
    const isDoubtful = lift.directive.isDoubtful || !speaksFor(lift.order, order);
    const isItsOwnLift = isOfOne && (order.isIncident || (!!own.place && updated.has(order.id)));
    const takesInAll =
      (!zone || zone === own.zone) &&
      (!home || home === own.home) &&
      (!place || isSamePlace(own, lift.directive) || isItsOwnLift) &&
      (!lift.order.area || isSameArea(order, lift.order));
    const isExcepted = except?.some((group) => !own.zone || !group.zone || group.zone === own.zone);
    if (takesInAll && !isDoubtful && !isExcepted) return [];
    // "Zone C may return" does not say whether its mobile homes may.
    const isInDoubt = isDoubtful || (!!own.home && !home && !isEveryone(lift.directive));
    const directive = isInDoubt ? { ...lift.directive, isDoubtful: true as const } : lift.directive;
    return { ...standing, partLifts: [...standing.partLifts, { directive, order: lift.order }] };
  });
}
