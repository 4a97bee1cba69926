// What the storm center enters by hand, as orders.
import type { StaffReading } from '@storm/core/console/order';
import { polygonsOf, type Area } from '@storm/core/geo/geometry';
import type { LocalMessage } from '@storm/core/orders/local-message';
import type { Directive, NamedHome, Order, Reading } from '@storm/core/orders/order';
import { readOrder } from '@storm/core/orders/reader/read';
import { isToLeave, type Standing } from '@storm/core/orders/standing';
import { DAY, toInstant, type Instant } from '@storm/core/time';
import { countyByFips, type County } from '@storm/florida/counties';
import { nameGroups } from '@storm/strings/order-wording';
import { orderStrings } from '@storm/strings/orders';
import type { StaffAlert } from '../alerts/index.ts';
import type { StaffRecordReader } from '../runtime/staff-records.ts';

/** A county's order or lift that staff relay. Phones are told once for each id. */
export interface StaffOrder {
  id: string;
  countyFips: string;
  directives: Directive[];
  text: string;
  spanish?: string;
  creole?: string;
  issuedAt: Instant;
  /** By zone, for the map. They are kept with the order, so that it is drawn even while the state's map is away. */
  outlines?: Record<string, Area>;
}

export type OrderRecords = {
  /** An order or a lifting that staff entered. */
  entry: StaffOrder & { author: string };
  /** Of a county's message, by its id. */
  reading: StaffReading & { author: string; at: Instant };
};

export interface StaffWork {
  orders: readonly StaffOrder[];
  /** By the id of a county's message. Each takes the place of our own reading. */
  readings: ReadonlyMap<string, Reading>;
}

export function staffWorkIn(records: StaffRecordReader<OrderRecords>): StaffWork {
  const readings = records
    .all('reading')
    .map(({ messageId, directives, isIncident }) => [messageId, { directives, isIncident }] as const);
  return { orders: records.all('entry'), readings: new Map(readings) };
}

/** As long as a county's own message can last. It is then "not known to be lifted", like theirs. */
const MESSAGE_LASTS_MS = DAY;

/** The deadline and the kinds of home in the instructions that staff typed beside the zones. */
export function readInstructions(
  text: string,
  { name, fips, timeZone }: County,
  sent: Instant,
): { deadline: Instant | undefined; homes: NamedHome[] } {
  const message: LocalMessage = {
    id: '',
    eventKey: '',
    senderName: name,
    sent,
    expires: sent,
    references: [],
    isCancel: false,
    event: 'Evacuation Immediate',
    codes: ['EVI'],
    responses: [],
    headline: '',
    description: text,
    instruction: null,
    phoneTexts: [],
    spanish: null,
    areaDesc: name,
    counties: [fips],
    polygon: null,
  };
  const directives = readOrder(message, { name, timeZone, zones: [] }).directives.filter(isToLeave);
  return {
    deadline: directives.flatMap(({ deadline }) => deadline ?? []).sort()[0],
    homes: [...new Set(directives.flatMap(({ home, zone }) => (home && !zone ? home : [])))],
  };
}

export function fromStaff(entry: StaffOrder): Order {
  const { id, countyFips, directives, text, spanish, creole, issuedAt } = entry;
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
    ...(spanish && { spanish }),
    ...(creole && { creole }),
    updates: [],
    cancels: false,
  };
}

/** The mandatory zones of an entry that still stand, as an alert for `/alerts` and the map. */
export function toAlert(entry: StaffOrder, standing: readonly Standing[]): StaffAlert | undefined {
  const { id, countyFips, text, spanish, issuedAt, outlines = {} } = entry;
  const own = standing.filter(
    ({ order, directive }) =>
      order.id === id && directive.action === 'mandatory' && outlines[directive.zone ?? ''],
  );
  if (!own.length) return undefined;
  const zones = own.map(({ directive }) => directive.zone!);
  const { sender, eventKey } = own[0]!.order;
  const groups = zones.map((zone) => ({ zone }));
  const areaDesc = `${sender}, ${nameGroups(groups, 'en')}`;
  const spanishHeadline = orderStrings.es.mandatory(nameGroups(groups, 'es'));
  return {
    id: `${id}:${zones.join('-')}`,
    eventKey: eventKey!,
    event: 'Evacuation Immediate',
    senderName: `${sender}, relayed by the storm center`,
    headline: orderStrings.en.mandatory(areaDesc),
    description: text,
    instruction: null,
    ...(spanish && { spanish: { headline: spanishHeadline, description: spanish, instruction: null } }),
    sent: issuedAt,
    expires: issuedAt,
    untilFurtherNotice: true,
    areaDesc,
    counties: [countyFips],
    geometry: { type: 'MultiPolygon', coordinates: zones.flatMap((zone) => polygonsOf(outlines[zone]!)) },
  };
}
