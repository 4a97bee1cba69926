// expo-location for the web needs the Permissions API, which older Safari lacks, and takes a fix of any age.
import type { Fix } from '@storm/core/places/place';
import { SECOND } from '@storm/core/time';

export async function mayLocate(): Promise<boolean> {
  const permission = await navigator.permissions?.query({ name: 'geolocation' });
  return permission?.state === 'granted';
}

export function locate(): Promise<Fix | 'denied' | 'no-fix'> {
  return new Promise((resolve) =>
    navigator.geolocation.getCurrentPosition(
      ({ coords }) => resolve({ lat: coords.latitude, lon: coords.longitude, accuracyM: coords.accuracy }),
      (error) => resolve(error.code === error.PERMISSION_DENIED ? 'denied' : 'no-fix'),
      { enableHighAccuracy: true, timeout: 15 * SECOND },
    ),
  );
}
