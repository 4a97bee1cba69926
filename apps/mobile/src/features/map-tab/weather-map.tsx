import type { SavedLocation } from '@storm/core/places/place';
import type { Camera } from '@storm/map-style/camera';
import { useState, type ReactNode } from 'react';
import { useAlertsOverlay } from '@/features/alerts/alerts-layer.ts';
import { useCellOverlay } from '@/features/cells/cell-overlay.ts';
import { useEvacuationOverlays } from '@/features/evacuation/map/use-overlays.ts';
import { useLightningOverlay } from '@/features/lightning/lightning-overlay.ts';
import { useRadarOverlay } from '@/features/radar/radar-overlay.ts';
import { useStormsOverlay } from '@/features/storms/storms-layer.ts';
import { StormMap, type StormMapProps } from '@/map/storm-map.tsx';
import { usePointMark } from './point-mark.ts';

/**
 * The map with every feature's layer. It is apart from the controls, which a radar step need not render again.
 * A new layer is a hook that returns an `Overlay`, listed here. Its switch goes in map-state/layers.ts and
 * layers-sheet.tsx. For a sheet, call `selectOnMap` from its `onPress` and add the content to sheet-content.tsx.
 */
export function WeatherMap({
  place,
  onMoved,
  ...props
}: StormMapProps & { place: SavedLocation }): ReactNode {
  const [camera, setCamera] = useState<Camera>();
  function move(to: Camera, byUser: boolean): void {
    setCamera(to);
    onMoved?.(to, byUser);
  }
  // Within a level, later ones are drawn on top and get a press first.
  const overlays = [
    useRadarOverlay(),
    ...useEvacuationOverlays(place),
    useAlertsOverlay(camera),
    useLightningOverlay(),
    useCellOverlay(camera?.zoom),
    useStormsOverlay(),
    usePointMark(),
  ];
  return <StormMap {...props} overlays={overlays} onMoved={move} />;
}
