import { formatAge } from '@storm/strings/format';
import { mapStrings } from '@storm/strings/map';
import { placeStrings } from '@storm/strings/places';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useActivePlace, usePlaces } from '@/data/saved-places.ts';
import { useConditions } from '@/features/conditions/conditions.ts';
import { returnToPlace, selectOnMap } from '@/features/map-state/selection.ts';
import { startAdding } from '@/features/places/adding.ts';
import { activatePlace } from '@/features/places/change-places.ts';
import { PlaceRow } from '@/features/places/place-row.tsx';
import { Footnote } from '@/ui/footnote.tsx';
import { Row } from '@/ui/row.tsx';
import { useReader, useStrings } from '@/ui/wording.ts';

async function switchTo(id: string): Promise<void> {
  // First, since a slow save would have it close whichever sheet was opened meanwhile.
  returnToPlace();
  await activatePlace(id);
}

function add(): void {
  selectOnMap(null);
  startAdding();
}

/** Where the chip's temperature and wind come from. */
function ConditionsSource(): ReactNode {
  const [t, reader] = [useStrings(mapStrings), useReader()];
  const { stationName, observedAt } = useConditions(useActivePlace()) ?? {};
  if (!stationName || !observedAt) return null;
  return <Footnote>{t.measuredAt(stationName, formatAge(observedAt, reader))}</Footnote>;
}

export function PlacesSheet(): ReactNode {
  return (
    <>
      {usePlaces().map((place) => (
        <PlaceRow key={place.id} place={place} onPress={() => switchTo(place.id)} />
      ))}
      <Row icon={Plus} title={useStrings(placeStrings).add} onPress={add} />
      <ConditionsSource />
    </>
  );
}
