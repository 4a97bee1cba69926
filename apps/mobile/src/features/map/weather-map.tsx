import type { ReactNode } from 'react';
import { useStormsOverlay } from '@/features/storms/storms-layer.ts';
import { StormMap, type StormMapProps } from './storm-map.tsx';

/** The map with every feature's layer. It is apart from the controls, which a radar step need not render again. */
export function WeatherMap(props: Omit<StormMapProps, 'overlays'>): ReactNode {
  return <StormMap {...props} overlays={[useStormsOverlay()]} />;
}
