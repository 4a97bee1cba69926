import type { RadarReply } from '@storm/core/radar/frame';
import {
  buildTimeline,
  stepAt,
  type Cursor,
  type Frame,
  type Step,
  type Timeline,
} from '@storm/core/radar/timeline';
import type { SatelliteReply } from '@storm/core/satellite/frame';
import { MINUTE } from '@storm/core/time';
import { useFrames } from '@storm/map-style/layers/use-frames';
import type { Overlay } from '@storm/map-style/overlay';
import { formatAge } from '@storm/strings/format';
import { useMemo } from 'react';
import { useNow, usePolled } from '../data/queries.ts';

// NOAA's, because the desk's colour key is theirs.
const PATHS = { radar: '/radar?only=national&provider=noaa', satellite: '/satellite' };

export interface Picture {
  overlay: Overlay;
  timeline: Timeline;
  /** Undefined with nothing to show. */
  step: Step | undefined;
  isLoading: boolean;
  age: string | undefined;
  /** Why the map may look drier than the weather is. */
  trouble: string | undefined;
}

interface Wish {
  isShown: boolean;
  /** The newest frame by default. */
  cursor?: Cursor | null;
  /** Loads the rest of the loop too. */
  isLooping?: boolean;
}

/** The past hour of the national radar or the satellite, drawn as the app draws it. */
export function usePicture(
  kind: keyof typeof PATHS,
  { isShown, cursor = null, isLooping = false }: Wish,
): Picture {
  const { data, error } = usePolled<RadarReply | SatelliteReply>(PATHS[kind], MINUTE / 2);
  const now = useNow();
  const timeline = useMemo(() => {
    const layer = kind === 'radar' ? 'national' : kind;
    const past = (data?.frames ?? []).map((frame): Frame => ({
      ...frame,
      layer,
      provider: 'noaa',
      product: 'reflectivity',
    }));
    return buildTimeline({ past, nowcast: [], hourly: [] }, now);
  }, [kind, data?.frames, now]);
  const step = isShown ? stepAt(timeline, cursor) : undefined;
  const reel = useMemo(() => ({ timeline, step }), [timeline, step]);
  const { overlay, status } = useFrames(reel, {
    browsing: isLooping,
    serverUrl: location.origin,
    palette: 'standard',
  });

  function troubleOf(): string | undefined {
    if (!data && !error) return undefined;
    if (!timeline.steps.length) return 'no picture';
    if (status.state === 'failed') return 'part of the picture did not load';
    const newest = formatAge(timeline.steps.at(-1)!.validAt, { language: 'en', now });
    return error || data?.freshness.state !== 'fresh' ? `not updating, last picture ${newest}` : undefined;
  }
  return {
    overlay,
    timeline,
    step,
    isLoading: status.state === 'loading',
    age: step ? formatAge(step.validAt, { language: 'en', now }) : 'loading',
    trouble: isShown ? troubleOf() : undefined,
  };
}
