import { placeStrings } from '@storm/strings/places';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { startAdding } from '@/features/places/adding.ts';
import { activatePlace } from '@/features/places/change-places.ts';
import { PlaceRow } from '@/features/places/place-row.tsx';
import { usePlaces } from '@/features/places/saved-places.ts';
import { Row } from '@/ui/row.tsx';
import { useStrings } from '@/ui/wording.ts';
import { returnToPlace, selectOnMap } from './selection.ts';

async function switchTo(id: string): Promise<void> {
  await activatePlace(id);
  returnToPlace();
}

function add(): void {
  selectOnMap(null);
  startAdding();
}

export function PlacesSheet(): ReactNode {
  return (
    <>
      {usePlaces().map((place) => (
        <PlaceRow key={place.id} place={place} onPress={() => switchTo(place.id)} />
      ))}
      <Row icon={Plus} title={useStrings(placeStrings).add} onPress={add} />
    </>
  );
}
