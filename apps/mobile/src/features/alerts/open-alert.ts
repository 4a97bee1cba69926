import type { LatLon } from '@storm/core/geo/point';
import { router } from 'expo-router';
import { atom, getDefaultStore } from 'jotai';

/** Opens the split view. An event's text differs from zone to zone, so say which place it is read for. */
export function openAlert(eventKey: string, placeId?: string): void {
  router.push({ pathname: '/alert/[eventKey]', params: { eventKey, ...(placeId && { place: placeId }) } });
}

/** Where a message is read for. It is not in the route, because a browser keeps routes in its history. */
export const readAtAtom = atom<{ messageId: string; point: LatLon } | undefined>(undefined);

/** The same for a spot that is no saved place, such as the end of a drive. */
export function openAlertAt({ id, eventKey }: { id: string; eventKey: string }, point: LatLon): void {
  getDefaultStore().set(readAtAtom, { messageId: id, point });
  router.push({ pathname: '/alert/[eventKey]', params: { eventKey, message: id } });
}
