import { MOST_SAVED_LOCATIONS } from '@storm/core/places/place';
import { householdStrings } from '@storm/strings/household';
import { placeStrings } from '@storm/strings/places';
import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash-2';
import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';
import { usePlaces } from '@/data/saved-places.ts';
import { openHousehold } from '@/features/household/households.ts';
import { startAdding } from '@/features/places/adding.ts';
import { activatePlace, removePlace } from '@/features/places/change-places.ts';
import { PlaceRow } from '@/features/places/place-row.tsx';
import { IconButton } from '@/ui/button.tsx';
import { Section } from '@/ui/layout.tsx';
import { Row } from '@/ui/row.tsx';
import { useStrings } from '@/ui/wording.ts';

/** The saved locations, for Settings. */
export function PlacesSection(): ReactNode {
  const t = useStrings(placeStrings);
  const householdOf = useStrings(householdStrings).of;
  const places = usePlaces();
  return (
    <Section title={t.savedLocations}>
      {places.map((place) => (
        <PlaceRow
          key={place.id}
          place={place}
          onPress={() => activatePlace(place.id)}
          actions={
            <>
              <IconButton label={householdOf(place.name)} icon={Users} onPress={() => openHousehold(place)} />
              {places.length > 1 && (
                <IconButton label={t.remove(place.name)} icon={Trash} onPress={() => removePlace(place)} />
              )}
            </>
          }
        />
      ))}
      <Row
        icon={Plus}
        title={t.add}
        detail={t.count(places.length, MOST_SAVED_LOCATIONS)}
        onPress={() => startAdding({ activate: false })}
      />
    </Section>
  );
}
