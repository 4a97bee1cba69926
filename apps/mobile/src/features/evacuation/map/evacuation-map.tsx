import type { LatLon } from '@storm/core/geo/point';
import type { SavedLocation } from '@storm/core/places/place';
import { ZOOM } from '@storm/map-style/camera';
import type { Target } from '@storm/map-style/press';
import { destinationStrings } from '@storm/strings/evacuation-destinations';
import { getDefaultStore } from 'jotai';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useEvacuation } from '@/features/evacuation-report/use-evacuation.ts';
import { openSheetAtom, showOnMap } from '@/features/map-state/selection.ts';
import { EmbeddedMap } from '@/map/embedded-map.tsx';
import { useStrings } from '@/ui/wording.ts';
import { useOverlaysOf } from './use-overlays.ts';

const LAYER_OF = { surge: 'surge', zone: 'zones', route: 'routes', shelter: 'shelters' } as const;

/** An overlay that took the tap has chosen its sheet, which only the Map tab shows. */
function openTapped(centre: LatLon, targets: Target[]): void {
  const selection = getDefaultStore().get(openSheetAtom);
  if (!targets.length || !selection || !('id' in selection)) return;
  const layer = LAYER_OF[selection.kind as keyof typeof LAYER_OF];
  showOnMap({ view: { centre, zoom: ZOOM.town }, selection, layer });
}

/** The place among its zones or else the surge area, with routes and shelters. */
export function EvacuationMap({ place }: { place: SavedLocation }): ReactNode {
  // The surge area's purple over the zones' own colours would hide both.
  const hasZones = useEvacuation(place).data?.zone.result !== 'unknown';
  const view = { centre: { lat: place.lat, lon: place.lon }, zoom: ZOOM.town };
  return (
    <EmbeddedMap
      label={useStrings(destinationStrings).mapLabel}
      view={view}
      overlays={useOverlaysOf(place, { surge: !hasZones, zones: true, routes: true, shelters: true })}
      onPress={openTapped}
      style={styles.map}
    />
  );
}

const styles = StyleSheet.create({ map: { flex: 1 } });
