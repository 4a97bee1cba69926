import {
  hasOutline,
  isInUse,
  thingKey,
  type ClosedRoute,
  type DeskMap,
  type OrderArea,
} from '@storm/core/console/desk-map';
import type { ClosuresReply, SheltersReply } from '@storm/core/evac/map-data';
import { shelterState, type ShelterState } from '@storm/core/evac/shelters';
import { toPosition } from '@storm/core/geo/geometry';
import { groupBy } from '@storm/core/group-by';
import { MINUTE } from '@storm/core/time';
import { isHighWater, rankOf } from '@storm/core/water/flood';
import { gaugeMarks } from '@storm/core/water/gauges';
import type { GaugesReply } from '@storm/core/water/reply';
import type { Scheme, Tone } from '@storm/design/tokens';
import { closureMarks } from '@storm/map-style/layers/closures';
import { FLOOD_TONES, gaugesOverlay, gaugeStatus } from '@storm/map-style/layers/gauges';
import { sheltersOverlay } from '@storm/map-style/layers/shelters';
import type { Overlay } from '@storm/map-style/overlay';
import { evacuationStrings } from '@storm/strings/evacuation';
import { phraseShelter } from '@storm/strings/evacuation-answer';
import { formatAge, type Reader } from '@storm/strings/format';
import { describeReading } from '@storm/strings/order-wording';
import { waterStrings } from '@storm/strings/water';
import type { UseQueryResult } from '@tanstack/react-query';
import { useMemo } from 'react';
import { usePolled } from '../../data/queries.ts';
import { count } from '../../ui/page.tsx';
import { orderAddress, statusAddress } from '../addresses.ts';
import { joined, stateOf, type Layer, type Thing } from './layer.ts';
import {
  closedRoutesOverlay,
  countyOutline,
  gravestFirst,
  lookOf,
  ordersOverlay,
  shutSheltersOverlay,
} from './overlays.ts';

function orderThing(order: OrderArea): Thing {
  const { id, county, zones, polygons, isExact } = order;
  const gaps = hasOutline(order)
    ? ' The map and the count are only of the part that has an outline.'
    : ' It has no outline to draw.';
  return {
    key: thingKey('order', id),
    where: [county, zones.join(', ')].filter(Boolean).join(': '),
    detail: `${describeReading(order)}${isExact ? '' : gaps}`,
    shapes: polygons.length && !zones.length ? polygons : [countyOutline(county)],
    counted: hasOutline(order) && 'under',
    action: { label: 'Change or lift', href: orderAddress(county) },
  };
}

export function useOrdersLayer(query: UseQueryResult<DeskMap>, scheme: Scheme): Layer {
  const all = query.data?.orders;
  const orders = useMemo(() => all?.toSorted(gravestFirst) ?? [], [all]);
  return {
    name: 'Orders',
    mark: 'area',
    state: stateOf(query),
    empty: 'No order is known. Counties may still have issued some.',
    kinds: [...groupBy(orders, ({ action }) => action)].map(([action, own]) => ({
      name: `${lookOf({ action }).label} order`,
      tone: lookOf({ action }).tone,
      key: own.some(hasOutline) ? thingKey('orders', action) : undefined,
      things: own.map(orderThing),
    })),
    overlay: useMemo(() => ordersOverlay(orders, scheme), [orders, scheme]),
    keyOf(hit) {
      const ofZone = orders.find(
        ({ county, zones }) => county === hit.county && zones.includes(String(hit.name)),
      );
      return thingKey('order', String(hit.id ?? ofZone?.id));
    },
  };
}

const SHELTER_TONES: [ShelterState, Tone][] = [
  ['full', 'work'],
  ['ordered-out', 'work'],
  ['open', 'guide'],
];

