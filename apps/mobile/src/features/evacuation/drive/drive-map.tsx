import { boundsOf, toPosition } from '@storm/core/geo/geometry';
import type { LatLon } from '@storm/core/geo/point';
import type { Itinerary } from '@storm/core/roads/itinerary';
import { ZOOM } from '@storm/map-style/camera';
import { NO_OVERLAY } from '@storm/map-style/overlay';
import { driveStrings } from '@storm/strings/evacuation-drive';
import { useMemo, type ReactNode } from 'react';
import { EmbeddedMap } from '@/map/embedded-map.tsx';
import type { StormMapProps } from '@/map/storm-map.tsx';
import { useScheme } from '@/ui/theme.ts';
import { useStrings } from '@/ui/wording.ts';
import { driveOverlay } from './drive-overlay.ts';

export interface DriveMapProps extends Pick<StormMapProps, 'style'> {
  from: LatLon;
  to: LatLon;
  itinerary: Itinerary | undefined;
}

export function DriveMap({ from, to, itinerary, style }: DriveMapProps): ReactNode {
  const scheme = useScheme();
  const overlay = useMemo(
    () => (itinerary ? driveOverlay(scheme, itinerary, from, to) : NO_OVERLAY),
    [scheme, itinerary, from, to],
  );
  const coordinates = [toPosition(from), toPosition(to), ...(itinerary?.line.coordinates ?? [])];
  const view = { bounds: boundsOf({ type: 'LineString', coordinates }), mostZoom: ZOOM.town + 1 };
  return (
    <EmbeddedMap label={useStrings(driveStrings).mapLabel} view={view} overlays={[overlay]} style={style} />
  );
}
