import type { LatLon } from '@storm/core/geo/point';
import type { SavedLocation } from '@storm/core/places/place';
import type { Camera, MapView } from '@storm/map-style/camera';
import type { Properties } from '@storm/map-style/overlay';
import { router } from 'expo-router';
import { atom, getDefaultStore, useAtomValue } from 'jotai';
import { activePlaceAtom } from '@/data/saved-places.ts';
import { showLayer, type LayerId } from './layers.ts';

/** Something on the map that has its sheet open. */
export interface MapSelection {
  kind: 'alert' | 'cell' | 'strike' | 'shelter' | 'route' | 'zone' | 'surge' | 'gauge';
  id: string;
  properties?: Properties;
}

/** The map shows one sheet at a time: a selection's, or one of its own. */
export type OpenSheet =
  MapSelection | { kind: 'layers' | 'key' | 'places' | 'forecast' } | { kind: 'point'; point: LatLon };

export const openSheetAtom = atom<OpenSheet | null>(null);

/** Differs for another place, or when the GPS place has gone a few miles, and not at every fix. */
export function placeKeyOf(place: SavedLocation | undefined): string {
  return `${place?.id} ${place?.lat.toFixed(1)} ${place?.lon.toFixed(1)}`;
}

const sentAtom = atom<{ view: MapView; placeKey: string } | null>(null);

/** Where the Map tab was last sent, until the active place changes. */
export const sentViewAtom = atom((get) => {
  const sent = get(sentAtom);
  return sent?.placeKey === placeKeyOf(get(activePlaceAtom)) ? sent.view : null;
});

export function sendMapTo(view: MapView): void {
  const store = getDefaultStore();
  store.set(sentAtom, { view: { ...view }, placeKey: placeKeyOf(store.get(activePlaceAtom)) });
}

/** Counts the times that the map was sent back to the view that it opens on. */
export const homecomingsAtom = atom(0);

export function returnToPlace(): void {
  const store = getDefaultStore();
  selectOnMap(null);
  store.set(sentAtom, null);
  store.set(homecomingsAtom, (count) => count + 1);
}

/** Where the Map tab's camera came to rest. Undefined until the map is drawn. */
export const cameraAtom = atom<Camera | undefined>(undefined);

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
  sendMapTo(view);
  if (router.canDismiss()) router.dismissAll();
  router.navigate('/');
}
