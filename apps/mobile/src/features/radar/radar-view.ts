import type { RadarReply } from '@storm/core/radar/frame';
import type { Sketch } from '@storm/core/radar/sketch';
import { buildTimeline, stepAt, type Cursor, type Step, type Timeline } from '@storm/core/radar/timeline';
import { atom, useAtomValue } from 'jotai';
import { useMemo } from 'react';
import { useNow } from '@/data/clock.ts';
import { lowData } from '@/data/preferences.ts';
import type { ServerData } from '@/data/server-data.ts';
import { useLayerShown } from '@/features/map-state/layers.ts';
import { cursorAtom } from '@/features/map-state/time-shown.ts';
import { mayLoadRadarAtom, productAtom } from './choices.ts';
import { useHourlyFrames, useRadarFrames, useSketch } from './radar-data.ts';

export const playingAtom = atom(false);
/** Whether the user has been using the time bar lately, so that the frames ahead are worth loading. */
export const browsingAtom = atom(false);

/** What has become of the frame that is wanted. Only a `loaded` one may be given an age. */
export type FrameStatus =
  | { state: 'loaded' | 'loading' }
  | {
      state: 'failed';
      /** The time of the whole picture that stays on the map meanwhile, if there is one. */
      showsTime: string | undefined;
    };

/** Of the Map tab. */
export const frameStatusAtom = atom<FrameStatus>({ state: 'loading' });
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
    };

function useView(
  layers: { national: boolean; local: boolean; future: boolean },
  cursor: Cursor | null,
): RadarView {
  const { national, local, future } = layers;
  const list = useRadarFrames(national || local);
  const hourlyList = useHourlyFrames(future && (national || local));
  // The tiles of an old list may be gone, and would look dry.
  const ahead = hourlyList.unanswered || hourlyList.loading ? undefined : hourlyList.data?.frames;
  // In low-data mode nothing else keeps the picture, so it comes along with radar that was asked for.
  const isLowData = useAtomValue(lowData.atom);
  const sketch = useSketch(list.unanswered || (isLowData && (national || local)));
  const [mayLoad, product, now] = [useAtomValue(mayLoadRadarAtom), useAtomValue(productAtom), useNow()];

  const timeline = useMemo(() => {
    const { frames = [], nowcast = [] } = list.data ?? {};
    const scans = frames.filter((frame) => local && frame.layer === 'local' && frame.product === product);
    const past = scans.length ? scans : frames.filter((frame) => frame.layer === 'national');
    const hourly = ahead?.filter((frame) => frame.layer === 'future') ?? [];
    return buildTimeline(future ? { past, nowcast, hourly } : { past, nowcast: [], hourly: [] }, now);
  }, [list.data, ahead, local, future, product, now]);

  return useMemo((): RadarView => {
    if (!national && !local) return { kind: 'off' };
    if (!mayLoad) return { kind: 'low-data' };
    // Offline, only the tiles that happen to be cached would be drawn, and the gaps would look dry.
    if (list.unanswered) return sketch ? { kind: 'sketch', sketch } : { kind: 'unavailable' };
    if (list.loading) return { kind: 'loading' };
    if (!timeline.steps.length) return { kind: 'unavailable' };
    return { kind: 'frames', timeline, step: stepAt(timeline, cursor), list, hourlyList };
  }, [national, local, mayLoad, list, hourlyList, sketch, timeline, cursor]);
}

/** For the Map tab, which follows the layer switches and the time bar. */
export function useRadarView(): RadarView {
  const layers = {
    national: useLayerShown('nationalRadar'),
    local: useLayerShown('localRadar'),
    future: true,
  };
  return useView(layers, useAtomValue(cursorAtom));
}

/** For a map within another screen: the newest national frame, whatever the Map tab is showing. */
export function useLatestRadarView(): RadarView {
  return useView({ national: true, local: false, future: false }, null);
}
