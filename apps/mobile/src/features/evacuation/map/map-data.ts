import type { Shelter } from '@storm/core/evac/features';
import { ClosuresReply, SheltersReply, SurgeReply } from '@storm/core/evac/map-data';
import { MINUTE } from '@storm/core/time';
import { useMemo } from 'react';
import { useServerData, type ServerData } from '@/data/server-data.ts';

const REFRESH_MS = 2 * MINUTE;

export function useSurgeAreas(enabled = true): ServerData<SurgeReply> {
  return useServerData({ path: '/evac/surge', schema: SurgeReply, refreshMs: REFRESH_MS }, { enabled });
}

export function useClosures(enabled = true): ServerData<ClosuresReply> {
  return useServerData({ path: '/evac/closures', schema: ClosuresReply, refreshMs: REFRESH_MS }, { enabled });
}

export function useStateShelters(enabled: boolean): ServerData<SheltersReply> {
  return useServerData({ path: '/evac/shelters', schema: SheltersReply, refreshMs: REFRESH_MS }, { enabled });
}

/** The statewide list, with the active place's own shelters over it: those are kept offline without being asked. */
export function useShelters(nearby: readonly Shelter[] | undefined, enabled = true): Shelter[] {
  const all = useStateShelters(enabled).data?.shelters;
  return useMemo(() => {
    const byId = new Map(all?.map((shelter) => [shelter.id, shelter]));
    for (const shelter of nearby ?? [])
      byId.set(shelter.id, { ...shelter, address: shelter.address ?? byId.get(shelter.id)?.address });
    return [...byId.values()];
  }, [all, nearby]);
}
