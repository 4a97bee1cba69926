// What only the desk draws. Every other layer is the app's, from @storm/map-style.
import type { ClosedRoute, OrderArea } from '@storm/core/console/desk-map';
import type { Shelter } from '@storm/core/evac/features';
import type { Geometry } from '@storm/core/geo/geometry';
import type { ArrivalMap } from '@storm/core/storms/storm';
import { COLORS, type Scheme } from '@storm/design/tokens';
import { countyNamed } from '@storm/florida/counties';
import { outlineOf } from '@storm/florida/county-outlines';
import { outlineMark } from '@storm/map-style/layers/alerts';
import { tileSource } from '@storm/map-style/layers/evac-tiles';
import { byZoom, captionOf, inksFor, labelPaint, selectionRing } from '@storm/map-style/layers/look';
import { MODEL_COLORS } from '@storm/map-style/layers/storm-look';
import { geoJsonSource, NO_OVERLAY, type Expression, type Overlay } from '@storm/map-style/overlay';
import type { Reader } from '@storm/strings/format';
import { formatHour } from '@storm/strings/storm-wording';
import { ACTIONS } from '../../inbox/actions.ts';
import { joined } from './layer.ts';

export const lookOf = ({ action }: Pick<OrderArea, 'action'>): (typeof ACTIONS)[number] =>
  ACTIONS.find((each) => each.action === action)!;

export const countyOutline = (name: string): Geometry => outlineOf(countyNamed(name)!);

const BY_WEIGHT = ['shelter', 'mandatory', 'voluntary'];

export const gravestFirst = (a: OrderArea, b: OrderArea): number =>
  BY_WEIGHT.indexOf(a.action) - BY_WEIGHT.indexOf(b.action);

/**
 * Zones are slivers from afar, so a county with an order also has its name on a mark in the order's colour.
 * A zone's feature has the properties `county` and `name`, and any other the `id` of its order.
 */
export function ordersOverlay(all: readonly OrderArea[], scheme: Scheme): Overlay {
  // What comes last is drawn on top.
  const orders = all.toSorted(gravestFirst).reverse();
  const colorOf = (order: OrderArea): string => COLORS[scheme].signs[lookOf(order).tone].face;
  const properties = (order: OrderArea) => ({ id: order.id, county: order.county, color: colorOf(order) });
  const zoneColors = Object.fromEntries(
    orders.flatMap((order) => order.zones.map((zone) => [`${order.county} ${zone}`, colorOf(order)])),
  );
  const zoneKey: Expression = ['concat', ['get', 'county'], ' ', ['get', 'name']];
  const areas = orders.flatMap((order) =>
    [...order.polygons, ...(order.isWholeCounty ? [countyOutline(order.county)] : [])].map((geometry) => ({
      geometry,
      properties: properties(order),
    })),
  );
  const marks = [...new Map(orders.map((order) => [order.county, order])).values()].map((order) => {
    const { lat, lon } = countyNamed(order.county)!;
    return {
      geometry: { type: 'Point', coordinates: [lon, lat] } satisfies Geometry,
      properties: properties(order),
    };
  });
  const fill = { type: 'fill', level: 'areas', pressable: true } as const;
  const isOrdered: Expression = ['has', zoneKey, ['literal', zoneColors]];
  const ofZones = { source: 'order-zones', 'source-layer': 'zones', filter: isOrdered };
  const { halo } = inksFor(scheme);
  return {
    sources: {
      'order-zones': tileSource(location.origin, 'zones'),
      'order-areas': geoJsonSource(areas),
      'order-marks': geoJsonSource(marks),
    },
    layers: [
      {
        ...fill,
        id: 'order-areas',
        source: 'order-areas',
        paint: { 'fill-color': ['get', 'color'], 'fill-opacity': 0.55 },
      },
      {
        ...fill,
        ...ofZones,
        id: 'order-zones',
        paint: { 'fill-color': ['to-color', ['get', zoneKey, ['literal', zoneColors]]], 'fill-opacity': 0.9 },
      },
      // The edge keeps a red zone apart from a red storm.
      {
        ...ofZones,
        id: 'order-edges',
        type: 'line',
        level: 'areas',
        minzoom: 8,
        paint: { 'line-color': COLORS.light.surface, 'line-width': byZoom(0.1, 1.5) },
      },
      {
        id: 'order-marks',
        source: 'order-marks',
        type: 'symbol',
        level: 'places',
        pressable: true,
        maxzoom: 9.5,
        layout: {
          ...captionOf('county', 1),
          'icon-image': 'square',
          'icon-size': 0.7,
          'icon-allow-overlap': true,
          'text-optional': true,
        },
        paint: {
          ...labelPaint(scheme),
          'icon-color': ['get', 'color'],
          'icon-halo-color': halo,
          'icon-halo-width': 2,
        },
      },
    ],
  };
}