export function useSheltersLayer(scheme: Scheme, reader: Reader): Layer {
  const query = usePolled<SheltersReply>('/evac/shelters', MINUTE / 2);
  const [all, { now }] = [query.data?.shelters, reader];
  const shelters = useMemo(
    () => all?.filter((shelter) => isInUse(shelter, now)).sort((a, b) => a.name.localeCompare(b.name)) ?? [],
    [all, now],
  );
  const byState = groupBy(shelters, (shelter) => shelterState(shelter, now));
  return {
    name: 'Shelters',
    mark: 'house',
    state: stateOf(query),
    empty: 'None is announced open.',
    kinds: SHELTER_TONES.filter(([state]) => byState.has(state)).map(([state, tone]) => ({
      name: evacuationStrings.en.shelterStates[state],
      tone,
      things: byState.get(state)!.map((shelter) => ({
        key: thingKey('shelter', shelter.id),
        where: shelter.name,
        detail: `${[shelter.address, phraseShelter(shelter, reader).detail].filter(Boolean).join('. ')}.`,
        shapes: [shelter.geometry],
        counted: 'near',
        action: { label: 'Set its status', href: statusAddress(shelter.name) },
      })),
    })),
    overlay: useMemo(() => {
      const shut = shelters.filter((shelter) => shelterState(shelter, now) !== 'open');
      return joined(
        sheltersOverlay(scheme, { shelters, selectedId: undefined, now }),
        shutSheltersOverlay(shut, scheme),
      );
    }, [shelters, scheme, now]),
    keyOf: ({ id }) => thingKey('shelter', String(id)),
  };
}

function routeThing({ id, name, county, note, author, updatedAt }: ClosedRoute, reader: Reader): Thing {
  return {
    key: thingKey('route', id),
    where: [name, county].filter(Boolean).join(', '),
    detail: `Set by ${author}, ${formatAge(updatedAt, reader)}. ${note ?? ''}`,
    shapes: county ? [countyOutline(county)] : [],
    counted: false,
    action: { label: 'Set its status', href: statusAddress(`${name} ${county ?? ''}`.trim()) },
  };
}

export function useClosuresLayer(routes: ClosedRoute[] | undefined, scheme: Scheme, reader: Reader): Layer {
  const query = usePolled<ClosuresReply>('/evac/closures', MINUTE / 2);
  const closures = query.data?.closures;
  const things = (closures ?? []).map((closure): Thing => ({
    key: thingKey('closure', closure.id),
    where: [closure.road ?? 'A road', closure.direction, closure.county].filter(Boolean).join(', '),
    detail: `${closure.description} (${formatAge(closure.updatedAt, reader)})`,
    shapes: [{ type: 'Point', coordinates: toPosition(closure) }],
    counted: 'near',
  }));
  return {
    name: 'Closures',
    mark: 'cross',
    state: stateOf(query),
    empty: 'No closure is reported.',
    kinds: [
      { name: 'Road closed', tone: 'work' as const, things },
      {
        name: 'Route closed by staff',
        tone: 'work' as const,
        things: (routes ?? []).map((route) => routeThing(route, reader)),
      },
    ].filter((kind) => kind.things.length),
    overlay: useMemo((): Overlay => {
      const { source, layer } = closureMarks('closures', closures ?? [], scheme);
      const marks = { sources: { closures: source }, layers: [{ ...layer, pressable: true }] };
      return joined(closedRoutesOverlay(routes ?? [], scheme), marks);
    }, [closures, routes, scheme]),
    keyOf: ({ id }) => thingKey(routes?.some((route) => route.id === id) ? 'route' : 'closure', String(id)),
  };
}

const words = waterStrings.en;

export function useGaugesLayer(scheme: Scheme, { now }: Reader): Layer {
  const query = usePolled<GaugesReply>('/water/gauges', MINUTE);
  const { data } = query;
  const all = useMemo(() => (data ? gaugeMarks(data, now) : []), [data, now]);
  const gauges = useMemo(
    () =>
      all
        .filter(({ category }) => isHighWater(category))
        .sort((a, b) => rankOf(b.category) - rankOf(a.category)),
    [all],
  );
  const silent = all.filter(({ category }) => category === 'unknown').length;
  return {
    name: 'Gauges',
    mark: 'triangle',
    state: stateOf(query),
    empty: `No gauge reports high water.${silent ? ` Not known for ${count(silent, 'gauge')}.` : ''}`,
    kinds: [...groupBy(gauges, ({ category }) => category)].map(([category, own]) => ({
      name: words.categories[category],
      tone: FLOOD_TONES[category],
      things: own.map((gauge) => ({
        key: thingKey('gauge', gauge.id),
        where: gauge.name,
        detail: `${gaugeStatus(gauge, words)}.`,
        shapes: [{ type: 'Point', coordinates: toPosition(gauge) }],
        counted: 'near',
      })),
    })),
    overlay: useMemo(() => gaugesOverlay(scheme, { gauges, words, selectedId: undefined }), [gauges, scheme]),
    keyOf: ({ id }) => thingKey('gauge', String(id)),
  };
}
