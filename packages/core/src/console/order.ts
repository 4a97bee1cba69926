import { z } from 'zod';
import type { Instant } from '../time.ts';

export const OrderLevel = z.enum(['mandatory', 'voluntary'], { error: 'Choose mandatory or voluntary.' });
export type OrderLevel = z.infer<typeof OrderLevel>;

/** Where one evacuation zone stands. Orders are kept zone by zone, since counties widen and lift them so. */
export interface ZoneOrder {
  /** Of the bulletin that entered it, which the other zones of that bulletin share. */
  orderId: string;
  countyFips: string;
  zone: string;
  level: OrderLevel;
  text: string;
  author: string;
  issuedAt: Instant;
  liftedAt: Instant | null;
  /** The event key of the county's own message, if this repeats it. */
  sameAs?: string;
}

/** An order that a county sent out itself, through IPAWS or the weather service. */
export interface CountyOrder {
  eventKey: string;
  headline: string;
  sent: Instant;
  /** Those that its text names. */
  zones: string[];
}

/** Joins the zones that were entered together and that still stand, or were lifted, together. */
export function groupOrders<Order extends ZoneOrder>(orders: readonly Order[]): [Order, ...Order[]][] {
  const groups = new Map<string, [Order, ...Order[]]>();
  for (const order of [...orders].sort((a, b) => a.zone.localeCompare(b.zone))) {
    const key = `${order.orderId} ${order.liftedAt}`;
    if (!groups.get(key)?.push(order)) groups.set(key, [order]);
  }
  return [...groups.values()].sort(([a], [b]) => b.issuedAt.localeCompare(a.issuedAt));
}
