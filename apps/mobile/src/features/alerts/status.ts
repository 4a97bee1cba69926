import { isOver, type WarningAlert } from '@storm/core/alerts/alert';
import { StatusReply } from '@storm/core/situation/status';
import { UNAVAILABLE, type Freshness } from '@storm/core/freshness';
import { distanceKm, LatLon, roundPoint } from '@storm/core/geo/point';
import { Order } from '@storm/core/orders/order';
import type { SavedLocation } from '@storm/core/places/place';
import type { Saved } from '@storm/core/situation/saved';
import { SECOND } from '@storm/core/time';
import { atom } from 'jotai';
import { useMemo } from 'react';
import { z } from 'zod';
import { hookFor } from '@/data/atom-hook.ts';
import { knownServer, useNow } from '@/data/clock.ts';
import { receivedAt } from '@/data/received-at.ts';
import { savedPlaces, usePlaces } from '@/data/saved-places.ts';
import { useServerData, type ServerData, type ServerQuery } from '@/data/server-data.ts';
import { withUnreadOrders } from './unread-orders.ts';

export const ALERTS_REFRESH_MS = 30 * SECOND;
/** A GPS place that has drifted this little still counts as where its last alerts were for. */
const NEARBY_KM = 3;

const PATH = '/status';
const Asked = z.array(LatLon.extend({ id: z.string() }));

/** The reply, with the places that it was for. */
export type Status = Omit<StatusReply, 'orders'> & { asked: z.infer<typeof Asked>; orders?: Order[] };

const askedFor = (places: readonly SavedLocation[]): Status['asked'] =>
  places.map((place) => ({ ...roundPoint(place), id: place.id }));

/** Text only: the map fetches its own outlines. */
export function statusQuery(places: readonly SavedLocation[]): ServerQuery<Status> {
  return {
    path: PATH,
    body: { locations: places.map(roundPoint) },
    // The offline copy keeps its own `asked`, so it is never taken for an answer about other places.
    schema: StatusReply.extend({
      asked: Asked.default(askedFor(places)),
      // A copy that release 0.1.0 saved has no list, which is not an empty one.
      orders: z.array(Order).optional(),
    }),
    refreshMs: ALERTS_REFRESH_MS,
  };
}

export interface PlaceAlerts {
  place: SavedLocation;
  /** Most urgent first. Those whose time has passed are gone, offline too. */
  alerts: WarningAlert[];
  /** An empty list means that nothing is in effect only when this is `fresh`. */
  freshness: Freshness;
  /** An alert may be missing, since some could not be read or matched. */
  partial: boolean;
  /** The GPS place has travelled since the server last answered, so the alerts are for where it was. */
  isForEarlierSpot: boolean;
  /** The weather service answered, and local officials' feed did not. */
  lacksLocal: boolean;
  /** What it adds to the place's situation. */
  status?: Omit<NonNullable<Saved['status']>, 'ageMs'> & { receivedAt: number };
}

const matched = new WeakMap<WarningAlert, Record<string, WarningAlert>>();

/** The same object for as long as the alert stands, since what its pages of text say is remembered by object. */
function asMatched(alert: WarningAlert, approximate: boolean, isPartOfTown: boolean): WarningAlert {
  if (!matched.has(alert)) matched.set(alert, {});
  return (matched.get(alert)![`${approximate} ${isPartOfTown}`] ??= { ...alert, approximate, isPartOfTown });
}

function alertsOf(place: SavedLocation, { data, freshness, isLive, now }: StatusNow): PlaceAlerts {
  const position = data?.asked.findIndex(({ id }) => id === place.id) ?? -1;
  const [asked, answer] = [data?.asked[position], data?.locations[position]];
  const movedKm = asked ? distanceKm(asked, roundPoint(place)) : Infinity;
  const unknown = {
    place,
    alerts: [],
    freshness: UNAVAILABLE,
    partial: false,
    isForEarlierSpot: false,
    lacksLocal: false,
  };
  if (!data || !answer) return unknown;

  const listed = answer.alerts
    .map((index) =>
      asMatched(data.alerts[index]!, answer.approximate.includes(index), answer.partOfTown.includes(index)),
    )
    .filter((alert) => !isOver(alert, now));
  const { alerts, orders } =
    data.orders || !place.county ? { alerts: listed, orders: data.orders ?? [] } : withUnreadOrders(listed);
  const isForEarlierSpot = movedKm > NEARBY_KM;
  if (isForEarlierSpot && !alerts.length) return unknown;
  const isPartial = answer.partial && answer.isCovered;
  const isDoubtful = movedKm > 0 || isPartial;
  const status: PlaceAlerts['status'] = {
    isCovered: answer.isCovered,
    alerts,
    orders,
    recovery: data.recovery,
    updates: answer.updates?.map((index) => data.updates![index]!),
    ordersMissingBefore: data.localMissingBefore,
    sources: {
      alerts: isDoubtful ? 'stale' : data.freshness.state,
      orders: movedKm > 0 || !data.orders ? 'stale' : data.localAlerts,
    },
    isLive,
    receivedAt: receivedAt(PATH),
  };
  return {
    place,
    alerts,
    status: isForEarlierSpot ? undefined : status,
    partial: isPartial,
    isForEarlierSpot,
    lacksLocal: freshness.state === 'fresh' && data.localAlerts !== 'fresh',
    freshness: isDoubtful && freshness.state === 'fresh' ? { ...freshness, state: 'stale' } : freshness,
  };
}

interface StatusNow extends ServerData<Status> {
  /** The time by which alerts and orders are over. */
  now: number;
}

export interface AlertStatus extends StatusNow {
  /** The active place comes first. */
  places: PlaceAlerts[];
}

const useRequest = hookFor(
  atom((get) => {
    const saved = get(savedPlaces.atom);
    return { saved, query: statusQuery(saved), asked: JSON.stringify(askedFor(saved)) };
  }),
);
const useIsClockKnown = hookFor(atom((get) => get(knownServer.atom) !== null));

function useStatusNow(): StatusNow {
  const { saved, query, asked } = useRequest();
  const status = useServerData(query, { enabled: saved.length > 0 });
  const clock = useNow();
  // Until the server's clock is known, a phone that runs fast must not hide what the server has just listed.
  const now = useIsClockKnown() ? clock : Date.parse(status.freshness.checkedAt ?? '') || clock;
  return useMemo(() => {
    // The saved copy may be from before a place was added or moved.
    const isForOthers = JSON.stringify(status.data?.asked) !== asked;
    return { ...status, loading: status.loading || (isForOthers && !status.unanswered), now };
  }, [asked, status, now]);
}

/** The alerts of every saved place. All its users share one request, every 30 s and on resume. */
export function useStatus(): AlertStatus {
  const [saved, status] = [usePlaces(), useStatusNow()];
  return useMemo(() => {
    const activeFirst = [...saved].sort((a, b) => Number(b.isActive) - Number(a.isActive));
    return { ...status, places: activeFirst.map((place) => alertsOf(place, status)) };
  }, [saved, status]);
}

/** As `useStatus`, with only one place worked out. It has no `alerts` unless it is saved. */
export function useStatusAt(id: string | undefined): StatusNow & { alerts: PlaceAlerts | undefined } {
  const [place, status] = [usePlaces().find((each) => each.id === id), useStatusNow()];
  return useMemo(() => ({ ...status, alerts: place && alertsOf(place, status) }), [place, status]);
}

export function usePlaceAlerts(place: Pick<SavedLocation, 'id'> | undefined): PlaceAlerts | undefined {
  return useStatusAt(place?.id).alerts;
}
