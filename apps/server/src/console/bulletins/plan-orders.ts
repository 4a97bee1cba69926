import type { DraftOf } from '@storm/core/console/bulletin';
import type { CountyOrder } from '@storm/core/console/order';
import { namesZone } from '@storm/core/evac/orders';
import { toInstant } from '@storm/core/time';
import type { Alerts } from '../../alerts/index.ts';
import type { Evac } from '../../evac/index.ts';
import { HttpError } from '../../http/errors.ts';
import { countyOrders } from '../county-orders.ts';
import type { Records } from '../records.ts';
import type { Gateway } from './gateway.ts';
import type { Occasion, Plan } from './plan.ts';
import { requireCounty } from './reach.ts';
import { planZoneChange, zoneIdOf } from './zone-changes.ts';

type Order = Records['order'];

function standingOrder({ board }: Occasion, countyFips: string, zone: string): Order | undefined {
  const order = board.get('order', zoneIdOf({ countyFips, zone }));
  return order?.liftedAt === null ? order : undefined;
}

/** A wrong match would keep a new order from people, so the county's message must name every zone. */
function requireSame({ sameAs, zones }: DraftOf<'order'>, sent: CountyOrder[]): void {
  const refuse = (why: string): HttpError => new HttpError(409, 'not_the_same', `${why} Send this as new.`);
  const original = sent.find(({ eventKey }) => eventKey === sameAs);
  if (!original) throw refuse('That message of the county is no longer in effect.');
  const added = zones.find((zone) => !namesZone(original, zone));
  if (added) throw refuse(`The county's message does not name zone ${added}.`);
}

/** Zones already under the same order are left alone, so widening one notifies only the added zones. */
export async function planOrder(
  draft: DraftOf<'order'>,
  occasion: Occasion,
  { alerts, evac, gateway }: { alerts: Alerts; evac: Evac; gateway: Gateway },
): Promise<Plan> {
  const { countyFips, level, text, sameAs } = draft;
  const { id: orderId, author, now } = occasion;
  const county = requireCounty(countyFips);
  if (sameAs) requireSame(draft, countyOrders(alerts, countyFips));
  const orders: Order[] = [];
  for (const zone of new Set(draft.zones)) {
    const standing = standingOrder(occasion, countyFips, zone);
    if (standing?.level === level && standing.text === text) continue;
    const area = standing?.area ?? (await evac.zoneArea(countyFips, [zone]));
    if (!area)
      throw new HttpError(400, 'invalid_request', `zones: ${county.name} County has no zone ${zone}.`);
    orders.push({
      orderId,
      countyFips,
      zone,
      level,
      text,
      author,
      issuedAt: toInstant(now),
      liftedAt: null,
      area,
      push: { id: orderId, eventKey: sameAs || `staff-order:${orderId}` },
      ...(sameAs && { sameAs }),
    });
  }
  if (orders.length === 0) throw new HttpError(409, 'no_change', 'These zones are under this order already.');

  const plan = await planZoneChange(orders, occasion, gateway);
  if (sameAs) plan.reach.areaDesc += ", without phones that got the county's message";
  return plan;
}

export function planLifting(
  { countyFips, zones }: DraftOf<'lifting'>,
  occasion: Occasion,
  gateway: Gateway,
): Promise<Plan> {
  const { id, now } = occasion;
  const orders = [...new Set(zones)].map((zone): Order => {
    const order = standingOrder(occasion, countyFips, zone);
    if (!order) throw new HttpError(409, 'no_order', `Zone ${zone} has no order to lift.`);
    return { ...order, liftedAt: toInstant(now), push: { id, eventKey: id } };
  });
  return planZoneChange(orders, occasion, gateway);
}
