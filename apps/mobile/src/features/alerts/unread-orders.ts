import type { WarningAlert } from '@storm/core/alerts/alert';
import type { Order } from '@storm/core/orders/order';

/**
 * A status that release 0.1.0 saved has no orders, only their alerts. Each becomes an order that nobody has read,
 * so that until the phone is online again the county's words are shown, with the advice to read them.
 */
export function withUnreadOrders(listed: WarningAlert[]): { alerts: WarningAlert[]; orders: Order[] } {
  const alerts = listed.map((alert) =>
    alert.hazard === 'evacuation' ? { ...alert, isOrder: true as const } : alert,
  );
  const orders = alerts
    .filter(({ isOrder }) => isOrder)
    .map(({ id, eventKey, senderName, sent, expires, headline, description, instruction }): Order => ({
      id,
      eventKey,
      sender: senderName,
      issuedAt: sent,
      expires,
      text: [headline, description, instruction].filter(Boolean).join('\n\n'),
      directives: [{ action: 'mandatory', isDoubtful: true }],
      isIncident: false,
      counties: [],
      area: null,
      updates: [],
      cancels: false,
      readBy: 'rules',
    }));
  return { alerts, orders };
}
