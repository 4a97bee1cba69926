import { distanceKm } from '@storm/core/geo/point';
import type { Fix } from '@storm/core/places/place';
import { MINUTE, toInstant } from '@storm/core/time';
import { placeStrings } from '@storm/strings/places';
import { AppState } from 'react-native';
import { now } from '@/data/clock.ts';
import { language } from '@/data/preferences.ts';
import { savedPlaces } from '@/data/saved-places.ts';
import { locate, mayLocate } from '@/platform/location';
import { addPlace, type NewPlace, type Problem } from './change-places.ts';
import { noteGpsAttempt } from './gps-state.ts';
import { loadGazetteer } from './use-gazetteer.ts';

const FOLLOW_EVERY_MS = 2 * MINUTE;
/** A smaller step is the receiver's own wandering, and would only make every screen fetch again. */
const LEAST_MOVE_KM = 0.05;

async function gpsPlaceAt(fix: Fix): Promise<NewPlace> {
  const { town, ...whereabouts } = (await loadGazetteer()).whereIs(fix);
  const t = placeStrings[language.get()];
  return {
    kind: 'gps',
    name: town ? t.near(town) : t.myLocation,
    ...fix,
    ...whereabouts,
  };
}

const savedGpsPlace = () => savedPlaces.get().find((place) => place.isCurrentGps);

/** Asks for permission if need be. */
export async function addGpsPlace(options?: { activate: boolean }): Promise<Problem | undefined> {
  const fix = await locate();
  if (typeof fix === 'string') return fix;
  return gpsPlaceAt(fix).then(
    (place) => addPlace(place, options),
    () => 'not-saved' as const,
  );
}

/** Does nothing for someone who has no GPS place. It needs no screen, so a background task can call it. */
export async function moveGpsPlace(fix: Fix): Promise<void> {
  const known = savedGpsPlace();
  if (!known) return;
  const moved = distanceKm(known, fix) < LEAST_MOVE_KM ? undefined : await gpsPlaceAt(fix);
  const locatedAt = toInstant(now());
  await savedPlaces.update((places) =>
    places.map((place) =>
      place.isCurrentGps ? { ...place, ...moved, accuracyM: fix.accuracyM, locatedAt } : place,
    ),
  );
}

/** Takes a new fix. Without `ask`, only if that needs no question. */
export async function refreshGpsPlace({ ask = false } = {}): Promise<Problem | undefined> {
  if (!savedGpsPlace()) return undefined;
  const fix = ask || (await mayLocate()) ? await locate() : undefined;
  noteGpsAttempt(typeof fix === 'object');
  if (typeof fix !== 'object') return fix;
  return moveGpsPlace(fix).then(
    () => undefined,
    () => 'not-saved' as const,
  );
}

/** Keeps the GPS place current while the app is in front. Returns a function that stops it. */
export function followGps(): () => void {
  const refresh = (): void => void (AppState.currentState !== 'background' && refreshGpsPlace());
  const timer = setInterval(refresh, FOLLOW_EVERY_MS);
  const resumes = AppState.addEventListener('change', (state) => state === 'active' && refresh());
  refresh();
  return () => {
    clearInterval(timer);
    resumes.remove();
  };
}
