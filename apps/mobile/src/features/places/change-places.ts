import type { SavedLocation } from '@storm/core/places/place';
import { withActive, withAdded, without, type Refused } from '@storm/core/places/saved-locations';
import { toInstant } from '@storm/core/time';
import { placeStrings } from '@storm/strings/places';
import { shellStrings } from '@storm/strings/shell';
import { randomUUID } from 'expo-crypto';
import { now } from '@/data/clock.ts';
import { language } from '@/data/preferences.ts';
import { savedPlaces } from '@/data/saved-places.ts';
import { showToast } from '@/ui/toast.tsx';
import { checkFollowing, follow } from './following.ts';

export type NewPlace = Omit<SavedLocation, 'id' | 'isCurrentGps' | 'isActive' | 'createdAt' | 'locatedAt'>;

/** Why a place was not added. Each has its sentence in `placeStrings`. */
export type Problem = keyof (typeof placeStrings)['en']['problems'];

async function add(place: SavedLocation): Promise<Problem | undefined> {
  let refused: Refused | undefined;
  const saved = await savedPlaces.update((places) => {
    const outcome = withAdded(places, place);
    refused = typeof outcome === 'string' ? outcome : undefined;
    return typeof outcome === 'string' ? places : outcome;
  });
  return refused ?? (saved ? undefined : 'not-saved');
}

export function addPlace(place: NewPlace, { activate = true } = {}): Promise<Problem | undefined> {
  const at = toInstant(now());
  return add({
    ...place,
    id: randomUUID(),
    isCurrentGps: place.kind === 'gps',
    isActive: activate,
    createdAt: at,
    locatedAt: at,
  });
}

export function activatePlace(id: string): Promise<boolean> {
  return savedPlaces.update((places) => withActive(places, id));
}

/** Offers to undo it, since a removed place stops its warnings. */
export async function removePlace(place: SavedLocation): Promise<void> {
  if (!(await savedPlaces.update((places) => without(places, place.id)))) return;
  const wasFollowed = place.isCurrentGps && (await checkFollowing());
  if (place.isCurrentGps) await follow(false);
  const t = placeStrings[language.get()];
  async function restore(): Promise<void> {
    const problem = await add(place);
    if (problem) showToast(t.problems[problem]);
    else if (wasFollowed) await follow(true);
  }
  showToast(t.removed(place.name), { label: shellStrings[language.get()].undo, onPress: restore });
}
