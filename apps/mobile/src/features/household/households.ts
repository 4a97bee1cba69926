import { Household } from '@storm/core/places/household';
import type { SavedLocation } from '@storm/core/places/place';
import { router } from 'expo-router';
import { atom, useAtomValue } from 'jotai';
import { savedPlaces } from '@/data/saved-places.ts';
import { savedValue } from '@/data/saved-value.ts';

const NOT_SAID: Household = {};

/** Release 0.1.0 kept one household, for the kit. It counts as the home's until a place has its own. */
const keptForKit = savedValue<Household | null>({
  key: 'household',
  schema: Household.nullable(),
  initial: null,
});

function homeAmong(places: SavedLocation[]): SavedLocation | undefined {
  return (
    places.find(({ household }) => household) ?? places.find(({ kind }) => kind === 'address') ?? places[0]
  );
}

function withHouseholds(places: SavedLocation[], ofKit: Household | null): SavedLocation[] {
  const home = homeAmong(places);
  if (!ofKit || home?.household) return places;
  return places.map((place) => (place === home ? { ...place, household: ofKit } : place));
}

const placesAtom = atom((get) => withHouseholds(get(savedPlaces.atom), get(keptForKit.atom)));

export function useHousehold({ id }: Pick<SavedLocation, 'id'>): Household {
  return useAtomValue(placesAtom).find((place) => place.id === id)?.household ?? NOT_SAID;
}

/** The place whose household a kit is packed for: the active one if it has a household, or else the home. */
export function useKitPlace(): SavedLocation | undefined {
  const places = useAtomValue(placesAtom);
  return places.find(({ isActive, household }) => isActive && household) ?? homeAmong(places);
}

export type HouseholdChange = (before: Household) => Household;

export function changeHousehold(id: string, change: HouseholdChange): Promise<boolean> {
  return savedPlaces.update((places) =>
    withHouseholds(places, keptForKit.get()).map((place) =>
      place.id === id ? { ...place, household: change(place.household ?? NOT_SAID) } : place,
    ),
  );
}

export function openHousehold({ id }: SavedLocation): void {
  router.push({ pathname: '/places/household/[place]', params: { place: id } });
}
