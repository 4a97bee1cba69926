import { orderIn } from '@storm/core/evac/orders';
import type { EvacuationOrder } from '@storm/core/evac/report';
import type { County } from '@storm/florida/counties';
import type { EvacuationOrder as OrderMessage } from '../alerts/index.ts';
import { endsOrder } from '../alerts/lifts.ts';
import type { StaffOrder } from './staff.ts';

/** A county repeats and widens its order over several days. An older message stays only for a zone of its own. */
const MOST_ORDERS = 6;

interface Issued {
  messages: OrderMessage[];
  staff: readonly StaffOrder[];
}

const orderedBefore = (time: string, messages: OrderMessage[]): OrderMessage[] =>
  messages.filter(({ lift, alert }) => !lift && alert.sent < time);

/** The ids of the orders that a county's message lifts. Staff's give way only where it names their zone. */
function liftedBy(
  { alert, lift, isUpdate }: OrderMessage,
  { messages, staff }: Issued,
): string[] | undefined {
  if (!lift) return undefined;
  const ofCounty = orderedBefore(alert.sent, messages).filter((order) => {
    const tie = order.alert.eventKey === alert.eventKey ? 'own' : isUpdate ? 'other' : 'none';
    return endsOrder(lift, alert.senderName, order.alert, tie);
  });
  const ofStaff = staff.filter(
    ({ kind, issuedAt }) =>
      issuedAt < alert.sent && lift.zones.length > 0 && (kind === 'voluntary' || !lift.isOnlyVoluntary),
  );
  return [...ofCounty.map((order) => order.alert), ...ofStaff].map(({ id }) => id);
}

function fromMessage(message: OrderMessage, issued: Issued, now: number): EvacuationOrder {
  const { alert, lapsed, lift } = message;
  const leftEarly = lapsed && Date.parse(alert.expires) > now;
  return {
    ...orderIn(alert),
    ...(lift && { lifts: true, zones: lift.zones }),
    appliesTo: liftedBy(message, issued),
    expires: leftEarly ? alert.sent : alert.expires,
  };
}

/** Newest first, like the messages. */
function fromMessages(issued: Issued, now: number): EvacuationOrder[] {
  // The end of an evacuation across the county says nothing about this place's order.
  const all = issued.messages
    .filter(({ lift, coversPoint }) => coversPoint || !lift)
    .map((message) => fromMessage(message, issued, now));
  const orders = all.filter(({ lifts }) => !lifts);
  const isNewestFor = (zone: string, order: EvacuationOrder): boolean =>
    orders.find(({ zones }) => zones.includes(zone)) === order;
  const shown = orders.filter(
    (order, index) => index < MOST_ORDERS || order.zones.some((zone) => isNewestFor(zone, order)),
  );
  return all.filter(
    (order, index) => shown.includes(order) || index < MOST_ORDERS || !!order.appliesTo?.length,
  );
}

/** Staff lift their own orders one by one. Lifting a mandatory one also ends the county's in those zones. */
function fromStaff(
  { id, zones, kind, text, issuedAt, liftedAt }: StaffOrder,
  county: County,
  messages: OrderMessage[],
): EvacuationOrder {
  const order = { id, sender: `${county.name} County`, zones, kind, expires: null };
  if (!liftedAt) return { ...order, lifts: false, issuedAt, text };
  const ended = kind === 'mandatory' ? orderedBefore(liftedAt, messages) : [];
  return {
    ...order,
    lifts: true,
    issuedAt: liftedAt,
    text: '',
    appliesTo: ended.map(({ alert }) => alert.id),
  };
}

/** Local authorities' own messages and the storm center's entries for a county, newest first. */
export function ordersFor(county: County | undefined, issued: Issued, now: number): EvacuationOrder[] {
  const { messages } = issued;
  const staff = issued.staff.filter(({ countyFips }) => countyFips === county?.fips);
  return [
    ...fromMessages({ messages, staff }, now),
    ...staff.map((order) => fromStaff(order, county!, messages)),
  ].sort((a, b) => b.issuedAt.localeCompare(a.issuedAt));
}
