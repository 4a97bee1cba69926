import { withNewerAlerts } from '@storm/core/evac/newer-alerts';
import { reportFromNeighbour, reportFromPack, withZoneFromPack } from '@storm/core/evac/pack';
import { plainAnswer, type PlainAnswer } from '@storm/core/evac/plain-answer';
import type { EvacReport } from '@storm/core/evac/report';
import { UNAVAILABLE } from '@storm/core/freshness';
import { isGeneralArea, type SavedLocation } from '@storm/core/places/place';
import { useMemo } from 'react';
import { pointQuery } from '@/data/api.ts';
import { useNow } from '@/data/clock.ts';
import { useServerData, type ServerData } from '@/data/server-data.ts';
import { usePlaceAlerts } from '@/features/alerts/status.ts';
import { reportQuery, reportReceivedAt, savedReportNear, usePackAt } from './offline-packs.ts';

export interface Evacuation extends ServerData<EvacReport> {
  answer: PlainAnswer | undefined;
  /** Whether silence from this source means anything. */
  isCurrent(source: keyof EvacReport['sources']): boolean;
}

/** The place's report: the server's, its saved copy, or one worked out from an offline pack or a report nearby. */
export function useEvacuation(place: SavedLocation, { enabled = true } = {}): Evacuation {
  const server = useServerData(reportQuery(place), { enabled });
  const pack = usePackAt(place);
  const now = useNow();
  const { data, offline } = server;
  const isOwn = data !== undefined && pointQuery(data.point) === pointQuery(place);
  const found = useMemo(() => {
    if (!enabled) return undefined;
    if (isOwn) return pack ? withZoneFromPack(data, pack, place) : data;
    // A new place waits for the server. A GPS place that has moved a little does not go blank meanwhile.
    if (!offline && !data) return undefined;
    const known = savedReportNear(place);
    return pack ? reportFromPack(pack, place, known) : known && reportFromNeighbour(known, place);
  }, [enabled, isOwn, data, offline, pack, place]);

  const receivedAt = isOwn ? reportReceivedAt(place) : 0;
  const isLive = isOwn && server.isLive;
  const held = usePlaceAlerts(place);
  const isNewer = !isLive && Date.parse(held?.freshness.checkedAt ?? '') > receivedAt;
  const newer = isNewer && !held?.isForEarlierSpot ? held?.alerts : undefined;
  const report = useMemo(
    () => (found && newer?.length ? withNewerAlerts(found, newer) : found),
    [found, newer],
  );
  return {
    ...server,
    data: report,
    isLive,
    freshness: isOwn ? server.freshness : (report?.freshness ?? UNAVAILABLE),
    loading: server.loading || (!isOwn && !offline),
    answer: report && plainAnswer(report, { now, receivedAt, isCityCentre: isGeneralArea(place) }),
    isCurrent: (source) => isLive && report?.sources[source] === 'fresh',
  };
}
