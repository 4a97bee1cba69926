import type { EvacReport, EvacuationOrder } from '@storm/core/situation/report';
import { routesFor } from '@storm/core/evac/routes';
import { sheltersFor, sheltersNear } from '@storm/core/evac/near-shelters';
import { combineFreshness, type Freshness } from '@storm/core/freshness';
import type { LatLon } from '@storm/core/geo/point';
import { historyOf } from '@storm/core/orders/fold';
import { OrderLevel, type Order } from '@storm/core/orders/order';
import { endedBy, kindOf, zonesOf } from '@storm/core/orders/summary';
import type { HomeKind } from '@storm/core/places/household';
import { situationOf } from '@storm/core/situation/situation';
import { floorTo, SECOND } from '@storm/core/time';
import { jsonList, sharedJson } from '../runtime/http/json-pieces.ts';
import { PreparedReply } from '../runtime/http/prepared-reply.ts';
import { factsAt, type Subjects } from './facts.ts';

/** The state of the sources that are the same for every point, and of the whole. */
interface Currency {
  sources: Omit<EvacReport['sources'], 'alerts' | 'orders' | 'storms'>;
  freshness: Freshness;
}

/** Its age is that of the live sources: the maps are read hourly. */
export function currencyOf({ alerts, storms, evac: { layers, surge } }: Subjects): Currency {
  const [zones, routes] = [layers.zones.freshness(), layers.routes.freshness()];
  const [closures, openShelters] = [layers.roadsFreshness(), layers.openSheltersFreshness()];
  const live = combineFreshness([surge.freshness(), storms.freshness(), openShelters, closures]);
  const all = combineFreshness([live, zones, routes, layers.inventoryFreshness()]);
  return {
    sources: {
      zones: zones.state,
      routes: routes.state,
      closures: closures.state,
      openShelters: openShelters.state,
      weather: combineFreshness([alerts.freshness(), storms.freshness()]).state,
    },
    freshness: { state: all.state, checkedAt: live.checkedAt ?? all.checkedAt },
  };
}

/** Some answers turn on the clock alone, such as whether the winds may have begun. */
const CLOCK_STEP_MS = 20 * SECOND;

/** Everything that a report depends on. While each stays the same object, so does every report. */
export function inputsOf(
  { clock, alerts, storms, orders, recovery, counties, feeds, evac: { layers, surge } }: Subjects,
  { sources }: Currency,
): unknown[] {
  return [
    floorTo(clock.now(), CLOCK_STEP_MS),
    alerts.active(),
    alerts.freshness('emergency_mgmt').state,
    alerts.freshness().state,
    orders.all(),
    recovery.all(),
    counties.all(),
    feeds.updateFinder(),
    storms.all(),
    storms.freshness().state,
    storms.surge().freshness.state,
    surge.features(),
    layers.zones.loaded,
    layers.shelters(),
    layers.routeStatuses(),
    ...Object.values(sources),
  ];
}

function withSummary(order: Order, all: readonly Order[]): EvacuationOrder {
  const lifts = order.cancels || kindOf(order) === 'lift';
  return {
    ...order,
    lifts,
    zones: zonesOf(order),
    appliesTo: lifts ? endedBy(order, historyOf(order.counties[0]!, all)) : undefined,
    kind: OrderLevel.safeParse(kindOf(order)).data,
  };
}

function besideShelters(subjects: Subjects, point: LatLon, home?: HomeKind): Omit<EvacReport, 'shelters'> {
  const { layers } = subjects.evac;
  const facts = factsAt(subjects, point);
  const asker = { isGeneralArea: false, household: { home } };
  const { order, mustShelter } = situationOf(facts, asker, subjects.clock.now());
  const { sources, freshness } = currencyOf(subjects);
  const { loaded } = layers.routes;
  const routes = loaded ? routesFor(point, loaded.index.stretchesNear(point), loaded.changedAt) : [];
  return {
    ...facts,
    order: { result: order.result },
    mustShelter,
    orders: facts.orders.map((each) => withSummary(each, facts.orders)),
    routes: routes.map((route) => layers.routeStatuses().apply(route, point)),
    sources: { ...facts.sources, ...sources },
    freshness,
  };
}

export function reportAt(subjects: Subjects, point: LatLon, home?: HomeKind): EvacReport {
  const shelters = sheltersFor(point, subjects.evac.layers.shelters());
  return { ...besideShelters(subjects, point, home), shelters };
}

/** The same report to send. Most of it is shelters, which everyone shares but for their distances. */
export function preparedReportAt(subjects: Subjects, point: LatLon, home?: HomeKind): PreparedReply {
  const near = sheltersNear(point, subjects.evac.layers.shelters());
  const shelters = jsonList(near.map(({ shelter, distanceKm }) => sharedJson(shelter, { distanceKm })));
  const report = { ...besideShelters(subjects, point, home), shelters, freshness: undefined };
  return new PreparedReply(report, { compression: 'quick' });
}
