import type { SavedLocation } from '@storm/core/places/place';
import { atom, useAtomValue } from 'jotai';
import type { ReactNode } from 'react';
import { useAlertsOverlays } from '@/features/alerts/alerts-layer.ts';
import { useCellOverlay } from '@/features/cells/cell-overlay.ts';
import { useEvacuationOverlays } from '@/features/evacuation/map/use-overlays.ts';
import { useLightningOverlay } from '@/features/lightning/lightning-overlay.ts';
import { cameraAtom } from '@/features/map-state/selection.ts';
import { useCloudsOverlay, useRadarOverlay } from '@/features/radar/radar-overlay.ts';
import { frameStatusAtom } from '@/features/radar/radar-view.ts';
import { useStormsOverlay } from '@/features/storms/storms-layer.ts';
import { useGaugeOverlay } from '@/features/water/gauge-overlay.ts';
import { StormMap, type StormMapProps } from '@/map/storm-map.tsx';
import { usePointMark } from './point-mark.ts';
import { useSheetsAhead } from './sheet-body.tsx';

const isRadarDrawnAtom = atom((get) => get(frameStatusAtom).state !== 'loading' && !!get(cameraAtom));

/**
 * The map with every feature's layer. It is apart from the controls, which a radar step need not render again.
 * A new layer is a hook that returns an `Overlay`, listed here. Its switch is a row in map-state/layers.ts.
 * For a sheet, call `selectOnMap` from its `onPress` and add the content to sheet-content.tsx.
 */
export function WeatherMap({ place, ...props }: StormMapProps & { place: SavedLocation }): ReactNode {
  useSheetsAhead(useAtomValue(isRadarDrawnAtom));
  const camera = useAtomValue(cameraAtom);
  // Within a level, later ones are drawn on top.
  const overlays = [
    useCloudsOverlay(),
    useRadarOverlay(),
    ...useEvacuationOverlays(place),
    ...useAlertsOverlays(camera),
    useLightningOverlay(),
    useGaugeOverlay(),
    useCellOverlay(camera?.zoom),
    useStormsOverlay(),
    usePointMark(),
  ];
  return <StormMap {...props} overlays={overlays} />;
}
