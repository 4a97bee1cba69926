import { RadarReply, type RadarPart } from '@storm/core/radar/frame';
import { FUTURE_HOURS } from '@storm/core/radar/loop';
import { nearestSite, type SiteId } from '@storm/core/radar/sites';
import { SketchReply, type Sketch } from '@storm/core/radar/sketch';
import { SatelliteReply } from '@storm/core/satellite/frame';
import { MINUTE, SECOND } from '@storm/core/time';
import { atom, useAtomValue } from 'jotai';
import { useEffect, useState } from 'react';
import { lowData } from '@/data/preferences.ts';
import { activePlaceAtom } from '@/data/saved-places.ts';
import { keepServerData, useServerData, type ServerData } from '@/data/server-data.ts';
import { useLayerShown } from '@/features/map-state/layers.ts';
import { mayLoadRadarAtom, radarPalette, radarProduct, radarSite } from './choices.ts';

export const RADAR_REFRESH_MS = 2 * MINUTE;
/** The server keeps a replaced frame's tiles for 15 minutes. */
const HOURLY_REFRESH_MS = 10 * MINUTE;
/** A server that has just started lists its frames as it gets them. */
const FILLING = { everyMs: 3 * SECOND, mostTries: 10, wholeLoop: 13 };

const SKETCH = { path: '/radar/sketch', schema: SketchReply, refreshMs: 10 * MINUTE };

/** Worked out here, so that the request names a radar instead of the user's place. */
export const wantedSiteAtom = atom((get): SiteId => {
  const place = get(activePlaceAtom);
  return get(radarSite.atom) ?? (place ? nearestSite(place)!.id : 'TBW');
});

// Baron draws its tiles in its own colours.
const providerAtom = atom((get) => (get(radarPalette.atom) === 'standard' ? '' : '&provider=noaa'));
const localAtom = atom((get) => `,local&site=${get(wantedSiteAtom)}&product=${get(radarProduct.atom)}`);

/** The hours around now. Each frame names its own site and product, so the last list can stand in while another loads. */
export function useRadarFrames(wanted = true): ServerData<RadarReply> {
  const [local, provider] = [useAtomValue(localAtom), useAtomValue(providerAtom)];
  const path = `/radar?only=national,nowcast${useLayerShown('localRadar') ? local : ''}${provider}`;
  return useServerData(
    { path, schema: RadarReply, refreshMs: RADAR_REFRESH_MS, cacheAs: '/radar' },
    { enabled: useAtomValue(mayLoadRadarAtom) && wanted },
  );
}

/** The two days ahead, which change once an hour. */
export function useHourlyFrames(wanted: boolean): ServerData<RadarReply> {
  const path = `/radar?only=future${useAtomValue(providerAtom)}`;
  return useServerData(
    { path, schema: RadarReply, refreshMs: HOURLY_REFRESH_MS, seldomChanges: true },
    { enabled: useAtomValue(mayLoadRadarAtom) && wanted },
  );
}

export function useSatelliteFrames(wanted: boolean): ServerData<SatelliteReply> {
  return useServerData(
    { path: '/satellite', schema: SatelliteReply, refreshMs: 5 * MINUTE, isEveryday: true },
    { enabled: useAtomValue(mayLoadRadarAtom) && wanted },
  );
}

const countOf = (layer: RadarPart, { data }: ServerData<RadarReply>): number =>
  data?.frames.filter((frame) => frame.layer === layer).length ?? 0;

/** Asks again soon, a few times, while a list is short of a loop, a nowcast or a forecast. */
export function useFillingLists(recent: ServerData<RadarReply>, hourly: ServerData<RadarReply>): void {
  useFilling(recent, countOf('national', recent) < FILLING.wholeLoop || !recent.data?.nowcast.length);
  useFilling(hourly, countOf('future', hourly) < FUTURE_HOURS);
}

function useFilling({ freshness, refresh }: ServerData<RadarReply>, isShort: boolean): void {
  const [tries, setTries] = useState(0);
  const shouldAsk = isShort && freshness.state === 'fresh' && tries < FILLING.mostTries;
  useEffect(() => {
    if (!shouldAsk) return undefined;
    const timer = setTimeout(() => void refresh().then(() => setTries(tries + 1)), FILLING.everyMs);
    return () => clearTimeout(timer);
  }, [shouldAsk, tries, refresh]);
}

/** The coarse picture that is kept for when tiles cannot be reached. */
export function useSketch(wanted = true): Sketch | undefined {
  return (
    useServerData(SKETCH, { enabled: useAtomValue(mayLoadRadarAtom) && wanted }).data?.sketch ?? undefined
  );
}

/** Renews that picture without a screen, for the offline pack. */
export async function keepLastRadar(): Promise<void> {
  if (!lowData.get()) await keepServerData(SKETCH);
}
