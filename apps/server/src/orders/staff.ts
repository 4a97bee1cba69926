// What the storm center enters by hand, as orders.
import { polygonsOf, type Area } from '@storm/core/geo/geometry';
import type { Directive, Order, Reading } from '@storm/core/orders/order';
import type { Standing } from '@storm/core/orders/standing';
import { DAY, toInstant, type Instant } from '@storm/core/time';
import { countyByFips } from '@storm/florida/counties';
import { nameGroups } from '@storm/strings/order-wording';
import { orderStrings } from '@storm/strings/orders';
import type { StaffAlert } from '../alerts/index.ts';

/** A county's order or lift that staff relay. Phones are told once for each id. */
export interface StaffOrder {
  id: string;
  countyFips: string;
  directives: Directive[];
  text: string;
  issuedAt: Instant;
  /** By zone, for the map. They are kept with the order, so that it is drawn even while the state's map is away. */
  outlines?: Record<string, Area>;
}

export interface StaffWork {
  orders: readonly StaffOrder[];
  /** By the id of a county's message. Each takes the place of our own reading. */
  readings: ReadonlyMap<string, Reading>;
}

/** As long as a county's own message can last. It is then "not known to be lifted", like theirs. */
const MESSAGE_LASTS_MS = DAY;

export function fromStaff({ id, countyFips, directives, text, issuedAt }: StaffOrder): Order {
  const { name } = countyByFips(countyFips)!;
  return {
    id,
    eventKey: `staff-order:${id}`,
    directives,
    isIncident: false,
    readBy: 'staff',
    sender: `${name} County`,
    issuedAt,
    expires: toInstant(Date.parse(issuedAt) + MESSAGE_LASTS_MS),
    counties: [name],
    area: null,
    text,
    updates: [],
    cancels: false,
  };
}

/** The mandatory zones of an entry that still stand, as an alert for `/alerts` and the map. */
export function toAlert(entry: StaffOrder, standing: readonly Standing[]): StaffAlert | undefined {
  const { id, countyFips, text, issuedAt, outlines = {} } = entry;
  const own = standing.filter(
    ({ order, directive }) =>
      order.id === id && directive.action === 'mandatory' && outlines[directive.zone ?? ''],
  );
  if (!own.length) return undefined;
  const zones = own.map(({ directive }) => directive.zone!);
  const { sender, eventKey } = own[0]!.order;
  const areaDesc = `${sender}, ${nameGroups(
    zones.map((zone) => ({ zone })),
    'en',
  )}`;
  return {
    id: `${id}:${zones.join('-')}`,
    eventKey: eventKey!,
    event: 'Evacuation Immediate',
    senderName: `${sender}, relayed by the storm center`,
    headline: orderStrings.en.mandatory(areaDesc),
    description: text,
    instruction: null,
    sent: issuedAt,
    expires: issuedAt,
    untilFurtherNotice: true,
    areaDesc,
    counties: [countyFips],
    geometry: { type: 'MultiPolygon', coordinates: zones.flatMap((zone) => polygonsOf(outlines[zone]!)) },
  };
}
