import { NO_OVERLAY, type Overlay } from '@storm/map-style/overlay';
import { useMemo } from 'react';
import { useLayerShown } from '@/features/map-state/layers.ts';
import { useOverlayOf } from './storm-overlay.ts';
import { openStorm, useStorms } from './storms.ts';

/** The map's storm tracks layer. A tap on a storm opens it. */
export function useStormsOverlay(): Overlay {
  const shown = useLayerShown('stormTracks');
  const overlay = useOverlayOf(useStorms({ enabled: shown }).data?.storms);
  return useMemo(
    (): Overlay => (shown ? { ...overlay, onPress: ([hit]) => openStorm(String(hit!.id)) } : NO_OVERLAY),
    [shown, overlay],
  );
}
