import { reportFromPack, withZoneFromPack } from '@storm/core/evac/pack';
import { plainAnswer, type PlainAnswer } from '@storm/core/evac/plain-answer';
import type { EvacReport } from '@storm/core/evac/report';
import { UNAVAILABLE } from '@storm/core/freshness';
import type { SavedLocation } from '@storm/core/places/place';
import { useMemo } from 'react';
import { pointQuery } from '@/data/api.ts';
import { useNow } from '@/data/clock.ts';
import { useServerData, type ServerData } from '@/data/server-data.ts';
import { reportQuery, reportReceivedAt, savedReportNear, usePackAt } from './offline-packs.ts';

export interface Evacuation extends ServerData<EvacReport> {
  answer: PlainAnswer | undefined;
  /** Whether silence from this source means anything. */
  isCurrent(source: keyof EvacReport['sources']): boolean;
}

/** The place's report: the server's, its saved copy, or one worked out from an offline pack. */
export function useEvacuation(place: SavedLocation, { enabled = true } = {}): Evacuation {
  const server = useServerData(reportQuery(place), { enabled });
  const pack = usePackAt(place);
  const now = useNow();
  const { data, offline } = server;
  const isOwn = data !== undefined && pointQuery(data.point) === pointQuery(place);
  const report = useMemo(() => {
    if (!enabled) return undefined;
    if (isOwn) return pack ? withZoneFromPack(data, pack, place) : data;
    // A new place waits for the server. A GPS place that has moved a little does not go blank meanwhile.
    return pack && (offline || data) ? reportFromPack(pack, place, savedReportNear(place)) : undefined;
  }, [enabled, isOwn, data, offline, pack, place]);

  const receivedAt = isOwn ? reportReceivedAt(place) : 0;
  const isLive = isOwn && !offline && !server.loading;
  return {
    ...server,
    data: report,
    freshness: isOwn ? server.freshness : (report?.freshness ?? UNAVAILABLE),
    loading: server.loading || (!isOwn && !offline),
    answer: report && plainAnswer(report, { now, receivedAt, isCityCentre: place.kind === 'city' }),
    isCurrent: (source) => isLive && report?.sources[source] === 'fresh',
  };
}
