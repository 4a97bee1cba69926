import { SECOND } from '@storm/core/time';
import { NO_OVERLAY, type Overlay } from '@storm/map-style/overlay';
import { areEqual } from '@storm/map-style/unchanged';
import { useAtomValue, useSetAtom, type PrimitiveAtom } from 'jotai';
import { useCallback, useEffect, useMemo, useState } from 'react';
import { radarPalette } from './choices.ts';
import {
  EVENTS,
  needsRetry,
  nextLoading,
  NOTHING_HELD,
  frameStatusOf,
  sourceIdOf,
  type FrameLoads,
} from './frame-loading.ts';
import { frameLayers, sketchLayers } from './radar-layers.ts';
import {
  browsingAtom,
  cloudsStatusAtom,
  useCloudsBeneath,
  latestFrameStatusAtom,
  frameStatusAtom,
  useLatestRadarView,
  useRadarView,
  type FrameStatus,
  type RadarView,
} from './radar-view.ts';

const LONGEST_WAIT_MS = 15 * SECOND;
/** The first is what a busy server asks for. The map does not pass its `Retry-After` on. */
const RETRY_MS = { first: 5 * SECOND, most: 30 * SECOND };

/** With no source, it happens to every frame that is held. */
type Report = (event: keyof typeof EVENTS, sourceId?: string) => void;

function useLoading(view: RadarView, browsing: boolean): [FrameLoads, Report] {
  const [state, setState] = useState(() => ({
    view,
    browsing,
    loading: nextLoading(NOTHING_HELD, view, browsing),
  }));
  if (state.view !== view || state.browsing !== browsing) {
    setState({ view, browsing, loading: nextLoading(state.loading, view, browsing) });
  }
  const report = useCallback<Report>((event, sourceId) => {
    setState((now) => {
      const before = now.loading.held;
      const held = before.map((load) =>
        !sourceId || sourceId === sourceIdOf(load) ? EVENTS[event](load) : load,
      );
      if (held.every((load, index) => load === before[index])) return now;
      return { ...now, loading: nextLoading({ ...now.loading, held }, now.view, now.browsing) };
    });
  }, []);

  const { held, wanted } = state.loading;
  const awaited = wanted?.state === 'coming' && sourceIdOf(wanted);
  useEffect(() => {
    const timer = awaited ? setTimeout(() => report('timedOut', awaited), LONGEST_WAIT_MS) : undefined;
    return () => clearTimeout(timer);
  }, [awaited, report]);

  const retries = Math.min(...held.filter(needsRetry).map((load) => load.retries));
  useEffect(() => {
    if (retries === Infinity) return undefined;
    const waitMs = Math.min(RETRY_MS.first * 2 ** retries, RETRY_MS.most) * (1 + Math.random() / 2);
    const timer = setTimeout(() => report('retried'), waitMs);
    return () => clearTimeout(timer);
  }, [retries, report]);
  return [state.loading, report];
}

/** Keeps `toldAtom` up to date with what is really on the map. */
function useOverlayOf(view: RadarView, browsing: boolean, toldAtom: PrimitiveAtom<FrameStatus>): Overlay {
  const palette = useAtomValue(radarPalette.atom);
  const [loading, report] = useLoading(view, browsing);
  const setStatus = useSetAtom(toldAtom);
  useEffect(() => {
    const status = frameStatusOf(loading);
    setStatus((last) => (areEqual(last, status) ? last : status));
  }, [loading, setStatus]);

  const sketch = view.kind === 'sketch' ? view.sketch : undefined;
  const saved = useMemo(() => sketch && sketchLayers(sketch, palette), [sketch, palette]);
  return useMemo(() => {
    if (saved || !loading.seen) return saved ?? NO_OVERLAY;
    return {
      ...frameLayers(loading.held, loading.seen, palette),
      onSettled: (sourceId) => report('settled', sourceId),
      onTilesFailed: (sourceId) => report('failed', sourceId),
    };
  }, [saved, loading, palette, report]);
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
