import type { MapView } from '@storm/map-style/camera';
import { useMemo, type ReactNode } from 'react';
import { StormMap, type StormMapProps } from './storm-map.tsx';

/** A map within another screen. Give it a height or `flex`. It moves only when the numbers in `view` change. */
export function EmbeddedMap({ view, ...rest }: StormMapProps): ReactNode {
  const numbers = JSON.stringify(view);
  return <StormMap {...rest} view={useMemo(() => JSON.parse(numbers) as MapView, [numbers])} />;
}
