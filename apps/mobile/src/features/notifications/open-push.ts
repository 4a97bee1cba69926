import { PUSH_KINDS, type Screen } from '@storm/core/push/kinds';
import type { PushData } from '@storm/core/push/message';
import { router, type Href } from 'expo-router';
import { savedPlaces } from '@/data/saved-places.ts';
import { activatePlace } from '@/features/places/change-places.ts';

// An alert is opened by its event, because its id changes with every update.
const DESTINATIONS: Record<Screen, (data: PushData) => Href> = {
  alert: ({ eventKey, locationId }) => ({
    pathname: '/alert/[eventKey]',
    params: { eventKey, place: locationId },
  }),
  alerts: () => '/alerts',
  storm: ({ alertId, locationId }) => ({
    pathname: '/storm/[id]',
    params: { id: alertId, place: locationId },
  }),
  map: () => '/',
  forecast: () => '/nearby',
  feeds: ({ alertId }) => ({ pathname: '/feeds', params: { source: 'storm_center', item: alertId } }),
  evacuation: () => '/evacuation',
  reach: () => '/settings/reach',
};

/** These show the active place, and an order for one place must not open on the answer for another. */
const FOR_THE_ACTIVE_PLACE: Screen[] = ['map', 'forecast', 'evacuation'];

export async function openPush(data: PushData, how: 'navigate' | 'replace' = 'navigate'): Promise<void> {
  const { screen } = PUSH_KINDS[data.kind];
  const isSaved = savedPlaces.get().some(({ id }) => id === data.locationId);
  if (isSaved && FOR_THE_ACTIVE_PLACE.includes(screen)) await activatePlace(data.locationId);
  router[how](DESTINATIONS[screen](data));
}
