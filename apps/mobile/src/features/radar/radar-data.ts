import { RadarReply } from '@storm/core/radar/frame';
import { nearestSite, type SiteId } from '@storm/core/radar/sites';
import { SketchReply, type Sketch } from '@storm/core/radar/sketch';
import { MINUTE, SECOND } from '@storm/core/time';
import { atom, useAtomValue } from 'jotai';
import { useEffect, useState } from 'react';
import { lowData } from '@/data/preferences.ts';
import { keepServerData, useServerData, type ServerData } from '@/data/server-data.ts';
import { activePlaceAtom } from '@/features/places/saved-places.ts';
import { mayLoadRadarAtom, productAtom, radarPalette, siteAtom } from './choices.ts';

export const RADAR_REFRESH_MS = 2 * MINUTE;
/** A server that has just started lists its frames as it gets them. */
const FILLING = { everyMs: 3 * SECOND, mostTries: 10, wholeLoop: 13 };

const SKETCH = { path: '/radar/sketch', schema: SketchReply, refreshMs: 10 * MINUTE };

/** Worked out here, so that the request names a radar instead of the user's place. */
export const wantedSiteAtom = atom((get): SiteId => {
  const place = get(activePlaceAtom);
  return get(siteAtom) ?? (place ? nearestSite(place)!.id : 'TBW');
});

const pathAtom = atom((get) => {
  // Baron draws its tiles in its own colours.
  const provider = get(radarPalette.atom) === 'standard' ? '' : '&provider=noaa';
  return `/radar?site=${get(wantedSiteAtom)}&product=${get(productAtom)}${provider}`;
});

/** The list of frames. Each names its own site and product, so the last list can stand in while another loads. */
export function useRadarFrames(wanted = true): ServerData<RadarReply> {
  const query = {
    path: useAtomValue(pathAtom),
    schema: RadarReply,
    refreshMs: RADAR_REFRESH_MS,
    cacheAs: '/radar',
  };
  return useServerData(query, { enabled: useAtomValue(mayLoadRadarAtom) && wanted });
}

/** Asks again soon, a few times, while the list is short of a loop, a nowcast or a forecast. */
export function useFillingList({ data, freshness, refresh }: ServerData<RadarReply>): void {
  const [tries, setTries] = useState(0);
  const count = (layer: string): number => data?.frames.filter((frame) => frame.layer === layer).length ?? 0;
  const isShort = count('national') < FILLING.wholeLoop || count('future') < 48 || !data?.nowcast.length;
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
