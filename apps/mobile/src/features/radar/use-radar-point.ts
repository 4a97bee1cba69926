import type { LatLon } from '@storm/core/geo/point';
import { RadarPointReply } from '@storm/core/radar/frame';
import { pointQuery } from '@/data/api.ts';
import { useServerData, type ServerData } from '@/data/server-data.ts';
import { RADAR_REFRESH_MS } from './radar-data.ts';

/** What the radars see at a point, and the nowcast there. It is of no use an hour later, so no copy is kept. */
export function useRadarPoint(point: LatLon | undefined): ServerData<RadarPointReply> {
  const path = `/radar/point?${point ? pointQuery(point) : ''}`;
  return useServerData(
    { path, schema: RadarPointReply, refreshMs: RADAR_REFRESH_MS, cacheAs: false },
    { enabled: !!point },
  );
}
