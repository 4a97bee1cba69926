import { ORDERS_KEPT_MS, standingOrders } from '@storm/core/orders/fold';
import type { LocalMessage } from '@storm/core/orders/local-message';
import type { Order, Reading } from '@storm/core/orders/order';
import type { Standing } from '@storm/core/orders/standing';
import { endedAmong } from '@storm/core/orders/summary';
import { floorTo, MINUTE, SECOND } from '@storm/core/time';
import type { Alerts } from '../alerts/index.ts';
import type { Evac } from '../evac/index.ts';
import type { Context } from '../runtime/context.ts';
import { derived } from '../runtime/derived.ts';
import type { FollowsStaff } from '../runtime/staff-records.ts';
import { readingOf, toOrder } from './county-messages.ts';
import { fromStaff, staffWorkIn, toAlert, type OrderRecords, type StaffWork } from './staff.ts';

export type { OrderRecords, StaffOrder } from './staff.ts';

/** A county's message beside what we make of it. */
interface Received {
  message: LocalMessage;
  ourReading: Reading;
  /** With staff's reading if they have given one. It has no directives if it orders nothing. */
  order: Order;
}

/** The one owner of evacuation and shelter orders. Everything answers from memory. */
export interface Orders extends FollowsStaff<OrderRecords> {
  /** Florida's orders, lifts and cancels of the past days, newest first. The same array until one changes. */
  all(): readonly Order[];
  /** What is in force in a county, by its name. */
  standingIn(county: string): Standing[];
  /** Every local message for Florida, also those that order nothing, oldest first. */
  received(): readonly Received[];
  /** Calls `listener` in every process after `all` has changed. */
  onChange(listener: () => unknown): void;
}

const isOrder = ({ directives, cancels }: Order): boolean => directives.length > 0 || cancels;

export function serveOrders(
  { clock, jobs }: Context,
  { alerts, evac }: { alerts: Alerts; evac: Evac },
): Orders {
  let staff: StaffWork = { orders: [], readings: new Map() };
  const listeners: (() => unknown)[] = [];

  const readingsFor = derived((_zoneMap: unknown) => new WeakMap<LocalMessage, Reading>());
  const receivedOf = derived(
    (messages: readonly LocalMessage[], known: WeakMap<LocalMessage, Reading>, { readings }: StaffWork) =>
      messages.map((message): Received => {
        if (!known.has(message)) known.set(message, readingOf(message, evac.zonesOf));
        const [ourReading, theirs] = [known.get(message)!, readings.get(message.id)];
        return {
          message,
          ourReading,
          order: toOrder(message, theirs ?? ourReading, theirs ? 'staff' : 'rules'),
        };
      }),
  );
  const allOf = derived((messages: readonly Received[], ...entries: StaffWork['orders']) =>
    [...messages.map(({ order }) => order).filter(isOrder), ...entries.map(fromStaff)].sort((a, b) =>
      b.issuedAt.localeCompare(a.issuedAt),
    ),
  );
  const received = (): readonly Received[] =>
    receivedOf(alerts.localMessages(), readingsFor(evac.layers.zones.loaded), staff);
  const keptEntries = (): StaffWork['orders'] =>
    staff.orders.filter(({ issuedAt }) => clock.now() < Date.parse(issuedAt) + ORDERS_KEPT_MS);
  const all = (): readonly Order[] => allOf(received(), ...keptEntries());
  const standingIn = (county: string): Standing[] => standingOrders(county, all(), clock.now());

  const misread = (): string[] =>
    received().flatMap(({ order, ourReading }) =>
      ourReading.directives.length && !isOrder(order) ? order.id : [],
    );

  /** Orders also lapse by the clock, so this is done again each minute. */
  const share = derived(async (orders: readonly Order[], minute: number) => {
    const entered = keptEntries().flatMap(
      (entry) => toAlert(entry, standingIn(fromStaff(entry).counties[0]!)) ?? [],
    );
    // Its listeners call `sync`, and would wait for themselves.
    const shared = alerts.setOrders({
      orders,
      entered,
      ended: new Set([...endedAmong(orders, minute), ...misread()]),
    });
    await Promise.all(listeners.map((listener) => listener()));
    return { shared };
  });
  const sync = (): ReturnType<typeof share> => share(all(), floorTo(clock.now(), MINUTE));

  evac.layers.followOrders(all);
  alerts.onChange(sync);
  // For a new zone map, which changes how messages read.
  jobs.every('orders-sync', SECOND, async () => (await sync()).shared);

  return {
    all,
    standingIn,
    received,
    async readStaffRecords(records) {
      staff = staffWorkIn(records);
      await (
        await sync()
      ).shared;
    },
    onChange: (listener) => void listeners.push(listener),
  };
}
