import { reportFromNeighbour, reportFromPack, withZoneFromPack } from '@storm/core/situation/offline-pack';
import type { EvacReport } from '@storm/core/situation/report';
import { UNAVAILABLE } from '@storm/core/freshness';
import type { SavedLocation } from '@storm/core/places/place';
import { useMemo } from 'react';
import { pointQuery } from '@/data/api.ts';
import { useServerData, type ServerData } from '@/data/server-data.ts';
import { reportQuery, reportReceivedAt, savedReportNear, usePackAt } from './offline-packs.ts';

export interface Evacuation extends ServerData<EvacReport> {
  /** By the server's clock. Zero if that is not known, or if the report was worked out here. */
  receivedAt: number;
  /** Whether silence from this source means anything. */
  isCurrent(source: keyof EvacReport['sources']): boolean;
}

export interface EvacuationOptions {
  /** False gives no report at all. */
  enabled?: boolean;
  /** False gives what the phone holds, and sends no request for it. */
  asks?: boolean;
  /** For a screen that needs less than a report a minute. */
  refreshMs?: number;
}

/** The place's report: the server's, its saved copy, or one worked out from an offline pack or a report nearby. */
export function useEvacuation(
  place: SavedLocation,
  { enabled = true, asks = enabled, refreshMs }: EvacuationOptions = {},
): Evacuation {
  const pace = refreshMs ? { refreshMs, seldomChanges: true as const } : {};
  const server = useServerData({ ...reportQuery(place), ...pace }, { enabled: asks });
  const pack = usePackAt(place);
  const { data, unanswered } = server;
  const isOwn = data !== undefined && pointQuery(data.point) === pointQuery(place);
  const report = useMemo(() => {
    if (!enabled) return undefined;
    if (isOwn) return pack ? withZoneFromPack(data, pack, place) : data;
    // A new place waits for the server. A GPS place that has moved a little does not go blank meanwhile.
    if (!unanswered && !data) return undefined;
    const known = savedReportNear(place);
    return pack ? reportFromPack(pack, place, known) : known && reportFromNeighbour(known, place);
  }, [enabled, isOwn, data, unanswered, pack, place]);

  const isLive = isOwn && server.isLive;
  return {
    ...server,
    data: report,
    isLive,
    receivedAt: isOwn ? reportReceivedAt(place) : 0,
    freshness: isOwn ? server.freshness : (report?.freshness ?? UNAVAILABLE),
    loading: server.loading || (!isOwn && !unanswered),
    isCurrent: (source) => isLive && report?.sources[source] === 'fresh',
  };
}
