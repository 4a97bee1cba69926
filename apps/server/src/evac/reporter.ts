import type { EvacReport, StormWinds, ZoneAnswer } from '@storm/core/evac/report';
import { routesFor } from '@storm/core/evac/routes';
import { shelterCallsIn } from '@storm/core/evac/shelter-call';
import { sheltersFor } from '@storm/core/evac/shelters';
import { ZONE_EDGE_KM, zoneAnswer } from '@storm/core/evac/zones';
import { combineFreshness, type Freshness } from '@storm/core/freshness';
import type { LatLon } from '@storm/core/geo/point';
import type { Storm } from '@storm/core/storms/storm';
import { floorTo, SECOND } from '@storm/core/time';
import type { County } from '@storm/florida/counties';
import { countyAt } from '@storm/florida/county-outlines';
import type { Alerts } from '../alerts/index.ts';
import type { Clock } from '../clock.ts';
import type { Storms } from '../storms/index.ts';
import type { Layers } from './layers.ts';
import { ordersFor } from './orders.ts';
import type { StaffEntries } from './staff.ts';
import type { Surge } from './surge.ts';

export interface Facts {
  clock: Clock;
  alerts: Alerts;
  storms: Storms;
  layers: Layers;
  surge: Surge;
  staff: StaffEntries;
}

/** The winds that are here already, or else those that leave the least time. */
function firstWinds(storms: Storm[]): StormWinds | null {
  const coming = storms.flatMap(({ name, impact }): StormWinds | [] => {
    if (!impact || impact.phase === 'passed') return [];
    const { from = null, until = null } = impact.winds[34] ?? {};
    return {
      stormName: name,
      mayHaveBegun: impact.phase === 'winds',
      from,
      until,
      prepareBy: impact.prepareBy,
    };
  });
  const byDeadline = coming
    .filter(({ prepareBy }) => prepareBy)
    .sort((a, b) => a.prepareBy!.localeCompare(b.prepareBy!));
  return coming.find(({ mayHaveBegun }) => mayHaveBegun) ?? byDeadline[0] ?? null;
}

export function zoneAt({ layers }: Facts, point: LatLon, county: County | undefined): ZoneAnswer {
  const zones = layers.zones.loaded?.index;
  return zoneAnswer(
    zones && {
      zone: zones.zoneAt(point)?.name,
      closeBy: zones.zoneCloseTo(point, ZONE_EDGE_KM)?.name,
      isCountyMapped: county && zones.counties.has(county.name),
    },
  );
}

/** The state of each source, and of the whole. Its age is that of the live sources: the maps are read hourly. */
export function standingOf({
  alerts,
  storms,
  layers,
  surge,
}: Facts): Pick<EvacReport, 'sources' | 'freshness'> {
  const [zones, routes] = [layers.zones.freshness(), layers.routes.freshness()];
  const [closures, openShelters] = [layers.roadsFreshness(), layers.openSheltersFreshness()];
  const orders = alerts.freshness('emergency_mgmt');
  const live = combineFreshness([surge.freshness(), storms.freshness(), openShelters, closures]);
  const all: Freshness = combineFreshness([live, zones, routes, layers.inventoryFreshness()]);
  return {
    sources: {
      zones: zones.state,
      routes: routes.state,
      closures: closures.state,
      openShelters: openShelters.state,
      orders: orders.state,
      weather: combineFreshness([alerts.freshness(), storms.freshness()]).state,
    },
    freshness: { state: all.state, checkedAt: live.checkedAt ?? all.checkedAt },
  };
}

/** Some answers turn on the clock alone, such as whether the winds may have begun. */
const CLOCK_STEP_MS = 20 * SECOND;

/** Everything that a report depends on. While each stays the same object, so does every report. */
export function inputsOf(
  { clock, alerts, storms, layers, surge, staff }: Facts,
  { sources }: ReturnType<typeof standingOf>,
): unknown[] {
  return [
    floorTo(clock.now(), CLOCK_STEP_MS),
    alerts.active(),
    alerts.freshness('emergency_mgmt').checkedAt,
    alerts.freshness().state,
    storms.all(),
    storms.surge().freshness.state,
    surge.features(),
    layers.zones.loaded,
    layers.shelters(),
    layers.routeStatuses(),
    staff.orders,
    ...Object.values(sources),
  ];
}

export function ordersAt(
  { alerts, staff, clock }: Facts,
  point: LatLon,
  county: County | undefined,
): EvacReport['orders'] {
  return ordersFor(county, { messages: alerts.ordersAt(point), staff: staff.orders }, clock.now());
}

export function reportAt(facts: Facts, point: LatLon): EvacReport {
  const { clock, storms, layers, surge } = facts;
  const [now, county, alerts] = [clock.now(), countyAt(point), facts.alerts.at(point)];
  const zone = zoneAt(facts, point, county);
  const { loaded } = layers.routes;
  const routes = loaded ? routesFor(point, loaded.index.stretchesNear(point), loaded.changedAt) : [];
  return {
    point: { lat: point.lat, lon: point.lon },
    county: county?.name ?? null,
    zone,
    surge: surge.answerAt(point, { alerts, zone }, now),
    orders: ordersAt(facts, point, county),
    shelterCalls: shelterCallsIn(alerts),
    winds: firstWinds(storms.at(point)),
    routes: routes.map((route) => layers.routeStatuses().apply(route, point)),
    shelters: sheltersFor(point, layers.shelters()),
    ...standingOf(facts),
  };
}
