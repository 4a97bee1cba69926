import type { DraftOf } from '@storm/core/console/bulletin';
import type { CountyOrder, OrderLevel, ZoneOrder } from '@storm/core/console/order';
import { namesZone } from '@storm/core/evac/orders';
import type { Language } from '@storm/core/language';
import type { Severity } from '@storm/core/severity';
import { DAY, toInstant } from '@storm/core/time';
import { stormCenterPushStrings as strings } from '@storm/strings/storm-center-pushes';
import type { Alerts } from '../../alerts/index.ts';
import type { Evac } from '../../evac/index.ts';
import { HttpError } from '../../http/errors.ts';
import { countyOrders } from '../county-orders.ts';
import type { Records } from '../records.ts';
import { inEachLanguage, type Occasion, type Plan } from './plan.ts';
import { joinAreas, requireCounty, type Reach } from './reach.ts';

type Order = Records['order'];

const SEVERITY: Record<OrderLevel, Severity> = { mandatory: 'extreme', voluntary: 'severe' };
/** Long enough for evacuees to see that they may go home. */
const LIFTED_KEPT_MS = 3 * DAY;

const idOf = (countyFips: string, zone: string): string => `${countyFips} ${zone}`;

/** An order's alert and its push share this key, so that a phone that meets both is notified once. */
export const eventKeyOf = ({ orderId, sameAs }: ZoneOrder): string => sameAs ?? `staff-order:${orderId}`;

function standingOrder({ board }: Occasion, countyFips: string, zone: string): Order | undefined {
  const order = board.get('order', idOf(countyFips, zone));
  return order?.liftedAt === null ? order : undefined;
}

/** "Pinellas County zones A, B". */
export function nameZones(orders: readonly Order[], language: Language = 'en'): string {
  const zones = orders.map(({ zone }) => zone).sort();
  return strings[language].zones(requireCounty(orders[0]!.countyFips).name, zones);
}

function reachOfZones(orders: readonly Order[]): Reach {
  return { area: joinAreas(orders.map(({ area }) => area)), areaDesc: nameZones(orders), isStatewide: false };
}

/** The earlier orders that no zone is left under once these are written. */
function endedBy(changed: readonly Order[], occasion: Occasion): string[] {
  const replaced = changed.flatMap(({ countyFips, zone }) => standingOrder(occasion, countyFips, zone) ?? []);
  const remaining = occasion.board
    .all('order')
    .filter((order) => !order.liftedAt && !replaced.includes(order));
  const ids = new Set(replaced.map(({ orderId }) => orderId));
  return [...ids].filter((id) => !remaining.some(({ orderId }) => orderId === id));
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
  { alerts, evac }: { alerts: Alerts; evac: Evac },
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
      ...(sameAs && { sameAs }),
    });
  }
  if (orders.length === 0) throw new HttpError(409, 'no_change', 'These zones are under this order already.');

  const reach = reachOfZones(orders);
  if (sameAs) reach.areaDesc += ", without phones that got the county's message";
  const wordings = inEachLanguage((language) => ({
    title: strings[language][level](nameZones(orders, language)),
    body: text,
  }));
  return {
    summary: wordings.en.title,
    reach,
    writes: orders.map((order) => ({ kind: 'order', id: idOf(countyFips, order.zone), value: order })),
    pushes: [
      {
        id: orderId,
        eventKey: eventKeyOf(orders[0]!),
        kind: 'order',
        severity: SEVERITY[level],
        wordings,
        subjectId: orderId,
        audience: { kind: 'zones', area: reach.area },
        supersedes: endedBy(orders, occasion),
      },
    ],
  };
}

export function planLifting({ countyFips, zones }: DraftOf<'lifting'>, occasion: Occasion): Plan {
  const orders = [...new Set(zones)].map((zone) => {
    const order = standingOrder(occasion, countyFips, zone);
    if (!order) throw new HttpError(409, 'no_order', `Zone ${zone} has no order to lift.`);
    return { ...order, liftedAt: toInstant(occasion.now) };
  });
  const reach = reachOfZones(orders);
  const wordings = inEachLanguage((language) => ({
    title: strings[language].lifted(nameZones(orders, language)),
    body: strings[language].beforeReturning,
  }));
  const keepUntil = occasion.now + LIFTED_KEPT_MS;
  return {
    summary: wordings.en.title,
    reach,
    writes: orders.map((order) => ({
      kind: 'order',
      id: idOf(countyFips, order.zone),
      value: order,
      keepUntil,
    })),
    pushes: [
      {
        id: occasion.id,
        kind: 'order-lifted',
        severity: 'severe',
        wordings,
        subjectId: orders[0]!.orderId,
        audience: { kind: 'zones', area: reach.area },
        supersedes: endedBy(orders, occasion),
      },
    ],
  };
}
