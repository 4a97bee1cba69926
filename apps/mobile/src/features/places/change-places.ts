import type { SavedLocation } from '@storm/core/places/place';
import {
  withActive,
  withAdded,
  without,
  withRestored,
  type Refused,
} from '@storm/core/places/saved-locations';
import { toInstant } from '@storm/core/time';
import { placeStrings } from '@storm/strings/places';
import { randomUUID } from 'expo-crypto';
import { now } from '@/data/clock.ts';
import { language } from '@/data/preferences.ts';
import { savedPlaces } from '@/data/saved-places.ts';
import { offerUndo, showToast } from '@/ui/toast.tsx';
import { checkFollowing, follow } from './following.ts';

export type NewPlace = Omit<SavedLocation, 'id' | 'isCurrentGps' | 'isActive' | 'createdAt' | 'locatedAt'>;

/** Why a place was not added. Each has its sentence in `placeStrings`. */
export type Problem = keyof (typeof placeStrings)['en']['problems'];

async function add(
  change: (places: SavedLocation[]) => SavedLocation[] | Refused,
): Promise<Problem | undefined> {
  let refused: Refused | undefined;
  const saved = await savedPlaces.update((places) => {
    const outcome = change(places);
    refused = typeof outcome === 'string' ? outcome : undefined;
    return typeof outcome === 'string' ? places : outcome;
  });
  return refused ?? (saved ? undefined : 'not-saved');
}

export function addPlace(place: NewPlace, { activate = true } = {}): Promise<Problem | undefined> {
  const at = toInstant(now());
  const added = {
    ...place,
    id: randomUUID(),
    isCurrentGps: place.kind === 'gps',
    isActive: activate,
    createdAt: at,
    locatedAt: at,
  };
  return add((places) => withAdded(places, added));
}

export function activatePlace(id: string): Promise<boolean> {
  return savedPlaces.update((places) => withActive(places, id));
}

/** Offers to undo it, since a removed place stops its warnings. */
export async function removePlace(place: SavedLocation): Promise<void> {
  let before: SavedLocation[] = [];
  const isSaved = await savedPlaces.update((places) => without((before = places), place.id));
  // As it was stored, since another removal may have made it the active one.
  const removed = before.find(({ id }) => id === place.id);
  if (!isSaved || !removed || before.length === 1) return;
  const wasFollowed = place.isCurrentGps && (await checkFollowing());
  if (place.isCurrentGps) await follow(false);
  const t = placeStrings[language.get()];
  const restore = async (): Promise<void> => {
    const problem = await add((places) => withRestored(places, removed, before));
    if (problem) showToast(t.problems[problem]);
    else if (wasFollowed) await follow(true);
  };
  offerUndo(t.removed(place.name), restore);
}
