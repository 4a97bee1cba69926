import type { Storm } from '@storm/core/storms/storm';
import type { OutlookArea } from '@storm/core/storms/tropics';
import { HOUR } from '@storm/core/time';
import { NO_OVERLAY, type Overlay } from '@storm/map-style/overlay';
import { router } from 'expo-router';
import { useMemo } from 'react';
import { useNow } from '@/data/clock.ts';
import { useLayerShown } from '@/features/map-state/layers.ts';
import { useTimeShown } from '@/features/map-state/time-shown.ts';
import { useModels, useOutlook } from './guidance.ts';
import { useModelOverlay } from './model-overlay.ts';
import { useOutlookOverlay } from './outlook-overlay.ts';
import { useOverlayOf } from './storm-overlay.ts';
import { openStorm, useStorms } from './storms.ts';

/** A report is this old when the next advisory is due. Beyond that, a storm is not moved along on a guess. */
const MOST_CARRIED_MS = 6 * HOUR;

/** The outlook's areas, then model tracks, then the storms on top. A tap on a storm opens it. */
export function useTropicsOverlay(
  storms: readonly Storm[] | undefined,
  areas: readonly OutlookArea[],
  time?: number,
): Overlay {
  const outlook = useOutlookOverlay(areas);
  const models = useModelOverlay(useModels(storms).cycles);
  const tracks = useOverlayOf(storms, time);
  return useMemo(
    () => ({
      sources: { ...outlook.sources, ...models.sources, ...tracks.sources },
      layers: [...outlook.layers, ...models.layers, ...tracks.layers],
      onPress: ([hit]) => (hit!.id ? openStorm(String(hit!.id)) : router.navigate('/storm')),
    }),
    [outlook, models, tracks],
  );
}

/** The Map tab's layer. Each storm is where it was or will be at the time shown, and so stays over its eye. */
export function useStormsOverlay(): Overlay {
  const enabled = useLayerShown('stormTracks');
  const storms = useStorms({ enabled }).data?.storms;
  const [now, timeShown] = [useNow(), useTimeShown()];
  const isRecent = storms?.some(({ observedAt }) => now - Date.parse(observedAt) < MOST_CARRIED_MS);
  const overlay = useTropicsOverlay(
    enabled ? storms : undefined,
    useOutlook({ enabled }).answer.areas,
    isRecent ? (timeShown ?? now) : undefined,
  );
  return enabled ? overlay : NO_OVERLAY;
}
