// How the facts about a place are put together, from live sources or from a phone's saved copies.
import type { WarningAlert } from '../alerts/alert.ts';
import { distinctCalls, shelterCallsIn } from '../evac/shelter-call.ts';
import { highestSurgeLevel, surgeLevel } from '../evac/surge.ts';
import type { LatLon } from '../geo/point.ts';
import type { Order } from '../orders/order.ts';
import { MINUTE } from '../time.ts';
import type { AlertBrief, Facts } from './facts.ts';

/** A saved copy that is older than this can still warn, but no longer reassure. */
export const REASSURES_FOR_MS = 30 * MINUTE;

/** An order's message is an alert too, and goes to its whole county. Only its reading says whom it is for. */
export function besideOrders(all: readonly WarningAlert[], orders: readonly Order[]): WarningAlert[] {
  return all.filter((alert) => !alert.isOrder || !orders.some(({ eventKey }) => eventKey === alert.eventKey));
}

/** For a place that no report has reached. */
export function nothingKnown(point: LatLon, county: string | null): Facts {
  return {
    point,
    isCovered: true,
    county,
    nearCounties: [],
    zone: { result: 'unknown', zoneLetter: null, because: 'not-loaded' },
    surge: { result: 'unknown' },
    alerts: [],
    shelterCalls: [],
    orders: [],
    ordersMissingBefore: null,
    winds: null,
    recovery: [],
    updates: [],
    contacts: null,
    sources: { alerts: 'unavailable', orders: 'unavailable', storms: 'unavailable' },
  };
}

/** A saved copy as it stands after `ageMs`. */
export function aged(facts: Facts, ageMs: number): Facts {
  if (ageMs <= REASSURES_FOR_MS) return facts;
  return {
    ...facts,
    surge: facts.surge.result === 'in' ? facts.surge : { result: 'unknown' },
    sources: { alerts: 'stale', orders: 'stale', storms: 'stale' },
  };
}

/** One place's share of `POST /status`, which a phone asks for far more often than for a report. */
export interface Status extends Pick<Facts, 'isCovered' | 'orders' | 'ordersMissingBefore'> {
  alerts: readonly WarningAlert[];
  /** A copy that an earlier release saved has none. */
  recovery?: Facts['recovery'];
  /** Left out when none stands. */
  updates?: Facts['updates'];
  sources: Pick<Facts['sources'], 'alerts' | 'orders'>;
}

function together<Item>(newer: Item[], older: Item[], keyOf: (item: Item) => string): Item[] {
  const keys = new Set(newer.map(keyOf));
  return [...newer, ...older.filter((item) => !keys.has(keyOf(item)))];
}

/** A report with a later status. Only a fresh source takes away what the report had. */
export function withStatus(facts: Facts, status: Status): Facts {
  const { isCovered, ordersMissingBefore, recovery = facts.recovery, updates = [], sources } = status;
  const kept = sources.alerts === 'fresh' ? { alerts: [], shelterCalls: [] } : facts;
  const orders =
    sources.orders === 'fresh' ? status.orders : together(status.orders, facts.orders, ({ id }) => id);
  const alerts = besideOrders(status.alerts, orders);
  const decidedBy = highestSurgeLevel(alerts.map(surgeLevel));
  return {
    ...facts,
    isCovered,
    orders,
    ordersMissingBefore,
    recovery,
    updates,
    alerts: together<AlertBrief>(alerts, kept.alerts, ({ eventKey }) => eventKey),
    shelterCalls: distinctCalls([...shelterCallsIn(alerts), ...kept.shelterCalls]),
    surge: decidedBy ? { ...facts.surge, result: 'in', decidedBy } : facts.surge,
    sources: { ...facts.sources, ...sources },
  };
}
