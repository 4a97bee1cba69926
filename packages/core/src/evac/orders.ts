import type { AlertText, WarningAlert } from '../alerts/alert.ts';
import { EvacuationOrder } from './report.ts';

// Case matters for the names, or "zones a resident lives in" would name zone A.
const NAME = String.raw`["“']?\b(?:[A-FL]{1,2}|[1-5])\b["”']?`;
const ZONE = String.raw`\b(?:[Zz]ones?|ZONES?|[Ll]evels?|LEVELS?)[\s:-]+`;
const RANGE = String.raw`\s*(?:[-–—]|[Tt](?:hrough|hru|o)|T(?:HROUGH|HRU|O))\s*(?:${ZONE})?`;
const JOINT = String.raw`(?:\s*(?:(?:,\s*)?(?:[Aa]nd|AND|[Oo]r|OR|[&+/])|,)\s*|${RANGE})`;
const LIST = new RegExp(`${ZONE}${NAME}(?:${JOINT}${NAME})*`, 'g');
const SPAN = new RegExp(String.raw`\b([A-F1-5])["”']?${RANGE}["“']?([A-F1-5])\b`, 'g');

/** "From zone C to a shelter", in capitals, only looks like a range. */
function spelledOut(_span: string, first: string, last: string): string {
  const names = /\d/.test(first) ? '12345' : 'ABCDEF';
  return (names.slice(names.indexOf(first), names.indexOf(last) + 1) || first).replace(/./g, '$& ');
}

/** The zones that an order's text mentions, as in "zones A and B" or "Levels A-C". */
export function zonesNamedIn(text: string): string[] {
  const lists = (text.match(LIST) ?? []).map((list) => list.replace(SPAN, spelledOut));
  return [...new Set(lists.join(' ').match(/\b(?:[A-FL]{1,2}|[1-5])\b/g))].sort();
}

function textOf({ headline, description, instruction }: AlertText): string {
  return [description.includes(headline) ? '' : headline, description, instruction]
    .filter(Boolean)
    .join('\n\n');
}

/** A local authority's message, read as an order. */
export function orderIn(alert: WarningAlert): EvacuationOrder {
  const text = textOf(alert);
  return EvacuationOrder.parse({
    id: alert.id,
    sender: alert.senderName,
    issuedAt: alert.sent,
    text,
    spanish: alert.spanish ? textOf(alert.spanish) : undefined,
    lifts: false,
    zones: zonesNamedIn(text),
    expires: alert.expires,
  });
}

/** "Zones A and B must leave" becomes "zones must leave". */
export const withoutZoneNames = (text: string): string => text.replace(LIST, 'zones');

/** Volusia's zone BC is named by an order for B. A miss proves nothing: orders also describe areas in words. */
export function namesZone({ zones }: Pick<EvacuationOrder, 'zones'>, zone: string): boolean {
  return zones.some((named) => named === zone || (/^[A-F]{2}$/.test(zone) && zone.includes(named)));
}

/** Whether these lifts, which all apply to an order, together end it in each of `zones`. */
export function liftAll(lifts: readonly Pick<EvacuationOrder, 'zones'>[], zones: readonly string[]): boolean {
  const isNamed = (zone: string): boolean => lifts.some((lift) => namesZone(lift, zone));
  return lifts.some((lift) => !lift.zones.length) || (zones.length > 0 && zones.every(isNamed));
}

/** Whether later messages have lifted all of an order, or the part of it that concerns `zone`. */
export function isLifted(
  order: EvacuationOrder,
  all: readonly EvacuationOrder[],
  zone: string | undefined,
): boolean {
  const lifts = all.filter(({ appliesTo }) => appliesTo?.includes(order.id));
  return liftAll(lifts, zone && namesZone(order, zone) ? [zone] : order.zones);
}
