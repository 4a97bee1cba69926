import { SECOND } from '@storm/core/time';
import { NO_OVERLAY, type Overlay } from '@storm/map-style/overlay';
import { useAtomValue, useSetAtom } from 'jotai';
import { useCallback, useEffect, useMemo, useState } from 'react';
import { radarPalette } from './choices.ts';
import { isSettled, nextLoading, NOTHING_HELD } from './frame-loading.ts';
import { frameLayers, sketchLayers } from './radar-layers.ts';
import { browsingAtom, useLatestRadarView, useRadarView, waitingAtom, type RadarView } from './radar-view.ts';

/** One tile that never comes, of any layer, must not stop the radar for good. */
const LONGEST_WAIT_MS = 15 * SECOND;

function useOverlayOf(view: RadarView, browsing: boolean): { overlay: Overlay; waiting: boolean } {
  const palette = useAtomValue(radarPalette.atom);
  const [state, setState] = useState(() => ({
    view,
    browsing,
    loading: nextLoading(NOTHING_HELD, view, browsing),
  }));
  if (state.view !== view || state.browsing !== browsing) {
    setState({ view, browsing, loading: nextLoading(state.loading, view, browsing) });
  }
  const onSettled = useCallback(() => {
    setState((now) => {
      if (isSettled(now.loading)) return now;
      return {
        ...now,
        loading: nextLoading({ ...now.loading, ready: now.loading.held }, now.view, now.browsing),
      };
    });
  }, []);
  const { held, seen, waiting } = state.loading;
  useEffect(() => {
    const timer = waiting ? setTimeout(onSettled, LONGEST_WAIT_MS) : undefined;
    return () => clearTimeout(timer);
  }, [waiting, onSettled]);

  const sketch = view.kind === 'sketch' ? view.sketch : undefined;
  const saved = useMemo(() => sketch && sketchLayers(sketch, palette), [sketch, palette]);
  const overlay = useMemo(
    () => saved ?? (seen ? { ...frameLayers(held, seen, palette), onSettled } : NO_OVERLAY),
    [saved, held, seen, palette, onSettled],
  );
  return { overlay, waiting };
}

/** The radar of the Map tab, at the time that the time bar shows. */
export function useRadarOverlay(): Overlay {
  const { overlay, waiting } = useOverlayOf(useRadarView(), useAtomValue(browsingAtom));
  const setWaiting = useSetAtom(waitingAtom);
  useEffect(() => setWaiting(waiting), [waiting, setWaiting]);
  return overlay;
}

/** The newest national frame alone, for a map within another screen. Put `<RadarCaption />` beside that map. */
export function useLatestRadarOverlay(): Overlay {
  return useOverlayOf(useLatestRadarView(), false).overlay;
}
