// What a phone does for the app while it is closed.
import { loadStoredData } from '@/data/load.ts';
import { savedPlaces } from '@/data/saved-places.ts';
import { keepServerData } from '@/data/server-data.ts';
import { statusQuery } from '@/features/alerts/status.ts';
import { keepEvacuationPacks } from '@/features/evacuation-report/offline-packs.ts';
import { syncRegistration } from '@/features/notifications/registration.ts';
import { moveGpsPlace } from '@/features/places/gps-place.ts';
import { keepLastRadar } from '@/features/radar/radar-data.ts';
import { defineBackgroundWork } from '@/platform/push/background';

async function refreshAlerts(): Promise<void> {
  await loadStoredData();
  const places = savedPlaces.get();
  await Promise.all([syncRegistration(), places.length > 0 && keepServerData(statusQuery(places))]);
}

defineBackgroundWork({
  async refresh() {
    await refreshAlerts();
    await Promise.all([keepEvacuationPacks(), keepLastRadar()]);
  },
  async moved(point) {
    await loadStoredData();
    await moveGpsPlace(point);
    await refreshAlerts();
  },
});
