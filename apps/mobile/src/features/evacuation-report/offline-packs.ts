import { EvacPack, packCovers, packPoint } from '@storm/core/situation/offline-pack';
import { EvacReport } from '@storm/core/situation/report';
import { distanceKm, travel, type LatLon } from '@storm/core/geo/point';
import type { SavedLocation } from '@storm/core/places/place';
import { DAY, HOUR, MINUTE, SECOND } from '@storm/core/time';
import { atom, getDefaultStore, useAtomValue } from 'jotai';
import { useEffect } from 'react';
import { pointQuery } from '@/data/api.ts';
import { knownServer } from '@/data/clock.ts';
import { lowData } from '@/data/preferences.ts';
import { receivedAt } from '@/data/received-at.ts';
import { readReply } from '@/data/reply-cache.ts';
import { savedPlaces, usePlaces } from '@/data/saved-places.ts';
import { keepServerData, type ServerQuery } from '@/data/server-data.ts';

// A place that moves keeps its slots. That cannot mislead: a report names its point, and a pack its bounds.
const reportSlot = ({ id }: SavedLocation): string => `evac ${id}`;
const packSlot = ({ id }: SavedLocation): string => `evac-pack ${id}`;

export function reportQuery(place: SavedLocation): ServerQuery<EvacReport> {
  return {
    path: `/evac?${pointQuery(place)}`,
    schema: EvacReport,
    refreshMs: MINUTE,
    cacheAs: reportSlot(place),
  };
}

export const reportReceivedAt = (place: SavedLocation): number => receivedAt(reportSlot(place));

/** Storm winds, warnings and open shelters are much the same over this distance. */
const NEIGHBOUR_KM = 15;

/** The nearest report that any saved place holds. */
export function savedReportNear(point: LatLon): EvacReport | undefined {
  return savedPlaces
    .get()
    .flatMap((place) => readReply(reportSlot(place), EvacReport) ?? [])
    .filter((report) => distanceKm(report.point, point) <= NEIGHBOUR_KM)
    .sort((a, b) => distanceKm(a.point, point) - distanceKm(b.point, point))[0];
}

const renewalsAtom = atom(0);
/** Its value is new whenever the packs may be. A pack is large, so none is read before it is asked for. */
const packAtAtom = atom((get) => {
  get(renewalsAtom);
  // A drill's packs go with its replies.
  get(knownServer.atom);
  const places = get(savedPlaces.atom);
  return (point: LatLon): EvacPack | undefined => {
    for (const place of [...places].sort((a, b) => distanceKm(a, point) - distanceKm(b, point))) {
      const pack = readReply(packSlot(place), EvacPack);
      if (pack && packCovers(pack, point)) return pack;
    }
    return undefined;
  };
});

/** The pack that holds the point, whichever saved place it was kept for. */
export function usePackAt(point: LatLon | undefined): EvacPack | undefined {
  const packAt = useAtomValue(packAtAtom);
  return point && packAt(point);
}

/** Usually soon enough that the report has not stopped reassuring by the next round. */
const KEEP_REPORT_MS = { usual: 20 * MINUTE, lowData: 3 * HOUR };
/** A place that has come this close to the edge of its pack, or this far from its report, gets a new one. */
const PACK_MARGIN_KM = 2;

function keepReport(place: SavedLocation): Promise<void> {
  const report = readReply(reportSlot(place), EvacReport);
  const isFromHere = report && distanceKm(report.point, place) <= PACK_MARGIN_KM;
  const refreshMs = isFromHere ? KEEP_REPORT_MS[lowData.get() ? 'lowData' : 'usual'] : 0;
  return keepServerData({ ...reportQuery(place), refreshMs });
}

async function keepPack(place: SavedLocation): Promise<void> {
  const pack = readReply(packSlot(place), EvacPack);
  const surrounds =
    pack && [0, 90, 180, 270].every((bearing) => packCovers(pack, travel(place, bearing, PACK_MARGIN_KM)));
  await keepServerData({
    path: `/evac/pack?${pointQuery(packPoint(place))}`,
    schema: EvacPack,
    refreshMs: surrounds && pack.freshness.state === 'fresh' ? DAY : 0,
    cacheAs: packSlot(place),
    timeoutMs: MINUTE,
  });
  if (readReply(packSlot(place), EvacPack) !== pack)
    getDefaultStore().set(renewalsAtom, (count) => count + 1);
}

/**
 * Renews what is out of date, one request at a time so that a warning never waits behind them.
 * Low-data mode keeps each place's answer, which is text, and fetches no outlines.
 */
export async function keepEvacuationPacks(): Promise<void> {
  for (const place of savedPlaces.get()) {
    await keepReport(place);
    if (place.county && !lowData.get()) await keepPack(place);
  }
}

const FIRST_KEEP_AFTER_MS = 2 * SECOND;
const KEEP_EVERY_MS = 5 * MINUTE;

/** Mounted once, at the root. */
export function useEvacuationPacks(): void {
  const points = usePlaces()
    .map((place) => `${place.id} ${pointQuery(packPoint(place))}`)
    .join();
  const isLowData = useAtomValue(lowData.atom);
  useEffect(() => {
    const first = setTimeout(keepEvacuationPacks, FIRST_KEEP_AFTER_MS);
    const later = setInterval(keepEvacuationPacks, KEEP_EVERY_MS);
    return () => {
      clearTimeout(first);
      clearInterval(later);
    };
  }, [points, isLowData]);
}
