// A destination that is a shelter can fill or close after it is chosen.
import type { Shelter } from '@storm/core/evac/features';
import type { SavedLocation } from '@storm/core/places/place';
import { evacuationStrings } from '@storm/strings/evacuation';
import type { ReactNode } from 'react';
import { useEvacuation } from '@/features/evacuation-report/use-evacuation.ts';
import type { Destination } from '@/features/places/destination.ts';
import { Tag } from '@/ui/sign.tsx';
import { useStrings } from '@/ui/wording.ts';
import { ShelterStatus } from '../statuses.tsx';

export function useChosenShelter(from: SavedLocation, { shelterId }: Destination): Shelter | undefined {
  return useEvacuation(from).data?.shelters.find(({ id }) => id === shelterId);
}

export function ChosenShelterStatus({ from, to }: { from: SavedLocation; to: Destination }): ReactNode {
  const { doNotGo } = useStrings(evacuationStrings);
  const { data, isCurrent } = useEvacuation(from);
  const shelter = useChosenShelter(from, to);
  if (shelter) return <ShelterStatus shelter={shelter} isCurrent={isCurrent('openShelters')} />;
  // A report lists every open shelter.
  return to.shelterId && data ? <Tag tone="work" label={doNotGo} sentence /> : null;
}
