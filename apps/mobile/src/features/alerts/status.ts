import { isOver, type WarningAlert } from '@storm/core/alerts/alert';
import { StatusReply } from '@storm/core/alerts/status';
import { UNAVAILABLE, type Freshness } from '@storm/core/freshness';
import { distanceKm, LatLon, roundPoint } from '@storm/core/geo/point';
import type { SavedLocation } from '@storm/core/places/place';
import { SECOND } from '@storm/core/time';
import { useAtomValue } from 'jotai';
import { useMemo } from 'react';
import { z } from 'zod';
import { knownServer, useNow } from '@/data/clock.ts';
import { useServerData, type ServerData, type ServerQuery } from '@/data/server-data.ts';
import { usePlaces } from '@/features/places/saved-places.ts';

export const ALERTS_REFRESH_MS = 30 * SECOND;
/** A GPS place that has drifted this little still counts as where its last alerts were for. */
const NEARBY_KM = 3;

const Asked = z.array(LatLon.extend({ id: z.string() }));

/** The reply, with the places that it was for. */
export type Status = StatusReply & { asked: z.infer<typeof Asked> };

/** Text only: the map fetches its own outlines. */
export function statusQuery(places: readonly SavedLocation[]): ServerQuery<Status> {
  return {
    path: '/status',
    body: { locations: places.map(roundPoint) },
    // The offline copy keeps its own `asked`, so it is never taken for an answer about other places.
    schema: StatusReply.extend({
      asked: Asked.default(places.map((place) => ({ id: place.id, ...roundPoint(place) }))),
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
  /** Outside Florida, some alerts could not be matched yet. */
  partial: boolean;
  /** The GPS place has travelled since the server last answered, so the alerts are for where it was. */
  isForEarlierSpot: boolean;
  /** The weather service answered, and local officials' feed did not. */
  lacksLocal: boolean;
}

function alertsOf(place: SavedLocation, { data, freshness }: ServerData<Status>, now: number): PlaceAlerts {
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

  const alerts = answer.alerts
    .map((index) => ({ ...data.alerts[index]!, approximate: answer.approximate.includes(index) }))
    .filter((alert) => !isOver(alert, now));
  const isForEarlierSpot = movedKm > NEARBY_KM;
  if (isForEarlierSpot && !alerts.length) return unknown;
  const isDoubtful = freshness.state === 'fresh' && (movedKm > 0 || answer.partial);
  return {
    place,
    alerts,
    partial: answer.partial,
    isForEarlierSpot,
    lacksLocal: freshness.state === 'fresh' && data.localAlerts !== 'fresh',
    freshness: isDoubtful ? { ...freshness, state: 'stale' } : freshness,
  };
}

export interface AlertStatus extends ServerData<Status> {
  /** The active place comes first. */
  places: PlaceAlerts[];
}

/** The alerts of every saved place. All its users share one request, every 30 s and on resume. */
export function useStatus(): AlertStatus {
  const saved = usePlaces();
  const query = useMemo(() => statusQuery(saved), [saved]);
  const status = useServerData(query, { enabled: saved.length > 0 });
  const clock = useNow();
  // Until the server's clock is known, a phone that runs fast must not hide what the server has just listed.
  const isClockKnown = useAtomValue(knownServer.atom) !== null;
  const now = isClockKnown ? clock : Date.parse(status.freshness.checkedAt ?? '') || clock;
  return useMemo(() => {
    const activeFirst = [...saved].sort((a, b) => Number(b.isActive) - Number(a.isActive));
    return { ...status, places: activeFirst.map((place) => alertsOf(place, status, now)) };
  }, [saved, status, now]);
}

export function usePlaceAlerts(place: Pick<SavedLocation, 'id'> | undefined): PlaceAlerts | undefined {
  return useStatus().places.find((each) => each.place.id === place?.id);
}
