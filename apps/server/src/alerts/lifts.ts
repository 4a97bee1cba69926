// Which orders a local authority's lift ends. A county can have several at once, for different causes.
import { liftAll, zonesNamedIn } from '@storm/core/evac/orders';
import { isVoluntaryOrder, sentencesOf, type Lift } from './evacuation-wording.ts';
import type { Message } from './message.ts';

type Alert = Message['alert'];

/** How a lift is tied to an order: it updates that order, updates something else, or stands alone. */
export type Tie = 'own' | 'other' | 'none';

const zonesOf = (alert: Alert): string[] => zonesNamedIn(sentencesOf(alert).join('\n'));

/** Whether a later lift ends the order: in the lift's zones, or wholly if it names none. */
export function endsOrder(lift: Lift, senderName: string, order: Alert, tie: Tie): boolean {
  if (lift.isOnlyVoluntary && !isVoluntaryOrder(order)) return false;
  if (lift.zones.length) return true;
  const isSameSender = senderName === order.senderName;
  const isZoneless = !zonesOf(order).length;
  switch (lift.extent) {
    case 'all':
      return tie === 'own' || isSameSender;
    case 'the-order':
      return tie === 'own' || (tie === 'none' && isSameSender && isZoneless);
    case 'part':
      return tie === 'own' && isZoneless;
  }
}

/** Whether a message has nothing left to say after these updates. A partial lift or other news leaves an order. */
export function isReplacedBy(message: Message, updates: readonly Message[]): boolean {
  if (!message.evacuation) return updates.length > 0;
  if (updates.some(({ ends, evacuation }) => ends || evacuation === 'order')) return true;
  if (message.lift) return false;
  const lifts = updates.flatMap(({ lift, alert }) =>
    lift && endsOrder(lift, alert.senderName, message.alert, 'own') ? lift : [],
  );
  return liftAll(lifts, zonesOf(message.alert));
}
