import type { EvacuationOrder } from './report.ts';

const NAME = String.raw`(?:[A-FL]{1,2}|[1-5])\b`;
const RANGE = String.raw`\s*(?:-|–|through|thru)\s*`;
const JOINT = String.raw`(?:\s*(?:,\s*and|,|and|AND|&|/)\s*|${RANGE})`;
// Case matters for the names, or "zones a resident lives in" would name zone A.
const LIST = new RegExp(
  String.raw`\b(?:[Zz]ones?|ZONES?|[Ll]evels?|LEVELS?)\s+(${NAME}(?:${JOINT}${NAME})*)`,
  'g',
);
const SPAN = new RegExp(String.raw`\b([A-F1-5])${RANGE}([A-F1-5])\b`, 'g');

function spelledOut(_span: string, first: string, last: string): string {
  const names = '12345ABCDEF';
  return names.slice(names.indexOf(first), names.indexOf(last) + 1).replace(/./g, '$& ');
}

/** The zones that an order's text mentions, as in "zones A and B" or "Levels A-C". */
export function zonesNamedIn(text: string): string[] {
  const lists = [...text.matchAll(LIST)].map(([, list]) => list!.replace(SPAN, spelledOut));
  return [...new Set(lists.join(' ').match(new RegExp(String.raw`\b${NAME}`, 'g')))].sort();
}

/** Volusia's zone BC is named by an order for B. A miss proves nothing: orders also describe areas in words. */
export function namesZone({ zones }: Pick<EvacuationOrder, 'zones'>, zone: string): boolean {
  return zones.some((named) => named === zone || (/^[A-F]{2}$/.test(zone) && zone.includes(named)));
}

/** Staff lift their orders one by one, as when a mandatory one replaces a voluntary one. Only those have a `kind`. */
function canLift(later: EvacuationOrder, order: EvacuationOrder): boolean {
  const isBeyondIt = later.kind === 'voluntary' || (later.kind !== undefined && order.kind !== undefined);
  return later.lifts && later.issuedAt > order.issuedAt && !isBeyondIt;
}

/** Whether a later message has lifted all of an order, or the part of it that concerns `zone`. */
export function isLifted(
  order: EvacuationOrder,
  all: readonly EvacuationOrder[],
  zone: string | undefined,
): boolean {
  const concerned = zone && namesZone(order, zone) ? [zone] : order.zones;
  return all.some(
    (later) =>
      canLift(later, order) &&
      (!later.zones.length || (concerned.length > 0 && concerned.every((name) => namesZone(later, name)))),
  );
}
