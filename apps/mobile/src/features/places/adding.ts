import type { LatLon } from '@storm/core/geo/point';
import { router } from 'expo-router';
import { atom, getDefaultStore } from 'jotai';

/** Where the pin screen starts. It is not in the route, because a browser keeps routes in its history. */
export const pinStartAtom = atom<(LatLon & { address?: string }) | undefined>(undefined);

/** Whether the place being added becomes the active one. */
export const activateAddedAtom = atom(true);

/** Opens the screen for adding a place by search, street address, pin or GPS. */
export function startAdding({ activate = true } = {}): void {
  getDefaultStore().set(activateAddedAtom, activate);
  router.push('/places/add');
}

/** Opens the pin screen on a spot, to save it as the active place. */
export function startPinning(point: LatLon): void {
  getDefaultStore().set(activateAddedAtom, true);
  getDefaultStore().set(pinStartAtom, { lat: point.lat, lon: point.lon });
  router.push('/places/pin');
}
