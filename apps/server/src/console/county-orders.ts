import type { CountyOrder } from '@storm/core/console/order';
import { zonesNamedIn } from '@storm/core/evac/orders';
import type { Alerts } from '../alerts/index.ts';
import { requireCounty } from './bulletins/reach.ts';

/** The orders that a county has sent out itself and that phones are still being told of, newest first. */
export function countyOrders(alerts: Alerts, countyFips: string): CountyOrder[] {
  const standing = alerts
    .ordersAt(requireCounty(countyFips))
    .filter(({ lapsed, lift }) => !lapsed && !lift)
    .map(({ alert: { eventKey, headline, description, sent } }) => ({
      eventKey,
      headline,
      sent,
      zones: zonesNamedIn(`${headline}\n${description}`),
    }));
  return standing.filter((order) => order === standing.find(({ eventKey }) => eventKey === order.eventKey));
}
