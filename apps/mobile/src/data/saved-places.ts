import { SavedLocation } from '@storm/core/places/place';
import { atom, useAtomValue } from 'jotai';
import { z } from 'zod';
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

export function usePlaces(): SavedLocation[] {
  return useAtomValue(savedPlaces.atom);
}

/** Undefined only before onboarding. */
export function useActivePlace(): SavedLocation | undefined {
  return useAtomValue(activePlaceAtom);
}
