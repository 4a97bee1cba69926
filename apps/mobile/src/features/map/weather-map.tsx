import type { ReactNode } from 'react';
import { useCellOverlay } from '@/features/cells/cell-overlay.ts';
import { useLightningOverlay } from '@/features/lightning/lightning-overlay.ts';
import { useRadarOverlay } from '@/features/radar/radar-overlay.ts';
import { useStormsOverlay } from '@/features/storms/storms-layer.ts';
import { usePointMark } from './point-mark.ts';
import { StormMap, type StormMapProps } from './storm-map.tsx';

/** The map with every feature's layer. It is apart from the controls, which a radar step need not render again. */
export function WeatherMap(props: Omit<StormMapProps, 'overlays'>): ReactNode {
  return (
    <StormMap
      {...props}
      overlays={[
        useRadarOverlay(),
        useLightningOverlay(),
        useCellOverlay(),
        useStormsOverlay(),
        usePointMark(),
      ]}
    />
  );
}
