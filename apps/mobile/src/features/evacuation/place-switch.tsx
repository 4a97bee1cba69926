import type { SavedLocation } from '@storm/core/places/place';
import { placeStrings } from '@storm/strings/places';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { usePlaces } from '@/data/saved-places.ts';
import { startAdding } from '@/features/places/adding.ts';
import { activatePlace } from '@/features/places/change-places.ts';
import { PLACE_ICONS, PlaceRow } from '@/features/places/place-row.tsx';
import { FoldingRow } from '@/ui/folding-row.tsx';
import { Row } from '@/ui/row.tsx';
import { useStrings } from '@/ui/wording.ts';

/** Names the place that the answer is for, and unfolds to the others. */
export function PlaceSwitch({ place, detail }: { place: SavedLocation; detail: string }): ReactNode {
  const t = useStrings(placeStrings);
  const others = usePlaces().filter(({ id }) => id !== place.id);
  return (
    <FoldingRow icon={PLACE_ICONS[place.kind]} title={place.name} detail={detail}>
      {(fold) => (
        <>
          {others.map((other) => (
            <PlaceRow
              key={other.id}
              place={other}
              onPress={() => {
                void activatePlace(other.id);
                fold();
              }}
            />
          ))}
          <Row
            icon={Plus}
            title={t.add}
            onPress={() => {
              startAdding();
              fold();
            }}
          />
        </>
      )}
    </FoldingRow>
  );
}
