import type { LatLon } from '@storm/core/geo/point';
import { SECOND } from '@storm/core/time';
import * as Location from 'expo-location';

/** Indoors, or with the towers down, a fix may never come. */
const PATIENCE_MS = 15 * SECOND;
const OPTIONS = { accuracy: Location.Accuracy.High };

const pointOf = ({ coords }: Location.LocationObject): LatLon => ({
  lat: coords.latitude,
  lon: coords.longitude,
});

export async function mayLocate(): Promise<boolean> {
  return (await Location.getForegroundPermissionsAsync()).granted;
}

/** Asks for permission if need be. */
export async function locate(): Promise<LatLon | 'denied' | 'no-fix'> {
  let timer: ReturnType<typeof setTimeout> | undefined;
  try {
    if (!(await Location.requestForegroundPermissionsAsync()).granted) return 'denied';
    const givenUp = new Promise<'no-fix'>(
      (resolve) => (timer = setTimeout(() => resolve('no-fix'), PATIENCE_MS)),
    );
    return await Promise.race([Location.getCurrentPositionAsync(OPTIONS).then(pointOf), givenUp]);
  } catch {
    return 'no-fix';
  } finally {
    clearTimeout(timer);
  }
}
