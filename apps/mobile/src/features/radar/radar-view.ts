import type { RadarReply } from '@storm/core/radar/frame';
import { reaches, siteById, type SiteId } from '@storm/core/radar/sites';
import type { Sketch } from '@storm/core/radar/sketch';
import {
  buildTimeline,
  stepAt,
  type Cursor,
  type Frame,
  type Step,
  type Timeline,
} from '@storm/core/radar/timeline';
import type { FrameStatus } from '@storm/map-style/layers/frame-loading';
import { atom, useAtomValue } from 'jotai';
import { useMemo } from 'react';
import { useNow } from '@/data/clock.ts';
import { lowData } from '@/data/preferences.ts';
import { activePlaceAtom } from '@/data/saved-places.ts';
import type { ServerData } from '@/data/server-data.ts';
import { useLayerShown } from '@/features/map-state/layers.ts';
import { cameraAtom } from '@/features/map-state/selection.ts';
import { cursorAtom } from '@/features/map-state/time-shown.ts';
import { mayLoadRadarAtom, radarProduct } from './choices.ts';
import { useHourlyFrames, useRadarFrames, useSatelliteFrames, useSketch } from './radar-data.ts';

export const playingAtom = atom(false);
/** Whether the user has been using the time bar lately, so that the frames ahead are worth loading. */
export const browsingAtom = atom(false);

/** Of the Map tab. */
export const frameStatusAtom = atom<FrameStatus>({ state: 'loading' });
/** Of the satellite, while it lies beneath the radar. */
export const cloudsStatusAtom = atom<FrameStatus>({ state: 'loading' });
/** Of a map within another screen. */
export const latestFrameStatusAtom = atom<FrameStatus>({ state: 'loading' });

/** What there is to show. With no picture, the reason is always one that can be told to the user. */
export type RadarView =
  | { kind: 'off' | 'low-data' | 'loading' | 'unavailable' }
  | { kind: 'sketch'; sketch: Sketch }
  | {
      kind: 'frames';
      timeline: Timeline;
      step: Step | undefined;
      list: ServerData<RadarReply>;
      hourlyList: ServerData<RadarReply>;
      /** The local radar that is left out, because it cannot see what the map is looking at. */
      tooFar: SiteId | undefined;
    };

/** Whether a radar sees the middle of the Map tab. */
export function useReaches(site: SiteId | null | undefined): boolean {
  return useAtomValue(
    useMemo(
      () =>
        atom((get) => {
          const middle = get(cameraAtom)?.centre ?? get(activePlaceAtom);
          return !site || !middle || reaches(siteById(site), middle);
        }),
      [site],
    ),
  );
}

/** The satellite has the bar only while no radar does. */
type Pictures = Partial<Record<'national' | 'local' | 'future' | 'satellite', boolean>>;

const AS_FRAME = { layer: 'satellite', provider: 'noaa', product: 'reflectivity' } as const;

function useView(pictures: Pictures, cursor: Cursor | null): RadarView {
  const { national = false, local = false, future = false, satellite = false } = pictures;
  const hasRadar = national || local;
  const list = useRadarFrames(hasRadar);
  const hourlyList = useHourlyFrames(future && hasRadar);
  const clouds = useSatelliteFrames(satellite && !hasRadar);
  // The tiles of an old list may be gone, and would look dry.
  const ahead = hourlyList.unanswered || hourlyList.loading ? undefined : hourlyList.data?.frames;
  // In low-data mode nothing else keeps the picture, so it comes along with radar that was asked for.
  const isLowData = useAtomValue(lowData.atom);
  const sketch = useSketch(hasRadar && (list.unanswered || isLowData));
  const [mayLoad, product, now] = [useAtomValue(mayLoadRadarAtom), useAtomValue(radarProduct.atom), useNow()];
  const site = (hasRadar && local && list.data?.site) || undefined;
  const tooFar = useReaches(site) ? undefined : site;

  const timeline = useMemo(() => {
    const only = (past: Frame[]): Timeline => buildTimeline({ past, nowcast: [], hourly: [] }, now);
    if (!hasRadar) return only(clouds.data?.frames.map((frame) => ({ ...frame, ...AS_FRAME })) ?? []);
    const { frames = [], nowcast = [] } = list.data ?? {};
    const scans = frames.filter((frame) => local && frame.layer === 'local' && frame.product === product);
    const past = scans.length && !tooFar ? scans : frames.filter((frame) => frame.layer === 'national');
    const hourly = ahead?.filter((frame) => frame.layer === 'future') ?? [];
    return future ? buildTimeline({ past, nowcast, hourly }, now) : only(past);
  }, [hasRadar, clouds.data, list.data, ahead, local, tooFar, future, product, now]);

  const { unanswered, loading } = hasRadar ? list : clouds;
  return useMemo((): RadarView => {
    if (!hasRadar && !satellite) return { kind: 'off' };
    if (!mayLoad) return { kind: 'low-data' };
    // Offline, only the tiles that happen to be cached would be drawn, and the gaps would look dry.
    if (unanswered) return hasRadar && sketch ? { kind: 'sketch', sketch } : { kind: 'unavailable' };
    if (loading) return { kind: 'loading' };
    if (!timeline.steps.length) return { kind: 'unavailable' };
    return { kind: 'frames', timeline, step: stepAt(timeline, cursor), list, hourlyList, tooFar };
  }, [hasRadar, satellite, mayLoad, unanswered, loading, list, hourlyList, sketch, timeline, cursor, tooFar]);
}

function useShownPictures(): Pictures {
  return {
    national: useLayerShown('nationalRadar'),
    local: useLayerShown('localRadar'),
    satellite: useLayerShown('satellite'),
    future: true,
  };
}

/** For the Map tab, which follows the layer switches and the time bar. */
export function useRadarView(): RadarView {
  return useView(useShownPictures(), useAtomValue(cursorAtom));
}

/** The satellite's picture nearest the time that a radar shows. It has no forecast. */
export function useCloudsBeneath(): RadarView {
  const [{ national, local, satellite }, cursor] = [useShownPictures(), useAtomValue(cursorAtom)];
  return useView({ satellite: satellite && (national || local) && cursor?.direction !== 'future' }, cursor);
}

/** For a map within another screen: the newest national frame, whatever the Map tab is showing. */
export function useLatestRadarView(): RadarView {
  return useView({ national: true }, null);
}
