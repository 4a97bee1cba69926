import { SavedLocation } from '@storm/core/places/place';
import { atom } from 'jotai';
import { z } from 'zod';
import { hookFor } from './atom-hook.ts';
import { savedValue } from './saved-value.ts';

export const savedPlaces = savedValue<SavedLocation[]>({
  key: 'places',
  schema: z.array(SavedLocation),
  initial: [],
});

export const activePlaceAtom = atom((get) => {
  const places = get(savedPlaces.atom);
  return places.find((place) => place.isActive) ?? places[0];
});

export const usePlaces = hookFor(savedPlaces.atom);

/** Undefined only before onboarding. */
export const useActivePlace = hookFor(activePlaceAtom);
