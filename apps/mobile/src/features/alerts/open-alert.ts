import { router } from 'expo-router';

/** Opens the split view. An event's text differs from zone to zone, so say which place it is read for. */
export function openAlert(eventKey: string, placeId?: string): void {
  router.push({ pathname: '/alert/[eventKey]', params: { eventKey, ...(placeId && { place: placeId }) } });
}
