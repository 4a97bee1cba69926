import type { WarningAlert } from '@storm/core/alerts/alert';
import type { SavedLocation } from '@storm/core/places/place';
import type { StormImpact } from '@storm/core/storms/impact';
import { isAboutStorm } from '@storm/core/storms/local-threats';
import { placeImpact } from '@storm/core/storms/place-impact';
import { StormsReply, type Storm } from '@storm/core/storms/storm';
import { MINUTE } from '@storm/core/time';
import { router } from 'expo-router';
import { useMemo } from 'react';
import { useNow } from '@/data/clock.ts';
import { useServerData, type ServerData, type ServerQuery } from '@/data/server-data.ts';
import { usePlaceAlerts } from '@/features/alerts/status.ts';

const STORMS_QUERY: ServerQuery<StormsReply> = {
  path: '/storms',
  schema: StormsReply,
  refreshMs: 2 * MINUTE,
};

export function useStorms({ enabled = true } = {}): ServerData<StormsReply> {
  return useServerData(STORMS_QUERY, { enabled });
}

/** Worked out on the phone, so one request serves every place and the answer keeps up with the clock offline. */
export function useImpact(storm: Storm, place: SavedLocation): StormImpact | null {
  const now = useNow();
  const alerts = usePlaceAlerts(place)?.alerts;
  return useMemo(() => placeImpact(storm, place, alerts ?? [], now), [storm, place, alerts, now]);
}

export function useAlertsFor(storm: Storm, place: SavedLocation): WarningAlert[] {
  return usePlaceAlerts(place)?.alerts.filter((alert) => isAboutStorm(storm.id, alert)) ?? [];
}

export function openStorm(id: string): void {
  router.push({ pathname: '/storm/[id]', params: { id } });
}
