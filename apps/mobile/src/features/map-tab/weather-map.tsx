import type { SavedLocation } from '@storm/core/places/place';
import { useAtomValue } from 'jotai';
import type { ReactNode } from 'react';
import { useAlertsOverlays } from '@/features/alerts/alerts-layer.ts';
import { useCellOverlay } from '@/features/cells/cell-overlay.ts';
import { useEvacuationOverlays } from '@/features/evacuation/map/use-overlays.ts';
import { useLightningOverlay } from '@/features/lightning/lightning-overlay.ts';
import { cameraAtom, sentViewAtom } from '@/features/map-state/selection.ts';
import { useCloudsOverlay, useRadarOverlay } from '@/features/radar/radar-overlay.ts';
import { useStormsOverlay } from '@/features/storms/storms-layer.ts';
import { useGaugeOverlay } from '@/features/water/gauge-overlay.ts';
import { StormMap, type StormMapProps } from '@/map/storm-map.tsx';
import { useHomeView } from './home-view.ts';
import { usePointMark } from './point-mark.ts';

interface WeatherMapProps extends Omit<StormMapProps, 'view'> {
  place: SavedLocation;
  /** These two are as `useHomeView` takes them. */
  isInUse: boolean;
  coveredPoints: number;
}

/**
 * The map with every feature's layer. It is apart from the controls, which a radar step need not render again.
 * A new layer is a hook that returns an `Overlay`, listed here. Its switch is a row in map-state/layers.ts.
 * For a sheet, call `selectOnMap` from its `onPress` and add the content to sheet-content.tsx.
 */
export function WeatherMap({ place, isInUse, coveredPoints, ...props }: WeatherMapProps): ReactNode {
  const [camera, sentView] = [useAtomValue(cameraAtom), useAtomValue(sentViewAtom)];
  const homeView = useHomeView(place, isInUse, coveredPoints);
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
  return <StormMap {...props} view={sentView ?? homeView} overlays={overlays} />;
}
