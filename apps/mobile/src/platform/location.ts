import type { Fix } from '@storm/core/places/place';
import { SECOND } from '@storm/core/time';
import * as Location from 'expo-location';

/** Indoors, or with the towers down, a fix may never come. */
const TIMEOUT_MS = 15 * SECOND;
const OPTIONS = { accuracy: Location.Accuracy.High };

export const fixOf = ({ coords }: Location.LocationObject): Fix => ({
  lat: coords.latitude,
  lon: coords.longitude,
  accuracyM: coords.accuracy ?? undefined,
});

export async function mayLocate(): Promise<boolean> {
  return (await Location.getForegroundPermissionsAsync()).granted;
}

/** Asks for permission if need be. */
export async function locate(): Promise<Fix | 'denied' | 'no-fix'> {
  let timer: ReturnType<typeof setTimeout> | undefined;
  try {
    // On Android even a needless request pauses and resumes the app, and a resume takes a new fix.
    if (!(await mayLocate()) && !(await Location.requestForegroundPermissionsAsync()).granted)
      return 'denied';
    const givenUp = new Promise<'no-fix'>(
      (resolve) => (timer = setTimeout(() => resolve('no-fix'), TIMEOUT_MS)),
    );
    return await Promise.race([Location.getCurrentPositionAsync(OPTIONS).then(fixOf), givenUp]);
  } catch {
    return 'no-fix';
  } finally {
    clearTimeout(timer);
  }
}
