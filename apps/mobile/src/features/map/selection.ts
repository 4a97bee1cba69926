import type { LatLon } from '@storm/core/geo/point';
import type { MapView } from '@storm/map-style/camera';
import type { Properties } from '@storm/map-style/overlay';
import { router } from 'expo-router';
import { atom, getDefaultStore, useAtomValue } from 'jotai';
import { showLayer, type LayerId } from './layers.ts';

/** Something on the map that has its sheet open. */
export interface MapSelection {
  kind: 'alert' | 'cell' | 'strike' | 'shelter' | 'route' | 'zone' | 'surge';
  id: string;
  properties?: Properties;
}

/** The map shows one sheet at a time: a selection's, or one of its own. */
export type OpenSheet =
  MapSelection | { kind: 'layers' } | { kind: 'places' } | { kind: 'point'; point: LatLon };

export const openSheetAtom = atom<OpenSheet | null>(null);
/** Where the map was last sent. Null is the active place. */
export const wantedViewAtom = atom<MapView | null>(null);

const selectionAtom = atom((get) => {
  const sheet = get(openSheetAtom);
  return sheet && 'id' in sheet ? sheet : null;
});

export function useMapSelection(): MapSelection | null {
  return useAtomValue(selectionAtom);
}

/** Opens its sheet on the Map tab. Null closes the sheet. */
export function selectOnMap(sheet: OpenSheet | null): void {
  getDefaultStore().set(openSheetAtom, sheet);
}

/** Goes to the Map tab from anywhere, turning on the layer that the thing is drawn in. */
export function showOnMap({
  view,
  selection,
  layer,
}: {
  view: MapView;
  selection?: MapSelection;
  layer?: LayerId;
}): void {
  if (layer) void showLayer(layer);
  selectOnMap(selection ?? null);
  getDefaultStore().set(wantedViewAtom, { ...view });
  if (router.canDismiss()) router.dismissAll();
  router.navigate('/');
}

export const useSelectOnMap = (): typeof selectOnMap => selectOnMap;
export const useShowOnMap = (): typeof showOnMap => showOnMap;
