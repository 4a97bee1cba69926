import type { AlertText } from '@storm/core/alerts/alert';
import { zonesNamedIn } from '@storm/core/evac/orders';
import type { EvacuationOrder } from '@storm/core/evac/report';
import type { County } from '@storm/florida/counties';
import type { EvacuationOrder as OrderMessage } from '../alerts/index.ts';
import type { StaffOrder } from './staff.ts';

/** A county repeats and widens its order over several days. An older message stays only for a zone of its own. */
const MOST_ORDERS = 6;

function textOf({ headline, description, instruction }: AlertText): string {
  return [description.includes(headline) ? '' : headline, description, instruction]
    .filter(Boolean)
    .join('\n\n');
}

function fromMessage({ alert, lapsed, lifts }: OrderMessage, now: number): EvacuationOrder {
  const text = textOf(alert);
  const leftEarly = lapsed && Date.parse(alert.expires) > now;
  return {
    id: alert.id,
    sender: alert.senderName,
    issuedAt: alert.sent,
    text,
    spanish: alert.spanish ? textOf(alert.spanish) : undefined,
    lifts,
    zones: zonesNamedIn(text),
    expires: leftEarly ? alert.sent : alert.expires,
  };
}

/** Newest first, like `messages`. */
function fromMessages(messages: OrderMessage[], now: number): EvacuationOrder[] {
  // The end of an evacuation across the county says nothing about this place's order.
  const orders = messages
    .filter(({ lifts, coversPoint }) => coversPoint || !lifts)
    .map((message) => fromMessage(message, now));
  const isNewestFor = (zone: string, order: EvacuationOrder): boolean =>
    orders.find(({ zones }) => zones.includes(zone)) === order;
  return orders.filter(
    (order, index) => index < MOST_ORDERS || order.zones.some((zone) => isNewestFor(zone, order)),
  );
}

function fromStaff(
  { id, zones, kind, text, issuedAt, liftedAt }: StaffOrder,
  county: County,
): EvacuationOrder {
  const order = { id, sender: `${county.name} County`, zones, kind, expires: null };
  return liftedAt
    ? { ...order, lifts: true, issuedAt: liftedAt, text: '' }
    : { ...order, lifts: false, issuedAt, text };
}

/** Local authorities' own messages and the storm center's entries for a county, newest first. */
export function ordersFor(
  county: County | undefined,
  { messages, staff }: { messages: OrderMessage[]; staff: readonly StaffOrder[] },
  now: number,
): EvacuationOrder[] {
  return [
    ...fromMessages(messages, now),
    ...staff.flatMap((order) => (order.countyFips === county?.fips ? fromStaff(order, county) : [])),
  ].sort((a, b) => b.issuedAt.localeCompare(a.issuedAt));
}
