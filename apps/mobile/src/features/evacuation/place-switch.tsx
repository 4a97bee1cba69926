import type { SavedLocation } from '@storm/core/places/place';
import { placeStrings } from '@storm/strings/places';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactNode } from 'react';
import { startAdding } from '@/features/places/adding.ts';
import { activatePlace } from '@/features/places/change-places.ts';
import { PLACE_ICONS, PlaceRow } from '@/features/places/place-row.tsx';
import { usePlaces } from '@/features/places/saved-places.ts';
import { Icon } from '@/ui/icon.tsx';
import { Row } from '@/ui/row.tsx';
import { useStrings } from '@/ui/wording.ts';

/** Names the place that the answer is for, and unfolds to the others. */
export function PlaceSwitch({ place, detail }: { place: SavedLocation; detail: string }): ReactNode {
  const t = useStrings(placeStrings);
  const others = usePlaces().filter(({ id }) => id !== place.id);
  const [isOpen, setOpen] = useState(false);
  const closingAfter = (act: () => unknown) => () => {
    act();
    setOpen(false);
  };
  return (
    <>
      <Row
        icon={PLACE_ICONS[place.kind]}
        title={place.name}
        detail={detail}
        aria-expanded={isOpen}
        marker={<Icon glyph={isOpen ? ChevronUp : ChevronDown} ink="quietInk" />}
        onPress={() => setOpen(!isOpen)}
      />
      {isOpen &&
        others.map((other) => (
          <PlaceRow key={other.id} place={other} onPress={closingAfter(() => activatePlace(other.id))} />
        ))}
      {isOpen && <Row icon={Plus} title={t.add} onPress={closingAfter(startAdding)} />}
    </>
  );
}
