import { NEAR_FLORIDA } from '@storm/core/alerts/status';
import {
  hasOutline,
  isInUse,
  orderAreasOf,
  thingKey,
  type OrderArea,
  type ThingKind,
} from '@storm/core/console/desk-map';
import { overlaps, toLatLon, type Area } from '@storm/core/geo/geometry';
import type { LatLon } from '@storm/core/geo/point';
import { groupBy } from '@storm/core/group-by';
import { isHighWater } from '@storm/core/water/flood';
import { COUNTIES, countyNamed } from '@storm/florida/counties';
import { boundsWithCoast, outlineOf } from '@storm/florida/county-outlines';
import type { ActiveAlert, Alerts } from '../../alerts/index.ts';
import { isDrawn } from '../../alerts/shapes.ts';
import type { Evac } from '../../evac/index.ts';
import type { Orders } from '../../orders/index.ts';
import type { Storms } from '../../storms/index.ts';
import type { Water } from '../../water/index.ts';
import type { CountyZones } from './desk-phones.worker.ts';
import type { Thing } from './phone-counter.ts';

export interface Subjects {
  alerts: Alerts;
  storms: Storms;
  evac: Evac;
  orders: Orders;
  water: Water;
}

/** What `/alerts/shapes` draws around Florida. */
export const drawnAlerts = (alerts: Alerts): ActiveAlert[] =>
  alerts.active().filter((active) => isDrawn(active) && overlaps(active.bounds, NEAR_FLORIDA));

export const orderAreas = ({ orders, evac }: Subjects): OrderArea[] =>
  COUNTIES.flatMap(({ name, fips }) => {
    const standing = orders.standingIn(name);
    return standing.length ? orderAreasOf(name, standing, evac.zonesOf(fips)) : [];
  });

const area = (kind: ThingKind, id: string, version: string, areas: Area[]): Thing => ({
  key: thingKey(kind, id),
  version,
  ground: { areas },
});

const spot = (kind: ThingKind, id: string, { lat, lon }: LatLon): Thing => ({
  key: thingKey(kind, id),
  version: `${lat} ${lon}`,
  ground: { near: { lat, lon } },
});

const alertThing = (kind: ThingKind, id: string, messages: ActiveAlert[]): Thing =>
  area(
    kind,
    id,
    messages.map(({ footprint }) => footprint).join(),
    // The drawing of a zone leaves out islets and cuts the corners of the coast, where many live.
    messages.flatMap(({ inside, alert }) => (inside.length ? inside : alert.geometry!)),
  );

function orderThing(kind: ThingKind, id: string, orders: OrderArea[], evac: Evac): Thing {
  const map = evac.layers.zones.loaded;
  const of = orders.flatMap(({ county, zones }): CountyZones | [] =>
    zones.length ? { county, names: zones, bounds: boundsWithCoast(countyNamed(county)!) } : [],
  );
  const areas = orders.flatMap(({ county, polygons, isWholeCounty }) =>
    isWholeCounty ? [outlineOf(countyNamed(county)!), ...polygons] : polygons,
  );
  return {
    key: thingKey(kind, id),
    version: JSON.stringify([orders, map?.version]),
    ground: { areas, zones: map && { map: map.index.shapes, of } },
  };
}

/** Everything on the desk's map that phones are counted under. */
export function thingsOnMap(subjects: Subjects, now: number): Thing[] {
  const { alerts, storms, evac, water } = subjects;
  const [drawn, orders] = [drawnAlerts(alerts), orderAreas(subjects).filter(hasOutline)];
  const named = [...groupBy(drawn, ({ alert }) => alert.event)];
  const isSeveral = (messages: ActiveAlert[]): boolean =>
    messages.some(({ alert }) => alert.eventKey !== messages[0]!.alert.eventKey);
  return [
    ...[...groupBy(drawn, ({ alert }) => alert.eventKey)].map(([key, own]) => alertThing('alert', key, own)),
    ...named.flatMap(([name, own]) => (isSeveral(own) ? alertThing('alerts', name, own) : [])),
    ...orders.map((order) => orderThing('order', order.id, [order], evac)),
    ...[...groupBy(orders, ({ action }) => action)].map(([action, own]) =>
      orderThing('orders', action, own, evac),
    ),
    ...storms.all().flatMap(({ id, cone, conePolygon, arrivalMaps }) => {
      const arrival = arrivalMaps?.earliest;
      return [
        conePolygon ? area('cone', id, cone?.advisory ?? '', [conePolygon]) : [],
        arrival ? area('wind', id, arrival.advisory, [arrival.reach]) : [],
      ].flat();
    }),
    ...evac.layers
      .shelters()
      .flatMap((shelter) =>
        isInUse(shelter, now) ? spot('shelter', shelter.id, toLatLon(shelter.geometry.coordinates)) : [],
      ),
    ...evac
      .roadEvents()
      .events.flatMap((event) => (event.kind === 'closure' ? spot('closure', event.id, event) : [])),
    ...water.gauges().flatMap((gauge) => (isHighWater(gauge.category) ? spot('gauge', gauge.id, gauge) : [])),
  ];
}
