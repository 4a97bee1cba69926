import type { RadarFrame } from '@storm/core/radar/frame';
import { stepsAfter } from '@storm/core/radar/timeline';
import { NO_OVERLAY, type Overlay } from '@storm/map-style/overlay';
import { useAtomValue } from 'jotai';
import { useEffect, useMemo, useState } from 'react';
import { radarPalette } from './choices.ts';
import { frameLayers, sketchLayers } from './radar-layers.ts';
import { browsingAtom, useLatestRadarView, useRadarView, type RadarView } from './radar-view.ts';

/** All of the past loop, or a few seconds of the forecast. */
const FRAMES_AHEAD = 12;
/** How long a frame stays under one whose tiles have only just been asked for, so that the map does not blink. */
const HANDOVER_MS = 600;

interface Loaded {
  /** What `frames` was worked out for. */
  view: RadarView;
  browsing: boolean;
  frames: RadarFrame[];
  seen: RadarFrame | undefined;
  leaving: RadarFrame | undefined;
}

const isSame = (a: RadarFrame, b: RadarFrame | undefined): boolean =>
  a.tileUrlTemplate === b?.tileUrlTemplate;

/** While the user browses, frames stay loaded once they are. Otherwise a pan would fetch tiles for all of them. */
function nextLoaded(before: Loaded | undefined, view: RadarView, browsing: boolean): Loaded {
  if (view.kind !== 'frames' || !view.step)
    return { view, browsing, frames: [], seen: undefined, leaving: undefined };
  const { timeline, step } = view;
  const wasLoaded = (frame: RadarFrame): boolean =>
    before?.frames.some((other) => isSame(frame, other)) ?? false;
  const ahead = browsing ? stepsAfter(timeline, step, FRAMES_AHEAD) : [];
  const kept = browsing ? timeline.steps.filter(({ frame }) => wasLoaded(frame)) : [];
  const stillLeaving = isSame(step.frame, before?.seen) ? before?.leaving : undefined;
  return {
    view,
    browsing,
    frames: [...new Set([step, ...ahead, ...kept])].map(({ frame }) => frame),
    seen: step.frame,
    leaving: wasLoaded(step.frame) ? stillLeaving : before?.seen,
  };
}

function useOverlayOf(view: RadarView, browsing: boolean): Overlay {
  const palette = useAtomValue(radarPalette.atom);
  const [loaded, setLoaded] = useState(() => nextLoaded(undefined, view, browsing));
  if (loaded.view !== view || loaded.browsing !== browsing) setLoaded(nextLoaded(loaded, view, browsing));
  const { frames, seen, leaving } = loaded;
  useEffect(() => {
    if (!leaving) return undefined;
    const timer = setTimeout(() => setLoaded((now) => ({ ...now, leaving: undefined })), HANDOVER_MS);
    return () => clearTimeout(timer);
  }, [leaving]);

  const sketch = view.kind === 'sketch' ? view.sketch : undefined;
  const saved = useMemo(() => sketch && sketchLayers(sketch, palette), [sketch, palette]);
  return useMemo(
    () => saved ?? (seen ? frameLayers(frames, leaving ? [seen, leaving] : [seen], palette) : NO_OVERLAY),
    [saved, frames, seen, leaving, palette],
  );
}

/** The radar of the Map tab, at the time that the time bar shows. */
export function useRadarOverlay(): Overlay {
  return useOverlayOf(useRadarView(), useAtomValue(browsingAtom));
}

/** The newest national frame alone, for a map within another screen. Put `<RadarCaption />` beside that map. */
export function useLatestRadarOverlay(): Overlay {
  return useOverlayOf(useLatestRadarView(), false);
}
