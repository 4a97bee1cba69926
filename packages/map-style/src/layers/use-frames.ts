import type { Palette } from '@storm/core/radar/palette';
import { SECOND } from '@storm/core/time';
import { useCallback, useEffect, useMemo, useState } from 'react';
import { NO_OVERLAY, type Overlay } from '../overlay.ts';
import {
  EVENTS,
  frameStatusOf,
  needsRetry,
  nextLoading,
  NOTHING_HELD,
  sourceIdOf,
  type FrameLoads,
  type FrameStatus,
  type Reel,
} from './frame-loading.ts';
import { frameLayers } from './radar.ts';

const LONGEST_WAIT_MS = 15 * SECOND;
/** The first is what a busy server asks for. The map does not pass its `Retry-After` on. */
const RETRY_MS = { first: 5 * SECOND, most: 30 * SECOND };

/** With no source, it happens to every frame that is held. */
type Report = (event: keyof typeof EVENTS, sourceId?: string) => void;

function useLoading(reel: Reel | undefined, browsing: boolean): [FrameLoads, Report] {
  const [state, setState] = useState(() => ({
    reel,
    browsing,
    loading: nextLoading(NOTHING_HELD, reel, browsing),
  }));
  if (state.reel !== reel || state.browsing !== browsing) {
    setState({ reel, browsing, loading: nextLoading(state.loading, reel, browsing) });
  }
  const report = useCallback<Report>((event, sourceId) => {
    setState((now) => {
      const before = now.loading.held;
      const held = before.map((load) =>
        !sourceId || sourceId === sourceIdOf(load) ? EVENTS[event](load) : load,
      );
      if (held.every((load, index) => load === before[index])) return now;
      return { ...now, loading: nextLoading({ ...now.loading, held }, now.reel, now.browsing) };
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

/** Radar or satellite pictures on a map, and what has become of the wanted one. Keep `reel` the same object until it changes. */
export function useFrames(
  reel: Reel | undefined,
  { browsing, serverUrl, palette }: { browsing: boolean; serverUrl: string; palette: Palette },
): { overlay: Overlay; status: FrameStatus } {
  const [loading, report] = useLoading(reel, browsing);
  return useMemo(() => {
    const overlay: Overlay = loading.held.length
      ? {
          ...frameLayers(loading.held, loading.seen, serverUrl, palette),
          onSettled: (sourceId) => report('settled', sourceId),
          onTilesFailed: (sourceId) => report('failed', sourceId),
        }
      : NO_OVERLAY;
    return { overlay, status: frameStatusOf(loading) };
  }, [loading, serverUrl, palette, report]);
}
