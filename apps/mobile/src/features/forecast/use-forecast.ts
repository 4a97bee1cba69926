import { ForecastReply } from '@storm/core/forecast/forecast';
import type { SavedLocation } from '@storm/core/places/place';
import { MINUTE } from '@storm/core/time';
import { pointQuery } from '@/data/api.ts';
import { useServerData, type ServerData } from '@/data/server-data.ts';

export function useForecast(place: SavedLocation): ServerData<ForecastReply> {
  return useServerData({
    path: `/forecast?${pointQuery(place)}`,
    schema: ForecastReply,
    refreshMs: 30 * MINUTE,
    seldomChanges: true,
  });
}
