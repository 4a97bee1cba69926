import type { SavedLocation } from '@storm/core/places/place';
import type { Situation } from '@storm/core/situation/situation';
import { router } from 'expo-router';
import { openAlert } from '@/features/alerts/open-alert.ts';
import { activatePlace } from '@/features/places/change-places.ts';
import { leadingAlert } from './words.ts';

/** Opens the whole story: the alert's own text, an update on Alerts, or else the Evacuation tab, which answers for the active place. */
export async function openSituation(situation: Situation, place: SavedLocation): Promise<void> {
  const alert = leadingAlert(situation);
  if (alert) return openAlert(alert.eventKey, place.id);
  if (situation.action === 'read-update') return router.navigate('/alerts');
  if (!place.isActive) await activatePlace(place.id);
  router.navigate('/evacuation');
}
