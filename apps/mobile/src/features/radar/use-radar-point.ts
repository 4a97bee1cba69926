import { UNAVAILABLE } from '@storm/core/freshness';
import { distanceKm, LatLon, roundPoint } from '@storm/core/geo/point';
import { RadarPointReply } from '@storm/core/radar/frame';
import { useMemo } from 'react';
import { pointQuery } from '@/data/api.ts';
import { useServerData, type ServerData } from '@/data/server-data.ts';
import { RADAR_REFRESH_MS } from './radar-data.ts';

/** A shower is about this wide, so a reading says nothing of a point that is farther off. */
const SAME_RAIN_KM = 2;

/** What the radars see at a point, and the nowcast there. A saved place, which has an `id`, keeps an offline copy. */
export function useRadarPoint(point: LatLon & { id?: string }): ServerData<RadarPointReply> {
  const reply = useServerData({
    path: `/radar/point?${pointQuery(point)}`,
    // A place that moves keeps one slot, and the copy keeps the point that it was asked for.
    schema: RadarPointReply.extend({ asked: LatLon.default(roundPoint(point)) }),
    refreshMs: RADAR_REFRESH_MS,
    cacheAs: point.id === undefined ? false : `rain ${point.id}`,
  });
  const isForElsewhere = !!reply.data && distanceKm(reply.data.asked, point) > SAME_RAIN_KM;
  return useMemo(
    () =>
      isForElsewhere
        ? {
            ...reply,
            data: undefined,
            freshness: UNAVAILABLE,
            loading: reply.loading || reply.freshness.state === 'fresh',
          }
        : reply,
    [reply, isForElsewhere],
  );
}