/** The hurricane center's lines of the earliest time that storm winds may come, by storm. */
export function arrivalOverlay(
  maps: readonly (ArrivalMap & { id: string })[],
  scheme: Scheme,
  reader: Reader,
): Overlay {
  const lines = maps.flatMap(({ id, lines: own }) =>
    own.map(({ time, geometry }) => ({ geometry, properties: { id, time: formatHour(time, reader) } })),
  );
  const [from, color] = [{ source: 'arrival', level: 'lines' } as const, MODEL_COLORS[scheme]];
  return {
    sources: { arrival: geoJsonSource(lines) },
    layers: [
      {
        ...from,
        id: 'arrival-lines',
        type: 'line',
        pressable: true,
        paint: { 'line-color': color, 'line-width': 1.25, 'line-dasharray': [4, 2] },
      },
      {
        ...from,
        id: 'arrival-times',
        type: 'symbol',
        layout: {
          'symbol-placement': 'line',
          'symbol-spacing': 420,
          'text-field': ['get', 'time'],
          'text-size': 12,
        },
        paint: { ...labelPaint(scheme), 'text-color': color },
      },
    ],
  };
}

/** The app plays these down, since they are no place to go. To the desk they are news. */
export function shutSheltersOverlay(shelters: readonly Shelter[], scheme: Scheme): Overlay {
  const { shut, text } = inksFor(scheme);
  const id = 'shut-shelters';
  return {
    sources: {
      [id]: geoJsonSource(
        shelters.map((shelter) => ({ geometry: shelter.geometry, properties: { id: shelter.id } })),
      ),
    },
    layers: [
      {
        id,
        source: id,
        type: 'symbol',
        level: 'marks',
        pressable: true,
        layout: { 'icon-image': 'shelter', 'icon-size': byZoom(0.75, 1.3), 'icon-allow-overlap': true },
        paint: { 'icon-color': shut, 'icon-halo-color': text, 'icon-halo-width': 1.2 },
      },
    ],
  };
}

/** Dashed as in the app, and wide enough to see over the whole state. A feature has its route's `id`. */
export function closedRoutesOverlay(routes: readonly ClosedRoute[], scheme: Scheme): Overlay {
  if (!routes.length) return NO_OVERLAY;
  const { shut, text } = inksFor(scheme);
  const id = 'closed-routes';
  const isClosed: Expression = ['in', ['get', 'id'], ['literal', routes.map((route) => route.id)]];
  const line = {
    source: id,
    'source-layer': 'routes',
    filter: isClosed,
    type: 'line',
    level: 'lines',
  } as const;
  return {
    sources: { [id]: tileSource(location.origin, 'routes') },
    layers: [
      {
        ...line,
        id: `${id}-casing`,
        pressable: true,
        paint: { 'line-color': text, 'line-width': byZoom(5, 8) },
      },
      { ...line, id, paint: { 'line-color': shut, 'line-width': byZoom(3, 5), 'line-dasharray': [1.5, 1] } },
    ],
  };
}

/** Around what is chosen: the app's heavy outline for an area, and a ring for a point. */
export function ringOverlay(shapes: readonly Geometry[], scheme: Scheme): Overlay {
  const points = shapes.filter(({ type }) => type === 'Point');
  return joined(
    outlineMark(
      shapes.map((geometry) => ({ geometry })),
      scheme,
    ),
    {
      sources: {
        chosen: geoJsonSource(points.map((geometry) => ({ geometry, properties: { id: 'chosen' } }))),
      },
      layers: [{ ...selectionRing('chosen', 'chosen', scheme), level: 'lines' }],
    },
  );
}
