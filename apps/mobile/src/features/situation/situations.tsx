import type { SavedLocation } from '@storm/core/places/place';
import { atom, useSetAtom } from 'jotai';
import { useDeferredValue, useEffect, type ReactNode } from 'react';
import { usePlaces } from '@/data/saved-places.ts';
import { useSituation, type KnownSituation } from './use-situation.ts';

export type Situations = Record<string, KnownSituation | undefined>;

/** Of every saved place by its id, for what no one place's screen shows. */
export const situationsAtom = atom<Situations>({});

function Watcher({ place }: { place: SavedLocation }): null {
  const situation = useSituation(place, { asks: false });
  const set = useSetAtom(situationsAtom);
  const { id } = place;
  useEffect(() => set((known) => ({ ...known, [id]: situation })), [set, id, situation]);
  useEffect(() => () => set((known) => ({ ...known, [id]: undefined })), [set, id]);
  return null;
}

/** Keeps `situationsAtom` current, and shows nothing. It is mounted once, with the banner. */
export function SituationWatchers(): ReactNode {
  // Ten places' reports take a slow phone half a second to read, so the first screen comes first.
  return useDeferredValue(usePlaces(), []).map((place) => <Watcher key={place.id} place={place} />);
}
