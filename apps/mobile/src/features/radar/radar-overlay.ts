import type { FrameStatus } from '@storm/map-style/layers/frame-loading';
import { sketchLayers } from '@storm/map-style/layers/radar';
import { useFrames } from '@storm/map-style/layers/use-frames';
import type { Overlay } from '@storm/map-style/overlay';
import { areEqual } from '@storm/map-style/unchanged';
import { useAtomValue, useSetAtom, type PrimitiveAtom } from 'jotai';
import { useEffect, useMemo } from 'react';
import { SERVER_URL } from '@/data/api.ts';
import { radarPalette } from './choices.ts';
import {
  browsingAtom,
  cloudsStatusAtom,
  useCloudsBeneath,
  latestFrameStatusAtom,
  frameStatusAtom,
  useLatestRadarView,
  useRadarView,
  type RadarView,
} from './radar-view.ts';

/** Keeps `toldAtom` up to date with what is really on the map. */
function useOverlayOf(view: RadarView, browsing: boolean, toldAtom: PrimitiveAtom<FrameStatus>): Overlay {
  const palette = useAtomValue(radarPalette.atom);
  const reel = view.kind === 'frames' ? view : view.kind === 'loading' ? 'being-renewed' : undefined;
  const { overlay, status } = useFrames(reel, { browsing, serverUrl: SERVER_URL, palette });
  const setStatus = useSetAtom(toldAtom);
  useEffect(() => setStatus((last) => (areEqual(last, status) ? last : status)), [status, setStatus]);

  const sketch = view.kind === 'sketch' ? view.sketch : undefined;
  const saved = useMemo(() => sketch && sketchLayers(sketch, palette), [sketch, palette]);
  return saved ?? overlay;
}

/** The radar of the Map tab, at the time that the time bar shows. */
export function useRadarOverlay(): Overlay {
  return useOverlayOf(useRadarView(), useAtomValue(browsingAtom), frameStatusAtom);
}

export function useCloudsOverlay(): Overlay {
  return useOverlayOf(useCloudsBeneath(), useAtomValue(browsingAtom), cloudsStatusAtom);
}

/** The newest national frame alone, for a map within another screen. Put `<RadarCaption />` beside that map. */
export function useLatestRadarOverlay(): Overlay {
  return useOverlayOf(useLatestRadarView(), false, latestFrameStatusAtom);
}
