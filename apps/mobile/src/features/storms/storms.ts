import type { LatLon } from '@storm/core/geo/point';
import { forecastImpact, type ForecastImpact } from '@storm/core/storms/forecast-impact';
import { StormsReply, type Storm } from '@storm/core/storms/storm';
import { MINUTE } from '@storm/core/time';
import { router } from 'expo-router';
import { useMemo } from 'react';
import { useNow } from '@/data/clock.ts';
import { useServerData, type ServerData, type ServerQuery } from '@/data/server-data.ts';

export const STORMS_QUERY: ServerQuery<StormsReply> = {
  path: '/storms',
  schema: StormsReply,
  refreshMs: 2 * MINUTE,
};

export function useStorms({ enabled = true } = {}): ServerData<StormsReply> {
  return useServerData(STORMS_QUERY, { enabled });
}

/** Worked out on the phone, so one request serves every place and the answer keeps up with the clock offline. */
export function useImpact(storm: Storm, place: LatLon): ForecastImpact | null {
  const now = useNow();
  return useMemo(() => forecastImpact(storm, place, now), [storm, place, now]);
}

export function openStorm(id: string): void {
  router.push({ pathname: '/storm/[id]', params: { id } });
}
