import { ForecastReply, stillAhead } from '@storm/core/forecast/forecast';
import { distanceKm, LatLon } from '@storm/core/geo/point';
import type { SavedLocation } from '@storm/core/places/place';
import { HOUR, MINUTE } from '@storm/core/time';
import type { Reader } from '@storm/strings/format';
import { useMemo } from 'react';
import { pointQuery } from '@/data/api.ts';
import { savedPlaces } from '@/data/saved-places.ts';
import { keepServerData, useServerData, type ServerData, type ServerQuery } from '@/data/server-data.ts';
import { useReader } from '@/ui/wording.ts';

/** Offices change a forecast a few times a day. */
const REFRESH_MS = { shown: 30 * MINUTE, kept: 3 * HOUR };
/** A GPS place that has driven further than this has left its saved forecast behind. */
const SHOWN_WITHIN_KM = 25;

function forecastQuery({ id, lat, lon }: SavedLocation): ServerQuery<ForecastReply & { asked: LatLon }> {
  // The server answers by the kilometre, so a GPS place that drifts need not ask again.
  const asked = { lat: Math.round(lat * 100) / 100, lon: Math.round(lon * 100) / 100 };
  return {
    path: `/forecast?${pointQuery(asked)}`,
    // A place that moves keeps one slot, and the copy keeps the point that it was asked for.
    schema: ForecastReply.extend({ asked: LatLon.default(asked) }),
    cacheAs: `forecast ${id}`,
    refreshMs: REFRESH_MS.shown,
    seldomChanges: true,
    isEveryday: true,
    isSettled: ({ isCovered }) => !isCovered,
  };
}

/** So that each place has a forecast with the towers down, whether or not it was looked at. */
export function keepForecasts(): void {
  for (const place of savedPlaces.get())
    void keepServerData({ ...forecastQuery(place), refreshMs: REFRESH_MS.kept });
}

export interface PlaceForecast extends ServerData<ForecastReply> {
  /** On the place's own clock. */
  reader: Reader;
}

/** Its `data` has only what is still ahead. */
export function useForecast(place: SavedLocation): PlaceForecast {
  const { data: saved, ...state } = useServerData(useMemo(() => forecastQuery(place), [place]));
  const isHere = saved && distanceKm(saved.asked, place) <= SHOWN_WITHIN_KM;
  const reader = useReader((isHere && saved.timeZone) || place.timeZone);
  const data = useMemo(
    () => (isHere ? stillAhead(saved, reader.now) : undefined),
    [isHere, saved, reader.now],
  );
  return { ...state, data, reader };
}
